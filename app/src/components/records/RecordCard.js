import { View } from 'react-native';
import { isImage, PDF } from '../../../../rules/files.js';
import { tones } from '../../theme/tones';
import { t } from '../../utils/i18n';
import {
  formatRecordDate,
  formatDiagnosis,
  keptPill,
  KIND_DISPLAY,
} from '../../utils/recordDisplay';
import { MediaRow, Card, Icon, StatusPill, Text } from '../common';
import { StoredImage } from '../files/StoredImage';

const TILE = { width: 60, height: 60 };

function Tile({ record: { kind, fileKey, fileMime } }) {
  if (isImage(fileMime)) {
    return <StoredImage thumb fileKey={fileKey} style={TILE} className="rounded-xl" />;
  }
  const { icon, tone } = KIND_DISPLAY[kind];
  return (
    <View
      style={TILE}
      className={`items-center justify-center rounded-xl ${tones[tone].background}`}>
      <Icon name={fileMime === PDF ? 'picture-as-pdf' : icon} size={28} color={tones[tone].color} />
    </View>
  );
}

export function RecordCard({ record, onPress }) {
  const diagnosis = formatDiagnosis(record);
  const label = t(KIND_DISPLAY[record.kind].label);
  const facts = [
    label !== record.title && label,
    formatRecordDate(record),
    record.amendedAt && t('Amended'),
  ].filter(Boolean);
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <MediaRow picture={<Tile record={record} />} className="flex-1">
          <Text variant="strong">{record.title}</Text>
          <Text variant="quiet">{facts.join(' · ')}</Text>
          <Text variant="quiet">
            {record.authorRole === 'guardian'
              ? t('Uploaded by {{author}}', { author: record.authorName })
              : record.authorName}
          </Text>
          {record.keptFromFamily ? <StatusPill {...keptPill()} className="mt-1" /> : null}
        </MediaRow>
        <Icon name="chevron-right" size={24} />
      </View>
      {diagnosis ? (
        <View className="rounded-lg bg-inset px-3 py-2">
          <Text numberOfLines={2} className="text-sm">
            {diagnosis}
          </Text>
        </View>
      ) : null}
    </Card>
  );
}
