import {
  configSchema,
  settingsInputSchema,
  townSettingsSchema,
  yenPerStepOn,
} from '@village-walk/core';
import {withChangeLog} from '../admin/changeLog';
import type {Routes} from '../http/feature';
import {listSavingsRates} from './savingsRates';
import {readSettings, writeSettings} from './settings';

export const configRoute: Routes = (api, {db, clock}) => {
  api.get(
    '/config',
    {
      schema: {
        summary: 'Read the savings coefficient and the municipality’s details',
        response: {200: configSchema},
      },
    },
    async () => {
      const savingsRates = await listSavingsRates(db);
      return {
        savingsYenPerStep: yenPerStepOn(savingsRates, clock.today()),
        savingsRates,
        timeZone: clock.timeZone,
        ...(await readSettings(db)),
      };
    },
  );
};

export const settingsRoutes: Routes = (api, context) => {
  const response = {200: townSettingsSchema};

  api.get('/settings', {schema: {summary: 'Read the settings', response}}, () =>
    readSettings(context.db),
  );

  api.patch(
    '/settings',
    {
      schema: {
        summary: 'Edit the settings',
        body: settingsInputSchema,
        response,
      },
    },
    request =>
      withChangeLog(context, request, async (trx, log) => {
        await writeSettings(trx, request.body);
        const settings = await readSettings(trx);
        await log({
          action: 'settings.edit',
          subject: settings.municipalityName,
        });
        return settings;
      }),
  );
};
