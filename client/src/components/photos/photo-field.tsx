import { MAX_PHOTO_COUNT } from '@holgabun/contracts/common/fields';
import type { ReactNode } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../context/device-services-context';
import { type DraftPhoto, isLocalPhoto } from '../../store/draft-photos';
import { Field, Text } from '../ui';
import { DraftPhotoList } from './draft-photo-list';
import { PhotoSourceButtons } from './photo-source-buttons';

interface PhotoFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  /** A field of type `DraftPhoto[]`. Submit its form through `useSubmitWithPhotos`. */
  name: Path<Input>;
  label?: string;
  hint?: string;
  maxCount?: number;
  /** Changes the wording only. The form's schema enforces the rule. */
  isRequired?: boolean;
}

export function PhotoField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  maxCount = MAX_PHOTO_COUNT,
  isRequired = false,
}: PhotoFieldProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const { photoStorage } = useDeviceServices();
  const { field, fieldState } = useController({ control, name });
  const photos: DraftPhoto[] = field.value;
  const remainingCount = maxCount - photos.length;

  function removePhoto(removedPhoto: DraftPhoto): void {
    field.onChange(photos.filter((photo) => photo !== removedPhoto));
    if (isLocalPhoto(removedPhoto)) {
      photoStorage.deletePhoto(removedPhoto.key);
    }
  }

  return (
    <Field
      label={label ?? (isRequired ? t('photos.label') : t('photos.optionalLabel'))}
      hint={hint}
      error={
        fieldState.error?.type === 'TOO_FEW' ? t('photos.required') : fieldState.error?.message
      }
      labelAccessory={
        <Text variant="caption" color="muted">
          {photos.length}/{maxCount}
        </Text>
      }
    >
      {photos.length > 0 && <DraftPhotoList photos={photos} onRemove={removePhoto} />}
      {remainingCount > 0 && (
        <PhotoSourceButtons
          maxCount={remainingCount}
          onPicked={(newPhotos) => field.onChange([...photos, ...newPhotos])}
        />
      )}
    </Field>
  );
}
