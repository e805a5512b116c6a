import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useLanguageOptions } from '../../hooks/account/useLanguageChoice';
import { useChildForm } from '../../hooks/children/useChildForm';
import { useAddressForm, useContactForm, useRegisterForm } from '../../hooks/desk/useFamilies';
import { toastDoneOrAsked } from '../../utils/approvalWords';
import { t } from '../../utils/i18n';
import { ChildFields } from '../children/ChildFields';
import { Text } from '../common';
import { ChoiceField, FormSheet, TextField } from '../inputs';
import { ChildEntry, FamilyEntry } from './RegisterEntries';

// The browser's autofill would offer the clerk's own details.
const fieldOf = ({ control, submit }) => ({
  control,
  onSubmitEditing: submit,
  autoComplete: 'off',
});

// The focus scrolls them into view, and keeps a second Enter from saving past them.
function Matches({ entries }) {
  const list = useRef(null);
  const ids = entries.map(({ key }) => key).join();
  useEffect(() => void list.current?.focus?.(), [ids]);
  if (entries.length === 0) return null;
  return (
    <View ref={list} tabIndex={-1} className="gap-2">
      <Text variant="label">
        {t('These families are already registered. Open one, or continue if this is someone else.')}
      </Text>
      {entries}
    </View>
  );
}

function ContactFields({ form }) {
  return (
    <>
      <TextField
        {...fieldOf(form)}
        name="fullName"
        label={t("Guardian's full name")}
        kind="name"
        autoFocus
      />
      <TextField {...fieldOf(form)} name="phone" label={t('Phone')} kind="phone" />
    </>
  );
}

function LanguageField({ control }) {
  const options = useLanguageOptions();
  if (options.length < 2) return null;
  return (
    <ChoiceField
      {...{ control, options }}
      name="language"
      label={t('Language for emails and invitations (optional)')}
    />
  );
}

export function RegisterSheet({ search, onDone, onClose }) {
  const form = useRegisterForm(search, onDone);
  const matches = form.matches.map(family => (
    <FamilyEntry key={family.id} family={family} onPress={() => onDone(family)} />
  ));
  return (
    <FormSheet
      title={t('Register a family')}
      submitLabel={form.matches.length > 0 ? t('Register anyway') : t('Register')}
      {...{ form, onClose }}>
      <Matches entries={matches} />
      <ContactFields form={form} />
      <TextField
        {...fieldOf(form)}
        name="email"
        label={t('Email (optional)')}
        kind="email"
        hint={t(
          "The family can then sign in with a code sent there, and a child's name and birth date.",
        )}
      />
      <LanguageField control={form.control} />
    </FormSheet>
  );
}

export function ContactSheet({ family, onClose }) {
  const form = useContactForm(family, onClose);
  return (
    <FormSheet title={t('Correct contact details')} {...{ form, onClose }}>
      <ContactFields form={form} />
      <TextField
        {...fieldOf(form)}
        name="secondPhone"
        label={t('Second phone (optional)')}
        kind="phone"
      />
      <TextField
        {...fieldOf(form)}
        name="homeAddress"
        label={t('Home address (optional)')}
        kind="name"
      />
      <LanguageField control={form.control} />
    </FormSheet>
  );
}

export function AddressSheet({ family, onClose }) {
  const form = useAddressForm(family, reply => {
    toastDoneOrAsked(reply, t('Email saved.'));
    onClose();
  });
  return (
    <FormSheet
      title={t('Email for {{family}}', { family: family.fullName })}
      {...{ form, onClose }}>
      <TextField
        {...fieldOf(form)}
        name="email"
        label={t('Email')}
        kind="email"
        hint={t(
          'Make sure you know who is asking. This email will work as their invitation, and the old one will stop working.',
        )}
        autoFocus
      />
    </FormSheet>
  );
}

export function AddChildSheet({ family, onOpenFamily, onClose }) {
  const form = useChildForm({ guardianId: family.id, onSuccess: onClose });
  const matches = form.matches.map(child => (
    <ChildEntry key={child.id} child={child} onPress={() => onOpenFamily(child.family.id)} />
  ));
  return (
    <FormSheet
      title={t('Add a child for {{family}}', { family: family.fullName })}
      submitLabel={form.matches.length > 0 ? t('Add anyway') : t('Add child')}
      {...{ form, onClose }}>
      <Matches entries={matches} />
      <ChildFields control={form.control} />
    </FormSheet>
  );
}
