import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { PDF } from '../../../../rules/files.js';
import { isBlank } from '../../../../rules/messages.js';
import { MAX_TITLE_LENGTH } from '../../../../rules/schemas/records.js';
import { useSession } from '../../context/SessionContext';
import { queryKeys } from '../../services/queryKeys';
import { addRecord, fetchSavedFiles } from '../../services/records';
import { cutTo } from '../../utils/cutTo';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';
import { useAction } from '../useAction';

function titleOf([{ attachmentName, attachmentMime, senderName: sender }, ...others]) {
  const name = attachmentName?.replace(/\.pdf$/i, '') ?? '';
  if (!isBlank(name)) return name;
  if (attachmentMime === PDF) return t('PDF from {{sender}}', { sender });
  return others.length > 0
    ? t('Photos from {{sender}}', { sender })
    : t('Photo from {{sender}}', { sender });
}

// Saves a group's files as the pages of one record. The chart says which of them it has, whoever
// saved them, and takes none twice.
export function useSaveToRecords(group, childId) {
  const navigation = useNavigation();
  const isDoctor = useSession().user.role === 'doctor';
  const saved = useQuery({
    queryKey: queryKeys.records.savedFiles(childId),
    queryFn: () => fetchSavedFiles(childId),
  });
  const recordIdOf = message =>
    saved.data?.find(({ fileKey }) => fileKey === message.attachmentKey)?.recordId;

  async function save() {
    const [fileKey, ...moreFileKeys] = group.map(({ attachmentKey }) => attachmentKey);
    const title = cutTo(MAX_TITLE_LENGTH, titleOf(group));
    await addRecord(childId, { kind: 'document', title, fileKey, moreFileKeys });
    await saved.refetch();
  }

  const saving = useAction(save, {
    invalidates: [queryKeys.records.ofChild(childId)],
    onError: error =>
      toast(
        isDoctor && error.status === 403
          ? t('You can open the records once this child has a visit with you.')
          : error.message,
        { tone: 'bad' },
      ),
  });
  const open = () => navigation.navigate('RecordDetail', { recordId: recordIdOf(group.at(-1)) });
  return { save: () => saving.run(), busy: saving.busy, isSaved: group.every(recordIdOf), open };
}
