import type {Feature} from '../http/feature';
import {sessionRoutes, signInRoute} from './signInRoutes';

export const admin: Feature = {open: signInRoute, staff: sessionRoutes};
