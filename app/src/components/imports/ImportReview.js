import { useImport } from '../../hooks/imports/useImport';
import { t } from '../../utils/i18n';
import {
  Button,
  Card,
  Columns,
  ErrorNotice,
  Notice,
  ProgressBar,
  QueryState,
  Screen,
} from '../common';
import { ChoiceField } from '../inputs';
import { ColumnMatch } from './ColumnMatch';
import { ImportReport } from './ImportReport';
import { InviteAll } from './InviteAll';

function Preview({ preview, dateOrder, setDateOrder, showFrom }) {
  const refusal = preview.error?.code === 'invalid' ? preview.error : null;
  return (
    <>
      {refusal ? <Notice role="alert" tone="caution" message={refusal.message} /> : null}
      {dateOrder || refusal?.fields?.dateOrder ? (
        <Card>
          <ChoiceField
            label={t('Order of dates')}
            options={[
              { value: 'mdy', label: t('Month first') },
              { value: 'dmy', label: t('Day first') },
            ]}
            value={dateOrder}
            onChange={setDateOrder}
          />
        </Card>
      ) : null}
      {refusal ? null : (
        <QueryState query={preview}>
          {report => <ImportReport report={report} onShowFrom={showFrom} />}
        </QueryState>
      )}
    </>
  );
}

// A server that answers says how many rows are in. If none does, its last progress is the best count.
function withRowsIn(error, progress) {
  if (!error || !progress || error.fields?.file) return error;
  const { rows, totalRows } = progress;
  return {
    message: t(
      'The import was cut off with at least {{rows, number}} of {{totalRows, number}} rows in. Continue to add the rest.',
      { rows, totalRows },
    ),
  };
}

function ImportFooter({ preview, start, progress, busy, error }) {
  if (busy) {
    const share = progress ? progress.done / progress.total : 0;
    return (
      <ProgressBar
        name={t('Import')}
        label={t('Importing… {{percent}}%', { percent: Math.round(share * 100) })}
        share={share}
      />
    );
  }
  return (
    <>
      <ErrorNotice error={withRowsIn(error, progress)} />
      <Button
        label={error ? t('Continue the import') : t('Import', { context: 'verb' })}
        disabled={!preview.data?.children && !preview.data?.updated}
        onPress={start}
      />
    </>
  );
}

// `chooser` is the control that picks another file.
export function ImportReview({ spreadsheet, chooser }) {
  const job = useImport(spreadsheet);
  const header = { title: t('Import families'), subtitle: spreadsheet.file.name };
  if (job.result) {
    return (
      <Screen {...header}>
        <InviteAll />
        <ImportReport report={job.result} isDone />
        {chooser}
      </Screen>
    );
  }
  return (
    <Screen {...header} wide footer={<ImportFooter {...job} />}>
      <Columns
        first={
          <>
            <ColumnMatch columns={job.columns} onMatch={job.match} />
            {job.busy ? null : chooser}
          </>
        }
        second={<Preview {...job} />}
      />
    </Screen>
  );
}
