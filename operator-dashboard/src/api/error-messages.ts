import type { ErrorCode } from '@holgabun/contracts/common/error-codes';
import type { FieldError } from '@holgabun/contracts/common/errors';
import type { TFunction } from 'i18next';
import * as korean from '../localization/ko';
import type { OperatorErrorCode } from '../localization/operator-error-code';
import { ApiError } from './api-error';

function isOperatorErrorCode(code: ErrorCode): code is OperatorErrorCode {
  return code in korean.errorCodes;
}

function translateCode(t: TFunction, code: ErrorCode, params: object = {}): string {
  return t(`errorCodes.${isOperatorErrorCode(code) ? code : 'INTERNAL_ERROR'}`, {
    replace: params,
  });
}

export function translateFieldError(t: TFunction, { code, limit }: FieldError): string {
  return translateCode(t, code, { limit: limit?.toLocaleString('en-US') });
}

export function translateError(t: TFunction, error: Error): string {
  if (!(error instanceof ApiError)) {
    return t('errorCodes.INTERNAL_ERROR');
  }
  const { response } = error;
  return response ? translateCode(t, response.code, response.params) : t('common.networkError');
}
