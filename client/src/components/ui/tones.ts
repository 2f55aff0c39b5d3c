import type { ColorToken } from '@holgabun/contracts/common/design-tokens';

export type Tone = 'primary' | 'neutral' | 'success' | 'warning' | 'error' | 'info';

export const TONE_STYLES: Record<Tone, { fillClass: string; color: ColorToken }> = {
  primary: { fillClass: 'bg-primary-tint', color: 'on-primary-tint' },
  neutral: { fillClass: 'bg-neutral-tint', color: 'neutral' },
  success: { fillClass: 'bg-success-tint', color: 'success' },
  warning: { fillClass: 'bg-warning-tint', color: 'warning' },
  error: { fillClass: 'bg-error-tint', color: 'error' },
  info: { fillClass: 'bg-info-tint', color: 'info' },
};
