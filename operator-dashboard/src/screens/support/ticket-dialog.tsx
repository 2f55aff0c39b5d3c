import {
  answerTicketRequestSchema,
  type OperatorTicketDetail,
} from '@holgabun/contracts/support/operator-tickets';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { assignTicket, closeTicket, listTicketMessages, unassignTicket } from '../../api/support';
import { CaptionedText } from '../../components/captioned-text';
import { Contact } from '../../components/contact';
import { DetailSection } from '../../components/details';
import { ConfirmButton } from '../../components/dialogs/confirm-button';
import { Dialog } from '../../components/dialogs/dialog';
import { DiscardDialog } from '../../components/dialogs/discard-dialog';
import { Notice } from '../../components/notice';
import { RecordAnchor } from '../../components/record-anchor';
import { useLeaveConfirmation } from '../../hooks/use-leave-confirmation';
import { usePagedQuery } from '../../hooks/use-paged-query';
import { useSession } from '../../hooks/use-session';
import { useZodForm } from '../../hooks/use-zod-form';
import { AnswerForm } from './answer-form';
import { TicketMessages } from './ticket-messages';
import { TicketNotes } from './ticket-notes';
import { TicketStatusBadge } from './ticket-status-badge';

const answerSchema = answerTicketRequestSchema.pick({ text: true });

function TicketDetails({ ticket }: { ticket: OperatorTicketDetail }): ReactNode {
  const { t } = useTranslation();
  const { userId, user, record, assigneeName } = ticket;
  return (
    <div className="space-y-5 md:border-l md:pl-6">
      <DetailSection title={t('users.user')}>
        <p>
          <Contact userId={userId} name={user?.displayName} phone={user?.phone} />
        </p>
      </DetailSection>
      {record && (
        <DetailSection title={t('tickets.record')}>
          <p>
            <CaptionedText caption={record.name}>
              <RecordAnchor record={record}>{t(`recordTypes.${record.type}`)}</RecordAnchor>
            </CaptionedText>
          </p>
        </DetailSection>
      )}
      <DetailSection title={t('tickets.assignee')}>
        <p>{assigneeName ?? t('tickets.unassigned')}</p>
      </DetailSection>
      <TicketNotes ticket={ticket} />
    </div>
  );
}

export function TicketDialog({
  ticket,
  onClose,
}: {
  ticket: OperatorTicketDetail;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { id, assigneeId, assigneeName } = ticket;
  const isAssignedToMe = assigneeId === useSession().data?.id;
  const isAssignedToOther = assigneeId !== null && !isAssignedToMe;
  const messages = usePagedQuery('ticketMessages', listTicketMessages, { ticketId: id });
  const lastSequenceNo = messages.data?.[0]?.sequenceNo ?? 0;
  // The form is here so that its text survives another operator's takeover.
  const form = useZodForm(answerSchema, { text: '' });
  const { isDirty } = form.formState;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  useLeaveConfirmation(isDirty);

  const actions = (
    <>
      {isAssignedToMe ? (
        <ConfirmButton
          key="unassign"
          texts={t('tickets.unassign', { returnObjects: true })}
          onConfirm={() => unassignTicket(id)}
        />
      ) : (
        <ConfirmButton
          key="assign"
          texts={t('tickets.assign', { returnObjects: true })}
          onConfirm={() => assignTicket(id)}
        />
      )}
      {/* After STALE_WRITE, the refetch shows the new message and updates `lastSequenceNo`. */}
      {ticket.status !== 'closed' && !isAssignedToOther && (
        <ConfirmButton
          texts={t('tickets.close', { returnObjects: true })}
          onConfirm={() => closeTicket(id, { lastSequenceNo })}
        />
      )}
    </>
  );

  return (
    <Dialog
      title={t('tickets.title')}
      badge={<TicketStatusBadge status={ticket.status} />}
      width="large"
      actions={actions}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      <div className="grid gap-6 md:grid-cols-[minmax(0,1fr)_17rem]">
        <div className="flex flex-col gap-4">
          <TicketMessages query={messages} />
          {isAssignedToOther && (
            <Notice tone="warning">{t('tickets.assignedToOther', { assigneeName })}</Notice>
          )}
          {ticket.user && !isAssignedToOther && (
            <AnswerForm ticket={ticket} form={form} lastSequenceNo={lastSequenceNo} />
          )}
        </div>
        <TicketDetails ticket={ticket} />
      </div>
      {isConfirmingDiscard && (
        <DiscardDialog onKeep={() => setIsConfirmingDiscard(false)} onDiscard={onClose} />
      )}
    </Dialog>
  );
}
