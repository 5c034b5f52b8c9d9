import {latestDayOnEarth, listDays, periodEnd, periodStart} from './days';

test.each([
  ['day', '2027-01-01', '2026-12-31', '2027-01-01', '2027-01-01'],
  ['week', '2027-01-03', '2026-12-21', '2026-12-28', '2027-01-03'],
  ['week', '2027-01-04', '2026-12-28', '2027-01-04', '2027-01-10'],
  ['month', '2028-03-31', '2028-02-01', '2028-03-01', '2028-03-31'],
  ['month', '2028-02-10', '2028-01-01', '2028-02-01', '2028-02-29'],
])('the %s around %s', (period, day, previous, first, last) => {
  expect(periodStart(period, day, -1)).toBe(previous);
  expect(periodStart(period, day)).toBe(first);
  expect(periodEnd(period, day)).toBe(last);
});

test('a list of days includes both ends and is empty when reversed', () => {
  expect(listDays('2026-12-31', '2027-01-01')).toEqual([
    '2026-12-31',
    '2027-01-01',
  ]);
  expect(listDays('2027-01-05', '2027-01-01')).toEqual([]);
});

test('the latest day on Earth turns at 10:00 UTC', () => {
  const turn = Date.parse('2027-01-06T10:00:00Z');
  expect(latestDayOnEarth(turn - 1)).toBe('2027-01-06');
  expect(latestDayOnEarth(turn)).toBe('2027-01-07');
});
