import pytest


@pytest.fixture
def module(create_training_module):
    return create_training_module()


@pytest.fixture
def list_names(create_client, create_user, module):
    client = create_client(create_user(permissions=["training.manage"]))

    def list_candidate_names(search=""):
        response = client.get(f"/training-modules/{module.id}/candidates", query_string={"q": search})
        return [candidate["name"] for candidate in response.json["items"]]

    return list_candidate_names


def test_candidates_exclude_those_who_have_the_module(list_names, module, create_user, create_training_assignment):
    create_training_assignment(create_user(name="Ada Novak"), module=module)
    create_training_assignment(create_user(name="Leo Okafor"))

    assert list_names() == ["Leo Okafor"]


def test_candidates_exclude_those_who_cannot_open_training(list_names, create_user):
    create_user(permissions=["shifts.view"])

    assert list_names() == []


def test_candidate_search_ignores_case_and_accents(list_names, create_user):
    create_user(name="Zoë Müller")
    create_user(name="Leo Okafor")

    assert list_names("zoe") == ["Zoë Müller"]


def test_staff_cannot_list_candidates(create_client, create_user, module):
    assert create_client(create_user()).get(f"/training-modules/{module.id}/candidates").status_code == 403
