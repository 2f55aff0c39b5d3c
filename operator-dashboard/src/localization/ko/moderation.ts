export const moderation = {
  description: '사용자가 신고한 나눔 글, 메시지, 사용자를 신고 당시 내용으로 확인해요.',
  empty: '이 상태의 신고가 없어요. 지난 신고는 전체에서 볼 수 있어요.',
  content: '신고된 내용',
  reportedUser: '신고 대상',
  note: '신고자가 남긴 말',
  reviewedAt: '처리 일시',
  statuses: {
    open: '검토 대기',
    resolved: '처리 완료',
    dismissed: '문제없음',
  },
  targetTypes: {
    share_post: '나눔 글',
    chat_message: '채팅 메시지',
    user: '사용자',
  },
  reasons: {
    payment_demanded: '금전 요구',
    prohibited_item: '금지 품목',
    spam: '광고·도배',
    abuse: '욕설·괴롭힘',
    other: '기타',
  },
  removePost: {
    label: '글 내리기',
    title: '이 나눔 글을 내릴까요?',
    description: '글이 바로 사라지고, 이 글의 신고가 모두 처리돼요.',
    success: '글을 내렸어요.',
  },
  removeMessage: {
    label: '메시지 삭제',
    title: '이 메시지를 삭제할까요?',
    description: '두 사람의 채팅에 삭제된 메시지로 표시되고, 신고가 처리돼요. 되돌릴 수 없어요.',
    success: '메시지를 삭제했어요.',
  },
  resolve: {
    label: '처리 완료',
    title: '처리 완료로 기록할까요?',
    description: '신고가 타당했다고 기록해요. 신고된 내용은 지워지지 않아요.',
    success: '신고를 처리했어요.',
  },
  dismiss: {
    label: '문제없음',
    title: '문제없음으로 기록할까요?',
    description: '신고된 내용은 그대로 두고 신고를 닫아요.',
    success: '신고를 닫았어요.',
  },
};
