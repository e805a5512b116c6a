import { useState } from 'react';
import { View } from 'react-native';
import { useSaveRefusedRows } from '../../hooks/imports/useImport';
import { i18n, t } from '../../utils/i18n';
import { Button, Card, ListRow, Notice, RowGroup, Text } from '../common';
import { ImportedChild } from './ImportedChild';

const FIRST_ROWS = 5;
const MORE_ROWS = 100;

const Count = ({ count, label, className = '' }) => (
  <View accessible className="grow basis-24">
    <Text variant="title" className={className}>
      {count.toLocaleString(i18n.language)}
    </Text>
    <Text variant="quiet">{label}</Text>
  </View>
);

const remarkRow = ({ row, childName: child, message }, index) => (
  <ListRow
    key={index}
    title={child ? t('Row {{row}}: {{child}}', { row, child }) : t('Row {{row}}', { row })}
    subtitle={message}
  />
);

const newChildRow = child => <ImportedChild key={child.row} child={child} isNew />;

const knownChildRow = child => <ImportedChild key={child.row} child={child} />;

// `children` go under the rows.
function Rows({ title, footnote, rows, renderRow, children }) {
  const [shown, setShown] = useState(FIRST_ROWS);
  if (rows.length === 0) return null;
  return (
    <RowGroup title={title} footnote={footnote}>
      {rows.slice(0, shown).map(renderRow)}
      {rows.length > shown ? (
        <Button
          variant="link"
          label={t('Show more')}
          aria-label={t('Show more: {{title}}', { title })}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      ) : null}
      {children}
    </RowGroup>
  );
}

function Summary({ report, isDone }) {
  const { families, children, updated, unchanged, rejected } = report;
  const { columns, sheets } = report.leftOut;
  return (
    <Card title={isDone ? t('Imported') : t('Preview: nothing is saved yet')}>
      <View className="flex-row flex-wrap gap-3">
        <Count count={families} label={t('New families')} />
        <Count count={children} label={t('New children')} />
        {updated > 0 ? <Count count={updated} label={t('Updated')} /> : null}
        <Count count={unchanged} label={t('Already there')} />
        <Count
          count={rejected.length}
          label={t('Refused rows')}
          className={rejected.length > 0 ? 'text-bad' : ''}
        />
      </View>
      {columns.length > 0 ? (
        <Notice message={t('These columns are left out: {{columns, list}}.', { columns })} />
      ) : null}
      {sheets.length > 0 ? (
        <Notice
          tone="caution"
          message={t('These sheets are left out: {{sheets, list}}. Import each as its own file.', {
            sheets,
          })}
        />
      ) : null}
    </Card>
  );
}

function RefusedRows({ report }) {
  const download = useSaveRefusedRows();
  return (
    <Rows
      title={t('Refused')}
      footnote={t('Correct these rows and import them again. Nobody is added twice.')}
      rows={report.rejected}
      renderRow={remarkRow}>
      <Button
        variant="link"
        icon="download"
        label={t('Download the refused rows')}
        busy={download.busy}
        onPress={() => download.run(report.rejectedCsv)}
      />
    </Rows>
  );
}

function Children({ report: { examples, nextRow }, onShowFrom }) {
  return (
    <>
      <Rows title={t('To be added')} rows={examples.added} renderRow={newChildRow} />
      <Rows title={t('To be updated')} rows={examples.updated} renderRow={knownChildRow} />
      <Rows
        title={t('On file, and left as they are')}
        rows={examples.unchanged}
        renderRow={knownChildRow}
      />
      {nextRow ? (
        <Button
          variant="link"
          label={t('Show the children from row {{row}} on', { row: nextRow })}
          onPress={() => onShowFrom(nextRow)}
        />
      ) : null}
    </>
  );
}

// What an import would do or, once it `isDone`, what it did.
export function ImportReport({ report, isDone, onShowFrom }) {
  const warningsOf = wanted => report.warnings.filter(({ kind }) => kind === wanted);
  return (
    <>
      <Summary report={report} isDone={isDone} />
      <RefusedRows report={report} />
      <Rows title={t('Please check')} rows={warningsOf('check')} renderRow={remarkRow} />
      <Rows
        title={t('Changes to what is on file')}
        rows={warningsOf('change')}
        renderRow={remarkRow}
      />
      {isDone ? null : <Children report={report} onShowFrom={onShowFrom} />}
    </>
  );
}
