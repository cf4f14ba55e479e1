const palette = require('./src/components/ui/palette.json');

const mapTokens = (toEntry) => Object.fromEntries(Object.keys(palette.light).map(toEntry));
const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));
const variables = (scheme) => mapTokens((name) => [`--${name}`, channels(palette[scheme][name]).join(' ')]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/{components,screens,navigation}/**/*.tsx'],
  presets: [require('nativewind/preset')],
  theme: {
    // Spacing is in pixels and type in rem, so that on the web, as on a phone, only text grows.
    spacing: Object.fromEntries([0, 1, 2, 3, 4, 5, 6, 8, 12, 14, 16, 20].map((n) => [n, `${n * 4}px`])),
    borderRadius: { md: '6px', xl: '12px', full: '9999px' },
    fontFamily: { regular: ['Atkinson-Regular'], strong: ['Atkinson-Bold'] },
    fontSize: {
      xs: '0.8125rem',
      sm: '1rem',
      base: '1.125rem',
      lg: '1.25rem',
      xl: '1.5rem',
      '2xl': '1.75rem',
      '5xl': '3.25rem',
    },
    extend: { colors: mapTokens((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]) },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables('light'),
        '@media (prefers-color-scheme: dark)': { ':root': variables('dark') },
      }),
  ],
};
