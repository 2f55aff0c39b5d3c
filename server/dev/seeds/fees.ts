import type { SeedContext } from './seed-context.ts';

export async function seedFees(context: SeedContext): Promise<void> {
  void context;
}
