"""Turns typed text into conditions on the generated search columns."""

import re

from sqlalchemy import ColumnElement, Text, and_, func, literal, or_

from hallday.bookings.models import Booking
from hallday.search.models import SEARCH_TEXT

PHONE_FORMATTING_PATTERN = re.compile(r"\(0\)|[\s+()./\-\u2010-\u2015\u202a-\u202e]")
MIN_PHONE_QUERY_DIGITS = 3
MAX_NATIONAL_DIGITS = 10
SUBSCRIBER_DIGITS = 7


def build_substring_pattern(word: str) -> ColumnElement[str]:
    """Escape after folding, which turns characters such as the full-width ％ into wildcards."""
    escaped_word = func.regexp_replace(func.fold_text(word), r"[\\%_]", r"\\\&", "g", type_=Text)
    return "%" + escaped_word + "%"


def build_words_filter(column: ColumnElement[str], query: str) -> ColumnElement[bool]:
    """Require each word of `query` somewhere in the folded `column`, in any order."""
    words = query.split() or [query]
    return and_(*(column.like(build_substring_pattern(word)) for word in words))


def parse_phone_query(query: str) -> str | None:
    """Return the digits of `query` without a dialling prefix, or None if it is not a number."""
    digits = PHONE_FORMATTING_PATTERN.sub("", query).lstrip("0")
    if not digits.isdecimal() or len(digits) < MIN_PHONE_QUERY_DIGITS:
        return None
    # Not every trunk prefix is a zero: "8 916 123 45 67" is +7 916 123 45 67.
    return digits if "+" in query else digits[-MAX_NATIONAL_DIGITS:]


def build_phone_filter(digits: str) -> ColumnElement[bool]:
    """Match a stored number that contains `digits`, or that is their national form."""
    stored_digits = func.extract_phone_digits(Booking.client_phone, type_=Text)
    subscriber_digits = digits[-SUBSCRIBER_DIGITS:]
    return and_(
        # Implied by the next condition, but only this one can use the index.
        SEARCH_TEXT.contains(subscriber_digits),
        stored_digits.contains(subscriber_digits),
        or_(
            stored_digits.contains(digits), literal(digits).endswith(func.ltrim(stored_digits, "0"))
        ),
    )


def build_search_filter(query: str) -> ColumnElement[bool]:
    words_filter = build_words_filter(SEARCH_TEXT, query)
    phone_digits = parse_phone_query(query)
    return words_filter if phone_digits is None else words_filter | build_phone_filter(phone_digits)
