import {setTimeout as sleep} from 'node:timers/promises';
import fc from 'fast-check';
import {signUp, sitePerTest, todayInTokyo} from '../testing/site';

const KILLS = Number(process.env.KILLS ?? 3);
const PHONES = 8;
const SAMPLE_WALKERS = 2_000;

const site = sitePerTest();
const date = todayInTokyo();

/** Repeats `send` until the server is gone, and gives the replies that came. */
async function untilKilled(send) {
  const replies = [];
  let reply;
  while ((reply = await send().catch(() => undefined))) {
    replies.push(reply);
  }
  expect(replies.filter(({status}) => status !== 200)).toEqual([]);
  return replies;
}

async function keepUploading(server, phone) {
  const replies = await untilKilled(() =>
    server.withToken(phone.token)('PUT', `/records/${date}`, {
      steps: ++phone.sent,
    }),
  );
  phone.acknowledged = replies.at(-1)?.body.steps ?? phone.acknowledged;
  return replies.length;
}

async function expectNothingLost(server, phone) {
  const {body} = await server.withToken(phone.token)('GET', '/records');
  const stored = body.records[0]?.steps ?? 0;
  expect(stored).toBeGreaterThanOrEqual(phone.acknowledged);
  expect(stored).toBeLessThanOrEqual(phone.sent);
}

test(
  `no acknowledged upload is lost in ${KILLS} kills`,
  async () => {
    await site.run([
      'seed',
      '--data',
      'data',
      '--walkers',
      `${SAMPLE_WALKERS}`,
      '--days',
      '7',
    ]);
    let server = await site.start();
    const {cookie} = await server.signIn();
    const refresh = () =>
      server.call('POST', '/admin/api/rankings/refresh', {}, {cookie});
    const phones = [];
    while (phones.length < PHONES) {
      phones.push({...(await signUp(server)), sent: 0, acknowledged: 0});
    }

    let uploads = 0;
    const lifetimes = fc.sample(fc.noBias(fc.nat(800)), {
      seed: 1,
      numRuns: KILLS,
    });
    for (const lifetimeMs of lifetimes) {
      const [counts] = await Promise.all([
        Promise.all(phones.map(phone => keepUploading(server, phone))),
        untilKilled(refresh),
        refresh()
          .then(() => sleep(lifetimeMs))
          .then(() => server.stop('SIGKILL')),
      ]);
      uploads += counts.reduce((sum, count) => sum + count);
      server = await site.start();
      await Promise.all(phones.map(phone => expectNothingLost(server, phone)));
    }

    expect(uploads).toBeGreaterThan(KILLS);
    expect((await refresh()).status).toBe(200);
    if (process.env.KILLS) {
      console.log(`${uploads} uploads were acknowledged, and none was lost.`);
    }
  },
  60_000 + KILLS * 20_000,
);
