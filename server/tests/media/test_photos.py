import shutil
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image, PngImagePlugin

from tests.support.records import encode_test_image, get_error, send_upload, upload_image

SECRET = "private-location"


def download_content(actor, url):
    response = actor.client.get(url, headers=actor.headers)
    assert response.status_code == 200
    return response.content


def download_image(actor, url):
    return Image.open(BytesIO(download_content(actor, url)))


def test_colleague_downloads_an_upload_from_the_url_of_its_id(owner, member):
    id = uuid4()

    assert upload_image(owner, id=id) == f"/photos/{id}"
    assert download_image(member, f"/photos/{id}").size == (40, 30)


def test_rotated_photo_is_stored_upright_within_2000_pixels(owner):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    url = upload_image(owner, encode_test_image(Image.new("RGB", (4000, 3000)), exif=exif))

    assert download_image(owner, url).size == (1500, 2000)


def test_photo_with_a_damaged_exif_tag_is_stored_upright(owner):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera"
    make_tag = b"\x01\x0f"
    as_text, as_float = b"\x00\x02\x00\x00\x00\x07", b"\x00\x0b\x00\x00\x00\x01"
    damaged_exif = exif.tobytes().replace(make_tag + as_text, make_tag + as_float)

    url = upload_image(owner, encode_test_image(exif=damaged_exif))

    assert download_image(owner, url).size == (30, 40)


def test_thumbnail_fits_400_pixels(owner):
    url = upload_image(owner, encode_test_image(Image.new("RGB", (2000, 1500))))

    assert download_image(owner, f"{url}?variant=thumbnail").size == (400, 300)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
@pytest.mark.parametrize("variant", ["full", "thumbnail"])
def test_metadata_is_stripped(owner, image_format, variant):
    exif = Image.Exif()
    exif[ExifTags.Base.ImageDescription] = SECRET
    png_info = PngImagePlugin.PngInfo()
    png_info.add_text("Location", SECRET)
    content = encode_test_image(
        None, image_format, exif=exif, comment=SECRET, xmp=SECRET.encode(), pnginfo=png_info
    )

    stored = download_content(owner, f"{upload_image(owner, content)}?variant={variant}")

    assert SECRET.encode() in content
    assert SECRET.encode() not in stored


@pytest.mark.parametrize(("mode", "options"), [("RGBA", {}), ("P", {"transparency": 0})])
def test_png_keeps_its_transparency(owner, mode, options):
    url = upload_image(owner, encode_test_image(Image.new(mode, (8, 8)), "PNG", **options))

    assert download_image(owner, url).getpixel((0, 0))[3] == 0


def test_16_bit_png_keeps_its_brightness(owner):
    url = upload_image(owner, encode_test_image(Image.new("I;16", (8, 8), 0x8000), "PNG"))

    assert download_image(owner, url).getpixel((0, 0)) == (128, 128, 128)


def test_repeated_id_keeps_the_first_file(owner, member):
    id = uuid4()
    upload_image(owner, id=id)

    url = upload_image(member, encode_test_image(Image.new("RGB", (8, 8))), id=id)

    assert download_image(owner, url).size == (40, 30)


def test_concurrent_uploads_of_one_id_store_one_image(owner, settings):
    id = uuid4()

    with ThreadPoolExecutor(6) as executor:
        list(executor.map(lambda _: upload_image(owner, id=id), range(6)))

    file_names = {path.name for path in settings.media_directory.glob("*/*")}
    assert file_names == {f"{id}.full", f"{id}.thumbnail"}


def test_upload_replaces_files_that_a_restored_directory_lacks(owner, settings):
    id = uuid4()
    upload_image(owner, id=id)
    shutil.rmtree(settings.media_directory)

    assert download_image(owner, upload_image(owner, id=id)).size == (40, 30)


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<svg onload='alert(1)'/>",
        encode_test_image(image_format="GIF"),
        encode_test_image(Image.effect_noise((200, 200), 50))[:5000],
    ],
    ids=["empty", "svg", "gif", "truncated"],
)
def test_file_that_is_not_a_complete_jpeg_or_png_is_refused(owner, content):
    assert get_error(send_upload(owner, content).json()) == ("invalid_image", "file")


def test_image_over_50_megapixels_is_refused_from_its_header(owner):
    header = encode_test_image(Image.new("1", (8000, 6251)), "PNG")[:100]

    assert get_error(send_upload(owner, header).json()) == ("image_too_large", "file")


def test_record_cannot_name_a_file_that_was_not_uploaded(owner):
    fields = {"jobId": owner.create_job(), "remoteUrl": f"/photos/{uuid4()}"}

    assert get_error(owner.push_change("photo", fields)) == ("media_not_found", "remoteUrl")
