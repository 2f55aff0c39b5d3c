import { describeIssue } from '@holgabun/contracts/common/errors';
import { timeWindowSchema } from '@holgabun/contracts/partners/time-windows';

/** For a form field that is null until the user chooses. */
export const requiredTimeWindowSchema = timeWindowSchema
  .nullable()
  .refine(Boolean, describeIssue('REQUIRED', 'must not be null'))
  .pipe(timeWindowSchema);
