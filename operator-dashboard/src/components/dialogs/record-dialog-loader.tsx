import { skipToken, useQuery } from '@tanstack/react-query';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenRecord } from '../../hooks/use-open-record';
import { ErrorState } from '../query-states';
import { Dialog } from './dialog';

interface RecordDialogLoaderProps<Data> {
  recordName: string;
  fetchRecord: (id: string) => Promise<Data>;
  children: (record: Data, closeDialog: () => void) => ReactNode;
}

/** Loads the open record for its dialog, so that a link opens it whatever the list holds. */
export function RecordDialogLoader<Data>({
  recordName,
  fetchRecord,
  children,
}: RecordDialogLoaderProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { openId, closeRecord } = useOpenRecord();
  const { data, error, refetch } = useQuery({
    queryKey: [recordName, openId],
    queryFn: openId ? () => fetchRecord(openId) : skipToken,
    // Not cached, because a form starts from the first result.
    gcTime: 0,
  });

  if (!openId) {
    return null;
  }
  if (data) {
    return <Fragment key={openId}>{children(data, closeRecord)}</Fragment>;
  }
  if (error) {
    return (
      <Dialog title={t('common.loadFailed')} onClose={closeRecord}>
        <ErrorState error={error} onRetry={refetch} />
      </Dialog>
    );
  }
  return (
    <div
      role="status"
      aria-busy
      aria-label={t('common.loading')}
      className="fixed inset-0 z-30 cursor-wait bg-scrim opacity-50"
    />
  );
}
