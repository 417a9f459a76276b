"""Bartenders need a licence. Nearly everyone has one, and one booked bartender's expires tomorrow."""

from datetime import date, timedelta

from sqlalchemy import select

from crewpin.core.database import db
from crewpin.documents.models import Certification, Document, ReviewStatus
from crewpin.documents.requirements import set_required_names
from crewpin.scheduling.models import Event, Position, Shift
from crewpin.users.agency import get_agency_date
from crewpin.users.models import User
from dev.demo.context import DemoContext
from dev.demo.files import add_file, draw_card_photo, draw_certificate_pdf

LICENCE = "Personal licence"
FIRST_AID = "First aid at work"


def seed_documents(context: DemoContext) -> None:
    for position_name, names in {"Bartender": [LICENCE], "Supervisor": [FIRST_AID]}.items():
        set_required_names(db.session.scalars(select(Position.id).where(Position.name == position_name)).one(), names)

    today = get_agency_date(context.now)
    lapsing_user_id = db.session.scalar(
        select(Shift.user_id)
        .join(Event)
        .where(
            Event.name == "Cup Final", Shift.role == "Bartender", Shift.user_id.in_(user.id for user in context.crew)
        )
        .limit(1)
    )
    for user in context.crew:
        day_count = 1 if user.id == lapsing_user_id else context.random.randint(90, 700)
        _add_certification(context, user, LICENCE, expires_at=today + timedelta(days=day_count))
    for index, user in enumerate(context.crew[:8]):
        _add_certification(
            context, user, FIRST_AID, expires_at=today + timedelta(days=400 + index * 30), is_verified=index < 6
        )
    _seed_staff_login(context, today=today)


def _seed_staff_login(context: DemoContext, *, today: date) -> None:
    staff = context.staff
    expires_at = today + timedelta(days=24)
    photo = draw_card_photo(LICENCE, staff.name, f"Expires {expires_at:%d %B %Y}")
    _add_certification(context, staff, LICENCE, expires_at=expires_at, photo=photo)
    _add_certification(context, staff, "Food hygiene level 2", expires_at=today + timedelta(days=410))

    uploaded_at = context.now - timedelta(days=100)
    files = {
        "Photo ID": ("photo-id.jpg", draw_card_photo("Identity card", staff.name, "Number 000 000 000")),
        "Signed contract": ("contract.pdf", draw_certificate_pdf("Casual worker agreement", staff.name)),
    }
    for document_type, (file_name, content) in files.items():
        file_id = add_file(staff, file_name, content, now=uploaded_at)
        expiry = today + timedelta(days=900) if document_type == "Photo ID" else None
        db.session.add(
            Document(user_id=staff.id, type=document_type, file_id=file_id, expires_at=expiry, uploaded_at=uploaded_at)
        )


def _add_certification(
    context: DemoContext,
    user: User,
    name: str,
    *,
    expires_at: date,
    photo: bytes | None = None,
    is_verified: bool = True,
) -> None:
    uploaded_at = context.now - timedelta(days=60)
    file_name = f"{name}.jpg" if photo else f"{name}.pdf"
    review = {"review_status": ReviewStatus.VERIFIED, "reviewer_id": context.admin.id, "reviewed_at": uploaded_at}
    certification = Certification(
        user_id=user.id,
        name=name,
        file_id=add_file(user, file_name, photo or draw_certificate_pdf(name, user.name), now=uploaded_at),
        issued_at=expires_at - timedelta(days=3 * 365),
        expires_at=expires_at,
        **(review if is_verified else {}),
    )
    db.session.add(certification)
