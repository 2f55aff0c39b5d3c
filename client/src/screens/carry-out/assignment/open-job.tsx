import type { CarryOutAssignment } from '@holgabun/contracts/carry-out/carry-out';
import {
  MAX_QUOTE_KRW,
  MAX_QUOTE_NOTE_LENGTH,
  MIN_QUOTE_KRW,
} from '@holgabun/contracts/carry-out/carry-out-rules';
import { type Quote, quoteTermsSchema } from '@holgabun/contracts/carry-out/quotes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../api/api-error';
import { AmountField } from '../../../components/amount-field';
import { ChatButton } from '../../../components/chat/chat-button';
import { TimeWindowField } from '../../../components/partners/time-window-field';
import { ConfirmButton } from '../../../components/confirm-button';
import { StatusPanel } from '../../../components/status-panel';
import {
  Button,
  FormTextField,
  RecordHelpButton,
  Screen,
  Section,
  SubmitButton,
} from '../../../components/ui';
import {
  useOpenQuestionThread,
  useSaveQuote,
  useWithdrawQuote,
} from '../../../hooks/use-carry-out-assignment';
import { useDraftForm } from '../../../hooks/use-draft-form';
import { useScreenRouter } from '../../../hooks/use-screen-router';
import { createSubmitHandler } from '../../../hooks/use-zod-form';
import { formatNeighborhood } from '../../../localization/area-names';
import { formatMoney, formatNumber } from '../../../localization/formatters';
import { QUOTE_DRAFT } from '../../../store/draft-definitions/carry-out';
import { getRecordDraft } from '../../../store/drafts';
import { getRecordHref } from '../../../utils/record-links';
import { requiredTimeWindowSchema } from '../time-window-schema';
import { WorkSummary } from '../work-summary';

const schema = quoteTermsSchema
  .omit({ requestRevision: true })
  .extend({ arrivalWindow: requiredTimeWindowSchema });

function getQuoteState(quote: Quote | null): 'outdated' | 'chosen' | 'waiting' {
  if (quote?.needsConfirmation) {
    return 'outdated';
  }
  return quote?.isChosen ? 'chosen' : 'waiting';
}

function AskQuestionButton({ requestId }: { requestId: string }): ReactNode {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const threadMutation = useOpenQuestionThread(requestId);

  function openChat(): void {
    threadMutation.mutate(undefined, {
      onSuccess: ({ threadId }) => screenRouter.push(getRecordHref('chat_thread', threadId)),
    });
  }

  return (
    <Button
      label={t('carryOut.quote.askQuestion')}
      icon="chat-outline"
      variant="secondary"
      size="small"
      isLoading={threadMutation.isPending}
      requiresNetwork
      onPress={openChat}
    />
  );
}

function WithdrawQuoteButton({ quoteId }: { quoteId: string }): ReactNode {
  const { t } = useTranslation();
  const withdrawMutation = useWithdrawQuote(quoteId);
  return (
    <ConfirmButton
      label={t('carryOut.quote.withdraw')}
      variant="destructive"
      size="small"
      question={t('carryOut.quote.withdrawTitle')}
      message={t('carryOut.quote.withdrawMessage')}
      mutation={withdrawMutation}
    />
  );
}

interface OpenJobProps {
  job: CarryOutAssignment;
  onRefresh: () => unknown;
}

export function OpenJob({ job, onRefresh }: OpenJobProps): ReactNode {
  const { t } = useTranslation();
  const { quote } = job;
  const saveMutation = useSaveQuote(job);
  const { form, clearDraft } = useDraftForm({
    draft: getRecordDraft(QUOTE_DRAFT, job.id),
    isEdit: Boolean(quote),
    schema,
    defaultValues: {
      priceKrw: quote ? formatNumber(quote.priceKrw) : '',
      note: quote?.note ?? '',
      arrivalWindow: quote?.arrivalWindow ?? job.timeWindow,
    },
  });
  const quoteState = getQuoteState(quote);
  const saveLabel = t(
    quoteState === 'outdated' ? 'carryOut.quote.confirm' : 'carryOut.quote.update',
  );

  const submitQuote = createSubmitHandler(form, async (terms) => {
    try {
      await saveMutation.mutateAsync({ ...terms, requestRevision: job.revision });
    } catch (error) {
      if (hasErrorCode(error, 'CARRY_OUT_REQUEST_CHANGED')) {
        onRefresh();
      }
      throw error;
    }
    clearDraft();
  });

  const footer = quoteState !== 'chosen' && (
    <SubmitButton
      control={form.control}
      label={quote ? saveLabel : t('carryOut.quote.send')}
      onPress={submitQuote}
    />
  );

  return (
    <Screen title={t('carryOut.title')} footer={footer} onRefresh={onRefresh}>
      {quote && (
        <StatusPanel
          icon="file-send-outline"
          title={t(`carryOut.quote.${quoteState}.title`)}
          message={t(`carryOut.quote.${quoteState}.message`)}
          amountKrw={quote.priceKrw}
        />
      )}
      <WorkSummary work={job} location={formatNeighborhood(job)} />
      {quote?.threadId ? (
        <ChatButton threadId={quote.threadId} size="small" />
      ) : (
        <AskQuestionButton requestId={job.id} />
      )}
      {quoteState !== 'chosen' && (
        <Section title={t('carryOut.quote.title')} description={t('carryOut.quote.description')}>
          <AmountField
            control={form.control}
            name="priceKrw"
            label={t('carryOut.quote.price')}
            hint={`${formatMoney(MIN_QUOTE_KRW)} – ${formatMoney(MAX_QUOTE_KRW)}`}
          />
          <TimeWindowField
            control={form.control}
            name="arrivalWindow"
            label={t('carryOut.quote.arrivalWindow')}
            date={job.date}
          />
          <FormTextField
            control={form.control}
            name="note"
            label={t('carryOut.quote.note')}
            placeholder={t('carryOut.quote.notePlaceholder')}
            maxCharacters={MAX_QUOTE_NOTE_LENGTH}
            multiline
          />
        </Section>
      )}
      {quote && <WithdrawQuoteButton quoteId={quote.id} />}
      <RecordHelpButton recordId={job.id} />
    </Screen>
  );
}
