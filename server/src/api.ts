import accepts from '@fastify/accepts';
import cookie from '@fastify/cookie';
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
  rankings,
  records,
  tour,
  town,
  transfer,
];

/** The whole API, not yet listening. */
export function createApi(
  context: Context,
  options: FastifyServerOptions = {},
): Api {
  const api = fastify(options).withTypeProvider<ZodTypeProvider>();
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(answerError);
  api.setNotFoundHandler(async () => {
    throw notFound();
  });
  api.register(accepts);
  api.register(cookie, {hook: false});

  const mount = (audience: keyof Feature, guard?: Routes, prefix?: string) =>
    api.register(
      async (scope: Api) => {
        await guard?.(scope, context);
        for (const feature of FEATURES) {
          await feature[audience]?.(scope, context);
        }
      },
      {prefix},
    );
  mount('open');
  mount('walker', requireWalker);
  mount('staff', requireStaff, '/admin/api');
  return api;
}
