import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {languageOf} from './language';
import {Refusal} from './refusal';

/** A row was deleted between a request's reading it and referring to it. */
const BROKEN_REFERENCE = ['23503', 'SQLITE_CONSTRAINT_FOREIGNKEY'];

function asRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  if (BROKEN_REFERENCE.includes(error.code)) {
    return new Refusal(409, 'changed_meanwhile', {
      ja: 'ほかの操作と重なったため、保存できませんでした。もう一度お試しください。',
      en: 'Another change came at the same moment, so this one was not saved. Please try again.',
    });
  }
  if (error.statusCode === 413) {
    const kilobytes = Math.floor(request.routeOptions.bodyLimit / 1024);
    return new Refusal(413, 'too_large', {
      ja: `データが大きすぎます。${kilobytes} KB 以下にしてください。`,
      en: `The request is too large. Send at most ${kilobytes} KB.`,
    });
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal(error.statusCode, 'bad_request', {
      ja: `リクエストを処理できません（${error.message}）`,
      en: error.message,
    });
  }
  return new Refusal(500, 'server_error', {
    ja: 'サーバーで問題が起きました。しばらくしてからお試しください。',
    en: 'The server had a problem. Please try again later.',
  });
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const refusal = asRefusal(error, request);
  if (refusal.status >= 500) {
    request.log.error({err: error}, 'request failed');
  }
  return reply
    .code(refusal.status)
    .headers(refusal.headers)
    .send(refusal.body(languageOf(request)));
}
