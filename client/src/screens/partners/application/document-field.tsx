import type { PartnerDocumentType } from '@holgabun/contracts/partners/partner-rules';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '../../../api/api-error';
import { PhotoSourceButtons } from '../../../components/photos/photo-source-buttons';
import {
  Button,
  Card,
  FieldErrorText,
  RowIcon,
  type IconName,
  Notice,
  Text,
} from '../../../components/ui';
import { useDocumentUpload } from '../../../hooks/use-document-upload';
import type { BusinessForm } from './application-form';

interface DocumentFieldProps {
  form: BusinessForm;
  name: 'idPhotoId' | 'recordConsentId';
  type: PartnerDocumentType;
  icon: IconName;
}

/** The form holds only the id of the uploaded document, and the phone keeps no copy of it. */
export function DocumentField({ form, name, type, icon }: DocumentFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const upload = useDocumentUpload(type, field.onChange);
  const title = t(`partners.documents.${type}.title`);

  return (
    <Card>
      <View className="flex-row gap-3">
        <RowIcon icon={icon} size="small" />
        <View className="flex-1 gap-0.5">
          <Text weight="bold">{title}</Text>
          <Text variant="caption" color="muted">
            {t(`partners.documents.${type}.hint`)}
          </Text>
        </View>
      </View>
      {field.value ? (
        <Notice
          tone="success"
          message={t('partners.documents.uploaded')}
          action={{ label: t('partners.documents.replace'), onPress: () => field.onChange('') }}
        />
      ) : (
        <>
          {!upload.isPending && (
            <PhotoSourceButtons
              maxCount={1}
              onPicked={([photo]) => photo && upload.mutate(photo)}
            />
          )}
          <Button
            label={t(upload.isPending ? 'partners.documents.uploading' : 'partners.documents.file')}
            accessibilityLabel={`${title} ${t('partners.documents.file')}`}
            icon="paperclip"
            variant="ghost"
            size="small"
            isLoading={upload.isPending}
            requiresNetwork
            onPress={() => upload.mutate('file')}
          />
        </>
      )}
      <FieldErrorText
        error={upload.error ? getErrorMessage(upload.error) : fieldState.error?.message}
      />
    </Card>
  );
}
