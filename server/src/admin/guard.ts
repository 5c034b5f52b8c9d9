import type {Routes} from '../http/feature';
import {Refusal} from '../http/refusal';
import {digest} from '../secrets/random';

declare module 'fastify' {
  interface FastifyRequest {
    staffUsername: string;
  }
}

export const SESSION_COOKIE = 'staff_session';

export const requireStaff: Routes = (api, {db, clock}) => {
  api.decorateRequest('staffUsername', '');
  api.addHook('onRequest', async request => {
    const token = api.parseCookie(request.headers.cookie ?? '')[SESSION_COOKIE];
    const session = await db
      .selectFrom('staffSessions')
      .select('username')
      .where('tokenHash', '=', digest(token ?? ''))
      .where('expiresAt', '>', clock.now())
      .executeTakeFirst();
    if (!session) {
      throw new Refusal(401, 'not_signed_in', {
        ja: 'ログインしてください。',
        en: 'Please sign in.',
      });
    }
    request.staffUsername = session.username;
  });
};
