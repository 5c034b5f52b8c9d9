import {NOON, TODAY, worldPerTest} from '../testing/world';

const world = worldPerTest();

async function phoneWithEvents(
  events: [title: string, start: string, end?: string][],
) {
  const staff = await world.town.addStaff();
  for (const [title, start, end] of events) {
    const {status} = await staff('POST', '/events', {
      title,
      startsAt: `${start}:00+09:00`,
      endsAt: end ? `${end}:00+09:00` : null,
      placeName: 'Park',
      description: '',
      published: true,
    });
    expect(status).toBe(200);
  }
  const phone = world.addPhone();
  await phone.signUp();
  await phone.start(() => ({
    ...require('../services/notifier'),
    ...require('../stores/events'),
    ...require('./events'),
  }));
  return phone;
}

test('the switch drives the notifier, once for each event to come', async () => {
  const {app} = await phoneWithEvents([
    ['Over', '2027-01-13T09:00', '2027-01-13T11:00'],
    ['Two months', '2027-01-31T09:00', '2027-02-01T11:00'],
  ]);

  await app.setEventNotices(false);
  expect(app.useSettings.getState().notificationsOn).toBe(false);
  await app.setEventNotices(true);

  expect(app.notifier.calls).toMatchObject([
    ['setEnabled', false],
    ['requestPermission'],
    ['setEnabled', true],
    ['scheduleEventReminder', {title: 'Two months'}],
  ]);
});

test('a long campaign hides no outing, and one with no end lasts its day', async () => {
  const {app} = await phoneWithEvents([
    ['Campaign', '2027-01-01T00:00', '2027-03-31T17:00'],
    ['Yesterday', '2027-01-12T09:00'],
    ['This morning', '2027-01-13T09:00'],
    ['Outing', '2027-02-07T09:00', '2027-02-07T12:00'],
  ]);
  await app.setEventNotices(true);

  const upcoming = app.upcomingEvents(app.useEvents.getState(), TODAY, NOON);
  expect(upcoming.map(event => event.title)).toEqual([
    'This morning',
    'Outing',
    'Campaign',
  ]);
});

test('the cache keeps the twelve months fetched last', async () => {
  const {app} = await phoneWithEvents([]);
  const months = Array.from({length: 12}, (_, year) => `${2010 + year}-01`);
  for (const month of [...months, months[0], '2027-01']) {
    await app.loadEvents(month);
  }
  expect(Object.keys(app.useEvents.getState())).toEqual([
    ...months.slice(2),
    months[0],
    '2027-01',
  ]);
});
