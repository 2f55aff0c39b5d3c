import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

export function IconCircle({ icon: Icon }: { icon: LucideIcon }): ReactNode {
  return (
    <span className="grid size-9 shrink-0 place-items-center rounded-full bg-primary-tint text-on-primary-tint">
      <Icon className="size-[18px]" />
    </span>
  );
}
