import {type Command, program} from 'commander';
import {description, version} from '../../../package.json';
import {adminCommand} from './admin';
import {backupCommand, restoreCommand} from './backup';
import {demoCommand} from './demo';
import {moveCommand} from './move';
import {photosCommand} from './photos';
import {seedCommand} from './seed';
import {serveCommand} from './serve';

const ENVIRONMENT_HELP = `
Environment:
  DATABASE_URL                 a PostgreSQL database, used in place of --data
  VILLAGE_WALK_TIME_ZONE       the municipality's zone (default: Asia/Tokyo)
  VILLAGE_WALK_ADMIN_PASSWORD  the first account's password (default: random)`;

/** An error and its causes on one line. */
function explain(error: unknown): string {
  if (error instanceof AggregateError) {
    return error.errors.map(explain).join(', ');
  }
  const {message, cause} = error as Error;
  return cause ? `${message}: ${explain(cause)}` : message;
}

/** Commander puts its "Did you mean" on a line of its own. */
function keepErrorsToOneLine(command: Command) {
  command.configureOutput({
    outputError: (text, write) => write(text.replace(/\n(?=.)/g, ' ')),
  });
  command.commands.forEach(keepErrorsToOneLine);
}

program
  .name('village-walk')
  .description(description)
  .version(version)
  .addHelpText('after', ENVIRONMENT_HELP)
  .addCommand(serveCommand)
  .addCommand(demoCommand)
  .addCommand(seedCommand)
  .addCommand(adminCommand)
  .addCommand(photosCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .addCommand(moveCommand);
keepErrorsToOneLine(program);
program.parseAsync().catch(error => {
  console.error(`error: ${explain(error).replace(/\s*\n\s*/g, ' ')}`);
  process.exitCode = 1;
});
