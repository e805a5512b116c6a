import { useEffect, useRef, useState } from 'react';
import { newRecord } from '../../../../rules/schemas/records.js';
import { uploadFile } from '../../services/files';
import { queryKeys } from '../../services/queryKeys';
import { addRecord } from '../../services/records';
import { newId } from '../../utils/newId';
import { useSchemaForm } from '../useSchemaForm';
import { useToday } from '../useToday';

// The form of a new record, with its `file`, the upload's `progress` and a way to `cancel` it.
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
  const [file, setFile] = useState(firstFile ?? null);
  const [progress, setProgress] = useState(null);
  const sending = useRef(null);
  const fileKeys = useRef(new Map()).current;
  const latestTry = useRef(lastTry);

  useEffect(() => () => sending.current?.abort(), []);

  async function upload() {
    sending.current = new AbortController();
    setProgress(0);
    try {
      const { signal } = sending.current;
      fileKeys.set(file, (await uploadFile(file, { onProgress: setProgress, signal })).fileKey);
    } finally {
      setProgress(null);
    }
  }

  async function send(values) {
    if (file && !fileKeys.has(file)) await upload();
    const { clientId = newId(), attempt = 0 } = latestTry.current ?? {};
    latestTry.current = { clientId, attempt: attempt + 1 };
    onTry?.(latestTry.current);
    // The server fills in today, since this device's may be the clinic's tomorrow.
    const occurredOn = values.occurredOn === today ? null : values.occurredOn;
    const fileKey = fileKeys.get(file);
    return addRecord(childId, { ...values, occurredOn, fileKey, ...latestTry.current });
  }

  const form = useSchemaForm({
    schema,
    defaultValues: { occurredOn: today, ...defaultValues },
    send,
    invalidates: [queryKeys.records.ofChild(childId)],
    ...rest,
  });

  return {
    ...form,
    error: form.error?.code === 'cancelled' ? null : form.error,
    file,
    // An error may have been about the file before.
    setFile(chosen) {
      form.clearError();
      setFile(chosen);
    },
    progress,
    cancel: () => sending.current?.abort(),
  };
}
