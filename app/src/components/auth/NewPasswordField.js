import { MIN_PASSWORD_LENGTH } from '../../../../rules/limits.js';
import { msg } from '../../../../rules/text.js';
import { t } from '../../utils/i18n';
import { TextField } from '../inputs';

export const PASSWORD_HINT = msg('At least {{min}} characters.', { min: MIN_PASSWORD_LENGTH });

export const NewPasswordField = props => (
  <TextField
    name="newPassword"
    label={t('New password')}
    hint={t(PASSWORD_HINT)}
    kind="newPassword"
    enterKeyHint="go"
    {...props}
  />
);
