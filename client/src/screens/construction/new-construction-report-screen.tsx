import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StepFormScreen } from '../../components/step-form-screen';
import { useAddress } from '../../hooks/use-addresses';
import { useCreateConstructionReport } from '../../hooks/use-construction-reports';
import { useDraftForm } from '../../hooks/use-draft-form';
import { useFormSteps } from '../../hooks/use-form-steps';
import { useSubmitWithPhotos } from '../../hooks/use-photo-uploads';
import { useScreenRouter } from '../../hooks/use-screen-router';
import { useSeoulToday } from '../../hooks/use-server-now';
import { createSubmitHandler } from '../../hooks/use-zod-form';
import { getErrorCodeText } from '../../localization/messages';
import { CONSTRUCTION_REPORT_DRAFT } from '../../store/draft-definitions/construction';
import {
  applyReportPrefill,
  EMPTY_REPORT,
  reportFormSchema,
  resolvePutOutDate,
} from './report-form';
import { SiteStep } from './site-step';
import { TransportStep } from './transport-step';
import { WasteStep } from './waste-step';

const STEP_FIELDS = [
  ['addressId', 'startDate', 'endDate'],
  ['wasteTypes', 'weightKg', 'photos'],
  ['transportMethod', 'vehicleNo', 'putOutDate'],
] as const;

export function NewConstructionReportScreen(): ReactNode {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const { form, clearDraft } = useDraftForm({
    draft: CONSTRUCTION_REPORT_DRAFT,
    schema: reportFormSchema,
    defaultValues: EMPTY_REPORT,
    applyPrefill: applyReportPrefill,
  });
  const { control } = form;
  const today = useSeoulToday();
  const steps = useFormSteps(form, STEP_FIELDS);
  const createMutation = useCreateConstructionReport();
  const submitWithPhotos = useSubmitWithPhotos();
  const address = useAddress(useWatch({ control, name: 'addressId' }));
  const disabledReason =
    address?.isCapital === false ? getErrorCodeText('OUTSIDE_CAPITAL') : undefined;

  const submitReport = createSubmitHandler(form, async ({ photos, ...fields }) => {
    const report = await submitWithPhotos(photos, (getPhotoIds) =>
      createMutation.mutateAsync({
        ...fields,
        putOutDate: resolvePutOutDate(fields, today),
        photoIds: getPhotoIds(photos),
      }),
    );
    clearDraft();
    screenRouter.replace(`/construction-reports/${report.id}`);
  });

  const stepLabels = [
    t('construction.steps.site'),
    t('construction.steps.waste'),
    t('construction.steps.transport'),
  ];

  return (
    <StepFormScreen
      title={t('construction.title')}
      control={control}
      steps={steps}
      stepLabels={stepLabels}
      nextDisabledReason={disabledReason}
      submitLabel={t('construction.submit')}
      onSubmit={submitReport}
    >
      {steps.index === 0 && <SiteStep control={control} address={address} />}
      {steps.index === 1 && <WasteStep control={control} />}
      {steps.index === 2 && <TransportStep control={control} address={address} />}
    </StepFormScreen>
  );
}
