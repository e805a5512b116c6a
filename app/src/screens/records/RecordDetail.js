import { View } from 'react-native';
import { Card, Notice, QueryState, Screen, StatusPill, Text } from '../../components/common';
import { ChildCard } from '../../components/records/ChildCard';
import { RecordContent } from '../../components/records/RecordContent';
import { RemoveRecord } from '../../components/records/RemoveRecord';
import { useSession } from '../../context/SessionContext';
import { useRecord } from '../../hooks/records/useRecords';
import { formatRecordDate, KIND_DISPLAY } from '../../utils/recordDisplay';

function Heading({ record }) {
  const { label, icon, tone } = KIND_DISPLAY[record.kind];
  const verb = record.authorRole === 'guardian' ? 'Uploaded' : 'Written';
  return (
    <Card>
      <StatusPill label={label} icon={icon} tone={tone} />
      <View>
        <Text variant="heading" className="font-bold text-lg">
          {record.title}
        </Text>
        <Text variant="quiet">{`${verb} by ${record.authorName} on ${formatRecordDate(record)}`}</Text>
      </View>
    </Card>
  );
}

export default function RecordDetail({ route, navigation }) {
  const { user } = useSession();
  const query = useRecord(route.params.recordId);

  return (
    <Screen title="Record">
      <QueryState query={query}>
        {record => (
          <>
            <ChildCard childId={record.childId} />
            <Heading record={record} />
            <RecordContent record={record} />
            {record.authorId === user.id ? (
              <RemoveRecord
                record={record}
                onRemoved={() => navigation.isFocused() && navigation.goBack()}
              />
            ) : (
              <Notice
                tone="quiet"
                icon="lock"
                message="Read-only. Only its author can remove this record."
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
