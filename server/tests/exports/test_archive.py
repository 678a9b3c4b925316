import codecs
import io
import zipfile

import pytest
from pydantic.alias_generators import to_snake

from jobslip.enums import EntityName
from jobslip.exports.archive import stream_archive
from jobslip.exports.snapshot import begin_snapshot
from jobslip.exports.tables import TABLES
from jobslip.media.storage import MediaStorage
from tests.customers.helpers import send_import
from tests.exports.helpers import DELETED_AT, download_archive, read_rows, send_export, upload_image


def log_time(actor, job_id):
    fields = {
        "jobId": job_id,
        "memberId": str(actor.member_id),
        "date": "2027-01-08",
        "start": "2027-01-08T09:00:00+01:00",
        "end": "2027-01-08T11:30:00+01:00",
    }
    return actor.save_record("timeEntry", fields)


def test_every_synced_entity_has_a_table():
    exported_names = {to_snake(table.model.__name__) for table in TABLES}
    assert exported_names == {to_snake(name) for name in EntityName}


def test_free_owner_gets_a_valid_archive_of_csv_files_with_a_byte_order_mark(free_owner):
    archive = download_archive(free_owner)
    assert archive.testzip() is None
    assert {table.file_name for table in TABLES} <= set(archive.namelist())
    assert all(archive.read(path).startswith(codecs.BOM_UTF8) for path in archive.namelist())


def test_member_cannot_export(member):
    assert send_export(member).json()["errorCode"] == "owner_required"


def test_child_row_names_its_job_and_employee(owner):
    job_id = owner.create_job()
    log_time(owner, job_id)
    [row] = read_rows(download_archive(owner), "time-entries.csv")
    assert (row["Job number"], row["Job ID"], row["Employee"]) == ("1", job_id, "Test User")
    assert (row["Date"], row["Start (UTC)"]) == ("2027-01-08", "2027-01-08 08:00:00")


def test_decimals_stay_exact_numbers(owner):
    fields = {"name": "Pipe", "quantity": "0.500", "unit": "m", "unitPrice": "123456789.0001"}
    owner.save_record("materialLine", fields | {"jobId": owner.create_job()})
    [row] = read_rows(download_archive(owner), "materials.csv")
    assert (row["Quantity"], row["Unit price"]) == ("0.500", "123456789.0001")


@pytest.mark.parametrize(
    ("stored_text", "cell"),
    [
        ('tap, "cold"; side\n热水器', 'tap, "cold"; side\n热水器'),
        ("=2+2", "'=2+2"),
        (" \t@SUM(A1)", "' \t@SUM(A1)"),
        ("+44 7700 900123", "\t+44 7700 900123"),
        ("07700900123", "\t07700900123"),
        ("1/2", "\t1/2"),
    ],
)
def test_text_is_one_cell_that_a_spreadsheet_opens_as_text(owner, stored_text, cell):
    owner.create_job(notes=stored_text)
    assert [row["Notes"] for row in read_rows(download_archive(owner), "jobs.csv")] == [cell]


def test_deleted_job_and_its_work_are_exported_apart(owner):
    job_id = owner.create_job()
    entry_id = log_time(owner, job_id)
    owner.save_record("job", {"deletedAt": DELETED_AT}, id=job_id)
    archive = download_archive(owner)
    assert read_rows(archive, "jobs.csv") == read_rows(archive, "time-entries.csv") == []
    assert [row["ID"] for row in read_rows(archive, "deleted/time-entries.csv")] == [entry_id]


def test_photo_logo_and_signature_are_at_the_paths_that_their_rows_name(owner):
    urls = [upload_image(owner), upload_image(owner, "PNG"), upload_image(owner, "PNG")]
    job_id = owner.create_job(signatureUrl=urls[2], signedAt="2027-01-08T12:00:00Z")
    photo_id = owner.save_record("photo", {"jobId": job_id, "remoteUrl": urls[0]})
    owner.save_record("workspace", {"logoUrl": urls[1]}, id=owner.workspace_id)
    archive = download_archive(owner)
    paths = [
        read_rows(archive, "photos.csv")[0]["File"],
        read_rows(archive, "company.csv")[0]["Logo file"],
        read_rows(archive, "jobs.csv")[0]["Signature file"],
    ]
    assert paths == [f"photos/job-1/{photo_id}.jpg", "logo.png", "signatures/job-1.png"]
    images = [owner.client.get(url, headers=owner.headers).content for url in urls]
    assert [archive.read(path) for path in paths] == images


def test_image_that_is_missing_from_storage_is_listed(owner, settings):
    owner.save_record("workspace", {"logoUrl": upload_image(owner)}, id=owner.workspace_id)
    MediaStorage(settings.media_directory).delete_workspace_files(owner.workspace_id)
    assert read_rows(download_archive(owner), "missing-files.csv") == [{"File": "logo.jpg"}]


def test_archive_has_nothing_of_logins_or_of_other_workspaces(factory, other_owner):
    owner = factory.create_owner(apple_refresh_token="apple-secret")
    other_owner.create_job(issue="foreign text")
    archive = download_archive(owner)
    content = b"".join(map(archive.read, archive.namelist())).decode()
    for value in ("apple-secret", owner.user.id, other_owner.member_id, "foreign text"):
        assert str(value) not in content


def test_write_after_the_export_began_is_not_in_the_archive(owner, session_factory, settings):
    with session_factory() as snapshot:
        begin_snapshot(snapshot, owner.workspace_id)
        chunks = stream_archive(
            snapshot, MediaStorage(settings.media_directory), owner.workspace_id
        )
        owner.create_job()
        archive = zipfile.ZipFile(io.BytesIO(b"".join(chunks)))
    assert read_rows(archive, "customers.csv") == read_rows(archive, "jobs.csv") == []


def test_workspace_runs_one_export_at_a_time(owner, other_owner, session_factory):
    with session_factory() as snapshot:
        begin_snapshot(snapshot, owner.workspace_id)
        assert (send_export(owner).status_code, send_export(other_owner).status_code) == (429, 200)
    assert send_export(owner).status_code == 200


def test_exported_customers_import_unchanged(owner, other_owner):
    customers = [
        {"name": "=Ada", "phone": "+44 7700 900123", "address": "1 Elm St\nLeeds", "notes": "'=1"},
        {"name": "Total", "phone": "07700900124", "email": "b@x.example", "notes": "- dog\n- key"},
        {"name": "Zoë", "phone": "+1 555 0100 ext. 2", "address": "Zoë", "notes": "1234"},
    ]
    for fields in customers:
        owner.save_record("customer", fields)
    send_import(other_owner, download_archive(owner).read("customers.csv"))
    field_names = ("name", "phone", "email", "address", "notes")
    assert {tuple(map(row.get, field_names)) for row in other_owner.pull_records("customer")} == {
        tuple(map(fields.get, field_names)) for fields in customers
    }
