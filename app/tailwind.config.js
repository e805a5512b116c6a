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

module.exports = {
  content: { relative: true, files: ['./App.js', './src/**/*.js'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Phones need a font family for each weight, so `font-bold` picks a family.
  corePlugins: { fontWeight: false },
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
