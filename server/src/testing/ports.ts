import {once} from 'node:events';
import {createServer} from 'node:net';

export async function takePort() {
  const holder = createServer().listen(0, '127.0.0.1');
  await once(holder, 'listening');
  return {
    port: String(holder.address().port),
    release: () => once(holder.close(), 'close'),
  };
}

export async function freePort() {
  const {port, release} = await takePort();
  await release();
  return port;
}
