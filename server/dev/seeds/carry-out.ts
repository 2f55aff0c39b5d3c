import type { SeedContext } from './seed-context.ts';

export async function seedCarryOut(context: SeedContext): Promise<void> {
  void context;
}
