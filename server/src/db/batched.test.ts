import {sql} from 'kysely';
import {townPerTest} from '../testing/town';
import {batched} from './batched';

const town = townPerTest();

let statements;
const insert = batched(async (db, ids) => {
  statements++;
  await db
    .insertInto('nodes')
    .values(ids.map(id => ({id})))
    .execute();
  return [...ids];
});

async function outcomesOf(ids) {
  const outcomes = await Promise.allSettled(ids.map(id => insert(town.db, id)));
  return outcomes.map(outcome => outcome.value ?? 'failed');
}

beforeEach(() => {
  statements = 0;
  return sql`create table nodes (id integer check (id > 0))`.execute(town.db);
});

test('calls that come together share a statement, and each gets its own answer', async () => {
  expect(await outcomesOf([3, 1, 2])).toEqual([3, 1, 2]);
  expect(statements).toBe(1);
});

test('an item that fails takes no other with it', async () => {
  expect(await outcomesOf([1, -1, 2])).toEqual([1, 'failed', 2]);
  expect(
    await town.db.selectFrom('nodes').select('id').orderBy('id').execute(),
  ).toEqual([{id: 1}, {id: 2}]);
});
