import type { SeedContext } from './seed-context.ts';

export async function seedOrders(context: SeedContext): Promise<void> {
  void context;
}
