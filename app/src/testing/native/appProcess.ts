import {EventEmitter} from 'node:events';
import {fakeAsyncStorage} from './asyncStorage';
import {fakeHealthConnect} from './healthConnect';
import {fakeHealthKit} from './healthKit';
import {fakeKeychain} from './keychain';
import {fakeNetInfo} from './netInfo';

const ReactNative = require('react-native');

const overlay = (base, changes) =>
  Object.create(base, Object.getOwnPropertyDescriptors(changes));

const never = () => new Promise(() => {});

/** As under the New Architecture, a module's methods are not its own properties. */
const nativeModule = (methods, invoke) =>
  Object.create(
    Object.fromEntries(
      Object.keys(methods).map(name => [
        name,
        (...args) => invoke(name, methods[name], args),
      ]),
    ),
  );

/** One run of the app: `react-native` as it looks on this phone, until killed. */
export function startProcess(phone) {
  const events = new EventEmitter().setMaxListeners(0);
  let alive = true;

  async function withPromise(name, method, args) {
    await (alive && phone.onNativeCall(name, 'before'));
    if (!alive) {
      return never();
    }
    const result = method(...args);
    await phone.onNativeCall(name, 'after');
    return alive ? result : never();
  }

  function withCallback(name, method, args) {
    const callback = args.pop();
    withPromise(name, method, args).then(
      result => callback(null, result),
      ({message}) => callback({message}),
    );
  }

  function subscribe(event, listener) {
    events.on(event, listener);
    return {remove: () => events.off(event, listener)};
  }

  const modules = overlay(ReactNative.NativeModules, {
    ...(phone.os === 'ios'
      ? {
          AppleHealthKit: nativeModule(
            fakeHealthKit(phone.health),
            withCallback,
          ),
        }
      : {
          HealthConnect: nativeModule(
            fakeHealthConnect(phone.health, phone.opened),
            withPromise,
          ),
        }),
    RNAsyncStorage: nativeModule(fakeAsyncStorage(phone.storage), withPromise),
    RNKeychainManager: nativeModule(fakeKeychain(phone.keychain), withPromise),
    RNCNetInfo: fakeNetInfo(phone),
  });

  const reactNative = overlay(ReactNative, {
    NativeModules: modules,
    TurboModuleRegistry: {
      get: name => modules[name] ?? null,
      getEnforcing: name =>
        modules[name] ?? ReactNative.TurboModuleRegistry.getEnforcing(name),
    },
    NativeEventEmitter: class {
      addListener = subscribe;
    },
    Platform: overlay(ReactNative.Platform, {
      OS: phone.os,
      select: choices =>
        choices[[phone.os, 'native'].find(key => key in choices) ?? 'default'],
    }),
    AppState: {currentState: 'active', addEventListener: subscribe},
    Linking: {
      addEventListener: subscribe,
      getInitialURL: async () => phone.launchUrl,
      openURL: async url => phone.opened.push(url),
    },
  });

  return {
    reactNative,
    events,
    kill() {
      alive = false;
      events.removeAllListeners();
    },
  };
}
