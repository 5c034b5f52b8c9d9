import {TZDate} from '@date-fns/tz';
import type {Day} from '@village-walk/core';
import {formatISO} from 'date-fns/formatISO';
import {useConfig} from './queries';

/** The municipality's date, whatever the browser's zone. */
export const useToday = (): Day =>
  formatISO(TZDate.tz(useConfig().timeZone), {representation: 'date'});
