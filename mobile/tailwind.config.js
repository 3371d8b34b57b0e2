const { PALETTES } = require('./constants/colours');

module.exports = {
  content: ['./{app,routes,features,components}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // These replace Tailwind's own colours, so that only ours can be named.
    colors: Object.fromEntries(Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`])),
  },
};
