const defaults = require('tailwindcss/defaultTheme');
const { palettes } = require('./src/theme/palettes');

const tokens = Object.keys(palettes.light).map(name => [
  name,
  `rgb(var(--${name}) / <alpha-value>)`,
]);
const inPixels = scale =>
  Object.fromEntries(
    Object.entries(scale).map(([step, size]) => [
      step,
      size.replace(/(.+)rem/, (_, rem) => `${rem * 16}px`),
    ]),
  );
const face = name => [name, 'system-ui', 'sans-serif'];

const isWeb = (process.env.NATIVEWIND_OS ?? 'web') === 'web';

// How React Native for Web styles a View and a Text, for src/theme/nativewind/plainElements.js.
const box = { position: 'relative', border: '0 solid black' };
const cutShort = { maxWidth: '100%', textOverflow: 'ellipsis' };
const plainElements = {
  '.plain-view': {
    ...box,
    display: 'flex',
    flexDirection: 'column',
    flexShrink: '0',
    alignContent: 'flex-start',
    alignItems: 'stretch',
    minWidth: '0',
    minHeight: '0',
    zIndex: '0',
  },
  '.plain-text': {
    ...box,
    display: 'inline',
    font: '14px system-ui',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    overflowWrap: 'break-word',
  },
  '.one-line': { ...cutShort, overflow: 'hidden', whiteSpace: 'nowrap' },
  '.few-lines': {
    ...cutShort,
    overflow: 'clip',
    display: '-webkit-box',
    '-webkit-box-orient': 'vertical',
  },
};

module.exports = {
  content: { relative: true, files: ['./App.js', './src/**/*.js'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Phones need a font family for each weight, so `font-bold` picks a family.
  corePlugins: { fontWeight: false },
  // Otherwise a browser works out fifty unused variables for every element.
  experimental: isWeb ? { optimizeUniversalDefaults: true } : {},
  plugins: isWeb ? [({ addBase }) => addBase(plainElements)] : [],
  theme: {
    colors: {
      ...Object.fromEntries(tokens),
      transparent: 'transparent',
      black: '#000000',
      white: '#FFFFFF',
    },
    fontFamily: {
      normal: face('InterRegular'),
      semibold: face('InterSemiBold'),
      bold: face('InterBold'),
    },
    // As on a phone, a larger text size must not also widen the gaps.
    spacing: inPixels(defaults.spacing),
    borderRadius: { ...inPixels(defaults.borderRadius), lg: '10px' },
    extend: {
      fontSize: { xl: ['1.375rem', '1.75rem'] },
    },
  },
};
