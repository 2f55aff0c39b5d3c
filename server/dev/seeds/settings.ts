import type { SeedContext } from './seed-context.ts';

export async function seedSettings(context: SeedContext): Promise<void> {
  void context;
}
