import * as labels from '@holgabun/contracts/common/korean-labels';

export const construction = {
  description: '서울의 5톤 미만 공사장 생활폐기물 신고예요. 구청의 처리 결과를 기록해요.',
  empty: '이 상태의 신고가 없어요. 지난 신고는 전체에서 볼 수 있어요.',
  reportNo: '신고번호',
  site: '공사 현장',
  startDate: '공사 시작일',
  putOutDate: '배출일',
  period: '공사 기간',
  waste: '폐기물 종류',
  weight: '예상 배출량',
  weightKg: '{{weightKg, number}}kg',
  transport: '운반 방법',
  vehicleNo: '차량번호',
  statuses: labels.constructionStatuses,
  transportMethods: labels.transportMethods,
  wasteTypes: labels.constructionWasteTypes,
  accept: {
    label: '승인 기록',
    title: '구청이 신고를 승인했나요?',
    description: '신고자에게 알림이 가요.',
    success: '승인으로 기록했어요.',
  },
  reject: {
    label: '반려 기록',
    title: '구청이 신고를 반려했나요?',
    description: '구청이 알려 준 사유를 적어 주세요. 신고자에게 보여요.',
    success: '반려로 기록했어요.',
  },
  reopen: {
    label: '다시 검토',
    title: '처리 결과를 잘못 기록했나요?',
    description: '신고 접수 상태로 되돌려요. 신고자에게 알림이 가고 사유가 보여요.',
    success: '신고 접수 상태로 되돌렸어요.',
  },
};
