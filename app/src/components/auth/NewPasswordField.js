import { MIN_PASSWORD_LENGTH } from '../../../../rules/limits.js';
import { TextField } from '../inputs';

export const PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters.`;

export const NewPasswordField = props => (
  <TextField
    name="newPassword"
    label="New password"
    hint={PASSWORD_HINT}
    kind="newPassword"
    enterKeyHint="go"
    {...props}
  />
);
