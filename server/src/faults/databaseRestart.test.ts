import {execFile} from 'node:child_process';
import {rmSync} from 'node:fs';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {describeOnPostgres} from '../testing/database';
import {
  scratchFolder,
  signUp,
  sitePerTest,
  todayInTokyo,
} from '../testing/site';

const SCRIPT = join(__dirname, '../../../scripts/postgres.sh');

describeOnPostgres('on a PostgreSQL of its own', () => {
  const site = sitePerTest();
  let cluster;
  const postgres = async action =>
    (await promisify(execFile)(SCRIPT, [action, cluster])).stdout.trim();
  beforeEach(() => {
    cluster = scratchFolder();
  });
  afterEach(async () => {
    await postgres('stop');
    rmSync(cluster, {recursive: true});
  });

  test('a restart under load answers 500, loses nothing and heals by itself', async () => {
    const server = await site.start(['serve'], {
      DATABASE_URL: await postgres('start'),
    });
    const staff = await server.signIn();
    const {call} = await signUp(server);
    const date = todayInTokyo();
    let acknowledged = 0;
    const requests = [
      async () => {
        const reply = await call('PUT', `/records/${date}`, {
          steps: acknowledged + 1,
        });
        acknowledged = reply.body.steps ?? acknowledged;
        return reply;
      },
      () => staff('POST', '/rankings/refresh', {}),
      () => server.call('GET', '/health'),
    ];
    const statuses = () =>
      Promise.all(requests.map(async send => (await send()).status));
    async function firstFailure(send) {
      const {status} = await send();
      return status === 200 ? firstFailure(send) : status;
    }

    expect(await statuses()).toEqual([200, 200, 200]);
    const failures = Promise.all(requests.map(firstFailure));
    await postgres('stop');
    expect(await failures).toEqual([500, 500, 500]);

    await postgres('start');
    const {body} = await call('GET', '/records');
    expect(body.records[0].steps).toBeGreaterThanOrEqual(acknowledged);
    expect(await statuses()).toEqual([200, 200, 200]);
  });
});
