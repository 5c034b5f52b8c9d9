import {type Migration, primary, required} from '../columns';

export const programme: Migration = async ({schema}) => {
  await schema
    .createTable('savingsRates')
    .addColumn('from', 'text', primary)
    .addColumn('yenPerStep', 'double precision', required)
    .execute();
};
