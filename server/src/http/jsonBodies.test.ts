import {TODAY, townPerTest} from '../testing/town';
import {MAX_BODY_BYTES} from './jsonBodies';

const town = townPerTest();
const AS_JSON = {'content-type': 'application/json'};

describe.each([AS_JSON, {}])('with no body and the headers %j', headers => {
  test.each([
    ['POST', '/groups/leave'],
    ['DELETE', `/weight/${TODAY}`],
    ['DELETE', '/users/me'],
  ])('%s %s works', async (method, url) => {
    const {call} = await town.addWalker();
    expect((await call(method, url, undefined, headers)).status).toBe(200);
  });

  test('a refresh works', async () => {
    const staff = await town.addStaff();
    const reply = await staff('POST', '/rankings/refresh', undefined, headers);
    expect(reply.status).toBe(200);
  });

  test('an upload is refused', async () => {
    const {call} = await town.addWalker();
    const reply = await call('PUT', `/records/${TODAY}`, undefined, headers);
    expect(reply).toMatchObject({status: 400, body: {code: 'invalid_input'}});
  });
});

test('a body may fill the limit, and one byte more is refused', async () => {
  const {call} = await town.addWalker();
  const send = bytes =>
    call('PUT', `/records/${TODAY}`, '{"steps":1}'.padEnd(bytes), AS_JSON);
  expect((await send(MAX_BODY_BYTES)).status).toBe(200);
  expect(await send(MAX_BODY_BYTES + 1)).toMatchObject({
    status: 413,
    body: {code: 'too_large', message: expect.stringContaining('256 KB')},
  });
});
