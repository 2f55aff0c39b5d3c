import { expect } from '@playwright/test';
import type { ApiClient } from '../../local-servers/api-client';
import type { Scenario } from '../scenario';

const HOME_ADDRESS = {
  label: '우리 집',
  roadAddress: '서울특별시 강남구 테헤란로 152',
  lat: 37.5,
  lng: 127.0365,
};

async function getPostFormRoute(api: ApiClient): Promise<string> {
  await api.post('/addresses', HOME_ADDRESS);
  await api.post('/addresses', { ...HOME_ADDRESS, label: '작업실' });
  return '/share-posts/new';
}

export const scenarios: Scenario[] = [
  {
    name: 'form-photos',
    user: 'new',
    route: getPostFormRoute,
    async runSteps({ page, t, attachPhotos }) {
      await attachPhotos('chair');
      await page.getByLabel(t('photos.open', { number: 1 })).waitFor();
      await page.route('**/photos', (route) => route.abort());
      await attachPhotos('chair');
      await page.getByLabel(t('photos.retryUpload', { number: 2 })).waitFor();
    },
  },
  {
    name: 'form-missing-address',
    user: 'new',
    route: getPostFormRoute,
    async runSteps({ page, api, t, pressControl, typeText }) {
      await page.getByText('작업실', { exact: true }).waitFor();
      await typeText(t('share.form.title'), '원목 의자');
      await api.delete(`/addresses/${await api.findId('/addresses', { label: '작업실' })}`);
      await page.reload();
      const error = page.getByText(t('common.missingAddress'));
      await error.waitFor();
      await pressControl(t('share.form.create.submit'));
      await expect(error).toBeInViewport({ ratio: 1 });
    },
  },
  {
    name: 'form-search-limit',
    user: 'resident',
    route: '/share',
    runSteps: ({ t, typeText }) => typeText(t('share.feed.search'), '가'.repeat(101)),
  },
];
