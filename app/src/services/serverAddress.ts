import {Platform} from 'react-native';
import settings from '../../app.json';

/** With no slash at the end. The preview talks to the server that serves it. */
export const serverAddress: string =
  Platform.OS === 'web'
    ? window.location.origin
    : settings.serverAddress.replace(/\/+$/, '');
