import { t } from './i18n';
import { toast } from './toast';

// Confirms a change to these appointments, and says if a family will not see it in the app.
export function toastChange(message, ...appointments) {
  const count = appointments.filter(({ familyOnApp }) => familyOnApp === false).length;
  if (count === 0) return toast(message);
  const warning =
    appointments.length === 1
      ? t('This family is not on the app, so tell them yourself.')
      : t('Not all of these families are on the app. Check the To call list.');
  toast(`${message} ${warning}`, { tone: 'caution' });
}
