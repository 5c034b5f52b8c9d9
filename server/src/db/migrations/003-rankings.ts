import {type Migration, required, serial} from '../columns';

export const rankings: Migration = async ({schema}, engine) => {
  await schema
    .createTable('rankingRefreshes')
    .addColumn('id', 'integer', serial(engine))
    .addColumn('startedAt', 'bigint', required)
    .addColumn('finishedAt', 'bigint')
    .addColumn('outcome', 'text')
    .execute();
  await schema
    .createTable('rankingParts')
    .addColumn('refreshId', 'integer', column =>
      column.notNull().references('rankingRefreshes.id').onDelete('cascade'),
    )
    .addColumn('byteOffset', 'integer', required)
    .addColumn('bytes', engine === 'sqlite' ? 'blob' : 'bytea', required)
    .addPrimaryKeyConstraint('rankingPartsKey', ['refreshId', 'byteOffset'])
    .execute();
};
