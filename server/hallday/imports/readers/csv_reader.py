import csv
import io
from collections.abc import Iterator

from hallday.imports.readers.table import (
    Cell,
    Table,
    UnreadableFileError,
    build_table,
    score_first_rows,
)

DELIMITERS = ",;\t|"
SAMPLE_LENGTH = 64 * 1024


def generate_rows(text: str, delimiter: str, *, strict: bool = False) -> Iterator[list[Cell]]:
    lines = io.StringIO(text, newline="")
    row_count = 0
    try:
        for row in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=strict):
            row_count += 1
            yield [*row]
    except csv.Error as error:
        raise UnreadableFileError(
            f"row {row_count + 1} of file has an unmatched quote or an oversized cell: {error}",
            "unmatched_quote",
            row_number=row_count + 1,
        ) from None


def read_csv(text: str) -> Table:
    """The delimiter is the one that yields the best header. `csv.Sniffer` fails on title rows."""
    sample = text[:SAMPLE_LENGTH]
    delimiter = max(DELIMITERS, key=lambda item: score_first_rows(generate_rows(sample, item)))
    # Without `strict`, an unclosed quote would turn all later rows into one cell.
    return build_table("csv", generate_rows(text, delimiter, strict=True))
