import type { FeeRow } from '@holgabun/contracts/catalog/fees';
import type {
  AnswerTicketRequest,
  OperatorTicketDetail,
} from '@holgabun/contracts/support/operator-tickets';
import { SendIcon, TagIcon, XIcon } from 'lucide-react';
import { type ReactNode, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/api-error';
import { answerTicket } from '../../api/support';
import { Button } from '../../components/button';
import { DialogButton } from '../../components/dialogs/dialog-button';
import { TextAreaField } from '../../components/form-fields';
import { ErrorNotice, Notice } from '../../components/notice';
import { useApiMutation } from '../../hooks/use-api-mutation';
import type { ZodForm } from '../../hooks/use-zod-form';
import { FeeRowPicker, FeeRowSummary } from './fee-row-picker';

type AnswerText = Pick<AnswerTicketRequest, 'text'>;

interface AnswerFormProps {
  ticket: OperatorTicketDetail;
  form: ZodForm<AnswerText, AnswerText>;
  /** The last message on screen. */
  lastSequenceNo: number;
}

function AnswerError({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  if (hasErrorCode(error, 'STALE_WRITE')) {
    return <Notice tone="error">{t('tickets.changedMeanwhile')}</Notice>;
  }
  if (hasErrorCode(error, 'IDEMPOTENCY_KEY_REUSED')) {
    return <Notice tone="error">{t('tickets.alreadySent')}</Notice>;
  }
  return <ErrorNotice error={error} />;
}

export function AnswerForm({ ticket, form, lastSequenceNo }: AnswerFormProps): ReactNode {
  const { t } = useTranslation();
  const formId = useId();
  const [feeRow, setFeeRow] = useState<FeeRow>();
  const [idempotencyKey, setIdempotencyKey] = useState(() => crypto.randomUUID());
  const mutation = useApiMutation(
    ({ text }: AnswerText) =>
      answerTicket(ticket.id, { text, feeItemId: feeRow?.id, lastSequenceNo }, idempotencyKey),
    t('tickets.answerSent'),
  );

  function resetForm(): void {
    form.reset();
    setFeeRow(undefined);
    setIdempotencyKey(crypto.randomUUID());
  }

  function handleError(error: Error): void {
    if (hasErrorCode(error, 'IDEMPOTENCY_KEY_REUSED')) {
      setIdempotencyKey(crypto.randomUUID());
    }
  }

  return (
    <div className="space-y-3 border-t pt-4">
      <form
        id={formId}
        noValidate
        onSubmit={form.handleSubmit((values) =>
          mutation.mutate(values, { onSuccess: resetForm, onError: handleError }),
        )}
      >
        <TextAreaField
          control={form.control}
          name="text"
          label={t('tickets.answer')}
          hint={ticket.user?.language === 'en' ? t('tickets.englishHint') : undefined}
        />
      </form>
      <AnswerError error={mutation.error} />
      <div className="flex flex-wrap items-center gap-2">
        {feeRow ? (
          <>
            <FeeRowSummary row={feeRow} />
            <Button
              variant="ghost"
              icon={XIcon}
              aria-label={t('tickets.removeItem')}
              onClick={() => setFeeRow(undefined)}
            />
          </>
        ) : (
          ticket.districtCodes.length > 0 && (
            <DialogButton label={t('tickets.suggestItem')} icon={TagIcon}>
              {(closeDialog) => (
                <FeeRowPicker
                  districtCodes={ticket.districtCodes}
                  onSelect={setFeeRow}
                  onClose={closeDialog}
                />
              )}
            </DialogButton>
          )
        )}
        <Button
          type="submit"
          form={formId}
          variant="primary"
          icon={SendIcon}
          isPending={mutation.isPending}
          className="ml-auto"
        >
          {t('tickets.sendAnswer')}
        </Button>
      </div>
    </div>
  );
}
