import {z} from 'zod';
import type {Feature} from './feature';

export const health: Feature = {
  open(api, {db}) {
    api.get(
      '/health',
      {
        schema: {
          summary: 'Answers 200 while the server can read its database',
          response: {200: z.object({status: z.literal('ok')})},
        },
      },
      async () => {
        await db.selectFrom('areas').select('id').limit(1).execute();
        return {status: 'ok' as const};
      },
    );
  },
};
