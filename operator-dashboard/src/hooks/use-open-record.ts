import { idSchema } from '@holgabun/contracts/common/fields';
import { useUrlParam } from './use-url-param';

interface OpenRecord {
  openId: string | undefined;
  openRecord: (record: { id: string }) => void;
  closeRecord: () => void;
}

/** The record whose dialog is open. It is the `id` parameter, so that Back closes the dialog. */
export function useOpenRecord(): OpenRecord {
  const [openId, setOpenId] = useUrlParam('id', idSchema);
  return { openId, openRecord: ({ id }) => setOpenId(id), closeRecord: () => setOpenId(undefined) };
}
