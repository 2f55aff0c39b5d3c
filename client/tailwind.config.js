const { TAILWIND_THEME } = require('@holgabun/contracts/design-tokens');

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
      fontSize: {
        display: ['28px', '38px'],
        title: ['22px', '30px'],
        heading: ['17px', '24px'],
        body: ['16px', '24px'],
        label: ['15px', '21px'],
        caption: ['13px', '19px'],
        // A line height shifts the text of an iOS TextInput off centre.
        input: '16px',
      },
    },
  },
};
