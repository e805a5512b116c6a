import { useState } from 'react';
import { View } from 'react-native';
import { listProblem, TYPED_LISTS } from '../../../../rules/schemas/children.js';
import { useListChange } from '../../hooks/children/useCareLists';
import { t } from '../../utils/i18n';
import { Button, Chip, confirm, confirmDiscard, IconButton, Sheet, Text } from '../common';
import { TextField } from '../inputs';
import { authorshipOf, ListHistory } from './ListHistory';

function ListEditor({ child, name, title, addLabel, history, typed, onType, children }) {
  const entries = history.filter(({ list }) => list === name);
  const adding = useListChange(child.id, { onSuccess: () => onType(''), onError: null });
  const removal = useListChange(child.id);
  const items = TYPED_LISTS[name].withTyped([], typed);
  const problem = listProblem(name, items);
  const add = () =>
    items.length > 0 && !problem && adding.run({ edits: { [name]: { add: items } } });

  async function remove(item) {
    const isSure = await confirm({
      title: t('Remove {{item}}?', { item }),
      message: t('The family will be told that the list changed.'),
      confirmLabel: t('Remove'),
      danger: true,
    });
    if (isSure) removal.run({ edits: { [name]: { remove: [item] } } });
  }

  return (
    <View className="gap-2">
      <Text variant="heading">{title}</Text>
      {child[name].map(item => {
        const authorship = authorshipOf(
          entries.find(entry => entry.item === item && !entry.removed),
        );
        return (
          <View key={item} className="flex-row items-center rounded-lg bg-inset py-1 pl-3">
            <View className="flex-1">
              <Text variant="strong">{item}</Text>
              {authorship ? <Text variant="caption">{authorship}</Text> : null}
            </View>
            <IconButton
              icon="close"
              color="quiet"
              label={t('Remove {{item}}', { item })}
              onPress={() => remove(item)}
            />
          </View>
        );
      })}
      {children}
      <TextField
        label={addLabel}
        value={typed}
        onChange={onType}
        error={t(problem) ?? adding.error?.message}
        readOnly={adding.busy}
        autoComplete="off"
        enterKeyHint="done"
        blurOnSubmit={false}
        onSubmitEditing={add}
      />
      {items.length > 0 ? (
        <Button
          pill
          icon="add"
          label={addLabel}
          busy={adding.busy}
          onPress={add}
          className="self-start"
        />
      ) : null}
      <ListHistory entries={entries.filter(({ removed }) => removed)} />
    </View>
  );
}

// A doctor adds or removes one item at a time, and each is saved at once.
export function CareListsSheet({ child, history, onClose }) {
  const [typed, setTyped] = useState({ allergies: '', medicines: '' });
  const noneKnown = useListChange(child.id);
  const list = name => ({
    ...{ child, history, name },
    typed: typed[name],
    onType: text => setTyped(before => ({ ...before, [name]: text })),
  });

  async function close() {
    const hasTyped = Object.values(typed).some(text => text.trim());
    if (!hasTyped || (await confirmDiscard(t('Discard what you typed?')))) onClose();
  }

  return (
    <Sheet title={child.fullName} onClose={close}>
      <ListEditor {...list('allergies')} title={t('Allergies')} addLabel={t('Add an allergy')}>
        {child.allergies.length === 0 ? (
          <Chip
            role="checkbox"
            label={t('None known')}
            icon={child.noKnownAllergies ? 'check-box' : 'check-box-outline-blank'}
            selected={child.noKnownAllergies}
            onPress={() => noneKnown.run({ noKnownAllergies: !child.noKnownAllergies })}
            className="self-start"
          />
        ) : null}
      </ListEditor>
      <ListEditor
        {...list('medicines')}
        title={t('Medications')}
        addLabel={t('Add a medication')}
      />
    </Sheet>
  );
}
