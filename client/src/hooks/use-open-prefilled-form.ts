import { useTranslation } from 'react-i18next';
import { useAccountStore } from '../context/auth-context';
import { deleteDraft, hasDraft, type Prefill, writePrefill } from '../store/drafts';
import { useConfirm } from './use-confirm';
import { useScreenRouter } from './use-screen-router';

/** Each key is the draft name of its form. */
const FORM_ROUTES = {
  disposal_plan: '/disposal-plans/new',
  order: '/orders/new',
  share_post: '/share-posts/new',
  carry_out: '/carry-out/new',
  sale_listing: '/sale-listings/new',
  clothes_pickup: '/clothes-pickups/new',
  donation: '/donations/new',
  construction_report: '/construction-reports/new',
};
export type PrefilledFormName = keyof typeof FORM_ROUTES;

/** Opens a form with values filled in. If the form has a draft, the user chooses which to keep. */
export function useOpenPrefilledForm(): (
  name: PrefilledFormName,
  prefill: Prefill,
) => Promise<void> {
  const { t } = useTranslation();
  const store = useAccountStore();
  const confirm = useConfirm();
  const screenRouter = useScreenRouter();

  function confirmReplacement(): Promise<boolean> {
    return confirm({
      title: t('common.draftConflict.title'),
      message: t('common.draftConflict.message'),
      confirmLabel: t('common.draftConflict.replace'),
      cancelLabel: t('common.draftConflict.keep'),
      isDestructive: true,
    });
  }

  return async (name, prefill) => {
    if (!hasDraft(store, name) || (await confirmReplacement())) {
      deleteDraft(store, name);
      writePrefill(store, name, prefill);
    }
    screenRouter.push(FORM_ROUTES[name]);
  };
}
