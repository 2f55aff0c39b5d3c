import { ADDRESS_ERROR_CODES } from '../addresses/codes.ts';
import { SETTLEMENT_ERROR_CODES } from '../billing/codes.ts';
import { CARRY_OUT_ERROR_CODES } from '../carry-out/codes.ts';
import { CLOTHES_ERROR_CODES } from '../clothes/codes.ts';
import { PLAN_ERROR_CODES } from '../disposal-plans/codes.ts';
import {
  ACCOUNT_ERROR_CODES,
  AUTH_ERROR_CODES,
  FIELD_ERROR_CODES,
  OPERATOR_ACCOUNT_ERROR_CODES,
  REQUEST_ERROR_CODES,
} from './codes.ts';
import { CONSTRUCTION_ERROR_CODES } from '../construction/codes.ts';
import { DICTIONARY_ERROR_CODES } from '../catalog/codes.ts';
import { DONATION_ERROR_CODES } from '../donations/codes.ts';
import { IMPORT_ERROR_CODES } from './import-codes.ts';
import { ORDER_ERROR_CODES } from '../orders/codes.ts';
import { PARTNER_ERROR_CODES } from '../partners/codes.ts';
import { PHOTO_ERROR_CODES } from './photo-codes.ts';
import { SALE_ERROR_CODES } from '../sales/codes.ts';
import { SHARE_ERROR_CODES } from '../share/codes.ts';

/** The codes that the phone app can receive. It has a translation for each. */
export const APP_ERROR_CODES = [
  ...REQUEST_ERROR_CODES,
  ...FIELD_ERROR_CODES,
  ...AUTH_ERROR_CODES,
  ...ACCOUNT_ERROR_CODES,
  ...ADDRESS_ERROR_CODES,
  ...PHOTO_ERROR_CODES,
  ...ORDER_ERROR_CODES,
  ...SHARE_ERROR_CODES,
  ...PARTNER_ERROR_CODES,
  ...CARRY_OUT_ERROR_CODES,
  ...SALE_ERROR_CODES,
  ...CLOTHES_ERROR_CODES,
  ...DONATION_ERROR_CODES,
  ...CONSTRUCTION_ERROR_CODES,
  ...DICTIONARY_ERROR_CODES,
  ...PLAN_ERROR_CODES,
] as const;
export type AppErrorCode = (typeof APP_ERROR_CODES)[number];

export const ERROR_CODES = [
  ...APP_ERROR_CODES,
  ...OPERATOR_ACCOUNT_ERROR_CODES,
  ...IMPORT_ERROR_CODES,
  ...SETTLEMENT_ERROR_CODES,
] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];
