"""Turns the bytes of a CSV or ICS file into text."""

import re
from contextlib import suppress

import chardet

from hallday.imports.readers.table import UnreadableFileError

UNICODE_ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", "utf-32"]
WINDOWS_ENCODINGS = [f"cp{number}" for number in (874, 932, 936, 949, *range(1250, 1258))]
# chardet scores one language at a time, which undervalues a list of names from several Western
# languages, and takes names such as Zoë for Lithuanian.
CONFIDENCE_WEIGHTS: dict[str | None, float] = {"cp1252": 1.25, "cp1257": 0.5}
# Dates, times and English words read alike in every code page, and would outweigh the names.
ASCII_RUN = re.compile(rb"([\x01-\x7f]{3})[\x01-\x7f]+([\x01-\x7f]{3})")
# More than fit in the first 200,000 bytes, which are all that chardet reads.
MAX_SHORTENED_RUN_COUNT = 30_000


def decode_text(content: bytes) -> str:
    matches = chardet.detect_all(
        ASCII_RUN.sub(rb"\1 \2", content, count=MAX_SHORTENED_RUN_COUNT),
        ignore_threshold=True,
        compat_names=False,
        include_encodings=UNICODE_ENCODINGS + WINDOWS_ENCODINGS,
        no_match_encoding=None,
    )
    best_match = max(
        matches, key=lambda item: item["confidence"] * CONFIDENCE_WEIGHTS.get(item["encoding"], 1)
    )
    if best_match["encoding"]:
        with suppress(UnicodeDecodeError):
            return content.decode(best_match["encoding"])
    raise UnreadableFileError(
        "file is not XLSX, or text in one known encoding; save a CSV file as UTF-8",
        "unsupported_format",
    )
