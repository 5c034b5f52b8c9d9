import {basename, dirname} from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type {Api} from './feature';

/** Serves a Vite build under `prefix`. Its pages can reach no other host. */
export function servePages(api: Api, prefix: string, root: string) {
  api.register(async scope => {
    await scope.register(helmet, {
      // HTTPS is the proxy's to insist on; on loopback there is none.
      strictTransportSecurity: false,
      contentSecurityPolicy: {
        directives: {
          upgradeInsecureRequests: null,
          fontSrc: ["'self'", 'data:'],
          imgSrc: ["'self'", 'data:', 'blob:'],
          styleSrc: ["'self'", "'unsafe-inline'"],
        },
      },
    });
    await scope.register(staticFiles, {
      root,
      prefix,
      redirect: true,
      suppressWarning: true,
      cacheControl: false,
      setHeaders: (reply, path) => {
        const isNamedByContent = basename(dirname(path)) === 'assets';
        reply.header(
          'cache-control',
          isNamedByContent ? 'max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  });
}
