"""Demo uploads, drawn in code."""

import io
from datetime import datetime
from uuid import UUID

from PIL import Image, ImageDraw, ImageFont

from crewpin.core.database import db
from crewpin.core.dependencies import get_config
from crewpin.files.storage import finalize_file
from crewpin.files.uploads import store_upload
from crewpin.users.models import User
from dev.processes import SERVER_DIRECTORY

FONT_DIRECTORY = SERVER_DIRECTORY / "crewpin/payroll/fonts"
REGULAR_FONT = "Inter-Regular"
BOLD_FONT = "Inter-SemiBold"


def add_file(owner: User, file_name: str, content: bytes, *, now: datetime) -> UUID:
    """Store a file that has one reference."""
    stored_file = store_upload(io.BytesIO(content), file_name=file_name, owner_id=owner.id, now=now)
    stored_file.reference_count = 1
    db.session.flush()
    finalize_file(get_config().file_storage_directory, stored_file.id)
    return stored_file.id


def draw_certificate_pdf(title: str, holder_name: str) -> bytes:
    image = Image.new("RGB", (1190, 1684), "#FFFFFF")
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((80, 80, 1110, 1604), 24, outline="#111827", width=2)
    for text, size, y in [(title, 52, 560), (holder_name, 36, 660), ("Sample document", 22, 740)]:
        draw.text((595, y), text, fill="#111827", font=_load_font(REGULAR_FONT, size), anchor="ms")
    output = io.BytesIO()
    image.save(output, "PDF", resolution=144)
    return output.getvalue()


def draw_card_photo(title: str, holder_name: str, detail: str) -> bytes:
    image = Image.new("RGB", (1000, 680), "#D6D3D1")
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((60, 60, 940, 620), 32, fill="#FFFFFF")
    draw.rounded_rectangle((60, 60, 940, 200), 32, fill="#1E3A8A", corners=(True, True, False, False))
    draw.rounded_rectangle((110, 260, 340, 560), 16, fill="#E0E7FF")
    draw.ellipse((170, 310, 280, 420), fill="#818CF8")
    draw.pieslice((130, 440, 320, 680), 180, 360, fill="#818CF8")
    draw.text((110, 100), title, fill="#FFFFFF", font=_load_font(BOLD_FONT, 52))
    draw.text((390, 290), holder_name, fill="#111827", font=_load_font(BOLD_FONT, 46))
    draw.text((390, 370), detail, fill="#374151", font=_load_font(REGULAR_FONT, 32))
    draw.text((390, 510), "Sample document", fill="#6B7280", font=_load_font(REGULAR_FONT, 26))
    return _encode_jpeg(image)


def draw_wet_floor_photo() -> bytes:
    image = Image.new("RGB", (1000, 750), "#A8A29E")
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 0, 1000, 320), fill="#44403C")
    draw.ellipse((380, 520, 920, 690), fill="#93C5FD")
    draw.polygon([(230, 200), (370, 200), (440, 620), (160, 620)], fill="#FACC15")
    draw.text((300, 420), "WET\nFLOOR", fill="#111827", font=_load_font(BOLD_FONT, 52), anchor="mm", align="center")
    return _encode_jpeg(image)


def _load_font(name: str, size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(FONT_DIRECTORY / f"{name}.ttf", size)


def _encode_jpeg(image: Image.Image) -> bytes:
    output = io.BytesIO()
    image.save(output, "JPEG", quality=90)
    return output.getvalue()
