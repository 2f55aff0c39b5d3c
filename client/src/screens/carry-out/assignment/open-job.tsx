import type { CarryOutAssignment } from '@holgabun/contracts/carry-out/carry-out';
import {
  MAX_QUOTE_KRW,
  MAX_QUOTE_NOTE_LENGTH,
  MIN_QUOTE_KRW,
} from '@holgabun/contracts/carry-out/carry-out-rules';
import { quoteTermsSchema } from '@holgabun/contracts/carry-out/quotes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../../components/confirm-button';
import { StatusPanel } from '../../../components/status-panel';
import { FormTextField, Screen, Section, SubmitButton } from '../../../components/ui';
import { useSaveQuote, useWithdrawQuote } from '../../../hooks/use-carry-out-assignment';
import { useDraftForm } from '../../../hooks/use-draft-form';
import { createSubmitHandler } from '../../../hooks/use-zod-form';
import { formatNeighborhood } from '../../../localization/area-names';
import { formatMoney, formatNumber } from '../../../localization/formatters';
import { QUOTE_DRAFT } from '../../../store/draft-definitions/carry-out';
import { getRecordDraft } from '../../../store/drafts';
import { WorkSummary } from '../work-summary';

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
    schema: quoteTermsSchema,
    defaultValues: { priceKrw: quote ? formatNumber(quote.priceKrw) : '', note: quote?.note ?? '' },
  });
  const quoteState = quote?.isChosen ? 'chosen' : 'waiting';

  const submitQuote = createSubmitHandler(form, async (terms) => {
    await saveMutation.mutateAsync(terms);
    clearDraft();
  });

  const footer = !quote?.isChosen && (
    <SubmitButton
      control={form.control}
      label={t(quote ? 'carryOut.quote.update' : 'carryOut.quote.send')}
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
      {!quote?.isChosen && (
        <Section title={t('carryOut.quote.title')} description={t('carryOut.quote.description')}>
          <FormTextField
            control={form.control}
            name="priceKrw"
            label={t('carryOut.quote.price')}
            hint={`${formatMoney(MIN_QUOTE_KRW)} – ${formatMoney(MAX_QUOTE_KRW)}`}
            suffix={t('carryOut.currency')}
            keyboardType="number-pad"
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
    </Screen>
  );
}
