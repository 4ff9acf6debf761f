"""Generation and hashing of 6-digit sign-in codes."""

import hmac
import secrets

from passlib.hash import pbkdf2_sha256
from pydantic import SecretStr


def generate_random_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def sign_code(code: str, secret_key: SecretStr) -> str:
    """Without the key, a copy of the database would allow a search of all million codes."""
    return hmac.new(secret_key.get_secret_value().encode(), code.encode(), "sha256").hexdigest()


def hash_code(code: str, secret_key: SecretStr) -> str:
    return pbkdf2_sha256.hash(sign_code(code, secret_key))


def matches_code_hash(code: str, code_hash: str, secret_key: SecretStr) -> bool:
    return pbkdf2_sha256.verify(sign_code(code, secret_key), code_hash)
