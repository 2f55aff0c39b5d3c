import type { ItemGroup } from './item-group.ts';

export const SPORTS_AND_HOBBIES_ITEMS: ItemGroup[] = [
  {
    method: 'bulkyItem',
    conditions: ['allMetal'],
    items: `
      자전거 | Bicycle | 성인용자전거, 두발자전거, bike, 로드자전거, 산악자전거, MTB, 픽시, 미니벨로
      어린이 자전거 | Child’s bicycle | 아동용자전거, 유아용자전거, 세발자전거, 어린이용자전거, 밸런스바이크, 네발자전거 | 자전거
      킥보드 | Kick scooter | 씽씽카, 씽씽이, 퀵보드, 어린이킥보드
    `,
  },
  {
    method: 'electricVehicle',
    items: `
      전기 자전거 | Electric bicycle | 전동자전거, e-bike
      전동 킥보드 | Electric scooter | 전기킥보드, 전동휠, 호버보드
    `,
  },
  {
    method: 'heavyItem',
    items: `
      운동기구 | Exercise machine | 헬스기구, 홈짐, 헬스기계, 헬스운동기구, 평행봉, 스미스머신, 파워랙, 체육기구, 천국의계단, 스텝밀
      실내 자전거 | Exercise bike | 헬스자전거, 헬스싸이클, 헬스사이클, 싸이클, 사이클, 스피닝, 운동용자전거, 헬스용자전거, 운동기구자전거, 실내운동기구자전거, 헬스운동기구자전거, 러닝바이크, 스핀바이크, 실내사이클
      로잉 머신 | Rowing machine | 일립티컬
      거꾸리 | Inversion table
      벤치 프레스 | Weight bench | 윗몸일으키기기구, 싯업벤치
      철봉 | Pull-up bar | 치닝디핑, 턱걸이
      탁구대 | Table tennis table
      당구대 | Pool table
      피아노 | Piano | 업라이트피아노, 어프라이트피아노
      그랜드 피아노 | Grand piano | | 피아노
      디지털 피아노 | Digital piano | 전자피아노, 전자키보드, 전자건반, 신디사이저, 키보드피아노, 건반
      오르간 | Organ | 풍금, 올겐, 전자오르간, 전자올겐, 오르겐, 올갠
      드럼 | Drum kit | 드럼세트, 전자드럼
      필라테스 기구 | Pilates equipment | 리포머, 스파인코렉터, 바렐, 캐딜락
      승마 운동기 | Riding exerciser | 진동운동기, 스쿼트머신, 덜덜이
    `,
  },
  {
    method: 'bulkyItem',
    items: `
      스테퍼 | Stepper | 스텝퍼, 스탭퍼, 헬스스텝퍼
      트램펄린 | Trampoline | 트램폴린, 트램플린, 방방이, 트램블린, 유아용트램폴린
      샌드백 | Punching bag
      농구대 | Basketball hoop | 농구골대, 축구골대
      골프채 | Golf club | 골프클럽, 퍼터, 아이언, 골프드라이버, 웨지
      골프 가방 | Golf bag | 골프백, 캐디백, 골프클럽백, 골프항공커버
      스키 | Skis | 스키플레이트, 스키폴, 스키장비, 스키용구
      스노보드 | Snowboard | 스노우보드
      서핑 보드 | Surfboard | 패들보드, 카약, 웨이크보드, 바디보드, 카누
      고무보트 | Inflatable boat
      텐트 | Tent | 캠핑텐트, 그늘막, 타프, 캠핑용텐트, 원터치텐트, 쉘터, 돔텐트, 차박텐트
      아이스박스 | Cooler box | 쿨러
      캠핑 의자 | Camping chair | 낚시의자, 야전의자 | 의자
      캠핑 테이블 | Camping table | 접이식테이블
      야전 침대 | Camp cot | 캠핑침대
      이젤 | Easel
      바둑판 | Go board | 장기판
      마네킹 | Mannequin | 마네킨
      볼링공 | Bowling ball
      통기타 | Guitar | 기타 악기, 전자기타, 일렉기타, 클래식기타, 베이스기타, 어쿠스틱기타
      첼로 | Cello | 콘트라베이스
      가야금 | Gayageum | 거문고
      장구 | Janggu drum | 북, 장고
      악기 케이스 | Instrument case | 바이올린케이스, 기타케이스
      뜀틀 | Vaulting box | 평균대, 체조매트
      캠핑 박스 | Camping crate | 폴딩박스, 캠핑선반, 낚시가방
      하프 | Harp
      아코디언 | Accordion | 아코디온
      해금 | Haegeum | 아쟁, 양금
      만돌린 | Mandolin | 밴조
      젬베 | Hand drum | 카혼, 봉고
      자전거 거치대 | Bicycle rack | 자전거캐리어, 자전거스탠드
      자전거 트레일러 | Bicycle trailer
      테이블 축구 | Table football | 에어하키
    `,
  },
  {
    method: 'bulkyItem',
    conditions: ['fitsInBag'],
    items: `
      스케이트보드 | Skateboard | 롱보드, 크루저보드, 에스보드
      인라인스케이트 | Inline skates | 롤러스케이트, 롤러블레이드, 스케이트, 인라인, 아이스스케이트, 피겨스케이트, 힐리스
      스키 부츠 | Ski boots | 보드부츠, 스키화
      낚싯대 | Fishing rod | 낚시대, 루어대, 민물대
      썰매 | Sled | 눈썰매, 눈오리집게
      훌라후프 | Hula hoop | 훌라우프
      에어 매트 | Air mattress | 에어매트리스, 캠핑매트, 자충매트, 에어침대
      간이 수영장 | Paddling pool | 풀장, 에어바운스
      해먹 | Hammock | 해먹스탠드
      악기 | Musical instrument
      바이올린 | Violin | 비올라
      우쿨렐레 | Ukulele | 우크렐레
      보면대 | Music stand
      밸런스 볼 | Balance trainer | 보수볼, 밸런스보드, 스텝박스, 트위스트보드
      퍼팅 매트 | Putting mat | 골프매트
      다트판 | Dartboard | 과녁, 양궁, 활
      하키 스틱 | Hockey stick | 당구큐대, 큐대, 게이트볼채, 노
      배드민턴 네트 | Sports net | 네트, 탁구네트, 배구네트, 테니스네트
    `,
  },
  { method: 'bedding', items: '침낭 | Sleeping bag' },
  {
    method: 'rubber',
    conditions: ['tooLarge'],
    items: `
      요가 매트 | Yoga mat | 운동매트, 필라테스매트
      폼롤러 | Foam roller | 요가블록
      짐볼 | Exercise ball
      튜브 | Swim ring | 물놀이튜브, 비치볼, 구명환, 보행기튜브, 물놀이용품, 물놀이매트
      오리발 | Swim fins | 수영모, 수모, 킥판, 스노클링핀, 수영핀, 수영모자
      운동 밴드 | Resistance band | 라텍스밴드
      은박 돗자리 | Picnic mat | 피크닉매트, 은박매트, 발포매트, 등산방석, 그라운드시트
      아쿠아 덤벨 | Aqua dumbbell | 아쿠아봉, 풀부이, 암튜브
      마사지 볼 | Massage ball | 땅콩볼, 요가링, 필라테스링, 메디신볼, 요가휠
    `,
  },
  {
    method: 'reusableGoods',
    items: `
      축구공 | Soccer ball | 공, football, 풋살공, 핸드볼공
      농구공 | Basketball | 배구공, 럭비공
      야구 글러브 | Baseball glove | 글러브, 권투글러브
      헬멧 | Helmet | 안전모, 자전거헬멧, 오토바이헬멧, 하이바
      구명조끼 | Life jacket | 물놀이조끼, 부력조끼
      물안경 | Swimming goggles | 수경, 고글, 스노클, 스노클링마스크, 스키고글, 코마개
      망원경 | Binoculars | 쌍안경, 현미경, 천체망원경, 루페
      보호 장비 | Sports pads | 정강이보호대, 호구, 헤드기어
      응원 도구 | Cheering props | 막대풍선, 응원막대, 짝짝이
      라켓 가방 | Racket bag | 골프채커버, 헤드커버, 볼링가방
      테니스 그립 | Grip tape | 라켓줄, 거트, 그립, 배드민턴그립, 탁구러버
      볼링 핀 | Bowling pin
      승마 용품 | Riding gear | 안장, 채찍
      설피 | Snowshoes | 스패츠
    `,
  },
  {
    method: 'reusableGoods',
    conditions: ['allMetal'],
    items: `
      라켓 | Racket | 테니스라켓, 배드민턴라켓, 배드민턴채, 탁구채, 탁구라켓, 스쿼시라켓, 테니스채, 패들, 피클볼라켓
      야구 방망이 | Baseball bat | 야구배트, 배트, 죽도, 목검, 쌍절곤, 곤봉
      등산 스틱 | Trekking pole | 등산지팡이
      관악기 | Wind instrument | 색소폰, 플루트, 트럼펫, 클라리넷, 오보에, 트롬본, 호른, 대금, 태평소, 팬플루트
    `,
  },
  {
    method: 'mixedMaterial',
    items: `
      야구공 | Baseball | 소프트볼, 게이트볼공, 파크골프공
      골프공 | Golf ball | 당구공
      테니스공 | Tennis ball | 탁구공, 고무공, 고무볼, 탱탱볼, 스쿼시공, 피구공, 족구공
      셔틀콕 | Shuttlecock | 배드민턴공
      악력기 | Hand grip | 완력기, 손목강화기, 푸쉬업보드
      낚싯줄 | Fishing line | 낚시줄, 그물, 낚시릴, 통발, 낚시찌, 찌, 릴, 어망, 투망, 살림망, 낚시용품
      복근 롤러 | Ab wheel | AB슬라이드, 푸시업바, 푸쉬업바
      모래주머니 | Ankle weights | 중량조끼
      골프 티 | Golf tee | 볼마커
      원반 | Flying disc | 프리스비, 부메랑
    `,
  },
  {
    method: 'sharp',
    items: '낚싯바늘 | Fish hook | 낚시바늘, 루어, 다트, 에기, 화살, 작살, 다트핀',
  },
  {
    method: 'metal',
    conditions: ['tooLargeToRecycle'],
    items: `
      아령 | Dumbbell | 덤벨, 케틀벨, 바벨원판, 덤벨원판
      역기 | Barbell | 바벨, 원판, 바벨봉
      코펠 | Camping cookware | 텐트팩, 아이젠, 캠핑식기, 피켈
      바비큐 그릴 | Barbecue grill | 바베큐그릴, 화로대, 그릴, 화로, 캠핑그릴, 숯불그릴
    `,
  },
  { method: 'ceramic', items: '바둑돌 | Go stones | 바둑알, 유리구슬' },
  {
    method: 'flammable',
    items: '숯 | Charcoal | 번개탄, 착화제, 고체연료, 차콜, 참숯, 장작숯, 우드펠릿',
  },
  {
    method: 'metal',
    items: '카라비너 | Carabiner | 텐트폴대, 폴대, 랜턴걸이, 기타줄, 납추, 봉돌, 낚시추',
  },
  {
    method: 'houseware',
    items: `
      메달 | Medal
      호루라기 | Whistle | 호각, 휘슬
    `,
  },
  {
    method: 'mixedMaterial',
    conditions: ['powered'],
    items: `
      메트로놈 | Mechanical metronome | 기타피크, 카포, 드럼스틱
      줄넘기 | Jump rope | 줄넘기줄
    `,
  },
  {
    method: 'fabric',
    conditions: ['tooLarge'],
    items: '골프망 | Golf net | 골프연습망, 그물망, 안전망',
  },
  {
    method: 'reusableGoods',
    conditions: ['allPlastic', 'allMetal'],
    items: `
      리코더 | Recorder | 단소, 피리, 하모니카, 오카리나, 카주
      멜로디언 | Melodica | 멜로디온, 실로폰, 탬버린, 캐스터네츠, 소고, 멜로디카, 글로켄슈필
      칼림바 | Kalimba | 핸드벨, 트라이앵글, 마라카스, 꽹과리, 심벌즈, 징, 우드블록, 리듬악기, 목탁
    `,
  },
];
