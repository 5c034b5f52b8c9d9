import {useState} from 'react';
import {createRoot} from 'react-dom/client';
import {deviceLanguage} from '../../src/locales/deviceLanguage';
import {SimulatedPhone} from './SimulatedPhone';
import {texts} from './texts';

function Preview() {
  const [hasSecond, setHasSecond] = useState(false);
  return (
    <>
      <header>
        <div>
          <h1>{texts.title}</h1>
          <p>{texts.intro}</p>
        </div>
        <button onClick={() => setHasSecond(!hasSecond)}>
          {hasSecond ? texts.removePhone : texts.addPhone}
        </button>
      </header>
      <main>
        <SimulatedPhone phone="1" />
        {hasSecond && <SimulatedPhone phone="2" />}
      </main>
    </>
  );
}

document.documentElement.lang = deviceLanguage();
createRoot(document.getElementById('root')!).render(<Preview />);
