"""Notices of changed credentials."""

from rosemary.core.mail import Mail
from rosemary.core.settings import Settings


def build_password_change_notice(settings: Settings, email: str) -> Mail:
    return Mail(
        recipient=email,
        subject="Your Rosemary password was changed",
        heading="Your password was changed",
        paragraphs=[
            "Your account has a new password, and your other devices have been signed out.",
            "If this wasn’t you, reset your password from the app’s sign-in screen now, and "
            f"write to us at {settings.support_email}.",
        ],
    )


def build_email_change_notice(settings: Settings, former_email: str, new_email: str) -> Mail:
    return Mail(
        recipient=former_email,
        subject="Your Rosemary email address was changed",
        heading="Your email address was changed",
        paragraphs=[
            f"You now sign in with {new_email}, and we’ll write to you there.",
            f"If this wasn’t you, write to us straight away at {settings.support_email}.",
        ],
    )
