"""Invite codes: 60 random bits in Crockford's base 32, which avoids look-alike characters."""

import re
import secrets

from jobslip.auth.tokens import hash_secret

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
GROUP_COUNT = 3
GROUP_LENGTH = 4
LOOK_ALIKE_TABLE = str.maketrans("OIL", "011")


def generate_invite_code() -> str:
    return "-".join(
        "".join(secrets.choice(ALPHABET) for _ in range(GROUP_LENGTH)) for _ in range(GROUP_COUNT)
    )


def hash_invite_code(code: str) -> bytes:
    """Hash code regardless of its case, separators and look-alike characters."""
    return hash_secret(re.sub("[^0-9A-Z]", "", code.upper()).translate(LOOK_ALIKE_TABLE))
