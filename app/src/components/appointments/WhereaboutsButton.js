import { useState } from 'react';
import { t } from '../../utils/i18n';
import { Button } from '../common';
import { TripSheet } from '../trips/TripSheet';

// The button of a step that first asks how far away the family is: check-in or wait-elsewhere.
export function WhereaboutsButton({ visits, action, ...props }) {
  const [isOpen, setOpen] = useState(false);
  const face =
    action === 'check-in'
      ? { label: t('Check in'), icon: 'how-to-reg' }
      : { label: t('Wait somewhere else'), icon: 'directions-walk', variant: 'secondary' };
  return (
    <>
      <Button {...face} {...props} onPress={() => setOpen(true)} />
      {isOpen ? <TripSheet visits={visits} action={action} onClose={() => setOpen(false)} /> : null}
    </>
  );
}
