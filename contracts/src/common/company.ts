import { z } from 'zod';

/** The details that Korean e-commerce and privacy law require the operating company to show. */
export const companySchema = z.object({
  name: z.string(),
  representative: z.string(),
  businessNo: z.string(),
  mailOrderNo: z.string(),
  address: z.string(),
  phone: z.string(),
  email: z.string(),
  hostingProvider: z.string(),
  smsProvider: z.string(),
  paymentProvider: z.string(),
});
export type Company = z.infer<typeof companySchema>;
