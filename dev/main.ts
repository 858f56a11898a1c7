import {buildServer} from '../server/app';
import {systemClock} from '../server/clock';
import {openServices} from '../server/services';
import {runCommand, stopOnSignal} from '../server/startup';
import {ensureDatabase, readDevSettings} from './databases';
import {loadDemoCompany} from './demo/demo-company';
import {DEMO_LOGINS, DEMO_PASSWORD} from './demo/logins';
import {serveHotApp, serveRebuiltApp} from './live-app';
import {serveRebuiltBuyerPage} from './live-buyer-page';
import {startInbox} from './mail-inbox';

runCommand(async () => {
  const settings = readDevSettings();
  const inbox = settings.SMTP_URL ? undefined : await startInbox();
  settings.SMTP_URL ??= inbox?.smtpUrl;
  await ensureDatabase(settings.DATABASE_URL);
  const services = await openServices(settings, systemClock);
  const server = await buildServer(services, {level: 'warn'});
  const serveApp = process.argv.includes('--hot')
    ? serveHotApp
    : serveRebuiltApp;
  const [stopLiveApp] = await Promise.all([
    serveApp(server),
    loadDemoCompany(services),
  ]);
  await serveRebuiltBuyerPage(server);
  await server.listen({port: settings.PORT, host: settings.HOST});

  console.log(`\nLinefolio is at http://localhost:${settings.PORT}\n`);
  for (const {role, email} of Object.values(DEMO_LOGINS)) {
    console.log(
      `  ${role.padEnd(8)} ${email.padEnd(20)} password: ${DEMO_PASSWORD}`,
    );
  }
  if (inbox) {
    console.log(`\nMail is caught, not sent. Read it at ${inbox.url}`);
  }

  stopOnSignal(async () => {
    await stopLiveApp();
    await server.close();
    await services.close();
  });
});
