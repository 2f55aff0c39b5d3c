import type { ItemGroup } from './item-group.ts';

export const BATHROOM_ITEMS: ItemGroup[] = [
  {
    method: 'fixture',
    items: `
      욕조 | Bathtub | 목욕통, 이동식욕조, 반신욕조
      변기 | Toilet | 양변기, 좌변기, 변기통, 소변기
      세면대 | Washbasin | 세면기
      욕실장 | Bathroom cabinet | 욕실수납장, 욕실장식장, 화장실장식장, 목욕탕수건함, 수건함, 수건장
      샤워 부스 | Shower screen | 샤워파티션
    `,
  },
  {
    method: 'reusableGoods',
    items: `
      변기 커버 | Toilet seat | 변기시트, 변기뚜껑
      욕실 발판 | Bath platform | 발판
    `,
  },
  {
    method: 'mixedMaterial',
    items: `
      칫솔 | Toothbrush | 대나무칫솔, 치간칫솔, 혀클리너
      변기 솔 | Toilet brush | 청소솔, 솔, 세척솔, 구둣솔
      뚫어뻥 | Plunger | 뚜러뻥, 압축기
      빗 | Comb | 머리빗, 헤어브러시
      헤어롤 | Hair roller | 구르프
      화장 브러시 | Makeup brush | 메이크업브러시, 화장붓
      립스틱 | Lipstick | 립밤, 틴트, 립글로스
      마스카라 | Mascara | 아이라이너
      파운데이션 팩트 | Makeup compact | 쿠션팩트, 아이섀도, 파우더, 섀도팔레트
      뷰러 | Eyelash curler
      펌프 마개 | Pump dispenser head | 샴푸펌프, 펌프
      손거울 | Hand mirror | 탁상거울
    `,
  },
  {
    method: 'mixedMaterial',
    conditions: ['allMetal'],
    items: `
      샤워기 | Shower head | 샤워헤드, 샤워호스, 샤워기헤드
      손톱깎이 | Nail clipper | 손톱깍이, 족집게, 핀셋, 귀이개
    `,
  },
  {
    method: 'sharp',
    items: `
      면도기 | Razor | 일회용면도기
      면도날 | Razor blade | 면도칼, 눈썹칼
    `,
  },
  {
    method: 'general',
    items: `
      치약 | Toothpaste | 치약튜브
      치실 | Dental floss
      비누 | Soap | 세숫비누, 빨랫비누, 입욕제
      면봉 | Cotton swab
      머리카락 | Hair | 털
      손톱 | Nail clippings | 발톱, 인조손톱, 네일팁
      인조 속눈썹 | False eyelashes
      콘택트렌즈 | Contact lens | 렌즈, 일회용렌즈
      샤워기 필터 | Shower filter
      화장품 샘플 | Cosmetic sachet | 샘플지
      틀니 | Dentures | 교정기, 마우스피스
    `,
  },
  {
    method: 'hygiene',
    items: `
      휴지 | Tissue | 화장지, 티슈, 두루마리휴지, toilet paper
      물티슈 | Wet wipe | 물휴지, 클렌징티슈
      생리대 | Sanitary pad | 탐폰, 팬티라이너
      화장솜 | Cotton pad | 탈지면
      마스크팩 | Sheet mask | 시트팩, 코팩
      콘돔 | Condom
    `,
  },
  {
    method: 'rubber',
    items: `
      화장 퍼프 | Makeup sponge | 퍼프, 메이크업스펀지
      샤워볼 | Bath puff | 샤워타월, 목욕스펀지
      욕실 매트 | Non-slip bath mat | 미끄럼방지매트
    `,
  },
  { method: 'fabric', conditions: ['wearable'], items: '수건 | Towel | 타월, 타올, 목욕가운' },
  {
    method: 'fabric',
    items: `
      때수건 | Exfoliating mitt | 때타월, 이태리타월, 때밀이
      샤워 커튼 | Shower curtain | 샤워캡
    `,
  },
  {
    method: 'plasticContainer',
    items: `
      샴푸 통 | Shampoo bottle | 샴푸용기, 린스통, 바디워시통, 린스용기
      화장품 용기 | Cosmetic container | 로션통, 화장품통, 크림통, 화장품공병
      가글 병 | Mouthwash bottle | 구강청결제용기, 렌즈세척액통
      손 세정제 용기 | Hand soap bottle | 핸드워시통, 손소독제용기
    `,
  },
  {
    method: 'plasticGoods',
    items: `
      세숫대야 | Wash bowl | 대야, 세수대야, 플라스틱대야
      비누 받침 | Soap dish | 비눗갑, 비누곽, 칫솔꽂이, 양치컵
      목욕 의자 | Bath stool | 욕실의자
    `,
  },
  {
    method: 'liquid',
    items: `
      화장품 | Cosmetics | 로션, 스킨, 크림, 선크림, 핸드크림, 클렌징오일
      향수 | Perfume
      샴푸 | Shampoo | 린스, 바디워시, 트리트먼트, 폼클렌징
      매니큐어 | Nail polish | 메니큐어, 네일리무버, 아세톤
      염색약 | Hair dye | 파마약, 헤어왁스
      손 소독제 | Hand sanitizer | 소독용알코올
    `,
  },
  { method: 'ceramic', items: '규조토 발매트 | Diatomite bath mat | 규조토, 규조토매트' },
];
