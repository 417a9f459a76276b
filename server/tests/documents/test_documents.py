import pytest

from tests.factories.files import upload_pdf


@pytest.fixture
def owner(create_user):
    return create_user()


@pytest.fixture
def client(create_client, owner):
    return create_client(owner)


def post_document(client, **values):
    return client.post("/documents", json={"type": "Passport", "fileRef": upload_pdf(client), **values})


@pytest.mark.parametrize(("expires_at", "expected_status"), [(None, None), ("2027-03-21", "expiring")])
def test_document_has_a_status_only_if_it_expires(client, expires_at, expected_status):
    response = post_document(client, expiresAt=expires_at)

    assert (response.status_code, response.json["status"]) == (201, expected_status)


def test_file_of_someone_else_is_refused(client, create_client, create_user):
    assert post_document(client, fileRef=upload_pdf(create_client(create_user()))).json["code"] == "invalid_file_ref"


def test_replacing_the_file_makes_the_previous_one_unreadable(client):
    document = post_document(client).json

    client.patch(f"/documents/{document['id']}", json={"fileRef": upload_pdf(client)})

    assert client.get(f"/files/{document['fileRef']}").status_code == 404


def test_expiry_can_be_removed(client):
    document = post_document(client, expiresAt="2027-03-21").json

    assert client.patch(f"/documents/{document['id']}", json={"expiresAt": None}).json["expiresAt"] is None


def test_reviewer_lists_the_documents_of_one_user(client, owner, create_client, create_admin):
    admin_client = create_client(create_admin())
    post_document(client)
    post_document(admin_client, type="Contract")

    assert [item["type"] for item in admin_client.get(f"/documents?userId={owner.id}").json["items"]] == ["Passport"]


@pytest.mark.parametrize("method", ["get", "patch", "delete"])
def test_document_of_someone_else_gets_404(client, create_client, create_manager, method):
    path = f"/documents/{post_document(client).json['id']}"

    assert getattr(create_client(create_manager()), method)(path).status_code == 404


def test_user_of_a_client_gets_no_documents_whatever_their_role(create_client, create_client_user):
    user = create_client_user(permissions=["documents.review"])

    assert create_client(user).get("/documents").status_code == 403


def test_repeated_request_returns_the_same_document(client):
    document = post_document(client).json

    assert post_document(client, fileRef=document["fileRef"]).json["id"] == document["id"]
