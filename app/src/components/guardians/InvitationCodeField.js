import { t } from '../../utils/i18n';
import { TextField } from '../inputs';

export const InvitationCodeField = props => (
  <TextField
    name="code"
    label={t('Invitation code')}
    autoCapitalize="characters"
    autoComplete="off"
    autoCorrect={false}
    {...props}
  />
);
