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
import {
  useDismissDuplicates,
  useDismissFamilies,
  useDuplicates,
} from '../../hooks/desk/useRegister';
import { t } from '../../utils/i18n';

const idsOf = pair => pair.map(({ id }) => id);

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

export default function Duplicates() {
  const [childPair, setChildPair] = useState(null);
  const [familyPair, setFamilyPair] = useState(null);
  return (
    <Screen title={t('Possible duplicates')}>
      <QueryState query={useDuplicates()}>
        {({ items, families, hasMore, isComplete }) => (
          <>
            {isComplete ? null : (
              <Notice
                role="status"
                message={t('New entries are still being checked. More may show here soon.')}
              />
            )}
            {isComplete && items.length + families.length === 0 ? (
              <EmptyState icon="done-all" message={t('No duplicates were found.')} />
            ) : null}
            {items.map(item => (
              <ChildPair key={idsOf(item.children).join()} item={item} onMerge={setChildPair} />
            ))}
            {families.length > 0 ? (
              <Text variant="heading" className="px-1 pt-1">
                {t('Families with the same name and phone')}
              </Text>
            ) : null}
            {families.map(pair => (
              <FamilyPair key={idsOf(pair).join()} pair={pair} onMerge={setFamilyPair} />
            ))}
            {hasMore ? (
              <Text variant="quiet">{t('More will show as you finish these.')}</Text>
            ) : null}
          </>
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
