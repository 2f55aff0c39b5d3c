import { z } from 'zod';
import { createStore } from 'zustand';
import { readDraft, writeDraft } from '../../src/store/drafts';

const VERSION_3_DRAFT = {
  name: 'note',
  schema: z.object({ title: z.string(), weightGrams: z.number() }),
  migrations: [
    ({ name, ...values }) => ({ ...values, title: name }),
    ({ weightKg, ...values }) => ({ ...values, weightGrams: weightKg * 1000 }),
  ],
};

function createStoreWithDraft(name: string, version: number, values: object) {
  return createStore(() => ({ [`draft/${name}`]: { version, values } }));
}

it.each([
  [1, { name: '소파', weightKg: 2 }],
  [2, { title: '소파', weightKg: 2 }],
])('migrates a draft of version %i to the current version', (version, values) => {
  const store = createStoreWithDraft('note', version, values);

  expect(readDraft(store, VERSION_3_DRAFT)).toEqual({ title: '소파', weightGrams: 2000 });
});

it('applies no migration to a draft that the current version wrote', () => {
  const store = createStore(() => ({}));

  writeDraft(store, VERSION_3_DRAFT, { title: '소파', weightGrams: 2000 });

  expect(readDraft(store, VERSION_3_DRAFT)).toEqual({ title: '소파', weightGrams: 2000 });
});
