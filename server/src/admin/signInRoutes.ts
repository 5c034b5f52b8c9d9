import {
  passwordChangeSchema,
  signInSchema,
  staffMemberSchema,
} from '@village-walk/core';
import type {FastifyRequest} from 'fastify';
import type {Context} from '../context';
import type {Routes} from '../http/feature';
import {Refusal} from '../http/refusal';
import {addressOf, limitGuesses} from '../secrets/attempts';
import {hashPassword, isPasswordOf, replacePassword} from './accounts';
import {withChangeLog} from './changeLog';
import {refuseCrossSite} from './crossSite';
import {endSession, startSession} from './sessions';

// The tightest limit is per address too, so that a stranger cannot lock staff out.
const WRONG_PASSWORDS = {accountAtAddress: 5, address: 30, account: 100};

const response = {200: staffMemberSchema};

function checkPassword(
  context: Context,
  request: FastifyRequest,
  username: string,
  password: string,
) {
  const address = addressOf(request);
  const allowances = [
    {
      key: `password:${address}/${username}`,
      max: WRONG_PASSWORDS.accountAtAddress,
    },
    {key: `password:${address}`, max: WRONG_PASSWORDS.address},
    {key: `password:/${username}`, max: WRONG_PASSWORDS.account},
  ];
  return limitGuesses(context, allowances, () =>
    isPasswordOf(context, username, password),
  );
}

export const signInRoute: Routes = (api, context) => {
  api.post(
    '/admin/api/session',
    {
      schema: {summary: 'Sign in as staff', body: signInSchema, response},
      onRequest: refuseCrossSite,
    },
    async (request, reply) => {
      const {username, password} = request.body;
      if (!(await checkPassword(context, request, username, password))) {
        throw new Refusal(401, 'wrong_password', {
          ja: 'ユーザー名またはパスワードが違います。',
          en: 'The username or password is wrong.',
        });
      }
      await startSession(context, reply, username);
      return {username};
    },
  );
};

export const sessionRoutes: Routes = (api, context) => {
  api.get(
    '/session',
    {schema: {summary: 'Who is signed in', response}},
    async request => ({username: request.staffUsername}),
  );

  api.delete(
    '/session',
    {schema: {summary: 'Sign out', response}},
    async (request, reply) => {
      await endSession(context, reply);
      return {username: request.staffUsername};
    },
  );

  api.put(
    '/password',
    {
      schema: {
        summary: 'Change your password and end your other sessions',
        body: passwordChangeSchema,
        response,
      },
    },
    async (request, reply) => {
      const {staffUsername: username, body} = request;
      if (!(await checkPassword(context, request, username, body.password))) {
        throw new Refusal(400, 'wrong_password', {
          ja: '現在のパスワードが違います。',
          en: 'The current password is wrong.',
        });
      }
      const passwordHash = await hashPassword(context, body.newPassword);
      await withChangeLog(context, request, async (trx, log) => {
        await replacePassword(trx, username, passwordHash);
        await log({action: 'password.change', subject: username});
      });
      await startSession(context, reply, username);
      return {username};
    },
  );
};
