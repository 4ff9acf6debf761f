import pytest
from icalendar import Calendar

from tests.support.clients import get_error, read_json
from tests.support.factories import add_member, build_instant, create_booking


def create_feed(member):
    return read_json(member.post("/calendar-feed"))["url"]


def read_events(client, url):
    return Calendar.from_ical(client.get(url).raise_for_status().content).events


def set_role(owner, member, role):
    read_json(owner.patch(f"/members/{member.member_id}", json={"role": role}))


@pytest.fixture
def manager(database, owner):
    return add_member(database, owner, "manager")


def test_booking_keeps_its_uid_while_its_sequence_rises_until_it_is_cancelled(client, owner):
    url = create_feed(owner)
    path = f"/bookings/{create_booking(owner)['id']}"
    events = read_events(client, url)
    for version, start_time in enumerate(["13:00", "12:00"], start=1):
        read_json(owner.patch(path, json={"version": version, "start": build_instant(start_time)}))
        events += read_events(client, url)
    read_json(owner.post(f"{path}/cancel", json={"version": 3}))
    events += read_events(client, url)

    assert len({event["UID"] for event in events}) == 1
    assert [event["SEQUENCE"] for event in events] == [1, 2, 3, 4]
    assert [event["STATUS"] for event in events] == ["TENTATIVE"] * 3 + ["CANCELLED"]


def test_feed_carries_the_client_name_space_and_guest_count(client, owner):
    create_booking(owner)

    [event] = read_events(client, create_feed(owner))

    texts = [event["SUMMARY"], event["LOCATION"], event["DESCRIPTION"]]
    assert texts == ["Priya Nair", "Main", "Guests: 30"]


def test_feed_carries_no_contact_details_notes_or_money(client, owner):
    private_fields = {
        "clientPhone": "+447700900123",
        "clientEmail": "priya@example.com",
        "notes": "Nut allergy",
        "totalPrice": "987.65",
    }
    create_booking(owner, **private_fields)

    unfolded_text = client.get(create_feed(owner)).raise_for_status().text.replace("\r\n ", "")

    assert [value for value in private_fields.values() if value in unfolded_text] == []


def test_feed_omits_other_workspaces(client, owner, other_owner):
    create_booking(other_owner)

    assert read_events(client, create_feed(owner)) == []


def test_link_can_be_read_again_only_by_its_member(owner, manager):
    url = create_feed(owner)

    assert read_json(owner.get("/calendar-feed")) == {"url": url}
    assert read_json(manager.get("/calendar-feed")) == {"url": None}


def test_link_starts_with_public_url(monkeypatch, settings, owner):
    monkeypatch.setattr(settings, "public_url", "https://hallday.example.com/api/")

    assert create_feed(owner).startswith("https://hallday.example.com/api/calendar-feeds/")


def test_new_link_replaces_the_previous_one(client, owner):
    urls = [create_feed(owner), create_feed(owner)]

    assert [client.get(url).status_code for url in urls] == [404, 200]


def test_revoked_link_stops_working(client, owner):
    url = create_feed(owner)

    owner.delete("/calendar-feed").raise_for_status()

    assert get_error(client.get(url)) == (404, "not_found")


def test_link_of_a_removed_member_stops_working(client, owner, manager):
    url = create_feed(manager)

    owner.delete(f"/members/{manager.member_id}").raise_for_status()

    assert get_error(client.get(url)) == (404, "not_found")


def test_link_of_a_demoted_member_stops_working(client, owner, manager):
    url = create_feed(manager)

    set_role(owner, manager, "staff")

    assert get_error(client.get(url)) == (404, "not_found")


def test_feed_id_without_its_signature_is_not_found(client, database, owner):
    create_feed(owner)
    [feed_id] = database.execute("SELECT id FROM calendar_feed").fetchone()

    assert client.get(f"/calendar-feeds/{feed_id.hex}{'0' * 32}.ics").status_code == 404
