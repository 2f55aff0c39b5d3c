import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../components/button';

/** A 56 px touch target, for use with gloves. Its label wraps under large text. */
export function CrewButton({ className, ...buttonProps }: ButtonProps): ReactNode {
  return (
    <Button
      className={clsx('!h-auto min-h-14 min-w-14 !whitespace-normal py-2 text-base', className)}
      {...buttonProps}
    />
  );
}
