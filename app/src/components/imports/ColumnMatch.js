import { useState } from 'react';
import { IMPORT_FIELDS } from '../../../../rules/imports.js';
import { ListRow, RowGroup, Sheet, StatusPill } from '../common';
import { ChoiceField } from '../inputs';

const LEFT_OUT = 'Left out';

const OPTIONS = [
  ...Object.entries(IMPORT_FIELDS).map(([value, { label }]) => ({ value, label })),
  { value: null, label: LEFT_OUT },
];

const headingOf = ({ heading }, index) => heading || `Column ${index + 1}`;

export function ColumnMatch({ columns, onMatch }) {
  const [opened, setOpened] = useState(null);
  return (
    <>
      <RowGroup title="Columns" footnote="Open a column to change what it is read as.">
        {columns.map((column, index) =>
          column.heading || column.example ? (
            <ListRow
              key={index}
              title={headingOf(column, index)}
              subtitle={column.example}
              right={
                <StatusPill
                  label={IMPORT_FIELDS[column.field]?.label ?? LEFT_OUT}
                  tone={column.field ? 'brand' : 'quiet'}
                  className="max-w-[50%] self-center"
                />
              }
              onPress={() => setOpened(index)}
            />
          ) : null,
        )}
      </RowGroup>
      {opened === null ? null : (
        <Sheet title={headingOf(columns[opened], opened)} onClose={() => setOpened(null)}>
          <ChoiceField
            label="This column holds"
            options={OPTIONS}
            value={columns[opened].field}
            onChange={field => {
              onMatch(opened, field);
              setOpened(null);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
