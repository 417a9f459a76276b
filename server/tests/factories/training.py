from datetime import date

import pytest

from crewpin.training.models import TrainingAssignment, TrainingModule
from tests.support.database import save


@pytest.fixture
def create_training_module(agency):
    """Create a module whose questions have three options each. The first option is always the correct one."""

    def create(*, question_count=0, **values):
        questions = [
            {"text": f"Question {index}", "options": ["A", "B", "C"], "correct_index": 0}
            for index in range(question_count)
        ]
        defaults = {"title": "Fire safety", "content_url": "https://example.com/fire", "questions": questions}
        return save(TrainingModule(**{**defaults, **values}))

    return create


@pytest.fixture
def create_training_assignment(create_training_module):
    """Create an assignment. With a score it is completed."""

    def create(user, *, module=None, score=None, due_date=date(2027, 3, 10)):
        module_id = (module or create_training_module()).id
        status = "assigned" if score is None else "completed"
        return save(
            TrainingAssignment(user_id=user.id, module_id=module_id, due_date=due_date, status=status, score=score)
        )

    return create
