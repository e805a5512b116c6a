import { useEffect, useRef, useState } from 'react';
import { newRecord } from '../../../../rules/schemas/records.js';
import { uploadFile } from '../../services/files';
import { addRecord } from '../../services/records';
import { newId } from '../../utils/newId';
import { useSchemaForm } from '../useSchemaForm';

// The form of a new record, with its `file`, the upload's `progress` and a way to `cancel` it.
// A retry does not send the file again, and the same words are saved once however often it is sent.
export function useRecordForm({ childId, schema = newRecord, defaultValues, onSuccess }) {
  const [file, setFile] = useState(null);
  const [progress, setProgress] = useState(null);
  const sending = useRef(null);
  const fileKeys = useRef(new Map()).current;
  const clientIds = useRef(new Map()).current;

  useEffect(() => () => sending.current?.abort(), []);

  async function upload() {
    sending.current = new AbortController();
    setProgress(0);
    try {
      const options = { onProgress: setProgress, signal: sending.current.signal };
      fileKeys.set(file, (await uploadFile(file, options)).fileKey);
    } finally {
      setProgress(null);
    }
  }

  async function send(values) {
    if (file && !fileKeys.has(file)) await upload();
    const fields = { ...values, fileKey: fileKeys.get(file) };
    const content = JSON.stringify(fields);
    if (!clientIds.has(content)) clientIds.set(content, newId());
    return addRecord(childId, { ...fields, clientId: clientIds.get(content) });
  }

  const form = useSchemaForm({
    schema,
    defaultValues,
    send,
    invalidates: [['records', childId]],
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
