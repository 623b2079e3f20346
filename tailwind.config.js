const path = require('node:path');

const colors = require('./src/shared/ui/theme/colors.json');

function mapColors(palette, mapEntry) {
  return Object.fromEntries(Object.entries(palette).map(mapEntry));
}

function createVariables(palette) {
  return mapColors(palette, ([name, value]) => [`--color-${name}`, value]);
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, '{src,dev}/**/*.tsx')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapColors(colors.light, ([name]) => [name, `var(--color-${name})`]),
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': createVariables(colors.light),
        '@media (prefers-color-scheme: dark)': { ':root': createVariables(colors.dark) },
      }),
  ],
};
