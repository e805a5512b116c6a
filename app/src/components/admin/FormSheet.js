import { Button, confirm, ErrorNotice, Sheet } from '../common';

export function FormSheet({ title, form, onClose, children }) {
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
      <Button label="Save" busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Sheet title={title} onClose={close} footer={footer}>
      {children}
    </Sheet>
  );
}
