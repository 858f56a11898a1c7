import {readFile} from 'node:fs/promises';
import path from 'node:path';
import type {HttpServer} from '../http/http-server';
import {BUYER_ASSETS} from './page-html';

const TYPES = {'page.js': 'text/javascript', 'page.css': 'text/css'};

/** Serves the page's script and style from the folder that they were built into. */
export function serveBuyerAssets(server: HttpServer, folder: string): void {
  for (const [name, type] of Object.entries(TYPES)) {
    server.get(
      BUYER_ASSETS + name,
      {
        config: {access: 'public'},
        logLevel: 'warn',
        schema: {summary: 'Part of the buyer page'},
      },
      async (_request, reply) =>
        reply
          .type(`${type}; charset=utf-8`)
          .send(await readFile(path.join(folder, name))),
    );
  }
}
