import { useState } from 'react';
import {
  useComparison,
  useMergeChild,
  useMergeFamily,
  useUndoDismissal,
} from '../../hooks/desk/useRegister';
import { t } from '../../utils/i18n';
import { Button, Notice, QueryState, Sheet, Text } from '../common';
import { RemovedGuardians } from '../guardians/RemovedGuardians';
import { ChildComparison } from './ChildComparison';
import { FamilyEntry } from './RegisterEntries';
import { FamilyPicker } from './RegisterPickers';

const SwapButton = ({ onPress }) => (
  <Button variant="link" icon="swap-horiz" label={t('Keep the other one')} onPress={onPress} />
);

// `pair` starts with the entry that stays, until the desk swaps them.
export function MergeChildrenSheet({ pair, onClose }) {
  const childIds = pair.map(({ id }) => id);
  const [[intoChildId, childId], setOrder] = useState(childIds);
  const comparison = useComparison(childIds);
  const merge = useMergeChild(onClose);
  const undo = useUndoDismissal();
  const footer = comparison.data && !comparison.data.refusal && (
    <Button
      label={t('Merge')}
      busy={merge.busy}
      onPress={() => merge.run({ childId, intoChildId })}
    />
  );
  return (
    <Sheet title={t('Merge into one child')} {...{ footer, onClose }}>
      <QueryState query={comparison}>
        {({ children, differs, removed, refusal, toldApart }) => (
          <>
            <RemovedGuardians removed={removed} />
            {refusal ? (
              <Notice tone="bad" message={refusal}>
                {toldApart ? (
                  <Button
                    pill
                    variant="secondary"
                    label={t('They are one child')}
                    busy={undo.busy}
                    onPress={() => undo.run(childIds)}
                    className="self-start"
                  />
                ) : null}
              </Notice>
            ) : null}
            <ChildComparison
              pair={[intoChildId, childId].map(id => children.find(child => child.id === id))}
              differs={differs}
              headings={!refusal && [t('This entry stays'), t('This one merges into it')]}
            />
            {refusal ? null : (
              <>
                <SwapButton onPress={() => setOrder([childId, intoChildId])} />
                <Text variant="quiet">
                  {t('Every visit, record, message and allergy is kept. A merge cannot be undone.')}
                </Text>
              </>
            )}
          </>
        )}
      </QueryState>
    </Sheet>
  );
}

// An entry that uses the app always stays. `onMerged` gets the id of the family that is left.
export function MergeFamiliesSheet({ pair, onMerged, onClose }) {
  const [[kept, dropped], setOrder] = useState(
    [...pair].sort((one, other) => one.keptByDesk - other.keptByDesk),
  );
  const { run, busy } = useMergeFamily(({ intoGuardianId }, isDone) => {
    onClose();
    if (isDone) onMerged?.(intoGuardianId);
  });
  const merge = () => run({ guardianId: dropped.id, intoGuardianId: kept.id });
  return (
    <Sheet
      title={t('Merge into one family')}
      footer={<Button label={t('Merge')} busy={busy} onPress={merge} />}
      onClose={onClose}>
      <Text variant="label">{t('This entry stays')}</Text>
      <FamilyEntry family={kept} />
      <Text variant="label">{t('This one merges into it')}</Text>
      <FamilyEntry family={dropped} />
      {kept.keptByDesk === dropped.keptByDesk ? (
        <SwapButton onPress={() => setOrder([dropped, kept])} />
      ) : null}
      <Text variant="quiet">
        {t(
          'This is for one person who is listed twice. Their children move to the entry that stays. For a second parent, use Who has access. A merge cannot be undone.',
        )}
      </Text>
    </Sheet>
  );
}

export function FamilyDoubleSheet({ family, onOpenFamily, onClose }) {
  const [double, setDouble] = useState(null);
  if (double) {
    return <MergeFamiliesSheet pair={[family, double]} onMerged={onOpenFamily} onClose={onClose} />;
  }
  return (
    <FamilyPicker
      title={t('Which entry is the same person?')}
      firstSearch={family.fullName}
      exceptId={family.id}
      onPick={setDouble}
      onClose={onClose}
    />
  );
}
