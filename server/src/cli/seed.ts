import {Command} from 'commander';
import {seedWalkers} from '../sample/seed';
import {dataOption, type DataOptions, wholeNumber} from './options';
import {withContext} from './withContext';

export const seedCommand = new Command('seed')
  .description('fill a database that has no real walkers with synthetic ones')
  // With no default, a forgotten --data cannot seed the real service's folder.
  .addOption(
    dataOption()
      .default(undefined)
      .makeOptionMandatory(!process.env.DATABASE_URL),
  )
  .requiredOption('--walkers <n>', 'how many', wholeNumber(1, 10_000_000))
  .requiredOption(
    '--days <n>',
    'days of steps, ending today',
    wholeNumber(1, 36_500),
  )
  .action(async (options: DataOptions & {walkers: number; days: number}) => {
    const {walkers, days} = options;
    await withContext(options, context =>
      seedWalkers(context, {walkers, days}),
    );
    console.log(`Seeded ${walkers} walkers with ${days} days of steps.`);
  });
