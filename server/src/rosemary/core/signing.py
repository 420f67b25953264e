"""HMAC signatures under `SECRET_KEY`, and unkeyed hashes."""

import hashlib
import hmac

from rosemary.core.settings import Settings

SIGNATURE_BYTE_COUNT = 16


def create_signature(settings: Settings, purpose: str, *values: object) -> str:
    """Sign `values`. The signature is valid for this `purpose` only."""
    message = "\x00".join(map(str, (purpose, *values))).encode()
    digest = hmac.digest(settings.secret_key.get_secret_value().encode(), message, "sha256")
    return digest[:SIGNATURE_BYTE_COUNT].hex()


def verify_signature(settings: Settings, signature: str, purpose: str, *values: object) -> bool:
    expected_signature = create_signature(settings, purpose, *values)
    return hmac.compare_digest(signature.encode(), expected_signature.encode())


def hash_text(text: str) -> str:
    """Return the SHA-256 of `text` in UTF-8, as hexadecimal digits."""
    return hashlib.sha256(text.encode()).hexdigest()
