import { z } from 'zod';
import { idSchema, instantSchema } from '../common/fields.ts';

const SANCTION_ACTIONS = ['warn', 'suspend', 'reinstate'] as const;
export type SanctionAction = (typeof SANCTION_ACTIONS)[number];

const userSanctionSchema = z.object({
  id: idSchema,
  action: z.enum(SANCTION_ACTIONS),
  reason: z.string(),
  operatorName: z.string(),
  createdAt: instantSchema,
});

export const sanctionHistorySchema = z.object({
  userId: idSchema,
  isSuspended: z.boolean(),
  /** A user who requested deletion can receive no sanction. */
  isDeleted: z.boolean(),
  /** Newest first. */
  sanctions: z.array(userSanctionSchema),
});
export type SanctionHistory = z.infer<typeof sanctionHistorySchema>;
