import { hasErrorCode, type ApiError } from '../../infrastructure/api/api-error';

/** Whether `error` means that the memorial's content, cached or not, must not be shown. */
export function isAccessRefusal(error: unknown): boolean {
  return hasErrorCode(error, 'memorial_private', 'memorial_removed', 'memorial_not_found');
}

/** Whether `error` means that the memorial is deleted or the user may no longer edit it. */
export function isEditRefusal(error: unknown): error is ApiError {
  return isAccessRefusal(error) || hasErrorCode(error, 'forbidden');
}
