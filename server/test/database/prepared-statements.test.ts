import { expect, it } from 'vitest';
import { isUniqueViolation, prepareStatement, queryRows } from '../../src/platform/database/sql.ts';
import { createResident } from '../support/accounts.ts';
import { listItems } from '../support/api-client.ts';
import { createPaidOrder } from '../support/orders.ts';
import { createDedicatedTestContext, startReplica } from '../support/test-context.ts';

const testContext = createDedicatedTestContext();

it('keeps serving orders after a migration adds columns under a running replica', async () => {
  const replica = await startReplica(testContext, { databasePoolSize: 1 });
  const resident = await createResident(replica);
  await createPaidOrder(replica, resident);
  await listItems(resident, '/orders');
  await listItems(resident, '/activity');

  await testContext.dataSource.query(
    'ALTER TABLE orders ADD "newColumn" text; ALTER TABLE payments ADD "newColumn" text',
  );
  await createPaidOrder(replica, resident);

  expect(await listItems(resident, '/orders')).toHaveLength(2);
  expect(await listItems(resident, '/activity')).toHaveLength(2);
});

it('reports a unique violation of a prepared statement like any other', async () => {
  const statement = prepareStatement(
    'INSERT INTO settings (id, "clothesRatePerKg") VALUES (1, 300)',
  );

  await expect(queryRows(testContext.dataSource.manager, statement)).rejects.toSatisfy(
    isUniqueViolation,
  );
});
