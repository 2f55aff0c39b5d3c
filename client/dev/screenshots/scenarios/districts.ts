import type { Scenario } from '../scenario';

function createOrderFormRoute(roadAddress: string): Scenario['route'] {
  return async (api) => {
    await api.post('/addresses', { label: '우리 집', roadAddress, lat: 36.5585, lng: 127.327 });
    return '/orders/new';
  };
}

export const scenarios: Scenario[] = [
  {
    name: 'districts-calendar',
    user: 'new',
    route: createOrderFormRoute('세종특별자치시 연동면 청연로 570'),
    async runSteps({ page, pressControl, typeText, t }) {
      await typeText(t('orders.form.search'), '쇼파');
      await pressControl(new RegExp(t('orders.form.add', { label: '.*3.*' })));
      await pressControl(t('common.next'));
      await page.getByText('20:00~24:00').waitFor();
    },
  },
  {
    name: 'districts-incomplete-address',
    user: 'new',
    route: createOrderFormRoute('세종특별자치시 연동면'),
  },
  {
    name: 'districts-contact',
    user: 'new',
    route: '/orders/new',
    async runSteps({ api, page, signInOperator, t }) {
      const operatorApi = await signInOperator();
      await operatorApi.patch('/operator/districts/47130', {
        departmentName: '자원순환과',
        departmentPhone: '054-555-0100',
        websiteUrl: 'https://www.gyeongju.go.kr',
        notice: '배출 신고는 행정복지센터에서 받고 있어요.',
        isStickerSaleOpen: false,
      });
      const location = { roadAddress: '경상북도 경주시 양정로 260', lat: 35.8562, lng: 129.2247 };
      await api.post('/addresses', { label: '우리 집', ...location });
      await page.reload();
      await page.getByText(t('addresses.district.notice')).scrollIntoViewIfNeeded();
    },
  },
];
