"""Creates bookings from several threads while a fault occurs."""

import threading
from dataclasses import dataclass, field
from datetime import timedelta
from itertools import count
from uuid import uuid4

import httpx2

from tests.support.factories import build_booking_body
from tests.support.fakes import START_TIME
from tests.support.processes import REQUEST_TIMEOUT_SECONDS, run_simultaneously

THREAD_COUNT = 8
ACKNOWLEDGEMENTS_BEFORE_FAULT = 12


@dataclass
class WriteResults:
    """`status_by_id` holds None for a request that got no response."""

    bodies: list = field(default_factory=list)
    status_by_id: dict = field(default_factory=dict)

    def get_acknowledged_ids(self):
        return {booking_id for booking_id, status in self.status_by_id.items() if status == 201}


def build_body(member, hour_index):
    start = START_TIME + timedelta(hours=hour_index)
    end = start + timedelta(hours=1)
    return build_booking_body(member, id=str(uuid4()), start=start.isoformat(), end=end.isoformat())


def send_body(member, body):
    try:
        return member.post("/bookings", json=body).status_code
    except httpx2.TransportError:
        return None


def create_bookings_during_fault(member, inject_fault, fault_count=1):
    results = WriteResults()
    hour_indexes = count()
    acknowledgements = threading.Semaphore(0)
    stop_event = threading.Event()

    def create_bookings():
        while not stop_event.is_set():
            body = build_body(member, next(hour_indexes))
            results.bodies.append(body)
            status = results.status_by_id[body["id"]] = send_body(member, body)
            if status == 201:
                acknowledgements.release()

    def inject_faults():
        try:
            for _ in range(fault_count):
                for _ in range(ACKNOWLEDGEMENTS_BEFORE_FAULT):
                    assert acknowledgements.acquire(timeout=REQUEST_TIMEOUT_SECONDS)
                inject_fault()
        finally:
            stop_event.set()

    run_simultaneously([inject_faults, *[create_bookings] * THREAD_COUNT])
    return results


def list_stored_ids(database):
    return {booking_id for (booking_id,) in database.execute("SELECT id::text FROM booking")}
