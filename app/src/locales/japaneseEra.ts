const ERAS = [
  {name: '明治', first: 1868, last: 1912},
  {name: '大正', first: 1912, last: 1926},
  {name: '昭和', first: 1926, last: 1989},
  {name: '平成', first: 1989, last: 2019},
  {name: '令和', first: 2019, last: Infinity},
];

/** Many older people know their birth year only by era. A year of change has two names. */
export const japaneseEraYear = (year: number): string =>
  ERAS.filter(({first, last}) => year >= first && year <= last)
    .map(({name, first}) => name + (year === first ? '元' : year - first + 1))
    .join('/');
