import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useStoredValue } from '../../../hooks/use-stored-value';
import { type AccountStore, readStoredValue } from '../../../store/account-store';
import type { RequestForm } from './request-form';

const accessSchema = z.object({ floor: z.string(), isBasement: z.boolean(), hasLift: z.boolean() });
type Access = z.infer<typeof accessSchema>;

function getAccessKey(addressId: string): string {
  return `carry-out-access/${addressId}`;
}

export function readSavedAccess(store: AccountStore, addressId: string): Access | undefined {
  return readStoredValue(store, getAccessKey(addressId), accessSchema);
}

/** The floor and the lift of the latest request for the form's address. */
export function useSavedAccess({
  control,
}: RequestForm): [Access | undefined, (access: Access) => void] {
  const addressId = useWatch({ control, name: 'addressId' });
  return useStoredValue(getAccessKey(addressId), accessSchema);
}
