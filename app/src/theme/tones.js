// A tone is a tinted background with a text colour that is readable on it.
export const tones = {
  brand: { background: 'bg-brand-tint', text: 'text-link', color: 'link', icon: 'info' },
  good: { background: 'bg-good-tint', text: 'text-good', color: 'good', icon: 'check-circle' },
  caution: {
    background: 'bg-caution-tint',
    text: 'text-caution',
    color: 'caution',
    icon: 'warning',
  },
  bad: { background: 'bg-bad-tint', text: 'text-bad', color: 'bad', icon: 'error' },
  note: { background: 'bg-note-tint', text: 'text-note', color: 'note', icon: 'info' },
  quiet: { background: 'bg-inset', text: 'text-quiet', color: 'quiet', icon: 'info' },
};
