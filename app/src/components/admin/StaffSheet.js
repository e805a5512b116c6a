import { useWatch } from 'react-hook-form';
import { msg } from '../../../../rules/text.js';
import { useSession } from '../../context/SessionContext';
import { useStaffForm } from '../../hooks/admin/useStaff';
import { TYPE_DISPLAY } from '../../utils/appointmentDisplay';
import { t } from '../../utils/i18n';
import { PASSWORD_HINT } from '../auth/NewPasswordField';
import { Notice } from '../common';
import { ChoiceField, FormSheet, TextField, ToggleRow } from '../inputs';
import { ClearAuthenticatorButton } from './AuthenticatorControls';
import { confirmSwitchOff } from './confirmSwitchOff';

export const ROLE_LABELS = {
  doctor: msg('Doctor'),
  staff: msg('Front desk'),
  admin: msg('Admin'),
  guardian: msg('Guardian'),
};

const roleOptions = () =>
  Object.entries(ROLE_LABELS).map(([value, label]) => ({ value, label: t(label) }));

const typeOptions = () =>
  Object.entries(TYPE_DISPLAY).map(([value, { label }]) => ({ value, label }));

const passwordHint = isNew =>
  [
    isNew ? t(PASSWORD_HINT) : t('Leave it empty to keep their password.'),
    t('They must replace one that you set when they next sign in.'),
  ].join(' ');

export function StaffSheet({ person, clinics, onClose }) {
  const form = useStaffForm(person, clinics, onClose, count => confirmSwitchOff(person, count));
  const { control } = form;
  const [role, clinicId] = useWatch({ control, name: ['role', 'clinicId'] });
  const isAtOnlyClinic = clinics.length === 1 && clinicId === clinics[0].id;
  const isMe = useSession().user.id === person.id;
  const isNew = !person.id;
  const roles = roleOptions().filter(({ value }) => !isNew || value !== 'guardian');

  return (
    <FormSheet title={person.email ?? t('New person')} form={form} onClose={onClose}>
      <ChoiceField control={control} name="role" label={t('Role')} options={roles} />
      {person.role === 'guardian' && role !== 'guardian' && !person.emailProven ? (
        <Notice
          tone="caution"
          message={t(
            'This email is not confirmed, so anyone could have signed up with it. Set a new password below and give it to them in person.',
          )}
        />
      ) : null}
      <TextField control={control} name="fullName" label={t('Name')} kind="name" />
      {role === 'guardian' ? null : (
        <TextField
          control={control}
          name="email"
          label={t('Email')}
          hint={isNew ? undefined : t('They sign in with it. A change signs them out.')}
          kind="email"
          autoComplete="off"
        />
      )}
      {(role === 'doctor' || role === 'staff') && !isAtOnlyClinic ? (
        <ChoiceField
          control={control}
          name="clinicId"
          label={t('Clinic')}
          hint={clinics.length === 0 ? t('Add a clinic first, under Clinics.') : undefined}
          options={clinics.map(clinic => ({ value: clinic.id, label: clinic.name }))}
        />
      ) : null}
      {role === 'doctor' ? (
        <>
          <TextField control={control} name="specialty" label={t('Specialty')} />
          <ChoiceField
            control={control}
            name="consultTypes"
            label={t('Visit types')}
            options={typeOptions()}
            multiple
          />
        </>
      ) : null}
      {role === 'guardian' ? (
        <Notice
          message={t(
            "An admin cannot set a family's password or email. A family that is locked out should ask the front desk.",
          )}
        />
      ) : (
        <TextField
          control={control}
          name="password"
          label={isNew ? t('First password') : t('New password')}
          hint={passwordHint(isNew)}
          kind="newPassword"
        />
      )}
      {isNew ? null : (
        <ToggleRow control={control} name="active" title={t('Can sign in')} className="px-0" />
      )}
      {person.hasAuthenticator && !isMe ? <ClearAuthenticatorButton person={person} /> : null}
    </FormSheet>
  );
}
