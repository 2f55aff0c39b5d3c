const { TAILWIND_THEME } = require('@holgabun/contracts/common/design-tokens');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // NativeWind lets the app override the system's colour scheme only in this mode.
  darkMode: 'class',
  theme: {
    extend: {
      ...TAILWIND_THEME,
      fontFamily: { sans: ['Inter', 'sans-serif'] },
      // A line height shifts the text of an iOS TextInput off centre.
      fontSize: { input: '16px' },
    },
  },
};
