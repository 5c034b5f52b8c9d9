import {
  addWalker,
  daysAgo,
  expect,
  type Phone,
  test as base,
  today,
} from './support';

const row = (phone: Phone, name: string | RegExp) =>
  phone.page.getByRole('group', {name, exact: true});

const expectRows = (phone: Phone, rows: string[]) =>
  expect
    .poll(() =>
      row(phone, /Rank \d/).evaluateAll(all => all.map(one => one.ariaLabel)),
    )
    .toEqual(rows);

async function addWalkerWith(
  server,
  steps: number,
  profile = {},
  day = today(),
) {
  const walker = await addWalker(server, profile);
  await walker.call('PUT', `/records/${day}`, {steps});
  return walker;
}

const test = base.extend({
  recalculate: ({staff}, provide) =>
    provide(() => staff('POST', '/rankings/refresh', {})),
  /** A phone that has synced `steps` today. */
  walk: ({openPhone}, provide) =>
    provide(async (steps, profile) => {
      const phone = await openPhone({steps: {[today()]: steps}});
      await phone.signUp(profile);
      await expect
        .poll(() => phone.askServer('/records'))
        .toMatchObject({records: [{steps}]});
      return phone;
    }),
  club: async ({staff, walk, recalculate}, provide) => {
    const group = await staff('POST', '/groups', {name: 'Morning Club'});
    const area = await staff('POST', '/areas', {name: 'Riverside'});
    const membership = {groupCode: group.body.joinCode, areaId: area.body.id};
    const hana = await walk(8000, {...membership, nickname: 'Hana'});
    const taro = await walk(4000, {...membership, nickname: 'Taro'});
    await recalculate();
    await taro.openTab('Rankings');
    await provide({hana, taro, membership});
  },
});

async function hideName(phone: Phone) {
  await phone.tap('Settings');
  await phone.page.getByRole('switch', {name: /rankings/}).click();
  await expect
    .poll(() => phone.askServer('/users/me'))
    .toMatchObject({showInRanking: false});
  await phone.tap('Back');
}

test('acceptance 7: two members rank 1 and 2 in My group', async ({
  club: {hana, taro},
}) => {
  await taro.choose('My group');
  await expectRows(taro, [
    'Rank 1, Hana, 8,000 steps',
    'Yours: Rank 2, Taro, 4,000 steps',
  ]);
  await expect(taro.button(/2 of 2/)).toContainText('4,001 more to move up');

  await hana.openTab('Rankings');
  await hana.choose('My group');
  await expectRows(hana, [
    'Yours: Rank 1, Hana, 8,000 steps',
    'Rank 2, Taro, 4,000 steps',
  ]);
});

test('acceptance 8: a hidden walker is anonymous to others', async ({
  club: {hana, taro},
}) => {
  await expect(taro.text('Hana')).toBeVisible();
  await hideName(hana);
  await taro.tap('Update the ranking');
  await expectRows(taro, [
    'Rank 1, Anonymous walker, 8,000 steps',
    'Yours: Rank 2, Taro, 4,000 steps',
  ]);
});

test('a cheer is sent once a day and shows on Home, anonymous once its sender hides', async ({
  club: {hana, taro},
}) => {
  await taro.choose('My group');
  await taro.tap('Cheer Hana');
  await expect(taro.button('You cheered Hana today')).toBeDisabled();
  await expect(taro.button('Cheer Taro')).toHaveCount(0);
  await hana.tap('Sync now');
  await expect(hana.text(/: Taro$/)).toBeVisible();

  await taro.openTab('Home');
  await hideName(taro);
  await hana.tap('Sync now');
  await expect(hana.text(/: Anonymous walker$/)).toBeVisible();
});

test('a group of two is asked to invite, and is ranked by average with a third', async ({
  club: {taro, membership},
  server,
  recalculate,
}) => {
  await taro.choose('Group');
  await expect(
    taro.text('A group appears here once it has 3 members.'),
  ).toBeVisible();
  expect(await taro.share('Invite someone')).toContain(membership.groupCode);

  await addWalker(server, membership);
  await recalculate();
  await taro.tap('Update the ranking');
  await expectRows(taro, ['Yours: Rank 1, Morning Club, 6,000 steps']);
  await expect(taro.button(/Your group/)).toContainText('2 members counted');

  await taro.choose('Area');
  await taro.choose('This month');
  await expectRows(taro, ['Yours: Rank 1, Riverside, 6,000 steps']);
  expect(await taro.share('Share my result')).toMatch(
    /Riverside.*1 of 1, with 6,000 steps/,
  );
});

test('offline, each list shows its own cache and its time', async ({
  club: {taro},
}) => {
  await expect(taro.text('Hana')).toBeVisible();
  await taro.set({airplaneMode: true});
  await taro.restart();
  await taro.openTab('Rankings');
  await expect(taro.text(/This is the ranking as of .*\d:\d\d/)).toBeVisible();
  await expect(taro.text('Hana')).toBeVisible();

  await taro.choose('This week');
  await expect(taro.alerts).toContainText('Could not reach the server');
  await expectRows(taro, []);
  await taro.set({airplaneMode: false});
  await expect(taro.text('Hana')).toBeVisible();
});

test('each empty list says why and leads on', async ({openPhone}) => {
  const phone = await openPhone({steps: {}});
  await phone.signUp();
  await phone.openTab('Rankings');
  await expect(phone.text('No steps counted yet')).toBeVisible();
  await phone.setSteps(300);
  await phone.tap('Send my steps');
  await expect(phone.text('Your steps are sent')).toBeVisible();
  await phone.choose('My area');
  await expect(phone.button('Choose my area')).toBeVisible();
  await phone.choose('My group');
  await phone.tap('Enter a group code');
  await expect(phone.field('Group code')).toBeVisible();
});

test('yesterday’s result takes in late uploads, and ties share a rank', async ({
  club: {taro},
  server,
  recalculate,
}) => {
  await addWalkerWith(server, 700, {nickname: 'Late'}, daysAgo(1));
  await addWalkerWith(server, 700, {nickname: 'Late'}, daysAgo(1));
  await recalculate();
  await taro.tap('Yesterday’s result');
  await expectRows(taro, [
    'Rank 1, Late, 700 steps',
    'Rank 1, Late, 700 steps',
  ]);
});

test('a long list jumps to the own row, and pages across a recalculation without repeating anyone', async ({
  server,
  walk,
  recalculate,
}) => {
  for (let place = 1; place <= 130; place++) {
    await addWalkerWith(server, 20_000 - place * 100, {nickname: `W${place}`});
  }
  const phone = await walk(8950, {nickname: 'Me'});
  await recalculate();
  await phone.openTab('Rankings');
  await phone.tap(/111 of 131.*51 more to move up/);
  await expect(row(phone, 'Yours: Rank 111, Me, 8,950 steps')).toBeInViewport();
  await expect(row(phone, /^Rank 110,/)).toBeInViewport();
  await phone.tap('Back to the top');
  await expect(row(phone, /^Rank 1, W1,/)).toBeVisible();

  await addWalkerWith(server, 30_000);
  await recalculate();
  await phone.page.mouse.move(200, 400);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 500);
    await expect(row(phone, /^Rank 52,/)).toBeVisible({timeout: 200});
  }).toPass({intervals: [100]});
  await expect(row(phone, /, W50,/)).toHaveAccessibleName(/^Rank 51,/);
});
