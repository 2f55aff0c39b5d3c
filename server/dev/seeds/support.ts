import { randomUUID } from 'node:crypto';
import { addDuration, HOUR_MS, MINUTE_MS } from '@holgabun/contracts/common/seoul-time';
import type { CreateTicketRequest } from '@holgabun/contracts/support/tickets';
import { EntityManager } from 'typeorm';
import { OperatorTicketsService } from '../../src/aggregation/support/tickets/operator-tickets.service.ts';
import { TicketsService } from '../../src/aggregation/support/tickets/tickets.service.ts';
import { FeeItemEntity } from '../../src/catalog/fees/fee-item.entity.ts';
import { OrderEntity } from '../../src/services/orders/order.entity.ts';
import { SAMPLE_DISTRICT_CODE, SAMPLE_OPERATOR, type SampleUserName } from '../sample-accounts.ts';
import { getSampleAddressId } from './addresses.ts';
import { uploadSamplePhoto } from './sample-photos.ts';
import { getSampleUserId, type SeedContext } from './seed-context.ts';

type SampleTicket = Partial<CreateTicketRequest> & {
  userName: SampleUserName;
  ageHours: number;
  text: string;
};

const ANSWER_DELAY_MS = 20 * MINUTE_MS;

/** Opens a ticket `ageHours` ago, and leaves the clock at the time of its answer. */
async function openTicket(
  context: SeedContext,
  { userName, ageHours, ...request }: SampleTicket,
): Promise<{ operatorId: string; ticketId: string }> {
  const userId = await getSampleUserId(context, userName);
  const ticketId = randomUUID();
  const openedAt = addDuration(context.referenceClock.now(), -ageHours * HOUR_MS);
  context.clock.moveTo(openedAt);
  await context.application
    .get(TicketsService)
    .createTicket(userId, ticketId, { photoIds: [], ...request });
  context.clock.moveTo(addDuration(openedAt, ANSWER_DELAY_MS));
  return { operatorId: SAMPLE_OPERATOR.id, ticketId };
}

export async function seedSupport(context: SeedContext): Promise<void> {
  const manager = context.application.get(EntityManager);
  const operatorTickets = context.application.get(OperatorTicketsService);
  const userId = await getSampleUserId(context, 'resident');

  const order = await manager.findOneByOrFail(OrderEntity, { userId, status: 'collected' });
  const closedTicket = await openTicket(context, {
    userName: 'resident',
    ageHours: 120,
    text: '비가 와서 예약번호를 적은 종이가 젖었어요. 괜찮을까요?',
    recordId: order.id,
  });
  await operatorTickets.answerTicket(closedTicket, randomUUID(), {
    text: '번호만 읽을 수 있으면 괜찮아요. 종이 위에 투명 테이프를 붙여 두시면 더 좋아요.',
  });
  await operatorTickets.closeTicket(closedTicket, {});

  const feeItem = await manager.findOneBy(FeeItemEntity, {
    districtCode: SAMPLE_DISTRICT_CODE,
    itemName: '책장',
  });
  const answeredTicket = await openTicket(context, {
    userName: 'resident',
    ageHours: 3,
    text: '‘약장’, 어떤 품목으로 신청하면 되나요? 폭은 80cm쯤이에요.',
    photoIds: [await uploadSamplePhoto(context, userId, 'bookshelf')],
    addressId: await getSampleAddressId(context, 'resident'),
  });
  await operatorTickets.addNote(answeredTicket, randomUUID(), '구청 청소행정과에 전화로 확인함.');
  await operatorTickets.answerTicket(answeredTicket, randomUUID(), {
    text: '사진 잘 봤어요. 아래 품목으로 신청하시면 돼요.',
    feeItemId: feeItem?.id,
  });

  await openTicket(context, {
    userName: 'neighbor',
    ageHours: 5,
    text: '아파트 분리수거장 말고 동 입구에 내놓아도 가져가시나요?',
  });
  await openTicket(context, {
    userName: 'partner',
    ageHours: 1,
    text: '사업장 주소가 바뀌었는데 어디에서 고칠 수 있나요?',
  });
}
