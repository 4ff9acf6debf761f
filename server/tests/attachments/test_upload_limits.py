import httpx2
import pytest

from hallday.body_limit import MAX_FILE_BYTES
from tests.support.attachments import (
    create_attachment,
    list_attachments,
    list_stored_files,
    post_attachment,
)
from tests.support.clients import get_error, get_invalid_fields

MEBIBYTE = 1024**2


def stream_upload(member, booking, token, chunk_count):
    """Return the response, and the pool's checked-out connections at each 1 MiB chunk read."""
    app = member.http_client.app
    connection_counts = []

    async def generate_body():
        yield b'--part\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n'
        for _ in range(chunk_count):
            connection_counts.append(app.state.services.engine.pool.checkedout())
            yield bytes(MEBIBYTE)
        yield b"\r\n--part--\r\n"

    async def send_request():
        async with httpx2.AsyncClient(transport=httpx2.ASGITransport(app)) as http_client:
            return await http_client.post(
                f"http://testserver{member.path_prefix}/bookings/{booking['id']}/attachments",
                content=generate_body(),
                headers={
                    "Authorization": f"Bearer {token}",
                    "Content-Type": "multipart/form-data; boundary=part",
                },
            )

    return member.http_client.portal.call(send_request), connection_counts


def test_file_of_exactly_20_mib_is_accepted(owner, booking):
    attachment = create_attachment(owner, booking, content=bytes(MAX_FILE_BYTES))

    assert attachment["sizeBytes"] == 20 * MEBIBYTE


def test_file_one_byte_over_the_limit_leaves_no_row_and_no_file(settings, owner, booking):
    response = post_attachment(owner, booking, content=bytes(MAX_FILE_BYTES + 1))

    assert get_error(response) == (413, "payload_too_large")
    assert "20 MiB" in response.json()["message"]
    assert list_attachments(owner, booking) == list_stored_files(settings, owner) == []


def test_stream_is_read_no_further_than_the_limit(owner, booking):
    response, connection_counts = stream_upload(owner, booking, owner.token, chunk_count=100)

    assert (response.status_code, len(connection_counts)) == (413, 21)


def test_no_connection_is_held_while_the_body_streams(owner, booking):
    response, connection_counts = stream_upload(owner, booking, owner.token, chunk_count=3)

    assert (response.status_code, connection_counts) == (201, [0, 0, 0])


def test_body_is_not_read_without_a_valid_token(owner, booking):
    response, connection_counts = stream_upload(owner, booking, "invalid", chunk_count=3)

    assert (get_error(response), connection_counts) == ((401, "unauthorized"), [])


def test_body_is_not_read_for_a_non_member(owner, other_owner, booking):
    response, connection_counts = stream_upload(owner, booking, other_owner.token, chunk_count=3)

    assert (get_error(response), connection_counts) == ((404, "workspace_not_found"), [])


def test_multipart_body_on_a_json_route_keeps_the_json_limit(owner):
    response = owner.post("/bookings", files={"file": ("a.pdf", bytes(MEBIBYTE))})

    assert "256 KiB" in response.json()["message"]


def test_empty_file_is_refused(owner, booking):
    assert get_invalid_fields(post_attachment(owner, booking, content=b"")) == ["file"]


def test_51st_attachment_is_refused_and_leaves_no_file(settings, owner, booking):
    for _ in range(50):
        create_attachment(owner, booking)

    assert get_invalid_fields(post_attachment(owner, booking)) == ["bookingId"]
    assert len(list_stored_files(settings, owner)) == 50


@pytest.mark.parametrize(("size_bytes", "expected_status"), [(5, 201), (6, 413)])
def test_workspace_stores_at_most_5_gib(database, owner, booking, size_bytes, expected_status):
    for _ in range(5):
        create_attachment(owner, booking)
    database.execute("UPDATE attachment SET size_bytes = %s", [1024**3 - 1])

    assert post_attachment(owner, booking, content=bytes(size_bytes)).status_code == expected_status
