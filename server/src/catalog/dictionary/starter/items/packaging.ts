import type { ItemGroup } from './item-group.ts';

export const PACKAGING_ITEMS: ItemGroup[] = [
  {
    method: 'cardboard',
    items: `
      종이 상자 | Cardboard box | 택배상자, 택배박스, 박스, 상자, 골판지, 종이박스, 골판지상자, 우체국박스, 포장상자, 포장박스, 가전박스, 골판지박스
      과자 상자 | Snack box | 과자박스, 시리얼상자, 티슈상자, 각티슈, 약상자, 휴지곽, 티슈곽, 비누상자
      피자 상자 | Pizza box | 피자박스
      치킨 상자 | Fried chicken box | 치킨박스
      케이크 상자 | Cake box | 케이크박스, 케익상자
      신발 상자 | Shoe box | 신발박스, 선물상자, 화장품상자
      과일 상자 | Fruit box | 사과상자, 과일박스
      종이 보냉 박스 | Insulated paper box | 보냉박스
      도넛 상자 | Bakery box | 햄버거상자, 빵상자, 라면박스, 세제상자, 커피상자, 치약상자
      맥주 상자 | Drink multipack box | 음료박스, 멀티팩종이, 아이스크림상자, 선물세트상자
    `,
  },
  {
    method: 'paper',
    items: `
      쇼핑백 | Paper bag | 종이가방, 종이봉투, 종이쇼핑백, 크라프트봉투, 종이백
      휴지심 | Toilet roll tube | 키친타월심, 랩심, 지관, 지관통, 키친타올심, 테이프심, 종이심, 화장지심, 호일심, 휴지속심, 키친타월속심, 휴지속대
      종이 계란판 | Paper egg tray | 계란판, 달걀판, 난좌, 계란트레이, 달걀트레이, 계란곽, 계란종이판
      포장지 | Wrapping paper | 선물포장지, 크라프트지, 종이완충재
      컵 홀더 | Cup sleeve | 컵슬리브, 컵캐리어, 커피캐리어, 음료캐리어, 종이홀더
      담뱃갑 | Cigarette pack | 담배갑
      밀가루 포대 | Paper sack | 종이포대, 종이쌀포대, 빵봉투
      펄프 완충재 | Molded pulp | 펄프몰드, 종이트레이, 벌집완충재
    `,
  },
  {
    method: 'carton',
    items: `
      우유팩 | Milk carton | 우유갑, 종이팩, 우유곽, 살균팩, 우유, 종이우유팩, 일반팩, 딸기우유팩, 초코우유팩
      멸균팩 | Aseptic carton | 두유팩, 주스팩, 테트라팩, 소주팩, 음료팩, 두유, 멸균우유, 두유곽, 쥬스팩
      생크림 팩 | Cream carton | 요거트팩, 육수팩용기, 종이생수팩, 요구르트팩
    `,
  },
  {
    method: 'paperCup',
    items: `
      종이컵 | Paper cup | 일회용종이컵, 자판기컵, 종이소주컵
      종이 용기 | Paper food container | 종이도시락, 종이접시, 종이그릇
      위생 봉투컵 | Flat paper cup | 봉투컵, 꼬깔컵, 생수컵
      컵라면 종이 용기 | Paper noodle cup | 컵밥용기, 종이컵라면
      아이스크림 컵 | Ice cream tub | 아이스크림통, 아이스크림용기, 팝콘통
    `,
  },
  {
    method: 'treatedPaper',
    items: `
      택배 송장 | Shipping label | 운송장, 송장, 택배스티커, 바코드스티커
      종이 빨대 | Paper straw
      햄버거 포장지 | Food wrapper | 기름묻은종이, 오염된종이
      금박지 | Foil paper | 껌종이, 은박종이, 알루미늄코팅지
      감자칩 통 | Chip tube | 프링글스통, 프링글스
    `,
  },
  {
    method: 'clearBottle',
    items:
      '페트병 | PET bottle | 투명페트병, 생수병, 음료수병, 패트병, 무색페트병, PET병, plastic bottle, 생수, 이온음료병, 탄산음료병, 주스병, 페트, PET, 펫트병, 삼다수병, 투명페트, 생수페트병, PET용기',
  },
  {
    method: 'plasticContainer',
    items: `
      유색 페트병 | Colored PET bottle | 맥주페트병, 막걸리병, 막걸리통, 막걸리, 갈색페트병, 유색페트, 맥주피처
      플라스틱 용기 | Plastic container | 플라스틱, 플라스틱통, 플라스틱병
      배달 용기 | Takeout container | 일회용기, 포장용기, 도시락용기, 일회용도시락, 죽용기, 일회용용기, 일회용접시, 일회용그릇, 편의점도시락, 햇반
      일회용 컵 | Disposable plastic cup | 플라스틱컵, 테이크아웃컵, 커피컵, 투명컵, 카페일회용컵, 얼음컵
      요구르트병 | Yogurt bottle | 야쿠르트병, 요거트통, 요플레통, 요구르트용기, 요구르트, 야쿠르트, 요플레, 요거트컵, 요구르트통, 요플레용기
      두부 용기 | Tofu tub | 두부팩, 두부통, 두부곽, 두부포장재
      과일 포장 용기 | Fruit clamshell | 딸기팩, 플라스틱트레이, 플라스틱계란판, 과일팩, 과일용기, 방울토마토팩, 계란포장용기, 과일트레이
      소스 통 | Sauce bottle | 케첩통, 마요네즈통, 케찹통, 물엿통, 간장통, 마요네즈용기, 케첩용기, 소스용기, 드레싱통, 시럽통, 머스타드통, 초장통, 간장병, 소금통, 설탕통, 참기름통
      고추장 통 | Paste tub | 된장통, 쌈장통
      식용유 통 | Cooking oil bottle | 식용유병, 식용유용기
      우유 통 | Plastic milk jug | 플라스틱우유병, 바나나우유, 바나나우유통, 커피우유컵, 컵커피
      꿀 용기 | Honey bottle | 꿀통, 잼통, 땅콩버터통, 꿀튜브
      쭈쭈바 | Ice pop tube | 쭈쭈바용기, 젤리컵, 푸딩컵
      껌 통 | Gum tub | 사탕통, 견과류통, 단백질보충제통, 프로틴통, 과자통, 젤리통, 캔디통
      샐러드 용기 | Salad box | 반찬용기, 초밥용기, 샌드위치케이스, 케이크돔, 김트레이, 과자트레이
      PCR 플라스틱 | Recycled plastic | 재생플라스틱, 바이오플라스틱, HDPE, 합성수지, PP, PE, PS, LDPE, ABS, 폴리에틸렌, 폴리프로필렌, 폴리스티렌, OTHER
      물티슈 캡 | Wipe pack lid | 물티슈통, 면봉통
      즉석밥 용기 | Instant rice bowl | 햇반용기, 햇반그릇
      식초 병 | Vinegar bottle | 맛술병, 액젓통, 올리고당통, 후추통
      죽 포장 용기 | Porridge tub | 국물용기, 소스컵, 빙수용기, 떡볶이용기
      워셔액 통 | Washer fluid bottle | 요소수통, 제습제통, 방향제용기
    `,
  },
  {
    method: 'plasticGoods',
    items: `
      플라스틱 뚜껑 | Plastic cap | 페트병뚜껑, 병뚜껑, 컵뚜껑, 물티슈뚜껑, 스팸뚜껑, 분유통뚜껑, 생수뚜껑, 생수병뚜껑
      CD 케이스 | CD case | DVD케이스, 플라스틱케이스
      피자 세이버 | Pizza saver | 피자삼발이, 피자고정핀
      투명 포장 케이스 | Clear plastic packaging | 블리스터포장, 플라스틱포장재, 장난감캡슐, 뽑기캡슐
      플라스틱 손잡이 | Plastic carry handle | 생수손잡이, 박스손잡이
    `,
  },
  {
    method: 'plasticGoods',
    conditions: ['tooLargeToRecycle'],
    items: '이삿짐 박스 | Plastic moving box | 단프라박스, 우유상자',
  },
  {
    method: 'general',
    items: `
      실리카겔 | Silica gel | 방습제, 건조제, 탈산소제, 김방부제, 방부제, 산소흡수제, 선도유지제, 흡습제
      과일 포장망 | Foam fruit net | 과일망, 과일완충재, 과일포장재, 과일그물망, 팬캡, 과일받침, 과일캡, 배포장재, 과일싸개, 스티로폼과일망
      흡수 패드 | Meat tray pad | 고기패드, 핏물패드, 미트패드, 드립시트
      빵 끈 | Twist tie | 빵클립, 철끈, 칼라타이, 컬러타이, 트위스트타이
      포장 밴드 | Packing strap | 밴딩끈, PP밴드
      껌 | Chewing gum | 풍선껌, 씹던껌
      발포 완충재 | Foam padding | PE폼, 발포지, 스펀지완충재, 옥수수완충재, 은박완충재, EPE, EPP, 폼시트, 은박보냉재, 은박단열재, 은박스티로폼
      일회용 소스 봉지 | Sauce sachet | 일회용케첩, 소스봉지
      케이크 받침 | Cake board | 초밥장식, 머핀컵
      PVC 비닐 | PVC film | PVC, PVC랩, 이불포장가방, 비닐가방, 투명식탁매트
      용기 밀봉 필름 | Peel-off seal | 요거트뚜껑, 컵라면뚜껑, 실링필름, 속뚜껑
      안전 봉투 | Padded envelope | 뽁뽁이봉투, 완충봉투
      사탕 막대 | Lollipop stick | 풍선막대, 과일픽, 케이크토퍼
      비닐 코팅 쇼핑백 | Laminated shopping bag | 코팅쇼핑백, 타포린백, 부직포쇼핑백
      와인 포일 | Wine capsule | 병목비닐
    `,
  },
  {
    method: 'mixedMaterial',
    conditions: ['allMetal', 'allPlastic'],
    items: '커피 캡슐 | Coffee capsule | 캡슐커피, 네스프레소캡슐',
  },
  {
    method: 'smallPlastic',
    items: `
      빨대 | Straw | 플라스틱빨대, 일회용빨대, 주름빨대
      일회용 수저 | Disposable cutlery | 일회용숟가락, 플라스틱숟가락, 일회용포크, 플라스틱포크, 케이크칼, 일회용스푼, 일회용나이프, 빵칼, 요거트스푼
    `,
  },
  {
    method: 'wood',
    items: `
      아이스크림 막대 | Ice cream stick | 나무막대, 커피스틱, 하드막대, 나무스틱, 설압자
      나무 상자 | Wooden crate | 와인상자
    `,
  },
  {
    method: 'plasticFilm',
    items: `
      비닐봉지 | Plastic bag | 비닐, 비닐봉투, 검은봉지, 폐비닐, 위생백, 일회용봉투, 필름류, 비닐류, 비닐백, 비닐팩, 롤백, 크린백, 크린팩, 속비닐, 마트봉투, 비닐쇼핑백, 필름포장재, 봉투
      과자 봉지 | Snack bag | 과자봉투, 빵봉지, 사탕껍질, 아이스크림봉지, 사탕봉지, 젤리봉지, 초콜릿포장지, 과자포장지, 시리얼봉지, 과자껍질, 사탕포장지, 아이스크림포장지, 아이스크림껍질, 빵포장지, 빵비닐
      라면 봉지 | Ramen packet | 라면봉투, 스프봉지, 라면포장지, 스프봉투
      커피믹스 봉지 | Instant coffee stick | 믹스커피봉지, 원두봉투, 커피믹스, 믹스커피, 커피스틱봉지
      에어캡 | Bubble wrap | 뽁뽁이, 완충재, 에어쿠션, 공기완충재, 뾱뾱이, 버블랩, 단열뽁뽁이, 에어팩, 에어캡봉투, 에어백완충재
      지퍼백 | Zipper bag | 지퍼락, 압축팩
      택배 봉투 | Plastic mailer | 택배비닐
      비닐장갑 | Disposable plastic gloves | 위생장갑, 일회용장갑, 일회용비닐장갑
      페트병 라벨 | Bottle label | 라벨, 비닐라벨
      리필 파우치 | Refill pouch | 리필팩, 레토르트파우치, 한약팩, 즙봉지, 음료파우치, 샴푸리필, 세제리필, 리필봉투, 세제리필팩, 파우치팩, 즙파우치, 한약파우치, 한약봉지, 이유식파우치, 리필
      포장 비닐 | Plastic wrapping | 비닐포장재, 세탁소비닐, 우산비닐, 스트레치필름, 김봉지, 포장필름, 김포장지, 옷비닐
      양파망 | Onion net | 채소망, 배추망, 마늘망, 양배추망, 귤망, 양파자루
      물 아이스팩 | Water ice pack | 친환경아이스팩
      냉동식품 봉지 | Frozen food bag | 만두봉지, 식품포장지, 식품포장비닐, 봉지, 삼각김밥포장지
      사료 봉투 | Pet food bag | 사료포대, 쌀봉투, 설탕봉지, 비닐포대
      물티슈 포장지 | Wipe packet | 기저귀포장지, 휴지포장비닐, 마스크포장지, 마스크팩포장지
      은박 봉투 | Foil-lined bag | 은박비닐, 진공포장비닐, 스파우트파우치, OPP봉투
      일회용 식탁보 | Disposable table cover | 비닐식탁보, 김장비닐, 비닐앞치마
      시리얼 속 봉지 | Cereal liner | 견과류봉지, 건어물봉지, 채소봉지, 콩나물봉지, 티백포장지
      치즈 포장 비닐 | Cheese wrapper | 소시지비닐, 햄포장지, 빨대비닐
      꽃 포장 비닐 | Bouquet wrap | 의류포장비닐, 수축필름, 묶음비닐
    `,
  },
  {
    method: 'gelPack',
    items:
      '아이스팩 | Gel ice pack | 젤아이스팩, 보냉제, 보냉팩, 아이스머플러, 넥쿨러, 쿨팩, 아이스조끼, 쿨스카프',
  },
  {
    method: 'styrofoam',
    conditions: ['tooLargeToRecycle'],
    items: `
      스티로폼 | Styrofoam | 스치로폼, 스티로폴, 발포스티렌, 스티로폼완충재, EPS, 발포합성수지, 스치로폴, 스티로폼조각, 스티로폼포장재, 스티로폼판
      스티로폼 상자 | Foam box | 스티로폼박스, 스티로폼아이스박스, 생선상자
    `,
  },
  {
    method: 'styrofoam',
    items: `
      스티로폼 접시 | Foam tray | 스티로폼트레이, 고기트레이, 스티로폼용기, 유색스티로폼용기, 회접시, 과일포장재(스티로폼), 스티로폼난좌, 스티로폼받침
      컵라면 용기 | Foam noodle cup | 컵라면, 사발면용기
    `,
  },
  {
    method: 'glassBottle',
    items: `
      유리병 | Glass bottle | 병, 빈병, 공병, 음료수유리병, 갈색병, 녹색병, 유리용기병, 우유유리병
      와인병 | Wine bottle | 양주병, 위스키병, 술병, 샴페인병, 정종병, 사케병, 청주병
      드링크병 | Tonic bottle | 박카스병, 비타민음료병, 유리약병
      잼 병 | Glass jar | 소스병, 꿀병, 참기름병, 양념병, 유자차병, 피클병, 이유식병, 젓갈병, 들기름병, 기름병, 잼유리병
      향수병 | Perfume bottle | 화장품유리병, 디퓨저병, 앰플병, 스킨병, 에센스병, 매니큐어병, 화장품병, 로션병
      주스 유리병 | Glass juice bottle | 탄산수병, 올리브유병, 커피병, 전통주병
    `,
  },
  {
    method: 'depositBottle',
    items: `
      소주병 | Soju bottle
      맥주병 | Beer bottle
      청량음료 병 | Glass soda bottle | 콜라병, 사이다병
    `,
  },
  {
    method: 'can',
    items: `
      음료수 캔 | Drink can | 캔, 알루미늄캔, 맥주캔, 콜라캔, 커피캔, 음료캔, 캔커피, 캔맥주, 캔음료, 탄산음료캔, 금속캔, 스틸캔, 빈캔, 폐캔, 사이다캔, 주스캔
      통조림 캔 | Food can | 참치캔, 깡통, 철캔, 스팸캔, 통조림, 사료캔, 애완동물음식캔, 황도캔, 꽁치캔, 옥수수캔, 골뱅이캔, 햄캔, 과일캔, 고양이캔, 간식캔
      분유통 | Formula tin | 분유캔
      틴 케이스 | Cookie tin | 쿠키통, 철제상자, 식용유캔, 쿠키캔, 과자캔, 참기름캔, 사각캔, 양철통
      알루미늄 용기 | Foil tray | 은박접시, 은박용기, 은박도시락
      금속 병뚜껑 | Metal cap | 캔뚜껑, 철뚜껑, 왕관뚜껑, 맥주병뚜껑, 소주병뚜껑, 유리병뚜껑, 잼뚜껑, 캔고리, 캔꼭지, 통조림뚜껑
      분말 캔 | Powder tin | 차통, 커피통, 올리브유캔, 사탕캔
    `,
  },
  {
    method: 'houseware',
    items: `
      빈 용기 | Empty container | 용기, 케이스, 빈통, 통
      뚜껑 | Lid | 마개
    `,
  },
  {
    method: 'pressurizedCan',
    items:
      '스프레이 페인트 캔 | Spray paint can | 락카스프레이, 방청윤활제, 먼지제거스프레이, 방수스프레이, 휘핑크림캔',
  },
  {
    method: 'houseware',
    conditions: ['tooLargeToRecycle'],
    items: '맥주 케그 | Beer keg | 생맥주통, 담금주통',
  },
  { method: 'ceramic', items: '도자기 술병 | Ceramic liquor bottle | 도자기병, 유백색병' },
  { method: 'dryIce', items: '드라이아이스 | Dry ice' },
];
