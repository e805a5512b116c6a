import { useEffect, useRef, useState } from 'react';
import { newRecord } from '../../../../rules/schemas/records.js';
import { uploadFile } from '../../services/files';
import { queryKeys } from '../../services/queryKeys';
import { addRecord } from '../../services/records';
import { newId } from '../../utils/newId';
import { useSchemaForm } from '../useSchemaForm';

// The form of a new record, with its `file`, the upload's `progress` and a way to `cancel` it. A
// retry reuses the uploaded file and the clientId, so the same content is saved only once. To keep
// that true across a restart, store what `onTry` receives and pass it back as `lastTry`.
export function useRecordForm(options) {
  const { childId, schema = newRecord, defaultValues, lastTry, onTry, onSuccess } = options;
  const [file, setFile] = useState(null);
  const [progress, setProgress] = useState(null);
  const sending = useRef(null);
  const fileKeys = useRef(new Map()).current;
  const clientIds = useRef(new Map(lastTry && [[lastTry.words, lastTry.clientId]])).current;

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
    const fields = { ...values, fileKey: fileKeys.get(file) };
    const content = JSON.stringify(fields);
    if (!clientIds.has(content)) clientIds.set(content, newId());
    const clientId = clientIds.get(content);
    onTry?.({ words: JSON.stringify(values), clientId });
    return addRecord(childId, { ...fields, clientId });
  }

  const form = useSchemaForm({
    schema,
    defaultValues,
    send,
    invalidates: [queryKeys.records.ofChild(childId)],
    onSuccess,
  });

  return {
    ...form,
    error: form.error?.code === 'cancelled' ? null : form.error,
    file,
    setFile,
    progress,
    cancel: () => sending.current?.abort(),
  };
}
