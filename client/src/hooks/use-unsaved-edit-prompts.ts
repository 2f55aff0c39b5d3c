import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccountStore } from '../context/auth-context';
import { deleteDraft, hasDraft } from '../store/drafts';
import { useConfirm } from './use-confirm';

interface UnsavedEditOptions {
  isEnabled: boolean;
  draftName: string;
  /** Sets the form to the saved record's values. */
  resetForm: () => void;
}

/**
 * The draft of an edit looks like the saved record, so it never shows unannounced. Leaving the form
 * asks to discard it, and so does opening the form with a draft that outlived the app's process.
 */
export function useUnsavedEditPrompts({
  isEnabled,
  draftName,
  resetForm,
}: UnsavedEditOptions): void {
  const { t } = useTranslation();
  const store = useAccountStore();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const hasUnsavedEdit = (): boolean => isEnabled && hasDraft(store, draftName);

  async function confirmDiscard(prompt: 'leave' | 'restored'): Promise<boolean> {
    const isConfirmed = await confirm({
      title: t(`common.unsavedEdit.${prompt}.title`),
      message: t(`common.unsavedEdit.${prompt}.message`),
      confirmLabel: t('common.unsavedEdit.discard'),
      cancelLabel: t('common.unsavedEdit.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteDraft(store, draftName);
    }
    return isConfirmed;
  }

  usePreventRemove(useStore(store, hasUnsavedEdit), async ({ data }) => {
    // A form that was just submitted leaves before it renders without its draft.
    if (!hasUnsavedEdit() || (await confirmDiscard('leave'))) {
      navigation.dispatch(data.action);
    }
  });

  const promptForRestoredEdit = useEffectEvent(async () => {
    if (hasUnsavedEdit() && (await confirmDiscard('restored'))) {
      resetForm();
    }
  });
  useEffect(() => void promptForRestoredEdit(), []);
}
