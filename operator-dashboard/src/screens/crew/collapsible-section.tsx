import { ChevronDownIcon } from 'lucide-react';
import { Collapsible } from 'radix-ui';
import type { ReactNode } from 'react';
import { Badge, type Tone } from '../../components/badge';

interface CollapsibleSectionProps {
  title: string;
  count: number;
  tone?: Tone;
  isInitiallyOpen?: boolean;
  /** Mounted only while the section is open. */
  children: ReactNode;
}

export function CollapsibleSection({
  title,
  count,
  tone = 'neutral',
  isInitiallyOpen,
  children,
}: CollapsibleSectionProps): ReactNode {
  return (
    <Collapsible.Root defaultOpen={isInitiallyOpen}>
      <h2>
        <Collapsible.Trigger className="group flex min-h-14 w-full flex-wrap items-center gap-2 border-b py-2 text-left text-lg font-bold">
          {title}
          <Badge tone={tone}>{count}</Badge>
          <ChevronDownIcon className="ml-auto size-6 shrink-0 text-muted group-data-[state=open]:rotate-180" />
        </Collapsible.Trigger>
      </h2>
      <Collapsible.Content className="space-y-3 pt-3">{children}</Collapsible.Content>
    </Collapsible.Root>
  );
}
