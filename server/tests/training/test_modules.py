from datetime import date

import pytest

from crewpin.training.models import TrainingAssignment, TrainingModule
from tests.support.database import count_rows, load_all

MODULE = {"title": "Allergens", "contentUrl": "https://example.com/allergens"}
QUESTION = {"text": "Which is an allergen?", "options": ["Rice", "Celery"], "correctIndex": 1}


@pytest.fixture
def client(create_client, create_user):
    return create_client(create_user(permissions=["training.manage"]))


@pytest.fixture
def assign(client, create_training_module):
    module = create_training_module()
    return lambda **targets: client.post(
        f"/training-modules/{module.id}/assign", json={"dueDate": "2027-03-10", **targets}
    )


def list_trainee_ids():
    return {assignment.user_id for assignment in load_all(TrainingAssignment)}


def test_editor_gets_the_questions_back_with_their_answers(client):
    response = client.post("/training-modules", json={**MODULE, "questions": [QUESTION], "passMark": 50})

    assert (response.status_code, response.json["questions"], response.json["passMark"]) == (201, [QUESTION], 50)


@pytest.mark.parametrize("url", ["http://example.com", "javascript:alert(1)", "file:///notes.html", "example.com"])
def test_content_url_must_be_https(client, url):
    assert "contentUrl" in client.post("/training-modules", json={**MODULE, "contentUrl": url}).json["fields"]


@pytest.mark.parametrize("correct_index", [-1, 2])
def test_correct_answer_must_be_one_of_the_options(client, correct_index):
    response = client.post(
        "/training-modules", json={**MODULE, "questions": [{**QUESTION, "correctIndex": correct_index}]}
    )

    assert list(response.json["fields"]) == ["questions.0.correctIndex"]


def test_staff_cannot_read_a_module_with_its_answers(create_client, create_user, create_training_module):
    assert create_client(create_user()).get(f"/training-modules/{create_training_module().id}").status_code == 403


def test_progress_counts_active_users(client, create_training_module, create_training_assignment, create_user):
    module = create_training_module()
    create_training_assignment(create_user(), module=module, score=100, due_date=date(2027, 2, 1))
    create_training_assignment(create_user(), module=module, due_date=date(2027, 2, 28))
    create_training_assignment(create_user(), module=module, due_date=date(2027, 3, 1))
    create_training_assignment(create_user(status="deactivated"), module=module)

    (item,) = client.get("/training-modules").json["items"]

    assert (item["assignedCount"], item["completedCount"], item["overdueCount"]) == (3, 1, 1)


def test_assigning_to_a_restricted_position_reaches_its_members(assign, create_position, create_user):
    member = create_user()
    create_user()

    assign(positionIds=[create_position(members=[member]).id])

    assert list_trainee_ids() == {member.id}


def test_assigning_to_an_open_position_reaches_every_active_worker(
    assign, create_position, create_user, create_client_user
):
    worker = create_user()
    create_user(status="deactivated")
    create_client_user()

    assign(positionIds=[create_position().id])

    assert list_trainee_ids() == {worker.id}


def test_assigning_again_skips_those_who_have_the_module(assign, create_user, get_notifications):
    user = create_user()
    assign(userIds=[user.id])

    response = assign(userIds=[user.id, create_user().id])

    assert (response.json["createdCount"], len(get_notifications(user))) == (1, 1)


def test_assigning_to_nobody_is_refused(assign):
    assert assign().status_code == 422


def test_assignment_can_be_created_from_a_title_and_a_url(client, create_user):
    body = {"moduleTitle": "Allergens", "contentUrl": MODULE["contentUrl"], "dueDate": "2027-03-10"}

    responses = [client.post("/training-assignments", json={**body, "userId": create_user().id}) for _ in range(2)]

    assert [(each.status_code, each.json["status"], each.json["score"]) for each in responses] == [
        (201, "assigned", None)
    ] * 2
    assert count_rows(TrainingModule) == 1


def test_assignment_for_a_deactivated_user_is_refused(client, create_user):
    body = {"moduleTitle": "Allergens", "contentUrl": MODULE["contentUrl"], "dueDate": "2027-03-10"}

    response = client.post("/training-assignments", json={**body, "userId": create_user(status="deactivated").id})

    assert (response.json["code"], count_rows(TrainingModule)) == ("invalid_trainee", 0)


@pytest.mark.parametrize(("score", "expected_status_code"), [(None, 204), (100, 409)])
def test_module_can_be_deleted_until_someone_completes_it(
    client, create_training_assignment, create_user, score, expected_status_code
):
    module_id = create_training_assignment(create_user(), score=score).module_id

    assert client.delete(f"/training-modules/{module_id}").status_code == expected_status_code


@pytest.mark.parametrize(("score", "expected_status_code"), [(None, 204), (100, 409)])
def test_only_an_open_assignment_can_be_removed(
    client, create_training_assignment, create_user, score, expected_status_code
):
    assignment = create_training_assignment(create_user(), score=score)

    assert client.delete(f"/training-assignments/{assignment.id}").status_code == expected_status_code


def test_due_date_can_be_moved(client, create_training_assignment, create_user):
    path = f"/training-assignments/{create_training_assignment(create_user()).id}"

    assert client.patch(path, json={"dueDate": "2027-04-01"}).json["dueDate"] == "2027-04-01"


def test_progress_lists_people_with_one_due_date_by_name(
    client, create_user, create_training_module, create_training_assignment
):
    module = create_training_module()
    for name in ["Omar Aziz", "Ada Novak", "Maya Rossi", "Leo Okafor"]:
        create_training_assignment(create_user(name=name), module=module)

    items = client.get("/training-assignments", query_string={"moduleId": str(module.id)}).json["items"]

    assert [item["userName"] for item in items] == ["Ada Novak", "Leo Okafor", "Maya Rossi", "Omar Aziz"]
