"""Uploads attachments and inspects the upload directory."""

from tests.support.clients import read_json

PDF_CONTENT = b"%PDF-1.4 contract"


def post_attachment(member, booking, name="Contract.pdf", content=PDF_CONTENT):
    return member.post(f"/bookings/{booking['id']}/attachments", files={"file": (name, content)})


def create_attachment(member, booking, **options):
    return read_json(post_attachment(member, booking, **options))


def build_attachment_path(attachment):
    return f"/bookings/{attachment['bookingId']}/attachments/{attachment['id']}"


def list_attachments(member, booking):
    return read_json(member.get(f"/bookings/{booking['id']}/attachments"))


def list_stored_files(settings, member):
    directory = settings.upload_directory / member.workspace_id
    return [path for path in directory.rglob("*") if path.is_file()]
