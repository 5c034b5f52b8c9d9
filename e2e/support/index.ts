import {test as base, expect, type BrowserContext} from '@playwright/test';
import {
  startServer,
  type RunningServer,
} from '../../server/src/testing/command';
import {TIME_ZONE} from './calendar';
import {Phone, type PhoneOptions} from './phone';
import {watchForFaults} from './watch';

export {expect};
export {expectAccessible} from './axe';
export {daysAgo, today} from './calendar';
export {addWalker, type Phone} from './phone';

interface Fixtures {
  /** An empty town: `village-walk serve --memory`. */
  server: RunningServer;
  /** Calls the staff API, with paths under `/admin/api`. */
  staff: Awaited<ReturnType<RunningServer['signIn']>>;
  /** Each phone is a fresh install, with 5,000 steps today unless told otherwise. */
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
  faults: string[];
}

export const test = base.extend<Fixtures>({
  faults: async ({}, provide) => {
    const faults: string[] = [];
    await provide(faults);
    expect(faults, 'errors logged or other hosts contacted').toEqual([]);
  },
  context: async ({context, faults}, provide) => {
    await watchForFaults(context, faults);
    await provide(context);
  },
  server: async ({}, provide) => {
    const server = await startServer(['serve', '--memory']);
    await provide(server);
    await server.stop('SIGKILL');
  },
  staff: async ({server}, provide) => provide(await server.signIn()),
  openPhone: async ({browser, server, faults}, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(
      async ({language = 'en', width = 390, height = 844, ...device} = {}) => {
        const context = await browser.newContext({
          locale: language,
          timezoneId: TIME_ZONE,
          viewport: {width, height},
        });
        contexts.push(context);
        await watchForFaults(context, faults);
        return Phone.open(context, server, device);
      },
    );
    await Promise.all(contexts.map(context => context.close()));
  },
});
