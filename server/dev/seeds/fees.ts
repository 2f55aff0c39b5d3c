import { DISTRICTS } from '@holgabun/contracts/addresses/districts';
import { EntityManager } from 'typeorm';
import type { SeedContext } from './seed-context.ts';

/** Invented fees in KRW, by category, item and size. No district published them. */
const SAMPLE_FEES: Record<string, Record<string, Record<string, number>>> = {
  가구류: {
    매트리스: { '1인용': 5000, '2인용': 8000 },
    서랍장: { '4단 이하': 3000, '5단 이상': 5000 },
    쇼파: { '1인용': 3000, '2인용': 5000, '3인용': 7000 },
    식탁: { '4인용 이하': 4000, '6인용 이상': 6000 },
    의자: { '1인용': 2000, 회전의자: 4000 },
    장롱: { '1쪽': 12_000 },
    책상: { 편수: 4000, 양수: 7000 },
    책장: { '높이 1m 이상': 5000 },
    침대틀: { '1인용': 5000, '2인용': 7000 },
  },
  가전제품류: {
    냉장고: { '500L 미만': 6000, '500L 이상': 10_000 },
    선풍기: { 가정용: 0 },
    세탁기: { '모든 규격': 5000 },
    텔레비전: { '42인치 이상': 6000 },
  },
  생활용품류: {
    거울: { '1m 이상': 3000 },
    유모차: { '모든 규격': 3000 },
    이불: { '1장': 2000 },
    자전거: { 성인용: 3000 },
  },
  기타: {
    여행가방: { '모든 규격': 3000 },
    화분: { '지름 50cm 이상': 2000 },
    화분대: { '높이 1m 미만': 3000 },
  },
};

/** Gives sample fees to each district without a table, so that imported fees stay as they are. */
export async function seedFees({ application, clock }: SeedContext): Promise<void> {
  const rows = Object.entries(SAMPLE_FEES).flatMap(([category, items]) =>
    Object.entries(items).flatMap(([itemName, sizes]) =>
      Object.entries(sizes).map(([sizeLabel, feeKrw]) => ({
        category,
        itemName,
        sizeLabel,
        feeKrw,
      })),
    ),
  );
  await application.get(EntityManager).query(
    `INSERT INTO fee_items
       (id, "districtCode", category, "itemName", "sizeLabel", "feeKrw", "isSample", "updatedAt")
     SELECT gen_random_uuid(), code, category, "itemName", "sizeLabel", "feeKrw", true, $3
     FROM unnest($1::text[]) AS code, json_populate_recordset(NULL::fee_items, $2)
     WHERE NOT EXISTS (SELECT FROM fee_items stored WHERE stored."districtCode" = code)`,
    [DISTRICTS.map((district) => district.code), JSON.stringify(rows), clock.now()],
  );
}
