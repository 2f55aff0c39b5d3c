import type { ReactNode } from 'react';

export function CaptionedText({
  caption,
  children,
}: {
  caption: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <>
      <span className="block">{children}</span>
      <span className="block text-xs font-normal text-muted">{caption}</span>
    </>
  );
}
