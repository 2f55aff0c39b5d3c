import type { CreateReviewRequest } from '@holgabun/contracts/partners/reviews';
import type { TimeWindow } from '@holgabun/contracts/partners/time-windows';
import type { SampleUserName } from '../sample-accounts.ts';
import type { SampleDrawingName } from './sample-photos.ts';

export interface SampleCarryOut {
  userName: SampleUserName;
  items: string;
  drawingName: SampleDrawingName;
  floor: number;
  hasLift: boolean;
  /** The date of the work, in days from today. An assignment in the past is completed. */
  dayOffset: number;
  timeWindow?: TimeWindow;
  needsDismantling?: boolean;
  /** One price for each of `SAMPLE_QUOTERS`, in its order. A booking takes the first. */
  pricesKrw: number[];
  isBooked?: boolean;
  /** For an assignment today. */
  isStarted?: boolean;
  /** A pending extra charge. */
  extraKrw?: number;
  /** The partner proposes the following day. */
  hasDateProposal?: boolean;
  review?: CreateReviewRequest;
  claimedPriceKrw?: number;
  disputeReason?: string;
}

export const SAMPLE_QUOTERS: {
  userName: SampleUserName;
  note: string;
  arrivalWindow?: TimeWindow;
}[] = [
  { userName: 'partner', note: '2명이 방문해요. 바닥 보양 포함이에요.' },
  { userName: 'secondPartner', note: '분해가 필요해도 추가 요금은 없어요.' },
  { userName: 'thirdPartner', note: '오후 2시 이후에 갈 수 있어요.', arrivalWindow: 'afternoon' },
];

export const SAMPLE_CARRY_OUTS: SampleCarryOut[] = [
  {
    userName: 'picker',
    items: '원목 책장 3개',
    drawingName: 'bookshelf',
    floor: 3,
    hasLift: false,
    dayOffset: -9,
    pricesKrw: [70_000],
    isBooked: true,
  },
  {
    userName: 'neighbor',
    items: '퀸 침대 프레임과 매트리스',
    drawingName: 'bed',
    floor: 8,
    hasLift: true,
    dayOffset: -5,
    pricesKrw: [55_000],
    isBooked: true,
    review: { rating: 5, text: '시간 맞춰 오셔서 20분 만에 끝났어요. 벽에 흠집 하나 없네요.' },
    claimedPriceKrw: 48_000,
  },
  {
    userName: 'picker',
    items: '5단 책장 2개',
    drawingName: 'bookshelf',
    floor: 3,
    hasLift: false,
    dayOffset: -3,
    pricesKrw: [40_000],
    isBooked: true,
    review: { rating: 4, text: '계단뿐인데도 빠르게 내려 주셨어요.' },
    disputeReason: '책장 선반 두 장이 복도에 남아 있었어요.',
  },
  {
    userName: 'resident',
    items: '원목 책상과 의자',
    drawingName: 'desk',
    floor: 12,
    hasLift: true,
    dayOffset: -1,
    pricesKrw: [35_000],
    isBooked: true,
  },
  {
    userName: 'resident',
    items: '5단 책장 1개',
    drawingName: 'bookshelf',
    floor: 12,
    hasLift: true,
    dayOffset: 0,
    timeWindow: 'evening',
    pricesKrw: [30_000],
    isBooked: true,
  },
  {
    userName: 'picker',
    items: '통돌이 세탁기 1대',
    drawingName: 'washer',
    floor: 3,
    hasLift: false,
    dayOffset: 0,
    timeWindow: 'morning',
    pricesKrw: [45_000],
    isBooked: true,
    isStarted: true,
    extraKrw: 15_000,
  },
  {
    userName: 'resident',
    items: '3인용 소파 1개, 스툴 1개',
    drawingName: 'sofa',
    floor: 12,
    hasLift: true,
    dayOffset: 3,
    timeWindow: 'morning',
    pricesKrw: [48_000, 45_000, 60_000],
  },
  {
    userName: 'neighbor',
    items: '돌침대 1개 (분해 필요)',
    drawingName: 'bed',
    floor: 8,
    hasLift: true,
    dayOffset: 2,
    needsDismantling: true,
    pricesKrw: [],
  },
  {
    userName: 'neighbor',
    items: '원목 책상 1개\n3단 책장 2개',
    drawingName: 'desk',
    floor: 8,
    hasLift: true,
    dayOffset: 4,
    timeWindow: 'afternoon',
    needsDismantling: true,
    pricesKrw: [52_000],
    isBooked: true,
    hasDateProposal: true,
  },
];
