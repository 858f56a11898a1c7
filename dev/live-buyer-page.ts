import path from 'node:path';
import {context} from 'esbuild';
import {serveBuyerAssets} from '../server/buyer-page/assets';
import type {HttpServer} from '../server/http/http-server';

/** Serves the buyer page's script and style from source, built again at each change. */
export async function serveRebuiltBuyerPage(
  server: HttpServer,
  outdir: string = path.resolve('.dev/buyer'),
): Promise<void> {
  const builder = await context({
    entryPoints: ['server/buyer-page/client/page.tsx'],
    bundle: true,
    outdir,
  });
  await builder.rebuild();
  await builder.watch();
  serveBuyerAssets(server, outdir);
  server.addHook('onClose', () => builder.dispose());
}
