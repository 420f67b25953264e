import { ApiError } from './api/api-error';
import { getServices } from './services';

const ERROR_NAME = /^\w*(Error|Exception)$/;
const NATIVE_ERROR_CODE = /^(ERR|E)_[A-Z_]+$/;
const STACK_FRAME = /^\s+at .*\.(bundle|jsbundle|hbc|[jt]sx?)(\?\S*)?:\d+:\d+\)?$/;

/**
 * Returns an error with only the class name, error code and stack frames of `thrown`. A message
 * is never copied, because libraries quote their input in it.
 */
export function redactError(thrown: unknown): Error {
  if (!(thrown instanceof Error)) return new Error(`A value of type ${typeof thrown} was thrown.`);

  const name = ERROR_NAME.test(thrown.name) ? thrown.name : 'Error';
  const code = 'code' in thrown ? String(thrown.code) : '';
  const hasSafeCode = thrown instanceof ApiError || NATIVE_ERROR_CODE.test(code);
  const message = hasSafeCode ? `${name} ${code}` : name;
  const frames = (thrown.stack ?? '')
    .replace(thrown.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line));
  return Object.assign(new Error(message), { stack: [message, ...frames].join('\n') });
}

/** Records `error` as non-fatal, unless it is a failed request, which is not a defect of the app. */
export function reportUnexpectedError(error: unknown): void {
  if (!(error instanceof ApiError)) getServices().crashReporter.recordError(redactError(error));
}
