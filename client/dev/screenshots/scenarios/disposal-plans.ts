import { addCalendarDays, getSeoulDate } from '@holgabun/contracts/common/seoul-time';
import { getTestNow } from '../../../../server/dev/test-clock';
import type { ApiClient } from '../../local-servers/api-client';
import type { Scenario, ScenarioTools } from '../scenario';

const HOME_ADDRESS = {
  label: '우리 집',
  roadAddress: '서울특별시 노원구 노해로 437',
  unitDetail: '103동 904호',
  lat: 37.6542,
  lng: 127.0568,
};

/** The sample calendar allows only Mondays here. */
const SEJONG_ADDRESS = {
  label: '우리 집',
  roadAddress: '세종특별자치시 연동면 청연로 570',
  lat: 36.5585,
  lng: 127.327,
};

async function getFormRoute(api: ApiClient, address = HOME_ADDRESS): Promise<string> {
  await api.post('/addresses', address);
  return '/disposal-plans/new';
}

async function getPlanRoute(api: ApiClient, status: string): Promise<string> {
  return `/disposal-plans/${await api.findId('/activity?recordType=disposal_plan', { status })}`;
}

async function addTypedList({ page, t, typeText, pressControl }: ScenarioTools, text: string) {
  await typeText(t('plans.list.typed'), text);
  await pressControl(t('plans.list.add'));
  await page.getByText(t('plans.list.added')).waitFor();
}

async function captureSection(tools: ScenarioTools, titleKey: string, name: string) {
  const title = tools.page.getByText(new RegExp(`^${tools.t(titleKey, { date: '.*' })}$`)).first();
  await title.evaluate((element) => element.scrollIntoView());
  await tools.captureScreenshot(name);
}

export const scenarios: Scenario[] = [
  { name: 'plan-home', user: 'mover', route: '/' },
  {
    name: 'plan-form',
    user: 'new',
    route: (api) => getFormRoute(api),
    async runSteps(tools) {
      const { page, t, pressControl, captureScreenshot } = tools;
      await page.getByRole('radio').nth(6).click();
      await captureScreenshot('1-list');
      await addTypedList(tools, '소파, 자전거, 매트리스, 책장 2, 냉장고, 옷 3봉투, 책 2상자');
      await captureSection(tools, 'plans.rooms.bedroom', '2-grid');
      await captureSection(tools, 'plans.list.listed', '3-quantities');
      await pressControl(t('common.next'));
      await captureScreenshot('4-size');
      await pressControl(/^(쇼파 3인용|Sofa · 3)/);
      await pressControl(/^(매트리스 2인용|Mattress · (2|Double))/);
      await captureScreenshot('5-proposal');
      await pressControl(t('common.next'));
      await captureScreenshot('6-photos');
      await tools.attachPhotos('sofa', 'bookshelf', 'refrigerator', 'bicycle');
      await page.getByText(t('plans.photos.optional'), { exact: true }).waitFor();
      await captureSection(tools, 'plans.photos.title', '7-photos-taken');
      await pressControl(t('plans.carryOut.action'));
      await captureSection(tools, 'plans.review.schedule', '8-review');
      await captureSection(tools, 'plans.review.shareUnsold', '9-carry-out');
      await pressControl(new RegExp(`^${t('payments.pay', { amount: '.*' })}$`));
      await page.getByText(t('plans.next.title')).waitFor();
    },
  },
  {
    name: 'plan-uncovered',
    user: 'new',
    route: (api) => getFormRoute(api, { ...HOME_ADDRESS, ...SEJONG_ADDRESS }),
    async runSteps(tools) {
      const { page, t, pressControl, typeText } = tools;
      await page.getByRole('radio').first().click();
      await addTypedList(tools, '이불, 자전거, 건전지, 할머니 책장, 쀍뛟');
      await captureSection(tools, 'plans.list.typed', '1-typed');
      await typeText(t('plans.list.typed'), '');
      await pressControl(t('common.next'));
    },
  },
  {
    name: 'plan-active',
    user: 'mover',
    route: (api) => getPlanRoute(api, 'active'),
  },
  {
    name: 'plan-sections',
    user: 'mover',
    route: (api) => getPlanRoute(api, 'active'),
    async runSteps(tools) {
      await captureSection(tools, 'plans.items.title', '1-items');
      await captureSection(tools, 'plans.putOut.title', '2-put-out');
      await captureSection(tools, 'plans.checklist.eWaste', '3-e-waste');
      await captureSection(tools, 'plans.money.title', '4-money');
      await tools.pressControl(tools.t('plans.move.action'));
      await tools.captureScreenshot('5-deadline');
      await tools.pressControl(tools.t('common.close'));
      await tools.pressControl(tools.t('plans.cancel.action'));
    },
  },
  { name: 'plan-completed', user: 'mover', route: (api) => getPlanRoute(api, 'completed') },
  {
    name: 'plan-order-lines',
    user: 'mover',
    route: async (api) => `/orders/${await api.findId('/orders', { status: 'paid' })}`,
    async runSteps({ page, t }) {
      await page.getByText(t('plans.lineOffer.action')).last().scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'plan-unpaid',
    user: 'new',
    async route(api) {
      const { id: addressId } = await api.post('/addresses', HOME_ADDRESS);
      const dictionaryEntryId = await api.findId('/dictionary?q=자전거');
      const feeItemId = await api.findId('/fee-items?districtCode=11350', { itemName: '자전거' });
      const plan = await api.post('/disposal-plans', {
        addressId,
        deadlineDate: addCalendarDays(getSeoulDate(getTestNow()), 7),
        items: [{ dictionaryEntryId, optionType: 'share', qty: 1, feeItemId }],
      });
      return `/disposal-plans/${plan.id}`;
    },
  },
];
