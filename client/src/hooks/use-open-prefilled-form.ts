import { router } from 'expo-router';
import { useAccountStore } from '../context/auth-context';
import { type Prefill, writePrefill } from '../store/drafts';
import { useConfirmDraftReplacement } from './use-confirm-draft-replacement';

/** Each key is the draft name of its form. */
const FORM_ROUTES = {
  order: '/orders/new',
  share_post: '/share-posts/new',
  carry_out: '/carry-out/new',
  sale_listing: '/sale-listings/new',
  clothes_pickup: '/clothes-pickups/new',
  donation: '/donations/new',
};
export type PrefilledFormName = keyof typeof FORM_ROUTES;

/** Opens a form with values filled in. If the form has a draft, the user chooses which to keep. */
export function useOpenPrefilledForm(): (
  name: PrefilledFormName,
  prefill: Prefill,
) => Promise<void> {
  const store = useAccountStore();
  const confirmReplacement = useConfirmDraftReplacement();

  return async (name, prefill) => {
    if (await confirmReplacement(name)) {
      writePrefill(store, name, prefill);
    }
    router.push(FORM_ROUTES[name]);
  };
}
