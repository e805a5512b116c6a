const lightAndDark = {
  brand: ['#3470C3', '#5A8FD4'],
  'brand-pressed': ['#2356A0', '#7FAAE3'],
  'on-brand': ['#FFFFFF', '#0F1117'],
  link: ['#2356A0', '#8FB8EE'],
  'brand-tint': ['#E0F2FE', '#172A45'],
  page: ['#F5F7FA', '#0F1117'],
  card: ['#FFFFFF', '#1A1D27'],
  inset: ['#EFF3F8', '#252836'],
  ink: ['#111827', '#F9FAFB'],
  quiet: ['#5B6472', '#9CA3AF'],
  line: ['#E5E7EB', '#2D3148'],
  edge: ['#858E9C', '#6B7280'],
  good: ['#166534', '#4ADE80'],
  'good-tint': ['#DCFCE7', '#12301F'],
  caution: ['#92400E', '#FBBF24'],
  'caution-tint': ['#FEF3C7', '#382A0C'],
  bad: ['#B91C1C', '#F87171'],
  'bad-tint': ['#FEE2E2', '#3A1618'],
  note: ['#075985', '#7DD3FC'],
  'note-tint': ['#E0F2FE', '#0F2C3F'],
};

const column = index =>
  Object.fromEntries(Object.entries(lightAndDark).map(([name, pair]) => [name, pair[index]]));

export const palettes = { light: column(0), dark: column(1) };

export const channels = hex => [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16));

export const cssVariables = scheme =>
  Object.fromEntries(
    Object.entries(palettes[scheme]).map(([name, hex]) => [`--${name}`, channels(hex).join(' ')]),
  );
