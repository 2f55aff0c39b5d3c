import { screen } from '@testing-library/react-native';
import {
  createResident,
  getDateFromToday,
  pickDate,
  pressControl,
  renderApp,
  typeText,
} from '../support';

export const REPORT_FORM_URL = '/construction-reports/new';
export const WEIGHT_LIMIT_MESSAGE = /5톤\(5,000kg\) 미만만 신고할 수 있어요/;

export async function enterWorkPeriod(startDayOffset: number, endDayOffset: number) {
  await pickDate('공사 시작일', getDateFromToday(startDayOffset));
  await pickDate('공사 종료일', getDateFromToday(endDayOffset));
  await pressControl('다음');
}

export async function fillReportUntilTransport(weightText: string, endDayOffset = 7) {
  const account = await createResident();
  await renderApp({ account, url: REPORT_FORM_URL });
  await screen.findByText('우리 집');
  await enterWorkPeriod(endDayOffset - 4, endDayOffset);
  await pressControl('목재');
  await typeText('예상 배출량', weightText);
  await pressControl('다음');
  return account;
}
