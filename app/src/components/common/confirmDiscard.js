import { confirm } from './confirm';

export const confirmDiscard = (title, message) =>
  confirm({ title, message, confirmLabel: 'Discard', cancelLabel: 'Keep editing', danger: true });
