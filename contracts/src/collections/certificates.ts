import { z } from 'zod';
import { isOrderCancelled } from '../orders/order-rules.ts';
import type { Order } from '../orders/orders.ts';

export const CERTIFICATE_VALIDITIES = ['valid', 'wrong_day', 'refunded', 'collected'] as const;
export type CertificateValidity = (typeof CERTIFICATE_VALIDITIES)[number];

export const certificatePageQuerySchema = z.object({ language: z.enum(['ko', 'en']).optional() });
export type CertificatePageQuery = z.infer<typeof certificatePageQuerySchema>;

/** A number is valid from the put-out date until collection, however late that is. */
export function getCertificateValidity(
  { status, putOutDate }: Pick<Order, 'status' | 'putOutDate'>,
  today: string,
): CertificateValidity {
  if (isOrderCancelled({ status })) {
    return 'refunded';
  }
  if (status === 'collected') {
    return 'collected';
  }
  return putOutDate > today ? 'wrong_day' : 'valid';
}

export function getCertificatePath(reservationNo: string): string {
  return `/certificates/${reservationNo}`;
}

export function getCertificatePdfPath(reservationNo: string): string {
  return `${getCertificatePath(reservationNo)}/pdf`;
}
