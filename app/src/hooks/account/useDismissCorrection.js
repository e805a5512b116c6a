import { dismissCorrection } from '../../services/account';
import { queryKeys } from '../../services/queryKeys';
import { useAction } from '../useAction';

export const useDismissCorrection = () =>
  useAction(dismissCorrection, { invalidates: [queryKeys.account.all] });
