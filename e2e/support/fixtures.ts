import {test as base, expect} from '@playwright/test';
import {BuiltServer} from '../../dev/testing/built-server';
import {addFirstManager} from '../../dev/testing/core-server';
import {addSmallCompany} from '../../dev/testing/small-company';
import {systemClock} from '../../server/clock';
import {openDatabase} from '../../server/database/connection';
import {createPostgresStore} from '../../server/database/postgres-store';
import {App, TABLET} from './app';

export {expect};

// Chromium logs every refused or failed request, and tests cause those on purpose.
const EXPECTED_ERRORS = /Failed to load resource/;

export const test = base.extend({
  /** Settings for the server, beyond its database and media folder. */
  settings: [{}, {option: true}],

  /** The production build on an empty database. */
  server: async ({settings}, provide) => {
    const server = await BuiltServer.create(settings);
    await server.start();
    await provide(server);
    await server.close();
  },

  /** Added from here, which spares each test the start of `create-manager`. */
  manager: async ({server}, provide) => {
    const database = await openDatabase(server.database.url);
    const services = {
      records: createPostgresStore(database),
      clock: systemClock,
    };
    const manager = await addFirstManager(services, server);
    await database.destroy();
    await provide(manager);
  },

  company: async ({manager}, provide) =>
    provide(await addSmallCompany(manager)),

  /** Opens the app on a new device, signed in if given a client. A console error or a foreign request fails the test. */
  openApp: async ({browser, server}, provide) => {
    const contexts = [];
    const faults = [];
    await provide(async (client, options = {}) => {
      const context = await browser.newContext({
        viewport: TABLET,
        locale: 'en-US',
        ...options,
      });
      contexts.push(context);
      context.on('weberror', error => faults.push(error.error().stack));
      context.on('console', message => {
        if (
          message.type() === 'error' &&
          !EXPECTED_ERRORS.test(message.text())
        ) {
          faults.push(message.text());
        }
      });
      context.on('request', request => {
        if (
          /^http/.test(request.url()) &&
          !request.url().startsWith(server.url)
        ) {
          faults.push(`A request left our origin: ${request.url()}`);
        }
      });
      const app = new App(await context.newPage());
      await app.page.goto(server.url);
      if (client) {
        await app.signIn(client.user.email);
      }
      return app;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(faults).toEqual([]);
  },
});
