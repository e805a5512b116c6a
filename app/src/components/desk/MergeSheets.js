import { useState } from 'react';
import { useMergeChild, useMergeFamily } from '../../hooks/desk/useRegister';
import { Button, Sheet, Text } from '../common';
import { ChildEntry, FamilyEntry } from './RegisterEntries';
import { FamilyPicker } from './RegisterPickers';

// `pair` starts with the entry that stays, until the desk swaps them.
function MergeSheet({ title, outcome, pair, renderEntry, canSwap = true, busy, onMerge, onClose }) {
  const [[kept, dropped], setOrder] = useState(pair);
  const footer = <Button label="Merge" busy={busy} onPress={() => onMerge(kept, dropped)} />;
  return (
    <Sheet {...{ title, footer, onClose }}>
      <Text variant="label">This entry stays</Text>
      {renderEntry(kept)}
      <Text variant="label">This one goes into it</Text>
      {renderEntry(dropped)}
      {canSwap ? (
        <Button
          variant="link"
          icon="swap-vert"
          label="Keep the other one"
          onPress={() => setOrder([dropped, kept])}
        />
      ) : null}
      <Text variant="quiet">{outcome}</Text>
    </Sheet>
  );
}

export function MergeChildrenSheet({ pair, onClose }) {
  const { run, busy } = useMergeChild(onClose);
  return (
    <MergeSheet
      title="Merge into one child"
      outcome="Every visit, record, message, file and guardian is kept, and the allergies are joined. A merge cannot be undone."
      renderEntry={child => <ChildEntry child={child} />}
      onMerge={(kept, dropped) => run({ childId: dropped.id, intoChildId: kept.id })}
      {...{ pair, busy, onClose }}
    />
  );
}

// An entry that uses the app always stays. `onMerged` gets the id of the family that is left.
function MergeFamiliesSheet({ pair, onMerged, onClose }) {
  const { run, busy } = useMergeFamily(({ intoGuardianId }, isDone) => {
    onClose();
    if (isDone) onMerged(intoGuardianId);
  });
  return (
    <MergeSheet
      title="Merge into one family"
      outcome="This is for one person who is there twice: their children move to the entry that stays. For a second parent, use Who has access. A merge cannot be undone."
      pair={[...pair].sort((one, other) => one.keptByDesk - other.keptByDesk)}
      canSwap={pair[0].keptByDesk === pair[1].keptByDesk}
      renderEntry={family => <FamilyEntry family={family} />}
      onMerge={(kept, dropped) => run({ guardianId: dropped.id, intoGuardianId: kept.id })}
      {...{ busy, onClose }}
    />
  );
}

export function FamilyDoubleSheet({ family, onOpenFamily, onClose }) {
  const [double, setDouble] = useState(null);
  if (double) {
    return <MergeFamiliesSheet pair={[family, double]} onMerged={onOpenFamily} onClose={onClose} />;
  }
  return (
    <FamilyPicker
      title="Which entry is the same person?"
      firstSearch={family.fullName}
      exceptId={family.id}
      onPick={setDouble}
      onClose={onClose}
    />
  );
}
