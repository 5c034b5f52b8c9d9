import type {SavingsRate} from '@village-walk/core';
import type {Db} from '../db/connect';

export const listSavingsRates = (db: Db): Promise<SavingsRate[]> =>
  db.selectFrom('savingsRates').selectAll().orderBy('from').execute();
