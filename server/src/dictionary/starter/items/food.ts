import type { ItemGroup } from './item-group.ts';

export const FOOD_ITEMS: ItemGroup[] = [
  {
    method: 'food',
    items: `
      음식물 쓰레기 | Food scraps | 남은음식, 잔반, 음쓰, 상한음식, leftovers, 음식물류폐기물, 음식물, 유통기한이지난음식, 유통기한지난음식, 음식, 배달음식, 곰팡이핀음식
      밥 | Cooked rice | 찬밥, 누룽지, 죽, 김밥, 볶음밥, 비빔밥, 초밥, 주먹밥
      쌀 | Uncooked rice | 곡물, 잡곡, 보리, 현미, 묵은쌀
      빵 | Bread | 식빵, 케이크, 도넛, 샌드위치, 바게트, 베이글, 머핀, 파이, 토르티야
      떡 | Rice cake | 가래떡, 떡볶이
      국수 | Noodles | 면, 라면, 파스타, 당면, 냉면, 우동, 짜장면, 짬뽕, 칼국수, 쫄면, 소면, 스파게티, 잡채, 수제비
      과자 | Snacks | 쿠키, 시리얼, 비스킷
      초콜릿 | Chocolate | 사탕, 젤리, 엿
      밀가루 | Flour | 부침가루, 전분, 미숫가루, 반죽
      두부 | Tofu | 비지, 묵
      콩 | Beans | 팥, 완두콩, 검은콩, 강낭콩, 녹두, 병아리콩, 낫토
      치즈 | Cheese | 버터, 요거트
      햄 | Ham | 소시지, 베이컨, 어묵, 맛살
      만두 | Dumplings | 냉동식품, 튀김, 부침개
      피자 | Pizza | 햄버거
      국 건더기 | Soup solids | 찌개, 국, 카레
      달걀 | Egg without shell | 계란, 삶은계란, 메추리알
      미역 | Seaweed | 다시마, 김, 해조류, 파래
      버섯 | Mushrooms | 표고버섯, 팽이버섯
      콩나물 | Bean sprouts | 숙주, 나물
      상추 | Lettuce | 깻잎, 양상추, 시금치, 쌈채소, 샐러드
      귤 껍질 | Tangerine peel | 귤, 감귤, 한라봉껍질
      오렌지 껍질 | Orange peel | 오렌지, 자몽껍질, 레몬껍질, 레몬, 유자
      바나나 껍질 | Banana peel | 바나나
      사과 껍질 | Apple peel | 사과, 사과심
      배 껍질 | Pear peel | 배
      포도 껍질 | Grape skins | 포도, 블루베리
      참외 껍질 | Korean melon peel | 참외, 참외씨
      키위 껍질 | Kiwi peel | 키위
      감자 껍질 | Potato peel | 감자, 싹난감자
      고구마 껍질 | Sweet potato peel | 고구마
      당근 | Carrot | 당근껍질, 연근, 우엉
      오이 | Cucumber | 오이껍질, 가지, 애호박
      딸기 | Strawberries | 딸기꼭지
      토마토 | Tomato | 방울토마토
      내장류 | Cooked offal | 곱창, 막창, 순대, 선지
      식품 분말 | Food powder | 가루, 어성초가루, 녹차가루, 콩가루, 들깻가루, 빵가루, 튀김가루, 선식, 코코아가루
      분유 | Milk powder | 단백질보충제, 프로틴, 프림
      설탕 | Sugar | 물엿, 올리고당, 조청
      말린 약초 | Edible herbs | 야관문, 어성초, 쑥, 허브, 바질, 민들레
      인삼 | Ginseng | 수삼, 홍삼, 도라지, 더덕, 마, 토란
      부추 | Chives | 미나리, 쑥갓, 청경채, 케일, 셀러리, 열무, 아욱, 고수
      고사리 | Bracken | 취나물, 냉이, 달래, 두릅, 곤드레, 무말랭이
      비트 | Beet | 콜라비, 아스파라거스, 콜리플라워, 죽순, 마늘종
      말린 과일 | Dried fruit | 건포도, 건과일, 감말랭이, 산딸기, 오디, 복분자, 오미자
      참깨 | Sesame seeds | 들깨, 깨, 해바라기씨, 호박씨, 수박씨, 잣
      오트밀 | Oatmeal | 귀리, 그래놀라, 메밀, 찹쌀, 율무
      이유식 | Baby food | 수프, 푸딩, 아이스크림
      한과 | Korean sweets | 약과, 양갱, 마카롱, 호떡, 와플
      착즙 찌꺼기 | Juice pulp | 과일찌꺼기, 채소찌꺼기
      도토리묵 | Acorn jelly | 곤약, 유부, 청포묵
      천혜향 껍질 | Citrus peel | 레드향껍질, 라임껍질, 유자껍질, 금귤
      엿기름 | Barley malt | 누룩, 이스트
      찐빵 | Steamed bun | 호빵, 붕어빵, 핫도그, 어묵꼬치
      계란말이 | Omelet | 계란찜, 달걀프라이
      통조림 내용물 | Canned food | 참치살, 스팸, 황도
      채소 자투리 | Vegetable trimmings | 브로콜리줄기, 배추겉잎, 채소껍질, 버섯밑동
      톳 | Sea vegetables | 매생이, 미역줄기, 우뭇가사리
      카레 가루 | Curry powder | 짜장가루, 핫케이크가루, 찹쌀가루, 쌀가루, 메밀가루
    `,
  },
  {
    method: 'food',
    conditions: ['hardParts'],
    items: `
      과일 | Fruit | 상한과일, 과일껍질
      채소 | Vegetables | 야채, 브로콜리, 파프리카, 피망
      복숭아 | Peach | 자두, 살구, 망고, 감, 곶감, 망고껍질, 복숭아껍질, 감껍질
      양파 | Peeled onion | 마늘, 대파, 파, 생강, 고추
      고기 | Meat | 소고기, 돼지고기, 닭고기, 치킨, 육류, 살코기
      생선 살 | Fish flesh | 생선, 생선회, 멸치, 생선껍질
      오징어 | Squid | 문어, 낙지, 새우살, 조갯살, 해산물
      견과류 | Shelled nuts | 아몬드, 땅콩, 호두, 밤
      고등어 | Mackerel | 갈치, 꽁치, 삼치, 조기, 굴비, 가자미, 장어
      연어 | Salmon | 참치, 광어, 우럭, 명태, 동태, 대구
      건어물 | Dried fish | 북어, 황태, 쥐포, 진미채, 마른오징어, 육포
      새우 | Shrimp meat | 굴, 전복, 조개, 홍합, 바지락, 꽃게, 멍게, 해삼, 주꾸미
      삼겹살 | Pork belly | 족발, 보쌈, 갈비, 오리고기, 양고기, 닭가슴살, 돈가스
      체리 | Cherries | 매실, 대추, 앵두, 아보카도, 리치
      파인애플 | Pineapple flesh | 석류, 무화과, 용과, 파파야, 모과, 두리안
      옥수수 | Corn kernels | 옥수수알, 팝콘, 뻥튀기
      담금주 건더기 | Fruit from homemade liquor | 매실주건더기, 매실청건더기, 과일청건더기, 술지게미, 건더기
      민물고기 | Freshwater fish | 미꾸라지, 붕어, 송어, 전어, 임연수, 홍어, 아귀
      홍시 | Soft persimmon | 단감
    `,
  },
  {
    method: 'largeFood',
    items: `
      수박 껍질 | Watermelon rind | 수박
      멜론 껍질 | Melon rind | 멜론, 메론껍질
      호박 | Pumpkin | 늙은호박, 단호박, 호박껍질
      배추 | Napa cabbage | 양배추, 배춧잎, 시래기, 우거지
      무 | Radish | 통무, 무껍질, 무청
    `,
  },
  {
    method: 'saltedFood',
    items: `
      김치 | Kimchi | 묵은지, 깍두기, 신김치, 절임배추
      장아찌 | Pickles | 피클, 단무지, 치킨무
      젓갈 | Salted seafood | 새우젓
      반찬 | Side dishes | 밑반찬, 조림
      게장 | Marinated crab | 명란, 장조림
    `,
  },
  {
    method: 'saltyPaste',
    items: `
      된장 | Soybean paste | 쌈장, 청국장, 장류, 메주
      고추장 | Chili paste | 초고추장, 춘장
    `,
  },
  {
    method: 'inedibleScraps',
    items: `
      달걀 껍데기 | Eggshell | 계란껍질, 달걀껍질, 계란껍데기, 메추리알껍질, 알껍데기, 오리알껍질
      닭 뼈 | Chicken bones | 치킨뼈, 오리뼈
      돼지 뼈 | Pork bones | 족발뼈, 감자탕뼈, 등뼈
      소 뼈 | Beef bones | 사골, 갈비뼈, 뼈, 뼈다귀, 동물뼈
      생선 가시 | Fish bones | 생선뼈, 생선머리, 생선비늘
      생선 내장 | Fish guts | 내장, 복어내장, 복어알
      비계 | Animal fat | 돼지비계, 굳은기름, 고기기름
      조개껍데기 | Clam shells | 조개껍질, 바지락껍질, 홍합껍질, 꼬막껍질, 가리비껍질, 패각
      굴 껍데기 | Oyster shells | 굴껍질, 전복껍데기, 소라껍데기, 전복껍질, 소라껍질
      게 껍데기 | Crab shells | 게껍질, 게딱지, 꽃게껍질, 가재껍질, 랍스터껍질, 갑각류껍데기
      새우 껍질 | Shrimp shells | 새우껍데기, 새우머리
      멍게 껍질 | Sea squirt shells | 성게껍질
      복숭아씨 | Peach pit | 자두씨, 살구씨, 과일씨, 체리씨, 매실씨, 핵과류씨
      감 씨 | Persimmon seeds | 대추씨
      아보카도 씨 | Avocado pit | 아보카도껍질, 망고씨
      호두 껍데기 | Walnut shells | 호두껍질, 견과류껍질, 피스타치오껍질, 은행껍질
      밤 껍질 | Chestnut shells | 밤껍데기, 도토리껍질, 밤송이
      땅콩 껍질 | Peanut shells | 땅콩껍데기
      파인애플 껍질 | Pineapple skin | 파인애플꼭지
      코코넛 껍질 | Coconut shell | 두리안껍질, 야자껍질, 망고스틴껍질, 석류껍질
      양파 껍질 | Onion skins
      마늘 껍질 | Garlic skins | 마늘대, 생강껍질
      옥수숫대 | Corn cob | 옥수수대, 옥수수껍질, 옥수수속대, 옥수수수염, 옥수수심
      파 뿌리 | Scallion roots | 대파뿌리, 쪽파뿌리, 미나리뿌리, 채소뿌리
      고추씨 | Chili seeds | 고추꼭지, 고춧대, 고춧가루
      콩깍지 | Bean pods | 콩껍질, 완두콩껍질
      왕겨 | Rice husks | 쌀겨
      포도 줄기 | Grape stems | 포도가지, 과일꼭지
      커피 찌꺼기 | Coffee grounds | 원두찌꺼기, 커피박, 커피가루, 원두
      티백 | Tea bag | 녹차티백, 다시백
      찻잎 | Tea leaves | 차찌꺼기, 녹차찌꺼기, 녹차잎, 홍차잎, 보리차찌꺼기, 허브차찌꺼기
      한약 찌꺼기 | Herbal medicine dregs | 한약재, 한약재찌꺼기
      육수 팩 | Stock bag | 육수용뼈, 월계수잎, 계피, 통후추
      골뱅이 껍데기 | Whelk shells | 다슬기껍질, 우렁이껍질, 키조개껍질, 오징어뼈
      해바라기씨 껍질 | Seed hulls | 호박씨껍질, 잣껍질, 아몬드껍질, 메밀껍질
      죽순 껍질 | Bamboo shoot husks | 연잎, 사탕수수, 리치껍질, 람부탄껍질
      복어 | Pufferfish | 독버섯
    `,
  },
  {
    method: 'sauce',
    items: `
      마요네즈 | Mayonnaise | 드레싱, 머스터드
      케첩 | Ketchup | 케찹, 소스, 파스타소스, 굴소스, 돈가스소스
      잼 | Jam | 꿀, 과일청
      땅콩버터 | Peanut butter | 마가린, 생크림, 크림치즈, 누텔라
    `,
  },
  { method: 'general', items: '소금 | Salt | 조미료, 천일염' },
];
