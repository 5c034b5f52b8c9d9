import type {Day} from '@village-walk/core';
import {currentLanguage} from '.';

const SHORT_DAY = {month: 'short', day: 'numeric'} as const;
const DAY = {...SHORT_DAY, year: 'numeric', weekday: 'short'} as const;
const TIME = {hour: '2-digit', minute: '2-digit', hourCycle: 'h23'} as const;

const formatDate = (date: string, options: Intl.DateTimeFormatOptions) =>
  new Date(date).toLocaleString(currentLanguage(), options);

export const formatNumber = (value: number): string =>
  value.toLocaleString(currentLanguage());

export const formatDay = (day: Day): string =>
  formatDate(day, {...DAY, timeZone: 'UTC'});

export const formatShortDay = (day: Day): string =>
  formatDate(day, {...SHORT_DAY, timeZone: 'UTC'});

export const formatTime = (timestamp: string, timeZone: string): string =>
  formatDate(timestamp, {...DAY, ...TIME, timeZone});
