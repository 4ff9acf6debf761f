"""Creates invites, workers and assignments."""

from tests.support.clients import read_json


def post_invite(member, role="staff"):
    return member.account.post("/invites", json={"workspaceId": member.workspace_id, "role": role})


def create_invite_code(owner, role="staff"):
    return read_json(post_invite(owner, role))["code"]


def post_join(account, code):
    return account.post("/invites/join", json={"code": code})


def remove_member(owner, member):
    owner.delete(f"/members/{member.member_id}").raise_for_status()


def post_transfer(owner, member):
    return owner.post("/transfer-ownership", json={"memberId": member.member_id})


def create_worker(member, name="Dana Kim", **fields):
    return read_json(member.post("/workers", json={"name": name, **fields}))


def assign_worker(member, booking, worker, **fields):
    body = {"workerId": worker["id"], **fields}
    return read_json(member.post(f"/bookings/{booking['id']}/assignments", json=body))
