import { z } from 'zod';
import { draftPhotosSchema } from '../draft-photos';

export const TICKET_DRAFT = {
  name: 'support_ticket',
  schema: z.object({ text: z.string(), photos: draftPhotosSchema }),
};
