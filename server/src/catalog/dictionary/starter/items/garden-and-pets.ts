import type { ItemGroup } from './item-group.ts';

export const GARDEN_AND_PETS_ITEMS: ItemGroup[] = [
  {
    method: 'ceramic',
    conditions: ['tooLargeForSack', 'allPlastic'],
    items: '화분 | Flowerpot | 도자기화분, 토분, plant pot',
  },
  {
    method: 'plasticGoods',
    items: `
      플라스틱 화분 | Plastic flowerpot | 화분받침, 모종포트, 모판
      물뿌리개 | Watering can | 물조리개, 조루
    `,
  },
  {
    method: 'soil',
    items: `
      흙 | Soil | 화분흙, 배양토, 상토, 마사토, 펄라이트, 난석, 질석, 부엽토, 분갈이흙, 황토볼, 하이드로볼, 피트모스, 토사, 황토흙, 녹소토, 적옥토
      모래 | Sand | 어항모래, 바닥재모래, 놀이터모래
      돌 | Stones | 자갈, 조약돌, 수석, 돌멩이, 맥반석, 화산석, 정원석, 디딤돌, 암석, 원석
      재 | Ash | 숯재, 나뭇재, 향재
      고양이 모래 | Clay cat litter | 벤토나이트, cat litter, 크리스탈모래, 실리카모래
    `,
  },
  {
    method: 'plant',
    items: `
      식물 | Houseplant | 화초, 죽은식물, 선인장, 다육이, 난, 난초, 분재, 다육식물, 관엽식물, 묘목, 넝쿨, 덩굴, 스투키, 산세베리아, 고무나무, 행운목, 몬스테라, 금전수, 캣그라스
      꽃 | Flowers | 생화, 꽃다발, 드라이플라워, 꽃바구니, 시든꽃, 장미, 국화, 카네이션, 꽃잎, 부케, 프리저브드플라워, 압화
      낙엽 | Fallen leaves | 나뭇잎, 솔잎, 은행잎, 잎사귀, 은행열매
      잡초 | Weeds | 잔디, 볏짚, 짚, 지푸라기, 갈대, 억새, 새끼줄
      나뭇가지 | Branches | 나무가지, 나무묶음, 전지목, 잔가지, 새둥지, 전정가지, 대나무가지
      이끼 | Moss | 수초, 바크, 솔방울, 나무껍질, 코코피트
      씨앗 | Seeds | 구근, 모종, 깻대
    `,
  },
  {
    method: 'bulkyItem',
    items: `
      화환 | Flower stand | 축하화환, 근조화환, 화환받침대, 화환지지대
      화분대 | Plant stand | 화분받침대, 화분진열대
      인조 잔디 | Artificial turf
      파라솔 | Parasol | 비치파라솔
      천막 | Canopy | 차광막, 어닝, 캐노피, 방수포, 차광망, 캐노피천막, 몽골텐트, 가제보
      야외 테이블 | Outdoor table | 야외용식탁, 야외용테이블, 피크닉테이블
      캣타워 | Cat tree | 고양이타워, 캣폴, 캣휠
      개집 | Dog house | 강아지집, 애완동물집, 반려동물집, 고양이집, 애견집
      새장 | Pet cage | 케이지, 햄스터집, 토끼장, 사육장, 철장
      반려동물 이동장 | Pet carrier | 켄넬, 이동장, 반려동물캐리어, 이동가방, 반려동물유모차, 개모차
      반려동물 계단 | Pet steps | 강아지계단, 애견계단
      반려동물 울타리 | Pet fence | 애견펜스, 강아지울타리
      고양이 화장실 | Litter box | 배변판
      닭장 | Chicken coop
      벌통 | Beehive
      지게 | A-frame carrier
      탈곡기 | Thresher | 풍구
      선베드 | Sun lounger | 썬베드, 비치의자
      그네 의자 | Swing chair | 행잉체어
      수족관 받침대 | Aquarium stand | 어항받침대, 축양장
      미니 온실 | Mini greenhouse | 온실, 온실장
      텃밭 상자 | Planter box | 플랜터, 상자텃밭
      대형 화분 | Large flowerpot | | 화분
      울타리 | Garden fence | 펜스, 휀스, 래티스
      이동식 화장실 | Portable toilet | 간이화장실
      농약 분무기 | Backpack sprayer | 배부식분무기
    `,
  },
  {
    method: 'glassPanel',
    items: '수족관 | Aquarium | 어항, 수조, fish tank, 유리수족관, 테라리움',
  },
  {
    method: 'rubber',
    conditions: ['tooLarge'],
    items:
      '호스 | Hose | 수도호스, 고무호스, 물호스, 릴호스, 분사기, 스프링클러, 가스호스, 세탁기호스, 호스릴',
  },
  {
    method: 'chemical',
    items: '농약 | Pesticide | 폐농약, 제초제, 살균제, 살비제, 농약잔여물, 잔류농약, 진딧물약',
  },
  {
    method: 'general',
    items: `
      비료 | Houseplant fertilizer | 식물영양제, 퇴비, 거름, 액비, 화분영양제
      플로랄 폼 | Floral foam | 오아시스
      사료 | Pet food | 개사료, 고양이사료, 반려동물간식, 개껌, 강아지사료, 츄르, 물고기밥, 새모이, 강아지간식, 고양이간식, 캣닢, 습식사료, 건사료, 펠렛사료, 덴탈껌, 모이
      두부 모래 | Tofu cat litter | 펠릿모래
      톱밥 | Sawdust | 베딩, 건초
      동물 털 | Pet hair | 강아지털, 고양이털, 깃털, 닭털, 오리털, 거위털, 개털, 양털, 돼지털
      반려동물 배설물 | Pet waste | 강아지똥, 고양이똥, 배변봉투, 개똥, 배설물, 분변, 동물배설물, 새똥
      넥 카라 | Pet cone | 입마개, 반려동물빗
      곤충 표본 | Insect specimen | 표본, 박제, 죽은벌레, 벌집
      낚시 미끼 | Fishing bait | 미끼, 떡밥, 지렁이, 루어웜
      화분 깔망 | Pot mesh | 깔망, 식물이름표, 원예철사, 제초매트
    `,
  },
  {
    method: 'hygiene',
    items:
      '배변 패드 | Puppy pad | 애견패드, 강아지패드, 용변시트, 애완동물용변시트, 강아지기저귀, 매너벨트, 배변시트',
  },
  {
    method: 'reusableGoods',
    items: `
      목줄 | Leash | 리드줄, 하네스, 가슴줄, 개목걸이, 인식표, 자동줄, 산책줄, 강아지목걸이, 초크체인
      스크래처 | Cat scratcher | 스크래쳐, 고양이스크래쳐, 고양이스크래처, 스크래처리필
      반려동물 장난감 | Pet toy | 강아지장난감, 고양이장난감, 낚싯대장난감, 터그놀이
      반려동물 방석 | Pet bed | 강아지방석, 강아지옷, 애견옷, 애견방석, 숨숨집, 반려동물옷
      잠자리채 | Insect net | 매미채, 곤충채집망, 낚시뜰채
      반려동물 급수기 | Pet water bottle | 노즈워크, 캣터널, 캣닢인형, 고양이터널
      어항 장식 | Aquarium ornament | 인조수초, 유목, 여과재, 여과솜
    `,
  },
  {
    method: 'smallAppliance',
    items: `
      자동 급식기 | Automatic pet feeder | 자동급수기
      펫 드라이룸 | Pet dryer
      어항 여과기 | Aquarium filter | 여과기, 기포기, 어항히터
    `,
  },
  {
    method: 'fuelAppliance',
    conditions: ['powered'],
    items: '예초기 | Brush cutter | 잔디깎이, 잔디깎기',
  },
  {
    method: 'metal',
    conditions: ['tooLargeToRecycle'],
    items: `
      삽 | Shovel | 모종삽, 눈삽, 야전삽, 꽃삽
      호미 | Hand hoe | 괭이, 곡괭이, 갈퀴, 농기구, 쇠스랑, 레이크, 쟁기, 갈고리
    `,
  },
  {
    method: 'sharp',
    conditions: ['allMetal'],
    items: '낫 | Sickle | 도끼, 전지가위, 손도끼, 전정가위, 원예가위, 정글도',
  },
  {
    method: 'pet',
    items: '반려동물 사체 | Deceased pet | 동물사체, 사체, 죽은물고기, 죽은새, 죽은쥐, 죽은햄스터',
  },
  {
    method: 'takeBack',
    items:
      '빈 농약 용기 | Empty pesticide container | 농약병, 농약봉지, 영농폐비닐, 영농폐기물, 멀칭비닐, 하우스비닐',
  },
  {
    method: 'houseware',
    items: `
      반려동물 식기 | Pet bowl | 강아지밥그릇, 고양이밥그릇, 사료통, 모래삽
      쳇바퀴 | Hamster wheel | 채집통, 사육통, 은신처, 모이통
      식물 지지대 | Plant stake | 지지대, 화분걸이
    `,
  },
  { method: 'wood', items: '나무 조각 | Wood scraps | 나무토막, 장작, 대나무' },
  {
    method: 'heavyItem',
    items: `
      석등 | Stone lantern | 비석, 석탑, 돌하르방, 석상
      장승 | Wooden totem | 솟대
    `,
  },
];
