"""The wording of the mail about offers, nominations and claims."""

from rosemary.accounts.models import User
from rosemary.core.mail import Mail, MailLink
from rosemary.memorials.models import Memorial
from rosemary.memorials.succession import CLAIM_WAITING_PERIOD, Succession

OWNER_ROLE_TEXT = (
    "The owner decides who can see the memorial and which tributes appear. Its story, photos and "
    "QR code stay exactly as they are."
)


def build_offer_mail(memorial: Memorial, owner: User, recipient: User) -> Mail:
    return Mail(
        recipient=recipient.email,
        subject=f"Will you look after the memorial for {memorial.full_name}?",
        heading="A memorial is offered to you",
        paragraphs=[
            f"{owner.display_name} would like you to become the owner of the memorial for "
            f"{memorial.full_name}.",
            OWNER_ROLE_TEXT,
            "To accept or decline, open Rosemary. The offer is waiting on your Home screen, and "
            "accepting costs nothing.",
        ],
    )


def build_offer_declined_mail(memorial: Memorial, owner: User, recipient: User) -> Mail:
    consequence = (
        "To keep it or to offer it to someone else, sign in to the app and restore your account."
        if owner.deleted_at
        else "Nothing has changed, and you can offer it to someone else."
    )
    return Mail(
        recipient=owner.email,
        subject=f"Your offer of the memorial for {memorial.full_name}",
        heading="Your offer was declined",
        paragraphs=[
            f"{recipient.display_name} has declined to take over the memorial for "
            f"{memorial.full_name}. {consequence}"
        ],
    )


def build_nomination_mail(memorial: Memorial, owner: User, successor: User) -> Mail:
    return Mail(
        recipient=successor.email,
        subject=f"You are named as successor for the memorial for {memorial.full_name}",
        heading="A memorial is entrusted to you",
        paragraphs=[
            f"{owner.display_name} has named you to look after the memorial for "
            f"{memorial.full_name}, if one day they no longer can.",
            "There is nothing to do now. When the time comes, open the memorial in Rosemary and "
            f"ask to take it over. We will write to {owner.display_name}, and it becomes yours "
            f"after {CLAIM_WAITING_PERIOD.days} days unless they decline.",
        ],
    )


def build_claim_mail(
    memorial: Memorial, owner: User, successor: User, succession: Succession, decline_url: str
) -> Mail:
    subject = f"{successor.display_name} asks to take over the memorial for {memorial.full_name}"
    consequence = (
        "Because you closed your account, the memorial will be erased if you decline."
        if owner.deleted_at
        else "If you would like to keep the memorial, decline the request here or in the app."
    )
    return Mail(
        recipient=owner.email,
        subject=f"Reminder: {subject}" if succession.reminder_count else subject,
        heading="A request to take over a memorial",
        paragraphs=[
            f"{successor.display_name}, whom you named as successor, has asked to become the "
            f"owner of the memorial for {memorial.full_name}.",
            "If you agree, there is nothing to do. It passes to them on "
            f"{succession.claim_completes_at:%-d %B %Y at %H:%M} UTC.",
            consequence,
        ],
        link=MailLink(label="Review the request", url=decline_url),
    )


def build_claim_declined_mail(memorial: Memorial, owner: User, successor: User) -> Mail:
    return Mail(
        recipient=successor.email,
        subject=f"Your request for the memorial for {memorial.full_name}",
        heading="Your request was declined",
        paragraphs=[
            f"{owner.display_name} has declined your request to take over the memorial for "
            f"{memorial.full_name}."
        ],
    )


def build_claim_cancelled_mail(memorial: Memorial, successor: User) -> Mail:
    return Mail(
        recipient=successor.email,
        subject=f"Your request for the memorial for {memorial.full_name}",
        heading="Your request has ended",
        paragraphs=[
            f"We are sorry. The memorial for {memorial.full_name} is no longer available, so it "
            "cannot pass to you."
        ],
    )


def build_former_owner_mail(memorial: Memorial, former_owner: User, new_owner: User) -> Mail:
    paragraphs = [
        f"{new_owner.display_name} is now the owner of the memorial for {memorial.full_name}. "
        "Its QR code and any plaques keep working."
    ]
    if former_owner.deleted_at is None:
        paragraphs.append("You stay on as an editor, so you can still add to it.")
    return Mail(
        recipient=former_owner.email,
        subject=f"{new_owner.display_name} now looks after the memorial for {memorial.full_name}",
        heading="The memorial has a new owner",
        paragraphs=paragraphs,
    )


def build_new_owner_mail(memorial: Memorial, new_owner: User) -> Mail:
    return Mail(
        recipient=new_owner.email,
        subject=f"You now look after the memorial for {memorial.full_name}",
        heading="The memorial is in your care",
        paragraphs=[
            f"You are now the owner of the memorial for {memorial.full_name}.",
            OWNER_ROLE_TEXT,
            "When you are ready, you can name a successor of your own in the app.",
        ],
    )
