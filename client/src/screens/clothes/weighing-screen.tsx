import { weighClothesRequestSchema } from '@holgabun/contracts/clothes/clothes';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StatusPanel } from '../../components/status-panel';
import { PhotoField } from '../../components/photos/photo-field';
import { FormTextField, QueryBoundary, Screen, SubmitButton } from '../../components/ui';
import { useClothesAssignment, useWeighClothes } from '../../hooks/use-clothes-assignments';
import { useConfirm } from '../../hooks/use-confirm';
import { useDraftForm } from '../../hooks/use-draft-form';
import { useSubmitWithPhotos } from '../../hooks/use-photo-uploads';
import { useRouteId } from '../../hooks/use-route-id';
import { useScreenRouter } from '../../hooks/use-screen-router';
import { createSubmitHandler } from '../../hooks/use-zod-form';
import { formatMoney, formatWeight } from '../../localization/formatters';
import { WEIGHING_DRAFT } from '../../store/draft-definitions/clothes';
import { draftPhotosSchema } from '../../store/draft-photos';
import { getRecordDraft } from '../../store/drafts';
import { PayoutEstimate } from './payout-estimate';
import { buildWeightQuestion } from './weight-question';

const schema = weighClothesRequestSchema
  .omit({ photoIds: true })
  .extend({ photos: draftPhotosSchema });

export function WeighingScreen(): ReactNode {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const id = useRouteId();
  const query = useClothesAssignment(id);
  const weighMutation = useWeighClothes(id);
  const confirm = useConfirm();
  const submitWithPhotos = useSubmitWithPhotos();
  const { form, clearDraft } = useDraftForm({
    draft: getRecordDraft(WEIGHING_DRAFT, id),
    schema,
    defaultValues: { actualKg: '', photos: [] },
  });
  const { control } = form;
  const typedKg = useWatch({ control, name: 'actualKg' });

  const submitWeight = createSubmitHandler(form, async ({ actualKg, photos }) => {
    const isConfirmed =
      query.data &&
      (await confirm({
        ...buildWeightQuestion(actualKg, query.data.estKg),
        confirmLabel: t('clothes.weighing.submit'),
      }));
    if (isConfirmed) {
      await submitWithPhotos(photos, (getPhotoIds) =>
        weighMutation.mutateAsync({ actualKg, photoIds: getPhotoIds(photos) }),
      );
      clearDraft();
      screenRouter.dismissTo(`/partner/clothes-pickups/${id}`);
    }
  });

  const footer = query.data && (
    <SubmitButton
      control={control}
      summary={
        <PayoutEstimate
          label={t('clothes.weighing.payout')}
          kilograms={typedKg}
          ratePerKg={query.data.ratePerKg}
        />
      }
      label={t('clothes.weighing.submit')}
      onPress={submitWeight}
    />
  );

  return (
    <Screen title={t('clothes.weighing.title')} footer={footer}>
      <QueryBoundary query={query}>
        {(pickup) => (
          <>
            <StatusPanel
              icon="weight-kilogram"
              title={t('clothes.weighing.rate', { rate: formatMoney(pickup.ratePerKg) })}
              message={t('clothes.weighing.estimate', {
                bags: t('clothes.bagCount', { count: pickup.bags }),
                weight: formatWeight(pickup.estKg),
              })}
            />
            <FormTextField
              control={control}
              name="actualKg"
              label={t('clothes.weighing.weight')}
              hint={t('clothes.weighing.weightHint')}
              suffix="kg"
              keyboardType="decimal-pad"
            />
            <PhotoField
              control={control}
              name="photos"
              label={t('clothes.weighing.photo')}
              hint={t('clothes.weighing.photoHint')}
            />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
