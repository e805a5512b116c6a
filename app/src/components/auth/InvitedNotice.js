import { useLinkedCode } from '../../hooks/guardians/useInvitations';
import { Notice } from '../common';

// For someone who opened an invitation's link while signed out.
export const InvitedNotice = () =>
  useLinkedCode() ? (
    <Notice
      icon="group-add"
      title="You have an invitation"
      message="Sign up, or sign in if you have an account. Then you can accept it."
    />
  ) : null;
