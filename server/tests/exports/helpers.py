import csv
import io
import zipfile
from uuid import uuid4

from PIL import Image

DELETED_AT = "2027-01-10T10:00:00.000Z"


def send_export(actor):
    return actor.client.get("/exports/workspace", headers=actor.headers)


def download_archive(actor):
    response = send_export(actor)
    assert response.status_code == 200, response.text
    return zipfile.ZipFile(io.BytesIO(response.content))


def read_rows(archive, path):
    return list(csv.DictReader(io.StringIO(archive.read(path).decode("utf-8-sig"), newline="")))


def upload_image(actor, image_format="JPEG"):
    buffer = io.BytesIO()
    Image.new("RGB", (8, 8), "teal").save(buffer, image_format)
    response = actor.client.post(
        "/photos",
        data={"id": str(uuid4())},
        files={"file": buffer.getvalue()},
        headers=actor.headers,
    )
    return response.json()["remoteUrl"]
