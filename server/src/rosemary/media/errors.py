from rosemary.core.errors import ApiError


class UploadInterruptedError(ApiError):
    status_code = 408
    code = "upload_interrupted"


class QuotaExceededError(ApiError):
    """Details: `kind`, `used`, `limit`, and `canUpgrade` as 1 or 0."""

    status_code = 409
    code = "quota_exceeded"


class MediaTooLargeError(ApiError):
    """Details: `limitBytes`."""

    status_code = 413
    code = "media_too_large"


class MediaEmptyError(ApiError):
    status_code = 422
    code = "media_empty"


class MediaDamagedError(ApiError):
    status_code = 422
    code = "media_damaged"


class MediaUnsupportedError(ApiError):
    status_code = 422
    code = "media_unsupported"


class MediaTooLongError(ApiError):
    """Details: `kind`, `durationSec` and `limitSec`."""

    status_code = 422
    code = "media_too_long"


class MediaTooManyPixelsError(ApiError):
    """Details: `megapixels` and `limitMegapixels`."""

    status_code = 422
    code = "media_too_many_pixels"


class StorageFullError(ApiError):
    status_code = 507
    code = "storage_full"
