import fc from 'fast-check';
import {
  dayFigures,
  defaultDailyGoal,
  kcal,
  shownDistanceKm,
  weightEntryOn,
  yenPerStepOn,
} from './metrics';

test.each([
  [5000, 170, null, 0.061, 3.83, 120, 305],
  [1500, 140, null, 0.072, 0.95, 30, 108],
  [14500, 140, null, 0.061, 9.14, 288, 884],
  [8000, 170, 65.4, 0.061, 6.12, 210, 488],
  [16, 150, 20, 0.061, 0.01, 0, 0],
  [100000, 182.5, 300, 0.061, 82.13, 12935, 6100],
])(
  '%d steps, %d cm, %s kg, %d yen a step',
  (steps, heightCm, weightKg, yenPerStep, km, calories, yen) => {
    const date = '2027-01-06';
    const figures = dayFigures(date, steps, {
      heightCm,
      weights: weightKg ? [{date, weightKg}] : [],
      savingsRates: [{from: date, yenPerStep}],
    });
    expect(shownDistanceKm(steps, heightCm)).toBe(km);
    expect(figures).toMatchObject({kcal: calories, savingsYen: yen});
  },
);

test('calories equal the formula worked in arbitrary precision', () => {
  const between = (min, max) => fc.integer({min, max});
  fc.assert(
    fc.property(
      between(0, 100000),
      between(500, 2500),
      between(200, 3000),
      (steps, mm, tenthsKg) => {
        const exact =
          105n * 5n * 45n * BigInt(tenthsKg) * BigInt(steps) * BigInt(mm);
        const unit = 10n ** 12n;
        expect(kcal(steps, mm / 10, tenthsKg / 10)).toBe(
          Number((exact + unit / 2n) / unit),
        );
      },
    ),
    {seed: 1, numRuns: 2000},
  );
});

test.each([
  ['2027-01-01', 70],
  ['2027-01-09', 70],
  ['2027-01-10', 68],
  ['2027-02-01', 68],
])('the weight on %s is %d kg', (day, expected) => {
  const entries = [
    {date: '2027-01-05', weightKg: 70},
    {date: '2027-01-10', weightKg: 68},
  ];
  expect(weightEntryOn(entries, day).weightKg).toBe(expected);
});

test('a new coefficient leaves earlier days alone', () => {
  const rates = [{from: '2027-04-01', yenPerStep: 0.072}];
  expect(yenPerStepOn(rates, '2027-03-31')).toBe(0.061);
  expect(yenPerStepOn(rates, '2027-04-01')).toBe(0.072);
});

test('the goal starts lower from the year of turning 65', () => {
  expect(defaultDailyGoal(1963, 2027)).toBe(8000);
  expect(defaultDailyGoal(1962, 2027)).toBe(6000);
});
