import {TZDate} from '@date-fns/tz';
import {shiftDay} from '@village-walk/core';
import {lightFormat} from 'date-fns/lightFormat';

/** The server's default zone, in which the phones stand too. */
export const TIME_ZONE = 'Asia/Tokyo';

export const today = () => lightFormat(TZDate.tz(TIME_ZONE), 'yyyy-MM-dd');

export const daysAgo = (days: number) => shiftDay(today(), -days);
