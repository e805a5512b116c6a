import { t } from '../../utils/i18n';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { confirmDiscard } from '../common/confirmDiscard';

// A sheet around a useSchemaForm. It asks before closing on what was typed.
export function FormSheet({ title, submitLabel = t('Save'), form, onClose, children }) {
  const { isDirty } = form.formState;
  async function close() {
    if (!isDirty || (await confirmDiscard(t('Discard your changes?')))) onClose();
  }
  const footer = (
    <>
      <ErrorNotice error={form.error} />
      <Button label={submitLabel} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Sheet title={title} onClose={close} footer={footer}>
      {children}
    </Sheet>
  );
}
