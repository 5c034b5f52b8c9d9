import cookie from '@fastify/cookie';
import rateLimit from '@fastify/rate-limit';
import fastify, {type FastifyServerOptions} from 'fastify';
import {
  serializerCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import {requireWalker} from './accounts/guard';
import {requireStaff} from './admin/guard';
import type {Context} from './context';
import {answerError} from './http/errors';
import type {Api, Feature, Routes} from './http/feature';
import {health} from './http/health';
import {acceptEmptyJsonBodies, MAX_BODY_BYTES} from './http/jsonBodies';
import {limitByAddress, limitByStaff, limitByWalker} from './http/rateLimits';
import {notFound} from './http/refusal';
import {validatorCompiler} from './http/validation';
import {accounts} from './accounts';
import {admin} from './admin';
import {areas} from './areas';
import {cheers} from './cheers';
import {events} from './events';
import {groups} from './groups';
import {rankings} from './rankings';
import {records} from './records';
import {tour} from './tour';
import {town} from './town';
import {transfer} from './transfer';

const FEATURES = [
  accounts,
  admin,
  areas,
  cheers,
  events,
  groups,
  health,
  rankings,
  records,
  tour,
  town,
  transfer,
];

const SLOWEST_UPLOAD_MS = 120_000;

/** The whole API, not yet listening. */
export function createApi(
  context: Context,
  options: FastifyServerOptions = {},
): Api {
  const api = fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: SLOWEST_UPLOAD_MS,
    frameworkErrors: answerError,
    ...options,
  }).withTypeProvider<ZodTypeProvider>();
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(answerError);
  api.setNotFoundHandler(async () => {
    throw notFound();
  });
  api.register(cookie, {hook: false});
  api.register(rateLimit, {global: false});
  acceptEmptyJsonBodies(api);
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    reply.header('x-content-type-options', 'nosniff');
    done();
  });

  const mount = (audience: keyof Feature, guards: Routes[], prefix?: string) =>
    api.register(
      async (scope: Api) => {
        scope.addHook('onRoute', route => {
          route.schema = {...route.schema, tags: [audience]};
        });
        for (const guard of guards) {
          await guard(scope, context);
        }
        for (const feature of FEATURES) {
          await feature[audience]?.(scope, context);
        }
      },
      {prefix},
    );
  mount('open', [limitByAddress]);
  mount('walker', [requireWalker, limitByWalker]);
  mount('staff', [requireStaff, limitByStaff], '/admin/api');
  return api;
}
