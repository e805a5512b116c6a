import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useChildCorrectionForm, useMoveChild, useRemoveChild } from '../../hooks/desk/useRegister';
import { t } from '../../utils/i18n';
import { ChildNameField } from '../children/ChildNameField';
import { DeskPaperworkSheet } from '../children/PaperworkSheets';
import { confirm, ListRow, Sheet } from '../common';
import { DateField, FormSheet } from '../inputs';
import { MergeChildrenSheet } from './MergeSheets';
import { ChildPicker, FamilyPicker } from './RegisterPickers';

function CorrectionSheet({ child, onClose }) {
  const form = useChildCorrectionForm(child, onClose);
  return (
    <FormSheet title={t('Correct name or birth date')} {...{ form, onClose }}>
      <ChildNameField control={form.control} autoFocus onSubmitEditing={form.submit} />
      <DateField
        control={form.control}
        name="dateOfBirth"
        label={t('Date of birth')}
        hint={t('Guardians on the app are told about the change.')}
      />
    </FormSheet>
  );
}

function MoveSheet({ child, onClose }) {
  const { run } = useMoveChild(onClose);
  async function ask(family) {
    const isSure = await confirm({
      title: t('Move {{child}} to {{family}}?', { child: child.fullName, family: family.fullName }),
      message: t(
        'The visits and the chart move too. Every other guardian loses access to the child.',
      ),
      confirmLabel: t('Move', { context: 'child' }),
    });
    if (isSure) run({ childId: child.id, intoGuardianId: family.id });
  }
  return (
    <FamilyPicker
      title={t('Move to which family?')}
      exceptId={child.guardianId}
      onPick={ask}
      onClose={onClose}
    />
  );
}

function DoubleSheet({ child, onClose }) {
  const [double, setDouble] = useState(null);
  if (double) return <MergeChildrenSheet pair={[child, double]} onClose={onClose} />;
  return (
    <ChildPicker
      title={t('Which entry is the same child?')}
      firstSearch={child.dateOfBirth}
      exceptId={child.id}
      onPick={setDouble}
      onClose={onClose}
    />
  );
}

const SHEETS = {
  correct: CorrectionSheet,
  paperwork: DeskPaperworkSheet,
  move: MoveSheet,
  merge: DoubleSheet,
};

// What the desk does to keep a child's entry right. `child.family` is the open family.
export function ChildMenu({ child, onClose }) {
  const navigation = useNavigation();
  const [chosen, choose] = useState(null);
  const remove = useRemoveChild(onClose);
  const Chosen = SHEETS[chosen];
  if (Chosen) return <Chosen {...{ child, onClose }} />;

  function openAccess() {
    onClose();
    navigation.navigate('WhoHasAccess', { childId: child.id });
  }

  async function askToRemove() {
    const isSure = await confirm({
      title: t('Remove {{child}} from the patient list?', { child: child.fullName }),
      message: t('This is for a child who was entered by mistake. It cannot be undone.'),
      confirmLabel: t('Remove'),
      danger: true,
    });
    if (isSure) remove.run(child.id);
  }

  return (
    <Sheet title={child.fullName} onClose={onClose}>
      <View className="-mx-4">
        <ListRow
          icon="local-pharmacy"
          title={t('Pharmacy and insurance')}
          onPress={() => choose('paperwork')}
        />
        <ListRow icon="people" title={t('Who has access')} onPress={openAccess} />
        <ListRow
          icon="edit"
          title={t('Correct name or birth date')}
          onPress={() => choose('correct')}
        />
        <ListRow
          icon="swap-horiz"
          title={t('Move to another family')}
          onPress={() => choose('move')}
        />
        <ListRow
          icon="call-merge"
          title={t('Merge with a duplicate')}
          onPress={() => choose('merge')}
        />
        <ListRow
          icon="delete"
          tone="bad"
          title={t('Remove from the patient list')}
          right={null}
          onPress={askToRemove}
        />
      </View>
    </Sheet>
  );
}
