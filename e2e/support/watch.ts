import type {BrowserContext} from '@playwright/test';

/** Collects errors that pages log, and stops and notes any request to another host. */
export async function watchForFaults(
  context: BrowserContext,
  faults: string[],
) {
  await context.route(
    url => url.hostname !== '127.0.0.1',
    route => {
      faults.push(`Contacted ${route.request().url()}`);
      return route.abort();
    },
  );
  context.on('weberror', error =>
    faults.push(error.error().stack ?? `${error.error()}`),
  );
  context.on('console', message => {
    // Chromium itself logs each refusal, and tests provoke those on purpose.
    if (
      message.type() === 'error' &&
      !message.text().startsWith('Failed to load resource')
    ) {
      faults.push(message.text());
    }
  });
}
