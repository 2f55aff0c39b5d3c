import {
  DARK_COLORS,
  LIGHT_COLORS,
  TAILWIND_THEME,
  toCssVariables,
} from '@holgabun/contracts/common/design-tokens';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

export default {
  content: ['./src/**/*.{ts,tsx}'],
  theme: {
    extend: {
      ...TAILWIND_THEME,
      fontFamily: {
        sans: [
          'Inter Variable',
          'Apple SD Gothic Neo',
          'Malgun Gothic',
          'Noto Sans CJK KR',
          'sans-serif',
        ],
      },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': toCssVariables(LIGHT_COLORS),
        // A printed page keeps the light colours.
        '@media screen': { ':root[data-theme="dark"]': toCssVariables(DARK_COLORS) },
      }),
    ),
  ],
} satisfies Config;
