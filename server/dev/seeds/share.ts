import type { SeedContext } from './seed-context.ts';

export async function seedShare(context: SeedContext): Promise<void> {
  void context;
}
