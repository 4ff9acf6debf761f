"""Turns the bytes of a CSV or ICS file into text."""

from contextlib import suppress

import chardet

from hallday.imports.readers.table import UnreadableFileError

UNICODE_ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", "utf-32"]
WINDOWS_ENCODINGS = [f"cp{number}" for number in (874, 932, 936, 949, *range(1250, 1258))]


def decode_text(content: bytes) -> str:
    encoding = chardet.detect(
        content,
        compat_names=False,
        include_encodings=UNICODE_ENCODINGS + WINDOWS_ENCODINGS,
        # The only accented name may be in the last row.
        max_bytes=max(len(content), 1),
        no_match_encoding=None,
    )["encoding"]
    if encoding:
        with suppress(UnicodeDecodeError):
            return content.decode(encoding)
    raise UnreadableFileError(
        "file is not XLSX, or text in one known encoding; save a CSV file as UTF-8",
        "unsupported_format",
    )
