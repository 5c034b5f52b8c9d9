import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import type {Context} from '../context';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type Routes = (api: Api, context: Context) => void | Promise<void>;

/** A feature's routes, by who may call them. Guards are added for it. */
export interface Feature {
  open?: Routes;
  walker?: Routes;
  /** Mounted under `/admin/api`. */
  staff?: Routes;
}
