from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, Numeric, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from crewpin.core.database import Model

TOTAL_HOURS_TYPE = Numeric(12, 2)


class PayRun(Model):
    __tablename__ = "pay_runs"
    __table_args__ = (CheckConstraint("from_date <= to_date", name="dates"), Index(None, "to_date", "created_at", "id"))

    from_date: Mapped[date]
    to_date: Mapped[date]
    currency: Mapped[str]
    staff_count: Mapped[int]
    line_count: Mapped[int]
    hours: Mapped[Decimal] = mapped_column(TOTAL_HOURS_TYPE)
    gross_cents: Mapped[int] = mapped_column(BigInteger)
    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
    paid_at: Mapped[date | None]


class PayPeriod(Model):
    """One user's part of a pay run. Its lines are the PayLine rows that refer to it."""

    __tablename__ = "pay_periods"
    __table_args__ = (
        UniqueConstraint("user_id", "pay_run_id"),
        CheckConstraint("gross_cents >= 0", name="gross_not_negative"),
        Index(None, "pay_run_id", "user_name", "id"),
    )

    pay_run_id: Mapped[UUID] = mapped_column(ForeignKey("pay_runs.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Copied from the user, so that a run never changes.
    user_name: Mapped[str]
    payroll_id: Mapped[str | None]
    hours: Mapped[Decimal] = mapped_column(TOTAL_HOURS_TYPE)
    gross_cents: Mapped[int] = mapped_column(BigInteger)
