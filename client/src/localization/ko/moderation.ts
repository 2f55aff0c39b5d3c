import * as labels from '@holgabun/contracts/common/korean-labels';

export const moderation = {
  errors: { CANNOT_TARGET_SELF: '나 자신은 신고하거나 차단할 수 없어요.' },
  notifications: { review_removed: '{{date}}에 쓴 후기가 운영 정책에 따라 삭제됐어요.' },
  menu: '신고 및 차단',
  report: {
    share_post: '글 신고',
    chat_message: '메시지 신고',
    review: '후기 신고',
    user: '사용자 신고',
  },
  removedReview: '운영 정책에 따라 삭제된 후기예요. 평점에 반영되지 않아요.',
  reason: '어떤 문제가 있나요?',
  reasons: labels.reportReasons,
  reasonRequired: '신고 사유를 골라 주세요.',
  note: '자세한 내용 (선택)',
  noteHint: '누가 신고했는지 상대에게 알리지 않아요.',
  submit: '신고하기',
  reported: '신고를 접수했어요. 홀가분이 확인할게요',
  block: '차단하기',
  blockTitle: '{{name}}님을 차단할까요?',
  blockMessage:
    '서로의 나눔 글과 일감이 보이지 않고 채팅도 할 수 없어요. 진행 중인 나눔 신청과 예약은 취소돼요. 차단은 내 정보에서 해제할 수 있어요.',
  blocked: '차단했어요',
  blockedUsers: '차단한 사용자',
  unblock: '해제',
  unblockUser: '{{name}}님 차단 해제',
  unblocked: '차단을 해제했어요',
  noBlocksTitle: '차단한 사용자가 없어요',
  noBlocksMessage: '나눔 글이나 채팅의 오른쪽 위 메뉴에서 차단할 수 있어요.',
};
