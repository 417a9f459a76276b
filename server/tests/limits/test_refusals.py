"""Input past a limit is refused by real workers within the CPU and memory caps of the send_request fixture."""

import json

import pytest

from crewpin.core.limits import MEBIBYTE
from tests.limits import bombs

JSON_TYPE = "application/json"


def assert_refusal(response, status, limit_text):
    assert (response.status_code, limit_text in response.json()["message"]) == (status, True), response.text[:300]


def upload_import(send_request, content):
    return send_request("POST", "/user-imports", files={"file": ("people", content)})


def test_file_over_10_mib(send_request):
    response = send_request("POST", "/files", files={"file": ("scan.pdf", b"%PDF-" + bytes(10 * MEBIBYTE))})

    assert_refusal(response, 413, "10 MB")


def test_json_body_without_a_declared_length(send_request):
    chunks = iter([b'{"email": "', b"a" * MEBIBYTE, b'"}'])

    assert_refusal(send_request("POST", "/auth/login", data=chunks, content_type=JSON_TYPE), 413, "1 MB")


def test_deeply_nested_json(send_request):
    body = "[" * 400_000 + "]" * 400_000

    assert_refusal(send_request("POST", "/auth/login", data=body, content_type=JSON_TYPE), 400, "JSON")


def test_many_unknown_fields_get_a_short_answer(send_request):
    response = send_request("POST", "/auth/login", json=dict.fromkeys(range(80_000), 0))

    assert (response.status_code, len(response.json()["fields"])) == (422, 100)


@pytest.mark.parametrize(
    ("path", "field_name", "limit_text"),
    [
        ("/travel-points", "points", "500"),
        ("/timesheet-queue/approve", "timesheets", "5000"),
        ("/events", "lines", "200"),
        ("/roles", "permissions", "1000"),
    ],
)
def test_list_that_fills_the_body_is_refused_by_its_length(send_request, path, field_name, limit_text):
    body = json.dumps({field_name: [{}] * 340_000}, separators=(",", ":"))

    response = send_request("POST", path, data=body, content_type=JSON_TYPE)

    assert limit_text in response.json()["fields"][field_name]


def test_page_over_200_items(send_request):
    assert_refusal(send_request("GET", "/users?limit=201"), 422, "200")


def test_event_with_a_million_shifts(send_request, create_venue, create_organization):
    times = {"start": "2027-03-08T09:00", "end": "2027-03-08T15:00"}
    owners = {"orgId": str(create_organization().id), "venueId": str(create_venue().id), "managerIds": []}
    lines = [{"role": "Steward", "rateCents": 1500, "shiftCount": 5000, **times}] * 200

    response = send_request("POST", "/events", json={"name": "Festival", "lines": lines, **owners, **times})

    assert_refusal(response, 422, "5,000")


@pytest.mark.parametrize(
    "build_image",
    [
        pytest.param(lambda: bombs.build_blank_png(20_000, 20_000), id="png"),
        pytest.param(lambda: bombs.build_jpeg_declaring(65_000), id="jpeg"),
        pytest.param(lambda: bombs.build_webp_declaring(16_383), id="webp"),
    ],
)
def test_image_bomb(send_request, build_image):
    response = send_request("POST", "/files", files={"file": ("photo", build_image())})

    assert_refusal(response, 413, "100 megapixels")


def test_image_with_an_edge_over_a_million_pixels(send_request):
    response = send_request("POST", "/files", files={"file": ("photo", bombs.build_blank_png(1, 20_000_000))})

    assert_refusal(response, 413, "1,000,000 pixels")


def test_png_text_bomb(send_request):
    response = send_request("POST", "/files", files={"file": ("photo", bombs.build_png_with_text(200 * MEBIBYTE))})

    assert_refusal(response, 415, "damaged")


def test_import_over_20000_rows(send_request):
    content = b"Name,Email\n" + b"Ada Berg,ada@example.com\n" * 400_000

    assert_refusal(upload_import(send_request, content), 413, "20,000")


def test_workbook_over_50_mib_unpacked(send_request):
    content = bombs.build_workbook_with_insertion(
        bombs.SHEET_PATH, before=b"</sheetData>", content=b" " * 51 * MEBIBYTE
    )

    assert_refusal(upload_import(send_request, content), 413, "50 MB")


def test_workbook_that_understates_its_size(send_request):
    content = bombs.build_workbook_with_insertion(
        bombs.STYLES_PATH, before=b"</styleSheet>", content=b" " * 200 * MEBIBYTE
    )

    assert_refusal(upload_import(send_request, bombs.understate_member_size(content, bombs.STYLES_PATH)), 422, "read")


@pytest.mark.parametrize(
    ("path", "before", "element"),
    [
        pytest.param(bombs.SHEET_PATH, b"</row>", b"<c/>", id="cells in one row"),
        pytest.param(bombs.STYLES_PATH, b"</cellXfs>", b"<xf/>", id="styles"),
    ],
)
def test_workbook_with_millions_of_elements_within_50_mib(send_request, path, before, element):
    content = bombs.build_workbook_with_insertion(path, before=before, content=element * 9_000_000)

    assert_refusal(upload_import(send_request, content), 413, "at most")


def test_workbook_with_nested_xml_entities(send_request):
    entities = "".join(f'<!ENTITY e{level + 1} "{f"&e{level};" * 10}">' for level in range(10))
    doctype = f'<!DOCTYPE worksheet [<!ENTITY e0 "text">{entities}]>'.encode()
    content = bombs.build_workbook_with_insertion(bombs.SHEET_PATH, before=b"<worksheet", content=doctype)

    assert_refusal(upload_import(send_request, content), 422, "read")
