import { describeIssue } from '@holgabun/contracts/errors';
import { calendarDateSchema } from '@holgabun/contracts/fields';
import { toSeoulInstant } from '@holgabun/contracts/seoul-time';
import { createSharePostRequestSchema } from '@holgabun/contracts/share-posts';
import { findAvailableUntilErrorCode, MAX_AVAILABLE_DAYS } from '@holgabun/contracts/share-rules';
import { z } from 'zod';
import { draftPhotosSchema } from '../../store/draft-photos';
import { getServerNow } from '../../store/server-time';

const { title, description, addressId } = createSharePostRequestSchema.shape;

export const postDraftSchema = z.object({
  photos: draftPhotosSchema,
  title: z.string(),
  description: z.string(),
  addressId: z.string(),
  endDate: calendarDateSchema,
  endTime: z.iso.time(),
});
export type PostDraft = z.infer<typeof postDraftSchema>;

export const postFormSchema = postDraftSchema
  .extend({ title, description: description.unwrap(), addressId })
  .transform(({ endDate, endTime, ...fields }, context) => {
    const availableUntil = toSeoulInstant(endDate, endTime);
    const errorCode = findAvailableUntilErrorCode(availableUntil, getServerNow());
    if (errorCode) {
      const message = `must be within the next ${MAX_AVAILABLE_DAYS} days`;
      context.addIssue({
        code: 'custom',
        path: ['endTime'],
        ...describeIssue(errorCode, message, MAX_AVAILABLE_DAYS),
      });
    }
    return { ...fields, availableUntil: availableUntil.toISOString() };
  });
export type PostFormValues = z.infer<typeof postFormSchema>;
