"""Verifies purchases with the App Store Server API's "Get All Subscription Statuses"."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from enum import IntEnum
from typing import Annotated, Any
from uuid import UUID

import httpx
import jwt
from pydantic import BeforeValidator, ValidationError, ValidationInfo

from rosemary.accounts.models import PlusStatus
from rosemary.core.database import get_current_time
from rosemary.core.schemas import ApiModel
from rosemary.core.settings import Settings
from rosemary.subscriptions.apple_signatures import (
    APPLE_ROOT_FINGERPRINT,
    SIGNATURE_ALGORITHM,
    verify_payload,
)
from rosemary.subscriptions.errors import StoreUnavailableError
from rosemary.subscriptions.verifier import PurchaseVerifier, Store, VerifiedPurchase

# Production, then the sandbox, which holds the purchases of App Review and TestFlight.
APP_STORE_ORIGINS = ("https://api.storekit.apple.com", "https://api.storekit-sandbox.apple.com")
REQUEST_TIMEOUT_SECONDS = 8
TOKEN_LIFETIME = timedelta(minutes=5)
TRANSACTION_ID_PATTERN = re.compile("[0-9]{1,32}")
# The error codes that mean, definitely, an invalid or unknown transaction or customer.
UNKNOWN_TRANSACTION_ERROR_CODES = {4000006, 4000008, 4040001, 4040005, 4040010}


class AppleStatus(IntEnum):
    ACTIVE = 1
    EXPIRED = 2
    BILLING_RETRY = 3
    BILLING_GRACE_PERIOD = 4
    REVOKED = 5


def decode_payload(signed_payload: str, info: ValidationInfo) -> dict[str, Any]:
    """Verify a JWS in Apple's reply. The validation context is the root's fingerprint."""
    return verify_payload(signed_payload, root_fingerprint=str(info.context))


class AppleTransaction(ApiModel):
    original_transaction_id: str
    bundle_id: str
    product_id: str
    environment: str
    app_account_token: UUID | None = None
    expires_date: datetime
    revocation_date: datetime | None = None


class AppleRenewal(ApiModel):
    auto_renew_status: bool
    grace_period_expires_date: datetime | None = None


class AppleSubscription(ApiModel):
    status: AppleStatus
    signed_transaction_info: Annotated[AppleTransaction, BeforeValidator(decode_payload)]
    signed_renewal_info: Annotated[AppleRenewal, BeforeValidator(decode_payload)]


class AppleSubscriptionGroup(ApiModel):
    last_transactions: list[AppleSubscription]


class AppleStatusReply(ApiModel):
    data: list[AppleSubscriptionGroup]


class AppleErrorReply(ApiModel):
    error_code: int


def convert_subscription(subscription: AppleSubscription) -> VerifiedPurchase:
    transaction, renewal = subscription.signed_transaction_info, subscription.signed_renewal_info
    if subscription.status is AppleStatus.ACTIVE:
        status = PlusStatus.ACTIVE if renewal.auto_renew_status else PlusStatus.CANCELING
        period_end = transaction.expires_date
    elif subscription.status is AppleStatus.BILLING_GRACE_PERIOD:
        status = PlusStatus.ACTIVE
        period_end = renewal.grace_period_expires_date or transaction.expires_date
    else:
        status = PlusStatus.EXPIRED
        period_end = transaction.revocation_date or transaction.expires_date
    return VerifiedPurchase(
        transaction.original_transaction_id,
        transaction.app_account_token,
        status,
        period_end,
        is_sandbox=transaction.environment != "Production",
    )


def parse_subscriptions(response: httpx.Response, root_fingerprint: str) -> list[AppleSubscription]:
    if response.status_code in (httpx.codes.BAD_REQUEST, httpx.codes.NOT_FOUND):
        error_code = AppleErrorReply.model_validate_json(response.content).error_code
        if error_code in UNKNOWN_TRANSACTION_ERROR_CODES:
            return []
    if not response.is_success:
        raise StoreUnavailableError(f"The App Store answered with status {response.status_code}.")
    reply = AppleStatusReply.model_validate_json(response.content, context=root_fingerprint)
    return [subscription for group in reply.data for subscription in group.last_transactions]


@dataclass(frozen=True)
class AppStoreVerifier(PurchaseVerifier):
    store = Store.APP_STORE

    origins: Sequence[str]
    bundle_id: str
    product_id: str
    issuer_id: str
    key_id: str
    private_key: jwt.Key = field(repr=False)
    root_fingerprint: str = APPLE_ROOT_FINGERPRINT

    async def fetch_purchase(self, transaction_id: str) -> VerifiedPurchase | None:
        if not TRANSACTION_ID_PATTERN.fullmatch(transaction_id):
            return None
        errors = []
        for origin in self.origins:
            try:
                if purchase := await self.fetch_from_origin(origin, transaction_id):
                    return purchase
            except StoreUnavailableError as error:
                errors.append(error)
        # An environment that did not answer may hold the purchase.
        if errors:
            raise errors[0]
        return None

    async def fetch_from_origin(self, origin: str, transaction_id: str) -> VerifiedPurchase | None:
        try:
            async with httpx.AsyncClient(timeout=REQUEST_TIMEOUT_SECONDS) as client:
                response = await client.get(
                    f"{origin}/inApps/v1/subscriptions/{transaction_id}",
                    headers={"Authorization": f"Bearer {self.create_token()}"},
                )
            subscriptions = parse_subscriptions(response, self.root_fingerprint)
        except (httpx.HTTPError, ValidationError) as error:
            raise StoreUnavailableError(
                f"The App Store request failed with {type(error).__name__}."
            ) from error
        purchases = [
            convert_subscription(subscription)
            for subscription in subscriptions
            if subscription.signed_transaction_info.bundle_id == self.bundle_id
            and subscription.signed_transaction_info.product_id == self.product_id
        ]
        return max(purchases, key=lambda purchase: purchase.period_end, default=None)

    def create_token(self) -> str:
        now = get_current_time()
        claims = {
            "iss": self.issuer_id,
            "iat": now,
            "exp": now + TOKEN_LIFETIME,
            "aud": "appstoreconnect-v1",
            "bid": self.bundle_id,
        }
        return jwt.encode(
            claims, self.private_key, SIGNATURE_ALGORITHM, headers={"kid": self.key_id}
        )


def create_app_store_verifier(
    settings: Settings, origins: Sequence[str]
) -> AppStoreVerifier | None:
    """Return None without App Store settings; raise if they are incomplete or unusable."""
    issuer_id, key_id = settings.app_store_issuer_id, settings.app_store_key_id
    key_path = settings.app_store_private_key_path
    if not (issuer_id or key_id or key_path):
        return None
    if not (issuer_id and key_id and key_path):
        raise ValueError(
            "Set all or none of APP_STORE_ISSUER_ID, APP_STORE_KEY_ID "
            "and APP_STORE_PRIVATE_KEY_PATH."
        )
    return AppStoreVerifier(
        origins=origins,
        bundle_id=settings.app_identifier,
        product_id=settings.plus_product_id,
        issuer_id=issuer_id,
        key_id=key_id,
        private_key=jwt.Key.load(key_path.read_text(), SIGNATURE_ALGORITHM),
    )
