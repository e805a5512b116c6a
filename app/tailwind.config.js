const { palettes } = require('./src/theme/palettes');

const tokens = Object.keys(palettes.light).map(name => [
  name,
  `rgb(var(--${name}) / <alpha-value>)`,
]);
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
    extend: {
      fontSize: { xl: ['1.375rem', '1.75rem'] },
      borderRadius: { lg: '10px' },
    },
  },
};
