'use client';

import dynamic from 'next/dynamic';

/** Every page depends on the browser's language and session, so the export prerenders no content. */
export const BrowserRoot = dynamic(async () => (await import('./providers')).Providers, {
  ssr: false,
});
