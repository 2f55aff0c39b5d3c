import {
  createTicketNoteRequestSchema,
  type OperatorTicketDetail,
} from '@holgabun/contracts/support/operator-tickets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addTicketNote } from '../../api/support';
import { DetailSection } from '../../components/details';
import { DialogButton } from '../../components/dialogs/dialog-button';
import { FormDialog } from '../../components/dialogs/form-dialog';
import { TextAreaField } from '../../components/form-fields';
import { useFormatters } from '../../hooks/use-formatters';
import { useZodForm } from '../../hooks/use-zod-form';

function NoteDialog({ ticketId, onClose }: { ticketId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(createTicketNoteRequestSchema, { text: '' });
  return (
    <FormDialog
      texts={t('tickets.addNote', { returnObjects: true })}
      form={form}
      onSubmit={(request, idempotencyKey) => addTicketNote(ticketId, request, idempotencyKey)}
      onClose={onClose}
    >
      <TextAreaField control={form.control} name="text" label={t('tickets.note')} />
    </FormDialog>
  );
}

export function TicketNotes({ ticket }: { ticket: OperatorTicketDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <DetailSection title={t('tickets.notes')}>
      {ticket.notes.map(({ id, text, operatorName, createdAt }) => (
        <div key={id} className="rounded-xl bg-warning-tint p-3">
          <p className="whitespace-pre-line">{text}</p>
          <p className="mt-1 text-xs text-warning">{`${operatorName} · ${formatDateTime(createdAt)}`}</p>
        </div>
      ))}
      <DialogButton label={t('tickets.addNote.label')}>
        {(closeDialog) => <NoteDialog ticketId={ticket.id} onClose={closeDialog} />}
      </DialogButton>
    </DetailSection>
  );
}
