import { TextField } from '../inputs';

export const InvitationCodeField = props => (
  <TextField
    name="code"
    label="Invitation code"
    autoCapitalize="characters"
    autoComplete="off"
    autoCorrect={false}
    {...props}
  />
);
