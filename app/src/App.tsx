import {useEffect} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {i18n} from './locales';
import {deviceLanguage} from './locales/deviceLanguage';
import {Navigator} from './navigation/Navigator';
import {useSettings} from './stores/settings';
import {startUp} from './tasks/startUp';
import {watchSyncTriggers} from './tasks/syncTriggers';
import {theme} from './theme';

const followLanguageSetting = () =>
  useSettings.subscribe(({language}) => {
    i18n.changeLanguage(language ?? deviceLanguage());
  });

export function App() {
  useEffect(followLanguageSetting, []);
  useEffect(() => {
    startUp();
    return watchSyncTriggers();
  }, []);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaperProvider theme={theme}>
          <StatusBar barStyle="dark-content" />
          <Navigator />
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
