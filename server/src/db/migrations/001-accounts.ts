import {
  type Migration,
  ofWalker,
  primary,
  required,
  serial,
  unique,
  zeroByDefault,
} from '../columns';

export const accounts: Migration = async ({schema}, engine) => {
  await schema
    .createTable('areas')
    .addColumn('id', 'text', primary)
    .addColumn('name', 'text', required)
    .addColumn('sortOrder', 'integer', required)
    .execute();
  await schema
    .createTable('groups')
    .addColumn('id', 'text', primary)
    .addColumn('name', 'text', required)
    .addColumn('nameKey', 'text', required)
    .addColumn('joinCode', 'text', unique)
    .execute();
  await schema
    .createIndex('groupsByName')
    .on('groups')
    .columns(['nameKey', 'id'])
    .execute();
  await schema
    .createTable('walkers')
    .addColumn('id', 'integer', serial(engine))
    .addColumn('userId', 'text', unique)
    .addColumn('entityId', 'text', unique)
    .addColumn('supportNumber', 'text', unique)
    .addColumn('tokenHash', 'text', unique)
    .addColumn('nickname', 'text', required)
    .addColumn('nicknameKey', 'text', required)
    .addColumn('nicknameWasReset', 'integer', zeroByDefault)
    .addColumn('birthYear', 'integer', required)
    .addColumn('sex', 'text', required)
    .addColumn('heightCm', 'double precision', required)
    .addColumn('areaId', 'text', column => column.references('areas.id'))
    .addColumn('groupId', 'text', column =>
      column.references('groups.id').onDelete('set null'),
    )
    .addColumn('showInRanking', 'integer', required)
    .addColumn('excludedFromRankings', 'integer', zeroByDefault)
    .addColumn('dailyGoal', 'integer', required)
    .addColumn('tourStartDate', 'text')
    .addColumn('tourLap', 'integer', column => column.notNull().defaultTo(1))
    .addColumn('tourStepsBefore', 'integer', zeroByDefault)
    .addColumn('synthetic', 'integer', zeroByDefault)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema
    .createIndex('walkersByGroup')
    .on('walkers')
    .column('groupId')
    .execute();
  await schema
    .createIndex('walkersByArea')
    .on('walkers')
    .column('areaId')
    .execute();
  await schema
    .createTable('sessionRequests')
    .addColumn('walkerId', 'integer', column => ofWalker(column).primaryKey())
    .addColumn('requestHash', 'text', unique)
    .addColumn('salt', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema
    .createTable('revokedTokens')
    .addColumn('mark', 'text', primary)
    .execute();
  await schema
    .createTable('transferCodes')
    .addColumn('walkerId', 'integer', column => ofWalker(column).primaryKey())
    .addColumn('codeHash', 'text', unique)
    .addColumn('pinHash', 'text', required)
    .addColumn('wrongPins', 'integer', required)
    .addColumn('used', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema
    .createTable('attempts')
    .addColumn('keyHash', 'text', primary)
    .addColumn('count', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  for (const table of ['sessionRequests', 'attempts']) {
    await schema
      .createIndex(`${table}ByExpiry`)
      .on(table)
      .column('expiresAt')
      .execute();
  }
};
