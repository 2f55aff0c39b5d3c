import { MAX_CHAT_MESSAGE_LENGTH } from '@holgabun/contracts/messaging/chat';
import { createTicketRequestSchema } from '@holgabun/contracts/support/tickets';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '../../components/photos/photo-field';
import { FormTextField, Notice, Screen, SubmitButton } from '../../components/ui';
import { useDraftForm } from '../../hooks/use-draft-form';
import { useSubmitWithPhotos } from '../../hooks/use-photo-uploads';
import { useScreenRouter } from '../../hooks/use-screen-router';
import { useCreateTicket } from '../../hooks/use-support';
import { createSubmitHandler } from '../../hooks/use-zod-form';
import { TICKET_DRAFT } from '../../store/draft-definitions/support';
import { draftPhotosSchema } from '../../store/draft-photos';
import { getRecordDraft } from '../../store/drafts';
import { getRecordHref } from '../../utils/record-links';
import { ticketFormParamsSchema } from '../../utils/ticket-form-link';

const schema = createTicketRequestSchema.pick({ text: true }).extend({ photos: draftPhotosSchema });

export function NewTicketScreen(): ReactNode {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const { recordId, addressId, itemName } = ticketFormParamsSchema
    .catch({})
    .parse(useLocalSearchParams());
  const createMutation = useCreateTicket();
  const submitWithPhotos = useSubmitWithPhotos();
  // Each subject has its own draft, so that one record's question is never sent about another.
  const subjectId = recordId ?? addressId;
  const { form, clearDraft } = useDraftForm({
    draft: subjectId ? getRecordDraft(TICKET_DRAFT, subjectId) : TICKET_DRAFT,
    schema,
    defaultValues: {
      text: itemName ? t('support.form.itemQuestion', { itemName }) : '',
      photos: [],
    },
  });

  const submitTicket = createSubmitHandler(form, async ({ text, photos }) => {
    const ticket = await submitWithPhotos(photos, (getPhotoIds) =>
      createMutation.mutateAsync({ text, photoIds: getPhotoIds(photos), recordId, addressId }),
    );
    clearDraft();
    screenRouter.replace(getRecordHref('support_ticket', ticket.id));
  });

  return (
    <Screen
      title={t(itemName ? 'support.askWithPhoto' : 'support.ask')}
      footer={
        <SubmitButton
          control={form.control}
          label={t('support.form.submit')}
          onPress={submitTicket}
        />
      }
    >
      {recordId !== undefined && (
        <Notice icon="paperclip" message={t('support.form.recordAttached')} />
      )}
      {itemName !== undefined && (
        <Notice icon="camera-outline" message={t('support.form.itemHint')} />
      )}
      <FormTextField
        control={form.control}
        name="text"
        label={t('support.form.text')}
        placeholder={t('support.form.textPlaceholder')}
        hint={t('support.form.textHint')}
        maxCharacters={MAX_CHAT_MESSAGE_LENGTH}
        multiline
      />
      <PhotoField control={form.control} name="photos" />
    </Screen>
  );
}
