import { useState } from 'react';
import { View } from 'react-native';
import { useVersions } from '../../hooks/records/useAmendment';
import { formatLocalDate, formatOwnTime } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { formatRecordDate } from '../../utils/recordDisplay';
import { Button, QueryState, Text } from '../common';
import { RecordContent } from '../records/RecordContent';

function Version({ version }) {
  const writtenAt = version.amendedAt ?? version.createdAt;
  return (
    <View className="gap-2 border-l-4 border-edge pl-3">
      <Text variant="heading">
        {t('As written on {{date}} at {{time}}', {
          date: formatLocalDate(writtenAt),
          time: formatOwnTime(writtenAt),
        })}
      </Text>
      <Text variant="quiet">{`${version.title} · ${formatRecordDate(version)}`}</Text>
      <RecordContent record={version} />
    </View>
  );
}

function Versions({ record }) {
  return (
    <QueryState query={useVersions(record.id)}>
      {versions => versions.map(version => <Version key={version.id} version={version} />)}
    </QueryState>
  );
}

// What an amended entry said before. Only doctors can read it.
export function EarlierVersions({ record }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="link"
        icon="history"
        label={isOpen ? t('Hide earlier versions') : t('Show earlier versions')}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen ? <Versions record={record} /> : null}
    </>
  );
}
