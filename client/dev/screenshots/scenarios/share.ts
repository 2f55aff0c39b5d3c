import type { ApiClient } from '../../local-servers/api-client';
import type { Scenario } from '../scenario';

function createOwnPostRoute(status: string, suffix = '') {
  return async (api: ApiClient) =>
    `/share-posts/${await api.findId('/share-posts/mine', { status })}${suffix}`;
}

function createRequestRoute(status: string) {
  return async (api: ApiClient) =>
    `/pickup-requests/${await api.findId('/pickup-requests', { status })}`;
}

async function getNeighborPostRoute(api: ApiClient) {
  const feedPath = '/share-posts?lat=37.5&lng=127.0365&radius=3';
  return `/share-posts/${await api.findId(feedPath, { title: '2인용 패브릭 소파' })}`;
}

export const scenarios: Scenario[] = [
  { name: 'share-feed', user: 'picker', route: '/share' },
  { name: 'share-feed-no-address', user: 'new', route: '/share' },
  {
    name: 'share-feed-no-match',
    user: 'picker',
    route: '/share',
    runSteps: async ({ page, t, typeText }) => {
      await typeText(t('share.feed.search'), '피아노');
      await page.getByText(t('share.feed.noMatchTitle')).waitFor();
    },
  },
  { name: 'share-alerts', user: 'picker', route: '/share-posts/alerts' },
  {
    name: 'share-form',
    user: 'resident',
    route: '/share-posts/new',
    runSteps: ({ attachPhotos }) => attachPhotos('sofa', 'lamp'),
  },
  { name: 'share-edit', user: 'resident', route: createOwnPostRoute('open', '/edit') },
  { name: 'share-post', user: 'picker', route: getNeighborPostRoute },
  {
    name: 'share-post-viewer',
    user: 'picker',
    route: getNeighborPostRoute,
    runSteps: ({ pressControl, t }) => pressControl(t('photos.open', { number: 1 })),
  },
  {
    name: 'share-post-request',
    user: 'picker',
    route: getNeighborPostRoute,
    runSteps: ({ pressControl, t }) => pressControl(t('share.requestForm.open')),
  },
  {
    name: 'share-report',
    user: 'picker',
    route: getNeighborPostRoute,
    runSteps: async ({ captureScreenshot, pressControl, t }) => {
      await pressControl(t('moderation.menu'));
      await captureScreenshot('menu');
      await pressControl(t('moderation.report.share_post'));
    },
  },
  { name: 'share-own-post', user: 'resident', route: createOwnPostRoute('open') },
  { name: 'share-own-post-expired', user: 'resident', route: createOwnPostRoute('expired') },
  { name: 'share-my-posts', user: 'resident', route: '/share-posts/mine' },
  {
    name: 'share-my-requests',
    user: 'picker',
    route: '/share-posts/mine',
    runSteps: ({ pressControl, t }) => pressControl(t('share.mine.requests')),
  },
  { name: 'share-request-pending', user: 'picker', route: createRequestRoute('pending') },
  { name: 'share-request-accepted', user: 'picker', route: createRequestRoute('accepted') },
  {
    name: 'share-reservation',
    user: 'resident',
    route: async (api) => {
      const { pickupRequestId } = await api.get(await createOwnPostRoute('reserved')(api));
      return `/pickup-requests/${pickupRequestId}`;
    },
  },
  {
    name: 'share-chat',
    user: 'picker',
    route: async (api) => `/chat/${await api.findId('/chat', {})}`,
    runSteps: async (tools) => {
      await tools.captureScreenshot('messages');
      await tools.pressControl(tools.t('chat.attachPhotos'));
      await tools.attachPhotos('sofa', 'lamp');
    },
  },
  {
    name: 'share-blocked-users',
    user: 'thirdPartner',
    route: async (api) => {
      if ((await api.get('/blocks')).items.length === 0) {
        const { userId } = await api.get(await getNeighborPostRoute(api));
        await api.post('/blocks', { userId });
      }
      return '/settings/blocked-users';
    },
  },
  {
    name: 'inbox',
    user: 'resident',
    route: '/inbox',
    runSteps: async ({ captureScreenshot, pressControl, t }) => {
      await pressControl(new RegExp(`^${t('inbox.segments.chats')}`));
      await captureScreenshot('chats');
      await pressControl(new RegExp(`^${t('inbox.segments.updates')}`));
    },
  },
  { name: 'permissions', user: 'resident', route: '/settings/permissions' },
];
