'use client';

import { idSchema } from '@holgabun/contracts/common/fields';
import { TICKET_STATUSES } from '@holgabun/contracts/support/tickets';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { getTicket, listTickets } from '../../api/support';
import { Card } from '../../components/card';
import { RecordDialogLoader } from '../../components/dialogs/record-dialog-loader';
import { SegmentedControl } from '../../components/filters/segmented-control';
import { Select } from '../../components/filters/select';
import { Screen } from '../../components/screen';
import { useOpenRecord } from '../../hooks/use-open-record';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { useSession } from '../../hooks/use-session';
import { useStatusFilter } from '../../hooks/use-status-filter';
import { useUrlParam } from '../../hooks/use-url-param';
import { TicketDialog } from './ticket-dialog';
import { TicketTable } from './ticket-table';

const POLLING_INTERVAL_MS = 20_000;

/** Shows new messages and other operators' assignments without a reload. */
function usePolling(): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    const timer = setInterval(() => {
      if (document.hasFocus()) {
        void queryClient.refetchQueries({ type: 'active' });
      }
    }, POLLING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [queryClient]);
}

export function TicketsScreen(): ReactNode {
  const { t } = useTranslation();
  const operator = useSession().data;
  const { status, controlProps } = useStatusFilter(
    TICKET_STATUSES,
    (value) => t(`tickets.statuses.${value}`),
    'open',
  );
  const [assigneeId, setAssigneeId] = useUrlParam('assigneeId', idSchema);
  const { openRecord } = useOpenRecord();
  const tickets = usePagedQuery('tickets', listTickets, { status, assigneeId });
  usePolling();

  const assigneeOptions = [
    { value: '', label: t('tickets.allAssignees') },
    ...(operator ? [{ value: operator.id, label: t('tickets.assignedToMe') }] : []),
  ];

  return (
    <Screen title={t('navigation.tickets')} description={t('tickets.description')}>
      <Card
        toolbar={
          <>
            <SegmentedControl {...controlProps} />
            <Select
              label={t('tickets.assignee')}
              value={assigneeId ?? ''}
              options={assigneeOptions}
              onChange={setAssigneeId}
            />
          </>
        }
      >
        <TicketTable tickets={tickets} emptyMessage={t('tickets.empty')} onOpenRow={openRecord} />
      </Card>
      <RecordDialogLoader recordName="ticket" fetchRecord={getTicket}>
        {(ticket, closeDialog) => <TicketDialog ticket={ticket} onClose={closeDialog} />}
      </RecordDialogLoader>
    </Screen>
  );
}
