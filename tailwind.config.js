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
  // One pattern for each directory: with `{src,dev}` the watcher would cover node_modules too.
  content: ['src', 'dev'].map((directory) => path.join(__dirname, directory, '**/*.tsx')),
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
