import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, StepHeading } from '../../../components/ui';
import type { BusinessForm } from './application-form';
import { ConsentFormNotice } from './consent-form-notice';
import { DocumentField } from './document-field';

export function DocumentsStep({ form }: { form: BusinessForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <StepHeading title={t('partners.application.documentsTitle')} />
      <DocumentField
        form={form}
        name="idPhotoId"
        type="id_photo"
        icon="card-account-details-outline"
      />
      <DocumentField form={form} name="recordConsentId" type="record_consent" icon="file-sign" />
      <ConsentFormNotice />
      <Notice icon="lock-outline" message={t('partners.documents.privacy')} />
    </>
  );
}
