import { sharedErrors } from '@holgabun/contracts/common/english-errors';
import type * as korean from '../ko/errors';

export const errorCodes: typeof korean.errorCodes = {
  ...sharedErrors,
  UNAUTHENTICATED: 'The session had expired. Try again once you are signed in.',
  IDEMPOTENCY_KEY_REUSED:
    'Your earlier attempt reached the server, so these changes were not saved. Close this form, then check and correct the record in the list.',
  PAYLOAD_TOO_LARGE: 'The limit is {{limit}}. Upload it in parts.',
  INVALID_NUMBER: 'Enter a whole number.',
  CREDENTIALS_INCORRECT: 'The email or password is incorrect.',
  CANNOT_DISABLE_SELF: 'You cannot disable your own account.',
  CANNOT_CHANGE_OWN_ROLE: 'Another administrator must change your role.',
  EDITOR_PASSWORD_INCORRECT: 'Enter the password that you sign in with.',
  PASSWORD_TOO_WEAK: 'This password is easy to guess. Use several unrelated words.',
  IMPORT_FILE_UNREADABLE: 'The file cannot be read. Save it as CSV or xlsx without a password.',
  IMPORT_COLUMNS_UNKNOWN: 'Required columns were not found. Map the columns.',
  IMPORT_DISTRICT_REQUIRED: 'The file names no district. Select one above.',
  IMPORT_HAS_NO_ROWS: 'The file has no rows that can be imported.',
  IMPORT_TOO_MANY_ROWS: 'The limit is {{limit, number}} rows. Upload the file in parts.',
  IMPORT_TOO_MANY_PARTS:
    'The file holds over {{limit, number}} sheets, pictures and other parts. Save the table as CSV.',
  PAYMENT_IN_PROGRESS: 'The resident is paying. Try again once the payment has ended.',
  PHONE_IN_USE: 'Another account with records uses this number.',
  PUT_OUT_DATE_TOO_LATE: 'This date is too late. Choose an earlier one.',
  SURCHARGE_WITHOUT_BASE: 'A surcharge cannot stay without its item. Remove the surcharge first.',
  CHARITY_DETAILS_REQUIRED: 'Enter the charity’s details in Settings first.',
  DEBT_WRITTEN_OFF:
    'A debt of this partner was written off after the approval, so they could be paid twice. Ask finance to reverse that write-off first.',
  STALE_WRITE:
    'The record changed in the meantime, so nothing was saved. Copy anything that you typed, then open it again.',
  BUSINESS_NO_IN_USE: 'Another partner has this business number.',
  PICKUP_DATE_TOO_LATE: 'This date is too late. Choose an earlier one.',
  REFUND_EXCEEDS_PAYMENT: 'At most ₩{{refundableKrw, number}} can be refunded.',
  TAX_ID_REQUIRED: 'The donor must enter a tax ID in the app first.',
};
