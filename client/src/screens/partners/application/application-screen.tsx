import type { Partner } from '@holgabun/contracts/partners/partners';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, hasErrorCode } from '../../../api/api-error';
import { StepFormScreen } from '../../../components/step-form-screen';
import { QueryBoundary, Screen } from '../../../components/ui';
import { useDraftForm } from '../../../hooks/use-draft-form';
import { useFormSteps } from '../../../hooks/use-form-steps';
import { usePartnerAccount, useSubmitApplication } from '../../../hooks/use-partners';
import { createSubmitHandler, useZodForm } from '../../../hooks/use-zod-form';
import { showErrorToast } from '../../../services/feedback';
import { PARTNER_APPLICATION_DRAFT } from '../../../store/draft-definitions/partners';
import {
  BUSINESS_STEP_FIELDS,
  businessSchema,
  getBusinessDefaults,
  identitySchema,
} from './application-form';
import { BusinessStep } from './business-step';
import { DocumentsStep } from './documents-step';
import { IdentityStep } from './identity-step';
import { ServicesStep } from './services-step';

const STEP_NAMES = ['business', 'services', 'documents', 'identity'] as const;

function ApplicationForm({ partner }: { partner: Partner | null }): ReactNode {
  const { t } = useTranslation();
  const submitMutation = useSubmitApplication();
  const { form, clearDraft } = useDraftForm({
    draft: PARTNER_APPLICATION_DRAFT,
    schema: businessSchema,
    defaultValues: getBusinessDefaults(partner),
  });
  const identityForm = useZodForm({
    schema: identitySchema,
    defaultValues: { representativeName: '', birthDate: '', code: '' },
  });
  const steps = useFormSteps(form, BUSINESS_STEP_FIELDS);
  const stepName = STEP_NAMES[steps.index];

  const submitApplication = createSubmitHandler(identityForm, async (identity) => {
    try {
      await submitMutation.mutateAsync({ ...businessSchema.parse(form.getValues()), ...identity });
      clearDraft();
    } catch (error) {
      if (hasErrorCode(error, 'BUSINESS_NO_IN_USE')) {
        form.setError('businessNo', { message: getErrorMessage(error) });
        steps.goToStep(STEP_NAMES.indexOf('business'));
        return;
      }
      if (!hasErrorCode(error, 'DOCUMENT_UNAVAILABLE')) {
        throw error;
      }
      // The server deletes an unused document after a day, and a draft can be older.
      form.setValue('idPhotoId', '');
      form.setValue('recordConsentId', '');
      steps.goToStep(STEP_NAMES.indexOf('documents'));
      showErrorToast(getErrorMessage(error));
    }
  });

  const stepLabels = STEP_NAMES.map((name) => t(`partners.application.steps.${name}`));

  return (
    <StepFormScreen
      title={t('partners.application.title')}
      control={identityForm.control}
      steps={steps}
      stepLabels={stepLabels}
      submitLabel={t('partners.application.submit')}
      onSubmit={submitApplication}
    >
      {stepName === 'business' && <BusinessStep form={form} />}
      {stepName === 'services' && <ServicesStep form={form} />}
      {stepName === 'documents' && <DocumentsStep form={form} />}
      {stepName === 'identity' && <IdentityStep form={identityForm} />}
    </StepFormScreen>
  );
}

/** A user who has a current application, as after submitting, is sent to its status. */
export function ApplicationScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePartnerAccount();
  const partner = query.data?.partner;
  if (partner === null || partner?.status === 'rejected') {
    return <ApplicationForm partner={partner} />;
  }
  return (
    <Screen title={t('partners.application.title')}>
      <QueryBoundary query={query}>{() => <Redirect href="/partner/status" />}</QueryBoundary>
    </Screen>
  );
}
