"""A session token is a JWT that signs the id of a `SessionToken` row, which holds the expiry."""

from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr

TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "hallday:session"


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)


def encode_token_id(token_id: UUID, secret_key: SecretStr) -> str:
    claims = {"jti": str(token_id), "aud": TOKEN_AUDIENCE}
    return jwt.encode(claims, load_signing_key(secret_key), TOKEN_ALGORITHM)


def decode_token_id(token: str, secret_key: SecretStr) -> UUID | None:
    key = load_signing_key(secret_key)
    try:
        claims = jwt.decode(token, key, [TOKEN_ALGORITHM], audience=TOKEN_AUDIENCE)
    except jwt.InvalidTokenError:
        return None
    return UUID(claims["jti"])
