import {Admin, CustomRoutes, Resource} from 'react-admin';
import {Route} from 'react-router-dom';
import {authProvider} from './api/authProvider';
import {dataProvider} from './api/dataProvider';
import {queryClient} from './api/queries';
import {ConsoleLayout} from './layout/ConsoleLayout';
import {i18nProvider} from './locales';
import {Areas} from './pages/Areas';
import {ChangeLog} from './pages/ChangeLog';
import {Events} from './pages/Events';
import {Exports} from './pages/Exports';
import {Groups} from './pages/Groups';
import {Home} from './pages/home/Home';
import {Password} from './pages/Password';
import {Rankings} from './pages/rankings/Rankings';
import {Settings} from './pages/settings/Settings';
import {SignIn} from './pages/SignIn';
import {Tour} from './pages/tour/Tour';
import {Review} from './pages/walkers/Review';
import {Walker} from './pages/walkers/Walker';
import {Walkers} from './pages/walkers/Walkers';
import {theme} from './theme';

export function App() {
  return (
    <Admin
      disableTelemetry
      requireAuth
      authProvider={authProvider}
      dataProvider={dataProvider}
      i18nProvider={i18nProvider}
      queryClient={queryClient}
      theme={theme}
      darkTheme={null}
      layout={ConsoleLayout}
      loginPage={SignIn}
      dashboard={Home}>
      <Resource name="rankings" list={Rankings} />
      <Resource name="review-days" list={Review} />
      <Resource name="walkers" list={Walkers} edit={Walker} />
      <Resource name="changes" list={ChangeLog} />
      <Resource name="areas" list={Areas} />
      <Resource name="groups" list={Groups} />
      <Resource name="events" list={Events} />
      <Resource name="tour-stops" list={Tour} />
      <CustomRoutes>
        <Route path="/exports" element={<Exports />} />
        <Route path="/settings" element={<Settings />} />
        <Route path="/password" element={<Password />} />
      </CustomRoutes>
    </Admin>
  );
}
