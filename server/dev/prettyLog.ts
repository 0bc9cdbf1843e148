import { levels } from 'pino';
import pretty from 'pino-pretty';

interface SerializedError {
  message?: string;
  stack?: string;
  cause?: SerializedError;
}

function listErrorChain(error: SerializedError | undefined): SerializedError[] {
  return error ? [error, ...listErrorChain(error.cause)] : [];
}

/** A warning is one line, such as "Feed read failed: HTTP status 503". An error keeps its stacks. */
function formatMessage(record: Record<string, unknown>): string {
  const errors = listErrorChain(record.err as SerializedError | undefined);
  return record.level === levels.values.error
    ? [record.msg, ...errors.map(error => error.stack)].join('\n')
    : [record.msg, ...errors.map(error => error.message)].join(': ');
}

export function createPrettyLogStream() {
  return pretty({ ignore: 'pid,hostname,err', singleLine: true, messageFormat: formatMessage });
}
