import PQueue from 'p-queue';
import type { SelectQueryBuilder } from 'typeorm';
import { NIL as NIL_UUID } from 'uuid';

// Requests wait while the event loop handles a batch, and a row can hold a long text.
const BATCH_SIZE = 25;

// Batches are serialized, so that many streams delay a request no more than one does.
const batchQueue = new PQueue({ concurrency: 1 });

/**
 * Yields `toItem` of each row, ordered by `(instantProperty, id)`, which needs an index. Each batch
 * is one statement, so a slow consumer holds no connection.
 */
export async function* streamRows<Row extends { id: string }, Item>(
  queryBuilder: SelectQueryBuilder<Row>,
  instantProperty: keyof Row & string,
  toItem: (row: Row) => Item,
): AsyncGenerator<Item> {
  const instantColumn = `${queryBuilder.alias}.${instantProperty}`;
  const idColumn = `${queryBuilder.alias}.id`;
  queryBuilder
    // As text, because a Date would drop the microseconds of the column.
    .addSelect(`CAST(${instantColumn} AS text)`, 'cursorInstant')
    .andWhere(`(${instantColumn}, ${idColumn}) > (:cursorInstant, :cursorId)`, {
      cursorInstant: '-infinity',
      cursorId: NIL_UUID,
    })
    .orderBy(instantColumn)
    .addOrderBy(idColumn)
    .limit(BATCH_SIZE);

  let rowCount: number;
  do {
    const { entities, raw } = await batchQueue.add(
      () => queryBuilder.getRawAndEntities<{ cursorInstant: string }>(),
      { throwOnTimeout: true },
    );
    yield* entities.map((row) => toItem(row));
    queryBuilder.setParameters({
      cursorInstant: raw.at(-1)?.cursorInstant,
      cursorId: entities.at(-1)?.id,
    });
    rowCount = entities.length;
  } while (rowCount === BATCH_SIZE);
}
