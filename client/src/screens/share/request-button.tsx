import { createPickupRequestSchema } from '@holgabun/contracts/share/pickup-requests';
import { MAX_PICKUP_MESSAGE_LENGTH } from '@holgabun/contracts/share/share-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormSheetButton } from '../../components/form-sheet-button';
import { Chip, FormTextField } from '../../components/ui';
import { useCreatePickupRequest } from '../../hooks/use-share';
import { useZodForm } from '../../hooks/use-zod-form';

const SUGGESTION_KEYS = ['today', 'weekend', 'flexible'] as const;

/** Opens a sheet in which the picker writes to the owner and sends the request. */
export function RequestButton({ postId }: { postId: string }): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm({
    schema: createPickupRequestSchema,
    defaultValues: { postId, message: '' },
  });
  const createMutation = useCreatePickupRequest();
  const suggestions = SUGGESTION_KEYS.map((key) => t(`share.requestForm.suggestions.${key}`));

  function appendSuggestion(suggestion: string): void {
    form.setValue('message', `${form.getValues('message')} ${suggestion}`.trim());
  }

  return (
    <FormSheetButton
      label={t('share.requestForm.open')}
      requiresNetwork
      form={form}
      title={t('share.requestForm.title')}
      submitLabel={t('share.requestForm.submit')}
      onSubmit={createMutation.mutateAsync}
    >
      <FormTextField
        control={form.control}
        name="message"
        label={t('share.requestForm.message')}
        placeholder={t('share.requestForm.placeholder')}
        maxCharacters={MAX_PICKUP_MESSAGE_LENGTH}
        multiline
      />
      <View className="-mt-2 flex-row flex-wrap gap-x-2">
        {suggestions.map((suggestion) => (
          <Chip key={suggestion} label={suggestion} onPress={() => appendSuggestion(suggestion)} />
        ))}
      </View>
    </FormSheetButton>
  );
}
