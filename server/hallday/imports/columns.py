"""The fields that a file's columns can hold, and the header names that mean each."""

import re
import unicodedata
from collections.abc import Iterable, Mapping
from typing import Literal, TypeVar

KeyT = TypeVar("KeyT")

ImportField = Literal[
    "space",
    "date",
    "start",
    "endDate",
    "end",
    "timeZone",
    "clientName",
    "clientPhone",
    "clientEmail",
    "guestCount",
    "eventType",
    "notes",
    "status",
    "paymentStatus",
    "totalPrice",
    "depositAmount",
    "depositPaidAt",
    "paidAmount",
    "setupMinutes",
    "cleanupMinutes",
]

# When two columns mean one field, the column with the earlier synonym gets it.
HEADER_SYNONYMS: dict[ImportField, str] = {
    "space": "space, space name, room, room name, hall, hall name, area, resource, location, venue",
    "date": "event date, date of event, start date, date, from date, date from, booking date, day",
    "start": "start time, start, starts, starts at, start date time, time from, from, begin, "
    "begins, arrival, arrival time, time in, time, times, time slot, date time, when",
    "endDate": "end date, to date, date to, finish date",
    "end": "end time, end, ends, ends at, end date time, time to, to, until, finish, finish time, "
    "departure, departure time, time out",
    "timeZone": "time zone",
    "clientName": "client name, client, customer name, customer, hirer, organiser, organizer, "
    "full name, name, contact name, guest name, booked for, host, company, contact, subject, "
    "event name, title",
    "clientPhone": "client phone, customer phone, phone, phone number, phone no, telephone, tel, "
    "mobile, mobile number, cell, contact number, contact phone",
    "clientEmail": "client email, customer email, email, email address, contact email, mail",
    "guestCount": "guest count, guests, number of guests, no of guests, of guests, pax, people, "
    "number of people, attendees, persons, headcount, party size, covers",
    "eventType": "event type, type of event, occasion, type, category",
    "notes": "notes, note, comments, comment, remarks, description, details",
    "status": "status, booking status",
    "paymentStatus": "payment status, payment",
    "totalPrice": "total price, price, total, total amount, cost, fee, hire fee, amount",
    "depositAmount": "deposit amount, deposit, deposit paid, advance",
    "depositPaidAt": "deposit paid at, deposit paid on, deposit date",
    "paidAmount": "paid amount, amount paid, paid, amount received",
    "setupMinutes": "setup minutes",
    "cleanupMinutes": "cleanup minutes",
}


def normalize_label(text: str) -> str:
    """Drop case, accents, spaces and punctuation: "E-Mail" and "email" are one label."""
    decomposed_text = unicodedata.normalize("NFKD", text.casefold())
    return "".join(filter(str.isalnum, decomposed_text))


def index_synonyms(synonyms: Mapping[KeyT, str]) -> dict[str, KeyT]:
    """Map each normalized label of the comma-separated lists to its key."""
    return {
        normalize_label(label): key for key, text in synonyms.items() for label in text.split(",")
    }


FIELD_BY_LABEL = index_synonyms(HEADER_SYNONYMS)
# A unit or a format, as in "Price (EUR)".
HEADER_REMARK = re.compile(r"[(\[].*", re.DOTALL)


def match_columns(header: Iterable[object]) -> dict[ImportField, int]:
    """Return the column index of each field that `header` names."""
    labels = [normalize_label(HEADER_REMARK.sub("", str(cell)[:100])) for cell in header]
    column_indexes: dict[ImportField, int] = {}
    for label, field in FIELD_BY_LABEL.items():
        if label in labels:
            column_indexes.setdefault(field, labels.index(label))
    return column_indexes
