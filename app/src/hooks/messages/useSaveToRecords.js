import { useNavigation } from '@react-navigation/native';
import { PDF } from '../../../../rules/files.js';
import { isBlank } from '../../../../rules/messages.js';
import { MAX_TITLE_LENGTH } from '../../../../rules/schemas/records.js';
import { useSession } from '../../context/SessionContext';
import { queryKeys } from '../../services/queryKeys';
import { addRecord } from '../../services/records';
import { cutTo } from '../../utils/cutTo';
import { toast } from '../../utils/toast';
import { useAction } from '../useAction';

const NO_VISIT_YET = 'The records open to you once this child has a visit with you.';

function titleOf({ attachmentName, attachmentMime, senderName }) {
  const name = attachmentName?.replace(/\.pdf$/i, '') ?? '';
  const plain = attachmentMime === PDF ? `PDF from ${senderName}` : `Photo from ${senderName}`;
  return cutTo(MAX_TITLE_LENGTH, isBlank(name) ? plain : name);
}

// The message's id is the record's `clientId`, so saving it again makes no second record.
export function useSaveToRecords(message, childId) {
  const navigation = useNavigation();
  const isDoctor = useSession().user.role === 'doctor';
  const fields = { kind: 'document', fileKey: message.attachmentKey, clientId: message.id };
  const saving = useAction(() => addRecord(childId, { ...fields, title: titleOf(message) }), {
    invalidates: [queryKeys.records.all],
    onError: error =>
      toast(isDoctor && error.status === 403 ? NO_VISIT_YET : error.message, { tone: 'bad' }),
  });
  const open = () => navigation.navigate('RecordDetail', { recordId: saving.result.id });
  return { save: () => saving.run(), busy: saving.busy, isSaved: Boolean(saving.result), open };
}
