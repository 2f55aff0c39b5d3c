import { useTranslation } from 'react-i18next';
import { useAccountStore } from '../context/auth-context';
import { hasDraft } from '../store/drafts';
import { useConfirm } from './use-confirm';

/** The returned function resolves to true if the form has no draft or the user discards it. */
export function useConfirmDraftReplacement(): (draftName: string) => Promise<boolean> {
  const { t } = useTranslation();
  const store = useAccountStore();
  const confirm = useConfirm();

  return async (draftName) => {
    if (!hasDraft(store, draftName)) {
      return true;
    }
    return confirm({
      title: t('common.draftConflict.title'),
      message: t('common.draftConflict.message'),
      confirmLabel: t('common.draftConflict.replace'),
      cancelLabel: t('common.draftConflict.keep'),
      isDestructive: true,
    });
  };
}
