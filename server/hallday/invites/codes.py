"""Generation and parsing of invite codes."""

import re
import secrets
import unicodedata

CODE_LENGTH = 6
# Omits the look-alikes 0 and O, and 1, I and L.
CODE_ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789"


def generate_invite_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def parse_invite_code(text: str) -> str:
    """Ignore letter case, and the spaces, dashes and invisible marks of pasted text."""
    code = re.sub(r"\W", "", unicodedata.normalize("NFKC", text)).upper()
    if len(code) != CODE_LENGTH:
        raise ValueError(f"must have {CODE_LENGTH} letters or digits, not {len(code)}")
    return code
