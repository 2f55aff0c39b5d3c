import * as labels from '@holgabun/contracts/common/korean-labels';

export const moderation = {
  description: '사용자가 신고한 나눔 글, 메시지, 후기, 사용자를 신고 당시 내용으로 확인해요.',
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
  reasons: labels.reportReasons,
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
  removeReview: {
    label: '후기 삭제',
    title: '이 후기를 삭제할까요?',
    description: '후기가 숨겨지고 파트너 평점에서 빠져요. 작성자에게 알리며, 되돌릴 수 없어요.',
    success: '후기를 삭제했어요.',
  },
  targetRemoved: '이 내용은 삭제됐어요.',
  terms: {
    description: '제목이나 설명에 이 표현이 들어간 나눔 글은 올리거나 수정할 수 없어요.',
    empty: '아직 금지어가 없어요. 의약품, 담배처럼 나눌 수 없는 물건부터 추가해 보세요.',
    term: '금지어',
    addedAt: '추가 일시',
    action: '관리',
    add: {
      label: '금지어 추가',
      title: '금지어 추가',
      description:
        '띄어쓰기, 문장 부호, 대소문자는 구분하지 않아요. 두 글자 이상의 한글은 다른 낱말 안에 있어도 걸러요. 이미 올라온 글은 그대로 남아요.',
      success: '금지어를 추가했어요.',
    },
    delete: {
      label: '삭제',
      title: '‘{{term}}’ 금지어를 삭제할까요?',
      description: '나눔 글에 이 표현을 다시 쓸 수 있어요.',
      success: '금지어를 삭제했어요.',
    },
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

export const sharePosts = {
  description: '모든 나눔 글과 신청을 확인하고, 문제가 있는 글을 내려요.',
  empty: '이 상태의 나눔 글이 없어요.',
  title: '제목',
  purgedTitle: '탈퇴한 사용자의 글',
  owner: '올린 사람',
  neighborhood: '동네',
  postedAt: '올린 일시',
  availableUntil: '나눔 마감',
  requests: '나눔 신청',
  picker: '신청한 사람',
  statuses: labels.sharePostStatuses,
  requestStatuses: { ...labels.pickupRequestStatuses, closed: '차단·이용 정지로 종료' },
  clearNoShow: {
    label: '불참 기록 지우기',
    title: '약속 불참 기록을 지울까요?',
    description: '예약 취소로 바뀌고 불참 횟수에서 빠져요.',
    success: '불참 기록을 지웠어요.',
  },
};
