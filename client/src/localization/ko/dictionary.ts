import * as labels from '@holgabun/contracts/common/korean-labels';

export const dictionary = {
  errors: {
    STALE_WRITE: '다른 사람이 먼저 수정했어요. 다시 열어 주세요.',
    SUGGESTION_LIMIT_REACHED: '품목 제안은 하루에 {{limit}}건까지 보낼 수 있어요.',
  },
  notifications: {
    dictionary_suggestion_accepted: '제안해 주신 ‘{{itemName}}’ 품목을 이제 사전에서 볼 수 있어요.',
  },
  title: '배출 사전',
  wasteTypes: labels.wasteTypes,
  search: {
    label: '버릴 물건 검색',
    placeholder: '무엇을 버리시나요?',
    recent: '최근 검색',
    clearRecent: '모두 지우기',
    searchAgain: '{{text}} 다시 검색',
    common: '이사할 때 자주 버려요',
    tip: 'ㅅㅍ처럼 초성만 입력해도 찾을 수 있어요.',
    partialMatch: '딱 맞는 품목이 없어 비슷한 이름으로 찾았어요. 버리는 방법이 다를 수 있어요.',
    noMatch: '검색 결과가 없어요',
    noMatchMessage: '다른 이름으로 찾아보거나, 사전에 넣을 품목을 알려 주세요.',
  },
  suggestion: {
    title: '품목 제안하기',
    name: '품목 이름',
    note: '크기나 재질 (선택)',
    notePlaceholder: '예) 나무와 쇠로 되어 있고 높이는 1m쯤이에요',
    submit: '제안 보내기',
    sent: '제안을 보냈어요',
    sentMessage: '사전에 추가되면 알림으로 알려 드릴게요.',
  },
  entry: {
    steps: '버리는 순서',
    conditions: '이럴 땐 달라요',
    disclaimer: '배출 기준과 요일은 지역마다 달라요. 주민센터나 관리사무소의 안내가 우선이에요.',
  },
  eWaste: {
    title: '가전은 무료로도 버릴 수 있어요',
    message: '대형 가전 1개나 소형 가전 5개부터 폐가전 무상방문수거가 집에서 가져가요.',
    terms:
      '대형 가전을 내놓을 때는 소형 가전도 함께 가져가요. 부품을 떼어 냈거나 철거하지 않은 빌트인 가전은 안 돼요.',
    call: '{{phone}}에 전화하기',
  },
  options: {
    title: '비우는 방법',
    groups: { earning: '돈 받고 비우기', free: '무료로 비우기', charged: '비용 내고 버리기' },
    free: '무료',
    about: '약 {{amount}}',
    sale: {
      title: '중고 판매',
      description: '파트너가 입찰하고 직접 가져가요',
      typicalDescription: '‘{{category}}’ 최근 거래 {{count}}건의 중간 가격이에요',
      noPartner: '{{district}}에는 아직 매입 파트너가 없어 입찰이 없을 수 있어요',
      noPrice: '입찰 받기',
    },
    clothesSale: {
      title: '헌옷 판매',
      description: '집에서 무게를 재고 계좌로 보내 드려요',
      price: 'kg당 {{amount}}',
    },
    share: { title: '무료나눔', description: '필요한 이웃이 와서 가져가요' },
    donation: { title: '기부', description: '방문 수거 후 기부금 영수증을 받을 수 있어요' },
    eWaste: {
      title: '폐가전 무상수거',
      singleDescription: '{{phone}}에 전화하면 한 대도 가져가요',
      bundleDescription: '소형 가전 {{count}}개 이상을 모아 {{phone}}에 전화해요',
    },
    sticker: {
      title: '대형폐기물 배출',
      listed: '{{district}} 수수료예요. 건물 밖에 직접 내놓아요',
      item_unlisted: '{{district}} 수수료표에는 이 품목이 없어요. 가장 비슷한 품목을 골라 주세요',
      table_missing:
        '{{district}} 수수료표가 아직 없어요. 주민센터에서 신청하거나 다른 방법을 이용해 주세요',
      address_missing: '주소를 추가하면 수수료를 알려 드려요',
      openFeeList: '수수료표 보기',
      addAddress: '주소 추가',
      range: '{{min}}~{{max}}',
      sample: '예시 수수료',
      severalFees:
        '같은 규격에 수수료가 여러 개 올라와 있어요. 어느 쪽인지는 주민센터에 확인해 주세요.',
      showAll: '{{count}}개 모두 보기',
      related: '다른 종류와 부속품',
      surcharge: '{{amount}} 추가',
    },
    carryOut: {
      title: '내려드림',
      description: '집 안에서 밖까지 옮겨 드려요. 배출 수수료는 별도예요',
      typicalDescription:
        '{{district}} 최근 작업 {{count}}건의 중간 가격이에요. 배출 수수료는 별도예요',
      noPrice: '견적 받기',
    },
    constructionReport: {
      title: '공사장 폐기물 신고',
      description: '서울에서 5톤 미만이면 앱에서 신고해요. 봉투와 운반 비용은 별도예요',
      noPrice: '신고하기',
    },
  },
};
