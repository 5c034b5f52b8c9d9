import {localDay, type Day} from '@village-walk/core';
import {create} from 'zustand';

export const PERMISSIONS = ['granted', 'denied', 'unavailable'] as const;

/** What the panel sets and the framed app senses. They share it through localStorage. */
export interface Device {
  steps: Record<Day, number>;
  permission: (typeof PERMISSIONS)[number];
  airplaneMode: boolean;
  textScale: number;
}

const FRESH_STEPS = 5000;

export const keyPrefix = (phone: string) => `phone${phone}/`;

export const deviceKey = (phone: string) => `${keyPrefix(phone)}device`;

export const freshDevice = (today: Day): Device => ({
  steps: {[today]: FRESH_STEPS},
  permission: 'granted',
  airplaneMode: false,
  textScale: 1,
});

export const keysUnder = (prefix: string) =>
  Object.keys(localStorage).filter(key => key.startsWith(prefix));

/** A store that stays in step with the same phone's store in other frames. */
export function createDeviceStore(phone: string) {
  const key = deviceKey(phone);
  const stored = localStorage.getItem(key);
  const store = create<Device>(() =>
    stored ? JSON.parse(stored) : freshDevice(localDay(Date.now())),
  );
  const change = (changes: Partial<Device>) => {
    store.setState(changes);
    localStorage.setItem(key, JSON.stringify(store.getState()));
  };
  change({});
  addEventListener('storage', event => {
    if (event.key === key && event.newValue) {
      store.setState(JSON.parse(event.newValue));
    }
  });
  const erase = () => {
    keysUnder(keyPrefix(phone)).forEach(own => localStorage.removeItem(own));
    change(freshDevice(localDay(Date.now())));
  };
  return {useDevice: store, change, erase};
}
