import csv
import io
from datetime import time
from decimal import Decimal

from hallday.exports.escaping import escape_formula
from hallday.exports.queries import ExportData
from hallday.exports.spreadsheets import COLUMN_WIDTHS, ExportValue, generate_rows


def format_csv_value(value: ExportValue) -> str:
    match value:
        case None:
            return ""
        case str():
            return escape_formula(value)
        case time():
            return value.isoformat(timespec="minutes")
        case Decimal() if value.as_tuple().exponent == -3:
            # 1.234 could be read as a thousands group; 1.2340 cannot.
            return f"{value}0"
        case _:
            return str(value)


def write_csv(data: ExportData) -> bytes:
    output = io.StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow(COLUMN_WIDTHS)
    writer.writerows(map(format_csv_value, row) for row in generate_rows(data))
    # Excel reads a CSV file as UTF-8 only when it starts with a BOM.
    return output.getvalue().encode("utf-8-sig")
