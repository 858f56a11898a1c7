import {fileURLToPath} from 'node:url';
import {buildServer} from './app';
import {serveBuyerAssets} from './buyer-page/assets';
import {systemClock} from './clock';
import {serveBrowserApp} from './http/browser-app';
import {openServices} from './services';
import {readSettings} from './settings';
import {runCommand, stopOnSignal} from './startup';

runCommand(async () => {
  const settings = readSettings();
  const services = await openServices(settings, systemClock);
  const server = await buildServer(services, {level: 'info'});
  await serveBrowserApp(
    server,
    fileURLToPath(new URL('../app', import.meta.url)),
  );
  serveBuyerAssets(server, fileURLToPath(new URL('../buyer', import.meta.url)));
  await server.listen({port: settings.PORT, host: settings.HOST});
  stopOnSignal(async () => {
    await server.close();
    await services.close();
  });
});
