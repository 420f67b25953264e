from datetime import datetime

from rosemary.core.errors import ApiError


class InvalidCodeError(ApiError):
    status_code = 400
    code = "invalid_code"

    def __init__(self) -> None:
        super().__init__("code is wrong, expired or out of attempts.", field="code")


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"

    def __init__(self, message: str) -> None:
        super().__init__(message)
        self.headers = {"WWW-Authenticate": "Bearer"}


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = "invalid_credentials"

    def __init__(self) -> None:
        super().__init__("email and password match no account.")


class EmailNotVerifiedError(ApiError):
    status_code = 403
    code = "email_not_verified"


class AccountClosedError(ApiError):
    status_code = 403
    code = "account_closed"

    def __init__(self, purge_at: datetime) -> None:
        super().__init__(
            "The account is closed; POST /auth/restore reopens it until purgeAt.",
            details={"purgeAt": purge_at.isoformat(timespec="seconds")},
        )


class WrongPasswordError(ApiError):
    status_code = 403
    code = "wrong_password"

    def __init__(self, field: str) -> None:
        super().__init__(f"{field} is not the account's password.", field=field)


class EmailTakenError(ApiError):
    status_code = 409
    code = "email_taken"

    def __init__(self) -> None:
        super().__init__("email belongs to a verified account.", field="email")
