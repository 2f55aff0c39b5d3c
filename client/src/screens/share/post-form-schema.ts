import { describeIssue } from '@holgabun/contracts/common/errors';
import { toSeoulInstant } from '@holgabun/contracts/common/seoul-time';
import { createSharePostRequestSchema } from '@holgabun/contracts/share/share-posts';
import {
  findAvailableUntilErrorCode,
  MAX_AVAILABLE_DAYS,
} from '@holgabun/contracts/share/share-rules';
import { z } from 'zod';
import { RECORD_ADDRESS_ID } from '../../hooks/use-address-choice';
import { SHARE_POST_DRAFT } from '../../store/draft-definitions/share';
import { getServerNow } from '../../store/server-time';

const { title, description, addressId } = createSharePostRequestSchema.shape;

export type PostDraft = z.infer<typeof SHARE_POST_DRAFT.schema>;

export const postFormSchema = SHARE_POST_DRAFT.schema
  .extend({
    title,
    description: description.unwrap(),
    addressId: addressId.or(z.literal(RECORD_ADDRESS_ID)),
  })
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
