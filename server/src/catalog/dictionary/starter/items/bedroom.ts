import type { ItemGroup } from './item-group.ts';

export const BEDROOM_ITEMS: ItemGroup[] = [
  {
    method: 'bed',
    saleCategory: 'bed',
    items: `
      침대 | Bed | 침대세트
      싱글 침대 | Single bed | 슈퍼싱글침대 | 침대
      더블 침대 | Double bed | 퀸침대, 킹침대 | 침대
      수납 침대 | Storage bed | 서랍침대 | 침대
      침대 프레임 | Bed frame | 침대틀, 침대받침대, 침대받침, 침대깔판, 매트리스받침대, 침대프래임, 침대구조물, 침대갈빗살 | 침대
      침대 헤드 | Headboard | 침대머리, 침대머리판, 헤드보드
      이층 침대 | Bunk bed | 2층침대, 벙커침대, 어린이2층침대
      접이식 침대 | Folding bed | 간이침대, 라꾸라꾸, 라꾸라꾸침대, 접이식간이침대
    `,
  },
  {
    method: 'bed',
    items: `
      매트리스 | Mattress | 침대매트리스, 메트리스, 매트레스, 스프링매트리스, 침대매트, 매트릭스, 침대메트리스, 침대라텍스
      라텍스 매트리스 | Latex mattress | 라텍스, 메모리폼매트리스 | 매트리스
    `,
  },
  {
    method: 'heavyItem',
    saleCategory: 'bed',
    items: `
      돌침대 | Stone bed | 흙침대, 옥침대, 황토침대, 흙돌침대, 돌흙침대, 돌옥황토침대, 온돌침대, 옥돌황토침대
      전동 침대 | Adjustable bed | 모션베드, 의료용침대, 환자용침대, 의료기침대
      마사지 베드 | Massage table | 안마베드, 안마침대, 마사지침대
    `,
  },
  {
    method: 'furniture',
    saleCategory: 'wardrobe',
    items: `
      장롱 | Wardrobe | 장농, 옷장, 이불장, 농, closet
      붙박이장 | Built-in wardrobe | 붙박이옷장
      주니어장 | Child’s wardrobe | 아기옷장, 어린이옷장, 유아용옷장, 주니어옷장, 쥬니어장 | 장롱
      자개장 | Mother-of-pearl wardrobe | 자개농, 삼층장 | 장롱
      시스템 옷장 | Modular wardrobe | 드레스룸장, 시스템장
    `,
  },
  {
    method: 'furniture',
    saleCategory: 'dresser',
    items: `
      서랍장 | Chest of drawers | 옷서랍장, 단스, dresser, drawers
      플라스틱 서랍장 | Plastic drawers | | 서랍장
      화장대 | Dressing table | 경대, vanity, 화장대수납장, 파우더장, 좌식화장대
    `,
  },
  {
    method: 'furniture',
    saleCategory: 'other_furniture',
    items: `
      협탁 | Bedside table | 사이드테이블, 침대협탁, nightstand
      궤짝 | Wooden chest | 반닫이, 뒤주
    `,
  },
  {
    method: 'bulkyItem',
    conditions: ['allMetal'],
    items:
      '행거 | Clothes rack | 헹거, 스탠드옷걸이, 옷걸이행거, 행어, 스탠드형옷걸이, 입식옷걸이, 옷걸이대, 이동식옷걸이',
  },
  {
    method: 'bulkyItem',
    items: `
      비키니 옷장 | Fabric wardrobe | 비키니장, 간이옷장, 비닐옷장, 천옷장, 조립식옷장
      가구 문짝 | Cabinet door | 장롱문짝, 옷장문짝, 싱크대문짝, 붙박이장문짝
    `,
  },
  {
    method: 'bedding',
    items: `
      이불 | Duvet | comforter, quilt, 양모이불, 명주이불, 헌이불, 밍크이불, 누빔이불, 침구세트
      솜이불 | Cotton-filled duvet | 목화솜이불, 겨울이불, 차렵이불 | 이불
      오리털 이불 | Down duvet | 거위털이불, 구스이불 | 이불
      극세사 이불 | Microfiber duvet | | 이불
      요 | Floor mattress | 솜요, 보료, 목화솜요, 이부자리
      토퍼 | Mattress topper | 토퍼매트리스, 매트리스토퍼, 접이식매트리스
      고무 매트 | Rubber mat | 매트, 바닥매트, 코일매트, 의자매트
      침구 | Bedding | 침구류
    `,
  },
  {
    method: 'fabric',
    conditions: ['tooLarge'],
    items: `
      베개 | Pillow | 배게, 베게, 배개, 경추베개, 메밀베개, 목침, 필로우
      라텍스 베개 | Latex pillow | 메모리폼베개 | 베개
      바디필로우 | Body pillow
      목베개 | Neck pillow | 목쿠션
      침대 패드 | Mattress pad | 매트리스커버, 침대커버, 방수커버, 침대스커트, 요커버
      모기장 | Mosquito net | 난방텐트
      솜 | Cotton filling | 충전재, 이불솜
      쿨매트 | Cooling mat | 냉감패드, 젤매트
      이불 보관 가방 | Bedding storage bag | 이불가방, 패브릭수납함, 부직포정리함
      뜨개 소품 | Knitted item | 레이스
    `,
  },
  {
    method: 'fabric',
    conditions: ['wearable', 'tooLarge'],
    items: `
      담요 | Blanket | 무릎담요, 모포, 극세사담요
      홑이불 | Thin summer blanket | 여름이불, 누비이불
      이불 커버 | Duvet cover | 침대시트, bed sheet
      베갯잇 | Pillowcase | 베개커버
    `,
  },
  { method: 'fabric', items: '안대 | Sleep mask | 수면안대' },
  {
    method: 'heatedBedding',
    items: `
      전기장판 | Electric heating mat | 전기매트, 온열매트, 탄소매트, 카본매트, 전기온돌, 전기온돌매트, 전기카펫, 온열시트
      전기담요 | Electric blanket | 전기요
      온수매트 | Heated water mat | 온수장판, 온수매트보일러
      옥매트 | Jade heating mat | 옥장판, 황토매트, 옥돌매트, 황토장판, 숯장판, 자석요
      전기방석 | Heated cushion | 온열방석
    `,
  },
  {
    method: 'metal',
    conditions: ['woodOrSilicone', 'tooLargeToRecycle'],
    items: '옷걸이 | Clothes hanger | 철사옷걸이, 세탁소옷걸이, 바지걸이, 치마걸이',
  },
  { method: 'plasticGoods', items: '플라스틱 옷걸이 | Plastic hanger' },
  {
    method: 'general',
    items: `
      습기 제거제 | Moisture absorber | 제습제, 물먹는하마, 염화칼슘, 제설제, 옷장제습제, 제습봉투
      좀약 | Mothballs | 나프탈렌, 방충제, 방충시트
      귀마개 | Earplugs | 이어플러그
    `,
  },
  {
    method: 'radioactive',
    items: '라돈 침대 | Radon-emitting mattress | 라돈매트리스, 라돈제품, 천연방사성제품',
  },
  {
    method: 'houseware',
    conditions: ['tooLargeToRecycle'],
    items:
      '리빙박스 | Storage box | 수납함, 정리함, 수납박스, 플라스틱상자, 플라스틱박스, 정리박스, 옷정리함, 장난감정리함, 플라스틱서랍',
  },
];
