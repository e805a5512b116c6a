import { useQueryClient } from '@tanstack/react-query';
import { looksLikeOneChild } from '../../../../rules/likeness.js';
import { latinSearchKey } from '../../../../rules/search.js';
import { queryKeys } from '../../services/queryKeys';
import { findChildrenLike } from '../../services/register';
import { formatDate } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { useMatchCheck } from '../useMatchCheck';

const asOwn = ({ fullName, dateOfBirth }) => ({
  guardianId: 'own',
  searchName: latinSearchKey(fullName),
  dateOfBirth,
});

// Before a child is added. The desk, which names the `guardianId`, is shown matches from the whole
// register. A parent's entry is compared only with their own list.
export function useDoubleCheck(guardianId) {
  const queryClient = useQueryClient();
  const { matches, check } = useMatchCheck();

  async function checkDouble({ fullName, dateOfBirth }) {
    if (guardianId) {
      const found = await findChildrenLike({ fullName, dateOfBirth, guardianId });
      return check(found, t('Not added yet. This child may be registered already.'));
    }
    const own = queryClient.getQueryData(queryKeys.children.ofGuardian()) ?? [];
    const entry = asOwn({ fullName, dateOfBirth });
    const double = own.find(child => looksLikeOneChild(asOwn(child), entry));
    if (!double) return;
    check(
      [double],
      t(
        '{{child}}, born {{date}}, is already in your list. If this is another child, save again.',
        { child: double.fullName, date: formatDate(double.dateOfBirth) },
      ),
    );
  }

  return { matches, checkDouble };
}
