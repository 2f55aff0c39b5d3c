import type { ItemGroup } from './item-group.ts';

export const KITCHEN_ITEMS: ItemGroup[] = [
  {
    method: 'furniture',
    saleCategory: 'dining_table',
    items: `
      식탁 | Dining table | 주방테이블, 목재식탁, 원목식탁, 식탁세트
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
      레인지대 | Microwave stand | 렌지대, 전자레인지대, 전자렌지대, 전자레인지받침대, 가스레인지대, 가스렌지대, 전자레인지장, 레인지수납장, 렌지장, 밥솥장
    `,
  },
  {
    method: 'bulkyItem',
    items: `
      밥상 | Low dining table | 상, 소반, 접이식밥상, 찻상, 다과상
      교자상 | Large low table | 제사상, 교잣상, 차례상 | 밥상
      쌀통 | Rice bin | 쌀독
      트롤리 | Kitchen cart | 이동식선반, 이동식트레이, 웨건선반
    `,
  },
  {
    method: 'fixture',
    items: `
      싱크대 | Kitchen sink unit | 씽크대, 개수대, 조리대, 싱크대하부장, 씽크대장
      레인지 후드 | Range hood | 렌지후드, 배기후드, 주방후드, 후드, 가스후드, 가스레인지후드, 가스렌지후드
    `,
  },
  {
    method: 'fuelAppliance',
    conditions: ['allMetal'],
    items: `
      가스레인지 | Gas stove | 가스렌지, 가스쿡탑
      가스 오븐 | Gas oven | 가스오븐레인지, 가스오븐렌지, 가스오븐랜지
    `,
  },
  {
    method: 'metal',
    conditions: ['ceramicOrGlass'],
    items: `
      냄비 | Pot | 스테인리스냄비, 양은냄비, 스텐냄비, 곰솥, 들통, saucepan, 법랑냄비, 편수냄비, 양수냄비, 전골냄비, 밀크팬, 삶통, 빨래삶통, 삼숙이, 스튜팟, 솥단지
      프라이팬 | Frying pan | 후라이팬, 웍, 궁중팬, 코팅팬, 후라이펜, 프라이펜, 계란말이팬, 무쇠팬, 주물팬, 그리들
      주전자 | Kettle | 양은주전자
      압력솥 | Pressure cooker | 압력밥솥, 압력냄비
      무쇠솥 | Cast-iron pot | 가마솥, 솥, 주물냄비, 더치오븐, 솥뚜껑, 내솥, 밥솥내솥
      찜기 | Steamer pot | 찜통, 찜솥, 삼발이
      스테인리스 그릇 | Stainless steel bowl | 스텐그릇, 양푼, 쇠그릇, 금속그릇, 스텐컵, 스텐볼, 스뎅그릇, 양은그릇, 법랑그릇, 법랑컵, 법랑, 시에라컵, 스텐반찬통
      놋그릇 | Brassware | 유기, 유기그릇, 놋수저, 방짜유기, 요강
      불판 | Grill pan | 석쇠, 고기불판, 그릴팬
    `,
  },
  {
    method: 'mixedMaterial',
    conditions: ['allMetal', 'allPlastic'],
    items: `
      보온병 | Vacuum flask | 보온도시락, thermos, 마호병, 죽통
      후추 그라인더 | Pepper mill | 핸드밀
    `,
  },
  {
    method: 'plasticContainer',
    conditions: ['ceramicOrGlass'],
    items: `
      밀폐 용기 | Food storage container | 반찬통, 락앤락, 플라스틱반찬통, 타파웨어, 보관용기, 찬합, 찬통
      김치통 | Kimchi container
      도시락통 | Lunch box | 도시락, 양은도시락
      물병 | Water bottle | 물통, 플라스틱물병, 쉐이커, 보틀, 물주머니, 피처
      양념통 | Spice container | 조미료통
    `,
  },
  {
    method: 'plasticGoods',
    items: `
      바가지 | Plastic scoop | 물바가지
      플라스틱 그릇 | Plastic bowl | 플라스틱접시
      플라스틱 도마 | Plastic cutting board | | 도마
    `,
  },
  {
    method: 'wood',
    items: `
      나무젓가락 | Wooden chopsticks | 일회용젓가락
      나무 그릇 | Wooden bowl | 목기, 제기, 나무수저, 나무숟가락, 나무도시락, 나무접시, 우드볼, 발우, 옻칠그릇
      밀대 | Rolling pin | 홍두깨, 절굿공이, 절구공이, 방망이
      김발 | Bamboo rolling mat
      대바구니 | Wicker basket | 라탄바구니, 대나무바구니, 과일바구니, 복조리, 광주리, 대소쿠리, 왕골바구니
      다식판 | Wooden mold | 떡살, 키, 함지박
      대나무 찜기 | Bamboo steamer | 편백찜기, 차선
    `,
  },
  {
    method: 'sharp',
    items: `
      칼 | Knife | 식칼, 부엌칼, 과도, 주방칼, 세라믹칼, 회칼, 중식도, 식도, 맥가이버칼, 주머니칼, 작두, 빵나이프, 스테이크칼
      이쑤시개 | Toothpick | 요지
      믹서기 칼날 | Blender blade
    `,
  },
  {
    method: 'ceramic',
    items: `
      뚝배기 | Earthenware pot | 돌솥, 도자기냄비, 뚝배기뚜껑
      숫돌 | Whetstone | 칼갈이
      내열 냄비 | Ceramic cookware | 내열도자기, 내열그릇, 오븐용기, 시루
    `,
  },
  {
    method: 'bulkyItem',
    conditions: ['broken'],
    items: '항아리 | Earthenware jar | 장독, 옹기, 독, 단지, 김칫독, 김치독, 장독대, 장독뚜껑',
  },
  {
    method: 'glassware',
    items: `
      유리컵 | Drinking glass | 유리잔, 소주잔, 맥주잔, 양주잔, 글라스, 위스키잔, 샴페인잔, 크리스털컵, 크리스탈컵
      와인잔 | Wine glass | 크리스탈잔, 크리스탈
      유리 그릇 | Glass dish | 유리접시
      내열유리 용기 | Heat-resistant glassware | 내열유리, 유리반찬통, 유리밀폐용기, 글라스락, 내열식기, 유리냄비, 파이렉스, 유리용기, 유리주전자, 유리포트, 유리물병, 유리도마, 커피서버, 유리젖병
      깨진 유리 | Broken glass | 유리조각, 깨진병, 깨진컵, 파유리, 거울조각, 깨진거울, 유리파편, 깨진유리병
      전자레인지 회전판 | Microwave turntable
    `,
  },
  {
    method: 'rubber',
    items: `
      고무장갑 | Rubber gloves | 설거지장갑, 라텍스장갑, 니트릴장갑
      수세미 | Dish scrubber | 아크릴수세미, 수세미망, 망사수세미, 천연수세미
      스펀지 | Sponge | 스폰지, 매직블럭, 멜라민스펀지, 매직스펀지, 매직블록
      실리콘 조리도구 | Silicone utensil | 실리콘, 실리콘주걱, 실리콘용기, 실리콘뚜껑, 실리콘빨대, 실리콘매트, 실리콘몰드, 실리콘지퍼백, 실리콘도마, 실리콘장갑, 실리콘찜기
      고무 패킹 | Rubber seal | 고무마개, 가스켓, 고무, 패킹, 오링, 바킹, 실리콘패킹
      고무줄 | Rubber band | 고무밴드
    `,
  },
  {
    method: 'general',
    items: `
      철수세미 | Steel wool | 쇠수세미
      멜라민 그릇 | Melamine dish | 멜라민식기
      알루미늄 포일 | Aluminum foil | 호일, 은박지, 쿠킹호일, 알루미늄호일, 포일, 쿠킹포일, 은박호일, 호일받침
      랩 | Cling film | 비닐랩, 주방랩, 식품포장랩, plastic wrap, 밀랍랩, 크린랩, 매직랩
      코르크 마개 | Cork | 코르크, 와인마개
      정수기 필터 | Water filter cartridge | 브리타필터, 정수필터, 필터카트리지
      싱크대 거름망 | Sink strainer net | 배수구망
      생분해 식기 | Bioplastic tableware | 옥수수식기, 생분해플라스틱, 생분해비닐, 생분해봉투, PLA, 대나무식기
      봉지 클립 | Bag clip | 밀봉클립, 봉지집게
      선반 시트 | Shelf liner | 냉장고매트, 서랍매트, 싱크대시트
      식탁 매트 | Placemat | 테이블매트, 드라잉매트
    `,
  },
  {
    method: 'treatedPaper',
    items: `
      종이 포일 | Baking paper | 종이호일, 유산지, 기름종이, 에어프라이어종이, 베이킹페이퍼, 테프론시트, 찜시트, 기름흡수지, 흡유지
      키친타월 | Paper towel | 키친타올, 핸드타월, 종이타월
      커피 필터 | Coffee filter | 여과지, 드립백
      냅킨 | Napkin
    `,
  },
  {
    method: 'fabric',
    items: `
      행주 | Dishcloth | 면보, 키친크로스, 면포, 삼베보, 거름천, 티타월
      오븐 장갑 | Oven mitt | 주방장갑
      보냉백 | Cooler bag | 보냉가방, 은박보냉백, 보온가방, 쿨러백, 보온백, 도시락가방, 아이스백
    `,
  },
  {
    method: 'cookingOil',
    items:
      '식용유 | Cooking oil | 폐식용유, 튀김기름, 기름, 올리브유, 참기름, 들기름, 콩기름, 카놀라유, 포도씨유, 폐기름, 해바라기유, 고추기름, 코코넛오일, 올리브오일, 아보카도오일, 현미유, 옥수수유',
  },
  {
    method: 'houseware',
    items: `
      숟가락 | Spoon | 수저, 스푼, 티스푼
      젓가락 | Chopsticks | 쇠젓가락
      포크 | Fork
      국자 | Ladle | 건지기
      뒤집개 | Spatula | 뒤지개
      집게 | Tongs | 주방집게, 얼음집게
      거품기 | Whisk
      체 | Sieve | 채망, 거름망, 뜰채, 채반, 뜰망, 체망, 밀가루체
      병따개 | Bottle opener | 오프너, 와인오프너, 캔따개, 코르크따개, 따개, 와인따개
      베이킹 틀 | Baking pan | 빵틀, 오븐팬, 쿠키틀, 케이크틀
      수저통 | Cutlery holder
      쟁반 | Tray | 트레이, 오봉, 플래터
      식판 | Meal tray
      계량컵 | Measuring cup | 계량스푼
      깔때기 | Funnel | 깔대기
      소쿠리 | Colander | 플라스틱소쿠리
      얼음틀 | Ice cube tray | 아이스트레이, 얼음트레이
      텀블러 | Tumbler | 보온컵
      야채 탈수기 | Salad spinner | 채소탈수기
      조리 도구 | Cooking utensil | 주방도구, 주방용품, 매셔, 마늘다지기, 레몬즙짜개
      커피 드리퍼 | Coffee dripper | 모카포트, 드립포트, 차거름망, 티스트레이너
      양식 나이프 | Table knife | 버터나이프, 나이프, 커트러리
      칼꽂이 | Knife holder | 도마꽂이, 접시꽂이, 컵걸이, 냄비정리대, 칼집
      믹싱 볼 | Mixing bowl | 설거지통, 쌀함박
      강판 | Grater | 그레이터, 치즈강판
      스쿱 | Scoop | 아이스크림스쿱, 화채스쿱, 얼음삽
      칵테일 셰이커 | Cocktail shaker | 지거, 머들러, 아이스버킷
      고기 망치 | Meat tenderizer | 호두까기, 누르개
      모양틀 | Food mold | 주먹밥틀, 김밥틀, 계란틀, 초콜릿몰드, 몰드
      다회용 빨대 | Reusable straw | 스테인리스빨대, 스텐빨대
      다회용 컵 | Reusable cup | 리유저블컵, 물컵
      음식 덮개 | Food cover | 전자레인지덮개, 기름튐방지망, 밥상보
      위생 도마 | Hygienic cutting board | 항균도마
      계란 보관함 | Fridge organizer | 냉장고정리함, 냉장고트레이, 에그트레이
      반합 | Mess tin | 수통, 힙플라스크
      찜망 | Steamer basket | 찜판
      버터 케이스 | Butter dish | 잡곡통, 시리얼통, 오일병
      냄비 손잡이 | Pot handle | 탈착손잡이
      국자 받침 | Spoon rest | 조리도구통, 뚜껑거치대
      워터 저그 | Drink dispenser | 음료디스펜서
      프렌치 프레스 | French press | 탬퍼, 스팀피처, 핸드드립세트
      와인 스토퍼 | Wine stopper | 디캔터, 와인랙
      달고나 세트 | Candy-making kit | 호떡누르개, 붕어빵틀, 와플팬
      생선 비늘 제거기 | Fish scaler | 씨제거기, 게포크
      식힘망 | Cooling rack | 튀김망, 건지개
      누름판 | Pickle press | 누름독, 김치누름이
    `,
  },
  {
    method: 'houseware',
    conditions: ['tooLargeToRecycle'],
    items: '식기 건조대 | Dish rack | 설거지건조대, 그릇건조대',
  },
  {
    method: 'wood',
    conditions: ['allPlastic', 'allMetal'],
    items: `
      주걱 | Rice paddle | 밥주걱, 나무주걱
      도마 | Cutting board | 나무도마, 플레이팅보드
      냄비 받침 | Trivet | 컵받침, 코스터, 돌솥받침, 뚝배기받침, 코르크매트
    `,
  },
  {
    method: 'sharp',
    conditions: ['allMetal'],
    items: `
      채칼 | Vegetable slicer | 감자칼, 필러
      가위 | Scissors | 주방가위, 핑킹가위, 쪽가위
      꼬치 | Skewer | 꼬챙이, 산적꽂이, 나무꼬치, 대나무꼬치, 꼬지, 어묵꼬치
    `,
  },
  {
    method: 'metal',
    items: `
      후드 필터 | Range hood filter | 레인지후드필터, 가스레인지삼발이, 오븐선반
      휴대용 가스버너 | Portable gas stove | 버너, 부루스타, 휴대용가스레인지
    `,
  },
  {
    method: 'mixedMaterial',
    conditions: ['allMetal', 'allPlastic', 'powered'],
    items: `
      슬라이서 | Slicer | 스팸슬라이서, 계란슬라이서, 치즈슬라이서, 피자커터, 사과커터
      수동 다지기 | Manual chopper | 야채다지기
      짤주머니 | Piping bag | 깍지, 요리붓
      빨대 솔 | Bottle brush | 젖병솔, 병솔, 텀블러솔
    `,
  },
  { method: 'flammable', conditions: ['allMetal'], items: '가스 토치 | Gas torch | 토치, 점화기' },
  {
    method: 'glassware',
    conditions: ['allMetal'],
    items: '유리 냄비 뚜껑 | Glass pot lid | 냄비뚜껑, 유리뚜껑',
  },
  {
    method: 'ceramic',
    conditions: ['allMetal', 'allPlastic', 'woodOrSilicone'],
    items: `
      그릇 | Ceramic bowl | 사기그릇, 도자기그릇, 밥그릇, 식기, 깨진그릇, dishes, 국그릇, 대접, 사발, 본차이나, 도기, 질그릇, 코렐, 밥공기
      접시 | Plate | 도자기접시, 사기접시
      머그컵 | Mug | 머그잔, 컵, 도자기컵, 찻잔, 커피잔, cup
      절구 | Mortar | 맷돌, 돌절구, 누름돌, 돌판, 돌불판
      찻주전자 | Teapot | 티포트, 다기, 다관
      종지 | Sauce dish | 수저받침, 술잔
    `,
  },
];
