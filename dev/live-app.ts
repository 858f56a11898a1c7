import {fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createServer} from 'vite';
import {serveBrowserApp} from '../server/http/browser-app';
import type {HttpServer} from '../server/http/http-server';

type Stop = () => Promise<void>;

/** Serves the real build, which works offline, and builds it again at each change. */
export async function serveRebuiltApp(server: HttpServer): Promise<Stop> {
  const outDir = path.resolve('.dev/app');
  const builder = fork('dev/rebuild-app.mjs', [outDir], {execArgv: []});
  await once(builder, 'message');
  await serveBrowserApp(server, outDir);
  return async () => {
    builder.kill();
  };
}

/** Serves the source with hot reloading and React's warnings. It cannot start offline. */
export async function serveHotApp(server: HttpServer): Promise<Stop> {
  const vite = await createServer({
    logLevel: 'warn',
    // On a port of its own: on ours, its socket would keep the server from closing.
    server: {middlewareMode: true, hmr: {host: 'localhost'}},
  });
  server.addHook('onRequest', (request, reply, done) => {
    if (request.is404) {
      // Vite's hot reloading needs an inline script.
      reply.raw.removeHeader('content-security-policy');
      vite.middlewares(request.raw, reply.raw, done);
    } else {
      done();
    }
  });
  return () => vite.close();
}
