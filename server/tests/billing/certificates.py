"""A local certificate chain with the shape of Apple's, to sign App Store data."""

from base64 import b64encode
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"


def encode_private_key(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


def _build_name(common_name):
    return x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, common_name)])


def _issue_certificate(name, key, issuer_name, issuer_key, *, oid=None, valid_days=1):
    now = datetime.now(UTC)
    is_authority = name != "leaf"
    key_usage = x509.KeyUsage(
        digital_signature=not is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        encipher_only=False,
        decipher_only=False,
    )
    authority_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key())
    builder = (
        x509.CertificateBuilder()
        .subject_name(_build_name(name))
        .issuer_name(_build_name(issuer_name))
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(now - timedelta(days=10))
        .not_valid_after(now + timedelta(days=valid_days))
        .add_extension(x509.BasicConstraints(is_authority, None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(key.public_key()), critical=False)
        .add_extension(authority_id, critical=False)
    )
    if oid is not None:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, hashes.SHA256()).public_bytes(serialization.Encoding.DER)


class CertificateChain:
    def __init__(self):
        self._root_key = ec.generate_private_key(ec.SECP256R1())
        self.root = _issue_certificate("root", self._root_key, "root", self._root_key)

    def sign_payload(
        self, payload, *, leaf_oid=LEAF_OID, intermediate_oid=INTERMEDIATE_OID, leaf_valid_days=1
    ):
        intermediate_key = ec.generate_private_key(ec.SECP256R1())
        leaf_key = ec.generate_private_key(ec.SECP256R1())
        intermediate = _issue_certificate(
            "intermediate", intermediate_key, "root", self._root_key, oid=intermediate_oid
        )
        leaf = _issue_certificate(
            "leaf",
            leaf_key,
            "intermediate",
            intermediate_key,
            oid=leaf_oid,
            valid_days=leaf_valid_days,
        )
        x5c = [b64encode(certificate).decode() for certificate in (leaf, intermediate, self.root)]
        return jwt.encode(payload, leaf_key, algorithm="ES256", headers={"x5c": x5c})
