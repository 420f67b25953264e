"""A certificate chain with the structure of the App Store's, under a generated root."""

from base64 import b64encode
from datetime import timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

from rosemary.core.database import get_current_time

CERTIFICATE_LIFETIME = timedelta(days=730)
ASN1_NULL = b"\x05\x00"
CA_KEY_USAGE = x509.KeyUsage(
    digital_signature=False,
    content_commitment=False,
    key_encipherment=False,
    data_encipherment=False,
    key_agreement=False,
    key_cert_sign=True,
    crl_sign=True,
    encipher_only=False,
    decipher_only=False,
)


class SigningChain:
    def __init__(
        self, leaf_oid="1.2.840.113635.100.6.11.1", intermediate_oid="1.2.840.113635.100.6.2.1"
    ):
        self.keys = {
            name: ec.generate_private_key(ec.SECP256R1())
            for name in ("leaf", "intermediate", "root")
        }
        self.certificates = [
            self.issue_certificate("leaf", "intermediate", leaf_oid),
            self.issue_certificate("intermediate", "root", intermediate_oid),
            self.issue_certificate("root", "root"),
        ]
        self.root_fingerprint = self.certificates[-1].fingerprint(SHA256()).hex()

    def issue_certificate(self, subject, issuer, marker_oid=None):
        now = get_current_time()
        builder = x509.CertificateBuilder(
            issuer_name=x509.Name.from_rfc4514_string(f"CN={issuer}"),
            subject_name=x509.Name.from_rfc4514_string(f"CN={subject}"),
            public_key=self.keys[subject].public_key(),
            serial_number=x509.random_serial_number(),
        )
        builder = builder.not_valid_before(now - timedelta(days=1))
        builder = builder.not_valid_after(now + CERTIFICATE_LIFETIME)
        if subject != "leaf":
            builder = builder.add_extension(x509.BasicConstraints(True, None), critical=True)
            builder = builder.add_extension(CA_KEY_USAGE, critical=True)
        if marker_oid:
            marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), ASN1_NULL)
            builder = builder.add_extension(marker, critical=False)
        return builder.sign(self.keys[issuer], SHA256())

    def sign_payload(self, **fields):
        payload = {name: value for name, value in fields.items() if value is not None}
        encoded_certificates = [
            b64encode(certificate.public_bytes(Encoding.DER)).decode()
            for certificate in self.certificates
        ]
        key = jwt.Key.load(self.keys["leaf"], "ES256")
        return jwt.encode(payload, key, "ES256", headers={"x5c": encoded_certificates})
