import type { SeedContext } from './seed-context.ts';

export async function seedDictionary(context: SeedContext): Promise<void> {
  void context;
}
