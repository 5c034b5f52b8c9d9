import type {FastifyRequest} from 'fastify';
import type {Context} from '../context';
import type {Db} from '../db/connect';

export interface StaffChange {
  action: string;
  subject: string;
  walkerId?: number;
  reason?: string | null;
}

/** Runs a staff member's change and writes its log entry, both or neither. */
export function withChangeLog<Result>(
  {db, clock}: Context,
  {staffUsername}: Pick<FastifyRequest, 'staffUsername'>,
  work: (
    trx: Db,
    log: (change: StaffChange) => Promise<unknown>,
  ) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(trx =>
    work(trx, change =>
      trx
        .insertInto('staffChanges')
        .values({...change, username: staffUsername, at: clock.now()})
        .execute(),
    ),
  );
}
