import fcntl
import io
from concurrent.futures import ThreadPoolExecutor, wait

import pytest
from PIL import ExifTags, Image, ImageChops

from crewpin.files.images import reencode_image
from tests.factories.files import encode_image
from tests.support.waiting import TIMEOUT_S


@pytest.fixture
def lock_path(tmp_path):
    return tmp_path / "images.lock"


@pytest.fixture
def reencode(lock_path):
    def run(image, image_format="PNG", **options):
        stream = io.BytesIO(encode_image(image_format, image=image, **options))
        return Image.open(io.BytesIO(reencode_image(stream, image_format=image_format, lock_path=lock_path)))

    return run


@pytest.mark.parametrize(("size", "expected_size"), [((5000, 1), (2000, 1)), ((1, 5000), (1, 2000))])
def test_thin_image_keeps_one_pixel(reencode, size, expected_size):
    assert reencode(Image.new("RGB", size)).size == expected_size


def test_16_bit_grey_keeps_its_brightness(reencode):
    assert reencode(Image.new("I;16", (8, 8), 0x4000)).getpixel((0, 0)) == (0x40, 0x40, 0x40)


def test_16_bit_grey_with_a_transparent_value_is_accepted(reencode):
    assert reencode(Image.new("I;16", (8, 8), 0x4000), transparency=0xFFFF).getpixel((0, 0)) == (0x40, 0x40, 0x40, 255)


def test_palette_image_keeps_its_transparency(reencode):
    assert reencode(Image.new("P", (4000, 8)), transparency=0).getchannel("A").getextrema() == (0, 0)


def test_thin_line_of_a_black_and_white_scan_stays_visible(reencode):
    scan = Image.new("1", (8000, 40), "white")
    scan.paste("black", (0, 0, 1, 40))

    assert reencode(scan).getpixel((0, 0)) == (191, 191, 191)


def test_tiles_leave_no_seams(reencode):
    image = Image.effect_noise((6000, 1101), sigma=64).convert("RGB")

    assert ImageChops.difference(reencode(image, compress_level=0), image.reduce(3)).getbbox() is None


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_scaled_image_is_turned_upright(reencode, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = reencode(Image.new("RGB", (5000, 50)), image_format, exif=exif)

    assert (image.size, dict(image.getexif())) == ((20, 2000), {})


def test_large_image_waits_for_the_shared_lock(reencode, lock_path, monkeypatch):
    monkeypatch.setattr("crewpin.files.images.LARGE_IMAGE_PIXELS", 63)

    with ThreadPoolExecutor() as executor, lock_path.open("a") as lock_file:
        fcntl.flock(lock_file, fcntl.LOCK_EX)
        result = executor.submit(reencode, Image.new("RGB", (8, 8)))
        assert not wait([result], timeout=0.2).done
        fcntl.flock(lock_file, fcntl.LOCK_UN)

        assert result.result(TIMEOUT_S).size == (8, 8)
