import type {Feature} from '../http/feature';
import {acceptReasons} from './changeLog';
import {changeLogRoute} from './changeLogRoute';
import {dayRoutes} from './dayRoutes';
import {exportRoutes} from './exportRoutes';
import {overviewRoute} from './overviewRoute';
import {sessionRoutes, signInRoute} from './signInRoutes';
import {walkerRoutes} from './walkerRoutes';

export const admin: Feature = {
  open: signInRoute,
  staff(api, context) {
    // Every feature's staff routes share this scope, and so this hook.
    acceptReasons(api);
    changeLogRoute(api, context);
    dayRoutes(api, context);
    exportRoutes(api, context);
    overviewRoute(api, context);
    sessionRoutes(api, context);
    walkerRoutes(api, context);
  },
};
