"""A value such as 01/02/2027 or 1.234 has one reading for each convention that allows it."""

from collections.abc import Iterable, Mapping
from typing import TypeVar

ConventionT = TypeVar("ConventionT")
ValueT = TypeVar("ValueT")


class AmbiguousValueError(Exception):
    pass


def infer_convention(all_readings: Iterable[Mapping[ConventionT, object]]) -> ConventionT | None:
    """Return the convention that some of a file's values require and none contradicts."""
    conventions = {next(iter(readings)) for readings in all_readings if len(readings) == 1}
    return conventions.pop() if len(conventions) == 1 else None


def choose_reading(
    readings: Mapping[ConventionT, ValueT], convention: ConventionT | None
) -> ValueT | None:
    """Return None when the value has no reading."""
    if convention is not None:
        return readings.get(convention)
    if len(set(readings.values())) > 1:
        raise AmbiguousValueError
    return next(iter(readings.values()), None)
