import {type Day, localDay} from '@village-walk/core';
import {create} from 'zustand';

export const useToday = create<Day>(() => localDay(Date.now()));

export const refreshToday = (): void => useToday.setState(localDay(Date.now()));
