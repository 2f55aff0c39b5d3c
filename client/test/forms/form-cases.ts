import {
  createCarryOutPartner,
  createOpenRequest,
  sendQuote,
  START_INSTANT,
} from '../carry-out/fixtures';
import { createNeighbor, createPost } from '../share/fixtures';
import { moveClock, PICKUP_DATE } from '../support';

const LOCAL_PHOTO = { key: '5c1f0c0e-2f5b-4c57-8a0e-6d1f6f6b7a22', pickedUri: 'file:///a.png' };

/** Every form that creates a record at an address. `values` is a valid version 1 draft without one. */
export const CREATION_FORMS = [
  {
    name: 'disposal_plan',
    path: '/disposal-plans',
    values: {
      deadlineDate: PICKUP_DATE,
      typedList: '',
      items: [],
      isSharingUnsold: true,
      putOutLocation: '집 앞',
      wantsCarryOut: false,
      access: { floor: 1, hasLift: true },
    },
    addressStepIndex: 0,
  },
  {
    name: 'order',
    path: '/orders',
    values: { items: [], putOutDate: PICKUP_DATE, putOutLocation: '집 앞', unassignedPhotos: [] },
    addressStepIndex: 0,
  },
  {
    name: 'share_post',
    path: '/share-posts',
    values: { photos: [], title: '의자', description: '', endDate: PICKUP_DATE, endTime: '21:00' },
    addressStepIndex: 0,
    submission: { stepIndex: 0, labels: ['나눔 올리기'] },
  },
  {
    name: 'carry_out',
    path: '/carry-out',
    values: {
      items: '장롱',
      photos: [],
      isBasement: false,
      floor: '3',
      hasLift: true,
      date: PICKUP_DATE,
    },
    addressStepIndex: 1,
    submission: { stepIndex: 2, labels: ['무료로 견적 받기'] },
  },
  {
    name: 'sale_listing',
    path: '/sale-listings',
    values: {
      category: 'sofa',
      brand: '',
      ageYears: '3',
      condition: 'B',
      description: '',
      photos: [LOCAL_PHOTO],
    },
    addressStepIndex: 2,
    submission: { stepIndex: 2, labels: ['입찰 받기'] },
  },
  {
    name: 'clothes_pickup',
    path: '/clothes-pickups',
    values: { bags: 3, estKg: '15', pickupDate: PICKUP_DATE },
    addressStepIndex: 1,
    submission: { stepIndex: 1, labels: ['수거 예약하기'] },
  },
  {
    name: 'donation',
    path: '/donations',
    values: { kind: 'books', boxes: 2, pickupDate: PICKUP_DATE },
    addressStepIndex: 1,
    submission: { stepIndex: 1, labels: ['기부 예약하기', '영수증 없이 예약'] },
  },
  {
    name: 'construction_report',
    path: '/construction-reports',
    values: {
      startDate: PICKUP_DATE,
      endDate: PICKUP_DATE,
      wasteTypes: ['wood'],
      weightKg: '300',
      transportMethod: 'special_bags',
      vehicleNo: '',
    },
    addressStepIndex: 0,
    submission: { stepIndex: 2, labels: ['신고하기'] },
  },
];

export type CreationForm = (typeof CREATION_FORMS)[number];

export function findCreationForm(name: string) {
  return CREATION_FORMS.find((form) => form.name === name);
}

/** Every form with a draft that opens with the values of a saved record. */
export const EDIT_FORMS = [
  {
    name: 'post',
    label: '제목',
    savedText: '3인용 소파',
    async createRecord() {
      const account = await createNeighbor();
      return { account, url: `/share-posts/${(await createPost(account)).id}/edit` };
    },
  },
  {
    name: 'profile',
    label: '이름 또는 별명',
    savedText: '김하늘',
    createRecord: async () => ({ account: await createNeighbor(), url: '/settings/profile' }),
  },
  {
    name: 'partner introduction',
    label: '업체 소개 (선택)',
    savedText: '20년 경력',
    async createRecord() {
      const account = await createCarryOutPartner();
      await account.api.put('/partner/coverage', { regions: ['50'], introduction: '20년 경력' });
      return { account, url: '/partner/coverage' };
    },
  },
  {
    name: 'quote',
    label: '견적 금액',
    savedText: '50,000',
    async createRecord() {
      await moveClock(START_INSTANT);
      const { partner, request } = await createOpenRequest();
      await sendQuote(partner, request, 50_000);
      return { account: partner, url: `/partner/carry-out/${request.id}` };
    },
  },
];
