import { t } from '../../utils/i18n';
import { TextField } from '../inputs';

export const ChildNameField = props => (
  <TextField
    name="fullName"
    label={t("Child's full name")}
    kind="name"
    autoComplete="off"
    {...props}
  />
);
