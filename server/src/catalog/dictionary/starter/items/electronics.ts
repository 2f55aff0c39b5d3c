import type { ItemGroup } from './item-group.ts';

export const ELECTRONICS_ITEMS: ItemGroup[] = [
  {
    method: 'computer',
    saleCategory: 'computer',
    items: `
      컴퓨터 | Desktop computer | PC, 데스크톱, 데스크탑, 컴퓨터본체, 개인용컴퓨터, 일체형컴퓨터, 컴퓨터일체, PC본체, 아이맥, 미니PC
      모니터 | Monitor | 컴퓨터모니터, LCD모니터, CRT모니터
    `,
  },
  {
    method: 'dataDevice',
    saleCategory: 'computer',
    items: `
      노트북 | Laptop | 노트북컴퓨터, 랩탑, 맥북, 넷북, 크롬북, 울트라북
      태블릿 | Tablet | 태블릿PC, 아이패드, 갤럭시탭, ipad
    `,
  },
  {
    method: 'dataDevice',
    items: `
      휴대폰 | Mobile phone | 핸드폰, 스마트폰, 휴대전화, 폐휴대폰, 아이폰, smartphone, cell phone, 이동전화단말기, 이동전화, 폴더폰, 피처폰, 공기계, 갤럭시, 폐폰
      스마트워치 | Smartwatch | 스마트밴드, 애플워치, 갤럭시워치, 웨어러블기기
      전자책 단말기 | E-reader | 이북리더기
      전자사전 | Electronic dictionary | PDA, 전자수첩
      카메라 | Camera | 디지털카메라, 디카, 필름카메라, 사진기, DSLR, 미러리스, 고프로
      캠코더 | Camcorder | 비디오카메라, 액션캠
      MP3 플레이어 | MP3 player | 엠피쓰리, PMP, 워크맨
      녹음기 | Voice recorder | 보이스레코더
      내비게이션 | Car navigation unit | 네비게이션, 네비
      블랙박스 | Dash cam | 차량용블랙박스
      하이패스 단말기 | Toll transponder | 하이패스
      하드디스크 | Hard drive | 외장하드, HDD, SSD, NAS, 외장SSD
      USB 메모리 | USB drive | USB, 유에스비, 메모리카드, SD카드
      CCTV | Security camera | 감시카메라, 홈캠, 씨씨티비
      게임기 | Game console | 비디오게임기, 닌텐도, 플레이스테이션, 플스, 엑스박스, 닌텐도스위치, 게임보이, 다마고치
    `,
  },
  {
    method: 'smallAppliance',
    items: `
      프린터 | Printer | 프린터기, 프린트기, 레이저프린터, 잉크젯프린터, 프린트, 플로터
      복합기 | All-in-one printer
      스캐너 | Scanner
      팩스 | Fax machine | 팩시밀리, 팩스기, 팩스기기, 팩시미리, 팩스밀리
      문서 세단기 | Paper shredder | 세단기, 파쇄기, 문서파쇄기
      코팅기 | Laminator | 제본기
      타자기 | Typewriter | 워드프로세서
      3D 프린터 | 3D printer
      오디오 | Stereo system | 전축, 오디오세트, 오디오본체, 오디오기기, 컴포넌트
      스피커 | Speaker | 오디오스피커, 전축스피커, 우퍼, 사운드바
      앰프 | Amplifier | 엠프
      홈시어터 | Home theater | 홈씨어터
      턴테이블 | Turntable | 레코드플레이어
      라디오 | Radio | 카세트, 카세트라디오, 카세트플레이어, CD플레이어, 카세트녹음기, CDP, 어학기
      비디오 플레이어 | Video player | 비디오, VTR, VCR, DVD플레이어, 블루레이플레이어
      빔 프로젝터 | Projector | 프로젝터, 빔프로젝트, 환등기, 영사기, OHP, 미니빔, 빔
      노래방 기기 | Karaoke machine | 노래방기계, 노래반주기
      금전 등록기 | Cash register | 포스기, 카드단말기
      지폐 계수기 | Banknote counter | 계수기, 동전분류기, 위폐감별기
      출퇴근 기록기 | Time clock | 지문인식기, 타임레코더
      오디오 믹서 | Audio mixer | 디제이컨트롤러, 미디컨트롤러, 리시버, 이퀄라이저
      전광판 | LED display board
    `,
  },
  {
    method: 'electronicAccessory',
    items: `
      키보드 | Keyboard | 컴퓨터키보드, 자판, 키패드
      마우스 | Computer mouse | 무선마우스, 트랙볼, 프리젠터
      공유기 | Router | 와이파이공유기, 유무선공유기, 모뎀, 라우터, 스위칭허브, 중계기, 와이파이증폭기
      셋톱박스 | Set-top box | 셋탑박스, 크롬캐스트, 위성수신기
      충전기 | Charger | 어댑터, 아답터, 휴대폰충전기, 무선충전기, 충전독, 크레들, 충전패드
      케이블 | Cable | 충전케이블, 충전선, USB케이블, 랜선, HDMI케이블, 전화선, 동축케이블, 오디오케이블, AUX선, 점프선, 충전잭
      전선 | Electric cord | 전깃줄, 전원코드, 폐전선
      멀티탭 | Power strip | 연장선, 콘센트, 플러그, 멀티콘센트, 리드선, 릴선, 멀티텝
      이어폰 | Earphones | 유선이어폰
      헤드폰 | Headphones | 헤드셋, 넥밴드이어폰
      마이크 | Microphone | 노래방마이크
      웹캠 | Webcam
      리모컨 | Remote control | 리모콘
      전화기 | Telephone | 유선전화기, 무선전화기, 집전화, 자동응답기, 인터넷전화, 키폰
      인터폰 | Intercom | 비디오폰, 초인종, 월패드, 도어폰
      계산기 | Calculator | 전자계산기
      컴퓨터 부품 | Computer parts | 그래픽카드, 메인보드, 파워서플라이, CPU, 램, 기판, 회로기판, PCB, 사운드카드, 랜카드, ODD, CD롬, 쿨링팬, 노트북쿨러, 전자부품
      카드 리더기 | Card reader | USB허브, 젠더, 동글, 도킹스테이션, 바코드스캐너
      드로잉 태블릿 | Drawing tablet | 펜태블릿, 타블렛, 트랙패드
      카메라 렌즈 | Camera lens | 카메라플래시, 링라이트, 짐벌
      전자 메트로놈 | Electronic metronome | 튜너, 이펙터, 오디오인터페이스
      전자 현미경 | Digital microscope | 디지털현미경, 실물화상기
      라벨 프린터 | Label printer | 라벨기, 포토프린터
      전자 메모 패드 | LCD writing tablet | 전자노트
      번역기 | Pocket translator | 어학학습기, 삐삐, 호출벨
      3D 펜 | 3D pen
    `,
  },
  {
    method: 'batteryDevice',
    items: `
      무선 이어폰 | Wireless earbuds | 블루투스이어폰, 에어팟, 버즈
      블루투스 스피커 | Bluetooth speaker | AI스피커, 휴대용스피커
      게임 패드 | Game controller | 조이스틱, 컨트롤러
      드론 | Drone | 쿼드콥터, RC헬기
      무전기 | Walkie-talkie
      VR 기기 | VR headset | VR게임기
      전자 펜 | Stylus | 터치펜, 애플펜슬, 레이저포인터
      응원봉 | Fan light stick | LED촛불, 경광봉
      만보기 | Pedometer | 만보계, 스톱워치, 거리측정기, 위치추적기, 스마트태그, 에어태그
      자동차 스마트키 | Car key fob | 스마트키, OTP
    `,
  },
  {
    method: 'battery',
    items: `
      건전지 | Battery | 폐건전지, 배터리, 밧데리, 알카라인건전지, 망간전지, 전지, AA건전지, AAA건전지, 9V건전지, 일차전지, 알칼리망간전지, batteries, 알칼리전지, 알카라인전지, 망간건전지, 1차전지, 폐전지, 빳데리, 폐배터리
      충전지 | Rechargeable battery | 니켈수소전지, 니켈카드뮴전지, 충전용건전지, 니카드전지, 에네루프
    `,
  },
  {
    method: 'lithiumBattery',
    items: `
      보조배터리 | Power bank | 보조밧데리, 휴대용배터리, 외장배터리
      리튬 배터리 | Lithium battery | 리튬이온배터리, 리튬전지, 이차전지, 리튬일차전지, 리튬폴리머전지, 리튬폴리머배터리, 리튬이온전지, 2차전지, 18650, 배터리팩, 드론배터리, 리튬이차전지
      휴대폰 배터리 | Phone battery | 핸드폰배터리, 노트북배터리, 카메라배터리
      단추형 전지 | Button cell | 수은전지, 동전건전지, 코인전지, 산화은전지, 버튼전지, CR건전지, 시계배터리, 보청기배터리, 공기아연전지, 단추전지, 코인배터리, 동전전지
      전동 킥보드 배터리 | E-scooter battery | 전기자전거배터리, 전동공구배터리
    `,
  },
  { method: 'takeBack', items: '토너 카트리지 | Toner cartridge | 토너, 폐토너' },
  {
    method: 'mixedMaterial',
    items: `
      잉크 카트리지 | Ink cartridge | 프린터잉크, 카트리지, 잉크통, 폐잉크, 프린터리본
      휴대폰 케이스 | Phone case | 핸드폰케이스, 폰케이스, 스마트폰케이스, 젤리케이스, 방수팩
      셀카봉 | Selfie stick
      마우스 패드 | Mouse pad | 데스크매트
      태블릿 케이스 | Tablet case | 이어폰케이스, 에어팟케이스, 노트북케이스
      스마트폰 액세서리 | Phone accessory | 휴대폰액세서리, 스마트링, 폰스트랩
      키캡 | Keycap | 이어팁, 이어패드
      전자담배 카트리지 | Vape pod | 전자담배팟, 전자담배스틱
      케이블 정리 용품 | Cable organizer | 케이블보호캡, 전선몰딩, 멀티탭정리함, 콘센트안전커버, 줄감개, 선정리클립
      게임 팩 | Game cartridge | 게임칩, 게임CD
      3D 안경 | 3D glasses | 렌즈캡
    `,
  },
  {
    method: 'general',
    items: `
      액정 보호 필름 | Screen protector | 보호필름, 강화유리필름, 액정필름, 액정보호유리, 휴대폰필름, 핸드폰필름
      LP판 | Vinyl record | 레코드판, 엘피, 음반
      사진 필름 | Photographic film | 필름, 카메라필름, 엑스레이필름
    `,
  },
  {
    method: 'personalRecord',
    items: `
      CD | Compact disc | 씨디, 시디, DVD, 블루레이, CD-R, 공CD, 공시디
      비디오테이프 | Videotape | VHS
      카세트테이프 | Cassette tape | 녹음테이프
      플로피 디스크 | Floppy disk | 디스켓
      신용카드 | Credit card | 카드, 체크카드, 교통카드, 플라스틱카드, 멤버십카드, 포인트카드, 기프트카드, 보안카드, 카드키, 출입카드
      유심 | SIM card | 유심칩
    `,
  },
  {
    method: 'reusableGoods',
    conditions: ['allMetal'],
    items: `
      삼각대 | Tripod
      모니터 받침대 | Monitor stand | 모니터암, 노트북거치대
    `,
  },
  {
    method: 'bulkyItem',
    items: `
      오락기 | Arcade machine | 오락기기, 전자오락기, 오락기계
      프로젝터 스크린 | Projector screen | 빔스크린
      안테나 | Antenna | 위성안테나, TV안테나
    `,
  },
  {
    method: 'mixedMaterial',
    conditions: ['allMetal', 'allPlastic'],
    items:
      '휴대폰 거치대 | Phone holder | 핸드폰거치대, 그립톡, 스마트폰거치대, 태블릿거치대, 차량용거치대, 거치대',
  },
  { method: 'rubber', items: '키보드 스킨 | Keyboard cover | 키스킨, 손목받침대' },
];
