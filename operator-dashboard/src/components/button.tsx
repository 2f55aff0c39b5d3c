import { clsx } from 'clsx';
import { LoaderCircleIcon, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';

const VARIANT_CLASSES = {
  primary: 'bg-primary text-on-primary enabled:hover:brightness-95',
  secondary: 'border border-border-strong bg-surface enabled:hover:bg-background',
  destructive: 'bg-error-tint text-error enabled:hover:underline',
  ghost: 'text-muted enabled:hover:bg-background',
};

export interface ButtonProps extends ComponentProps<'button'> {
  variant?: keyof typeof VARIANT_CLASSES;
  icon?: LucideIcon;
  isPending?: boolean;
}

export function Button({
  variant = 'secondary',
  icon,
  isPending = false,
  disabled,
  className,
  children,
  ...buttonProps
}: ButtonProps): ReactNode {
  const Icon = isPending ? LoaderCircleIcon : icon;
  return (
    <button
      type="button"
      disabled={disabled || isPending}
      className={clsx(
        'inline-flex h-10 shrink-0 items-center justify-center gap-2 whitespace-nowrap rounded-xl px-3.5 font-semibold enabled:active:scale-[0.98] disabled:cursor-not-allowed disabled:opacity-50 print:hidden',
        VARIANT_CLASSES[variant],
        className,
      )}
      {...buttonProps}
    >
      {Icon && <Icon className={clsx('size-4 shrink-0', isPending && 'animate-spin')} />}
      {children}
    </button>
  );
}
