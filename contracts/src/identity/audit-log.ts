import { z } from 'zod';
import { idSchema, instantSchema } from '../common/fields.ts';
import { pageQuerySchema } from '../common/pagination.ts';

const AUDIT_ACTIONS = [
  'sign_in',
  'create',
  'update',
  'delete',
  'import',
  'export',
  'view',
  'verify',
  'approve',
  'reject',
  'warn',
  'suspend',
  'reinstate',
  'collect',
  'fail_collection',
  'reopen',
  'cancel',
  'refund',
  'retry',
  'stop_retries',
  'resume_retries',
  'settle',
  'resolve',
  'dismiss',
  'answer',
  'assign',
  'unassign',
  'add_note',
  'reattach',
  'detach',
  'remove_line',
  'issue_receipt',
  'void_receipt',
  'reschedule',
  'correct_weight',
  'extend_deadline',
  'write_off',
  'compensate',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

export const AUDIT_TARGET_TYPES = [
  'operator',
  'user',
  'order',
  'payment',
  'refund',
  'district',
  'fee_item',
  'fee_table',
  'collection_list',
  'district_totals',
  'remittance',
  'dictionary_entry',
  'dictionary_suggestion',
  'partner',
  'partner_document',
  'carry_out',
  'price_claim',
  'dispute',
  'settlement',
  'sale_listing',
  'clothes_pickup',
  'payout',
  'donation',
  'construction_report',
  'content_report',
  'support_ticket',
  'share_post',
  'chat_message',
  'review',
  'prohibited_term',
  'settings',
] as const;
export type AuditTargetType = (typeof AUDIT_TARGET_TYPES)[number];

/** Counts, amounts, codes and field names. The log outlives accounts, so it holds no personal data. */
const auditDetailsSchema = z.record(z.string(), z.union([z.string(), z.number(), z.boolean()]));
export type AuditDetails = z.infer<typeof auditDetailsSchema>;

export const auditEntrySchema = z.object({
  id: idSchema,
  operatorId: idSchema,
  operatorName: z.string(),
  action: z.enum(AUDIT_ACTIONS),
  targetType: z.enum(AUDIT_TARGET_TYPES),
  targetId: z.string().nullable(),
  details: auditDetailsSchema,
  createdAt: instantSchema,
});

export const auditLogQuerySchema = pageQuerySchema.extend({
  operatorId: idSchema.optional(),
  targetType: z.enum(AUDIT_TARGET_TYPES).optional(),
});
export type AuditLogQuery = z.infer<typeof auditLogQuerySchema>;
