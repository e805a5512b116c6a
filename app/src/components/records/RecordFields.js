import { MAX_TITLE_LENGTH } from '../../../../rules/schemas/records.js';
import { useToday } from '../../hooks/useToday';
import { t } from '../../utils/i18n';
import { DateField, TextField, ToggleRow } from '../inputs';

export function TitleAndDate({ form: { control, busy }, ...titleProps }) {
  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('Title')}
        limit={MAX_TITLE_LENGTH}
        readOnly={busy}
        {...titleProps}
      />
      <DateField
        control={control}
        name="occurredOn"
        label={t('Date')}
        hint={t('The day it happened. Records are sorted by it.')}
        max={useToday()}
      />
    </>
  );
}

export function KeepFromFamily({ control, className }) {
  return (
    <ToggleRow
      control={control}
      name="keptFromFamily"
      title={t('Keep from the family')}
      subtitle={t("Then only the child's doctors see this entry and its file.")}
      className={className}
    />
  );
}
