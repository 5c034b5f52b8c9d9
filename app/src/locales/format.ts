import type {Day, Language, Month, TownEvent} from '@village-walk/core';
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
    shortFullDay: 'y/M/d',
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
    shortFullDay: 'M/d/y',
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
    shortFullDay: (day: Day) => write(day, patterns.shortFullDay),
    dayOfMonth: (day: Day) => write(day, 'd'),
    weekday: (day: Day) => write(day, 'E'),
    month: (month: Month) => write(month, patterns.month),
    /** An instant's date and time on this phone's clock. */
    moment: (when: string | number) => write(when, patterns.moment),
    /** On the municipality's clock, wherever the phone is. */
    eventTime({localStart, localEnd}: TownEvent) {
      const dayAndTime = `${patterns.day} ${patterns.time}`;
      const start = write(localStart, dayAndTime);
      if (localEnd === null) {
        return start;
      }
      const endsThatDay = localEnd.slice(0, 10) === localStart.slice(0, 10);
      const end = endsThatDay
        ? write(localEnd, patterns.time)
        : `\n${write(localEnd, dayAndTime)}`;
      return start + through + end;
    },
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
