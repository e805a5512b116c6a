import { useState } from 'react';
import { IMPORT_FIELDS } from '../../../../rules/imports.js';
import { t } from '../../utils/i18n';
import { ListRow, RowGroup, Sheet, StatusPill } from '../common';
import { ChoiceField } from '../inputs';

const CHOICES = [...Object.keys(IMPORT_FIELDS), null];

const labelOf = field => (field ? t(IMPORT_FIELDS[field].label) : t('Left out'));

const headingOf = ({ heading }, index) => heading || t('Column {{number}}', { number: index + 1 });

export function ColumnMatch({ columns, onMatch }) {
  const [opened, setOpened] = useState(null);
  return (
    <>
      <RowGroup title={t('Columns')} footnote={t('Open a column to change what it is read as.')}>
        {columns.map((column, index) =>
          column.heading || column.example ? (
            <ListRow
              key={index}
              title={headingOf(column, index)}
              subtitle={column.example}
              right={
                <StatusPill
                  label={labelOf(column.field)}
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
            label={t('This column holds')}
            options={CHOICES.map(value => ({ value, label: labelOf(value) }))}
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
