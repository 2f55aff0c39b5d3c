import type { SeedContext } from './seed-context.ts';

export async function seedAddresses(context: SeedContext): Promise<void> {
  void context;
}
