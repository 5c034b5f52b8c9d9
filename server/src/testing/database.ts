import {randomUUID} from 'node:crypto';
import {Client} from 'pg';
import {IN_MEMORY} from '../db/connect';

/** When set, every server test runs on PostgreSQL. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

async function runOnPostgres(statement) {
  const client = new Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database of the engine under test. */
export async function createTestDatabase() {
  if (!postgresUrl) {
    return {location: IN_MEMORY, drop: async () => {}};
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runOnPostgres(`create database ${name}`);
  const url = new URL(postgresUrl);
  url.pathname = name;
  return {
    location: {engine: 'postgres', url: url.href},
    drop: () => runOnPostgres(`drop database ${name} with (force)`),
  };
}

/** Every row of every table, in an order that both engines share. */
export async function everyRow(db) {
  const tables = {};
  for (const {name} of await db.introspection.getTables()) {
    const rows = await db.selectFrom(name).selectAll().execute();
    tables[name] = rows.map(row => JSON.stringify(row)).sort();
  }
  return tables;
}

export const describeOnPostgres = (name, tests) =>
  (postgresUrl ? describe : describe.skip)(name, tests);
