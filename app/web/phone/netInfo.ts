import {useDevice} from './thisPhone';

type Listener = (state: {isConnected: boolean}) => void;

export default {
  configure() {},
  /** As the real module does, tells the present state at once, then each change. */
  addEventListener(listener: Listener) {
    listener({isConnected: !useDevice.getState().airplaneMode});
    return useDevice.subscribe(({airplaneMode}, before) => {
      if (airplaneMode !== before.airplaneMode) {
        listener({isConnected: !airplaneMode});
      }
    });
  },
};
