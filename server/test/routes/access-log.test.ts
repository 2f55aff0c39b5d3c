import { expect, it } from 'vitest';
import { AccessLogEntryEntity } from '../../src/aggregation/access-log/access-log-entry.entity.ts';
import { UNLOGGED_PATHS } from '../../src/platform/http/unlogged-paths.ts';
import { createDedicatedTestContext } from '../support/test-context.ts';
import { sendRouteRequest } from './route-case.ts';
import { ROUTE_CASES } from './route-table.ts';

const testContext = createDedicatedTestContext();

const OPERATOR_CASES = ROUTE_CASES.filter(({ route }) => route.accessLevel === 'operator');

function listNamedCases(isLogged) {
  return OPERATOR_CASES.filter(({ route }) => UNLOGGED_PATHS.has(route.path) !== isLogged).map(
    (routeCase) => [routeCase.name, routeCase],
  );
}

/** Returns the entries of the request, and the users whose id, name or phone number it returned. */
async function observeRequest({ route, createRequest }) {
  const { manager } = testContext.dataSource;
  const request = await createRequest(testContext);
  // A name then identifies its user in a response.
  await manager.query('UPDATE users SET "displayName" = id WHERE "displayName" <> id::text');
  await manager.query('UPDATE partners SET "representativeName" = "userId"');
  await manager.query('DELETE FROM access_log_entries');

  const response = await sendRouteRequest(route, request);

  const isJson = typeof route.response === 'object';
  const exposedUsers = await manager.query(
    `SELECT id FROM users WHERE strpos($1, id::text) > 0 OR strpos($1, nullif(phone, '')) > 0`,
    [isJson ? JSON.stringify(response.body) : ''],
  );
  return {
    status: response.status,
    entries: await manager.find(AccessLogEntryEntity),
    exposedUserIds: exposedUsers.map((user) => user.id),
  };
}

it.each(listNamedCases(true))(
  'logs %s with each user in its response',
  async (_name, routeCase) => {
    const { entries, exposedUserIds } = await observeRequest(routeCase);

    expect(entries).toMatchObject([
      { method: routeCase.route.method, subjectIds: expect.arrayContaining(exposedUserIds) },
    ]);
  },
);

it.each(listNamedCases(false))(
  'returns no user’s data from the unlogged %s',
  async (_name, routeCase) => {
    expect(await observeRequest(routeCase)).toEqual({
      status: routeCase.route.successStatus,
      entries: [],
      exposedUserIds: [],
    });
  },
);

it('exempts only paths that exist', () => {
  const paths = OPERATOR_CASES.map(({ route }) => route.path);

  expect(paths).toEqual(expect.arrayContaining([...UNLOGGED_PATHS]));
});
