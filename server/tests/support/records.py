"""Valid field values for each entity, and helpers for reading results."""

from io import BytesIO
from uuid import uuid4

from PIL import Image

DELETE = {"deletedAt": "2027-01-20T12:00:00.000Z"}
RESTORE = {"deletedAt": None}


def get_error(body):
    """Return the code and the field of a change result or an error response."""
    return body.get("errorCode"), body.get("field")


def encode_test_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (40, 30), "red")).save(output, image_format, **options)
    return output.getvalue()


def send_upload(actor, content=None, *, id=None):
    file = ("photo.jpg", encode_test_image() if content is None else content, "image/jpeg")
    return actor.client.post(
        "/photos", data={"id": str(id or uuid4())}, files={"file": file}, headers=actor.headers
    )


def upload_image(actor, content=None, **options):
    response = send_upload(actor, content, **options)
    assert response.status_code == 200, response.text
    return response.json()["remoteUrl"]


def format_instant(time):
    return f"2027-01-15T{time}:00.000Z"


def build_time_entry_fields(actor, job_id, start="09:00", end="11:30"):
    return {
        "jobId": job_id,
        "memberId": str(actor.member_id),
        "date": "2027-01-15",
        "start": format_instant(start),
        "end": end and format_instant(end),
    }


def build_creation_fields(owner):
    """Create the parents that records need, and return every creatable entity's full fields."""
    job_id = owner.create_job()
    job = owner.pull_record("job", job_id)
    member_id = str(owner.member_id)
    vehicle = {"name": "Van", "plate": "AB 123", "odometerUnit": "km", "archived": False}
    media_url = upload_image(owner)
    return {
        "member": {"name": "Jo", "email": "jo@example.com", "hourlyRate": "40.50", "active": True},
        "status": {"name": "Quoted", "order": -5, "isClosed": True},
        "customer": {
            "name": "热水器 Клиент",
            "phone": "555 0100",
            "email": "ada@example.com",
            "address": "1 Main St\nTown",
            "notes": 'flow <3 l/min & 1/2" valve \\ 🔧',
        },
        "job": {
            "customerId": job["customerId"],
            "statusId": job["statusId"],
            "assigneeId": member_id,
            "address": "1 Main St",
            "itemDetails": "Heater",
            "issue": "'); DROP TABLE jobs; -- :since %s",
            "deadline": "2027-03-10",
            "trackingNumber": "1Z999",
            "notes": "Pinned",
            "signatureUrl": media_url,
            "signedAt": "2027-01-15T12:00:00.123Z",
        },
        "task": {"jobId": job_id, "title": "Drain", "order": 1000, "done": True},
        "materialLine": {
            "jobId": job_id,
            "name": "Pipe",
            "quantity": "0.001",
            "unit": "m",
            "unitPrice": "999999999.9999",
        },
        "timeEntry": build_time_entry_fields(owner, job_id) | {"note": "Repair"},
        "vehicle": vehicle,
        "trip": {
            "jobId": job_id,
            "vehicleId": owner.save_record("vehicle", vehicle),
            "memberId": member_id,
            "startOdometer": "1200",
            "endOdometer": "1212.5",
            "unit": "km",
            "startAt": format_instant("08:00"),
            "endAt": format_instant("08:30"),
        },
        "photo": {"jobId": job_id, "remoteUrl": media_url},
        "note": {"jobId": job_id, "text": "Bring a ladder"},
    }


def create_all_records(owner):
    """Return, for each of the 13 entities, the id of a record and the fields that it was given."""
    records = {
        entity: (owner.save_record(entity, fields), fields)
        for entity, fields in build_creation_fields(owner).items()
    }
    label_id = owner.pull_records("label")[0]["id"]
    records["label"] = (label_id, {"text": "Client", "pluralText": "Clients"})
    workspace = {"name": "Renamed", "currency": "EUR", "logoUrl": records["photo"][1]["remoteUrl"]}
    records["workspace"] = (str(owner.workspace_id), workspace)
    for entity in ("label", "workspace"):
        owner.save_record(entity, records[entity][1], id=records[entity][0])
    return records


def read_state(actor):
    """Return everything that `actor` can pull, for comparison before and after a request."""
    body = actor.send_pull().json()
    return body["latestVersion"], {
        entity: sorted(rows, key=lambda row: row["id"]) for entity, rows in body["changes"].items()
    }
