import { clsx } from 'clsx';
import { ChevronDownIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';

export function NativeSelect({ className, ...selectProps }: ComponentProps<'select'>): ReactNode {
  return (
    <span className="relative inline-flex max-w-full items-center">
      <select
        className={clsx('input grow appearance-none truncate pr-9', className)}
        {...selectProps}
      />
      <ChevronDownIcon className="pointer-events-none absolute right-3 size-4 text-muted" />
    </span>
  );
}
