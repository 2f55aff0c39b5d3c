import { priceClaimRequestSchema } from '@holgabun/contracts/carry-out/carry-out-claims';
import {
  calculatePaidTotal,
  calculatePriceClaimRefund,
} from '@holgabun/contracts/carry-out/carry-out-rules';
import { MAX_REASON_LENGTH, parseInteger } from '@holgabun/contracts/common/fields';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../../components/amount-field';
import { PhotoField } from '../../../components/photos/photo-field';
import { FormTextField, Screen, SubmitButton, SummaryRow } from '../../../components/ui';
import { useCarryOut, useCreatePriceClaim } from '../../../hooks/use-carry-out';
import { useDraftForm } from '../../../hooks/use-draft-form';
import { useSubmitWithPhotos } from '../../../hooks/use-photo-uploads';
import { useRouteId } from '../../../hooks/use-route-id';
import { useScreenRouter } from '../../../hooks/use-screen-router';
import { createSubmitHandler } from '../../../hooks/use-zod-form';
import { formatMoney } from '../../../localization/formatters';
import { PRICE_CLAIM_DRAFT } from '../../../store/draft-definitions/carry-out';
import { requiredDraftPhotosSchema } from '../../../store/draft-photos';
import { getRecordDraft } from '../../../store/drafts';
import { LowestPriceNotice } from '../lowest-price-notice';

const schema = priceClaimRequestSchema
  .omit({ photoIds: true })
  .extend({ photos: requiredDraftPhotosSchema });

export function PriceClaimScreen(): ReactNode {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const id = useRouteId();
  const request = useCarryOut(id).data;
  const createMutation = useCreatePriceClaim(id);
  const submitWithPhotos = useSubmitWithPhotos();
  const { form, clearDraft } = useDraftForm({
    draft: getRecordDraft(PRICE_CLAIM_DRAFT, id),
    schema,
    defaultValues: { lowerPriceKrw: '', reason: '', photos: [] },
  });
  const { control } = form;
  const amounts = request ?? { priceKrw: 0, extraKrw: 0, refundKrw: 0 };
  const lowerPriceKrw = parseInteger(useWatch({ control, name: 'lowerPriceKrw' }));
  const expectedRefundKrw = calculatePriceClaimRefund(amounts, lowerPriceKrw);

  const submitClaim = createSubmitHandler(form, async ({ photos, ...fields }) => {
    await submitWithPhotos(photos, (getPhotoIds) =>
      createMutation.mutateAsync({ ...fields, photoIds: getPhotoIds(photos) }),
    );
    clearDraft();
    screenRouter.goBack();
  });

  const summary = expectedRefundKrw > 0 && (
    <SummaryRow
      label={t('carryOut.priceClaim.expectedRefund')}
      value={formatMoney(expectedRefundKrw)}
      isEmphasized
    />
  );
  const footer = (
    <SubmitButton
      control={control}
      summary={summary}
      label={t('carryOut.priceClaim.submit')}
      onPress={submitClaim}
    />
  );

  return (
    <Screen title={t('carryOut.claims.types.price_claim')} footer={footer}>
      <LowestPriceNotice />
      <AmountField
        control={control}
        name="lowerPriceKrw"
        label={t('carryOut.priceClaim.lowerPrice')}
        hint={
          request &&
          t('carryOut.priceClaim.lowerPriceHint', {
            amount: formatMoney(calculatePaidTotal(request)),
          })
        }
      />
      <PhotoField
        control={control}
        name="photos"
        label={t('carryOut.priceClaim.photos')}
        hint={t('carryOut.priceClaim.photosHint')}
        isRequired
      />
      <FormTextField
        control={control}
        name="reason"
        label={t('carryOut.priceClaim.reason')}
        maxCharacters={MAX_REASON_LENGTH}
        multiline
      />
    </Screen>
  );
}
