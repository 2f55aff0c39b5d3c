import type { ItemGroup } from './item-group.ts';

export const REPAIRS_AND_CAR_ITEMS: ItemGroup[] = [
  {
    method: 'fixture',
    items: `
      문짝 | Door | 문, 방문, 방문짝, 현관문, 강화문, 중문
      문틀 | Door frame
      창문 | Window | 유리창, 창문짝
      창틀 | Window frame | 창문틀, 새시, 샷시, 샤시
      방충망 | Window screen | 방범창
      장판 | Vinyl flooring | 비닐장판, 바닥장판, 모노륨, 장판지
      보일러 | Boiler | 가스보일러, 기름보일러, 연탄보일러, 보일러기
      온수기 | Water heater | 전기온수기, 순간온수기, 가스온수기
      기름 탱크 | Oil tank | 보일러기름탱크, 보일러기름통, 보일러통, 보일러탱크, 기름통
      물탱크 | Water tank | 저수조
      정화조 | Septic tank | 정화조통
      간판 | Signboard | 입간판, 광고판, 돌출간판, 광고용간판
      전기 패널 | Underfloor heating panel | 전기판넬, 난방필름
      합판 | Plywood | MDF, 판자, 나무판자, 널빤지
      목재 | Lumber | 폐목재, 각목, 나무, 원목, 통나무
      팔레트 | Pallet | 파렛트, 파레트, 빠레트
      대리석 상판 | Stone countertop | 대리석, 인조대리석
      단열 스티로폼 | Foam insulation board | 건축용스티로폼, 스티로폼단열재
      흡음재 | Acoustic panel | 방음재, 방음판, 방음부스
      폴리카보네이트 판 | Plastic roofing sheet | 렉산, 썬라이트, 차양
    `,
  },
  {
    method: 'debris',
    items: `
      공사 폐기물 | Renovation waste | 건축폐기물, 인테리어폐기물, 공사장생활폐기물, 건설폐기물, 폐자재
      콘크리트 | Concrete | 폐콘크리트, 시멘트, 몰탈, 모르타르
      벽돌 | Brick | 폐벽돌, 시멘트블록, 보도블록
      타일 | Tile | 폐타일, 욕실타일
      기와 | Roof tile | 기왓장
    `,
  },
  {
    method: 'debris',
    conditions: ['singlePiece'],
    items: `
      석고보드 | Drywall | 텍스, 천장재, plasterboard
      단열재 | Insulation | 아이소핑크, 유리섬유, 우레탄폼, 보온재
      마루 | Wood flooring | 강화마루, 데코타일, 바닥재, 데크
      몰딩 | Molding | 걸레받이
      샌드위치 패널 | Sandwich panel | 샌드위치판넬
    `,
  },
  {
    method: 'treatedPaper',
    conditions: ['tooLarge', 'renovation'],
    items: '벽지 | Wallpaper | 도배지, 폐벽지, 실크벽지, 단열벽지, 폼블럭',
  },
  {
    method: 'metal',
    items: `
      못 | Nails | 나사, 나사못, 볼트, 너트, 피스
      철사 | Wire | 철망, 구리선
      망치 | Hammer | 장도리
      드라이버 | Screwdriver
      펜치 | Pliers | 니퍼, 뺀찌, 플라이어
      스패너 | Wrench | 렌치, 몽키스패너, 육각렌치
      공구 | Hand tools | 공구류, 수공구
      자물쇠 | Padlock | 열쇠, key
      문고리 | Door handle | 문손잡이, 경첩, 도어클로저
      수도꼭지 | Faucet | 수전, 밸브
      고철 | Scrap metal | 쇠붙이, 철근, 쇠파이프, 철판, 비철금속, 알루미늄, 스테인리스
      쇠사슬 | Chain | 체인, 스프링, 용수철, 스노우체인, 스노체인
      연결관 | Pipe fitting | 배관부속, 연통, 동파이프, 브래킷, 꺾쇠, 와셔
      자전거 부품 | Bicycle parts | 자전거체인, 자전거자물쇠, 페달, 자전거바구니
    `,
  },
  { method: 'sharp', conditions: ['allMetal'], items: '톱 | Saw | 톱날, 쇠톱' },
  {
    method: 'batteryDevice',
    items: '전동 드릴 | Power drill | 전동공구, 드릴, 전동드라이버, 그라인더, 전기톱',
  },
  {
    method: 'electronicAccessory',
    items: `
      글루건 | Glue gun | 인두, 납땜기, 열풍기
      전등 스위치 | Light switch | 스위치, 안정기, 차단기, 변압기
      화재 감지기 | Smoke alarm | 화재경보기, 가스경보기
    `,
  },
  {
    method: 'mixedMaterial',
    items: `
      줄자 | Tape measure | 수평계
      와이퍼 | Wiper blade | 자동차와이퍼
      자전거 펌프 | Bicycle pump | 공기주입기, 에어펌프
    `,
  },
  {
    method: 'reusableGoods',
    conditions: ['allMetal', 'allPlastic'],
    items: '공구함 | Toolbox | 공구상자',
  },
  {
    method: 'general',
    items: `
      사포 | Sandpaper
      문풍지 | Weather strip | 틈막이
      케이블 타이 | Cable tie
      실리콘 실란트 | Cured sealant | 코킹제, 실리콘건
    `,
  },
  {
    method: 'chemical',
    items: `
      페인트 | Paint | 폐페인트, 수성페인트, 유성페인트, 래커, 락카, 바니시, 니스
      시너 | Paint thinner | 신나, 솔벤트, 유기용제
      접착제 | Adhesive | 본드, 순간접착제, 폐접착제, 에폭시
      광택제 | Polish | 폐광택제, 왁스, 구두약, 자동차왁스
      부동액 | Antifreeze | 냉각수, 워셔액, 브레이크액
      등유 | Kerosene | 휘발유, 경유, 석유, 라이터기름
    `,
  },
  {
    method: 'can',
    conditions: ['tooLargeToRecycle'],
    items: '페인트 통 | Empty paint can | 페인트캔, 빈페인트통',
  },
  {
    method: 'takeBack',
    items: `
      자동차 배터리 | Car battery | 차량용배터리, 납축전지, 폐배터리
      엔진 오일 | Engine oil | 폐유, 윤활유, 폐윤활유, 폐엔진오일
      LPG 가스통 | LPG cylinder | 가스통, 프로판가스통, 헬륨가스통, 산소통
      오일 필터 | Oil filter | 엔진오일통
      오토바이 | Motorcycle | 스쿠터, 이륜차
    `,
  },
  {
    method: 'vehiclePart',
    items: `
      타이어 | Tire | 폐타이어, 자동차타이어, tyre
      자동차 휠 | Car wheel | 휠, 타이어휠
      자동차 범퍼 | Car bumper | 범퍼, 자동차부품
      루프 박스 | Roof box | 루프캐리어
    `,
  },
  {
    method: 'rubber',
    conditions: ['tooLarge'],
    items: `
      자동차 매트 | Car floor mat | 카매트, 차량용매트, 트렁크매트
      자전거 타이어 | Bicycle tire | 자전거튜브, 자전거바퀴
    `,
  },
  {
    method: 'fabric',
    conditions: ['tooLarge'],
    items: `
      자동차 커버 | Car cover | 차량덮개, 시트커버, 핸들커버
      현수막 | Banner | 플래카드, 배너
      포대 | Woven sack | 쌀포대, 마대자루, 자루, 비료포대
    `,
  },
  { method: 'metal', conditions: ['tooLargeToRecycle'], items: '드럼통 | Steel drum' },
  {
    method: 'mixedMaterial',
    conditions: ['tooLarge'],
    items: `
      안전 삼각대 | Warning triangle | 라바콘, 주차금지표지판, 안전콘
      햇빛 가리개 | Car sunshade | 차량용햇빛가리개, 주차번호판
      바퀴 | Caster wheel | 캐스터, 자전거안장
    `,
  },
  {
    method: 'fixture',
    conditions: ['fitsInBag'],
    items:
      'PVC 파이프 | PVC pipe | PVC관, 배관, 파이프, PVC배관, 배수호스, 주름관, 전선관, 연통호스',
  },
];
