import { z } from 'zod';
import { calendarDateSchema } from '../common/fields.ts';

export const moveOrderRequestSchema = z.object({ putOutDate: calendarDateSchema });
export type MoveOrderRequest = z.infer<typeof moveOrderRequestSchema>;
