import {createRoot} from 'react-dom/client';
import {App} from '../../src/App';
import {i18n} from '../../src/locales';
import {useDevice} from './thisPhone';

const connectedFetch = window.fetch;
window.fetch = (...request: Parameters<typeof fetch>) =>
  useDevice.getState().airplaneMode
    ? Promise.reject(new TypeError('Network request failed'))
    : connectedFetch(...request);

function describePage() {
  const page = document.documentElement;
  page.lang = i18n.language;
  page.style.setProperty('--text-scale', `${useDevice.getState().textScale}`);
}
describePage();
i18n.on('languageChanged', describePage);
useDevice.subscribe(describePage);

createRoot(document.getElementById('root')!).render(<App />);
