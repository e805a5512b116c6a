import { StatusPill } from '../common';

export function InterpreterPill({ language, className }) {
  if (!language) return null;
  const label = `Interpreter: ${language}`;
  return <StatusPill tone="note" icon="translate" label={label} className={className} />;
}
