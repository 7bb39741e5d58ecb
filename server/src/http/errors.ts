import { errorStatuses } from '@leads/contract/api/errors';
import { limits } from '@leads/contract/limits';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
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

export function replyWithError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = asRefusal(error as FastifyError);
  if (!refusal)
    request.log.error({ err: error, route: request.routeOptions.url }, 'A route failed');
  const { code, message } =
    refusal ?? new Refusal('internal', 'Something went wrong on the server');
  void reply.code(errorStatuses[code]).type('application/json').send({ code, message });
}
