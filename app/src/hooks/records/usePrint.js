import { useMutation } from '@tanstack/react-query';
import { isImage } from '../../../../rules/files.js';
import { fetchFile } from '../../services/files';
import { toDataUri } from '../../services/localFiles';
import { printHtml } from '../../services/print';
import { fetchAllRecords } from '../../services/records';
import { recordPage, vaccinationsPage } from '../../utils/recordPages';
import { toast } from '../../utils/toast';
import { useAction } from '../useAction';

async function printRecord({ record, child }) {
  const { fileKey, fileMime } = record;
  const picture = isImage(fileMime) && (await toDataUri(await fetchFile(fileKey, {}), fileMime));
  await printHtml(recordPage(record, child, picture));
}

// Not a useAction, since what the device holds prints offline too.
export function usePrintRecord() {
  const { mutate, isPending } = useMutation({
    mutationFn: printRecord,
    onError: error => toast(error.message, { tone: 'bad' }),
  });
  return { run: mutate, busy: isPending };
}

// Always fetched, because a page that silently lacked a dose would mislead a school.
export const usePrintVaccinations = () =>
  useAction(async child =>
    printHtml(vaccinationsPage(await fetchAllRecords(child.id, 'vaccination'), child)),
  );
