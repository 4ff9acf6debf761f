from tests.support.clients import read_json
from tests.support.factories import create_booking


def suggest_clients(member, query):
    return read_json(member.get("/clients", params={"query": query}))


def suggest_names(member, query):
    return [client["clientName"] for client in suggest_clients(member, query)]


def create_client_bookings(member, clock, client_names):
    bookings = []
    for hour, client_name in enumerate(client_names, start=10):
        clock.advance(minutes=1)
        bookings.append(create_booking(member, f"{hour}:00", f"{hour}:30", clientName=client_name))
    return bookings


def test_client_is_suggested_once_with_the_latest_known_details(owner, clock):
    create_booking(
        owner, clientName="jose silva", clientPhone="+447700900111", clientEmail="jose@example.com"
    )
    clock.advance(days=1)
    create_booking(owner, "10:00", "11:00", clientName="José Silva", clientPhone="+447700900222")

    assert suggest_clients(owner, "JOS") == [
        {
            "clientName": "José Silva",
            "clientPhone": "+447700900222",
            "clientEmail": "jose@example.com",
            "bookingCount": 2,
        }
    ]


def test_prefix_matches_come_first_and_then_the_most_recently_booked(owner, clock):
    create_client_bookings(owner, clock, ["Anna Berg", "Mary Annan", "Joanna Lee", "Tom Baker"])

    assert suggest_names(owner, "ann") == ["Mary Annan", "Anna Berg", "Joanna Lee"]


def test_at_most_eight_clients_are_suggested(owner, clock):
    create_client_bookings(owner, clock, [f"Client {index}" for index in range(9)])

    assert len(suggest_clients(owner, "client")) == 8


def test_suggestions_ignore_notes(owner):
    create_booking(owner, notes="Recommended by Anna")

    assert suggest_clients(owner, "anna") == []


def test_deleted_booking_gives_no_suggestion(owner, database):
    create_booking(owner)
    database.execute("UPDATE booking SET deleted_at = now()")

    assert suggest_clients(owner, "priya") == []


def test_suggestion_takes_nothing_from_another_workspace(owner, other_owner):
    create_booking(owner)
    create_booking(other_owner, clientPhone="+447700900123")

    assert suggest_clients(owner, "priya") == [
        {"clientName": "Priya Nair", "clientPhone": None, "clientEmail": None, "bookingCount": 1}
    ]


def test_client_bookings_match_the_whole_name(owner, clock):
    bookings = create_client_bookings(owner, clock, ["Zoë Lee", "zoe  lee", "Zoe Leeson"])

    response = owner.get("/clients/bookings", params={"clientName": "Zoe Lee"})

    assert read_json(response) == bookings[:2]


def test_one_ideograph_suggests_a_client(owner, clock):
    create_client_bookings(owner, clock, ["李明", "王芳"])

    assert suggest_names(owner, "李") == ["李明"]
