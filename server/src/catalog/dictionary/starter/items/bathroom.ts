import type { ItemGroup } from './item-group.ts';

export const BATHROOM_ITEMS: ItemGroup[] = [
  {
    method: 'fixture',
    items: `
      욕조 | Bathtub | 목욕통, 이동식욕조, 반신욕조, 성인욕조
      변기 | Toilet | 양변기, 좌변기, 변기통, 소변기, 수세식양변기
      세면대 | Washbasin | 세면기
      욕실장 | Bathroom cabinet | 욕실수납장, 욕실장식장, 화장실장식장, 목욕탕수건함, 수건함, 수건장, 욕실수건함
      샤워 부스 | Shower screen | 샤워파티션
    `,
  },
  { method: 'reusableGoods', items: '욕실 발판 | Bath platform | 발판' },
  {
    method: 'mixedMaterial',
    items: `
      칫솔 | Toothbrush | 대나무칫솔, 치간칫솔, 혀클리너, 칫솔모, 어금니칫솔, 혀크리너, 손가락칫솔, 전동칫솔모, 전동칫솔헤드
      변기 솔 | Toilet brush | 청소솔, 솔, 세척솔, 구둣솔
      뚫어뻥 | Plunger | 뚜러뻥, 압축기
      화장 브러시 | Makeup brush | 메이크업브러시, 화장붓, 립브러시, 브러시, 브러쉬, 면도솔, 염색빗, 아이섀도팁
      마스카라 | Mascara | 아이라이너, 아이라인펜슬
      파운데이션 팩트 | Makeup compact | 쿠션팩트, 아이섀도, 파우더, 섀도팔레트, 팩트, 아이섀도우, 아이쉐도우, 섀도, 쉐도우, 콤팩트, 쿠션리필, 색조화장품
      펌프 마개 | Pump dispenser head | 샴푸펌프, 펌프, 펌프헤드, 스프레이헤드, 분사노즐, 노즐, 스포이드, 펌핑캡
      손거울 | Hand mirror | 탁상거울
      아이브로 펜슬 | Eyebrow pencil | 아이브로우, 립펜슬, 블러셔, 하이라이터, 눈썹연필, 쉐딩, 볼터치, 펜슬
      두피 브러시 | Scalp brush | 샴푸브러시, 바디브러시, 세안브러시
    `,
  },
  {
    method: 'mixedMaterial',
    conditions: ['allMetal'],
    items: `
      샤워기 | Shower head | 샤워헤드, 샤워호스, 샤워기헤드, 해바라기샤워기, 샤워줄
      손톱깎이 | Nail clipper | 손톱깍이, 족집게, 핀셋, 귀이개, 쪽집게, 큐티클니퍼, 코털가위, 여드름압출기, 귀후비개
    `,
  },
  {
    method: 'sharp',
    items: `
      면도기 | Razor | 일회용면도기, 면도기날, 카트리지면도날
      면도날 | Razor blade | 면도칼, 눈썹칼, 눈썹정리기, 전동면도기날
    `,
  },
  {
    method: 'general',
    items: `
      치약 | Toothpaste
      치실 | Dental floss | 치실픽, 치실손잡이
      비누 | Soap | 세숫비누, 빨랫비누, 입욕제, 비누조각, 수제비누, 고체비누, 배스밤
      면봉 | Cotton swab | 귀면봉, 면봉막대
      머리카락 | Hair | 털
      손톱 | Nail clippings | 발톱, 인조손톱, 네일팁
      인조 속눈썹 | False eyelashes | 속눈썹, 속눈썹풀
      콘택트렌즈 | Contact lens | 렌즈, 일회용렌즈, 소프트렌즈, 하드렌즈, 컬러렌즈, 서클렌즈, 드림렌즈
      샤워기 필터 | Shower filter | 녹물필터, 수전필터, 비데필터, 연수기필터
      화장품 샘플 | Cosmetic sachet | 샘플지
      틀니 | Dentures | 교정기, 마우스피스, 의치, 인공치아, 치아, 유지장치, 보철물
      치아 미백 패치 | Whitening strip | 고체치약, 샴푸바, 종이비누, 틀니세정제
      타투 스티커 | Temporary tattoo | 네일스티커
    `,
  },
  {
    method: 'hygiene',
    items: `
      휴지 | Tissue | 화장지, 티슈, 두루마리휴지, toilet paper, 미용티슈, 곽티슈, 여행용티슈
      물티슈 | Wet wipe | 물휴지, 클렌징티슈
      생리대 | Sanitary pad | 탐폰, 팬티라이너, 면생리대, 오버나이트, 탐폰어플리케이터
      화장솜 | Cotton pad | 탈지면, 각질패드, 클렌징패드, 솜패드
      마스크팩 | Sheet mask | 시트팩, 코팩, 모델링팩, 마스크시트, 발팩
      콘돔 | Condom
      기름 제거 필름 | Blotting film | 여드름패치, 쌍꺼풀테이프, 왁싱스트립, 토너패드, 아이패치
      일회용 변기 시트 | Disposable seat cover | 일회용수세미, 일회용행주, 일회용수건, 압축타월
      땀 패드 | Sweat pad | 일회용속옷, 산모패드, 방수패드
    `,
  },
  {
    method: 'rubber',
    items: `
      화장 퍼프 | Makeup sponge | 퍼프, 메이크업스펀지, 분첩
      샤워볼 | Bath puff | 샤워타월, 목욕스펀지, 거품망, 해면, 샤워타올, 바디타월, 비누망
      욕실 매트 | Non-slip bath mat | 미끄럼방지매트
      물막이 | Shower water dam | 워터댐, 싱크대물막이, 배수구실리콘덮개
      생리컵 | Menstrual cup
      흡착판 | Suction cup | 빨판, 미끄럼방지패드
    `,
  },
  {
    method: 'fabric',
    conditions: ['wearable'],
    items: '수건 | Towel | 타월, 타올, 목욕가운, 비치타월, 바스타월, 샤워가운, 발수건, 헤어터번',
  },
  { method: 'fabric', items: '때수건 | Exfoliating mitt | 때타월, 이태리타월, 때밀이' },
  {
    method: 'plasticContainer',
    items: `
      샴푸 통 | Shampoo bottle | 샴푸용기, 린스통, 바디워시통, 린스용기, 샴푸병
      화장품 용기 | Cosmetic container | 로션통, 화장품통, 크림통, 화장품공병, 공용기, 스프레이공병, 펌프용기, 스포이드병
      가글 병 | Mouthwash bottle | 구강청결제용기, 렌즈세척액통
      손 세정제 용기 | Hand soap bottle | 핸드워시통, 손소독제용기
      염색약 용기 | Hair dye bottle | 염색약통
      인공눈물 용기 | Empty eye drop vial | 일회용인공눈물용기, 렌즈케이스, 렌즈통, 렌즈포장, 콘택트렌즈포장
      립스틱 | Lipstick | 립밤, 틴트, 립글로스, 립틴트, 챕스틱, 립라이너
      치약 용기 | Toothpaste tube | 치약튜브, 튜브용기, 폼클렌징튜브, 치약통, 화장품튜브, 핸드크림튜브, 선크림튜브
      선스틱 | Sun stick | 멀티밤, 스틱화장품
    `,
  },
  {
    method: 'plasticGoods',
    items: `
      세숫대야 | Wash bowl | 대야, 세수대야, 플라스틱대야, 족욕통, 좌욕대야, 목욕바구니
      목욕 의자 | Bath stool | 욕실의자
    `,
  },
  {
    method: 'liquid',
    items: '염색약 | Hair dye | 파마약, 헤어왁스, 탈색약, 염모제, 헤나, 포마드, 중화제',
  },
  {
    method: 'ceramic',
    items: `
      규조토 발매트 | Diatomite bath mat | 규조토, 규조토매트
      각질 돌 | Pumice stone | 부석, 경석
    `,
  },
  {
    method: 'bottledProduct',
    items: `
      화장품 | Cosmetics | 로션, 스킨, 크림, 선크림, 핸드크림, 클렌징오일, 에센스, 세럼, 앰플, 미스트, 스킨토너, 수분크림, 파운데이션, 비비크림, 클렌징워터, 에멀전, 에멀젼, 선블록, 선블럭, 썬크림, 자외선차단제, 클렌저, 클렌징밤, 클렌징크림, 스크럽, 수면팩, 아스트린젠트, 셰이빙로션, 선밀크, 립마스크
      향수 | Perfume | 샤워코롱, 룸스프레이
      샴푸 | Shampoo | 린스, 바디워시, 트리트먼트, 폼클렌징, 컨디셔너, 헤어팩, 헤어에센스, 헤어오일, 헤어젤, 클렌징폼, 바디클렌저, 샤워젤, 세안제, 헤어트리트먼트
      매니큐어 | Nail polish | 메니큐어, 네일리무버, 아세톤, 젤네일, 탑코트, 베이스코트, 네일폴리시, 리무버
      손 소독제 | Hand sanitizer | 소독용알코올
      바디로션 | Body lotion | 바디오일, 바디크림, 바디스크럽, 베이비오일
      바셀린 | Petroleum jelly | 바세린, 알로에젤, 수딩젤
      구강 청결제 | Mouthwash | 가글, 렌즈세척액, 식염수
      손 세정제 | Liquid hand soap | 핸드워시, 물비누, 여성청결제
      데오드란트 | Deodorant | 데오도란트, 베이비파우더
      속눈썹 영양제 | Lash serum | 손톱영양제, 두피토닉, 아이크림, 메이크업리무버, 필링젤
      제모 크림 | Hair removal cream | 쉐이빙젤, 애프터쉐이브, 풋크림
      모기 기피제 | Insect repellent | 기피제
      미용 오일 | Facial oil | 페이스오일, 마사지오일, 태닝오일, 큐티클오일
      메이크업 베이스 | Makeup primer | 프라이머, 컨실러, 톤업크림, 메이크업픽서
      두피 샴푸 | Scalp treatment | 두피스케일러, 헤어토닉, 헤어로션, 헤어미스트
      입욕 거품 | Bubble bath | 버블바스, 배스솔트, 풋샴푸
    `,
  },
  {
    method: 'mixedMaterial',
    conditions: ['allMetal', 'allPlastic'],
    items: `
      빗 | Comb | 머리빗, 헤어브러시, 꼬리빗, 롤빗, 참빗, 헤어브러쉬
      헤어롤 | Hair roller | 구르프
      뷰러 | Eyelash curler
      각질 제거기 | Foot file | 네일파일, 손톱줄, 버퍼, 발각질제거기
      괄사 | Massage tool | 지압봉, 효자손, 마사지롤러, 지압판, 안마봉, 지압기, 지압매트
      치약 짜개 | Tube squeezer | 칫솔캡, 칫솔케이스
    `,
  },
  {
    method: 'houseware',
    items: `
      비누 받침 | Soap dish | 비눗갑, 비누곽, 칫솔꽂이, 양치컵, 비누통, 비누케이스, 비누받침대, 칫솔걸이, 칫솔거치대, 면도기걸이
      수건걸이 | Towel rail | 욕실선반, 샤워기걸이, 코너선반
      배수구 덮개 | Drain cover | 배수구마개, 배수구트랩, 욕조마개, 하수구덮개, 하수구트랩, 배수구거름망, 유가, 세면대팝업
      디스펜서 | Soap dispenser | 소분용기, 리필용기
    `,
  },
  {
    method: 'fabric',
    conditions: ['allFilm'],
    items: `
      샤워 커튼 | Shower curtain
      샤워캡 | Shower cap | 헤어캡, 위생모
    `,
  },
  {
    method: 'bulkyItem',
    conditions: ['fitsInBag'],
    items: '변기 커버 | Toilet seat | 변기시트, 변기뚜껑',
  },
];
