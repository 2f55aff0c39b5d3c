import type { ReactNode } from 'react';

export function Logo(): ReactNode {
  return <img src="/dashboard/icon.svg" alt="" className="size-8" />;
}
