import { inputBox } from './Field';

export function DateTimeInput({ ref, mode, label, error, noteId, value, onChange, min, max }) {
  return (
    <input
      ref={ref}
      type={mode}
      aria-label={label}
      aria-invalid={Boolean(error)}
      aria-describedby={error ? noteId : undefined}
      value={value ?? ''}
      min={min}
      // Without a maximum, a browser takes years of six digits.
      max={max ?? (mode === 'date' ? '9999-12-31' : undefined)}
      onChange={event => onChange(event.target.value)}
      className={inputBox(error)}
    />
  );
}
