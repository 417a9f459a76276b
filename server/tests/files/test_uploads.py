import errno
import io
import struct
import zlib
from unittest.mock import patch

import pytest
from PIL import ExifTags, Image, PngImagePlugin
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session
from werkzeug.datastructures import FileStorage
from werkzeug.test import encode_multipart

from crewpin.core.limits import MAX_FILE_BYTES
from crewpin.files.models import StoredFile
from tests.factories.files import PDF_CONTENT, encode_image, post_file, upload_pdf
from tests.support.database import count_rows

DISK_FULL_ERROR = OSError(errno.ENOSPC, "No space left on device")


@pytest.fixture
def client(create_client, create_user):
    return create_client(create_user())


@pytest.fixture
def assert_nothing_stored(list_stored_paths):
    def check():
        assert (count_rows(StoredFile), list_stored_paths()) == (0, [])

    return check


def upload_and_download(client, content, file_name):
    return client.get(f"/files/{post_file(client, content, file_name).json['id']}")


def build_pdf(size_bytes):
    return b"%PDF-1.4\n".ljust(size_bytes - len(b"%%EOF")) + b"%%EOF"


def build_png_with_declared_size(width, height):
    content = encode_image("PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]


def test_pdf_comes_back_unchanged_as_a_private_attachment(client):
    response = upload_and_download(client, PDF_CONTENT, "licence.pdf")

    assert (response.data, response.mimetype) == (PDF_CONTENT, "application/pdf")
    assert response.headers["Content-Disposition"] == "attachment; filename=licence.pdf"
    assert "public" not in response.headers["Cache-Control"]


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_image_type_is_detected_from_the_content(client, image_format):
    response = post_file(client, encode_image(image_format), "IMG_0001.heic")

    assert (response.status_code, response.json["contentType"]) == (201, f"image/{image_format.lower()}")


@pytest.mark.parametrize(
    ("file_name", "expected_name"),
    [("../../my licence.pdf", "my_licence.pdf"), ("scan", "scan.pdf"), ("証明書", "file.pdf")],
)
def test_name_is_made_safe(client, file_name, expected_name):
    assert post_file(client, PDF_CONTENT, file_name).json["name"] == expected_name


def test_file_is_stored_under_its_id(client, list_stored_paths):
    file_id = upload_pdf(client)

    assert [path.name for path in list_stored_paths()] == [file_id.replace("-", "")]


def test_rotated_photo_with_gps_comes_back_upright_without_metadata(client):
    sideways_image = Image.new("RGB", (40, 20), "blue")
    sideways_image.paste("red", (0, 0, 20, 20))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 30.0, 27.0)}
    content = encode_image(image=sideways_image, exif=exif, comment="secret", xmp=b"<secret/>")

    stored_content = upload_and_download(client, content, "photo.jpg").data

    image = Image.open(io.BytesIO(stored_content))
    top_red, _, _ = image.getpixel((10, 5))
    assert (image.size, top_red > 200) == ((20, 40), True)
    assert (dict(image.getexif()), b"secret" in stored_content) == ({}, False)


def test_png_loses_its_text_chunks(client):
    metadata = PngImagePlugin.PngInfo()
    metadata.add_text("Location", "secret")

    assert b"secret" not in upload_and_download(client, encode_image("PNG", pnginfo=metadata), "scan.png").data


@pytest.mark.parametrize("mode", ["1", "L", "LA", "P", "RGBA", "I;16"])
def test_png_of_any_colour_mode_is_accepted(client, mode):
    assert post_file(client, encode_image("PNG", image=Image.new(mode, (2400, 8))), "scan.png").status_code == 201


@pytest.mark.parametrize(("size", "expected_size"), [((2000, 100), (2000, 100)), ((4000, 200), (2000, 100))])
def test_only_a_large_photo_is_scaled_down(client, size, expected_size):
    response = upload_and_download(client, encode_image(image=Image.new("RGB", size)), "photo.jpg")

    assert Image.open(io.BytesIO(response.data)).size == expected_size


def test_file_of_exactly_10_mib_is_accepted(client):
    assert post_file(client, build_pdf(MAX_FILE_BYTES)).status_code == 201


@pytest.mark.parametrize("excess_bytes", [1, 1_000_000])
def test_larger_file_gets_413_that_names_the_limit(client, assert_nothing_stored, excess_bytes):
    response = post_file(client, build_pdf(MAX_FILE_BYTES + excess_bytes))

    assert (response.status_code, response.json["message"]) == (413, "A file can be at most 10 MB.")
    assert_nothing_stored()


def test_image_of_more_than_100_megapixels_is_refused_from_its_header(client):
    response = post_file(client, build_png_with_declared_size(10_001, 10_000), "scan.png")

    assert (response.status_code, response.json["code"]) == (413, "image_too_large")


@pytest.mark.parametrize(
    ("content", "file_name", "expected_code"),
    [
        pytest.param(b"Just some notes", "photo.jpg", "unsupported_file_type", id="text"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", "logo.svg", "unsupported_file_type", id="svg"),
        pytest.param(encode_image("GIF"), "photo.gif", "unsupported_file_type", id="gif"),
        pytest.param(PDF_CONTENT, "photo.jpg", "mislabelled_file", id="pdf named as a photo"),
        pytest.param(encode_image(), "licence.pdf", "mislabelled_file", id="photo named as a pdf"),
        pytest.param(encode_image()[:-20], "photo.jpg", "corrupt_file", id="truncated jpeg"),
        pytest.param(encode_image("PNG")[:50], "scan.png", "corrupt_file", id="truncated png"),
        pytest.param(PDF_CONTENT[:30], "licence.pdf", "corrupt_file", id="truncated pdf"),
        pytest.param(b"", "licence.pdf", "corrupt_file", id="empty"),
    ],
)
def test_unusable_file_gets_415(client, assert_nothing_stored, content, file_name, expected_code):
    response = post_file(client, content, file_name)

    assert (response.status_code, response.json["code"]) == (415, expected_code)
    assert_nothing_stored()


def test_request_without_a_file_names_the_field(client):
    assert "file" in client.post("/files", data={}).json["fields"]


def test_interrupted_upload_stores_nothing(client, assert_nothing_stored):
    boundary, body = encode_multipart({"file": FileStorage(io.BytesIO(build_pdf(1_000_000)), "licence.pdf")})

    response = client.post(
        "/files",
        data=body[: len(body) // 2],
        content_type=f"multipart/form-data; boundary={boundary}",
        environ_overrides={"CONTENT_LENGTH": str(len(body))},
    )

    assert response.status_code == 400
    assert_nothing_stored()


@pytest.mark.parametrize("failing_function", ["tempfile.SpooledTemporaryFile.write", "os.fsync", "pathlib.Path.rename"])
def test_full_disk_gets_507_and_stores_nothing(client, assert_nothing_stored, failing_function):
    with patch(failing_function, side_effect=DISK_FULL_ERROR):
        response = post_file(client)

    assert (response.status_code, response.json["code"]) == (507, "storage_full")
    assert_nothing_stored()


def test_failed_commit_leaves_no_file(client, assert_nothing_stored):
    with patch.object(Session, "commit", side_effect=OperationalError("COMMIT", None, Exception("connection lost"))):
        response = post_file(client)

    assert response.status_code == 503
    assert_nothing_stored()


def test_unreferenced_uploads_are_limited(client, monkeypatch):
    monkeypatch.setattr("crewpin.files.uploads.MAX_UNREFERENCED_FILE_COUNT", 2)

    assert [post_file(client).status_code for _ in range(3)] == [201, 201, 429]
