import {sql} from 'kysely';
import {townPerTest} from '../testing/town';
import {withSharedCommit} from './sharedCommit';

const town = townPerTest();

async function outcomesOf(statements) {
  const outcomes = await Promise.allSettled(
    statements.map(statement =>
      withSharedCommit(town.context, db => statement.execute(db)),
    ),
  );
  return outcomes.map(outcome => outcome.value?.rows[0].id ?? 'failed');
}

const insert = (id, parent = id) =>
  sql`insert into nodes values (${id}, ${parent}) returning id`;

async function storedIds() {
  const rows = town.db.selectFrom('nodes').select('id').orderBy('id');
  return (await rows.execute()).map(row => row.id);
}

beforeEach(() =>
  sql`create table nodes (
    id integer primary key check (id > 0),
    parent integer references nodes deferrable initially deferred
  )`.execute(town.db),
);

test('a statement that fails takes no other with it', async () => {
  const outcomes = await outcomesOf([insert(1), insert(-1), insert(2)]);
  expect(outcomes).toEqual([1, 'failed', 2]);
  expect(await storedIds()).toEqual([1, 2]);
});

test('when a commit fails, only what was stored is acknowledged', async () => {
  const outcomes = await outcomesOf([insert(1), insert(2, 99)]);
  outcomes.push(...(await outcomesOf([insert(3)])));
  expect(outcomes.slice(1)).toEqual(['failed', 3]);
  expect(await storedIds()).toEqual(outcomes.filter(id => id !== 'failed'));
});
