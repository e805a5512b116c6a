import { useLinkedCode } from '../../hooks/guardians/useInvitations';
import { t } from '../../utils/i18n';
import { Notice } from '../common';

// For someone who opened an invitation's link while signed out.
export const InvitedNotice = () =>
  useLinkedCode() ? (
    <Notice
      icon="group-add"
      title={t('You have an invitation')}
      message={t('Sign up, or sign in if you have an account. Then you can accept it.')}
    />
  ) : null;
