import { errorStatuses } from '@leads/contract/api/errors';
import { limits } from '@leads/contract/limits';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isOutage, isOutOfSpace } from '../outage';
import { Refusal } from '../refusal';

function asRefusal(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const problems = error.validation.slice(0, 5).map(({ instancePath, message }) => {
      const field = instancePath.slice(1).replaceAll('/', '.');
      return field ? `${field}: ${message}` : message;
    });
    return new Refusal('invalid', problems.join('; '));
  }
  if (error.statusCode === 413) {
    const megabytes = limits.requestBodyBytes / 2 ** 20;
    return new Refusal('too_large', `A request may be at most ${megabytes} MB`);
  }
  if (error.statusCode && error.statusCode < 500) return new Refusal('invalid', error.message);
  return undefined;
}

function reportFault(err: Error, { log, routeOptions }: FastifyRequest): Refusal {
  const entry = { err, route: routeOptions.url };
  if (!isOutage(err)) {
    log.error(entry, 'A route failed');
    return new Refusal('internal', 'Something went wrong on the server');
  }
  log.warn(entry, 'A route met an outage');
  const trouble = isOutOfSpace(err) ? 'has no room to save this' : 'is unavailable for now';
  return new Refusal('unavailable', `The server ${trouble}. Please try again later.`);
}

export function replyWithError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message } = asRefusal(error as FastifyError) ?? reportFault(error, request);
  void reply.code(errorStatuses[code]).type('application/json').send({ code, message });
}
