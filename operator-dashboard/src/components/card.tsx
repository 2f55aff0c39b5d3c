import type { ReactNode } from 'react';

interface CardProps {
  title?: string;
  /** Filters and actions, shown above the content. */
  toolbar?: ReactNode;
  children: ReactNode;
}

export function Card({ title, toolbar, children }: CardProps): ReactNode {
  return (
    <section className="min-w-0 overflow-hidden rounded-card border bg-surface print:overflow-visible print:rounded-none print:border-0">
      {(title || toolbar) && (
        <div className="flex flex-wrap items-center gap-3 border-b px-5 py-3.5 print:hidden">
          {title && <h2 className="mr-auto text-base font-bold">{title}</h2>}
          {toolbar}
        </div>
      )}
      {children}
    </section>
  );
}
