import pytest

from tests.factories.files import post_file


@pytest.mark.parametrize(
    ("file_name", "expected_name"),
    [("First%20aid.pdf", "First_aid.pdf"), ("r%C3%A9sum%C3%A9.pdf", "resume.pdf"), ("..%2F..%2Fa.pdf", "a.pdf")],
)
def test_upload_decodes_percent_encoded_file_name(create_client, create_user, file_name, expected_name):
    response = post_file(create_client(create_user()), file_name=file_name)

    assert response.json["name"] == expected_name
