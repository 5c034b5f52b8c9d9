import {cheerSchema, cheersSchema} from '@village-walk/core';
import type {Feature} from '../http/feature';
import {readCheers, sendCheer} from './cheers';

const response = {200: cheersSchema};

export const cheers: Feature = {
  walker(api, context) {
    api.get(
      '/cheers',
      {schema: {summary: 'Read recent cheers, received and sent', response}},
      ({walker}) => readCheers(context, walker),
    );

    api.post(
      '/cheers',
      {schema: {summary: 'Cheer a group member', body: cheerSchema, response}},
      async ({walker, body}) => {
        await sendCheer(context, walker, body.entityId);
        return readCheers(context, walker);
      },
    );
  },
};
