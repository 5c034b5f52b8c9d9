import {japaneseEraYear} from './japaneseEra';

test.each([
  [1900, '明治33'],
  [1926, '大正15/昭和元'],
  [1955, '昭和30'],
  [1989, '昭和64/平成元'],
  [2019, '平成31/令和元'],
  [2020, '令和2'],
])('%i is %s', (year, name) => {
  expect(japaneseEraYear(year)).toBe(name);
});
