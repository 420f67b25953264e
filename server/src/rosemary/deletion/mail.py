"""The mail about deleted memorials and closed accounts."""

from datetime import datetime

from rosemary.accounts.models import PlusStatus, User
from rosemary.core.mail import Mail
from rosemary.memorials.dates import PartialDate
from rosemary.memorials.models import Memorial
from rosemary.subscriptions.entitlement import get_effective_status

PLUS_RENEWAL_NOTICE = (
    "Your Plus plan will keep renewing until you cancel it in your Apple Account’s "
    "subscriptions. Apple doesn’t allow us to do that for you."
)


def format_purge_date(purge_at: datetime) -> str:
    return PartialDate(purge_at.date()).format_date()


def build_buyer_notice(buyer: User, memorial: Memorial, purge_at: datetime) -> Mail:
    return Mail(
        recipient=buyer.email,
        subject=f"The memorial for {memorial.full_name} has been removed",
        heading="A memorial has been removed",
        paragraphs=[
            f"You ordered a plaque for {memorial.full_name}. The person who looks after this "
            "memorial has removed it, so the code on the plaque no longer opens it.",
            f"They can restore it before {format_purge_date(purge_at)}, and the same code will "
            "work again. If you’d like it to stay, please speak to them before then.",
        ],
    )


def build_memorial_purge_warning(owner: User, memorial: Memorial, purge_at: datetime) -> Mail:
    purge_date = format_purge_date(purge_at)
    return Mail(
        recipient=owner.email,
        subject=f"The memorial for {memorial.full_name} will be erased on {purge_date}",
        heading="There’s still time to restore it",
        paragraphs=[
            f"You deleted the memorial for {memorial.full_name}. On {purge_date} its story, "
            "photos, recordings and tributes will be erased for good, and its QR code will "
            "never work again.",
            "To keep it, open Rosemary before that day, go to Account, then Recently deleted, "
            "and choose Restore.",
        ],
        footnote="If you meant to delete it, you don’t need to do anything.",
    )


def build_successor_notice(successor: User, memorial: Memorial, purge_at: datetime) -> Mail:
    return Mail(
        recipient=successor.email,
        subject=f"Would you look after the memorial for {memorial.full_name}?",
        heading="You can keep this memorial going",
        paragraphs=[
            f"You were named to look after the memorial for {memorial.full_name}. Its owner’s "
            "account has been closed, so the memorial is offline and will be erased on "
            f"{format_purge_date(purge_at)}.",
            "To keep it, open Rosemary before that day. You’ll find it on Home, where you can "
            "ask to take it over. Nothing is erased while your request is waiting.",
        ],
    )


def build_offer_recipient_notice(recipient: User, memorial: Memorial, purge_at: datetime) -> Mail:
    return Mail(
        recipient=recipient.email,
        subject=f"The memorial for {memorial.full_name} is waiting for your answer",
        heading="You can keep this memorial going",
        paragraphs=[
            f"The memorial for {memorial.full_name} was offered to you. Its owner’s account has "
            "since been closed, so the memorial is offline and will be erased on "
            f"{format_purge_date(purge_at)}.",
            "To keep it, open Rosemary before that day and accept the offer on Home. It comes "
            "back online at once, and costs nothing.",
        ],
    )


def build_account_mail(user: User, purge_at: datetime, subject: str, heading: str) -> Mail:
    paragraphs = [
        "Your account is closed and your memorials are offline. On "
        f"{format_purge_date(purge_at)} your account, memorials, photos, recordings and "
        "tributes will be erased for good.",
        "If you change your mind, sign in to the app before that day and restore your account.",
    ]
    if get_effective_status(user) is PlusStatus.ACTIVE:
        paragraphs.append(PLUS_RENEWAL_NOTICE)
    return Mail(
        recipient=user.email,
        subject=subject,
        heading=heading,
        paragraphs=paragraphs,
        footnote="If you didn’t ask for this, reset your password from the app’s sign-in "
        "screen, then restore your account.",
    )


def build_closure_confirmation(user: User, purge_at: datetime) -> Mail:
    subject = "Your Rosemary account is closed"
    return build_account_mail(user, purge_at, subject, "We’ve closed your account")


def build_account_purge_warning(user: User, purge_at: datetime) -> Mail:
    subject = f"Your Rosemary account will be erased on {format_purge_date(purge_at)}"
    return build_account_mail(user, purge_at, subject, "There’s still time to restore it")
