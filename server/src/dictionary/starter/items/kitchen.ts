import type { ItemGroup } from './item-group.ts';

export const KITCHEN_ITEMS: ItemGroup[] = [
  {
    method: 'furniture',
    saleCategory: 'dining_table',
    items: `
      식탁 | Dining table | 주방테이블
      아일랜드 식탁 | Kitchen island | 홈바
    `,
  },
  {
    method: 'heavyItem',
    saleCategory: 'dining_table',
    items: '대리석 식탁 | Marble dining table | 돌식탁, 세라믹식탁',
  },
  {
    method: 'furniture',
    saleCategory: 'other_furniture',
    items: `
      찬장 | Kitchen cupboard | 주방수납장, 싱크찬장, 씽크찬장, 싱크대찬장, 씽크대찬장, 상부장
      레인지대 | Microwave stand | 렌지대, 전자레인지대, 전자렌지대, 전자레인지받침대, 가스레인지대, 가스렌지대
    `,
  },
  {
    method: 'bulkyItem',
    items: `
      밥상 | Low dining table | 상, 소반, 접이식밥상, 찻상, 다과상
      교자상 | Large low table | 제사상 | 밥상
      쌀통 | Rice bin | 쌀독
      트롤리 | Kitchen cart | 이동식선반
    `,
  },
  {
    method: 'fixture',
    items: `
      싱크대 | Kitchen sink unit | 씽크대, 개수대, 조리대
      레인지 후드 | Range hood | 렌지후드, 배기후드, 주방후드, 후드, 가스후드
    `,
  },
  {
    method: 'fuelAppliance',
    conditions: ['allMetal'],
    items: `
      가스레인지 | Gas stove | 가스렌지, 가스쿡탑
      가스 오븐 | Gas oven | 가스오븐레인지, 가스오븐렌지
    `,
  },
  {
    method: 'metal',
    conditions: ['ceramicOrGlass'],
    items: `
      냄비 | Pot | 스테인리스냄비, 양은냄비, 스텐냄비, 곰솥, 들통, saucepan
      프라이팬 | Frying pan | 후라이팬, 웍, 궁중팬, 코팅팬
      주전자 | Kettle | 양은주전자
      압력솥 | Pressure cooker | 압력밥솥, 압력냄비
      무쇠솥 | Cast-iron pot | 가마솥, 솥, 주물냄비
      찜기 | Steamer pot | 찜통, 찜솥, 삼발이
      스테인리스 그릇 | Stainless steel bowl | 스텐그릇, 양푼, 쇠그릇, 금속그릇, 스텐컵
      놋그릇 | Brassware | 유기, 유기그릇
      불판 | Grill pan | 석쇠, 고기불판, 그릴팬
    `,
  },
  {
    method: 'metal',
    conditions: ['woodOrSilicone'],
    items: `
      숟가락 | Spoon | 수저, 스푼, 티스푼
      젓가락 | Chopsticks | 쇠젓가락
      포크 | Fork
      국자 | Ladle
      뒤집개 | Spatula | 뒤지개
      집게 | Tongs | 주방집게
      거품기 | Whisk
      체 | Sieve | 채망, 거름망, 뜰채, 채반
      병따개 | Bottle opener | 오프너, 와인오프너, 캔따개
      베이킹 틀 | Baking pan | 빵틀, 오븐팬, 쿠키틀, 케이크틀
      식기 건조대 | Dish rack | 설거지건조대, 그릇건조대
      수저통 | Cutlery holder
    `,
  },
  {
    method: 'mixedMaterial',
    conditions: ['allMetal', 'allPlastic'],
    items: `
      텀블러 | Tumbler | 보온컵
      보온병 | Vacuum flask | 보온도시락, thermos
      쟁반 | Tray | 트레이
      식판 | Meal tray
      후추 그라인더 | Pepper mill | 핸드밀
      야채 탈수기 | Salad spinner | 채소탈수기
    `,
  },
  {
    method: 'plasticContainer',
    conditions: ['ceramicOrGlass'],
    items: `
      밀폐 용기 | Food storage container | 반찬통, 락앤락, 플라스틱반찬통
      김치통 | Kimchi container
      도시락통 | Lunch box
      물병 | Water bottle | 물통, 플라스틱물병, 쉐이커
      양념통 | Spice container | 조미료통
    `,
  },
  {
    method: 'plasticGoods',
    items: `
      바가지 | Plastic scoop | 물바가지
      소쿠리 | Colander | 플라스틱소쿠리
      얼음틀 | Ice cube tray | 아이스트레이, 얼음트레이
      계량컵 | Measuring cup | 계량스푼
      깔때기 | Funnel | 깔대기
      플라스틱 그릇 | Plastic bowl | 플라스틱접시
      플라스틱 도마 | Plastic cutting board | | 도마
    `,
  },
  {
    method: 'wood',
    conditions: ['allPlastic'],
    items: `
      도마 | Cutting board | 나무도마
      주걱 | Rice paddle | 밥주걱, 나무주걱
    `,
  },
  {
    method: 'wood',
    items: `
      나무젓가락 | Wooden chopsticks | 일회용젓가락
      나무 그릇 | Wooden bowl | 목기, 제기, 나무수저, 나무숟가락
      밀대 | Rolling pin | 홍두깨
      김발 | Bamboo rolling mat
      냄비 받침 | Trivet | 컵받침, 코스터
      대바구니 | Wicker basket | 라탄바구니, 대나무바구니, 과일바구니
    `,
  },
  {
    method: 'sharp',
    items: `
      칼 | Knife | 식칼, 부엌칼, 과도, 주방칼, 세라믹칼
      가위 | Scissors | 주방가위
      채칼 | Vegetable slicer | 감자칼, 필러, 강판
      이쑤시개 | Toothpick
      꼬치 | Skewer | 꼬챙이, 산적꽂이, 나무꼬치
      믹서기 칼날 | Blender blade
    `,
  },
  {
    method: 'ceramic',
    items: `
      그릇 | Ceramic bowl | 사기그릇, 도자기그릇, 밥그릇, 식기, 깨진그릇, dishes
      접시 | Plate | 도자기접시, 사기접시
      머그컵 | Mug | 머그잔, 컵, 도자기컵, 찻잔, 커피잔, cup
      뚝배기 | Earthenware pot | 돌솥, 도자기냄비
      절구 | Mortar | 맷돌, 돌절구
      숫돌 | Whetstone | 칼갈이
    `,
  },
  {
    method: 'bulkyItem',
    conditions: ['broken'],
    items: '항아리 | Earthenware jar | 장독, 옹기, 독, 단지',
  },
  {
    method: 'glassware',
    items: `
      유리컵 | Drinking glass | 유리잔, 소주잔, 맥주잔
      와인잔 | Wine glass | 크리스탈잔, 크리스탈
      유리 그릇 | Glass dish | 유리접시
      내열유리 용기 | Heat-resistant glassware | 내열유리, 유리반찬통, 유리밀폐용기, 글라스락, 내열식기, 유리냄비
      유리 냄비 뚜껑 | Glass pot lid | 냄비뚜껑, 유리뚜껑
      깨진 유리 | Broken glass | 유리조각, 깨진병, 깨진컵
      전자레인지 회전판 | Microwave turntable
    `,
  },
  {
    method: 'rubber',
    items: `
      고무장갑 | Rubber gloves | 설거지장갑, 라텍스장갑, 니트릴장갑
      수세미 | Dish scrubber | 아크릴수세미
      스펀지 | Sponge | 스폰지, 매직블럭, 멜라민스펀지
      실리콘 조리도구 | Silicone utensil | 실리콘, 실리콘주걱, 실리콘용기, 실리콘뚜껑, 실리콘빨대
      고무 패킹 | Rubber seal | 고무마개, 가스켓, 고무
      고무줄 | Rubber band | 고무밴드
    `,
  },
  {
    method: 'general',
    items: `
      철수세미 | Steel wool | 쇠수세미
      멜라민 그릇 | Melamine dish | 멜라민식기
      알루미늄 포일 | Aluminum foil | 호일, 은박지, 쿠킹호일, 알루미늄호일
      랩 | Cling film | 비닐랩, 주방랩, 식품포장랩, plastic wrap
      코르크 마개 | Cork | 코르크, 와인마개
      정수기 필터 | Water filter cartridge | 브리타필터
      싱크대 거름망 | Sink strainer net | 배수구망
    `,
  },
  {
    method: 'treatedPaper',
    items: `
      종이 포일 | Baking paper | 종이호일, 유산지, 기름종이
      키친타월 | Paper towel | 키친타올, 핸드타월, 종이타월
      커피 필터 | Coffee filter | 여과지, 드립백
      냅킨 | Napkin
    `,
  },
  {
    method: 'fabric',
    items: `
      행주 | Dishcloth | 면보
      오븐 장갑 | Oven mitt | 주방장갑
      보냉백 | Cooler bag | 보냉가방, 은박보냉백, 보온가방
    `,
  },
  {
    method: 'cookingOil',
    items: '식용유 | Cooking oil | 폐식용유, 튀김기름, 기름, 올리브유, 참기름, 들기름',
  },
];
