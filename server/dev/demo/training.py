"""Four modules. The staff login has completed three, and the one with a quiz is due soon."""

from datetime import date, timedelta

from sqlalchemy import select

from crewpin.core.database import db
from crewpin.scheduling.models import Position
from crewpin.training.models import TrainingAssignment, TrainingModule, TrainingStatus
from crewpin.training.requirements import set_required_modules
from crewpin.users.agency import get_agency_date
from crewpin.users.models import User
from dev.demo.context import DemoContext

ALLERGEN_QUESTIONS = [
    {
        "text": "A guest asks whether a canapé contains nuts, and you are not sure. What do you do?",
        "options": ["Say that it probably doesn't", "Check the allergen sheet or ask the chef", "Offer something else"],
        "correct_index": 1,
    },
    {
        "text": "Which of these is one of the 14 major allergens?",
        "options": ["Celery", "Tomato", "Rice", "Garlic"],
        "correct_index": 0,
    },
    {
        "text": "A guest is struggling to breathe after eating. What comes first?",
        "options": ["Fetch some water", "Walk them outside", "Call 999 and the first aider"],
        "correct_index": 2,
    },
]
FIRE_QUESTIONS = [
    {
        "text": "The alarm sounds during service. What do you do?",
        "options": ["Finish the order", "Lead guests to the nearest exit"],
        "correct_index": 1,
    },
]
EARLIER_MODULES = {"Welcome to Harbour": [], "Fire safety and evacuation": FIRE_QUESTIONS, "Manual handling": []}
OPEN_ASSIGNMENT_COUNT = 3


def seed_training(context: DemoContext) -> None:
    today = get_agency_date(context.now)
    modules = {title: TrainingModule(title=title, questions=questions) for title, questions in EARLIER_MODULES.items()}
    allergens = TrainingModule(title="Allergen awareness", questions=ALLERGEN_QUESTIONS, pass_mark=60)
    for module in [*modules.values(), allergens]:
        module.content_url = f"https://example.com/training/{module.title.lower().replace(' ', '-')}"
        db.session.add(module)
    db.session.flush()

    trainees = [context.staff, *context.crew]
    for index, module in enumerate(modules.values()):
        due_date = today - timedelta(days=60 - index * 20)
        for user in trainees:
            is_completed = index == 0 or user not in trainees[-OPEN_ASSIGNMENT_COUNT:]
            _add_assignment(context, module, user, due_date=due_date, score=100 if is_completed else None)
    for user in trainees:
        score = None if user is context.staff else context.random.choice([None, 66, 100, 100])
        _add_assignment(context, allergens, user, due_date=today + timedelta(days=5), score=score)

    supervisor_id = db.session.scalars(select(Position.id).where(Position.name == "Supervisor")).one()
    set_required_modules(supervisor_id, [modules["Fire safety and evacuation"].id])


def _add_assignment(
    context: DemoContext, module: TrainingModule, user: User, *, due_date: date, score: int | None
) -> None:
    assignment = TrainingAssignment(user_id=user.id, module_id=module.id, due_date=due_date)
    if score is not None:
        days_since_due = max(0, (context.now.date() - due_date).days)
        assignment.status = TrainingStatus.COMPLETED
        assignment.score = assignment.last_score = score
        assignment.attempt_count = 1
        assignment.completed_at = context.now - timedelta(days=days_since_due + context.random.randint(1, 6))
    db.session.add(assignment)
