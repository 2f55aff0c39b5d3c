import type { ItemGroup } from './item-group.ts';

export const CLOTHING_ITEMS: ItemGroup[] = [
  {
    method: 'clothes',
    items: `
      헌 옷 | Clothes | 옷, 의류, 폐의류, clothing, 옷가지, 헌옷가지, 구제옷, 겉옷
      티셔츠 | T-shirt | 반팔티, 면티, 맨투맨, 후드티, 반팔, 긴팔, 폴라티, 목폴라, 카라티, 터틀넥
      셔츠 | Shirt | 와이셔츠, 남방, 블라우스
      바지 | Trousers | 반바지, 면바지, 슬랙스, pants, 조거팬츠, 팬츠, 몸빼
      청바지 | Jeans | 데님
      치마 | Skirt | 스커트, 치마바지
      원피스 | Dress | 드레스
      니트 | Sweater | 스웨터, 가디건, 카디건, 풀오버, 볼레로
      코트 | Coat | 외투, 트렌치코트, 망토, 케이프
      재킷 | Jacket | 자켓, 점퍼, 잠바, 바람막이, 블레이저, 야상, 아노락, 청자켓
      패딩 | Padded jacket | 롱패딩, 다운점퍼, 오리털점퍼, 파카, 방한복, 구스다운, 솜옷
      정장 | Suit | 양복, 턱시도, 수트, 슈트, 예복
      조끼 | Vest
      운동복 | Sportswear | 트레이닝복, 츄리닝, 등산복, 레깅스, 체육복, 추리닝, 저지, 져지
      아동복 | Children’s clothes | 아기옷, 유아복, 배냇저고리, 바디슈트, 신생아옷
      잠옷 | Pajamas | 파자마, 홈웨어, 실내복
      가죽 재킷 | Leather jacket | 가죽옷, 가죽자켓, 무스탕
      모피 | Fur coat | 모피코트, 밍크코트
      목도리 | Scarf | 머플러, 스카프, 숄, 스누드, 쁘띠스카프
      모자 | Hat | 야구모자, 비니, cap, 벙거지, 버킷햇, 베레모, 중절모, 털모자, 바라클라바, 페도라, 헌팅캡, 캡모자
      넥타이 | Necktie | tie, 나비넥타이, 보타이
      스키복 | Ski wear | 보드복, 골프웨어, 요가복, 도복, 태권도복
      임부복 | Maternity wear | 수유복
      민소매 | Sleeveless top | 나시, 탱크톱
      플리스 | Fleece | 후리스, 후드집업, 경량패딩
      점프슈트 | Overalls | 멜빵바지, 우주복
    `,
  },
  {
    method: 'reusableGoods',
    conditions: ['wearable'],
    items: `
      가방 | Bag | 핸드백, 숄더백, 가죽가방, handbag, 클러치, 토트백, 힙색, 손가방, 보스턴백, 더플백, 쇼퍼백, 메신저백, 슬링백, 기저귀가방
      배낭 | Backpack | 백팩, 책가방, 등산가방 | 가방
      에코백 | Tote bag | 천가방, 장바구니
    `,
  },
  {
    method: 'mixedMaterial',
    conditions: ['wearable'],
    items: `
      신발 | Shoes | 헌신발, 유아신발, 보행기신발
      운동화 | Sneakers | 스니커즈, 축구화, 러닝화, 런닝화, 농구화, 슬립온, 테니스화, 풋살화, 캔버스화
      구두 | Dress shoes | 하이힐, 가죽신발, 로퍼, 단화, 플랫슈즈, 힐, 펌프스
      등산화 | Hiking boots | 안전화, 작업화, 트레킹화, 군화, 전투화, 워커
      부츠 | Boots | 어그부츠, 털신, 방한화, 어그
      샌들 | Sandals | 샌달
      벨트 | Belt | 허리띠, 혁대
      지갑 | Wallet | 카드지갑, 동전지갑, 여권케이스, 명함지갑, 머니클립, 키케이스, 통장케이스
      화장품 파우치 | Cosmetic pouch | 파우치, 세면가방
      노트북 가방 | Laptop bag | 서류가방, 노트북파우치, 카메라가방, 크로스백, 신발주머니
      아쿠아슈즈 | Water shoes | 발레슈즈, 골프화, 볼링화
    `,
  },
  {
    method: 'fabric',
    conditions: ['wearable'],
    items: `
      양말 | Socks | 수면양말, 덧신, 발목양말, 니삭스, 레그워머, 발가락양말, 페이크삭스
      장갑 | Gloves | 털장갑, 가죽장갑, 손모아장갑, 벙어리장갑
      한복 | Hanbok | 두루마기, 저고리, 마고자, 생활한복, 개량한복, 상복, 수의
      내복 | Thermal underwear | 내의, 히트텍, 발열내의
      손수건 | Handkerchief | 반다나, 행커치프
      귀도리 | Earmuffs | 넥워머, 토시, 팔토시, 쿨토시, 두건
      웨딩드레스 | Wedding dress | 무대의상, 코스튬
      교복 | School uniform | 유니폼, 단체복
      밀짚모자 | Straw hat | 라탄모자, 선캡, 썬캡
      보정 속옷 | Shapewear | 거들, 브라패드, 니플패치
      멜빵 | Suspenders | 서스펜더
    `,
  },
  {
    method: 'fabric',
    items: `
      속옷 | Underwear | 팬티, 러닝셔츠, 드로즈, 속바지, 속치마, 슬립, 메리야스, 캐미솔, 코르셋
      브래지어 | Bra | 브라
      스타킹 | Stockings | 타이츠, 압박스타킹, 판타롱
      수영복 | Swimsuit | 래시가드, 잠수복, 웻슈트
      작업복 | Work clothes | 방진복, 가운, 실험복, 조리복, 환자복, 방호복, 위생복, 가슴장화
      앞치마 | Apron | 에이프런
      보자기 | Wrapping cloth | 복주머니, 주머니
      자투리 천 | Fabric scraps | 천, 원단, 헝겊, 섬유, 옷감, 광목, 삼베, 모시, 망사, 폐섬유
      부직포 | Non-woven fabric | 부직포가방, 옷커버, 더스트백
      안경닦이 | Lens cloth | 안경천
      군복 | Military uniform | 전투복
      구두 닦는 천 | Polishing cloth | 융, 세차타월
      와펜 | Fabric patch | 어깨패드, 완장
    `,
  },
  {
    method: 'rubber',
    items: `
      슬리퍼 | Slippers | 실내화, 욕실화, 크록스, 쪼리, 지비츠, 젤리슈즈, 나막신, 짚신, 뮬, 블로퍼
      장화 | Rubber boots | 레인부츠, 고무신, 고무장화
      깔창 | Insole | 신발깔창, 인솔, 뒤꿈치패드, 구두굽
    `,
  },
  {
    method: 'general',
    items: `
      우비 | Raincoat | 비옷, 우의, 레인코트, 판초
      가발 | Wig | 붙임머리, 헤어피스, 가발망
      신발끈 | Shoelace | 운동화끈
      가죽 | Leather scraps | 인조가죽, 가죽제품
      옷 태그 | Clothing tag | 가격표, 택, 케어라벨
      벨크로 | Hook-and-loop tape | 찍찍이
    `,
  },
  {
    method: 'mixedMaterial',
    items: `
      안경 | Glasses | 안경테, 안경알, 안경렌즈, 돋보기안경, 뿔테, 도수안경, 안경줄, 코받침
      선글라스 | Sunglasses | 썬글라스, 클립온
      머리끈 | Hair tie | 곱창밴드, 헤어망, 머리망, 헤어끈, 헤어슈슈
      지퍼 | Zipper | 자크
      학사모 | Graduation cap | 학사가운
      덧버선 | Indoor slippers | 버선, 거실화, 털실내화
    `,
  },
  {
    method: 'mixedMaterial',
    conditions: ['batteryInside'],
    items: '손목시계 | Wristwatch | watch, 회중시계',
  },
  {
    method: 'smallPlastic',
    items: `
      단추 | Button | 똑딱단추
      구둣주걱 | Shoehorn | 구두주걱, 신발주걱
    `,
  },
  {
    method: 'bulkyItem',
    items: `
      여행 가방 | Suitcase | 캐리어, 여행용가방, 트렁크, 여행용캐리어, luggage, 이민가방 | 가방
      스키 가방 | Ski bag | 보드가방, 스키백 | 가방
    `,
  },
  {
    method: 'mixedMaterial',
    conditions: ['allMetal', 'allPlastic'],
    items: `
      액세서리 | Costume jewelry | 악세사리, 귀걸이, 목걸이, 반지, 팔찌, 브로치, 악세서리, 발찌, 피어싱, 귀고리, 장신구, 노리개, 펜던트, 코사지, 뱅글, 초커, 이어커프
      머리핀 | Hair clip | 헤어핀, 집게핀, 실핀, 비녀, 똑딱핀, 헤어집게, 뒤꽂이, 유핀
      머리띠 | Headband | 헤어밴드, 머리밴드, 세안밴드
      안경집 | Glasses case | 안경케이스, 선글라스케이스
      열쇠고리 | Key ring | 키링
      보석함 | Jewelry box
      시곗줄 | Watch strap | 시계줄, 워치스트랩, 시계스트랩
    `,
  },
  {
    method: 'houseware',
    items: `
      슈트리 | Shoe tree | 슈키퍼, 부츠키퍼, 슈즈랙
      넥타이핀 | Tie clip | 커프스, 버클
    `,
  },
];
