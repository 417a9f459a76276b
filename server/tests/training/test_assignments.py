from datetime import date, timedelta

import pytest

from crewpin.core.database import db
from crewpin.training.jobs import send_training_reminders


@pytest.fixture
def trainee(create_user):
    return create_user()


@pytest.fixture
def client(create_client, trainee):
    return create_client(trainee)


@pytest.fixture
def quiz(create_training_module, create_training_assignment, trainee):
    """An assignment with four questions, of which three must be right."""
    return create_training_assignment(trainee, module=create_training_module(question_count=4, pass_mark=75))


def complete(client, assignment, **body):
    return client.post(f"/training-assignments/{assignment.id}/complete", json=body)


def test_trainee_gets_the_questions_without_their_answers(client, quiz):
    questions = client.get(f"/training-assignments/{quiz.id}").json["questions"]

    assert questions[0] == {"text": "Question 0", "options": ["A", "B", "C"]}


def test_score_at_the_pass_mark_completes_the_training(client, quiz):
    assignment = complete(client, quiz, answers=[0, 0, 0, 1]).json

    assert (assignment["status"], assignment["score"]) == ("completed", 75)


def test_score_below_the_pass_mark_leaves_the_training_assigned(client, quiz):
    assignment = complete(client, quiz, answers=[0, 0, 1, 1]).json

    assert (assignment["status"], assignment["score"], assignment["lastScore"]) == ("assigned", None, 50)


def test_failed_quiz_can_be_taken_again(client, quiz):
    complete(client, quiz, answers=[1, 1, 1, 1])

    assignment = complete(client, quiz, answers=[0, 0, 0, 0]).json

    assert (assignment["score"], assignment["attemptCount"]) == (100, 2)


def test_completed_training_keeps_its_score(client, quiz):
    complete(client, quiz, answers=[0, 0, 0, 1])

    assert (complete(client, quiz, answers=[0, 0, 0, 0]).status_code, quiz.score) == (409, 75)


def test_module_without_questions_is_completed_without_a_body(client, create_training_assignment, trainee):
    assignment = create_training_assignment(trainee)

    assert client.post(f"/training-assignments/{assignment.id}/complete").json["score"] == 100


@pytest.mark.parametrize("answers", [[], [0, 0, 0], [0, 0, 0, 0, 0], [0, 0, 0, 3], [0, 0, 0, -1]])
def test_answers_must_be_one_option_for_each_question(client, quiz, answers):
    assert (complete(client, quiz, answers=answers).json["code"], quiz.attempt_count) == ("invalid_answers", 0)


def test_trainee_cannot_send_a_score(client, quiz):
    assert "score" in complete(client, quiz, score=100).json["fields"]


def test_answers_to_questions_that_have_changed_are_not_scored(client, quiz, create_client, create_admin):
    new_questions = [{"text": "New", "options": ["A", "B"], "correctIndex": 1}] * 4
    create_client(create_admin()).patch(f"/training-modules/{quiz.module_id}", json={"questions": new_questions})

    assert complete(client, quiz, answers=[0, 0, 0, 0], moduleVersion=1).json["code"] == "training_questions_changed"


def test_admin_cannot_complete_the_training_of_someone_else(create_client, create_admin, quiz):
    assert complete(create_client(create_admin()), quiz, answers=[0, 0, 0, 0]).status_code == 404


def test_trainee_lists_their_own_training_with_the_earliest_open_one_first(
    client, create_training_assignment, create_user, trainee
):
    create_training_assignment(trainee, due_date=date(2027, 1, 1), score=100)
    create_training_assignment(trainee, due_date=date(2027, 3, 1))
    create_training_assignment(trainee, due_date=date(2027, 2, 28))
    create_training_assignment(create_user())

    items = client.get("/training-assignments").json["items"]

    assert [(item["dueDate"], item["isOverdue"]) for item in items] == [
        ("2027-02-28", True),
        ("2027-03-01", False),
        ("2027-01-01", False),
    ]


def test_summary_counts_own_training(client, create_training_assignment, create_user, trainee):
    create_training_assignment(trainee, score=100)
    create_training_assignment(trainee)
    create_training_assignment(create_user())

    assert client.get("/training-assignments/summary").json == {
        "assignedCount": 2,
        "completedCount": 1,
        "overdueCount": 0,
    }


@pytest.mark.parametrize(("day_count", "score", "expected_count"), [(4, None, 0), (3, None, 1), (3, 100, 0)])
def test_open_training_gets_one_reminder_three_days_before_it_is_due(
    create_training_assignment, trainee, clock, get_notifications, day_count, score, expected_count
):
    create_training_assignment(trainee, due_date=clock.now.date() + timedelta(days=day_count), score=score)

    for _ in range(2):
        send_training_reminders(clock.now)
    db.session.commit()

    assert len(get_notifications(trainee)) == expected_count
