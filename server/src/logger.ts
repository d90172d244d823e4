import { destination, type DestinationStream, type Logger, pino } from 'pino';

const LOG_BUFFER_BYTES = 4096;
const LOG_FLUSH_INTERVAL_MS = 1000;

/** Omits an error's other properties: a failed query carries its parameters, tokens included. */
export function serializeError(error: unknown): unknown {
  if (!(error instanceof Error)) return error;
  return {
    type: error.name,
    message: error.message,
    stack: error.stack,
    code: 'code' in error ? error.code : undefined,
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** Writes many lines in one system call, and the remainder at exit. `file` is a path or descriptor. */
export function openBufferedLog(file: string | number): DestinationStream {
  return destination({
    dest: file,
    sync: false,
    minLength: LOG_BUFFER_BYTES,
    periodicFlush: LOG_FLUSH_INTERVAL_MS,
  });
}

export function createLogger(level: string, stream?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, stream);
}
