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
      사다리 | Ladder | 접이식사다리, 철재사다리
      손수레 | Hand cart | 카트, 핸드카트, 쇼핑카트, 리어카, 구루마, 폴딩카트, 접이식카트, 장바구니카트
      우산꽂이 | Umbrella stand
    `,
  },
  {
    method: 'bulkyItem',
    items: `
      다리미판 | Ironing board | 다림질판, 다림판, 다림이판
      고무통 | Rubber tub | 고무대야, 고무다라이, 다라이, 고무함지, 빨간고무통
      평상 | Outdoor platform | 들마루
      대형 폐기물 | Bulky waste | 대형쓰레기, 폐가구, 가구, furniture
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
  {
    method: 'extinguisher',
    items: '소화기 | Fire extinguisher | 폐소화기, 분말소화기, 차량용소화기, 축압식폐소화기',
  },
  {
    method: 'mixedMaterial',
    conditions: ['allMetal', 'tooLarge'],
    items:
      '우산 | Umbrella | 양산, 장우산, 비닐우산, 접이식우산, 우산살, 우산천, 우산커버, 골프우산, 우산손잡이',
  },
  {
    method: 'mixedMaterial',
    conditions: ['tooLarge'],
    items: `
      빗자루 | Broom | 비짜루, 싸리비
      먼지떨이 | Duster | 먼지털이, 총채, 먼지털이개, 먼지솔
      압축봉 | Tension rod
    `,
  },
  {
    method: 'mixedMaterial',
    items: `
      테이프 클리너 | Lint roller | 돌돌이
      쥐덫 | Mousetrap | 끈끈이, 바퀴벌레트랩, 파리끈끈이, 초파리트랩, 해충트랩, 트랩
    `,
  },
  {
    method: 'plasticGoods',
    conditions: ['tooLargeToRecycle'],
    items: `
      음식물 쓰레기통 | Food waste bin | 음식물통, 음식물수거통, 음식물류폐기물수거용기
      말통 | Jerry can | 약수통, 생수통, 석유통
    `,
  },
  {
    method: 'plasticGoods',
    items: `
      쓰레받기 | Dustpan | 쓰레받이
      분무기 | Spray bottle | 스프레이용기
      석유 펌프 | Siphon pump | 자바라펌프
    `,
  },
  {
    method: 'plasticContainer',
    items: '세제 통 | Detergent bottle | 세제용기, 섬유유연제통, 락스통, 주방세제통',
  },
  {
    method: 'fabric',
    items: `
      걸레 | Cleaning rag | 물걸레, 극세사걸레, 손걸레, 밀대패드, 물걸레패드, 극세사천
      세탁망 | Laundry net | 빨래망
      목장갑 | Work gloves | 면장갑, 코팅장갑, 작업장갑
      털실 | Yarn | 실, 뜨개실, 재봉실, 자수실, 실타래, 명주실, 실패
    `,
  },
  {
    method: 'general',
    items: `
      청소포 | Cleaning wipe | 물걸레청소포, 정전기포, 건조기시트, 드라이시트, 이염방지시트, 부직포청소포
      먼지 | Dust | 보풀, 청소기먼지, 머리카락뭉치, 건조기먼지
      가루 세제 | Powder detergent | 베이킹소다, 과탄산소다, 구연산, 세탁가루, 분말세제, 워싱소다
      끈 | String | 노끈, 빨랫줄, 밧줄, 로프, rope, 비닐노끈, 나일론끈, 마끈, 전선정리끈, 포장노끈, 면끈, 고무끈, 지끈, 짐끈, 비닐끈, 스트랩, 줄, 스트링
      캡슐 세제 | Detergent pod | 시트세제, 세탁조클리너, 식기세척기세제, 변기세정제, 변기세정볼, 변기볼
      일반 쓰레기 | General waste | 일반폐기물, 생활쓰레기, 종량제봉투, trash, 일반종량제폐기물, 가연성쓰레기, 쓰레기봉투, 음식물쓰레기봉투, 재사용봉투
      결로 방지 테이프 | Condensation tape | 방충망스티커, 물구멍방충망, 방풍비닐, 방충망보수패치
      숯 탈취제 | Charcoal deodorizer | 냉장고탈취제, 신발탈취제, 활성탄
    `,
  },
  {
    method: 'sharp',
    items: '바늘 | Sewing needle | 옷핀, 뜨개바늘, 코바늘, 대바늘, 재봉바늘, 안전핀',
  },
  {
    method: 'chemical',
    items: `
      락스 | Bleach | 표백제, 곰팡이제거제, 살균소독제, 소독제
      배수구 세정제 | Drain cleaner | 배관세척제, 염산, 양잿물, 녹제거제, 빙초산, 가성소다, 수산화나트륨, 황산, 암모니아, 트래펑, 뚫어뻥액
      살충제 | Liquid insecticide | 바퀴벌레약, 개미약, 쥐약, 살서제, 붕산, 모기약, 진드기약, 해충약, 액상모기향, 바퀴약
      생활계 유해폐기물 | Household hazardous waste | 유해폐기물, 화학약품, 시약
      전자담배 액상 | Vape liquid | 니코틴액상
    `,
  },
  {
    method: 'pressurizedCan',
    items: `
      부탄가스 | Butane canister | 부탄가스통, 부탄캔, 이소가스, 가스캔, 이소부탄, 라이터가스, 캠핑가스, 휴대용가스
      스프레이 캔 | Aerosol can | 스프레이, 에어로졸, 헤어스프레이, 쉐이빙폼, 헤어무스, 무스, 면도크림, 면도거품, 쉐이빙크림, 드라이샴푸, 에어졸, 에어로졸캔, 정전기방지스프레이, 스프레이통
      살충제 캔 | Insect spray can | 에프킬라, 모기약스프레이, 살충제용기, 살충제스프레이, 살충제통
    `,
  },
  { method: 'briquetteAsh', items: '연탄재 | Briquette ash | 연탄, 폐연탄' },
  {
    method: 'bottledProduct',
    items: `
      액체 세제 | Liquid detergent | 세제, 섬유유연제, 주방세제
      청소 세제 | Household cleaner | 세정제, 유리세정제, 욕실세정제, 세탁세제, 섬유탈취제, 페브리즈, 세탁조세정제, 얼룩제거제, 울샴푸, 젖병세정제, 다목적세정제
    `,
  },
  {
    method: 'bulkyItem',
    conditions: ['allMetal', 'fitsInBag'],
    items: '지팡이 | Walking stick | cane',
  },
  {
    method: 'mixedMaterial',
    conditions: ['allMetal', 'allPlastic'],
    items: `
      빨래집게 | Clothes peg | 양말집게, 빨래건조망
      파리채 | Fly swatter
      유리 닦이 | Squeegee | 스퀴지, 물기제거기, 스크래퍼, 헤라
      세탁 볼 | Laundry ball | 건조기볼, 세탁기거름망
    `,
  },
  {
    method: 'ceramic',
    items:
      '불연성 쓰레기 | Non-combustible waste | 불연성폐기물, 타지않는쓰레기, 불연성마대, 불연성종량제폐기물, 특수규격마대',
  },
  {
    method: 'smallAppliance',
    items:
      '소형 가전 | Small appliance | 폐가전, 가전제품, 전자제품, 전기전자제품, 소형가전제품, 기타소형가전, 소형폐가전, 전자기기, 주방가전, 생활가전',
  },
  {
    method: 'bulkyItem',
    conditions: ['fitsInBag'],
    items: `
      대걸레 | Mop | 밀대걸레, 마대걸레, 막대걸레, 자루걸레
      천장 빨래 건조대 | Ceiling drying rack | 베란다건조대 | 빨래 건조대
      세탁기 받침대 | Washer pedestal | 냉장고받침대, 실외기거치대
      넉가래 | Snow pusher | 제설삽
    `,
  },
  {
    method: 'houseware',
    items: `
      우편함 | Mailbox | 우체통, 택배보관함, 우유주머니
      신발 정리 도구 | Shoe organizer | 신발걸이, 가방걸이, 모자걸이, 넥타이걸이
    `,
  },
  {
    method: 'plasticGoods',
    conditions: ['tooLargeToRecycle', 'woodOrSilicone', 'allMetal'],
    items: `
      빨래판 | Washboard
      바구니 | Plastic basket | 빨래바구니, 플라스틱바구니, 시장바구니, 수납바구니
      쓰레기통 | Trash can | 휴지통, 분리수거함, 기저귀쓰레기통
      양동이 | Bucket | 버킷, 바케스, 물양동이, 바께쓰
    `,
  },
];
