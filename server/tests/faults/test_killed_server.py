from tests.faults.interrupted_writes import create_bookings_during_fault, list_stored_ids, send_body


def test_kill_loses_no_acknowledged_booking_and_retries_add_no_duplicate(database, owner, server):
    member = owner.connect_through(server.http_client)

    results = create_bookings_during_fault(member, server.process.kill)

    assert set(results.status_by_id.values()) == {201, None}
    assert results.get_acknowledged_ids() <= list_stored_ids(database)
    assert {send_body(owner, body) for body in results.bodies} == {201}
    assert list_stored_ids(database) == results.status_by_id.keys()
