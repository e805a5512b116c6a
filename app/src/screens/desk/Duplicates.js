import { useState } from 'react';
import { View } from 'react-native';
import { Button, Card, EmptyState, QueryState, Screen, Text } from '../../components/common';
import { ChildEntry } from '../../components/desk/RegisterEntries';
import { MergeChildrenSheet } from '../../components/desk/MergeSheets';
import { useDismissDuplicates, useDuplicates } from '../../hooks/desk/useRegister';

function Pair({ pair, onMerge }) {
  const dismiss = useDismissDuplicates();
  const name = pair[0].fullName;
  return (
    <Card>
      <View className="flex-row flex-wrap gap-2">
        {pair.map(child => (
          <ChildEntry key={child.id} child={child} className="shrink grow basis-64" />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button
          variant="link"
          label="Two children"
          aria-label={`Two children: ${name}`}
          busy={dismiss.busy}
          onPress={() => dismiss.run(pair.map(({ id }) => id))}
        />
        <Button pill label="Merge" aria-label={`Merge: ${name}`} onPress={onMerge} />
      </View>
    </Card>
  );
}

export default function Duplicates() {
  const [merging, setMerging] = useState(null);
  return (
    <Screen title="Likely doubles" subtitle="Children who may be in the register twice">
      <QueryState
        query={useDuplicates()}
        empty={<EmptyState icon="done-all" message="No child seems to be there twice." />}>
        {({ items, hasMore }) => (
          <>
            {items.map(({ children: pair }) => (
              <Pair key={pair[0].id + pair[1].id} pair={pair} onMerge={() => setMerging(pair)} />
            ))}
            {hasMore ? <Text variant="quiet">More will show as you settle these.</Text> : null}
          </>
        )}
      </QueryState>
      {merging ? <MergeChildrenSheet pair={merging} onClose={() => setMerging(null)} /> : null}
    </Screen>
  );
}
