"""Creates users, workspaces, members and bookings."""

from uuid import uuid4

from hallday.auth.service import get_or_create_user
from hallday.auth.strategy import SessionTokenStrategy
from hallday.database import create_session
from tests.support.clients import MemberClient, UserClient, read_json

JUNE = {"from": "2027-06-01T00:00:00Z", "to": "2027-07-01T00:00:00Z"}


def build_instant(time, date="2027-06-12"):
    return f"{date}T{time}:00Z"


async def create_token(services, email):
    async with create_session(services.engine) as session, session.begin():
        user = await get_or_create_user(session, email)
        return await SessionTokenStrategy(session, services).write_token(user)


def sign_in(client, email=None):
    """Skips the mailed code, whose hashing costs more than most tests."""
    email = email or f"user-{uuid4().hex}@example.com"
    return UserClient(client, client.portal.call(create_token, client.app.state.services, email))


def sign_in_with_code(client, email):
    client.post("/auth/code", json={"email": email}).raise_for_status()
    code = client.app.state.services.mailer.get_last_code()
    verification = read_json(client.post("/auth/verify", json={"email": email, "code": code}))
    return UserClient(client, verification["token"])


def build_workspace_body(**overrides):
    spaces = [{"name": "Main", "capacity": 100}, {"name": "Garden"}]
    return {"name": "Sunny Hall", "timeZone": "UTC", "spaces": spaces, **overrides}


def create_workspace(account, **overrides):
    workspace = read_json(account.post("/workspaces", json=build_workspace_body(**overrides)))
    return MemberClient(account, workspace["id"])


def add_member(database, owner, role, *, can_book=False, can_edit_payments=False):
    account = sign_in(owner.http_client)
    user = read_json(account.get("/me"))
    database.execute(
        "INSERT INTO member (id, workspace_id, revision, user_id, display_name, email, role,"
        " can_book, can_edit_payments, status)"
        " VALUES (%s, %s, 1, %s, %s, %s, %s, %s, %s, 'active')",
        [
            uuid4(),
            owner.workspace_id,
            user["id"],
            role.title(),
            user["email"],
            role,
            can_book,
            can_edit_payments,
        ],
    )
    return MemberClient(account, owner.workspace_id)


def build_booking_body(member, start_time="14:00", end_time="16:00", **overrides):
    """Describe a booking in the first space on 12 June 2027. Times are in UTC."""
    return {
        "spaceId": member.space_ids[0],
        "start": build_instant(start_time),
        "end": build_instant(end_time),
        "clientName": "Priya Nair",
        "guestCount": 30,
        **overrides,
    }


def post_booking(member, *times, **overrides):
    return member.post("/bookings", json=build_booking_body(member, *times, **overrides))


def create_booking(member, *times, **overrides):
    return read_json(post_booking(member, *times, **overrides))


def list_june_bookings(member):
    return read_json(member.get("/bookings", params=JUNE))


def get_revision(member):
    return read_json(member.get("/snapshot"))["revision"]


def get_changes(member, since):
    return read_json(member.get("/changes", params={"since": since}))
