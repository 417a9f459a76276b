import pytest


def test_client_is_created(admin_client):
    response = admin_client.post("/organizations", json={"name": "Northbank FC", "type": "client"})

    assert (response.status_code, response.json["type"], response.json["userCount"]) == (201, "client", 0)


def test_second_agency_is_refused(admin_client):
    assert admin_client.post("/organizations", json={"name": "Rival", "type": "agency"}).status_code == 422


def test_organization_names_are_unique_without_case(admin_client):
    assert admin_client.post("/organizations", json={"name": "test agency"}).json["code"] == "organization_name_taken"


def test_client_is_renamed(admin_client, create_organization):
    assert (
        admin_client.patch(f"/organizations/{create_organization().id}", json={"name": "Quay"}).json["name"] == "Quay"
    )


def test_agency_is_not_renamed_as_a_client(admin_client, agency):
    assert admin_client.patch(f"/organizations/{agency.org_id}", json={"name": "Quay"}).status_code == 404


@pytest.mark.parametrize("query", ["type=client", "q=cafe"])
def test_organizations_are_filtered(admin_client, create_organization, query):
    create_organization(name="Café Royal")

    assert [each["name"] for each in admin_client.get(f"/organizations?{query}").json["items"]] == ["Café Royal"]
