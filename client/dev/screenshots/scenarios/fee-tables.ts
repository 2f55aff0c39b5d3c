import type { ApiClient } from '../../local-servers/api-client';
import type { Scenario } from '../scenario';

// Each scenario replaces the fee table of a district that no other scenario uses.
const LOCATIONS = {
  '11260': { roadAddress: '서울특별시 중랑구 봉화산로 179', lat: 37.6063, lng: 127.0927 },
  '11305': { roadAddress: '서울특별시 강북구 도봉로89길 13', lat: 37.6397, lng: 127.0255 },
  '11320': { roadAddress: '서울특별시 도봉구 마들로 656', lat: 37.6688, lng: 127.0471 },
  '11350': { roadAddress: '서울특별시 노원구 노해로 437', lat: 37.6542, lng: 127.0568 },
};
type DistrictCode = keyof typeof LOCATIONS;

function createHomeRoute(districtCode: DistrictCode): Scenario['route'] {
  return async (api) => {
    await api.post('/addresses', { label: '우리 집', ...LOCATIONS[districtCode] });
    return '/';
  };
}

async function importFees(operatorApi: ApiClient, districtCode: DistrictCode, rows: string[]) {
  const formData = new FormData();
  formData.append('file', new Blob([['분류,품목,규격,수수료', ...rows].join('\n')]), 'fees.csv');
  await operatorApi.post(`/operator/fee-imports?districtCode=${districtCode}`, formData);
}

export const scenarios: Scenario[] = [
  {
    name: 'fees-no-table',
    user: 'new',
    route: createHomeRoute('11305'),
    async runSteps({ api, signInOperator, pressControl, t }) {
      const operatorApi = await signInOperator();
      await importFees(operatorApi, '11305', ['가구류,소파,3인용,7000']);
      const feeItemId = await api.findId('/fee-items?districtCode=11305');
      await operatorApi.delete(`/operator/fee-items/${feeItemId}`);
      await pressControl(t('home.sticker.title'));
    },
  },
  {
    name: 'fees-removed-item',
    user: 'new',
    route: createHomeRoute('11320'),
    async runSteps({ page, signInOperator, pressControl, t }) {
      const operatorApi = await signInOperator();
      await importFees(operatorApi, '11320', ['가구류,소파,3인용,7000']);
      await pressControl(t('home.sticker.title'));
      await pressControl(new RegExp(t('orders.form.add', { label: '.*3.*' })));
      await importFees(operatorApi, '11320', ['가구류,의자,1인용,2000']);
      await page.reload();
      await page.getByText(t('orders.form.unavailable')).waitFor();
    },
  },
  {
    name: 'fees-several',
    user: 'new',
    route: createHomeRoute('11350'),
    async runSteps({ signInOperator, pressControl, captureScreenshot, t }) {
      const rows = ['가구류,소파,3인용,7000', '가구류,소파,3인용,10000'];
      await importFees(await signInOperator(), '11350', rows);
      await pressControl(t('home.sticker.title'));
      await pressControl(new RegExp(t('orders.form.add', { label: '.*3.*' })));
      await captureScreenshot('items');
      await pressControl(t('common.next'));
      await captureScreenshot('put-out');
      await pressControl(t('common.next'));
    },
  },
  {
    name: 'fees-assistant',
    user: 'new',
    route: createHomeRoute('11260'),
    async runSteps({ signInOperator, pressControl, typeText, captureScreenshot, page, t }) {
      async function openAssistant(query: string) {
        await typeText(t('orders.form.search'), query);
        await page.getByRole('heading', { name: query }).first().waitFor();
        await pressControl(new RegExp(t('fees.assistant.open')));
      }
      const addLabel = new RegExp(t('fees.assistant.add', { total: '' }));
      await importFees(await signInOperator(), '11260', [
        '가구류,장롱,폭30㎝당,2000',
        '가구류,소파,1인용,3000',
        '가구류,소파,1인 추가 시,1000',
        '가구류,책상,편수,4000',
        '가구류,책상,양수,7000',
        '가구류,유리,모든 규격,2000',
      ]);
      await pressControl(t('home.sticker.title'));
      await captureScreenshot('list');
      await openAssistant('장롱');
      await typeText(t('fees.questions.width.label'), '300');
      await captureScreenshot('width');
      await pressControl(addLabel);
      await captureScreenshot('measured');
      await openAssistant('책상');
      await captureScreenshot('terms');
      await pressControl(/^(양수|Drawers on both sides)$/);
      await pressControl(t('fees.parts.glass'));
      await captureScreenshot('parts');
      await pressControl(addLabel);
      await typeText(t('orders.form.search'), '냉장고');
      await page.getByText(t('fees.unlistedAppliance.title')).waitFor();
      await captureScreenshot('appliance');
      await pressControl(t('common.next'));
      await page.getByText(t('orders.form.putOutHeading')).waitFor();
      await pressControl(t('common.next'));
    },
  },
];
