import {
  groupJoinSchema,
  groupPreviewSchema,
  userSchema,
} from '@village-walk/core';
import {toUser} from '../accounts/user';
import {updateWalker} from '../accounts/walkers';
import type {Routes} from '../http/feature';
import {requireGroupByCode} from './joinCodes';

export const walkerRoutes: Routes = (api, context) => {
  const {db} = context;

  api.post(
    '/groups/preview',
    {
      schema: {
        summary: 'Name the group that a code would join',
        body: groupJoinSchema,
        response: {200: groupPreviewSchema},
      },
    },
    request => requireGroupByCode(context, request, request.body.code),
  );

  api.post(
    '/groups/join',
    {
      schema: {
        summary: 'Join a group, leaving any other',
        body: groupJoinSchema,
        response: {200: userSchema},
      },
    },
    async request => {
      const {walker, body} = request;
      const group = await requireGroupByCode(context, request, body.code);
      return toUser(db, await updateWalker(db, walker, {groupId: group.id}));
    },
  );

  api.post(
    '/groups/leave',
    {schema: {summary: 'Leave your group', response: {200: userSchema}}},
    async ({walker}) =>
      toUser(db, await updateWalker(db, walker, {groupId: null})),
  );
};
