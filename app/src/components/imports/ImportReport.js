import { useState } from 'react';
import { View } from 'react-native';
import { formatDate } from '../../../../rules/clinic-time.js';
import { Button, Card, ListRow, RowGroup, Text } from '../common';

const FIRST_ROWS = 5;
const MORE_ROWS = 100;

const Count = ({ count, label, className = '' }) => (
  <View accessible className="grow basis-28">
    <Text variant="title" className={className}>
      {count.toLocaleString('en-US')}
    </Text>
    <Text variant="quiet">{label}</Text>
  </View>
);

const causeRow = ({ row, message }) => (
  <ListRow key={row} title={`Row ${row}`} subtitle={message} />
);

const childRow = ({ row, childName, dateOfBirth, guardianName }) => (
  <ListRow
    key={row}
    title={childName}
    subtitle={`Row ${row} · born ${formatDate(dateOfBirth)} · ${guardianName}`}
  />
);

function Rows({ title, footnote, rows, renderRow }) {
  const [shown, setShown] = useState(FIRST_ROWS);
  if (rows.length === 0) return null;
  return (
    <RowGroup title={title} footnote={footnote}>
      {rows.slice(0, shown).map(renderRow)}
      {rows.length > shown ? (
        <Button
          variant="link"
          label="Show more"
          aria-label={`Show more: ${title}`}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      ) : null}
    </RowGroup>
  );
}

// What an import would do or, once it `isDone`, what it did.
export function ImportReport({ report, isDone }) {
  const { families, children, unchanged, rejected, warnings, examples } = report;
  const cutShort = (rows, total) =>
    rows.length < total && `Only the first ${rows.length} are listed.`;
  return (
    <>
      <Card title={isDone ? 'Imported' : 'Preview: nothing is saved yet'}>
        <View className="flex-row flex-wrap gap-3">
          <Count count={families} label="New families" />
          <Count count={children} label="New children" />
          <Count count={unchanged} label="Already there" />
          <Count
            count={rejected.length}
            label="Refused rows"
            className={rejected.length > 0 ? 'text-bad' : ''}
          />
        </View>
      </Card>
      <Rows
        title="Refused"
        footnote="Correct these rows and import the file again. Nobody is added twice."
        rows={rejected}
        renderRow={causeRow}
      />
      <Rows title="Worth a look" rows={warnings} renderRow={causeRow} />
      {isDone ? null : (
        <>
          <Rows
            title="To be added"
            footnote={cutShort(examples.added, children)}
            rows={examples.added}
            renderRow={childRow}
          />
          <Rows
            title="In the register, and left as they are"
            footnote={cutShort(examples.unchanged, unchanged)}
            rows={examples.unchanged}
            renderRow={childRow}
          />
        </>
      )}
    </>
  );
}
