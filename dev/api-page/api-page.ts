import {execFileSync} from 'node:child_process';
import type {RouteOptions} from 'fastify';
import type {z} from 'zod';
import {ENTITIES, ENTITY_SCHEMAS} from '../../models/entities';
import type {Access} from '../../server/http/access';
import {startPostgresServer} from '../testing/postgres-server';
import {withRoutes} from '../testing/routes';
import {definitionOf, NAMED_PARTS, typeOf} from './shapes';

export const API_PAGE = 'docs/api.md';

const MARK = '<!-- `npm run docs:api` writes the rest from the schemas. -->';

const CALLERS: Record<Access, string> = {
  public: 'Needs no session',
  user: 'For reps and managers',
  manager: 'For managers',
};

const codeBlock = (parts: string[], gap: string): string =>
  parts.length > 0 ? ['```ts', parts.join(gap), '```'].join('\n') : '';

function routeSection([name, route]: [string, RouteOptions]): string[] {
  const {summary, description, params, querystring, body, response} =
    route.schema ?? {};
  const [status, reply] = Object.entries(response ?? {})[0] ?? [];
  const types = Object.entries({
    Path: params,
    Query: querystring,
    Body: body,
    [`Reply${status}`]: reply,
  }).flatMap(([part, schema]) =>
    schema ? `type ${part} = ${typeOf(schema as z.ZodType)};` : [],
  );
  const callers = CALLERS[route.config?.access ?? 'manager'];
  return [
    `### \`${name}\``,
    `${summary}. ${callers}. ${description ?? ''}`,
    codeBlock(types, '\n'),
  ];
}

const entityTypes = (): string[] =>
  ENTITIES.map(entity => {
    const name = entity.replace(/^./, it => it.toUpperCase()).replace(/s$/, '');
    return `// entity: '${entity}'\n${definitionOf(name, ENTITY_SCHEMAS[entity])}`;
  });

const partTypes = (): string[] =>
  Object.entries(NAMED_PARTS).map(part => definitionOf(...part));

/** The page with its opening as it is, and its reference as the server's schemas now give it. */
export async function withPresentReference(page: string): Promise<string> {
  const [server, routes] = await withRoutes(startPostgresServer);
  await server.close();
  const input = [
    page.split(MARK)[0] + MARK,
    '## Records',
    codeBlock(entityTypes(), '\n\n'),
    '## Shared parts',
    codeBlock(partTypes(), '\n\n'),
    '## Routes',
    ...[...routes].flatMap(routeSection),
  ].join('\n\n');
  return execFileSync('npx', ['prettier', '--stdin-filepath', API_PAGE], {
    input,
  }).toString();
}
