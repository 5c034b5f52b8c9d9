import {batched} from '../db/batched';
import type {Routes} from '../http/feature';
import {Refusal} from '../http/refusal';
import {digest} from '../secrets/random';
import type {Walker} from './tables';

declare module 'fastify' {
  interface FastifyRequest {
    walker: Walker;
  }
}

export const signedOut = () =>
  new Refusal(401, 'signed_out', {
    ja: 'この端末は使えなくなりました。データが別の端末に引き継がれたか、削除されています。',
    en: 'This phone is signed out. The account was moved to another phone or deleted.',
  });

const findByTokenHash = batched(async (db, hashes: readonly string[]) => {
  const walkers = await db
    .selectFrom('walkers')
    .selectAll()
    .where('tokenHash', 'in', hashes)
    .execute();
  const byHash = new Map(walkers.map(walker => [walker.tokenHash, walker]));
  return hashes.map(hash => byHash.get(hash));
});

export const requireWalker: Routes = (api, {db}) => {
  api.decorateRequest('walker');
  api.addHook('onRequest', async request => {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    const walker = token && (await findByTokenHash(db, digest(token)));
    if (!walker) {
      throw signedOut();
    }
    request.walker = walker;
  });
};
