import pytest

from tests.support.attachments import (
    PDF_CONTENT,
    build_attachment_path,
    create_attachment,
    list_attachments,
    list_stored_files,
    post_attachment,
)
from tests.support.clients import get_error, read_json
from tests.support.factories import add_member, create_booking, get_changes


def test_upload_is_listed_with_its_name_type_and_size(owner, booking):
    attachment = create_attachment(owner, booking)

    assert list_attachments(owner, booking) == [
        {
            "id": attachment["id"],
            "bookingId": booking["id"],
            "fileName": "Contract.pdf",
            "contentType": "application/pdf",
            "sizeBytes": len(PDF_CONTENT),
            "createdBy": owner.member_id,
            "createdAt": "2027-06-01T09:00:00Z",
        }
    ]


def test_staff_download_the_uploaded_bytes(database, owner, booking):
    path = build_attachment_path(create_attachment(owner, booking))

    assert add_member(database, owner, "staff").get(path).content == PDF_CONTENT


def test_html_file_is_served_as_a_download(owner, booking):
    attachment = create_attachment(owner, booking, name="menu.html", content=b"<h1>Menu</h1>")

    headers = owner.get(build_attachment_path(attachment)).headers

    assert headers["Content-Disposition"] == 'attachment; filename="menu.html"'
    assert headers["X-Content-Type-Options"] == "nosniff"


def test_file_is_stored_under_its_generated_id(settings, owner, booking):
    attachment = create_attachment(owner, booking, name="../../menu.pdf")

    assert [path.name for path in list_stored_files(settings, owner)] == [attachment["id"]]


@pytest.mark.parametrize(
    ("declared_name", "expected_name"),
    [
        ("../../menu.pdf", "menu.pdf"),
        ("Меню.pdf", "Меню.pdf"),
        ("Floor%20plan%20(caf%C3%A9).pdf", "Floor plan (café).pdf"),
        ("50%deposit.pdf", "50%deposit.pdf"),
        ("a%00b%0D%0A.pdf", "ab.pdf"),
        ("x" * 300 + ".pdf", "x" * 196 + ".pdf"),
        ("..", "attachment"),
    ],
)
def test_file_name_is_cleaned(owner, booking, declared_name, expected_name):
    assert create_attachment(owner, booking, name=declared_name)["fileName"] == expected_name


def test_delete_removes_the_row_and_the_file(settings, owner, booking):
    path = build_attachment_path(create_attachment(owner, booking))

    assert owner.delete(path).status_code == 204
    assert list_attachments(owner, booking) == []
    assert list_stored_files(settings, owner) == []


def test_history_names_the_added_and_removed_file(owner, booking):
    owner.delete(build_attachment_path(create_attachment(owner, booking)))

    removed, added, _created = read_json(owner.get(f"/bookings/{booking['id']}/history"))

    assert (added["action"], removed["action"]) == ("attachment_added", "attachment_removed")
    assert added["changes"][0]["newValue"] == removed["changes"][0]["oldValue"] == "Contract.pdf"


def test_upload_syncs_the_booking_and_keeps_its_version(owner, booking):
    create_attachment(owner, booking)

    [changed_booking] = get_changes(owner, booking["revision"])["bookings"]

    assert changed_booking["version"] == booking["version"]


def test_staff_cannot_attach_to_another_members_booking(database, settings, owner, booking):
    staff = add_member(database, owner, "staff", can_book=True)

    assert get_error(post_attachment(staff, booking)) == (403, "forbidden")
    assert list_stored_files(settings, owner) == []


def test_staff_attach_to_their_own_booking(database, owner):
    staff = add_member(database, owner, "staff", can_book=True)

    assert post_attachment(staff, create_booking(staff)).status_code == 201


def test_attachment_of_another_workspace_is_not_found(owner, other_owner, booking):
    attachment = create_attachment(owner, booking)
    path = build_attachment_path({**attachment, "bookingId": create_booking(other_owner)["id"]})

    assert get_error(other_owner.get(path)) == (404, "not_found")
