import {mkdirSync, rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {scratchFolder} from '../testing/site';
import {townPerTest} from '../testing/town';
import {servePages} from './pages';

const town = townPerTest();
const folder = scratchFolder();

beforeAll(() => {
  mkdirSync(join(folder, 'pages/assets'), {recursive: true});
  writeFileSync(join(folder, 'pages/index.html'), '<p>Console</p>');
  writeFileSync(join(folder, 'pages/assets/index-abc123.js'), '');
  writeFileSync(join(folder, 'private.txt'), 'private');
});
beforeEach(() => servePages(town.api, '/admin', join(folder, 'pages')));
afterAll(() => rmSync(folder, {recursive: true}));

test('/admin leads to the page, with no sign-in', async () => {
  const {headers} = await town.call('GET', '/admin');
  const page = await town.call('GET', headers.location);
  expect(page).toMatchObject({status: 200, body: '<p>Console</p>'});
});

test('a page may load from its own server only, over plain HTTP too', async () => {
  const {headers} = await town.call('GET', '/admin/');
  const policy = headers['content-security-policy'];
  expect(policy).toContain("default-src 'self'");
  expect(policy).not.toMatch(/https?:|\*|upgrade-insecure-requests/);
});

test('a new release shows at once, and its assets are fetched once', async () => {
  const caching = async url =>
    (await town.call('GET', url)).headers['cache-control'];
  expect(await caching('/admin/')).toBe('no-cache');
  expect(await caching('/admin/assets/index-abc123.js')).toContain('immutable');
});

test.each(['/admin/..%2fprivate.txt', '/admin/%00', '/admin/api/nothing'])(
  '%s is refused',
  async url => {
    const {status, body} = await town.call('GET', url);
    expect([400, 403, 404]).toContain(status);
    expect(Object.keys(body)).toEqual(['code', 'message']);
  },
);
