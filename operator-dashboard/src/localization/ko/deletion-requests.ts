export const deletionRequests = {
  description:
    '개인정보는 요청 28일 뒤에 자동으로 파기돼요. 주고받을 대금은 그 전에 정리해 주세요.',
  empty: '이 상태의 탈퇴 요청이 없어요.',
  user: '회원',
  createdAt: '요청 일시',
  purgedAt: '파기(예정) 일시',
  receivable: '회원이 받을 대금',
  payable: '회원이 보낼 대금',
  sources: { app: '앱에서 요청', web: '웹에서 요청', detached: '번호 없이 1년 경과' },
  statuses: { pending: '파기 대기', failed: '파기 실패', purged: '파기 완료' },
};
