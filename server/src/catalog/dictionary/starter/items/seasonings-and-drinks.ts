import type { ItemGroup } from './item-group.ts';

export const SEASONINGS_AND_DRINKS_ITEMS: ItemGroup[] = [
  {
    method: 'drink',
    items: `
      음료수 | Soft drink | 음료, 콜라, 사이다, 주스, 쥬스, 탄산음료, 탄산수, 이온음료
      건강즙 | Health juice | 양파즙, 배즙, 사과즙, 포도즙, 호박즙, 홍삼즙, 녹즙, 홍삼액, 홍삼진액
      술 | Alcoholic drink | 소주, 맥주, 와인, 양주, 위스키, 담금주, 과실주, 청주, 인삼주, 매실주, 샴페인
      커피 | Coffee drink | 남은커피, 아메리카노, 콜드브루, 밀크티
    `,
  },
  {
    method: 'saltyPaste',
    items: `
      된장 | Soybean paste | 쌈장, 청국장, 장류, 메주, 미소된장, 막장, 강된장, 두반장
      고추장 | Chili paste | 초고추장, 춘장
    `,
  },
  {
    method: 'sauce',
    items: `
      마요네즈 | Mayonnaise | 드레싱, 머스터드, 참치마요, 마요
      케첩 | Ketchup | 케찹, 소스, 파스타소스, 굴소스, 돈가스소스, 겨자, 와사비, 고추냉이, 머스타드, 페스토, 양념, 양념장, 다대기, 케챱, 칠리소스, 데리야끼, 살사, 스리라차, 핫소스
      잼 | Jam | 꿀, 과일청, 딸기잼, 쨈, 유자청, 매실청, 벌꿀, 메이플시럽, 마멀레이드, 콩포트, 도라지청, 생강청
      땅콩버터 | Peanut butter | 마가린, 생크림, 크림치즈, 누텔라, 연유, 휘핑크림, 사워크림, 앙금
    `,
  },
  {
    method: 'general',
    items: `
      소금 | Salt | 조미료, 천일염, 굵은소금, 맛소금, 죽염, 다시다, 미원, 라면스프, 치킨스톡
      향신료 | Spices | 후추, 후춧가루, 후추가루, 팔각, 정향, 산초, 계피스틱, 시나몬스틱
    `,
  },
  {
    method: 'liquidFood',
    items: `
      간장 | Soy sauce | 진간장, 국간장, 양조간장, 쯔유
      식초 | Vinegar | 발사믹, 홍초
      액젓 | Fish sauce | 까나리액젓, 멸치액젓, 참치액
      맛술 | Cooking wine | 미림, 매실액
      국물 | Broth | 라면국물, 김치국물, 김칫국물, 육수, 쌀뜨물, 콩물
      식혜 | Sweet rice drink | 수정과
    `,
  },
];
