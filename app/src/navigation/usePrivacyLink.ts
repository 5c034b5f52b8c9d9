import type {NavigationContainerRef} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Linking} from 'react-native';
import type {Routes} from './routes';

const PRIVACY_URL = 'villagewalk://privacy';

/**
 * Health Connect links to the privacy notice. It opens once start-up has chosen
 * the first screen, so that there is somewhere to go back to.
 */
export function usePrivacyLink(
  navigation: NavigationContainerRef<Routes>,
  started: boolean,
) {
  const [wanted, setWanted] = useState(false);

  useEffect(() => {
    const follow = (url: string | null) => setWanted(url === PRIVACY_URL);
    Linking.getInitialURL().then(follow);
    const links = Linking.addEventListener('url', ({url}) => follow(url));
    return () => links.remove();
  }, []);

  useEffect(() => {
    if (wanted && started) {
      navigation.navigate('Privacy');
      setWanted(false);
    }
  }, [navigation, started, wanted]);
}
