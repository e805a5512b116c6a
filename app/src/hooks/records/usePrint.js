import { useMutation } from '@tanstack/react-query';
import { isImage } from '../../../../rules/files.js';
import { fetchFile } from '../../services/files';
import { toDataUri } from '../../services/localFiles';
import { printHtml, printWithFiles } from '../../services/print';
import { fetchAllRecords } from '../../services/records';
import { filesOfRecord } from '../../utils/recordDisplay';
import { recordPage, vaccinationsPage } from '../../utils/recordPages';
import { toast } from '../../utils/toast';
import { useAction } from '../useAction';

async function printRecord({ record, child }) {
  const files = await Promise.all(
    filesOfRecord(record).map(async ({ fileKey, mime }) => ({
      mime,
      content: await fetchFile(fileKey, {}),
    })),
  );
  if (files.length === 1 && isImage(record.fileMime)) {
    const photo = await toDataUri(files[0].content, record.fileMime);
    return printHtml(recordPage(record, child, { photo }));
  }
  await printWithFiles(files, sheets => recordPage(record, child, { sheets }));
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
