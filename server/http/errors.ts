import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';

import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { SERVER_LIMITS } from '../limits';
import { Refused } from '../refusal';

export const NOT_FOUND = new Refused(404, 'not_found', 'There is nothing at that address.');

/** Fastify's own messages quote the request and are not fit to speak, so they are put in our words. */
function inOurWords({ statusCode = 500, code = '' }: Partial<FastifyError>): Refused {
  if (statusCode === 413) {
    return new Refused(
      413,
      'too_large',
      `The request is over the limit of ${SERVER_LIMITS.bodyBytes / 1024} KB.`,
    );
  }
  if (statusCode === 431)
    return new Refused(431, 'too_large', "The request's address or headers are too long.");
  if (statusCode === 415) return new Refused(415, 'not_json', 'The request body must be sent as JSON.');
  if (statusCode === 403 || statusCode === 404) return NOT_FOUND;
  if (code.startsWith('FST_ERR_CTP'))
    return new Refused(400, 'bad_request', 'The request body is not valid JSON.');
  if (statusCode < 500)
    return new Refused(statusCode, 'bad_request', 'The request or its address is malformed.');
  if (code === 'SQLITE_BUSY' || code === 'SQLITE_FULL') {
    return new Refused(503, 'cannot_save', 'The server cannot save right now. Try again later.');
  }
  return new Refused(500, 'server_error', 'Something went wrong on the server. Try again later.');
}

export function sendError(error: FastifyError | Refused, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message } = error instanceof Refused ? error : inOurWords(error);
  // Only the stack: an error's other properties may hold the request.
  if (statusCode >= 500 && !(error instanceof Refused)) request.log.error(error.stack);
  void reply.code(statusCode).send({ code, message });
}

/** Answers bytes that never became a request, in the same shape as any other refusal. */
export function refuseUnreadable(error: ConnectionError, socket: Socket): void {
  if (!socket.writable) return void socket.destroy();
  const { statusCode, code, message } = inOurWords({
    statusCode: error.code === 'HPE_HEADER_OVERFLOW' ? 431 : 400,
  });
  const head = `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}\r\ncontent-type: application/json\r\nconnection: close`;
  socket.end(`${head}\r\n\r\n${JSON.stringify({ code, message })}`, () => socket.destroy());
}
