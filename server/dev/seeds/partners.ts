import type { SeedContext } from './seed-context.ts';

export async function seedPartners(context: SeedContext): Promise<void> {
  void context;
}
