import {startServer} from '../server/src/testing/command';
import {expect, expectAccessible, test} from './support';
import {fillInOnboarding} from './support/onboarding';
import {Phone} from './support/phone';

test.use({
  locale: 'en',
  viewport: {width: 1440, height: 960},
  server: async ({}, provide, testInfo) => {
    const demo = await startServer([
      'demo',
      '--data',
      testInfo.outputPath('town'),
    ]);
    await provide(demo);
    await demo.stop();
  },
});

test('the demo’s panel plays the phone, and the town keeps the steps over a restart', async ({
  page,
  server,
}, testInfo) => {
  await page.goto(`${server.url}/app`);
  const frame = (name: string) =>
    new Phone(
      page,
      server,
      page.getByTitle(name, {exact: true}).contentFrame(),
    );
  const phone = frame('Phone 1');
  const panel = page.getByRole('region', {name: 'Simulator for phone 1'});
  await fillInOnboarding(phone);
  await phone.tap('Start walking');
  await expect(phone.text('5,000')).toBeVisible();
  await expect(phone.text('Everything is sent')).toBeVisible();

  await panel.getByLabel('Airplane mode').check();
  await panel.getByLabel('Steps that day').fill('6200');
  await phone.tap('Sync now');
  await expect(phone.text('1 day is waiting to be sent')).toBeVisible();
  await panel.getByLabel('Airplane mode').uncheck();
  await expect(phone.text('Everything is sent')).toBeVisible();

  await panel.getByLabel('Health permission').selectOption('denied');
  await panel.getByRole('button', {name: 'Restart the app'}).click();
  await expect(phone.text(/in your device settings/)).toBeVisible();

  await page.getByRole('button', {name: 'Add a second phone'}).click();
  await expect(frame('Phone 2').button('Get started')).toBeVisible();
  await expectAccessible(page);
  await page.screenshot({path: testInfo.outputPath('preview.png')});

  await server.stop();
  const restarted = await startServer([
    'demo',
    '--data',
    testInfo.outputPath('town'),
  ]);
  const kept = await new Phone(page, restarted)
    .askServer('/records')
    .finally(restarted.stop);
  expect(kept).toMatchObject({records: [{steps: 6200}]});

  page.once('dialog', question => question.accept());
  await panel.getByRole('button', {name: 'Erase this phone'}).click();
  await expect(panel.getByLabel('Steps that day')).toHaveValue('5000');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    'Hanako',
  );
});
