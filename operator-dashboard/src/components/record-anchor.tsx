import type { RecordLink } from '@holgabun/contracts/aggregation/record-links';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { findNavigationItem } from '../config/navigation';
import { getRecordHref } from '../config/record-links';
import { useHasPermission } from '../hooks/use-permission';

interface RecordAnchorProps {
  record: Pick<RecordLink, 'type' | 'id'>;
  children: ReactNode;
}

/** A link that opens a record. It is plain text for a role that cannot open the record's page. */
export function RecordAnchor({ record, children }: RecordAnchorProps): ReactNode {
  const href = getRecordHref(record);
  const isPermitted = useHasPermission(findNavigationItem(href)?.permission ?? 'read_records');
  if (!isPermitted) {
    return children;
  }
  return (
    // The click must not also open the table row that holds the link.
    <Link
      href={href}
      prefetch={false}
      className="link"
      onClick={(event) => event.stopPropagation()}
    >
      {children}
    </Link>
  );
}
