/** @type {import('tailwindcss').Config} */
module.exports = {
  ...require('../tailwind.config'),
  content: ['../src/**/*.{ts,tsx}'],
};
