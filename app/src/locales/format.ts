import type {Day, Language, Month} from '@village-walk/core';
import {format} from 'date-fns/format';
import {enUS} from 'date-fns/locale/en-US';
import {ja} from 'date-fns/locale/ja';
import {parseISO} from 'date-fns/parseISO';
import {useTranslation} from 'react-i18next';

const CONVENTIONS = {
  ja: {
    locale: ja,
    day: 'M月d日(E)',
    fullDay: 'y年M月d日(E)',
    month: 'y年M月',
    time: 'H:mm',
    moment: 'M月d日 H:mm',
    through: '〜',
    stepUnit: {one: '歩', other: '歩'},
  },
  en: {
    locale: enUS,
    day: 'E, MMM d',
    fullDay: 'E, MMM d, y',
    month: 'MMMM y',
    time: 'h:mm a',
    moment: 'MMM d, h:mm a',
    through: ' – ',
    stepUnit: {one: ' step', other: ' steps'},
  },
};

/** Both languages write numbers alike. Without `decimals`, none is dropped. */
const number = (value: number, decimals?: number): string =>
  (decimals === undefined ? String(value) : value.toFixed(decimals)).replace(
    /\d+/,
    whole => whole.replace(/\B(?=(\d{3})+$)/g, ','),
  );

function createFormat(language: Language) {
  const {locale, through, stepUnit, ...patterns} = CONVENTIONS[language];
  const write = (when: string | number, pattern: string) =>
    format(typeof when === 'string' ? parseISO(when) : when, pattern, {locale});
  return {
    number,
    steps: (steps: number) =>
      number(steps) + (steps === 1 ? stepUnit.one : stepUnit.other),
    km: (km: number, decimals = 2) => `${number(km, decimals)} km`,
    kcal: (kcal: number) => `${number(kcal)} kcal`,
    kg: (kg: number) => `${number(kg, 1)} kg`,
    cm: (cm: number) => `${number(cm)} cm`,
    yen: (yen: number) => `¥${number(yen)}`,
    day: (day: Day) => write(day, patterns.day),
    fullDay: (day: Day) => write(day, patterns.fullDay),
    shortDay: (day: Day) => write(day, 'M/d'),
    dayOfMonth: (day: Day) => write(day, 'd'),
    weekday: (day: Day) => write(day, 'E'),
    month: (month: Month) => write(month, patterns.month),
    /** A text with no offset, as an event's `localStart`, is shown as written. */
    time: (when: string | number) => write(when, patterns.time),
    /** An instant's date and time on this phone's clock. */
    moment: (when: string | number) => write(when, patterns.moment),
    range: (from: string, to: string) =>
      from === to ? from : from + through + to,
  };
}

export type Format = ReturnType<typeof createFormat>;

export const formats = {ja: createFormat('ja'), en: createFormat('en')};

/** Writes numbers, units and dates in the app's present language. */
export function useFormat(): Format {
  return formats[useTranslation().i18n.language as Language];
}
