from io import BytesIO
from uuid import uuid4

from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image

from tests.support.properties import seeded_settings
from tests.support.records import encode_test_image, send_upload


def encode_sample(mode, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSAltitude] = 12.5
    image = Image.linear_gradient("L").resize((24, 16)).convert(mode)
    return encode_test_image(image, image_format, exif=exif)


SAMPLES = [
    *(encode_sample(mode, "JPEG") for mode in ("RGB", "L", "CMYK")),
    *(encode_sample(mode, "PNG") for mode in ("RGBA", "LA", "P", "1")),
]


@st.composite
def draw_damaged_image(draw):
    content = bytearray(SAMPLES[draw(st.integers(0, len(SAMPLES) - 1))])
    # Headers and metadata are in the first 200 bytes.
    indexes = st.integers(0, min(200, len(content) - 1)) | st.integers(0, len(content) - 1)
    for index, value in draw(st.lists(st.tuples(indexes, st.integers(0, 255)), max_size=3)):
        content[index] = value
    return bytes(content[: draw(st.none() | indexes)])


@seeded_settings
@given(content=draw_damaged_image())
def test_upload_stores_a_readable_image_or_nothing(owner, settings, content):
    id = uuid4()

    response = send_upload(owner, content, id=id)

    download = owner.client.get(f"/photos/{id}", headers=owner.headers)
    if response.status_code == 200:
        Image.open(BytesIO(download.content)).load()
    else:
        assert response.status_code in (413, 422)
        assert download.status_code == 404
        assert list(settings.media_directory.glob(f"*/{id}*")) == []
