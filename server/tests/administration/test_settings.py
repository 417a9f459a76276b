import pytest

SETTINGS = {"name": "Harbour", "timeZone": "Europe/London", "currency": "GBP", "phoneRegion": "GB"}


def test_settings_are_saved(admin_client):
    admin_client.patch("/settings", json=SETTINGS)

    assert admin_client.get("/settings").json == SETTINGS


def test_phone_region_decides_how_local_numbers_are_read(admin_client):
    admin_client.patch("/settings", json={"phoneRegion": "GB"})

    assert admin_client.patch("/me", json={"phone": "07700 900123"}).json["phone"] == "+447700900123"


@pytest.mark.parametrize(
    ("name", "value"),
    [("timeZone", "London"), ("timeZone", "../etc"), ("currency", "ABC"), ("currency", "JPY"), ("phoneRegion", "UK")],
)
def test_invalid_setting_is_named(admin_client, name, value):
    assert list(admin_client.patch("/settings", json={name: value}).json["fields"]) == [name]


def test_only_changed_settings_are_audited(admin_client):
    admin_client.patch("/settings", json={"name": "Test Agency", "currency": "EUR"})

    (entry,) = admin_client.get("/audit-entries").json["items"]

    assert entry["changes"] == [{"field": "currency", "old": "USD", "new": "EUR"}]


def test_options_name_the_supported_currencies(admin_client):
    names = {each["code"]: each["name"] for each in admin_client.get("/settings/options").json["currencies"]}

    assert (names["GBP"], names.get("JPY")) == ("British Pound", None)
