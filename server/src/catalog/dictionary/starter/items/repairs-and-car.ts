import type { ItemGroup } from './item-group.ts';

export const REPAIRS_AND_CAR_ITEMS: ItemGroup[] = [
  {
    method: 'fixture',
    items: `
      문짝 | Door | 문, 방문, 방문짝, 현관문, 강화문, 중문, 유리문, 통유리문, 거실문, 미닫이문, 대문, 방화문, 욕실문
      문틀 | Door frame
      창문 | Window | 유리창, 창문짝, 목재창문, 샤시창문, 이중창
      창틀 | Window frame | 창문틀, 새시, 샷시, 샤시
      방충망 | Window screen | 방범창, 현관방충망, 모기장문
      장판 | Vinyl flooring | 비닐장판, 바닥장판, 모노륨, 장판지
      보일러 | Boiler | 가스보일러, 기름보일러, 연탄보일러, 보일러기, 온수보일러
      온수기 | Water heater | 전기온수기, 순간온수기, 가스온수기
      기름 탱크 | Oil tank | 보일러기름탱크, 보일러기름통, 보일러통, 보일러탱크, 기름통
      물탱크 | Water tank | 저수조, FRP탱크
      정화조 | Septic tank | 정화조통
      간판 | Signboard | 입간판, 광고판, 돌출간판, 광고용간판, 풍선간판, 에어풍선, 배너거치대
      전기 패널 | Underfloor heating panel | 전기판넬, 난방필름
      합판 | Plywood | MDF, 판자, 나무판자, 널빤지, 나무합판, 파티클보드, 베니어판, 송판
      목재 | Lumber | 폐목재, 각목, 나무, 원목, 통나무, 방부목, 각재
      팔레트 | Pallet | 파렛트, 파레트, 빠레트
      대리석 상판 | Stone countertop | 대리석, 인조대리석, 씽크대대리석상판, 화강암, 석재
      단열 스티로폼 | Foam insulation board | 건축용스티로폼, 스티로폼단열재
      흡음재 | Acoustic panel | 방음재, 방음판, 방음부스
      폴리카보네이트 판 | Plastic roofing sheet | 렉산, 썬라이트, 차양
      자바라 | Accordion door | 홀딩도어, 접이식문
      싱크대 상판 | Kitchen worktop | 씽크대상판, 개수대상판
    `,
  },
  {
    method: 'debris',
    items: `
      공사 폐기물 | Renovation waste | 건축폐기물, 인테리어폐기물, 공사장생활폐기물, 건설폐기물, 폐자재, 건축자재, 건축폐자재, 철거폐기물, 리모델링폐기물, 집수리폐기물
      콘크리트 | Concrete | 폐콘크리트, 시멘트, 몰탈, 모르타르, 아스콘, 아스팔트, 시멘트가루, 백시멘트, 레미탈, 시멘트조각, 대리석조각
      벽돌 | Brick | 폐벽돌, 시멘트블록, 보도블록, 폐블록, 콘크리트블록, 적벽돌, 내화벽돌, 파벽돌, 경계석, 벽돌조각, 적벽돌조각, 경량블록
      타일 | Tile | 폐타일, 욕실타일, 타일조각
      기와 | Roof tile | 기왓장, 아스팔트슁글, 지붕재
    `,
  },
  {
    method: 'debris',
    conditions: ['singlePiece'],
    items: `
      단열재 | Insulation | 아이소핑크, 유리섬유, 우레탄폼, 보온재, 유리솜, 글라스울, 암면, 미네랄울
      마루 | Wood flooring | 강화마루, 데코타일, 바닥재, 데크, 강마루, 원목마루, 마룻바닥, 마루판
      몰딩 | Molding | 걸레받이
      샌드위치 패널 | Sandwich panel | 샌드위치판넬
      방수 시트 | Waterproofing membrane | 방수지, 루핑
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
      못 | Nails | 나사, 나사못, 볼트, 너트, 피스, 피스못, 콘크리트못, 리벳, 앙카, 타카핀, 시멘트못, 철못, 고리나사
      철사 | Wire | 철망, 구리선, 철조망, 와이어, 분재철사
      망치 | Hammer | 장도리, 해머, 함마, 빠루, 쇠지레
      드라이버 | Screwdriver
      펜치 | Pliers | 니퍼, 뺀찌, 플라이어, 롱노즈, 와이어스트리퍼, 절단기
      스패너 | Wrench | 렌치, 몽키스패너, 육각렌치, 복스알, 라쳇, 소켓렌치, 파이프렌치
      공구 | Hand tools | 공구류, 수공구, 바이스, 클램프, 흙손, 연장, 쇠줄, 유압잭, 자키, 작키, 리벳건, 압착기
      자물쇠 | Padlock | 열쇠, key, 자물통, 번호자물쇠, 걸쇠, 보조키, 도어가드
      문고리 | Door handle | 문손잡이, 경첩, 도어클로저, 가구손잡이, 서랍레일, 도어체인
      수도꼭지 | Faucet | 수전, 밸브
      고철 | Scrap metal | 쇠붙이, 철근, 쇠파이프, 철판, 비철금속, 알루미늄, 스테인리스, 놋쇠, 구리, 황동, 철, 쇠, 양은, 함석, 아연, 금속, 쇳조각, 철사망, 베어링, 톱니바퀴
      쇠사슬 | Chain | 체인, 스프링, 용수철, 스노우체인, 스노체인
      연결관 | Pipe fitting | 배관부속, 연통, 동파이프, 브래킷, 꺾쇠, 와셔
      자전거 부품 | Bicycle parts | 자전거체인, 자전거자물쇠, 자전거바구니, 자전거휠, 흙받이, 짐받이, 킥스탠드, 자전거페달, 자전거벨
    `,
  },
  {
    method: 'sharp',
    conditions: ['allMetal'],
    items: '톱 | Saw | 톱날, 쇠톱, 끌, 대패, 드릴비트, 드릴날, 실톱',
  },
  {
    method: 'batteryDevice',
    items:
      '전동 드릴 | Power drill | 전동공구, 드릴, 전동드라이버, 그라인더, 전기톱, 전동샌더, 샌더, 직소기, 원형톱, 임팩드릴, 전동대패, 전동가위, 전기드릴',
  },
  {
    method: 'electronicAccessory',
    items: `
      글루건 | Glue gun | 인두, 납땜기, 열풍기
      전등 스위치 | Light switch | 스위치, 안정기, 차단기, 변압기, 온도조절기, 누전차단기, 도란스, 인버터, 조광기, 조절기
      화재 감지기 | Smoke alarm | 화재경보기, 가스경보기, 일산화탄소경보기, 감지기, 경보기, 가스차단기
    `,
  },
  {
    method: 'mixedMaterial',
    items: `
      줄자 | Tape measure | 수평계, 수평자, 수준기, 캘리퍼스, 먹통
      와이퍼 | Wiper blade | 자동차와이퍼, 와이퍼고무, 윈도브러시, 와이퍼블레이드
      자전거 펌프 | Bicycle pump | 공기주입기, 에어펌프, 풍선펌프, 손펌프, 발펌프
      퓨즈 | Fuse | 전구소켓, 소켓
      세차 용품 | Car wash tools | 세차스펀지, 세차솔, 성에제거기
      고무망치 | Mallet | 나무망치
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
      사포 | Sandpaper | 샌드페이퍼, 빼빠, 연마지, 사포블록
      문풍지 | Weather strip | 틈막이
      케이블 타이 | Cable tie
      실리콘 실란트 | Cured sealant | 코킹제, 실리콘건, 실란트, 퍼티, 메꾸미, 줄눈보수제, 칼블럭, 실리콘노즐
    `,
  },
  {
    method: 'chemical',
    items: `
      페인트 | Paint | 폐페인트, 수성페인트, 유성페인트, 래커, 락카, 바니시, 니스, 오일스테인, 스테인, 에나멜, 방수페인트, 목재방부제, 방수제, 페인트리무버, 도료
      시너 | Paint thinner | 신나, 솔벤트, 유기용제, 메탄올, 벤젠, 톨루엔, 테레빈유, 스티커제거제, 벤진, 희석제
      접착제 | Adhesive | 본드, 순간접착제, 폐접착제, 에폭시, 강력접착제, 록타이트, 타일본드
      광택제 | Polish | 폐광택제, 왁스, 구두약, 자동차왁스, 코팅제, 유리막코팅제, 발수코팅제, 컴파운드, 가구광택제
      부동액 | Antifreeze | 냉각수, 워셔액, 브레이크액, 연료첨가제, 요소수, 유막제거제
      등유 | Kerosene | 휘발유, 경유, 석유, 라이터기름, 파라핀오일, 화이트가솔린, 알코올연료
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
      자동차 배터리 | Car battery | 차량용배터리, 납축전지
      엔진 오일 | Engine oil | 폐유, 윤활유, 폐윤활유, 폐엔진오일, 미션오일, 기어오일, 그리스, 구리스, 폐오일, 기계유
      LPG 가스통 | LPG cylinder | 가스통, 프로판가스통, 헬륨가스통, 산소통
      오일 필터 | Oil filter | 엔진오일통
      오토바이 | Motorcycle | 스쿠터, 이륜차
    `,
  },
  {
    method: 'vehiclePart',
    items: `
      타이어 | Tire | 폐타이어, 자동차타이어, tyre, 승용타이어, 스노타이어
      자동차 휠 | Car wheel | 휠, 타이어휠
      자동차 범퍼 | Car bumper | 범퍼, 자동차부품, 사이드미러, 보닛, 헤드라이트
      루프 박스 | Roof box | 루프캐리어
      자동차 시트 | Vehicle seat | 차량시트
    `,
  },
  {
    method: 'rubber',
    conditions: ['tooLarge'],
    items: `
      자동차 매트 | Car floor mat | 카매트, 차량용매트, 트렁크매트, 차량매트
      자전거 타이어 | Bicycle tire | 자전거튜브, 자전거바퀴
    `,
  },
  {
    method: 'fabric',
    conditions: ['tooLarge'],
    items: `
      자동차 커버 | Car cover | 차량덮개, 시트커버, 핸들커버
      현수막 | Banner | 플래카드, 배너
      포대 | Woven sack | 쌀포대, 마대자루, 자루, 비료포대, 톤백, 시멘트포대, 모래마대
    `,
  },
  { method: 'metal', conditions: ['tooLargeToRecycle'], items: '드럼통 | Steel drum' },
  {
    method: 'mixedMaterial',
    conditions: ['tooLarge'],
    items: `
      안전 삼각대 | Warning triangle | 라바콘, 주차금지표지판, 안전콘
      햇빛 가리개 | Car sunshade | 차량용햇빛가리개, 주차번호판, 선바이저, 썬바이저
      바퀴 | Caster wheel | 캐스터, 자전거안장
    `,
  },
  {
    method: 'fixture',
    conditions: ['fitsInBag'],
    items:
      'PVC 파이프 | PVC pipe | PVC관, 배관, 파이프, PVC배관, 배수호스, 주름관, 전선관, 연통호스',
  },
  {
    method: 'asbestos',
    items: '슬레이트 | Asbestos slate | 석면, 석면슬레이트, 스레트, 폐석면, 석면텍스',
  },
  {
    method: 'debris',
    conditions: ['asbestos', 'singlePiece'],
    items: '석고보드 | Drywall | 텍스, 천장재, plasterboard, 폐석고, 석고텍스, 시멘트보드, 석고판',
  },
];
