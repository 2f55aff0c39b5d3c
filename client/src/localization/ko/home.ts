export const home = {
  tabs: { home: '홈', share: '나눔', activity: '이용 내역', inbox: '소식', profile: '내 정보' },
  unreadTab: '{{label}}, 읽지 않은 소식 {{count}}개',
  greeting: '{{name}}님,\n오늘은 무엇을 비울까요?',
  pickerGreeting: '{{name}}님,\n오늘은 어떤 나눔이 있을까요?',
  search: '이건 어떻게 버리지?',
  active: '진행 중',
  activeLoadFailed: '진행 중인 내역을 불러오지 못했어요',
  showMore: '{{count}}건 더 보기',
  dispose: '큰 짐 버리기',
  plan: {
    description:
      '이삿날까지 팔고, 나누고, 남는 것만 버려요. 주인을 찾은 물건은 수수료를 돌려받아요.',
    start: '비울 물건 고르기',
    resume: '이어서 작성하기',
  },
  sticker: { title: '대형폐기물 배출', description: '수수료를 내고 집 앞에 내놓아요' },
  carryOut: { title: '내려드림', description: '견적을 비교하고 운반을 맡겨요' },
  nearby: { title: '우리 동네 무료나눔', description: '가까운 이웃이 내놓은 물건을 둘러보세요' },
  otherServices: '이렇게 비울 수도 있어요',
  services: {
    share: { title: '무료나눔', description: '필요한 이웃에게' },
    sale: { title: '중고 판매', description: '가전·가구 입찰 받기' },
    clothes: { title: '헌옷 판매', description: '무게만큼 입금' },
    donation: { title: '기부', description: '옷·책으로 세액공제' },
    construction: { title: '공사장 폐기물', description: '5톤 미만 배출 신고' },
    dictionary: { title: '배출 사전', description: '품목별 버리는 법' },
  },
  capitalOnly: '서울에서만 신고할 수 있어요',
  partner: {
    approved: { title: '파트너 일감 보기', description: '내 지역의 새 요청을 확인해요' },
    pending: { title: '파트너 심사 중', description: '확인이 끝나면 알려 드릴게요' },
    rejected: {
      title: '파트너 신청이 반려됐어요',
      description: '사유를 보고 다시 신청할 수 있어요',
    },
    suspended: { title: '파트너 활동이 정지됐어요', description: '사유를 확인해 주세요' },
  },
  tip: {
    title: '가전제품은 무료로 가져가요',
    message:
      '대형 가전 1대나 소형 가전 5개부터는 폐가전 무상방문수거(1599-0903)를 이용할 수 있어요.',
  },
};
