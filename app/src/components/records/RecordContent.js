import { useState } from 'react';
import { View } from 'react-native';
import { formatBytes, isImage } from '../../../../rules/files.js';
import { formatVital, formatVitalInUsUnits, VITALS } from '../../../../rules/vitals.js';
import { t } from '../../utils/i18n';
import { filesOfRecord, formatDiagnosis } from '../../utils/recordDisplay';
import { Card, ListRow, RowGroup, Text, Touchable } from '../common';
import { FileStrip } from '../files/FileStrip';
import { FileViewer } from '../files/FileViewer';
import { StoredImage } from '../files/StoredImage';

function Vitals({ vitals }) {
  const taken = Object.entries(VITALS).filter(([name]) => name in vitals);
  return (
    <Card title={t('Vitals')}>
      <View className="flex-row flex-wrap gap-2">
        {taken.map(([name, { label }]) => (
          <View key={name} accessible className="grow rounded-lg bg-inset px-3 py-2">
            <Text variant="quiet">{t(label)}</Text>
            <Text variant="strong">{formatVital(name, vitals[name])}</Text>
            <Text>{formatVitalInUsUnits(name, vitals[name])}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

function Attachment({ record: { fileKey, fileMime, fileSize, title } }) {
  const [opened, setOpened] = useState(null);
  const open = () => setOpened({ fileKey, mime: fileMime });
  return (
    <>
      {isImage(fileMime) ? (
        <Card>
          <Touchable aria-label={t('Open photo')} onPress={open} className="gap-2">
            <StoredImage thumb fileKey={fileKey} fit="contain" className="h-64 rounded-lg" />
            <Text variant="label" className="text-center text-link">
              {t('Open photo')}
            </Text>
          </Touchable>
        </Card>
      ) : (
        <RowGroup>
          <ListRow
            icon="picture-as-pdf"
            title={t('Open PDF')}
            subtitle={formatBytes(fileSize)}
            onPress={open}
          />
        </RowGroup>
      )}
      <FileViewer file={opened} title={title} onClose={() => setOpened(null)} />
    </>
  );
}

export function RecordContent({ record }) {
  const diagnosis = formatDiagnosis(record);
  const files = filesOfRecord(record);
  return (
    <>
      {diagnosis ? (
        <Card title={t('Diagnosis')}>
          <Text selectable>{diagnosis}</Text>
        </Card>
      ) : null}
      {record.body ? (
        <Card title={t('Note')}>
          <Text selectable>{record.body}</Text>
        </Card>
      ) : null}
      {record.vitals ? <Vitals vitals={record.vitals} /> : null}
      {files.length === 1 ? <Attachment record={record} /> : null}
      {files.length > 1 ? (
        <Card title={t('Pages')} className="gap-0">
          <FileStrip files={files} title={record.title} />
        </Card>
      ) : null}
    </>
  );
}
