import {
  createSuggestionRequestSchema,
  MAX_SUGGESTION_NOTE_LENGTH,
} from '@holgabun/contracts/catalog/dictionary-suggestions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField, Notice, SubmitButton } from '../../components/ui';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useCreateSuggestion } from '../../hooks/use-dictionary';
import { createSubmitHandler, useZodForm } from '../../hooks/use-zod-form';
import { playSuccessHaptic } from '../../services/feedback';

export function SuggestionForm({ initialName }: { initialName: string }): ReactNode {
  const { t } = useTranslation();
  const createMutation = useCreateSuggestion();
  const form = useZodForm({
    schema: createSuggestionRequestSchema,
    defaultValues: { name: initialName, note: '' },
  });
  const submitSuggestion = createSubmitHandler(form, async (request) => {
    await createMutation.mutateAsync(request);
    playSuccessHaptic();
  });
  useAnnouncement(createMutation.isSuccess ? t('dictionary.suggestion.sent') : undefined);

  if (createMutation.isSuccess) {
    return (
      <Notice
        tone="success"
        title={t('dictionary.suggestion.sent')}
        message={t('dictionary.suggestion.sentMessage')}
      />
    );
  }
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('dictionary.suggestion.name')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('note')}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('dictionary.suggestion.note')}
        placeholder={t('dictionary.suggestion.notePlaceholder')}
        maxCharacters={MAX_SUGGESTION_NOTE_LENGTH}
        multiline
      />
      <SubmitButton
        control={form.control}
        label={t('dictionary.suggestion.submit')}
        onPress={submitSuggestion}
      />
    </>
  );
}
