import { expect, it } from 'vitest';
import { createApplication } from '../../src/create-application.ts';
import { HandlerRegistry } from '../../src/platform/handler-registry.ts';
import { createTestContext } from '../support/test-context.ts';

const testContext = createTestContext();

it('closes every connection when it stops right after it starts', async () => {
  const databaseUrl = new URL(testContext.config.databaseUrl);
  databaseUrl.searchParams.set('application_name', 'stopped_replica');
  const config = { ...testContext.config, databaseUrl: databaseUrl.href };
  const application = await createApplication({ ...testContext, config });
  await application.init();

  await application.close();

  await expect
    .poll(() =>
      testContext.dataSource.query(
        `SELECT pid FROM pg_stat_activity WHERE application_name = 'stopped_replica'`,
      ),
    )
    .toEqual([]);
});

it('fails the startup when a registry lacks a handler', () => {
  const registry = new HandlerRegistry(['order', 'carry_out']);
  registry.registerHandler('order', {});

  expect(() => registry.onApplicationBootstrap()).toThrow('no handler for key carry_out');
});

it('fails the startup when a registry receives two handlers for a key', () => {
  const registry = new HandlerRegistry(['order']);
  registry.registerHandler('order', {});

  expect(() => registry.registerHandler('order', {})).toThrow(
    'already has a handler for key order',
  );
});
