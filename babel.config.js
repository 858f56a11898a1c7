module.exports = {
  presets: [
    ['babel-preset-expo', {jsxImportSource: 'nativewind'}],
    'nativewind/babel',
  ],
  // Metro takes care of `import()`, and Jest cannot.
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
