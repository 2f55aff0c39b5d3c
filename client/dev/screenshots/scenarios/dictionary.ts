import type { Scenario } from '../scenario';

function createEntryScenario(
  name: string,
  searchText: string,
  user: Scenario['user'] = 'resident',
): Scenario {
  return {
    name: `dictionary-${name}`,
    user,
    route: async (api) => `/dictionary/${await api.findId(`/dictionary?q=${searchText}`)}`,
  };
}

export const scenarios: Scenario[] = [
  {
    name: 'dictionary-search',
    user: 'resident',
    route: '/dictionary',
    async runSteps({ page, t, typeText, captureScreenshot }) {
      await captureScreenshot('empty');
      await typeText(t('dictionary.search.label'), '타임머신');
      await page.getByText(t('dictionary.search.noMatch')).waitFor();
      await captureScreenshot('no-match');
      await typeText(t('dictionary.search.label'), '나무 국자');
      await page.getByText(t('dictionary.search.partialMatch')).waitFor();
      await captureScreenshot('partial-match');
      await typeText(t('dictionary.search.label'), 'ㅅㅍ');
      await page.getByText(t('dictionary.search.partialMatch')).waitFor({ state: 'hidden' });
    },
  },
  createEntryScenario('sofa', 'sofa'),
  {
    ...createEntryScenario('related-fees', 'flowerpot'),
    async runSteps({ page, t }) {
      await page.getByText(t('dictionary.entry.steps')).scrollIntoViewIfNeeded();
    },
  },
  createEntryScenario('refrigerator', 'refrigerator'),
  createEntryScenario('clothes', 'clothes'),
  createEntryScenario('conditions', 'ladle'),
  createEntryScenario('no-address', 'desk', 'new'),
];
