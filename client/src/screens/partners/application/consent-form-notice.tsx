import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, QueryBoundary, Sheet, Text } from '../../../components/ui';
import { useDeviceServices } from '../../../context/device-services-context';
import { useCompany } from '../../../hooks/use-company';

function ConsentForm({ companyName }: { companyName: string }): ReactNode {
  const { t } = useTranslation();
  const { shareText } = useDeviceServices();
  const text = t('partners.documents.consentForm.text', { companyName });
  return (
    <>
      <Card>
        <Text selectable>{text}</Text>
      </Card>
      <Button
        label={t('partners.documents.consentForm.share')}
        icon="share-variant-outline"
        onPress={() => shareText(text)}
      />
    </>
  );
}

export function ConsentFormNotice(): ReactNode {
  const { t } = useTranslation();
  const companyQuery = useCompany();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Notice
        tone="primary"
        icon="file-document-edit-outline"
        message={t('partners.documents.consentForm.summary')}
        action={{
          label: t('partners.documents.consentForm.open'),
          onPress: () => setIsSheetVisible(true),
        }}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('partners.documents.consentForm.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <QueryBoundary query={companyQuery}>
          {(company) => <ConsentForm companyName={company.name} />}
        </QueryBoundary>
      </Sheet>
    </>
  );
}
