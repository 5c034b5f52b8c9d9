import {sql} from 'kysely';
import {type Migration, ofWalker, required} from '../columns';

export const records: Migration = async ({schema}, engine) => {
  await schema
    .createTable('records')
    .addColumn('walkerId', 'integer', ofWalker)
    .addColumn('date', 'text', required)
    .addColumn('steps', 'integer', required)
    .addColumn('uploadedSteps', 'integer', required)
    .addColumn('correctionReason', 'text')
    .addColumn('startsAt', 'bigint')
    .addColumn('endsAt', 'bigint')
    .addColumn('updatedAt', 'bigint', required)
    .addPrimaryKeyConstraint('recordsKey', ['walkerId', 'date'])
    // Keeps a walker's days side by side on disk, however far apart they came.
    .modifyEnd(engine === 'sqlite' ? sql`without rowid` : sql``)
    .execute();
  await schema
    .createTable('weights')
    .addColumn('walkerId', 'integer', ofWalker)
    .addColumn('date', 'text', required)
    .addColumn('weightKg', 'double precision')
    .addColumn('editOrder', 'bigint', required)
    .addColumn('updatedAt', 'bigint', required)
    .addPrimaryKeyConstraint('weightsKey', ['walkerId', 'date'])
    .execute();
};
