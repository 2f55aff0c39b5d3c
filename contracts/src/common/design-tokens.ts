/** The colours of the phone app and the operator dashboard. Both Tailwind themes read them. */
export const LIGHT_COLORS = {
  background: '#f1f5f9',
  surface: '#fefdfb',
  border: '#e2e8f0',
  'border-strong': '#7c8a9e',
  foreground: '#111827',
  muted: '#4b5563',
  placeholder: '#6b7280',
  primary: '#15803d',
  'on-primary': '#ffffff',
  'primary-tint': '#dcfce7',
  'on-primary-tint': '#166534',
  'gradient-start': '#16a34a',
  'gradient-middle': '#15803d',
  'gradient-end': '#166534',
  'action-start': '#137236',
  'action-end': '#14532d',
  'accent-start': '#0e6f68',
  'accent-end': '#134e4a',
  highlight: '#fcd34d',
  'on-gradient': '#ffffff',
  neutral: '#475569',
  'neutral-tint': '#e2e8f0',
  success: '#047857',
  'success-tint': '#d1fae5',
  warning: '#b45309',
  'warning-tint': '#fef3c7',
  error: '#b91c1c',
  'error-tint': '#fee2e2',
  info: '#1d4ed8',
  'info-tint': '#dbeafe',
  scrim: '#000000',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ColorPalette = Record<ColorToken, string>;

export const DARK_COLORS: ColorPalette = {
  background: '#0f172a',
  surface: '#1e293b',
  border: '#334155',
  'border-strong': '#64748b',
  foreground: '#f1f5f9',
  muted: '#94a3b8',
  placeholder: '#8896ab',
  primary: '#22c55e',
  'on-primary': '#052e16',
  'primary-tint': '#064e3b',
  'on-primary-tint': '#86efac',
  'gradient-start': '#022c22',
  'gradient-middle': '#064e3b',
  'gradient-end': '#065f46',
  'action-start': '#137236',
  'action-end': '#14532d',
  'accent-start': '#0e6f68',
  'accent-end': '#134e4a',
  highlight: '#fcd34d',
  'on-gradient': '#ffffff',
  neutral: '#cbd5e1',
  'neutral-tint': '#334155',
  success: '#6ee7b7',
  'success-tint': '#064e3b',
  warning: '#fcd34d',
  'warning-tint': '#78350f',
  error: '#fca5a5',
  'error-tint': '#7f1d1d',
  info: '#93c5fd',
  'info-tint': '#1e3a8a',
  scrim: '#000000',
};

/** Returns the CSS variables that the colours of `TAILWIND_THEME` refer to. */
export function toCssVariables(palette: ColorPalette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([token, color]) => [`--color-${token}`, color]),
  );
}

export const TAILWIND_THEME = {
  colors: Object.fromEntries(
    Object.keys(LIGHT_COLORS).map((token) => [token, `var(--color-${token})`]),
  ),
  spacing: { gutter: '20px', touch: '48px' },
  borderRadius: { card: '16px', action: '20px', header: '28px' },
};
