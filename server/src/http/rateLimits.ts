import {millisecondsInMinute} from 'date-fns/constants';
import type {RateLimitOptions} from '@fastify/rate-limit';
import type {Routes} from './feature';
import {Refusal} from './refusal';

export const REQUESTS_A_MINUTE = {account: 3_000, address: 12_000};

const limit =
  (options: RateLimitOptions): Routes =>
  api => {
    const count = api.createRateLimit({
      ...options,
      timeWindow: millisecondsInMinute,
    });
    api.addHook('onRequest', async request => {
      const usage = await count(request);
      if (!usage.isAllowed && usage.isExceeded) {
        throw new Refusal(
          429,
          'too_many_requests',
          {
            ja: 'アクセスが集中しています。1分ほど待ってからお試しください。',
            en: 'Too many requests. Please try again in a minute.',
          },
          {'retry-after': usage.ttlInSeconds},
        );
      }
    });
  };

export const limitByAddress = limit({max: REQUESTS_A_MINUTE.address});

// A carrier puts thousands of phones behind one address, so whoever has signed
// in is counted alone.
export const limitByWalker = limit({
  max: REQUESTS_A_MINUTE.account,
  keyGenerator: request => request.walker.id,
});

export const limitByStaff = limit({
  max: REQUESTS_A_MINUTE.account,
  keyGenerator: request => request.staffUsername,
});
