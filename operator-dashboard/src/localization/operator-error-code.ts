import {
  AUTH_ERROR_CODES,
  FIELD_ERROR_CODES,
  OPERATOR_ACCOUNT_ERROR_CODES,
  REQUEST_ERROR_CODES,
} from '@holgabun/contracts/common/codes';
import { IMPORT_ERROR_CODES } from '@holgabun/contracts/common/import-codes';
import { PHOTO_ERROR_CODES } from '@holgabun/contracts/common/photo-codes';
import type { ErrorCode } from '@holgabun/contracts/common/error-codes';

type CodeGroup =
  | typeof REQUEST_ERROR_CODES
  | typeof FIELD_ERROR_CODES
  | typeof AUTH_ERROR_CODES
  | typeof OPERATOR_ACCOUNT_ERROR_CODES
  | typeof IMPORT_ERROR_CODES
  | typeof PHOTO_ERROR_CODES;

/** The codes that an operator route or a dashboard form can report. Each has a translation. */
export type OperatorErrorCode =
  | CodeGroup[number]
  | Extract<
      ErrorCode,
      | 'BUSINESS_NO_IN_USE'
      | 'CHARITY_DETAILS_REQUIRED'
      | 'DEBT_WRITTEN_OFF'
      | 'DICTIONARY_NAME_TAKEN'
      | 'DICTIONARY_PARENT_INVALID'
      | 'FEE_ITEM_UNAVAILABLE'
      | 'ORDER_LINE_COLLECTED'
      | 'PARTNER_CHECKS_INCOMPLETE'
      | 'PAYMENT_IN_PROGRESS'
      | 'PHONE_IN_USE'
      | 'PUT_OUT_DATE_TOO_EARLY'
      | 'PUT_OUT_DATE_TOO_LATE'
      | 'PUT_OUT_DATE_UNAVAILABLE'
      | 'RECEIPT_NOT_REQUESTED'
      | 'REFUND_EXCEEDS_PAYMENT'
      | 'STALE_WRITE'
      | 'SURCHARGE_WITHOUT_BASE'
      | 'TAX_ID_REQUIRED'
    >;
