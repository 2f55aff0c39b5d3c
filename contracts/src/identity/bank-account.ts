import { z } from 'zod';
import { describeIssue } from '../common/errors.ts';
import { createTextSchema, removeSeparators } from '../common/fields.ts';

export const BANKS = [
  'kookmin',
  'shinhan',
  'woori',
  'hana',
  'nonghyup',
  'ibk',
  'kakao',
  'toss',
  'kbank',
  'sc',
  'citi',
  'im',
  'busan',
  'kyongnam',
  'kwangju',
  'jeonbuk',
  'jeju',
  'suhyup',
  'kdb',
  'post_office',
  'saemaul',
  'credit_union',
  'savings_bank',
] as const;
export type Bank = (typeof BANKS)[number];

export const bankAccountSchema = z.object({
  bank: z.enum(BANKS),
  accountNo: z
    .string()
    .overwrite(removeSeparators)
    .refine(
      (digits) => /^\d{10,16}$/.test(digits),
      describeIssue('INVALID_ACCOUNT_NO', 'must be 10 to 16 digits'),
    ),
  holderName: createTextSchema({ min: 1, max: 40 }),
});
export type BankAccount = z.infer<typeof bankAccountSchema>;

export const maskedBankAccountSchema = bankAccountSchema.extend({ accountNo: z.string() });

export function maskBankAccount(bankAccount: BankAccount): BankAccount {
  const { accountNo } = bankAccount;
  return { ...bankAccount, accountNo: accountNo.slice(-4).padStart(accountNo.length, '*') };
}
