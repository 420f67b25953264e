from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Identity, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rosemary.accounts.models import User
from rosemary.core.database import Base, CreatedAt, UuidPrimaryKey
from rosemary.memorials.models import Memorial
from rosemary.payments.interface import RefundStatus
from rosemary.plaques.materials import PlaqueMaterial
from rosemary.plaques.shaping import PlaqueFont


class OrderStatus(StrEnum):
    PENDING_PAYMENT = "pending_payment"
    PAID = "paid"
    IN_PRODUCTION = "in_production"
    SHIPPED = "shipped"
    DELIVERED = "delivered"
    CANCELLED = "cancelled"
    PAYMENT_FAILED = "payment_failed"


PURCHASED_STATUSES = (
    OrderStatus.PAID,
    OrderStatus.IN_PRODUCTION,
    OrderStatus.SHIPPED,
    OrderStatus.DELIVERED,
)
FINAL_STATUSES = (OrderStatus.DELIVERED, OrderStatus.CANCELLED, OrderStatus.PAYMENT_FAILED)


class PaymentFailureReason(StrEnum):
    DECLINED = "declined"
    ABANDONED = "abandoned"
    AMOUNT_MISMATCH = "amount_mismatch"
    MEMORIAL_UNAVAILABLE = "memorial_unavailable"


class CancellationReason(StrEnum):
    BUYER = "buyer"
    STAFF = "staff"
    MEMORIAL_UNAVAILABLE = "memorial_unavailable"


class Order(Base):
    __tablename__ = "orders"
    __table_args__ = (
        CheckConstraint("total_cents = subtotal_cents + shipping_cents", "total"),
        CheckConstraint(
            "payment_id IS NOT NULL OR status = 'pending_payment'", "payment_is_recorded"
        ),
        CheckConstraint("refund_status IS NOT NULL OR status <> 'cancelled'", "refund_is_recorded"),
        Index(
            "uq_orders_pending_payment",
            "user_id",
            unique=True,
            postgresql_where=text("status = 'pending_payment'"),
        ),
        Index(None, "user_id", "number"),
        Index(None, "status", "number"),
    )

    id: Mapped[UuidPrimaryKey]
    number: Mapped[int] = mapped_column(Identity(start=10_001), unique=True)
    # None after the buyer's account was purged.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))
    status: Mapped[OrderStatus]
    # The fields of `PostalAddress`; None once the order is anonymized.
    address_snapshot: Mapped[dict[str, str] | None] = mapped_column(JSONB(none_as_null=True))
    subtotal_cents: Mapped[int]
    shipping_cents: Mapped[int]
    total_cents: Mapped[int]
    currency: Mapped[str]
    payment_id: Mapped[str | None] = mapped_column(unique=True)
    payment_url: Mapped[str | None]
    card_last_digits: Mapped[str | None]
    payment_failure_reason: Mapped[PaymentFailureReason | None]
    cancellation_reason: Mapped[CancellationReason | None]
    tracking_number: Mapped[str | None]
    refund_status: Mapped[RefundStatus | None] = mapped_column(index=True)
    refund_id: Mapped[str | None]
    refund_attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreatedAt]

    items: Mapped[list["OrderItem"]] = relationship(lazy="raise", order_by="OrderItem.sort_order")
    status_history: Mapped[list["OrderStatusChange"]] = relationship(
        lazy="raise", order_by="OrderStatusChange.id"
    )

    @property
    def can_cancel(self) -> bool:
        """Whether the buyer may cancel."""
        return self.status is OrderStatus.PAID


class OrderItem(Base):
    """A cart item as it was at checkout. Only anonymization changes it."""

    __tablename__ = "order_items"
    __table_args__ = (CheckConstraint("quantity > 0", "positive_quantity"),)

    id: Mapped[UuidPrimaryKey]
    order_id: Mapped[UUID] = mapped_column(ForeignKey(Order.id, ondelete="CASCADE"), index=True)
    sort_order: Mapped[int]
    cart_item_id: Mapped[UUID]
    memorial_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Memorial.id, ondelete="SET NULL"), index=True
    )
    memorial_name: Mapped[str]
    product_id: Mapped[str]
    product_name: Mapped[str]
    material: Mapped[PlaqueMaterial]
    width_mm: Mapped[int]
    height_mm: Mapped[int]
    font: Mapped[PlaqueFont]
    font_name: Mapped[str]
    artwork_id: Mapped[str | None]
    artwork_name: Mapped[str | None]
    engraving_text: Mapped[str]
    quantity: Mapped[int]
    unit_price_cents: Mapped[int]
    proof_svg: Mapped[str]
    production_svg: Mapped[str] = mapped_column(deferred=True, deferred_raiseload=True)
    production_sha256: Mapped[str]

    @property
    def total_cents(self) -> int:
        return self.unit_price_cents * self.quantity


class OrderStatusChange(Base):
    __tablename__ = "order_status_changes"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    order_id: Mapped[UUID] = mapped_column(ForeignKey(Order.id, ondelete="CASCADE"), index=True)
    status: Mapped[OrderStatus]
    at: Mapped[datetime]
