import { useSession } from '../../context/SessionContext';
import { dismissAuthenticatorOffer } from '../../services/authenticator';
import { useAction } from '../useAction';

// [isOpen, close]. The server keeps the answer, since a clinic's PC forgets everything at sign-out.
export function useAuthenticatorOffer() {
  const { user, updateUser } = useSession();
  const { run } = useAction(dismissAuthenticatorOffer, { onSuccess: updateUser });
  return [user.offerAuthenticator, () => run()];
}
