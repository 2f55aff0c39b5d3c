export const photos = {
  label: '사진',
  optionalLabel: '사진 (선택)',
  required: '사진을 1장 이상 추가해 주세요.',
  sources: { camera: '사진 찍기', gallery: '앨범에서 고르기' },
  open: '사진 {{number}} 크게 보기',
  remove: '사진 {{number}} 삭제',
  removeLabel: '삭제',
  uploading: '사진 {{number}} 올리는 중',
  retryUpload: '사진 {{number}} 다시 올리기',
  unreadable: '열 수 없음',
  previous: '이전 사진',
  next: '다음 사진',
  pickFailed:
    '사진을 가져오지 못했어요. 계속 안 되면 앱을 완전히 닫았다가 다시 열어 주세요. 입력한 내용은 남아 있어요.',
  openSettings: '설정에서 켜기',
  permissions: {
    title: '앱 권한',
    heading: '모든 권한은 선택이에요',
    description: '필요한 순간에만 여쭤봐요. 허용하지 않아도 홀가분을 쓸 수 있어요.',
    allow: '허용하기',
    changeInSettings: '휴대폰 설정 열기',
    states: {
      granted: '허용함',
      denied: '허용 안 함',
      undetermined: '쓸 때 물어봄',
      unneeded: '권한 필요 없음',
    },
    camera: {
      title: '카메라',
      purpose: '버리거나 나눌 물건을 바로 찍을 때 써요. 꺼 두면 앨범에서 고를 수 있어요.',
    },
    gallery: {
      title: '사진',
      purpose:
        '홀가분은 직접 고른 사진만 볼 수 있고, 사진에 담긴 위치 정보는 지워요. 중고 판매에는 사진이 1장 이상 필요해요.',
    },
    notifications: {
      title: '알림',
      purpose: '배출일 전날 저녁에 알려 드려요. 다른 알림은 소식 탭에서 볼 수 있어요.',
    },
    noLocation: '위치 권한은 쓰지 않아요. 가까운 나눔은 저장한 주소를 기준으로 찾아요.',
  },
};
