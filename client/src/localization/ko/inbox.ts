export const inbox = {
  title: '소식',
  segments: { updates: '알림', chats: '채팅' },
  markAllRead: '모두 읽음',
  unread: '읽지 않음',
  unreadMessages: '읽지 않은 메시지 {{count}}개',
  noMessages: '첫 메시지를 보내 보세요.',
  noChatsTitle: '아직 채팅이 없어요',
  noChatsMessage: '나눔 신청이 수락되면 이웃과 채팅이 열려요.',
  noUpdatesTitle: '아직 알림이 없어요',
  noUpdatesMessage: '배출이나 나눔을 신청하면 진행 소식을 여기에 모아 드려요.',
  sms: {
    title: '문자 알림',
    recipient: '{{phone}} 번호로 보내 드려요. 광고는 보내지 않아요.',
    noRecipient: '문자를 받으려면 내 정보에서 휴대폰 번호를 등록해 주세요.',
    isUrgentSmsEnabled: {
      label: '급한 소식',
      description:
        '수거 실패, 일정 변경과 취소, 첫 견적, 문의 답변 같은 알림을 2분 안에 읽지 않으면 문자로 알려 드려요.',
    },
    isJobDigestEnabled: {
      label: '새 일감',
      description:
        '활동 지역의 새 일감 수를 모아 30분에 한 번, 하루 {{limit}}번까지 알려 드려요. 밤 9시부터 아침 8시까지는 보내지 않아요.',
    },
    alwaysSent: {
      title: '꺼도 보내 드리는 문자',
      description: '인증번호, 예약번호, 환불 안내, 입금 계좌나 휴대폰 번호의 변경 안내',
    },
    dailyLimit:
      '인증번호와 변경 안내를 빼고 하루 {{limit}}통까지 보내요. 그 뒤의 소식은 앱에서 볼 수 있어요.',
  },
};
