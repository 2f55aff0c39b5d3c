import type { CreateAddressRequest } from '@holgabun/contracts/addresses/addresses';
import { randomUUID } from 'node:crypto';
import { EntityManager } from 'typeorm';
import { AddressEntity } from '../../src/catalog/addresses/address.entity.ts';
import { AddressesService } from '../../src/catalog/addresses/addresses.service.ts';
import type { SampleUserName } from '../sample-accounts.ts';
import { getSampleUserId, type SeedContext } from './seed-context.ts';

const HOME_LABEL = '우리 집';

// The app selects the newest address at first, so the resident's home comes last.
const SAMPLE_ADDRESSES: (CreateAddressRequest & { userName: SampleUserName })[] = [
  {
    userName: 'resident',
    label: '부모님 댁',
    roadAddress: '경기도 성남시 분당구 불정로 6',
    unitDetail: '204동 502호',
    lat: 37.3595,
    lng: 127.1052,
  },
  {
    userName: 'mover',
    label: HOME_LABEL,
    roadAddress: '서울특별시 은평구 은평로 195',
    unitDetail: '105동 702호',
    lat: 37.6027,
    lng: 126.9291,
  },
  {
    userName: 'picker',
    label: HOME_LABEL,
    roadAddress: '서울특별시 강남구 역삼로 215',
    unitDetail: '302호',
    lat: 37.4961,
    lng: 127.0409,
  },
  {
    userName: 'neighbor',
    label: HOME_LABEL,
    roadAddress: '서울특별시 강남구 언주로 508',
    unitDetail: '804호',
    lat: 37.5037,
    lng: 127.0428,
  },
  {
    userName: 'partner',
    label: HOME_LABEL,
    roadAddress: '서울특별시 강남구 도곡로 242',
    unitDetail: '201호',
    lat: 37.4934,
    lng: 127.0451,
  },
  {
    userName: 'secondPartner',
    label: HOME_LABEL,
    roadAddress: '서울특별시 강남구 학동로 171',
    unitDetail: '401호',
    lat: 37.5141,
    lng: 127.0296,
  },
  {
    userName: 'thirdPartner',
    label: HOME_LABEL,
    roadAddress: '서울특별시 강남구 삼성로 212',
    unitDetail: '12동 706호',
    lat: 37.4975,
    lng: 127.0653,
  },
  {
    userName: 'pendingPartner',
    label: HOME_LABEL,
    roadAddress: '서울특별시 서초구 서초대로 385',
    unitDetail: '3동 905호',
    lat: 37.4972,
    lng: 127.0235,
  },
  {
    userName: 'resident',
    label: HOME_LABEL,
    roadAddress: '서울특별시 강남구 테헤란로 152',
    unitDetail: '101동 1203호',
    lat: 37.5,
    lng: 127.0365,
  },
];

/** Returns the id of the user's home. All but the mover's are within 3 km of the resident's. */
export async function getSampleAddressId(
  context: SeedContext,
  userName: SampleUserName,
): Promise<string> {
  const userId = await getSampleUserId(context, userName);
  const address = await context.application
    .get(EntityManager)
    .findOneByOrFail(AddressEntity, { userId, label: HOME_LABEL });
  return address.id;
}

export async function seedAddresses(context: SeedContext): Promise<void> {
  const addresses = context.application.get(AddressesService);
  for (const { userName, ...request } of SAMPLE_ADDRESSES) {
    await addresses.createAddress(await getSampleUserId(context, userName), randomUUID(), request);
  }
}
