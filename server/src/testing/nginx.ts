import {execFileSync, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {readFileSync, writeFileSync} from 'node:fs';
import {request} from 'node:https';
import {join} from 'node:path';
import {freePort} from './ports';

export const hasNginx = spawnSync('nginx', ['-v']).status === 0;

const DOCUMENTED_SITE = join(__dirname, '../../../docs/nginx.conf');
const MAKE_CERTIFICATE =
  'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=test -addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out certificate.pem';

/** Real nginx on loopback, set up as the manual says, in front of `upstream`. */
export async function startNginx(folder, upstream) {
  execFileSync('openssl', MAKE_CERTIFICATE.split(' '), {
    cwd: folder,
    stdio: 'pipe',
  });
  const address = `127.0.0.1:${await freePort()}`;
  const site = readFileSync(DOCUMENTED_SITE, 'utf8')
    .replace('listen 443', `listen ${address}`)
    .replaceAll('/etc/ssl/village-walk', folder)
    .replace('http://127.0.0.1:3000', upstream);
  const tempPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']
    .map(kind => `${kind}_temp_path temp;`)
    .join(' ');
  writeFileSync(
    join(folder, 'nginx.conf'),
    `pid nginx.pid; error_log error.log; events {} http { access_log off; ${tempPaths}\n${site} }`,
  );
  const nginx = (...args) =>
    execFileSync('nginx', ['-p', folder, '-c', 'nginx.conf', ...args], {
      stdio: 'pipe',
    });
  nginx();

  const url = `https://${address}`;
  const ca = readFileSync(join(folder, 'certificate.pem'));
  async function postFrom(localAddress, path, body, headers = {}) {
    const sent = request(url + path, {
      method: 'POST',
      agent: false,
      ca,
      localAddress,
      headers: {'content-type': 'application/json', ...headers},
    });
    const [reply] = await once(sent.end(JSON.stringify(body)), 'response');
    return reply.resume();
  }
  return {url, postFrom, stop: () => nginx('-s', 'stop')};
}
