import {addWalker, daysAgo, expect} from '../support';
import {test} from './desk';

test('a corrected day holds on the phone and in the ranking after another sync', async ({
  desk,
  openPhone,
}) => {
  const yesterday = daysAgo(1);
  const phone = await openPhone({steps: {[yesterday]: 88_000}});
  await phone.signUp({nickname: 'Hanako'});
  const stored = async () =>
    (await phone.askServer(`/records?from=${yesterday}`)).records[0];
  await expect.poll(stored).toMatchObject({steps: 88_000});

  await desk.open('Days to review');
  await desk.press('Correct', '88,000');
  await desk.submit({'Steps to count': '8,800'});
  await expect(desk.dialog).toContainText('Give a reason');
  await desk.save({Reason: 'Pedometer fault'});

  await phone.setSteps(89_000, yesterday);
  await phone.tap('Sync now');
  await expect.poll(stored).toMatchObject({steps: 8800, uploadedSteps: 89_000});
  await phone.openTab('Records');
  await phone
    .button(/8,800 steps/)
    .last()
    .click();
  await expect(phone.text(/Pedometer fault/)).toBeVisible();

  await desk.open('Rankings');
  await desk.choose('Period', 'Yesterday');
  await desk.press('Refresh now');
  await expect(desk.rows).toHaveText([/1Hanako8,800/]);

  await desk.open('Days to review');
  await desk.press('Lift correction');
  await desk.save({Reason: 'It was a real walk'});
  expect(await stored()).toMatchObject({steps: 89_000});
});

test('a walker is found, renamed, taken out, put back and deleted', async ({
  desk,
  page,
  server,
}) => {
  await addWalker(server, {nickname: 'Taro'});
  const walker = await addWalker(server, {nickname: '<b>Rude</b>'});
  const me = async () => (await walker.call('GET', '/users/me')).body;
  await desk.open('Walkers');
  await desk.fill({'Nickname or support number': (await me()).supportNumber});
  await expect(desk.rows).toHaveCount(1);
  await page.getByRole('link', {name: '<b>Rude</b>'}).click();

  await desk.press('Reset nickname');
  await desk.save({Reason: 'Offensive'});
  await desk.press('Take out of rankings');
  await desk.save({Reason: 'Under review'});
  expect(await me()).toMatchObject({
    nicknameWasReset: true,
    excludedFromRankings: true,
  });
  await desk.press('Put back in rankings');
  await desk.save({Reason: 'Cleared'});
  await expect(desk.rows).toContainText([
    'Cleared',
    'Under review',
    'Offensive',
  ]);

  await desk.press('Delete account');
  await desk.save({Reason: 'Moved away'});
  await expect(desk.rows).toHaveText([/Taro/]);
  expect((await me()).code).toBe('signed_out');
});
