import { Button } from './Button';
import { confirm } from './confirm';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';

// A sheet around a useSchemaForm. It asks before closing on what was typed.
export function FormSheet({ title, submitLabel = 'Save', form, onClose, children }) {
  const { isDirty } = form.formState;
  async function close() {
    const question = {
      title: 'Discard your changes?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      danger: true,
    };
    if (!isDirty || (await confirm(question))) onClose();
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
