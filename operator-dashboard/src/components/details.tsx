import type { ReactNode } from 'react';

export function DetailList({ children }: { children: ReactNode }): ReactNode {
  return <dl className="divide-y rounded-card border px-4">{children}</dl>;
}

/** Renders nothing without a value. */
export function Detail({ label, children }: { label: string; children: ReactNode }): ReactNode {
  if (!children && children !== 0) {
    return null;
  }
  return (
    <div className="grid grid-cols-[8.5rem_minmax(0,1fr)] items-baseline gap-3 py-2.5">
      <dt className="text-muted">{label}</dt>
      <dd className="whitespace-pre-line font-medium">{children}</dd>
    </div>
  );
}

export function DetailSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <section className="min-w-0 space-y-2.5">
      <h3 className="font-bold">{title}</h3>
      {children}
    </section>
  );
}
