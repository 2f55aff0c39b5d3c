import { updateUserRequestSchema } from '@holgabun/contracts/identity/users';
import { z } from 'zod';

export const PROFILE_DRAFT = {
  name: 'profile',
  schema: z.object({ displayName: z.string(), role: updateUserRequestSchema.shape.role }),
};
