import { approveAll, decline, fetchApprovals } from '../../services/approvals';
import { queryKeys } from '../../services/queryKeys';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';
import { useAction } from '../useAction';
import { usePagedQuery } from '../usePagedQuery';

const invalidates = [queryKeys.approvals];

export const useApprovals = () =>
  usePagedQuery({ queryKey: queryKeys.approvals, fetchPage: fetchApprovals });

function report({ approved, refused }) {
  if (refused.length > 0)
    toast(t('Some could not be approved. Each says why.'), { tone: 'caution' });
  else
    toast(
      t('{{count}} requests are approved.', {
        count: approved,
        defaultValue_one: 'The request is approved.',
      }),
    );
}

// run(ids). `result.refused` holds those that could not be carried out, with why.
export const useApprove = () => useAction(approveAll, { invalidates, onSuccess: report });

export const useDecline = () =>
  useAction(decline, { invalidates, onSuccess: () => toast(t('The request is declined.')) });
