"""A feed's token is its id and a signature, so a copy of the database yields no link."""

import hmac
import re
from uuid import UUID

from pydantic import SecretStr

FEED_PATH_PREFIX = "/calendar-feeds/"
TOKEN_PATTERN = re.compile(r"(?P<feed_id>[0-9a-f]{32})[0-9a-f]{32}")


def encode_feed_token(feed_id: UUID, secret_key: SecretStr) -> str:
    key = secret_key.get_secret_value().encode()
    signature = hmac.digest(key, b"hallday:calendar-feed:" + feed_id.bytes, "sha256")
    return feed_id.hex + signature[:16].hex()


def decode_feed_token(token: str, secret_key: SecretStr) -> UUID | None:
    match = TOKEN_PATTERN.fullmatch(token)
    if match is None:
        return None
    feed_id = UUID(match["feed_id"])
    return feed_id if hmac.compare_digest(token, encode_feed_token(feed_id, secret_key)) else None
