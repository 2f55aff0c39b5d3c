import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { Card } from './card';
import { IconCircle } from './icon-circle';

interface SummaryCardProps {
  icon: LucideIcon;
  label: string;
  value: string;
  children?: ReactNode;
}

export function SummaryCard({ icon, label, value, children }: SummaryCardProps): ReactNode {
  return (
    <Card>
      <div className="flex items-start justify-between gap-3 p-5">
        <dl>
          <dt className="text-muted">{label}</dt>
          <dd className="mt-1 text-2xl font-bold">{value}</dd>
        </dl>
        <IconCircle icon={icon} />
      </div>
      {children}
    </Card>
  );
}
