import { View } from 'react-native';
import { formatLocalDate } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { Notice, Text } from '../common';
import { itemLabel } from './Allergies';

const byWhom = ({ authorName, at }) => ({ name: authorName, date: formatLocalDate(at) });

export const authorshipOf = ({ added, removed } = {}) =>
  [
    added && t('Added by {{name}} on {{date}}.', byWhom(added)),
    removed && t('Removed by {{name}} on {{date}}.', byWhom(removed)),
  ]
    .filter(Boolean)
    .join(' ');

// A parent took off what the practice had recorded.
export const isOverruled = ({ added, removed }) =>
  removed?.authorRole === 'guardian' && Boolean(added) && added.authorRole !== 'guardian';

// Who added or removed each of these allergies and medications.
export function ListHistory({ entries }) {
  if (entries.length === 0) return null;
  return (
    <View className="gap-1.5">
      {entries.map(entry =>
        isOverruled(entry) ? (
          <Notice
            key={entry.list + entry.item}
            tone="caution"
            title={t('The family removed {{item}}', { item: itemLabel(entry.item) })}
            message={authorshipOf(entry)}
          />
        ) : (
          <Text
            key={entry.list + entry.item}
            variant="caption">{`${itemLabel(entry.item)}: ${authorshipOf(entry)}`}</Text>
        ),
      )}
    </View>
  );
}
