import {createDeviceStore, keyPrefix} from '../device';

const phone = new URLSearchParams(location.search).get('phone') ?? '1';

/** Each phone's keychain and storage lie under keys of its own. */
export const ownKey = (name: string) => keyPrefix(phone) + name;

export const {useDevice, change: changeDevice} = createDeviceStore(phone);
