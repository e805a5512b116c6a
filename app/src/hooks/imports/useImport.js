import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { IMPORT_FIELDS } from '../../../../rules/imports.js';
import { importFamilies, pickSpreadsheet, readColumns } from '../../services/imports';
import { deleteLocalFile } from '../../services/localFiles';
import { queryKeys } from '../../services/queryKeys';
import { saveText } from '../../services/saveFile';
import { socket } from '../../services/socket';
import { useAction } from '../useAction';

async function chooseSpreadsheet() {
  const file = await pickSpreadsheet();
  return file && { file, columns: await readColumns(file) };
}

// `spreadsheet` is { file, columns }, and stays when the picker is closed without a choice.
export function useSpreadsheet() {
  const [spreadsheet, setSpreadsheet] = useState(null);
  const { run, busy, error } = useAction(chooseSpreadsheet, {
    onSuccess: chosen => chosen && setSpreadsheet(chosen),
    onError: null,
  });
  const file = spreadsheet?.file;
  useEffect(() => file && (() => void deleteLocalFile(file)), [file]);
  return { spreadsheet, choose: () => run(), busy, error };
}

export const useSaveRefusedRows = () =>
  useAction(text => saveText({ text, fileName: 'refused-rows.csv', mimeType: 'text/csv' }));

// A dry run follows every change of the columns or of the order of dates.
export function useImport({ file, columns: matched }) {
  const [columns, setColumns] = useState(matched);
  const [dateOrder, setDateOrder] = useState();
  const [fromRow, showFrom] = useState();
  const [progress, setProgress] = useState(null);
  const request = { file, columns, dateOrder };

  const preview = useQuery({
    queryKey: queryKeys.importPreview({ ...request, fromRow }),
    queryFn: () => importFamilies({ ...request, fromRow, dryRun: true }),
    staleTime: 'static',
    gcTime: 0,
    meta: { persist: false },
  });
  const importing = useAction(importFamilies, {
    invalidates: [queryKeys.guardians.all],
    onError: null,
  });
  useEffect(() => socket.on('import.progress', setProgress), []);

  // Most fields have one column, so the column that had it is left out.
  function match(index, field) {
    const losesField = column => column.field === field && !IMPORT_FIELDS[field]?.manyColumns;
    const withoutField = column => (losesField(column) ? { ...column, field: null } : column);
    setColumns(
      columns.map((column, at) => (at === index ? { ...column, field } : withoutField(column))),
    );
  }

  function start() {
    setProgress(null);
    importing.run(request);
  }

  const { busy, error, result } = importing;
  return {
    columns,
    match,
    dateOrder,
    setDateOrder,
    preview,
    showFrom,
    start,
    progress,
    busy,
    error,
    result,
  };
}
