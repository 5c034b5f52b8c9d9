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

export const requireWalker: Routes = (api, {db}) => {
  api.decorateRequest('walker');
  api.addHook('onRequest', async request => {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    const walker =
      token &&
      (await db
        .selectFrom('walkers')
        .selectAll()
        .where('tokenHash', '=', digest(token))
        .executeTakeFirst());
    if (!walker) {
      throw signedOut();
    }
    request.walker = walker;
  });
};
