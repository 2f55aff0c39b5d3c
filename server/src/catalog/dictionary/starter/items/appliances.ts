import type { ItemGroup } from './item-group.ts';

export const APPLIANCES_ITEMS: ItemGroup[] = [
  {
    method: 'largeAppliance',
    saleCategory: 'refrigerator',
    items: `
      냉장고 | Refrigerator | fridge
      양문형 냉장고 | Side-by-side refrigerator | | 냉장고
      소형 냉장고 | Mini fridge | 미니냉장고 | 냉장고
      냉동고 | Freezer
      업소용 냉장고 | Commercial refrigerator | 음료수냉장고, 영업용냉장고, 냉장쇼케이스, 쇼케이스냉장고
      와인 냉장고 | Wine cooler | 와인셀러
    `,
  },
  {
    method: 'largeAppliance',
    saleCategory: 'kimchi_refrigerator',
    items: '김치냉장고 | Kimchi refrigerator | 딤채, 김냉, kimchi fridge',
  },
  {
    method: 'largeAppliance',
    saleCategory: 'washing_machine',
    items: `
      세탁기 | Washing machine | 통돌이, washer, 워시타워
      드럼 세탁기 | Front-loading washer | | 세탁기
    `,
  },
  {
    method: 'largeAppliance',
    saleCategory: 'dryer',
    items: '의류 건조기 | Clothes dryer | 건조기, 빨래건조기, 세탁건조기, tumble dryer',
  },
  {
    method: 'largeAppliance',
    saleCategory: 'television',
    items: `
      텔레비전 | Television | TV, 티비, 티브이, 텔레비젼, 테레비, LCDTV, LEDTV, PDP, 스마트TV, 스탠바이미
      브라운관 TV | CRT television | 브라운관텔레비전 | 텔레비전
    `,
  },
  {
    method: 'installedAppliance',
    saleCategory: 'television',
    items: '벽걸이 TV | Wall-mounted TV | 벽걸이티비 | 텔레비전',
  },
  {
    method: 'largeAppliance',
    saleCategory: 'microwave',
    items: '전자레인지 | Microwave | 전자렌지, microwave oven',
  },
  {
    method: 'installedAppliance',
    saleCategory: 'air_conditioner',
    items: `
      에어컨 | Air conditioner | 에어콘, 에어컨디셔너, 냉방기, 냉난방기, aircon, 냉난방기기, 시스템에어컨, 천장형에어컨
      벽걸이 에어컨 | Wall-mounted air conditioner | | 에어컨
      스탠드 에어컨 | Floor-standing air conditioner | | 에어컨
      창문형 에어컨 | Window air conditioner | 이동식에어컨 | 에어컨
      에어컨 실외기 | Outdoor air conditioner unit | 실외기, 에어콘실외기
    `,
  },
  {
    method: 'installedAppliance',
    saleCategory: 'other_appliance',
    items: `
      식기세척기 | Dishwasher | 식세기
      정수기 | Water purifier | 냉온정수기, 전기정수기, 이온수기, 얼음정수기
    `,
  },
  { method: 'installedAppliance', items: '태양광 패널 | Solar panel | 태양광폐패널, 태양광모듈' },
  {
    method: 'largeAppliance',
    saleCategory: 'other_appliance',
    items: `
      의류 관리기 | Steam closet | 스타일러, 에어드레서
      탈수기 | Spin dryer | 짤순이
      공기청정기 | Air purifier | 공청기
      제습기 | Dehumidifier
      전기 오븐 | Electric oven | 오븐, 전기오븐레인지, 광파오븐, 전기오븐렌지, 오븐렌지, 오븐레인지, 오븐기, 스팀오븐
      식기 건조기 | Dish dryer | 식기살균기
      냉온수기 | Water dispenser | 생수기
      복사기 | Photocopier | 전자복사기, copier
      러닝머신 | Treadmill | 런닝머신, 트레드밀, 워킹머신
      자동판매기 | Vending machine | 자판기
    `,
  },
  {
    method: 'smallAppliance',
    saleCategory: 'other_appliance',
    items: `
      전기밥솥 | Rice cooker | 밥솥, 밥통, 전기밥통, 전기압력밥솥, 보온밥통, 쿠쿠, 전자밥솥, 전기보온밥솥, 전기압력솥
      청소기 | Vacuum cleaner | 진공청소기, 전기청소기
      에어프라이어 | Air fryer | 에어후라이어, 에어프라이기
      전기레인지 | Electric cooktop | 인덕션, 하이라이트, 전기렌지, 핫플레이트, induction
      커피 머신 | Coffee machine | 커피메이커, 에스프레소머신, 캡슐커피머신, 커피추출기, 커피메이트
      음식물 처리기 | Food waste processor | 음식물건조기, 음식물분쇄기, 미생물처리기, 디스포저
      재봉틀 | Sewing machine | 미싱, 전기재봉틀
    `,
  },
  {
    method: 'smallAppliance',
    items: `
      선풍기 | Electric fan | fan, 스탠드선풍기, 타워팬, 벽걸이선풍기
      서큘레이터 | Air circulator | 써큘레이터, 에어서큘레이터
      냉풍기 | Evaporative cooler
      가습기 | Humidifier | 에어워셔
      전기난로 | Electric heater | 전기히터, 히터, 전기스토브, 라디에이터, 전열기, 온열히터, 컨벡터, 라지에이터, 할로겐히터, 카본히터, 전기벽난로
      온풍기 | Fan heater | 팬히터, 전기온풍기
      환풍기 | Extractor fan
      다리미 | Iron | 전기다리미, 스팀다리미
      스팀 청소기 | Steam mop | 물걸레청소기 | 청소기
      믹서기 | Blender | 믹서, 블렌더, 핸드블렌더, 분쇄기, 도깨비방망이, 블랜더, 핸드블랜더, 믹써기
      녹즙기 | Juicer | 착즙기, 원액기, 주서기, 쥬서기, 휴롬
      전기 주전자 | Electric kettle | 전기포트, 커피포트, 무선주전자, 분유포트, 무선포트, 온수포트, 전기티포트
      토스터 | Toaster | 토스터기, 토스트기, 토스터오븐
      전기 그릴 | Electric grill | 전기프라이팬, 전기후라이팬, 전자후라이팬, 전기팬
      전기 냄비 | Electric pot | 멀티쿠커, 슬로우쿠커, 전기찜기, 전기뚝배기, 인스턴트팟, 전기쿠커, 쿠커, 죽제조기
      튀김기 | Deep fryer | 전기튀김기
      와플 메이커 | Waffle maker | 와플기계, 샌드위치메이커, 와플기, 파니니그릴
      제빵기 | Bread maker
      반죽기 | Stand mixer | 전동거품기, 핸드믹서
      약탕기 | Herb boiler | 홍삼제조기, 중탕기, 전기약탕관, 오쿠
      요구르트 제조기 | Yogurt maker | 요거트메이커, 두유제조기
      식품 건조기 | Food dehydrator | 과일건조기
      빙수기 | Ice shaver
      제빙기 | Ice maker
      진공 포장기 | Vacuum sealer
      커피 그라인더 | Electric coffee grinder | 원두분쇄기
      탄산수 제조기 | Soda maker
      온장고 | Warming cabinet
      화장품 냉장고 | Cosmetics fridge | 차량용냉장고, 화장품용냉장고
      비데 | Electric bidet | 전기비데, 휴대용비데
      연수기 | Water softener
      족욕기 | Foot spa | 좌욕기
      안마기 | Massager | 마사지기, 발마사지기, 어깨안마기, 안마매트, 마사지쿠션, 공기압마사지기, 마사지기계, 맛사지기
      신발 건조기 | Shoe dryer
      살균기 | UV sterilizer | 소독기, 젖병소독기, 자외선소독기
      전기스탠드 | Lamp | 스탠드, 스탠드조명, 책상스탠드, 장스탠드, desk lamp, 스텐드, 램프, 플로어램프, 탁상조명, LED스탠드
      해충 퇴치기 | Bug zapper | 포충기, 전기모기향, 훈증기
      창문 로봇 청소기 | Window cleaning robot | 침구청소기, 욕실청소기, 차량용청소기
      고압 세척기 | Pressure washer | 초음파세척기, 세척기
      전동 다지기 | Food processor | 푸드프로세서, 다지기, 전동채칼, 고기슬라이서
      간식 메이커 | Snack maker | 팝콘기계, 솜사탕기계, 아이스크림메이커, 제면기, 타코야키기계
      분유 제조기 | Formula maker | 이유식제조기, 보틀워머, 젖병세척기
      우유 거품기 | Milk frother | 컵워머, 전동와인오프너
      식물 재배기 | Indoor garden appliance | 식물등, 콩나물재배기
      발 난로 | Foot warmer | 풋워머, 온열기, 적외선조사기
      에그 쿠커 | Egg cooker | 계란찜기, 라면포트, 수비드머신
      전기 화로 | Electric roaster | 생선구이기, 커피로스터, 전기고구마구이기
      전기 도시락 | Electric lunch box | 보온고, 전기보온포트
      정미기 | Rice polisher | 가정용도정기, 진공쌀통
      수건 건조기 | Towel warmer | 바디드라이어, 핸드드라이어
      산소 발생기 | Oxygen concentrator | 양압기, 음이온발생기
      의류 스티머 | Garment steamer | 스티머, 핸디스티머
      미니 세탁기 | Mini washer | 아기세탁기, 소형세탁기 | 세탁기
      미니 오븐 | Toaster oven | 오븐토스터
      맥주 제조기 | Home brewing machine | 티메이커, 수소수제조기
      전기 건조대 | Heated drying rack | 전기빨래건조대, 이불건조기
      전동 커튼 | Curtain motor | 전동블라인드모터
      전기 펌프 | Electric pump | 수중펌프, 양수기, 배수펌프, 가압펌프
      공기 압축기 | Air compressor | 컴프레서, 콤프레샤, 콤프레셔
      용접기 | Welder
      전기 삶통 | Laundry boiler | 빨래삶는기계, 행주살균기, 도마살균기, 수저살균기
      파라핀 베스 | Paraffin bath | 왁스워머, 스팀기, 페이스스티머
    `,
  },
  {
    method: 'electronicAccessory',
    items: `
      헤어드라이어 | Hair dryer | 드라이기, 헤어드라이기, 드라이어
      고데기 | Hair iron | 매직기, 헤어아이론, 에어랩, 헤어스타일러, 속눈썹고데기
      전기 찜질기 | Electric heating pad | 찜질기, 전기찜질팩
      칫솔 살균기 | Toothbrush sterilizer
      장식 전구 | String lights | 트리전구, 줄조명, 크리스마스전구
      확성기 | Megaphone | 메가폰
      USB 가습기 | USB humidifier | 미니가습기, USB선풍기, 탁상용선풍기
      스마트 플러그 | Smart plug | 멀티어댑터, 돼지코, 타이머콘센트
      차량용 전자기기 | Car electronics | 시거잭, 차량용충전기, 차량용공기청정기, 카오디오
      독서등 | Reading light | 북라이트, 자전거라이트
    `,
  },
  {
    method: 'batteryDevice',
    saleCategory: 'other_appliance',
    items: `
      로봇 청소기 | Robot vacuum | | 청소기
      무선 청소기 | Cordless vacuum | 핸디청소기 | 청소기
    `,
  },
  {
    method: 'batteryDevice',
    items: `
      휴대용 선풍기 | Handheld fan | 손선풍기, 손풍기, 미니선풍기, 넥밴드선풍기
      전기면도기 | Electric shaver | 전동면도기, 전기제모기
      이발기 | Hair clipper | 바리깡, 제모기, 코털제거기, 코털정리기, 트리머
      전동 칫솔 | Electric toothbrush | 음파칫솔
      구강 세정기 | Water flosser | 워터픽
      피부 관리기 | Beauty device | LED마스크, 미용기기, 진동클렌저, 두피관리기, 관리기, 갈바닉
      마사지 건 | Massage gun
      보풀 제거기 | Lint shaver
      전기 모기채 | Electric fly swatter | 전기파리채, 전자모기채
      손전등 | Flashlight | 후레쉬, 플래시, 랜턴, 헤드랜턴, 플래쉬, 후레시, 캠핑랜턴, 작업등
      무드등 | Night light | 수면등, 센서등, 취침등, 수유등
      충전식 손난로 | Rechargeable hand warmer | 전기손난로, USB손난로
      전자담배 | E-cigarette | 전담, vape, 아이코스, 궐련형전자담배, 전자담배기기
      체중계 | Bathroom scale | 전자체중계, 체지방계, 디지털체중계, 인바디
      전자저울 | Kitchen scale | 저울, 주방저울
      디지털 도어록 | Digital door lock | 도어락, 도어록, 전자도어락, 번호키
      전자시계 | Digital clock | LED시계, 타이머
      온습도계 | Digital hygrometer | 습도계, 디지털온도계, 전자온도계, 요리용온도계, 탕온계
      눈 마사지기 | Eye massager | 목마사지기, 두피마사지기, 손마사지기, 종아리마사지기
      네일 램프 | Nail lamp | 젤램프, 네일드릴, 전동각질제거기
      자동 손 세정기 | Automatic soap dispenser | 센서휴지통
      전동 연필깎이 | Electric pencil sharpener | 전동지우개
      전동 에어 펌프 | Electric air pump | 에어건, 송풍기
      전동 콧물 흡입기 | Electric nasal aspirator | 베이비모니터, 백색소음기
      발열 조끼 | Heated vest | 발열장갑, 발열깔창, 선풍기조끼
      음주 측정기 | Handheld meter | 미세먼지측정기, 염도계, 당도계, 멀티미터, 측정기, 전기계량기
      배터리 충전기 | Battery charger | 건전지충전기
      파워뱅크 | Portable power station | 점프스타터, UPS, 무정전전원장치
      전동 청소솔 | Electric scrubber | 전동물걸레, 전동스크러버
      레이저 측정기 | Laser measure | 레이저레벨기, 금속탐지기
      LED 운동화 | Light-up shoes | 불빛신발, LED목걸이, LED머리띠
      멜로디 카드 | Musical card | 전자호루라기, 호신용경보기
      즉석카메라 | Instant camera | 일회용카메라, 폴라로이드카메라
      태양광 정원등 | Solar garden light | 태양광조명, 태양광충전기
    `,
  },
  {
    method: 'general',
    items: `
      공기청정기 필터 | Air purifier filter | 헤파필터, 필터, 에어컨필터, 가습기필터, 에어필터, 캐빈필터, 에어클리너, 탈취필터, 건조기필터
      청소기 먼지 봉투 | Vacuum bag | 먼지봉투, 청소기필터
    `,
  },
  {
    method: 'bulkyItem',
    conditions: ['fitsInBag'],
    items: '기계식 체중계 | Mechanical scale | 체중계(기계식), 아날로그체중계, 바늘저울',
  },
  {
    method: 'houseware',
    items:
      '가전 부속품 | Appliance part | 선풍기망, 냉장고선반, 냉장고서랍, 에어프라이어바스켓, 청소기헤드, 청소기노즐, 청소기먼지통, 믹서기컵, 선풍기부품',
  },
];
