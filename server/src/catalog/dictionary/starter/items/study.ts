import type { ItemGroup } from './item-group.ts';

export const STUDY_ITEMS: ItemGroup[] = [
  {
    method: 'furniture',
    saleCategory: 'desk',
    items: `
      책상 | Desk | 사무용책상, 학생책상, 책상세트, 일체형책상, 데스크
      컴퓨터 책상 | Computer desk | 컴퓨터용책상 | 책상
      좌식 책상 | Floor desk | 앉은뱅이책상 | 책상
      독서실 책상 | Study carrel | | 책상
      높이 조절 책상 | Standing desk | 모션데스크 | 책상
    `,
  },
  {
    method: 'furniture',
    saleCategory: 'bookcase',
    items: `
      책장 | Bookcase | 서가, bookshelf, 북케이스, 전면책장
      책꽂이 | Book rack | 책꽃이, 책꼿이
    `,
  },
  {
    method: 'seating',
    saleCategory: 'chair',
    items:
      '사무용 의자 | Office chair | 회전의자, 바퀴의자, 바퀴달린의자, 컴퓨터의자, 책상의자, 게이밍의자, 책상용의자 | 의자',
  },
  {
    method: 'furniture',
    saleCategory: 'other_furniture',
    items: `
      캐비닛 | Metal cabinet | 캐비넷, 케비넷, 케비닛, 철제캐비닛, 사무용캐비닛, 철제캐비넷
      파일 캐비닛 | Filing cabinet | 파일캐비넷, 화일캐비닛, 화일캐비넷, 서류함, 파일케비넷, 화일케비넷, 서류캐비넷 | 캐비닛
      사물함 | Locker | 락커, 로커
      회의용 탁자 | Conference table | 회의테이블, 회의용테이블, 회의탁자, 회의실탁자, 회의용책상
      파티션 | Office partition | 칸막이, 칸막이판넬, 칸막이패널, 책상칸막이
      책상 상판 | Desktop board
      책상 서랍 | Desk pedestal | 이동식서랍, 이동서랍
    `,
  },
  { method: 'heavyItem', items: '금고 | Safe | 내화금고' },
  {
    method: 'bulkyItem',
    conditions: ['fitsInBag'],
    items: `
      칠판 | Blackboard | 흑판, 블랙보드
      화이트보드 | Whiteboard | 백판, 화이트칠판, 화이트보드판 | 칠판
      게시판 | Notice board | 코르크보드, 타공판
    `,
  },
  {
    method: 'book',
    items: `
      책 | Book | 도서, 헌책, 서적, 소설책, 책자, 양장본, 단행본, 시집, 문고본, 족보, 요리책
      교과서 | Textbook | 참고서, 문제집, 전공책, 학습지, 수험서, 자습서, 교재, 워크북
      동화책 | Children’s book | 그림책, 전집, 위인전
      만화책 | Comic book
      사전 | Dictionary | 백과사전, 옥편, 국어사전
      성경 | Bible | 불경, 찬송가
    `,
  },
  {
    method: 'paper',
    items: `
      종이 | Paper | 폐지, 종이류, 서류뭉치, 포장종이, 종잇조각, 파지, 폐종이
      신문 | Newspaper | 신문지, 벼룩시장, 일간지
      잡지 | Magazine | 카탈로그, 잡지책, 카탈록, 월간지, 사보, 도록
      복사 용지 | Printer paper | A4용지, 이면지, 서류, 복사지, 인쇄용지, 문서, A4, 프린트물, 인쇄물, 유인물, 프린터용지, 백상지, 재생지, 팩스용지
      공책 | Notebook | 노트, 스프링노트, 연습장, 스프링공책, 필기노트, 오답노트
      수첩 | Pocket notebook | 다이어리, 스케줄러, 메모수첩
      스케치북 | Sketchbook | 도화지, 크로키북, 드로잉북
      달력 | Calendar | 탁상달력, 캘린더, 벽걸이달력, 카렌다, 일력
      전단지 | Flyer | 광고지, 팸플릿, 팜플렛, 리플릿, 브로슈어, 전단, 팜플릿, 리플렛, 찌라시, 카달로그, 광고전단
      편지 봉투 | Envelope | 서류봉투, 우편물, 우편봉투, 대봉투, 각대봉투, 창봉투
      편지지 | Letter paper | 엽서, 메모지, 편지, 쪽지, 메모장, 메모패드
      설명서 | Instruction manual | 사용설명서, 매뉴얼, 보증서
      종이 그림 | Drawing on paper | 그림, 습작
      상장 | Certificate | 졸업장, 시험지, 원고지, 악보, 지도, 수료증, 임명장, 성적표, 계약서, 등본
      마분지 | Paperboard | 하드보드지, 판지, 갱지, 모조지, 켄트지
      포스터 | Poster | 브로마이드, 벽보, 대자보
      고지서 | Bill | 지로명세서, 지로용지, 청구서, 명세서
      종이 파일 | Paper folder | 황화일, 황파일, 정부파일
      종이 조각 | Paper scraps | 자투리종이, 종이띠, 띠지
      선거 공보물 | Public notices | 소식지, 가정통신문, 안내문, 홍보물
      가계부 | Ledger | 일기장, 장부, 단어장, 플래너
      돈 봉투 | Gift envelope | 축의금봉투, 종이약봉투
      전화번호부 | Phone book | 주보, 논문, 보고서
      컬러링북 | Coloring book | 색칠공부, 독서록, 그림일기, 알림장
      모눈종이 | Graph paper | 방안지, OMR카드, 전산용지
      신문 광고지 | Newspaper insert | 마트전단, 무가지, 생활정보지
    `,
  },
  {
    method: 'treatedPaper',
    items: `
      영수증 | Receipt | 감열지, 카드전표, 번호표, 전표, 대기표, 순번대기표, ATM명세표
      사진 | Photograph | 인화지, 폴라로이드, 증명사진, 초음파사진, 즉석사진
      코팅지 | Laminated paper | 코팅종이, 코팅된종이, 코팅전단지, 아트지, 유광지, 왁스페이퍼, 파라핀지
      명함 | Business card
      포스트잇 | Sticky note | 접착메모지, 점착식메모지, 점착메모지, 인덱스, 점착지, 플래그, 페이지마커
      스티커 | Sticker | 라벨지, 시트지, 우표, 띠부씰, 견출지, 씰, 데칼
      색종이 | Colored paper | 색지
      한지 | Korean paper | 화선지, 창호지, 습자지, 닥종이, 지방, 문종이, 순지, 서예종이, 서예지
      먹지 | Carbon paper | 카본지, 감압지, 등사지
      파쇄지 | Shredded paper | 파쇄종이, 세단지
      청첩장 | Greeting card | 연하장, 축하카드, 초대장, 크리스마스카드, 생일카드
      복권 | Lottery ticket | 로또용지, 티켓, 승차권
      포토 카드 | Photo card | 트레이딩카드, 포켓몬카드, 스티커사진
      트레이싱지 | Tracing paper | 이형지, 스티커뒷면, 방수종이, 합성지
      상품권 | Gift voucher | 쿠폰, 영화표, 항공권, 주차권
      보드북 | Board book | 헝겊책, 스티커북, 팝업북
      종이접기 | Origami | 종이학, 학종이, 종이꽃, 주름지, 골판색지
      스크래치 페이퍼 | Scratch paper | 홀로그램종이, 펄지, 벨벳지, 전사지
    `,
  },
  {
    method: 'mixedMaterial',
    items: `
      볼펜 | Ballpoint pen | 펜, 볼펜심, 필기구, 젤펜, 중성펜, 리필심, 펜촉, 펜뚜껑, 삼색펜, 다색펜
      샤프 | Mechanical pencil | 샤프펜슬, 샤프심, 샤프심통
      사인펜 | Felt-tip pen | 싸인펜, 매직, 네임펜, 보드마카, 마커, 유성펜, 마커펜, 마카펜, 유성매직, 수성펜, 붓펜, 마카, 보드마커, 플러스펜, 컴퓨터용사인펜
      형광펜 | Highlighter
      만년필 | Fountain pen
      수정 테이프 | Correction tape | 수정액, 화이트, 수정펜
      도장 | Name stamp | 인주, 스탬프, 스탬프패드, 고무인, 인감, 잉크패드, 도장케이스, 도장집, 도장밥
      붓 | Paintbrush | 페인트붓, 서예붓, 페인트롤러, 백붓, 세필, 붓발, 붓말이
      돋보기 | Magnifying glass | 확대경
    `,
  },
  {
    method: 'mixedMaterial',
    conditions: ['allPaper'],
    items: `
      앨범 | Photo album | 사진첩, 졸업앨범, 포토북, 포토앨범, 우표첩, 콜렉트북
      바인더 | Ring binder | 파일, 서류철, 클립보드, 화일, 링바인더, 스크랩북, 펀치파일
      상장 케이스 | Certificate holder | 결재판, 상장커버, 메뉴판, 하드커버
    `,
  },
  {
    method: 'mixedMaterial',
    conditions: ['allMetal'],
    items:
      '스테이플러 | Stapler | 호치키스, 호치케스, 펀치, 스템플러, 스태플러, 제침기, 타카, 펀칭기',
  },
  {
    method: 'general',
    items: `
      연필 | Pencil | 색연필, 몽당연필, 연필밥, 흑연, 연필깍지
      크레파스 | Crayon | 크레용, 파스텔, 오일파스텔, 파스넷
      분필 | Chalk | 초크, 쵸크
      물감 | Art paint | 수채화물감, 아크릴물감, 포스터물감, 유화물감, 물감튜브, 과슈, 글라스데코, 젯소, 고체물감, 동양화물감, 핑거페인트, 포스터컬러
      딱풀 | Glue stick | 풀, 물풀, 글루건심
      테이프 | Adhesive tape | 박스테이프, 스카치테이프, 투명테이프, 양면테이프, 청테이프, 종이테이프, 절연테이프, 셀로판테이프, OPP테이프, 덕트테이프, 전기테이프
      자석 | Magnet | 냉장고자석, 마그넷, 자석홀더, 네오디뮴
      셀로판지 | Cellophane | OHP필름, 코팅필름
      레진 | Cured resin | 레진공예품, 실링왁스, 파라핀
      공예 재료 | Craft supplies | 펠트, 모루, 수수깡, 폼폼이, 스팽글, 폼클레이, 솜방울, 눈알스티커, EVA폼, 매듭끈, 라탄줄, 수틀
      목탄 | Drawing charcoal | 콩테, 연필심, 먹
      3D 프린터 필라멘트 | 3D printer filament | 필라멘트
      골무 | Thimble | 연필그립, 연필캡
      제본 링 | Binding comb | 제본스프링, 카드링
      마스킹 테이프 | Masking tape | 라벨테이프, 폼테이프, 테프론테이프
      목공 풀 | Craft glue | 목공용풀, 고체풀, 점착제, 블루택
      책 커버 | Book cover | 북커버, 책비닐, 다이어리커버, 책표지, 책싸개
    `,
  },
  {
    method: 'general',
    conditions: ['tooLarge'],
    items: `
      아크릴판 | Acrylic sheet | 아크릴, 아크릴스탠드
      우드락 | Foam board | 폼보드, 포맥스
      캔버스 | Canvas | 유화, 그림(패브릭), 캔버스액자, 십자수, 보석십자수
    `,
  },
  {
    method: 'rubber',
    items: `
      지우개 | Eraser | 칠판지우개, 지우개가루
      커팅 매트 | Cutting mat | 고무판
    `,
  },
  {
    method: 'sharp',
    items: `
      커터칼 | Box cutter | 칼날, 커터날, 조각칼, 문구용칼, 커터, 컷터칼, 아트나이프, 종이재단기, 재단기
      압정 | Thumbtack | 압핀, 핀, 시침핀, 장구핀, 푸시핀
      송곳 | Awl
    `,
  },
  {
    method: 'metal',
    items: `
      클립 | Paper clip | 더블클립, 집게클립, 스테이플러심, 호치키스심, 스템플러심, 철심, 할핀, 바인더클립
      북엔드 | Bookend | 책받침대
    `,
  },
  { method: 'reusableGoods', items: '지구본 | Globe | 천구의' },
  { method: 'liquid', items: '잉크 | Ink | 먹물, 만년필잉크' },
  { method: 'ceramic', items: '벼루 | Inkstone | 문진, 연적' },
  {
    method: 'houseware',
    items: `
      연필꽂이 | Pen holder | 펜꽂이, 명함꽂이
      화구통 | Drawing tube | 도면통, 미술팔레트, 물감팔레트, 붓통, 유화나이프, 페인팅나이프
    `,
  },
  {
    method: 'mixedMaterial',
    conditions: ['allMetal', 'allPlastic'],
    items: `
      필통 | Pencil case | 펜케이스, 펜파우치
      자 | Ruler | 플라스틱자, 삼각자, 각도기, 쇠자, 모양자, T자, 분도기
      책갈피 | Bookmark | 책받침, 북마크
      연필깎이 | Pencil sharpener | 색연필깎이
      명찰 | Name tag | 사원증, 배지, 뱃지, 이름표, 네임택, 목걸이명찰, 핀버튼, 릴홀더
      컴퍼스 | Drawing compass | 콤파스, 나침반
      테이프 디스펜서 | Tape dispenser | 테이프커터
    `,
  },
  {
    method: 'reusableGoods',
    conditions: ['allMetal', 'allPlastic'],
    items: `
      독서대 | Book stand
      책상 책꽂이 | Desktop book rack | 탁상용책꽂이
      주판 | Abacus
      명패 | Nameplate | 아크릴명패, 안내판, 표지판
      실험 도구 | Science kit | 과학교구, 스포이트, 프리즘
    `,
  },
  { method: 'confidentialPaper', items: '통장 | Bankbook' },
  {
    method: 'plasticGoods',
    items:
      '클리어 파일 | Plastic folder | L자파일, 아코디언파일, 플라스틱파일, 파일케이스, 쫄대파일, 파일속지, 포켓홀더, 클리어홀더, 명함첩, 카드슬리브, 클리어화일, 투명파일, 비닐파일, 엘홀더, 포토카드홀더, 탑로더, 카드홀더',
  },
  {
    method: 'personalRecord',
    items: '신분증 | ID card | 여권, 면허증, 학생증, 주민등록증, 운전면허증',
  },
  { method: 'glassware', items: '비커 | Beaker | 시험관, 플라스크, 유리빨대' },
];
