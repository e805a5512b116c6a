import { View } from 'react-native';
import { formatPhone } from '../../../../rules/phone.js';
import { SEX_LABELS } from '../../utils/childDisplay';
import { formatDate } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { Icon, Text } from '../common';

const guardianOf = ({ family }) =>
  [
    family.fullName,
    formatPhone(family.phone),
    family.email,
    family.keptByDesk ? t('Not on the app') : t('Uses the app'),
  ]
    .filter(Boolean)
    .join('\n');

function SideBySide({ values, ...text }) {
  return (
    <View className="flex-row gap-3">
      {values.map((value, index) => (
        <View key={index} className="flex-1">
          <Text {...text}>{value ?? t('Not recorded')}</Text>
        </View>
      ))}
    </View>
  );
}

function Fact({ label, values, isDifferent }) {
  if (!values.some(Boolean)) return null;
  return (
    <View className={`rounded-lg px-3 py-1.5 ${isDifferent ? 'bg-caution-tint' : ''}`}>
      <View className="flex-row flex-wrap items-center gap-1">
        <Text variant="caption" className={isDifferent ? 'text-caution' : ''}>
          {label}
        </Text>
        {isDifferent ? (
          <>
            <Icon name="warning" size={14} color="caution" />
            <Text variant="caption" className="font-semibold text-caution">
              {t('Not the same')}
            </Text>
          </>
        ) : null}
      </View>
      <SideBySide
        values={values}
        className={isDifferent ? 'font-semibold text-sm text-caution' : 'text-sm'}
      />
    </View>
  );
}

// Two children, a column each under `headings`, with what `differs` marked.
export function ChildComparison({ pair, differs, headings }) {
  const names = pair.map(child => child.fullName);
  return (
    <View className="gap-0.5">
      {headings ? (
        <View className="px-3 pb-1">
          <SideBySide values={headings} variant="label" />
        </View>
      ) : null}
      <Fact label={t('Name')} values={names} isDifferent={names[0] !== names[1]} />
      <Fact
        label={t('Date of birth')}
        values={pair.map(child => formatDate(child.dateOfBirth))}
        isDifferent={differs.dateOfBirth}
      />
      <Fact
        label={t('Sex')}
        values={pair.map(({ sex }) => sex && t(SEX_LABELS[sex]))}
        isDifferent={differs.sex}
      />
      <Fact
        label={t('Chart number')}
        values={pair.map(child => child.chartNumber)}
        isDifferent={differs.chartNumber}
      />
      <Fact label={t('Guardian')} values={pair.map(guardianOf)} />
    </View>
  );
}
