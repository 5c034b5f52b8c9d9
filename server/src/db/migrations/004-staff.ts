import {REVIEW_STEPS} from '@village-walk/core';
import {sql} from 'kysely';
import {type Migration, primary, required, serial} from '../columns';

export const staff: Migration = async ({schema}, engine) => {
  await schema
    .createTable('staff')
    .addColumn('username', 'text', primary)
    .addColumn('passwordHash', 'text', required)
    .execute();
  await schema
    .createTable('staffSessions')
    .addColumn('tokenHash', 'text', primary)
    .addColumn('username', 'text', column =>
      column.notNull().references('staff.username').onDelete('cascade'),
    )
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema
    .createTable('staffChanges')
    .addColumn('id', 'integer', serial(engine))
    .addColumn('at', 'bigint', required)
    .addColumn('username', 'text', required)
    .addColumn('action', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('textKey', 'text', required)
    .addColumn('walkerId', 'integer', column =>
      column.references('walkers.id').onDelete('set null'),
    )
    .addColumn('reason', 'text')
    .execute();
  await schema
    .createIndex('staffChangesByWalker')
    .on('staffChanges')
    .column('walkerId')
    .execute();
  // Partial, so that an ordinary upload has no second index to write.
  await schema
    .createIndex('recordsForReview')
    .on('records')
    .columns(['date', 'uploadedSteps', 'walkerId'])
    .where('uploadedSteps', '>=', sql.lit(REVIEW_STEPS))
    .execute();
};
