import type { ItemGroup } from './item-group.ts';

export const HEALTH_ITEMS: ItemGroup[] = [
  {
    method: 'medicine',
    items: `
      약 | Medicine | 폐의약품, 의약품, 남은약, 처방약, 조제약, drugs, 유통기한지난약, 상비약, 폐약, 양약
      알약 | Pills | 캡슐약, 정제, 감기약, 진통제, 항생제, 소화제, 수면제, 피임약, 제산제, 혈압약, 당뇨약, 변비약, 지사제, 위장약, 두통약, 알레르기약, 항히스타민제, 소염제, 타이레놀, 아스피린, 멀미약, 호르몬제, 항암제, 비염약, 캡슐
      가루약 | Powdered medicine
      물약 | Liquid medicine | 시럽약, 시럽, 해열제, 기침약, 인슐린, 주사약, 주사액, 수액
      연고 | Ointment | 바르는약, 무좀약, 연고튜브, 스테로이드연고, 후시딘, 마데카솔, 물파스, 안연고, 여드름약, 버물리, 연고제
      안약 | Eye drops | 인공눈물, 점안액
      흡입기 | Inhaler | 천식흡입기, 코스프레이, 나잘스프레이, 비강스프레이, 비염스프레이
      소독약 | Antiseptic | 빨간약, 과산화수소, 포비돈, 요오드
      동물용 의약품 | Pet medicine | 강아지약, 구충제
      좌약 | Suppository | 질정, 관장약
      한약 | Herbal medicine | 환약, 탕약, 우황청심환, 공진단, 경옥고
      약물 패치 | Medicated patch | 금연패치, 멀미패치
    `,
  },
  {
    method: 'mercury',
    items: `
      수은 체온계 | Mercury thermometer | 수은온도계, 유리체온계, 수은, 수은스위치, 수은함유제품, 온도계, 유리온도계
      수은 혈압계 | Mercury blood pressure gauge | 수은기압계
    `,
  },
  {
    method: 'batteryDevice',
    items: `
      전자 체온계 | Digital thermometer | 체온계, 귀체온계, 디지털체온계, 비접촉체온계, 적외선체온계
      전자 혈압계 | Blood pressure monitor | 혈압계
      혈당 측정기 | Glucose meter | 혈당계
      보청기 | Hearing aid | 음성증폭기
      저주파 치료기 | TENS unit | 저주파마사지기, 네블라이저, 네뷸라이저, 산소포화도측정기, 연속혈당측정기, 심박계
    `,
  },
  {
    method: 'hygiene',
    items: `
      마스크 | Face mask | 일회용마스크, KF94, 황사마스크, 면마스크, 방진마스크, 덴탈마스크, 보건용마스크, 마스크필터, 비말마스크
      반창고 | Adhesive bandage | 밴드, 대일밴드, 일회용밴드, 습윤밴드, 듀오덤, 의료용테이프, 밴드에이드, 티눈밴드, 코밴드
      붕대 | Bandage | 거즈, 압박붕대, 알코올솜, 알콜솜, 알콜스왑, 소독솜, 삼각건
      파스 | Used pain relief patch | 동전파스
      성인용 기저귀 | Adult diaper | 요실금패드
    `,
  },
  {
    method: 'general',
    items: `
      영양제 | Dietary supplement | 비타민, 건강기능식품, 건강보조식품, 유산균, 단백질가루, 콜라겐가루, 콜라겐, 오메가3, 다이어트보조제, 홍삼정, 루테인, 칼슘제, 철분제, 마그네슘, 프로폴리스, 효소, 보충제, 밀크씨슬, 비타민제, 홍삼스틱
      자가 검사 키트 | Home test kit | 코로나키트, 자가진단키트, 임신테스트기, 배란테스트기, 임테기, 진단키트, 검사키트, 테스트기, 소변검사지, 소변컵
      약 포장재 | Empty blister pack | 약봉지, 알약포장, 블리스터, 약껍질, PTP, 알약껍질, 약포장지, 알약포장지
      보호대 | Joint brace | 무릎보호대, 복대, 손목보호대, 깁스, 부목, 보조기, 의수, 의족, 석고붕대, 아대
      수액 세트 | IV tubing | 소변줄, 카테터, 장루주머니, 혈당시험지, 수액팩, 링거, 링거줄, 수액백, 소변백, 콧줄, 투석액백
      부항기 | Cupping set | 부항컵, 뜸
      페이스 실드 | Face shield | 보안경, 마스크줄, 방독면, 마스크스트랩, 마스크목걸이
      온수 찜질 주머니 | Hot water bottle | 보온물주머니, 얼음주머니, 유단포
      해열 패치 | Cooling patch | 쿨패치, 온열안대, 스포츠테이프
    `,
  },
  {
    method: 'sharp',
    items:
      '주사기 | Home-use syringe | 주삿바늘, 주사바늘, 인슐린주사기, 채혈침, 펜니들, 란셋, 인슐린펜, 침, 수지침',
  },
  {
    method: 'plasticContainer',
    items:
      '약통 | Empty pill bottle | 영양제통, 플라스틱약병, 물약통, 약병, 투약병, 약케이스, 알약통, 연고통, 안약통',
  },
  {
    method: 'gelPack',
    items: `
      핫팩 | Hand warmer | 손난로, 발열팩, 일회용손난로, 붙이는핫팩
      찜질팩 | Gel compress | 냉찜질팩, 온찜질팩
    `,
  },
  {
    method: 'bulkyItem',
    items: `
      휠체어 | Wheelchair | 수동휠체어
      목발 | Crutches
      보행 보조기 | Walking frame | 실버카, 성인용보행기, 노인보행기
      이동식 변기 | Commode chair | 환자용변기, 변기의자
      의료기기 | Home medical equipment | 의료기, 온열치료기
    `,
  },
  { method: 'electricVehicle', items: '전동 휠체어 | Power wheelchair | 전동스쿠터, 의료용스쿠터' },
  { method: 'heavyItem', items: '반신욕기 | Home sauna | 건식사우나, 사우나기, 좌훈기' },
  {
    method: 'pressurizedCan',
    items: '스프레이 파스 | Pain relief spray | 뿌리는파스, 산소캔, 선스프레이',
  },
  { method: 'plasticFilm', items: '비닐 약봉지 | Empty medicine sachet | 약포지, 홍삼스틱봉지' },
  {
    method: 'mixedMaterial',
    items: `
      청진기 | Stethoscope | 약절단기, 코세척기, 코세정기
      자세 교정 용품 | Posture aid | 자세교정밴드, 발가락교정기, 목견인기
      구급함 | First aid box | 구급상자, 구급약통
      환자용 소변통 | Urinal bottle | 소변통, 간이변기
    `,
  },
  {
    method: 'bulkyItem',
    conditions: ['fitsInBag'],
    items: '자세 교정 의자 | Posture seat | 커블체어, 허리받침대',
  },
  { method: 'chemical', items: '의료용 소독액 | Disinfectant concentrate | 포르말린, 크레졸' },
];
