import { View } from 'react-native';
import { Card, QueryState, Screen, StatusPill, Text } from '../../components/common';
import { EarlierVersions } from '../../components/patients/EarlierVersions';
import { ChildCard } from '../../components/records/ChildCard';
import { EditRecord } from '../../components/records/EditRecord';
import { PrintRecord } from '../../components/records/PrintButtons';
import { RecordContent } from '../../components/records/RecordContent';
import { RemoveRecord } from '../../components/records/RemoveRecord';
import { useSession } from '../../context/SessionContext';
import { useRecord } from '../../hooks/records/useRecords';
import { t } from '../../utils/i18n';
import {
  formatAmendment,
  formatAuthorship,
  formatRecordDate,
  keptPill,
  KIND_DISPLAY,
} from '../../utils/recordDisplay';

function Heading({ record, isOwn }) {
  const { label, icon, tone } = KIND_DISPLAY[record.kind];
  const pill = { pill: true, variant: 'secondary', className: 'grow' };
  return (
    <Card>
      <View className="flex-row flex-wrap gap-2">
        <StatusPill label={t(label)} icon={icon} tone={tone} />
        {record.keptFromFamily ? <StatusPill {...keptPill()} /> : null}
        {record.amendedAt ? (
          <StatusPill label={formatAmendment(record)} icon="history" tone="note" />
        ) : null}
      </View>
      <View>
        <Text variant="heading" className="font-bold text-lg">
          {record.title}
        </Text>
        <Text>{[formatRecordDate(record), record.clinic?.name].filter(Boolean).join(' · ')}</Text>
        <Text variant="quiet">{formatAuthorship(record)}</Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <PrintRecord record={record} {...pill} />
        {isOwn ? <EditRecord record={record} {...pill} /> : null}
      </View>
    </Card>
  );
}

export default function RecordDetail({ route, navigation }) {
  const { user } = useSession();
  const query = useRecord(route.params.recordId);

  return (
    <Screen title={t('Record')}>
      <QueryState query={query}>
        {record => (
          <>
            <ChildCard childId={record.childId} />
            <Heading record={record} isOwn={record.authorId === user.id} />
            <RecordContent record={record} />
            {record.amendedAt && user.role === 'doctor' ? (
              <EarlierVersions record={record} />
            ) : null}
            <RemoveRecord
              record={record}
              onRemoved={() => navigation.isFocused() && navigation.goBack()}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
