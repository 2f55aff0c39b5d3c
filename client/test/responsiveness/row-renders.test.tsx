import { screen, waitFor } from '@testing-library/react-native';
import { HOUSEHOLD_FEE_ROWS } from '../disposal-plans/fixtures';
import { importNowonFees } from '../orders/fixtures';
import { createNeighbor, createPost, createReservation } from '../share/fixtures';
import {
  createResident,
  getDateFromToday,
  NOWON_ADDRESS,
  pickDate,
  pressControl,
  renderApp,
  sentRequests,
  typeText,
  waitForIdleNetwork,
} from '../support';

interface RowCase {
  name: string;
  openList: () => Promise<unknown>;
  rowLabel: RegExp;
  changeList: () => Promise<unknown>;
  /** The rows that `changeList` changes. */
  expectedLabels?: string[];
}

async function openRoute(url: string) {
  await renderApp({ account: await createResident(NOWON_ADDRESS), url });
}

async function openPlanGrid() {
  await openRoute('/disposal-plans/new');
  await pressControl('소파');
}

async function openPlanProposal() {
  await importNowonFees(HOUSEHOLD_FEE_ROWS);
  await openPlanGrid();
  await pickDate('다 비울 날', getDateFromToday(7));
  for (const label of ['자전거', '헌 옷', '다음', '소파 3인용', '자전거 성인용']) {
    await pressControl(label);
  }
}

async function openFeeList() {
  await importNowonFees([
    '가구류,가림막,소형,1000',
    '가구류,가림막,대형,2000',
    '가구류,가림판,폭30cm당,3000',
  ]);
  await openRoute('/orders/new');
}

async function typeSearchQuery(label: string, text: string, route: string) {
  sentRequests.length = 0;
  await typeText(label, text);
  await waitFor(() => expect(sentRequests).toContain(route));
  await waitForIdleNetwork();
}

// Tiles, a listed item's stepper and the date cards.
const PLAN_ROW_LABEL = /^(소파|책상|자전거|소파 늘리기|\d+월 \d+일 .*)$/;

const ROW_CASES: RowCase[] = [
  {
    name: "a tap in the plan's grid",
    openList: openPlanGrid,
    rowLabel: PLAN_ROW_LABEL,
    changeList: () => pressControl('자전거'),
    expectedLabels: ['자전거'],
  },
  {
    name: "a keystroke in the plan's typed list",
    openList: openPlanGrid,
    rowLabel: PLAN_ROW_LABEL,
    changeList: () => typeText('비울 물건', '침'),
  },
  {
    name: "a choice in the plan's proposal",
    openList: openPlanProposal,
    rowLabel: /빼기$/,
    changeList: () => pressControl('자전거: 배출'),
    expectedLabels: ['자전거 빼기'],
  },
  {
    name: "a removal from the plan's proposal",
    openList: openPlanProposal,
    rowLabel: /빼기$/,
    async changeList() {
      await pressControl('자전거 빼기');
      await waitFor(() => expect(screen.queryAllByLabelText(/빼기$/).length).toBe(2));
      await waitForIdleNetwork();
    },
  },
  {
    name: 'a quantity change in the fee list',
    async openList() {
      await openFeeList();
      await pressControl('가림막 소형 담기');
      await pressControl('가림판 맞는 규격 찾기');
      await typeText('폭이 얼마인가요?', '60');
      await pressControl('담기 · 6,000원');
    },
    rowLabel: /(담기|빼기|늘리기)$/,
    changeList: () => pressControl('가림막 소형 늘리기'),
    expectedLabels: ['가림막 소형 늘리기'],
  },
  {
    name: 'a keystroke in the fee list',
    openList: openFeeList,
    rowLabel: /담기$/,
    async changeList() {
      await typeText('품목 검색', '가림마');
      await waitFor(() => expect(screen.queryAllByLabelText(/담기$/).length).toBe(2));
    },
  },
  {
    name: 'a keystroke in the dictionary',
    async openList() {
      await openRoute('/dictionary');
      await typeSearchQuery('버릴 물건 검색', '냉장', 'GET /dictionary');
    },
    rowLabel: /냉장고$/,
    changeList: () => typeSearchQuery('버릴 물건 검색', '냉장고', 'GET /dictionary'),
  },
  {
    name: 'a keystroke in the address search',
    async openList() {
      await openRoute('/addresses/new');
      await typeSearchQuery('주소 검색', '강남', 'GET /geo/search');
    },
    rowLabel: /^서울특별시 강남구/,
    changeList: () => typeSearchQuery('주소 검색', '강남구', 'GET /geo/search'),
  },
  {
    name: 'a keystroke in the list of districts',
    async openList() {
      await openRoute('/addresses/new');
      await pressControl('목록에서 동네 고르기');
      await pressControl('서울특별시');
    },
    rowLabel: /구$/,
    changeList: () => typeText('이름으로 찾기', '구'),
  },
  {
    name: 'a keystroke in the share feed',
    async openList() {
      await createPost(await createNeighbor());
      await renderApp({ account: await createNeighbor(), url: '/share' });
    },
    rowLabel: /^3인용 소파/,
    changeList: () => typeText('나눔 검색', '소'),
  },
  {
    name: 'a keystroke in a chat',
    async openList() {
      const { owner, picker, chatPath, messagesPath } = await createReservation();
      await owner.api.post(messagesPath, { text: '언제 오세요?' });
      await renderApp({ account: picker, url: chatPath });
    },
    rowLabel: /언제 오세요/,
    changeList: () => typeText('메시지', '곧'),
  },
];

/** A row's element gets a new props object each time that the row renders. */
function getRowPropsByLabel(rowLabel: RegExp) {
  const rows = screen.getAllByLabelText(rowLabel);
  return new Map(rows.map(({ props }) => [props.accessibilityLabel, props]));
}

it.each(ROW_CASES)('renders no unchanged row after $name', async (rowCase) => {
  const { openList, rowLabel, changeList, expectedLabels = [] } = rowCase;
  await openList();
  await screen.findAllByLabelText(rowLabel);
  await waitForIdleNetwork();
  const previousProps = getRowPropsByLabel(rowLabel);

  await changeList();

  const remainingRows = [...getRowPropsByLabel(rowLabel)].filter(([label]) =>
    previousProps.has(label),
  );
  const renderedRows = remainingRows.filter(([label, props]) => props !== previousProps.get(label));
  expect(remainingRows.length).toBeGreaterThan(expectedLabels.length);
  expect(renderedRows.map(([label]) => label)).toEqual(expectedLabels);
});
