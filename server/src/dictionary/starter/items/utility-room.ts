import type { ItemGroup } from './item-group.ts';

export const UTILITY_ROOM_ITEMS: ItemGroup[] = [
  {
    method: 'furniture',
    saleCategory: 'other_furniture',
    items: '신발장 | Shoe cabinet | 신발정리대, 신장, shoe rack',
  },
  {
    method: 'bulkyItem',
    conditions: ['allMetal'],
    items: `
      빨래 건조대 | Drying rack | 건조대, 빨래걸이, 빨래대
      사다리 | Ladder | 접이식사다리
      손수레 | Hand cart | 카트, 핸드카트, 쇼핑카트, 리어카, 구루마
      우산꽂이 | Umbrella stand
    `,
  },
  {
    method: 'bulkyItem',
    items: `
      다리미판 | Ironing board | 다림질판, 다림판, 다림이판
      고무통 | Rubber tub | 고무대야, 고무다라이, 다라이, 고무함지
      평상 | Outdoor platform | 들마루
    `,
  },
  {
    method: 'fuelAppliance',
    items: `
      난로 | Fuel heater | 스토브
      석유난로 | Kerosene heater | 등유난로, 곤로, 석유곤로 | 난로
      가스난로 | Gas heater | 가스히터, 가스스토브 | 난로
      연탄난로 | Briquette stove | 화목난로 | 난로
    `,
  },
  { method: 'extinguisher', items: '소화기 | Fire extinguisher | 폐소화기, 분말소화기' },
  {
    method: 'mixedMaterial',
    conditions: ['allMetal', 'tooLarge'],
    items: '우산 | Umbrella | 양산, 장우산, 비닐우산, 접이식우산',
  },
  {
    method: 'mixedMaterial',
    conditions: ['tooLarge'],
    items: `
      빗자루 | Broom | 비짜루
      대걸레 | Mop | 밀대걸레, 마대걸레, 막대걸레
      먼지떨이 | Duster | 먼지털이, 총채
      압축봉 | Tension rod
    `,
  },
  {
    method: 'mixedMaterial',
    items: `
      빨래집게 | Clothes peg
      테이프 클리너 | Lint roller | 돌돌이
      파리채 | Fly swatter
      쥐덫 | Mousetrap | 끈끈이, 바퀴벌레트랩
    `,
  },
  {
    method: 'plasticGoods',
    conditions: ['tooLargeToRecycle'],
    items: `
      쓰레기통 | Trash can | 휴지통, 분리수거함
      음식물 쓰레기통 | Food waste bin | 음식물통
      바구니 | Plastic basket | 빨래바구니, 플라스틱바구니
      양동이 | Bucket | 버킷, 바케스
      빨래판 | Washboard
      말통 | Jerry can | 약수통, 생수통
    `,
  },
  {
    method: 'plasticGoods',
    items: `
      쓰레받기 | Dustpan | 쓰레받이
      분무기 | Spray bottle | 스프레이통
    `,
  },
  {
    method: 'plasticContainer',
    items: '세제 통 | Detergent bottle | 세제용기, 섬유유연제통, 락스통, 주방세제통',
  },
  {
    method: 'fabric',
    items: `
      걸레 | Cleaning rag | 물걸레, 극세사걸레
      세탁망 | Laundry net | 빨래망
      목장갑 | Work gloves | 면장갑, 코팅장갑, 작업장갑
      털실 | Yarn | 실, 뜨개실
    `,
  },
  {
    method: 'general',
    items: `
      청소포 | Cleaning wipe | 물걸레청소포, 정전기포, 건조기시트
      먼지 | Dust | 보풀, 청소기먼지
      가루 세제 | Powder detergent | 베이킹소다, 과탄산소다, 구연산
      끈 | String | 노끈, 빨랫줄, 밧줄, 로프, rope
    `,
  },
  { method: 'liquid', items: '액체 세제 | Liquid detergent | 세제, 섬유유연제, 주방세제' },
  { method: 'sharp', items: '바늘 | Sewing needle | 옷핀, 뜨개바늘' },
  {
    method: 'chemical',
    items: `
      락스 | Bleach | 표백제, 곰팡이제거제
      배수구 세정제 | Drain cleaner | 배관세척제, 염산, 양잿물
      살충제 | Liquid insecticide | 바퀴벌레약, 개미약, 쥐약, 살서제
    `,
  },
  {
    method: 'pressurizedCan',
    items: `
      부탄가스 | Butane canister | 부탄가스통, 부탄캔, 이소가스, 가스캔
      스프레이 캔 | Aerosol can | 스프레이, 에어로졸, 헤어스프레이, 쉐이빙폼
      살충제 캔 | Insect spray can | 에프킬라, 모기약스프레이, 살충제용기, 살충제스프레이
    `,
  },
  { method: 'briquetteAsh', items: '연탄재 | Briquette ash | 연탄' },
];
