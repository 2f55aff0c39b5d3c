import type { ItemGroup } from './item-group.ts';

export const LIVING_ROOM_ITEMS: ItemGroup[] = [
  {
    method: 'seating',
    saleCategory: 'sofa',
    items: `
      소파 | Sofa | 쇼파, couch, 응접세트, 응접셋트, 응접소파, 소파의자, 쇼파의자, 응접의자, 응접용의자, 소파장의자, 쇼파장의자
      가죽 소파 | Leather sofa | | 소파
      패브릭 소파 | Fabric sofa | 천소파 | 소파
      카우치 소파 | Chaise sofa | 카우치, 카우치쇼파, 코너소파, sectional | 소파
      리클라이너 | Recliner | 리클라이너소파, 리클라이너의자, 전동소파 | 소파
      소파베드 | Sofa bed | 쇼파베드, 소파겸용침대, 쇼파겸용침대, 접이식소파, 접이식쇼파 | 소파
    `,
  },
  {
    method: 'seating',
    saleCategory: 'chair',
    items: `
      의자 | Chair | 걸상, 체어, 바체어
      식탁 의자 | Dining chair | 식탁용의자, 식당의자 | 의자
      나무 의자 | Wooden chair | 원목의자 | 의자
      접이식 의자 | Folding chair | 접의자, 간이의자 | 의자
      플라스틱 의자 | Plastic chair | | 의자
      흔들의자 | Rocking chair | | 의자
      안락의자 | Armchair | 암체어 | 의자
      좌식 의자 | Floor chair | 앉은뱅이의자 | 의자
      스툴 | Stool | 보조의자, 바의자, 소파스툴, 소파용스툴, 쇼파스툴, ottoman, 스툴의자, 오토만, 화장대의자
      벤치 | Bench | 장의자, 긴의자
      피아노 의자 | Piano bench | | 의자
      미용 의자 | Salon chair | 미용실의자, 이발의자, 샴푸의자, 미용실샴푸의자
    `,
  },
  {
    method: 'furniture',
    saleCategory: 'other_furniture',
    items: `
      거실장 | TV stand | TV장, 티비장, TV받침대, TV받침, TV다이, 티비다이, TV장식장, TV거실장, TV대, 텔레비전받침대, 텔레비전받침, 텔레비전대, 거실장식장, 티비진열장, TV진열대, 텔레비전장, 텔레비전장식장, 티비받침대
      장식장 | Display cabinet | 진열장, 진열대, 그릇장, 장식대, 쇼케이스, 유리진열장, 유리장식장, 영업용진열장, 와인장
      문갑 | Low chest
      탁자 | Table | 테이블, 원탁, 다탁, 보조탁자
      소파 테이블 | Coffee table | 거실테이블, 거실용탁자, 응접탁자, 응접테이블, 티테이블, 차탁자, 쇼파테이블, 쇼파탁자, 소파탁자, 응접소파테이블 | 탁자
      콘솔 | Console table | 콘솔테이블
      오디오장 | Audio rack | 오디오장식장, 오디오케이스, 오디오받침대, 전축케이스, 전축함
      수납장 | Storage cabinet | 다용도장, 틈새장, 사이드보드, 약장, 교구장
      선반 | Shelving unit | 선반장, 벽선반, 앵글, 철제선반, 렉, rack, 팬트리선반
      공간박스 | Cube shelf | 칼라박스, 컬러박스
      코너장 | Corner cabinet | | 장식장
      CD장 | CD rack | CD장식장, 시디장
      좌탁 | Low table | 좌식탁자, 좌식테이블, 거실좌탁 | 탁자
      카운터 | Counter | 계산대, 안내데스크
      교탁 | Lectern | 강대상, 강연대, 연설대, 학교교탁
      매대 | Sales stand | 행사매대, 가판대
      작업대 | Workbench | 공구대, 제도대, 제도판
    `,
  },
  {
    method: 'heavyItem',
    saleCategory: 'other_appliance',
    items: '안마의자 | Massage chair | 전동안마의자, 전기안마의자, 마사지의자, 바디프랜드',
  },
  {
    method: 'heavyItem',
    items: '돌소파 | Stone sofa | 돌쇼파, 흙소파, 흙쇼파, 돌흙소파, 황토쇼파, 황토소파',
  },
  {
    method: 'bulkyItem',
    items: `
      빈백 | Bean bag | 빈백소파
      병풍 | Folding screen
      괘종시계 | Grandfather clock | 스탠드시계
      블라인드 | Window blind | 버티컬, 롤스크린, 블라인더, 버티칼, 로만쉐이드
      커튼봉 | Curtain rod | 커튼레일, 커텐봉, 커튼지지대
      조명기구 | Light fixture | 전등, 등기구, 거실등, 천장등, 샹들리에, 형광등틀, 형광등기구, 전등틀, 조명, 일반조명, 펜던트조명, 레일조명, 식탁등, 방등, 형광등케이스, 실내조명등기구
      인공 폭포 | Indoor fountain | 실내분수, 물레방아, 분수대
      제기함 | Ancestral rite chest | 목기함
      대형 인형 | Large stuffed toy | 대형곰인형 | 인형
      TV 거치대 | TV mount | TV스탠드, 티비거치대, 벽걸이브라켓
    `,
  },
  {
    method: 'bulkyItem',
    conditions: ['fitsInBag'],
    items: `
      벽시계 | Wall clock | 시계, 벽걸이시계, 뻐꾸기시계
      크리스마스트리 | Christmas tree | 트리, 인조나무
      돗자리 | Straw mat | 대자리, 왕골자리, 대나무자리
      문발 | Bamboo blind | 대나무발, 문가림발, 구슬발
      죽부인 | Bamboo bolster
      발 받침대 | Footrest | 발받침, 디딤대, 스텝스툴
      베드 트레이 | Lap tray | 베드테이블, 노트북테이블
      벽 장식 | Wall decoration | 웰컴보드, 우드사인, 문패, 현판
    `,
  },
  {
    method: 'bedding',
    items: `
      카펫 | Carpet | 카페트, 카펫트, 양탄자, 러그, rug
      커튼 | Curtain | 커텐, 암막커튼, 레이스커튼, 속커튼
    `,
  },
  {
    method: 'fabric',
    conditions: ['tooLarge'],
    items: `
      쿠션 | Cushion | 소파쿠션, 등쿠션, 쇼파쿠션, 쿠션솜, 쿠션커버
      방석 | Floor cushion
      소파 커버 | Sofa cover | 쇼파커버, 소파패드
      발매트 | Door mat | 현관매트, 발판매트, 주방매트
      식탁보 | Tablecloth | 테이블보, 식탁러너, 테이블러너
      태극기 | Flag | 국기, 깃발, 국기봉, 깃대, 만국기
      가림막 | Doorway curtain | 바란스, 태피스트리, 패브릭포스터
      가전 덮개 | Appliance cover | 선풍기커버, 에어컨커버, 세탁기커버, 의자커버, 덮개, 커버, 카바, 안장커버
    `,
  },
  {
    method: 'glassPanel',
    items: `
      거울 | Mirror | 벽거울, 반신거울, 체경
      전신거울 | Full-length mirror | 스탠드거울 | 거울
      판유리 | Glass sheet | 유리, 유리판, 식탁유리, 책상유리, 강화유리, 유리상판
      조명 유리 커버 | Glass light cover | 조명커버, 전등커버, 유리갓
    `,
  },
  {
    method: 'general',
    items: `
      양초 | Candle | 초, 향초, 캔들, 소이캔들, 밀랍초, 심지, 랜턴심지
      향 | Incense | 인센스, 모기향, 모기향매트
      조화 | Artificial flower | 인조꽃, 가짜꽃, 비누꽃, 인조식물, 조화화분
      디퓨저 스틱 | Diffuser reed | 리드스틱, 디퓨저막대, 디퓨저리드, 아로마스틱
      고체 방향제 | Solid air freshener | 방향제, 탈취제, 석고방향제
      풍선 | Balloon | 고무풍선, 은박풍선, 헬륨풍선, 호일풍선
      리본 | Ribbon | 포장끈, 선물끈
      파티 용품 | Party decorations | 가랜드, 고깔모자, 파티커튼, 반짝이, 글리터, 인공눈
      리스 | Wreath | 크리스마스장식, 트리장식, 오너먼트볼, 크리스마스리스, 산타모자
      의자 발 커버 | Chair leg cap | 소음방지패드, 모서리보호대
      생일 초 | Birthday candle | 티라이트, 파라핀양초
      부적 | Paper charm | 부적종이
      창문 필름 | Window film | 암막시트, 단열필름, 썬팅필름
      종이 방향제 | Hanging air freshener | 차량용방향제, 사셰, 포푸리
    `,
  },
  {
    method: 'reusableGoods',
    items: `
      전등갓 | Lampshade | 조명갓
      족자 | Hanging scroll
      부채 | Hand fan | 접부채, 합죽선, 부채살, 부챗살
      오르골 | Music box
    `,
  },
  {
    method: 'mixedMaterial',
    conditions: ['batteryInside'],
    items: '탁상시계 | Desk clock | 알람시계, 자명종',
  },
  {
    method: 'ceramic',
    conditions: ['tooLargeForSack'],
    items: `
      도자기 | Pottery | 도자기류, 사기, ceramics, 사기인형, 도자기인형, 청자, 백자, 유골함
      꽃병 | Vase | 화병
      석고상 | Plaster figure | 석고, 조각상
      재떨이 | Ashtray
    `,
  },
  {
    method: 'glassware',
    items: `
      스노볼 | Snow globe | 스노우볼
      모래시계 | Hourglass
      백열전구 | Incandescent bulb | 백열등, 전구, 꼬마전구, light bulb, 필라멘트전구, 에디슨전구, 크립톤전구, 점등관
      할로겐 전구 | Halogen bulb | 할로겐램프, 할로겐등
      깨진 형광등 | Broken fluorescent lamp
    `,
  },
  {
    method: 'lamp',
    items: `
      형광등 | Fluorescent lamp | 폐형광등, 직관형형광등, 환형형광등, 원형형광등, 조명제품, 폐조명, 형광램프, 형광전구, 자외선램프, 살균램프
      삼파장 전구 | Compact fluorescent bulb | 삼파장램프, 콤팩트형형광등, 안정기내장형램프
      LED 전구 | LED bulb | 엘이디전구, LED램프, LED등, LED형광등, LED조명, LED전등
      수은등 | Mercury vapor lamp | 나트륨등, 메탈할라이드램프, HID램프
    `,
  },
  { method: 'liquid', items: '디퓨저 | Reed diffuser | 디퓨저액, 아로마오일' },
  {
    method: 'flammable',
    items: `
      라이터 | Lighter | 일회용라이터, 가스라이터, 부싯돌, 파이어스틸, 지포라이터
      성냥 | Matches | 성냥갑
      담배꽁초 | Cigarette butt | 담배, 꽁초, 담뱃재, 담배필터, 담뱃잎, 시가, 연초
      폭죽 | Fireworks | 불꽃놀이, 스파클라, 파티폭죽
    `,
  },
  {
    method: 'reusableGoods',
    conditions: ['allMetal', 'allPlastic', 'ceramicOrGlass'],
    items: `
      장식품 | Ornament | 인테리어소품, 기념품, 오너먼트, 조개장식, 목각인형, 장식, 하회탈, 마그네틱장식, 공예품
      트로피 | Trophy | 상패, 감사패
      저금통 | Piggy bank | 돼지저금통
      촛대 | Candle holder | 캔들홀더, 향꽂이, 향로, 향받침
      탁상 액자 | Desk photo frame | 미니액자, 아크릴액자
      풍경 | Wind chime | 도어벨, 드림캐처, 썬캐처, 방울
      종교 용품 | Religious item | 십자가, 불상, 묵주, 염주, 성모상, 연등, 위패, 미사보
    `,
  },
  {
    method: 'bulkyItem',
    conditions: ['fitsInBag', 'allMetal', 'allPlastic', 'mixedMaterials'],
    items: '액자 | Picture frame | 사진액자, 그림액자, 결혼액자, 표구, 사진틀, 영정사진, 가족사진',
  },
  {
    method: 'houseware',
    items: `
      티슈 케이스 | Tissue box cover | 휴지케이스, 휴지걸이, 키친타월걸이
      벽걸이 후크 | Wall hook | 후크, 고리, S자고리, 커튼링, 커튼핀, 걸이
      문 고정 장치 | Doorstop | 도어스토퍼, 말발굽
    `,
  },
  {
    method: 'houseware',
    conditions: ['tooLargeToRecycle'],
    items: `
      네트망 | Wire grid panel | 메쉬망, 철제네트
      소품 정리함 | Desk organizer | 화장품정리함, 정리대, 보관함, 펜트레이, 서류정리함, 리모컨정리함
      잡지꽂이 | Magazine rack | 신문꽂이, 서류꽂이, 파일꽂이, 꽂이
    `,
  },
  {
    method: 'electronicAccessory',
    items: `
      캔들 워머 | Candle warmer | 아로마램프, 자동분사기
      전자 액자 | Digital photo frame | 디지털액자
      네온사인 | Neon sign | LED간판, LED바, LED스트립, 미러볼, LED모듈
    `,
  },
  { method: 'fixture', items: '실링팬 | Ceiling fan | 천장선풍기' },
  {
    method: 'ceramic',
    items:
      '크리스털 장식 | Crystal ornament | 메달(크리스탈), 크리스탈상패, 크리스탈트로피, 유리장식품, 유리공예품',
  },
];
