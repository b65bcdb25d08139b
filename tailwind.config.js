const {colors} = require('./src/theme/colors');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}']},
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {colors},
};
