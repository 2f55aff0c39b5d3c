import type { ItemGroup } from './item-group.ts';

export const CHILDREN_ITEMS: ItemGroup[] = [
  {
    method: 'bulkyItem',
    items: `
      유모차 | Stroller | 유아차, pram, 트라이크
      보행기 | Baby walker | 유아용보행기, 쏘서, 점퍼루
      카시트 | Child car seat | 유아용카시트, 유아카시트, 아기카시트, 차량카시트, 부스터시트
      아기 침대 | Crib | 유아용침대, 유아침대, 아기용침대, 범퍼침대, 어린이침대, 어린이용침대, 아동용침대, 아기범퍼침대
      유아 의자 | High chair | 아기의자, 유아용의자, 하이체어, 아기식탁의자, 유아식탁의자, 유아용식탁의자
      유아 책상 | Child’s desk | 유아용책상, 아기책상, 어린이책상 | 책상
      유아 소파 | Child’s sofa | 유아용소파, 아기쇼파, 유아용쇼파, 아기소파
      바운서 | Baby bouncer | 요람, 흔들침대
      미끄럼틀 | Slide | 유아용미끄럼틀, 유아미끄럼틀, 유아용미끄럼, 정글짐, 시소
      그네 | Swing | 유아용그네, 유아그네, 흔들그네
      흔들 목마 | Rocking horse | 목마, 유아용목마, 흔들말
      유아용 자동차 | Ride-on car | 붕붕카, 푸쉬카, 유아자동차
      안전문 | Baby gate | 유아용안전문, 베이비룸, 안전울타리, 침대가드, 안전펜스
      기저귀 교환대 | Changing table | 기저귀갈이대
      웨건 | Wagon | 왜건, 캠핑웨건
      놀이 텐트 | Play tent | 볼풀, 볼풀장, 놀이집, 인디언텐트, 인디언집
      주방 놀이 세트 | Play kitchen | 대형장난감, 주방놀이, 부엌놀이, 유아용주방놀이, 유아용부엌놀이
    `,
  },
  {
    method: 'electricVehicle',
    items: '유아 전동차 | Electric ride-on car | 유아용전동차, 전동자동차',
  },
  {
    method: 'bulkyItem',
    conditions: ['allPlastic'],
    items: `
      아기 욕조 | Baby bathtub | 유아용욕조, 유아욕조
      유아 변기 | Potty | 유아용변기, 아기변기
    `,
  },
  {
    method: 'bedding',
    items:
      '놀이 매트 | Play mat | 놀이방매트, 유아용놀이매트, 유아매트, 아기매트, 층간소음매트, 퍼즐매트, 유아용매트, 폴더매트, 어린이매트, 롤매트, 범퍼매트',
  },
  {
    method: 'reusableGoods',
    conditions: ['allPlastic', 'batteryInside'],
    items: `
      장난감 | Toy | 완구, 완구류, 플라스틱장난감, 소꿉장난감, 변신로봇, 장난감칼, 기차놀이, 놀잇감, 요술봉, 물놀이장난감, 역할놀이, 병원놀이, 공구놀이
      블록 | Building blocks | 레고, 블럭, lego, 듀플로, 나노블록
      미니카 | Toy car | 장난감자동차
      피규어 | Figurine | 프라모델, 모형, 건담, 미니어처, 피겨
      물총 | Water gun | 장난감총, 비비탄총
      딸랑이 | Rattle | 모빌, 오뚝이
    `,
  },
  {
    method: 'reusableGoods',
    items: `
      인형 | Stuffed toy | 봉제인형, 곰인형, 솜인형, doll, 바비인형, 애착인형, 마론인형, 인형옷, 손인형, 구체관절인형, 키링인형
      나무 장난감 | Wooden toy | 원목교구, 원목장난감, 원목블록, 나무블록, 가베, 도미노
      퍼즐 | Jigsaw puzzle | 직소퍼즐, 큐브, 칠교, 루빅스큐브, 퍼즐조각
      보드게임 | Board game | 화투, 트럼프카드, 윷, 체스, 윷놀이, 장기알, 젠가, 주사위, 마작, 카드게임, 타로카드, 부루마블, 체스판, 루미큐브, 할리갈리, 윷가락, 마술도구
      아기띠 | Baby carrier | 힙시트, 포대기, 슬링, 아기띠워머
      수유 쿠션 | Nursing pillow | 역류방지쿠션
      연 | Kite | 바람개비, 팽이, 요요, 딱지, 공깃돌, 제기차기, 피젯스피너, 공기놀이, 구슬치기, 새총, 만화경, 물풍선, 얼레, 방패연, 가오리연
      가면 | Costume mask | 탈
      자석 교구 | Magnetic toy | 자석블록, 자석칠판, 교구, 맥포머스
      목욕 장난감 | Bath toy | 고무오리, 고무인형
      모형 비행기 | Foam glider | 스티로폼비행기, 고무동력기
    `,
  },
  {
    method: 'batteryDevice',
    items: `
      전동 장난감 | Electronic toy | RC카, 무선조종자동차, 로봇장난감, 전자완구
      사운드북 | Sound book | 세이펜
      유축기 | Breast pump
    `,
  },
  {
    method: 'hygiene',
    items: `
      기저귀 | Diaper | 일회용기저귀, 아기기저귀, nappy, 팬티기저귀, 방수기저귀, 기저귀라이너
      수유 패드 | Nursing pad
    `,
  },
  {
    method: 'plasticContainer',
    conditions: ['ceramicOrGlass', 'woodOrSilicone'],
    items: '젖병 | Baby bottle | 우유병, 빨대컵, 이유식용기, 수유병, 스파우트컵',
  },
  {
    method: 'rubber',
    items: `
      젖꼭지 | Pacifier | 공갈젖꼭지, 쪽쪽이, 치발기, 노리개젖꼭지, 과즙망
      턱받이 | Bib
      스퀴시 | Squishy toy | 말랑이, 팝잇
    `,
  },
  {
    method: 'general',
    items: `
      슬라임 | Slime | 액체괴물, 액괴, 액체슬라임
      점토 | Modeling clay | 클레이, 찰흙, 지점토, 고무찰흙, 플레이도우, 아이클레이, 천사점토, 유토, 클레이도구
      비즈 | Beads | 구슬, 비비탄, 워터비즈, 개구리알, 펄러비즈, 아쿠아비즈
      야광봉 | Glow stick | 야광팔찌, 야광스티커, 야광별
      볼풀 공 | Ball pit balls
      비눗방울 | Bubble toy | 비누방울, 촉감모래, 키네틱샌드, 비눗방울액, 비눗방울총, 버블건
    `,
  },
  {
    method: 'bulkyItem',
    conditions: ['fitsInBag', 'batteryInside'],
    items: '장난감 피아노 | Toy piano | 걸음마보조기, 아기체육관, 러닝홈',
  },
  {
    method: 'houseware',
    items: `
      유아 식기 | Baby tableware | 이유식스푼, 분유케이스, 젖병건조대, 분유스푼, 흡착식판, 교정젓가락, 이유식큐브
      모래놀이 도구 | Sand toys | 소꿉놀이, 모래놀이
    `,
  },
  {
    method: 'fabric',
    conditions: ['wearable'],
    items:
      '속싸개 | Swaddle | 겉싸개, 천기저귀, 가제수건, 스와들, 블랭킷, 수면조끼, 유모차라이너, 유모차커버, 손싸개, 발싸개',
  },
];
