import { type Photo, photoSchema } from '@holgabun/contracts/common/photos';
import { z } from 'zod';
import { type AccountStore, readStoredValue, writeStoredValue } from './account-store';

type DraftMigration = (values: Record<string, unknown>) => Record<string, unknown>;

export interface DraftDefinition<Values> {
  name: string;
  /** The shape of unfinished values, without the rules that a submission must pass. */
  schema: z.ZodType<Values>;
  /** The first converts version 1 to 2, the second 2 to 3. Adding one raises the version. */
  migrations?: readonly DraftMigration[];
}

const storedDraftSchema = z.object({
  version: z.int().positive(),
  values: z.record(z.string(), z.unknown()),
});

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
  constructionWasteType?: string;
  /** Every value of the form, to submit a record again. */
  formValues?: Record<string, unknown>;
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
    constructionWasteType: z.string(),
    formValues: z.record(z.string(), z.unknown()),
  })
  .partial();

/** For a form that keeps a separate draft for each record. */
export function getRecordDraft<Values>(
  definition: DraftDefinition<Values>,
  recordId: string,
): DraftDefinition<Values> {
  return { ...definition, name: `${definition.name}/${recordId}` };
}

export function readDraft<Values>(
  store: AccountStore,
  { name, schema, migrations = [] }: DraftDefinition<Values>,
): Values | undefined {
  const storedDraft = readStoredValue(store, `draft/${name}`, storedDraftSchema);
  if (!storedDraft) {
    return undefined;
  }
  const migratedValues = migrations
    .slice(storedDraft.version - 1)
    .reduce((values, migrateValues) => migrateValues(values), storedDraft.values);
  return schema.safeParse(migratedValues).data;
}

export function hasDraft(store: AccountStore, name: string): boolean {
  return store.getState()[`draft/${name}`] !== undefined;
}

export function writeDraft(
  store: AccountStore,
  { name, migrations = [] }: DraftDefinition<unknown>,
  values: unknown,
): void {
  writeStoredValue(store, `draft/${name}`, { version: migrations.length + 1, values });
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
