"""Numbers as people type them: 1,200.50, 1.200,50 €, CHF 1'200."""

import re
from decimal import Decimal
from functools import lru_cache

from hallday.imports.readers.table import Cell
from hallday.imports.schemas import DecimalSeparator

MAX_NUMBER_LENGTH = 40
CURRENCY = r"[A-Z]{0,2}[$£¥\u20a0-\u20bf]|[A-Z]{3}|(?i:kr|rs|zł|kč|ft|lei|руб)\.?"
UNIT = r"(?i:guests?|pax|people|persons?|minutes|mins?)"
NUMBER = re.compile(rf"(?:{CURRENCY})? ?(?P<digits>[+-]?[\d.,'’ ]*[\d.,]) ?(?:{CURRENCY}|{UNIT})?")
# Digit groups have three digits, or two in India's lakhs and crores.
DIGIT_PATTERNS: dict[DecimalSeparator, re.Pattern[str]] = {
    ".": re.compile(r"([+-]?(?:\d*|[1-9]\d{0,2}(?:[,'’ ]\d{2,3})*[,'’ ]\d{3}))(?:\.(\d+))?"),
    ",": re.compile(r"([+-]?(?:\d*|[1-9]\d{0,2}(?:[.'’ ]\d{3})+))(?:,(\d+))?"),
}


@lru_cache(maxsize=8192)
def parse_number_readings(text: str) -> dict[DecimalSeparator, Decimal]:
    number = NUMBER.fullmatch(text)
    readings = {}
    for separator, pattern in DIGIT_PATTERNS.items():
        if number and (match := pattern.fullmatch(number["digits"])):
            integer_digits = re.sub(r"[^\d-]", "", match[1])
            readings[separator] = Decimal(f"{integer_digits}.{match[2] or 0}")
    return readings


def list_number_readings(cell: Cell) -> dict[DecimalSeparator, Decimal]:
    if isinstance(cell, Decimal):
        return dict.fromkeys(DIGIT_PATTERNS, cell) if cell.is_finite() else {}
    return parse_number_readings(cell) if len(cell) <= MAX_NUMBER_LENGTH else {}
