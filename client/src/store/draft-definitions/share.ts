import { calendarDateSchema } from '@holgabun/contracts/common/fields';
import { z } from 'zod';
import { draftPhotosSchema } from '../draft-photos';

export const SHARE_POST_DRAFT = {
  name: 'share_post',
  schema: z.object({
    photos: draftPhotosSchema,
    title: z.string(),
    description: z.string(),
    addressId: z.string(),
    endDate: calendarDateSchema,
    endTime: z.iso.time(),
  }),
};
