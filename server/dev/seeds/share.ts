import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import {
  addCalendarDays,
  DAY_MS,
  getSeoulDate,
  MINUTE_MS,
  toSeoulInstant,
} from '@holgabun/contracts/common/seoul-time';
import { ChatMessagesService } from '../../src/messaging/chat/chat-messages.service.ts';
import { ContentReportsService } from '../../src/aggregation/moderation/content-reports.service.ts';
import { KeywordAlertsService } from '../../src/services/share/keyword-alerts/keyword-alerts.service.ts';
import { PickupRequestQueriesService } from '../../src/services/share/pickup-request-queries.service.ts';
import { PickupRequestsService } from '../../src/services/share/pickup-requests.service.ts';
import { ProhibitedTermsService } from '../../src/services/share/prohibited-terms/prohibited-terms.service.ts';
import { ReservationsService } from '../../src/services/share/reservations.service.ts';
import { SharePostsService } from '../../src/services/share/share-posts.service.ts';
import { SAMPLE_OPERATOR, type SampleUserName } from '../sample-accounts.ts';
import { getSampleAddressId } from './addresses.ts';
import { uploadSamplePhoto } from './sample-photos.ts';
import { getSampleUserId, type SeedContext } from './seed-context.ts';

/** Title and description, by drawing. */
const SAMPLE_POSTS = {
  sofa: [
    '2인용 패브릭 소파',
    '3년 썼고 꺼진 곳 없이 튼튼해요. 커버는 지난주에 세탁했어요.\n가로 150cm라 SUV에 실려요. 엘리베이터 있어요.',
  ],
  bookshelf: ['원목 4단 책장', '가로 80cm, 높이 140cm예요. 옆면에 작은 흠집이 하나 있어요.'],
  desk: ['서랍 달린 책상 1200', '아이가 쓰던 책상이에요. 다리를 분리해 두었어요.'],
  bed: ['퀸 침대 프레임', '매트리스는 없고 프레임만 드려요.'],
  chair: ['원목 식탁 의자', '흔들림 없이 튼튼해요. 방석도 같이 드려요.'],
  bicycle: ['바구니 달린 자전거 26인치', '뒷바퀴에 바람만 넣으면 바로 탈 수 있어요.'],
  lamp: ['거실 스탠드 조명', '전구도 함께 드려요. 저녁 7시 이후에 집에 있어요.'],
  refrigerator: ['소형 냉장고 150L', '원룸에서 2년 썼어요. 청소해 두었어요.'],
  washer: ['드럼 세탁기 9kg', '잘 돌아가요. 운반비로 3만 원만 받을게요.'],
} as const;

const SAMPLE_MESSAGES = [
  ['resident', '안녕하세요! 내일 저녁 괜찮으세요?'],
  ['picker', '네, 7시쯤 갈 수 있어요. 승용차에도 실릴까요?'],
  ['resident', '다리를 분리해 두어서 뒷좌석 접으면 들어가요. 지하 주차장으로 오시면 돼요.'],
  ['picker', '감사합니다. 도착하면 메시지 드릴게요!'],
] as const;

async function createPost(
  context: SeedContext,
  ownerName: SampleUserName,
  drawingName: keyof typeof SAMPLE_POSTS,
  dayCount: number,
): Promise<string> {
  const id = randomUUID();
  const ownerId = await getSampleUserId(context, ownerName);
  const [title, description] = SAMPLE_POSTS[drawingName];
  const lastDate = addCalendarDays(getSeoulDate(context.clock.now()), dayCount);
  await context.application.get(SharePostsService).createPost(ownerId, id, {
    title,
    description,
    photoIds: [await uploadSamplePhoto(context, ownerId, drawingName)],
    addressId: await getSampleAddressId(context, ownerName),
    availableUntil: toSeoulInstant(lastDate, '21:00').toISOString(),
  });
  return id;
}

async function requestPickup(
  context: SeedContext,
  pickerName: SampleUserName,
  postId: string,
  message: string,
): Promise<string> {
  const id = randomUUID();
  const pickerId = await getSampleUserId(context, pickerName);
  context.clock.advanceBy(20 * MINUTE_MS);
  await context.application
    .get(PickupRequestsService)
    .createRequest(pickerId, id, { postId, message });
  return id;
}

async function seedCompletedPickup(context: SeedContext): Promise<void> {
  const { application } = context;
  const ownerId = await getSampleUserId(context, 'resident');
  const pickerId = await getSampleUserId(context, 'picker');
  const postId = await createPost(context, 'resident', 'chair', 3);
  const requestId = await requestPickup(context, 'picker', postId, '오늘 바로 갈 수 있어요.');
  await application.get(PickupRequestsService).acceptRequest(ownerId, requestId);
  await application.get(ReservationsService).confirmPickup(pickerId, requestId);
  await application.get(ReservationsService).confirmPickup(ownerId, requestId);
}

async function seedReservationWithChat(context: SeedContext): Promise<void> {
  const { application, clock } = context;
  const ownerId = await getSampleUserId(context, 'resident');
  const postId = await createPost(context, 'resident', 'desk', 4);
  const requestId = await requestPickup(context, 'picker', postId, '아이 책상을 찾고 있었어요.');
  await application.get(PickupRequestsService).acceptRequest(ownerId, requestId);
  const { threadId } = await application
    .get(PickupRequestQueriesService)
    .getRequestDetail(ownerId, requestId);
  assert(threadId);
  for (const [senderName, text] of SAMPLE_MESSAGES) {
    const senderId = await getSampleUserId(context, senderName);
    clock.advanceBy(3 * MINUTE_MS);
    await application
      .get(ChatMessagesService)
      .sendMessage(senderId, threadId, randomUUID(), { text, photoIds: [] });
  }
  await application.get(ChatMessagesService).sendMessage(ownerId, threadId, randomUUID(), {
    text: '이렇게 생긴 책상이에요.',
    photoIds: [await uploadSamplePhoto(context, ownerId, 'desk')],
  });
}

async function seedKeywordAlerts(context: SeedContext): Promise<void> {
  const alerts = context.application.get(KeywordAlertsService);
  const pickerId = await getSampleUserId(context, 'picker');
  const addressId = await getSampleAddressId(context, 'picker');
  await alerts.createAlert(pickerId, randomUUID(), { keyword: '쇼파', addressId, radiusKm: 3 });
  await alerts.createAlert(pickerId, randomUUID(), { keyword: '유모차', addressId, radiusKm: 5 });
}

async function seedProhibitedTerms(context: SeedContext): Promise<void> {
  const terms = context.application.get(ProhibitedTermsService);
  for (const term of ['담배', '처방약', '콘택트렌즈']) {
    await terms.createTerm(SAMPLE_OPERATOR.id, randomUUID(), term);
  }
}

async function seedOpenPosts(context: SeedContext): Promise<void> {
  const [bookshelfPostId, washerPostId, lampPostId] = await Promise.all([
    createPost(context, 'resident', 'bookshelf', 5),
    createPost(context, 'pendingPartner', 'washer', 9),
    createPost(context, 'neighbor', 'lamp', 2),
    createPost(context, 'neighbor', 'sofa', 6),
    createPost(context, 'partner', 'bicycle', 1),
    createPost(context, 'secondPartner', 'refrigerator', 12),
  ]);
  await requestPickup(context, 'neighbor', bookshelfPostId, '주말 오전에 남편과 같이 갈게요.');
  await requestPickup(context, 'picker', bookshelfPostId, '오늘 저녁에 차로 가지러 갈 수 있어요.');
  await requestPickup(context, 'picker', lampPostId, '퇴근길에 들를게요.');
  const reporterId = await getSampleUserId(context, 'neighbor');
  await context.application.get(ContentReportsService).createReport(reporterId, randomUUID(), {
    targetType: 'share_post',
    targetId: washerPostId,
    reason: 'payment_demanded',
    note: '무료나눔인데 운반비를 달라고 해요.',
  });
}

export async function seedShare(context: SeedContext): Promise<void> {
  context.clock.advanceBy(-6 * DAY_MS);
  await Promise.all([seedCompletedPickup(context), createPost(context, 'resident', 'bed', 4)]);
  context.clock.advanceBy(6 * DAY_MS - 120 * MINUTE_MS);
  await seedProhibitedTerms(context);
  await seedKeywordAlerts(context);
  await seedOpenPosts(context);
  await seedReservationWithChat(context);
}
