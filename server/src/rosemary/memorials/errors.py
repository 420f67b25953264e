from rosemary.core.errors import ApiError


class MemorialPrivateError(ApiError):
    status_code = 403
    code = "memorial_private"


class MemorialNotFoundError(ApiError):
    status_code = 404
    code = "memorial_not_found"


class MemorialRemovedError(ApiError):
    status_code = 404
    code = "memorial_removed"


class EditConflictError(ApiError):
    status_code = 409
    code = "edit_conflict"

    def __init__(self, fields: list[str]) -> None:
        super().__init__(f"The stored value differs from `previous` for: {', '.join(fields)}.")
        self.field_errors = dict.fromkeys(fields, self.code)


class DateInFutureError(ApiError):
    status_code = 422
    code = "date_in_future"


class PassingBeforeBirthError(ApiError):
    status_code = 422
    code = "passing_before_birth"
