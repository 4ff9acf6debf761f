"""One randomized request for each kind of write to a workspace's shared data."""

from tests.support.block_requests import post_blocks
from tests.support.booking_requests import patch_booking, post_action, request_deletion
from tests.support.factories import build_instant, post_booking, sign_in
from tests.support.series_requests import post_series
from tests.support.team import create_invite_code, post_join


class NoCandidateError(Exception):
    """The workspace has no row to which the write could apply."""


class RandomWriter:
    """Each `send_` method writes to rows that it picks from `replica`, and returns the response."""

    def __init__(self, owner, replica, random):
        self.owner = owner
        self.replica = replica
        self.random = random
        self.deleted_bookings = []
        self.teammate_accounts = []

    def choose_item(self, items):
        if not items:
            raise NoCandidateError
        return self.random.choice(items)

    def choose_row(self, table_name, predicate=None):
        return self.choose_item(list(filter(predicate, self.replica.tables[table_name].values())))

    def choose_id(self, table_name):
        return self.choose_row(table_name)["id"]

    def choose_teammate_id(self):
        return self.choose_row("members", lambda member: member["role"] != "owner")["id"]

    def choose_assignment_path(self):
        booking = self.choose_row("bookings", lambda booking: booking["assignments"])
        assignment = self.choose_item(booking["assignments"])
        return f"/bookings/{booking['id']}/assignments/{assignment['id']}"

    def generate_name(self):
        return f"Name {self.random.randrange(10**9)}"

    def generate_date(self):
        return f"2027-06-{self.random.randint(10, 28)}"

    def generate_slot(self):
        date, hour = self.generate_date(), self.random.randint(10, 20)
        return {
            "spaceId": self.choose_id("spaces"),
            "start": build_instant(f"{hour}:00", date),
            "end": build_instant(f"{hour + 2}:00", date),
        }

    def send_booking_create(self):
        event_type_id = self.choose_id("eventTypes")
        return post_booking(self.owner, eventTypeId=event_type_id, **self.generate_slot())

    def send_booking_move(self):
        return patch_booking(self.owner, self.choose_row("bookings"), **self.generate_slot())

    def send_booking_status_change(self):
        booking = self.choose_row("bookings")
        action_by_status = {"pending": "confirm", "confirmed": "cancel", "cancelled": "restore"}
        return post_action(self.owner, booking, action_by_status[booking["status"]])

    def send_booking_payment_change(self):
        action = self.choose_item(["mark-deposit-paid", "mark-paid", "undo-payment"])
        return post_action(self.owner, self.choose_row("bookings"), action)

    def send_booking_delete(self):
        response = request_deletion(self.owner, self.choose_row("bookings"))
        self.deleted_bookings.append(response.json())
        return response

    def send_booking_undelete(self):
        return post_action(self.owner, self.choose_item(self.deleted_bookings), "undelete")

    def send_series_create(self):
        event_type_id = self.choose_id("eventTypes")
        return post_series(self.owner, eventTypeId=event_type_id, **self.generate_slot())

    def send_series_update(self):
        booking = self.choose_row("bookings", lambda booking: booking["seriesId"])
        body = {"version": booking["version"], "clientName": self.generate_name()}
        return self.owner.patch(f"/bookings/{booking['id']}/following", json=body)

    def send_series_cancel(self):
        booking = self.choose_row("bookings", lambda booking: booking["seriesId"])
        return post_action(self.owner, booking, "following/cancel")

    def send_block_create(self):
        times = {"startTime": "08:00", "endTime": "10:30"}
        return post_blocks(self.owner, self.generate_date(), "2027-06-28", **times)

    def send_block_delete(self):
        scope = self.choose_item(["block", "group"])
        return self.owner.delete(f"/blocks/{self.choose_id('blocks')}", params={"scope": scope})

    def send_space_create(self):
        return self.owner.post("/spaces", json={"name": self.generate_name()})

    def send_space_update(self):
        space = self.choose_row("spaces")
        body = self.choose_item([{"archived": not space["archived"]}, {"cleanupMinutes": 30}])
        return self.owner.patch(f"/spaces/{space['id']}", json=body)

    def send_turnaround_update(self):
        return self.owner.post(f"/spaces/{self.choose_id('spaces')}/apply-turnaround", json={})

    def send_event_type_create(self):
        return self.owner.post("/event-types", json={"name": self.generate_name()})

    def send_event_type_update(self):
        path = f"/event-types/{self.choose_id('eventTypes')}"
        return self.owner.patch(path, json={"name": self.generate_name()})

    def send_event_type_delete(self):
        booking = self.choose_row("bookings", lambda booking: booking["eventTypeId"])
        return self.owner.delete(f"/event-types/{booking['eventTypeId']}")

    def send_worker_create(self):
        return self.owner.post("/workers", json={"name": self.generate_name()})

    def send_worker_link(self):
        path = f"/workers/{self.choose_id('workers')}"
        return self.owner.patch(path, json={"memberId": self.choose_teammate_id()})

    def send_worker_delete(self):
        return self.owner.delete(f"/workers/{self.choose_id('workers')}")

    def send_assignment_create(self):
        path = f"/bookings/{self.choose_id('bookings')}/assignments"
        return self.owner.post(path, json={"workerId": self.choose_id("workers")})

    def send_assignment_list_update(self):
        path = f"/bookings/{self.choose_id('bookings')}/assignments"
        body = {"assignments": [{"workerId": self.choose_id("workers")}]}
        return self.owner.request("PUT", path, json=body)

    def send_assignment_update(self):
        return self.owner.patch(self.choose_assignment_path(), json={"task": self.generate_name()})

    def send_assignment_delete(self):
        return self.owner.delete(self.choose_assignment_path())

    def send_member_join(self):
        account = sign_in(self.owner.http_client)
        self.teammate_accounts.append(account)
        return post_join(account, create_invite_code(self.owner))

    def send_member_update(self):
        role = self.choose_item(["manager", "staff"])
        return self.owner.patch(f"/members/{self.choose_teammate_id()}", json={"role": role})

    def send_member_delete(self):
        return self.owner.delete(f"/members/{self.choose_teammate_id()}")

    def send_account_update(self):
        account = self.choose_item(self.teammate_accounts)
        return account.patch("/me", json={"displayName": self.generate_name()})

    def send_account_delete(self):
        return self.choose_item(self.teammate_accounts).delete("/me")

    def send_workspace_update(self):
        return self.owner.patch("", json={"name": self.generate_name()})


WRITE_NAMES = [name for name in vars(RandomWriter) if name.startswith("send_")]
