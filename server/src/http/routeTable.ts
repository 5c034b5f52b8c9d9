import type {RouteOptions} from 'fastify';
import type {Api} from './feature';

/** Loads an API that has had no request yet, and lists its routes. */
export async function routeTable(api: Api): Promise<RouteOptions[]> {
  const routes: RouteOptions[] = [];
  api.addHook('onRoute', route => {
    routes.push(route);
  });
  await api.ready();
  return routes.filter(({method}) => method !== 'HEAD');
}
