import type { SeedContext } from './seed-context.ts';

export async function seedConstruction(context: SeedContext): Promise<void> {
  void context;
}
