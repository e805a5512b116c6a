import { useEffect, useRef, useState } from 'react';
import { newRecord } from '../../../../rules/schemas/records.js';
import { queryKeys } from '../../services/queryKeys';
import { addRecord } from '../../services/records';
import { newId } from '../../utils/newId';
import { useUploads } from '../files/useUploads';
import { useSchemaForm } from '../useSchemaForm';
import { useToday } from '../useToday';

// The form of a new record, with its `files`, the upload's `progress` and a way to `cancel` it.
// Every try has one clientId, so a retry corrects what an earlier try saved. To keep that true
// across a restart, store what `onTry` receives and pass it back as `lastTry`.
export function useRecordForm(options) {
  const {
    childId,
    schema = newRecord,
    defaultValues,
    firstFile,
    lastTry,
    onTry,
    ...rest
  } = options;
  const today = useToday();
  const [files, setFiles] = useState(firstFile ? [firstFile] : []);
  const [progress, setProgress] = useState(null);
  const sending = useRef(null);
  const keysOf = useUploads();
  const latestTry = useRef(lastTry);

  useEffect(() => () => sending.current?.abort(), []);

  async function upload() {
    sending.current = new AbortController();
    setProgress(0);
    try {
      const { signal } = sending.current;
      return await keysOf(files, { onProgress: setProgress, signal });
    } finally {
      setProgress(null);
    }
  }

  async function send(values) {
    const [fileKey, ...moreFileKeys] = files.length > 0 ? await upload() : [];
    const { clientId = newId(), attempt = 0 } = latestTry.current ?? {};
    latestTry.current = { clientId, attempt: attempt + 1 };
    onTry?.(latestTry.current);
    // The server fills in today, since this device's may be the clinic's tomorrow.
    const occurredOn = values.occurredOn === today ? null : values.occurredOn;
    return addRecord(childId, {
      ...values,
      occurredOn,
      fileKey,
      moreFileKeys,
      ...latestTry.current,
    });
  }

  const form = useSchemaForm({
    schema,
    defaultValues: { occurredOn: today, ...defaultValues },
    send,
    invalidates: [queryKeys.records.ofChild(childId)],
    ...rest,
  });

  // An error may have been about the files before.
  function choose(chosen) {
    form.clearError();
    setFiles(chosen);
  }

  return {
    ...form,
    error: form.error?.code === 'cancelled' ? null : form.error,
    files,
    setFiles: choose,
    file: files[0] ?? null,
    setFile: file => choose(file ? [file] : []),
    progress,
    cancel: () => sending.current?.abort(),
  };
}
