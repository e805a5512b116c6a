import { MIN_PASSWORD_LENGTH } from '../../../../rules/limits.js';
import { TextField } from '../common';

export const NewPasswordField = props => (
  <TextField
    name="newPassword"
    label="New password"
    hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
    kind="newPassword"
    enterKeyHint="go"
    {...props}
  />
);
