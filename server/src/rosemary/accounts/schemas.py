from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from rosemary.accounts.models import PlusStatus
from rosemary.core.schemas import ApiModel, EmailAddress, SingleLineText, VerbatimText


def extract_digits(code: str) -> str:
    """Return the digits of `code` in ASCII. A phone's keypad types those of its own script."""
    return "".join(str(int(character)) for character in code if character.isdecimal())


Password = Annotated[VerbatimText, Field(min_length=1, max_length=200)]
NewPassword = Annotated[VerbatimText, Field(min_length=8, max_length=200)]
DisplayName = Annotated[SingleLineText, Field(min_length=1, max_length=80)]
Code = Annotated[str, Field(max_length=40), AfterValidator(extract_digits)]


class SignupRequest(ApiModel):
    email: EmailAddress
    password: NewPassword
    display_name: DisplayName


class LoginRequest(ApiModel):
    email: EmailAddress
    password: Password


class VerifyEmailRequest(ApiModel):
    code: Code


class PasswordResetRequest(ApiModel):
    email: EmailAddress


class PasswordResetConfirmation(ApiModel):
    email: EmailAddress
    code: Code
    password: NewPassword


class PasswordChange(ApiModel):
    current_password: Password
    new_password: NewPassword


class UserUpdate(ApiModel):
    display_name: DisplayName | None = None
    email: EmailAddress | None = None
    current_password: Password | None = Field(
        default=None, description="Required to change the email of a verified account."
    )


class UserResponse(ApiModel):
    id: UUID
    email: str
    email_verified: bool
    pending_email: str | None
    display_name: str
    plus_status: PlusStatus
    plus_period_end: datetime | None
    billing_customer_id: str | None
    created_at: datetime


class AuthResponse(ApiModel):
    token: str
    user: UserResponse
