"""The format of an invitation code: 100 random bits in Crockford's Base32."""

import hashlib
import re
import secrets
import textwrap
from urllib.parse import unquote

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_LENGTH = 20
GROUP_LENGTH = 4
# The alphabet omits these letters because they are misread as digits.
CONFUSABLE_LETTERS = str.maketrans("OIL", "011")
LINK_PARAMETER_PATTERN = re.compile(r"[?&]code=([^&#]*)", re.IGNORECASE)


def generate_invitation_code() -> str:
    # 256 is a multiple of the alphabet's length, so the remainder is unbiased.
    return "".join(ALPHABET[byte % len(ALPHABET)] for byte in secrets.token_bytes(CODE_LENGTH))


def format_invitation_code(code: str) -> str:
    return "-".join(textwrap.wrap(code, GROUP_LENGTH))


def build_invitation_link(code: str) -> str:
    return f"havenline://register?code={code}"


def normalize_invitation_code(text: str) -> str:
    """Return the code in `text`, a link or a code in any letter case and with any separators."""
    link_match = LINK_PARAMETER_PATTERN.search(text)
    code = unquote(link_match[1]) if link_match else text
    return re.sub(r"[^0-9A-Z]", "", code.upper()).translate(CONFUSABLE_LETTERS)


def hash_invitation_code(text: str) -> str:
    """A fast hash is sufficient, because a code has 100 random bits."""
    return hashlib.sha256(normalize_invitation_code(text).encode()).hexdigest()
