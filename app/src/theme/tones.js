// A tone is a tinted ground with the colour that reads on it.
export const tones = {
  brand: { ground: 'bg-brand-tint', text: 'text-link', color: 'link', icon: 'info' },
  good: { ground: 'bg-good-tint', text: 'text-good', color: 'good', icon: 'check-circle' },
  caution: { ground: 'bg-caution-tint', text: 'text-caution', color: 'caution', icon: 'warning' },
  bad: { ground: 'bg-bad-tint', text: 'text-bad', color: 'bad', icon: 'error' },
  note: { ground: 'bg-note-tint', text: 'text-note', color: 'note', icon: 'info' },
  quiet: { ground: 'bg-inset', text: 'text-quiet', color: 'quiet', icon: 'info' },
};
