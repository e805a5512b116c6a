module.exports = api => ({
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Jest has no import(), with which screens are loaded.
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
