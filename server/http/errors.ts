import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import type {ErrorReply} from '../../models/api';
import {MEGABYTE} from '../../rules/media';
import {invalid, Refusal} from '../refusal';
import {describeIssues} from './describe-issues';

function asRefusal(
  error: FastifyError | Refusal,
  request: FastifyRequest,
): Refusal | undefined {
  if (error instanceof Refusal) {
    return error;
  }
  if (error.validation) {
    const issues = error.validation.map(({instancePath, message}) => ({
      path: instancePath.split('/').filter(Boolean),
      message,
    }));
    return invalid(describeIssues(issues));
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const megabytes = request.routeOptions.bodyLimit / MEGABYTE;
    return new Refusal(
      413,
      'tooLarge',
      `This request is larger than ${megabytes} MB.`,
    );
  }
  const status = error.statusCode ?? 500;
  return status < 500
    ? new Refusal(
        status,
        status === 413 ? 'tooLarge' : 'invalid',
        error.message,
      )
    : undefined;
}

/** Every error leaves in one shape, and only our own words leave at all. */
export function replyWithError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  let refusal = asRefusal(error, request);
  if (!refusal) {
    request.log.error(error);
    refusal = new Refusal(500, 'serverError', 'The server failed. Try again.');
  }
  const {status, code, message} = refusal;
  return reply
    .status(status)
    .type('application/json')
    .send({error: {code, message}} satisfies ErrorReply);
}
