import type { ReportTarget } from '@holgabun/contracts/aggregation/moderation';
import { router } from 'expo-router';

export function openReportForm(target: ReportTarget): void {
  router.push({ pathname: '/report', params: target });
}
