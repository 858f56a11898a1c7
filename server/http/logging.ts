import type {FastifyServerOptions} from 'fastify';

export interface LogOptions {
  level: 'info' | 'warn' | 'error';
  stream?: {write: (line: string) => void};
}

/** A request is logged by its route, never its address, which can hold a share's token. */
export const loggerFor = (log?: LogOptions): FastifyServerOptions['logger'] =>
  log && {
    ...log,
    // A library's warning or a spam filter's refusal can still quote a link.
    hooks: {streamWrite: line => line.replace(/\/b\/[\w-]+/g, '/b/:token')},
    serializers: {
      req: request => ({
        method: request.method,
        route: request.routeOptions.url,
        remoteAddress: request.ip,
      }),
      // A database error's other fields quote the row that it was about.
      err: error => ({
        type: error.name,
        message: error.message,
        stack: error.stack ?? '',
      }),
    },
  };
