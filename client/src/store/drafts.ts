import { type Photo, photoSchema } from '@holgabun/contracts/photos';
import { z } from 'zod';
import { type AccountStore, readStoredValue, writeStoredValue } from './account-store';

export interface DraftDefinition<Values> {
  name: string;
  /** Raise it when a field changes its meaning. A draft of another version is ignored. */
  version: number;
  /** The shape of unfinished values, without the rules that a submission must pass. */
  draftSchema: z.ZodType<Values>;
}

/** What one screen knows about an item when it opens another service's form. */
export interface Prefill {
  itemName?: string;
  description?: string;
  photos?: Photo[];
  addressId?: string;
  date?: string;
  feeItemId?: string;
  saleCategory?: string;
  donationKind?: string;
}

const prefillSchema: z.ZodType<Prefill> = z
  .object({
    itemName: z.string(),
    description: z.string(),
    photos: z.array(photoSchema),
    addressId: z.string(),
    date: z.string(),
    feeItemId: z.string(),
    saleCategory: z.string(),
    donationKind: z.string(),
  })
  .partial();

export function readDraft<Values>(
  store: AccountStore,
  { name, version, draftSchema }: DraftDefinition<Values>,
): Values | undefined {
  const schema = z.object({ version: z.literal(version), values: draftSchema });
  return readStoredValue(store, `draft/${name}`, schema)?.values;
}

export function hasDraft(store: AccountStore, name: string): boolean {
  return store.getState()[`draft/${name}`] !== undefined;
}

export function writeDraft(
  store: AccountStore,
  name: string,
  version: number,
  values: unknown,
): void {
  writeStoredValue(store, `draft/${name}`, { version, values });
}

export function deleteDraft(store: AccountStore, name: string): void {
  writeStoredValue(store, `draft/${name}`, undefined);
}

export function readPrefill(store: AccountStore, name: string): Prefill | undefined {
  return readStoredValue(store, `prefill/${name}`, prefillSchema);
}

export function writePrefill(
  store: AccountStore,
  name: string,
  prefill: Prefill | undefined,
): void {
  writeStoredValue(store, `prefill/${name}`, prefill);
}
