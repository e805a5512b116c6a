import { useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  Card,
  EmptyState,
  Notice,
  QueryState,
  Screen,
  Text,
} from '../../components/common';
import { ChildComparison } from '../../components/desk/ChildComparison';
import { MergeChildrenSheet, MergeFamiliesSheet } from '../../components/desk/MergeSheets';
import { FamilyEntry } from '../../components/desk/RegisterEntries';
import { RemovedGuardians } from '../../components/guardians/RemovedGuardians';
import { HeldRows } from '../../components/lists/HeldRow';
import { HeldSpace } from '../../components/lists/HeldSpace';
import {
  useDismissDuplicates,
  useDismissFamilies,
  useDuplicates,
} from '../../hooks/desk/useRegister';
import { useHeldList } from '../../hooks/lists/useHeldList';
import { t } from '../../utils/i18n';

const idsOf = pair => pair.map(({ id }) => id);
const keyOfPair = pair => idsOf(pair).join();

function PairCard({ pair, dismiss, dismissLabel, onMerge, children }) {
  const name = pair[0].fullName;
  return (
    <Card>
      {children}
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button
          variant="link"
          label={dismissLabel}
          aria-label={`${dismissLabel}: ${name}`}
          busy={dismiss.busy}
          onPress={() => dismiss.run(idsOf(pair))}
        />
        <Button
          pill
          label={t('Merge')}
          aria-label={t('Merge: {{name}}', { name })}
          onPress={() => onMerge(pair)}
        />
      </View>
    </Card>
  );
}

function ChildPair({ item: { children: pair, differs, removed }, onMerge }) {
  return (
    <PairCard
      {...{ pair, onMerge }}
      dismiss={useDismissDuplicates()}
      dismissLabel={t('Two children')}>
      <ChildComparison {...{ pair, differs }} />
      <RemovedGuardians removed={removed} />
    </PairCard>
  );
}

function FamilyPair({ pair, onMerge }) {
  return (
    <PairCard
      {...{ pair, onMerge }}
      dismiss={useDismissFamilies()}
      dismissLabel={t('Two families')}>
      <View className="flex-row flex-wrap gap-2">
        {pair.map(family => (
          <FamilyEntry key={family.id} family={family} className="shrink grow basis-64" />
        ))}
      </View>
    </PairCard>
  );
}

// Pairs arrive while the server checks new entries, and leave when a colleague settles them.
function Pairs({ found, onMergeChildren, onMergeFamilies }) {
  const { rows: children, hold } = useHeldList(found.items, {
    keyOf: item => keyOfPair(item.children),
  });
  const { rows: families } = useHeldList(found.families, { keyOf: keyOfPair, hold });
  const isEmpty = [children, families, found.items, found.families].every(
    list => list.length === 0,
  );
  if (found.isComplete && isEmpty) {
    return <EmptyState icon="done-all" message={t('No duplicates were found.')} />;
  }
  return (
    <>
      <HeldSpace hold={hold}>
        {found.isComplete ? null : (
          <Notice
            role="status"
            message={t('New entries are still being checked. More may show here soon.')}
          />
        )}
      </HeldSpace>
      <View className="gap-4" {...hold.props}>
        <HeldRows rows={children}>
          {item => <ChildPair item={item} onMerge={onMergeChildren} />}
        </HeldRows>
        {families.length > 0 ? (
          <Text variant="heading" className="px-1 pt-1">
            {t('Families with the same name and phone')}
          </Text>
        ) : null}
        <HeldRows rows={families}>
          {pair => <FamilyPair pair={pair} onMerge={onMergeFamilies} />}
        </HeldRows>
        {found.hasMore ? (
          <Text variant="quiet">{t('More will show as you finish these.')}</Text>
        ) : null}
      </View>
    </>
  );
}

export default function Duplicates() {
  const [childPair, setChildPair] = useState(null);
  const [familyPair, setFamilyPair] = useState(null);
  return (
    <Screen title={t('Possible duplicates')}>
      <QueryState query={useDuplicates()}>
        {found => (
          <Pairs found={found} onMergeChildren={setChildPair} onMergeFamilies={setFamilyPair} />
        )}
      </QueryState>
      {childPair ? (
        <MergeChildrenSheet pair={childPair} onClose={() => setChildPair(null)} />
      ) : null}
      {familyPair ? (
        <MergeFamiliesSheet pair={familyPair} onClose={() => setFamilyPair(null)} />
      ) : null}
    </Screen>
  );
}
