"""Keeps users' text as text in a spreadsheet. Import reverses each escape exactly."""

import re

# Leading apostrophes are matched too, so that text which looks escaped is itself escaped.
FORMULA_START = re.compile(r"'*(\s*[=+\-@]|[\t\r])")
# Characters that XML cannot carry or would normalise, and the start of a literal `_xHHHH_`.
XML_UNSAFE_CHARACTER = re.compile(r"[\x00-\x08\x0b-\x1f\ufffe\uffff]|_(?=x[0-9A-Fa-f]{4})")


def escape_formula(text: str) -> str:
    return f"'{text}" if FORMULA_START.match(text) else text


def unescape_formula(text: str) -> str:
    return text.removeprefix("'") if FORMULA_START.match(text) else text


def escape_xlsx_text(text: str) -> str:
    """An XLSX cell is typed as text, so only text that looks escaped gains an apostrophe."""
    cell_text = escape_formula(text) if text.startswith("'") else text
    return XML_UNSAFE_CHARACTER.sub(lambda match: f"_x{ord(match[0]):04X}_", cell_text)
