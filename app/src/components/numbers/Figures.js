import { View } from 'react-native';
import { msg } from '../../../../rules/text.js';
import { t } from '../../utils/i18n';
import { Card, Text } from '../common';

export function formatMinutes(exact) {
  const minutes = Math.round(exact);
  if (minutes < 120) return t('{{minutes}} min', { minutes });
  return t('{{hours}} hours', { hours: Math.round(minutes / 60) });
}

const formatCount = total => t('{{total, number}}', { total });

const formatShare = share => `${Math.round(share * 100)}%`;

const FIGURES = [
  { name: 'visits', label: msg('Visits'), format: formatCount },
  { name: 'noShows', label: msg('No-shows'), format: formatCount },
  { name: 'medianWaitMinutes', label: msg('Median wait'), format: formatMinutes },
  { name: 'forecastHeld', label: msg('Estimate was right'), format: formatShare },
  { name: 'medianReplyMinutes', label: msg('Median reply'), format: formatMinutes },
];

// The five figures of a clinic, or of one doctor.
export function Figures({ title, figures }) {
  return (
    <Card title={title} role="group" aria-label={title}>
      <View className="flex-row flex-wrap gap-2">
        {FIGURES.map(({ name, label, format }) => (
          <View
            key={name}
            accessible
            className="grow basis-28 justify-between rounded-lg bg-inset px-3 py-2">
            <Text variant="quiet">{t(label)}</Text>
            <Text variant="strong">
              {figures[name] === null ? t('No data') : format(figures[name])}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
