import {
  type CertificateValidity,
  getCertificateValidity,
} from '@holgabun/contracts/collections/certificates';
import { getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import type { PricedItem } from '@holgabun/contracts/orders/orders';
import { normalizeReservationNo } from '@holgabun/contracts/orders/reservation-number';
import { Injectable } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { Clock } from '../../../platform/clock.ts';
import { loadLines } from '../order-lines.ts';
import { toPricedItem } from '../order-responses.ts';
import { OrderEntity } from '../order.entity.ts';

/** All that anyone who knows a number may learn. It holds no address and no text that a user typed. */
export interface Certificate {
  reservationNo: string;
  districtCode: string;
  putOutDate: string;
  validity: CertificateValidity;
  items: (PricedItem & { isCollected: boolean })[];
}

@Injectable()
export class CertificatesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
  ) {}

  async findCertificate(typedNo: string): Promise<Certificate | null> {
    const reservationNo = normalizeReservationNo(typedNo);
    const order = reservationNo && (await this.manager.findOneBy(OrderEntity, { reservationNo }));
    if (!order) {
      return null;
    }
    await loadLines(this.manager, [order]);
    return {
      reservationNo,
      districtCode: order.districtCode,
      putOutDate: order.putOutDate,
      validity: getCertificateValidity(order, getSeoulDate(this.clock.now())),
      items: order.lines.map((line) => ({
        ...toPricedItem(line),
        isCollected: line.collectedAt !== null,
      })),
    };
  }
}
