import { LogController, type FastifyServerOptions } from 'fastify';
import { causesOf, sqlState } from '../database/errors';

/** Database errors quote bound values, such as PIN hashes and emails. Of those, only the code and place are kept. */
function describeError(error: Error): { type: string; message: string; stack: string } {
  const cause = causesOf(error).at(-1) ?? error;
  const state = sqlState(error);
  const { constraint = '' } = cause as { constraint?: string };
  const frames = (cause.stack ?? '').replace(cause.message, '').split('\n').slice(1);
  return {
    type: cause.constructor.name,
    message: state ? `SQLSTATE ${state} ${constraint}`.trim() : cause.message,
    stack: frames.join('\n'),
  };
}

/** JSON lines on standard error. Successful calls are not logged: the books are their record. */
export function loggingOptions(level: string, stream: { write(line: string): void }): FastifyServerOptions {
  return {
    logger: { level, stream, serializers: { err: describeError, req: ({ method }) => ({ method }) } },
    logController: new LogController({ disableRequestLogging: true }),
    // A logger for each request costs every purchase more than its request id is worth.
    childLoggerFactory: (logger) => logger,
  };
}
