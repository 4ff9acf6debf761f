"""Makes the name and media type that a client declares safe to store and to send in a header."""

import mimetypes
import re
from pathlib import PureWindowsPath
from urllib.parse import quote, unquote

from hallday.fields import MAX_NAME_LENGTH

DEFAULT_FILE_NAME = "attachment"
DEFAULT_CONTENT_TYPE = "application/octet-stream"
MAX_SUFFIX_LENGTH = 16
# Control characters, and the bidirectional overrides that can disguise an extension.
UNSAFE_CHARACTERS = re.compile(r"[\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]")
MEDIA_TYPE = re.compile(r"[\w.+-]{1,100}/[\w.+-]{1,100}", re.ASCII)


def decode_file_name(name: str) -> str:
    """React Native sends `encodeURIComponent(name)`; other clients send the name as it is."""
    decoded_name = unquote(name)
    return decoded_name if quote(decoded_name, safe="!'()*") == name else name


def clean_file_name(declared_name: str | None) -> str:
    # A Windows path splits on both kinds of slash.
    path = PureWindowsPath(UNSAFE_CHARACTERS.sub("", decode_file_name(declared_name or "")))
    suffix = path.suffix[:MAX_SUFFIX_LENGTH]
    return (path.stem[: MAX_NAME_LENGTH - len(suffix)] + suffix).strip(". ") or DEFAULT_FILE_NAME


def choose_content_type(declared_type: str | None, file_name: str) -> str:
    media_type = (declared_type or "").partition(";")[0].strip().lower()
    if media_type != DEFAULT_CONTENT_TYPE and MEDIA_TYPE.fullmatch(media_type):
        return media_type
    return mimetypes.guess_type(file_name)[0] or DEFAULT_CONTENT_TYPE
