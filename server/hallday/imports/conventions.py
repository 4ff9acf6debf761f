"""Reads dates and numbers by the conventions of the whole file, and never guesses them."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from pydantic import TypeAdapter, ValidationError

from hallday.fields import MAX_YEAR, MIN_YEAR, Money
from hallday.imports.columns import ImportField
from hallday.imports.errors import InvalidFileError, InvalidRowError, convert_validation_error
from hallday.imports.records import Record
from hallday.imports.schemas import DateOrder, DecimalSeparator, FileProblem, ImportRequest
from hallday.imports.values.dates import list_date_readings
from hallday.imports.values.numbers import list_number_readings
from hallday.imports.values.readings import AmbiguousValueError, choose_reading, infer_convention
from hallday.imports.values.times import split_date_and_times

DATE_FIELDS: set[ImportField] = {"date", "start", "endDate", "end", "depositPaidAt"}
MONEY_FIELDS: set[ImportField] = {"totalPrice", "depositAmount", "paidAmount"}
MONEY_ADAPTER: TypeAdapter[Decimal] = TypeAdapter(Money)


@dataclass(frozen=True)
class Conventions:
    date_order: DateOrder | None
    decimal_separator: DecimalSeparator | None


def collect_cells(records: list[Record], fields: set[ImportField]) -> set[str | Decimal]:
    return {cell for record in records for field, cell in record.cells.items() if field in fields}


def infer_conventions(records: list[Record], request: ImportRequest) -> Conventions:
    date_texts = (split_date_and_times(cell)[0] for cell in collect_cells(records, DATE_FIELDS))
    amounts = collect_cells(records, MONEY_FIELDS)
    return Conventions(
        request.date_order or infer_convention(map(list_date_readings, date_texts)),
        request.decimal_separator or infer_convention(map(list_number_readings, amounts)),
    )


def read_date(record: Record, field: ImportField, text: str, conventions: Conventions) -> date:
    try:
        value = choose_reading(list_date_readings(text), conventions.date_order)
    except AmbiguousValueError:
        raise InvalidFileError(
            "dateOrder",
            f"dateOrder (dmy or mdy) is required: {text!r} in row {record.row_number} is ambiguous",
            FileProblem(code="ambiguous_date", value=text, row_number=record.row_number),
        ) from None
    if value is None:
        raise InvalidRowError("invalid_value", field)
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise InvalidRowError("value_out_of_range", field)
    return value


def read_amount(record: Record, field: ImportField, conventions: Conventions) -> Decimal | None:
    if field not in record.cells:
        return None
    readings = list_number_readings(record.cells[field])
    try:
        amount = choose_reading(readings, conventions.decimal_separator)
        return MONEY_ADAPTER.validate_python(amount)
    except AmbiguousValueError:
        raise InvalidRowError("ambiguous_number", field) from None
    except ValidationError as error:
        raise convert_validation_error(error, field) from None


def read_count(record: Record, field: ImportField, conventions: Conventions) -> int | None:
    """A count is a whole number, so 1.200 has one reading, while 1.000 has two."""
    if field not in record.cells:
        return None
    readings = list_number_readings(record.cells[field])
    counts = {int(value) for value in readings.values() if value == int(value)}
    if len(counts) == 1:
        return counts.pop()
    if counts and conventions.decimal_separator:
        return int(readings[conventions.decimal_separator])
    raise InvalidRowError("ambiguous_number" if counts else "invalid_value", field)
