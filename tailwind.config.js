module.exports = {
  content: ['./App.tsx', './src/**/*.tsx', './web/*.tsx'],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
};
