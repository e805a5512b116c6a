import { MIN_PASSWORD_LENGTH } from '../../../../rules/limits.js';
import { t } from '../../utils/i18n';
import { TextField } from '../inputs';

export const PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters.`;

export const NewPasswordField = props => (
  <TextField
    name="newPassword"
    label={t('New password')}
    hint={PASSWORD_HINT}
    kind="newPassword"
    enterKeyHint="go"
    {...props}
  />
);
