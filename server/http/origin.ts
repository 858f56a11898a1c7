import type {FastifyRequest} from 'fastify';

/** The address at which a caller reached us. Behind a trusted proxy, it is the proxy's. */
export const originOf = ({protocol, host}: FastifyRequest): string =>
  `${protocol}://${host}`;
