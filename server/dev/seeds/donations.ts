import type { SeedContext } from './seed-context.ts';

export async function seedDonations(context: SeedContext): Promise<void> {
  void context;
}
