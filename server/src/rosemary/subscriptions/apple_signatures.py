"""Verifies the App Store's JWS payloads against the certificate chain in their `x5c` header."""

from base64 import b64decode
from typing import Any

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from cryptography.x509.verification import ExtensionPolicy, PolicyBuilder, Store, VerificationError

from rosemary.core.database import get_current_time
from rosemary.subscriptions.errors import StoreUnavailableError

SIGNATURE_ALGORITHM = "ES256"
# SHA-256 of the certificate "Apple Root CA - G3", which expires on 2039-04-30.
APPLE_ROOT_FINGERPRINT = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
# These extensions distinguish the App Store's chain from others under the same root.
RECEIPT_SIGNING_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")


def verify_chain(encoded_certificates: list[str], root_fingerprint: str) -> x509.Certificate:
    """Return the leaf of `encoded_certificates`, which are in the order leaf, issuer, root."""
    leaf, intermediate, root = (
        x509.load_der_x509_certificate(b64decode(encoded)) for encoded in encoded_certificates
    )
    if root.fingerprint(SHA256()).hex() != root_fingerprint:
        raise VerificationError(f"The root certificate's fingerprint is not {root_fingerprint}.")
    verifier = (
        PolicyBuilder()
        .store(Store([root]))
        .time(get_current_time())
        .extension_policies(
            ca_policy=ExtensionPolicy.webpki_defaults_ca(), ee_policy=ExtensionPolicy.permit_all()
        )
        .build_client_verifier()
    )
    issuer = verifier.verify(leaf, [intermediate]).chain[1]
    issuer.extensions.get_extension_for_oid(INTERMEDIATE_OID)
    leaf.extensions.get_extension_for_oid(RECEIPT_SIGNING_OID)
    return leaf


def verify_payload(signed_payload: str, root_fingerprint: str) -> dict[str, Any]:
    """Return the claims of `signed_payload`. An unauthentic one neither grants nor ends Plus."""
    try:
        header = jwt.get_unverified_header(signed_payload)
        public_key = verify_chain(header.get("x5c", []), root_fingerprint).public_key()
        pem = public_key.public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
        key = jwt.Key.load(pem, SIGNATURE_ALGORITHM)
        return jwt.decode(signed_payload, key, algorithms=[SIGNATURE_ALGORITHM])
    except (jwt.PyJWTError, VerificationError, x509.ExtensionNotFound, ValueError) as error:
        raise StoreUnavailableError(f"The App Store's signature is invalid: {error}") from error
