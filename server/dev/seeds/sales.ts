import type { SeedContext } from './seed-context.ts';

export async function seedSales(context: SeedContext): Promise<void> {
  void context;
}
