import path from 'node:path';
import staticFiles from '@fastify/static';
import type {HttpServer} from './http-server';

/** The app's own addresses start with /app/, clear of the API's. */
const APP_PAGES = ['/', '/app', '/app/*'];

/** Serves the app as `npm run build` left it for browsers. */
export async function serveBrowserApp(
  server: HttpServer,
  root: string,
): Promise<void> {
  await server.register(async scope => {
    scope.addHook('onRoute', route => {
      route.config = {...route.config, access: 'public'};
      route.logLevel = 'warn';
    });
    await scope.register(staticFiles, {
      root,
      index: false,
      cacheControl: false,
      // A file under assets/ has its content's hash in its name.
      setHeaders: (reply, file) =>
        reply.header(
          'cache-control',
          file.startsWith(path.join(root, 'assets'))
            ? 'public, max-age=31536000, immutable'
            : 'no-cache',
        ),
    });
    for (const page of APP_PAGES) {
      scope.get(page, (_request, reply) => reply.sendFile('index.html'));
    }
  });
}
