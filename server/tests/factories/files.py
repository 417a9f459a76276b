import io
import shutil

import pytest
from PIL import Image

from crewpin.core.deferred import get_deferred_calls

PDF_CONTENT = b"%PDF-1.4\n1 0 obj\n<< /Type /Catalog >>\nendobj\ntrailer\n<< /Root 1 0 R >>\n%%EOF\n"


def encode_image(image_format="JPEG", *, image=None, **options):
    output = io.BytesIO()
    (image or Image.new("RGB", (40, 20), "blue")).save(output, image_format, **options)
    return output.getvalue()


def post_file(client, content=PDF_CONTENT, file_name="licence.pdf"):
    return client.post("/files", data={"file": (io.BytesIO(content), file_name)})


def upload_pdf(client):
    return post_file(client).json["id"]


def upload_photo(client):
    return post_file(client, encode_image(), "photo.jpg").json["id"]


@pytest.fixture
def list_stored_paths(app, config):
    """Empty the storage directory. The function lists what is in it once pending removals have run."""
    for path in config.file_storage_directory.iterdir():
        shutil.rmtree(path)

    def list_paths():
        get_deferred_calls().run_pending()
        return [path for path in config.file_storage_directory.rglob("*") if path.is_file()]

    return list_paths
