import {searchKey, userChangesSchema, userSchema} from '@village-walk/core';
import {requireArea} from '../areas/areas';
import {flag} from '../db/columns';
import {overwriteDeleted} from '../db/overwriteDeleted';
import type {Routes} from '../http/feature';
import {toUser} from './user';
import {deleteWalker, updateWalker} from './walkers';

const response = {200: userSchema};

export const profileRoutes: Routes = (api, context) => {
  const {db} = context;

  api.get(
    '/users/me',
    {schema: {summary: 'Read your account', response}},
    ({walker}) => toUser(db, walker),
  );

  api.patch(
    '/users/me',
    {schema: {summary: 'Edit your account', body: userChangesSchema, response}},
    ({walker, body: {nickname, showInRanking, ...changes}}) =>
      db.transaction().execute(async trx => {
        await requireArea(trx, changes.areaId);
        const renamed = nickname !== undefined && nickname !== walker.nickname;
        const changed = await updateWalker(trx, walker, {
          ...changes,
          ...(showInRanking !== undefined && {
            showInRanking: flag(showInRanking),
          }),
          ...(renamed && {
            nickname,
            nicknameKey: searchKey(nickname),
            nicknameWasReset: 0,
          }),
        });
        return toUser(trx, changed);
      }),
  );

  api.delete(
    '/users/me',
    {schema: {summary: 'Erase your account and all its records', response}},
    async ({walker}) => {
      await db.transaction().execute(trx => deleteWalker(trx, walker.id));
      await overwriteDeleted(context);
      return toUser(db, walker);
    },
  );
};
