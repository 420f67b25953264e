"""The mail that a buyer receives about an order."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.models import User
from rosemary.core.mail import Mail, MailLink, MailSection
from rosemary.core.settings import Settings
from rosemary.core.tasks import enqueue_mail
from rosemary.orders.formatting import build_order_link, format_amount, format_delivery_address
from rosemary.orders.models import CancellationReason, Order, OrderItem

EXPLANATION_BY_REASON = {
    CancellationReason.BUYER: "We have cancelled your order, as you asked.",
    CancellationReason.STAFF: "We are sorry that we could not complete your order.",
    CancellationReason.MEMORIAL_UNAVAILABLE: (
        "A memorial in your order has been removed or is no longer shared with you, so its code "
        "would not open. We have cancelled the order and engraved nothing."
    ),
}
REFUND_TIMING = "It can take up to 10 working days to reach your card."


async def enqueue_buyer_mail(
    session: AsyncSession,
    settings: Settings,
    order: Order,
    *,
    subject: str,
    heading: str,
    paragraphs: list[str],
    sections: Sequence[MailSection] = (),
) -> None:
    if order.user_id is None:
        return
    buyer = await session.get_one(User, order.user_id)
    mail = Mail(
        recipient=buyer.email,
        subject=subject,
        heading=heading,
        paragraphs=paragraphs,
        sections=list(sections),
        link=MailLink(label="See your order", url=build_order_link(settings, order)),
        footnote=f"Questions? Write to {settings.support_email} and mention order {order.number}.",
    )
    enqueue_mail(session, mail)


def build_item_section(item: OrderItem, currency: str) -> MailSection:
    lines = [
        f"{item.width_mm} × {item.height_mm} mm · {format_amount(item.total_cents, currency)}",
        f"For {item.memorial_name}",
        "Engraved exactly as written:" if item.engraving_text else "No words are engraved on it.",
    ]
    return MailSection(
        label=f"{item.quantity} × {item.product_name}",
        text="\n".join(lines),
        verbatim_text=item.engraving_text,
    )


def build_payment_section(order: Order) -> MailSection:
    return MailSection(
        label=f"Total paid: {format_amount(order.total_cents, order.currency)}",
        text=f"Including tax and {format_amount(order.shipping_cents, order.currency)} shipping",
    )


def build_destination_section(order: Order) -> MailSection:
    return MailSection(label="Delivery to", text="\n".join(format_delivery_address(order)))


def build_tracking_section(order: Order) -> MailSection:
    return MailSection(label="Tracking number", verbatim_text=order.tracking_number or "")


async def enqueue_confirmation_mail(
    session: AsyncSession, settings: Settings, order: Order
) -> None:
    await enqueue_buyer_mail(
        session,
        settings,
        order,
        subject=f"Your order {order.number} is confirmed",
        heading="Thank you for your order",
        paragraphs=[
            "Please read the wording once more. Until engraving begins, you can cancel in the app "
            "for a full refund.",
        ],
        sections=[
            *(build_item_section(item, order.currency) for item in order.items),
            build_payment_section(order),
            build_destination_section(order),
        ],
    )


async def enqueue_shipping_mail(session: AsyncSession, settings: Settings, order: Order) -> None:
    await enqueue_buyer_mail(
        session,
        settings,
        order,
        subject=f"Your order {order.number} has shipped",
        heading="Your order is on its way",
        paragraphs=["It has been engraved and has left the workshop."],
        sections=[build_tracking_section(order), build_destination_section(order)],
    )


async def enqueue_tracking_correction_mail(
    session: AsyncSession, settings: Settings, order: Order
) -> None:
    await enqueue_buyer_mail(
        session,
        settings,
        order,
        subject=f"A corrected tracking number for order {order.number}",
        heading="Your tracking number has changed",
        paragraphs=["Please use this number instead of the one we sent before."],
        sections=[build_tracking_section(order)],
    )


async def enqueue_cancellation_mail(
    session: AsyncSession, settings: Settings, order: Order, reason: CancellationReason
) -> None:
    total = format_amount(order.total_cents, order.currency)
    await enqueue_buyer_mail(
        session,
        settings,
        order,
        subject=f"Your order {order.number} is cancelled",
        heading="Your order is cancelled",
        paragraphs=[
            EXPLANATION_BY_REASON[reason],
            f"We are refunding the full {total}. {REFUND_TIMING}",
        ],
    )


async def enqueue_rejected_charge_mail(
    session: AsyncSession, settings: Settings, order: Order
) -> None:
    await enqueue_buyer_mail(
        session,
        settings,
        order,
        subject=f"We are refunding your payment for order {order.number}",
        heading="Your order did not go through",
        paragraphs=[
            "Something went wrong with your payment, and we are sorry. Nothing will be engraved "
            "for this order.",
            f"We are refunding the payment in full. {REFUND_TIMING}",
        ],
    )
