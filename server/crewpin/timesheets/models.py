from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, Numeric, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY, ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from crewpin.core.database import Base, Model
from crewpin.timesheets.enums import ClockInBlock, HistoryAction, PayLineKind, TimesheetStatus

HOURS_TYPE = Numeric(9, 2)


class Timesheet(Model):
    __tablename__ = "timesheets"
    __table_args__ = (
        UniqueConstraint("shift_id", "user_id"),
        CheckConstraint("clock_out >= clock_in + break_min * interval '1 minute' AND break_min >= 0", name="times"),
        CheckConstraint("status <> 'approved' OR (clock_in_block IS NULL AND NOT is_no_show)", name="approvable"),
        ExcludeConstraint(
            ("user_id", "="),
            (text("tstzrange(clock_in, clock_out)"), "&&"),
            where=text("status = 'approved'"),
            name="ex_timesheets_approved_overlap",
        ),
        Index(None, "user_id", "clock_in", "id"),
        Index(None, "event_id", "clock_in", "id"),
        Index(None, "clock_in", "id"),
        Index(None, "work_date", "event_id"),
        Index("ix_timesheets_unapproved", "status", "event_id", postgresql_where=text("status <> 'approved'")),
        Index(None, "remind_at", postgresql_where=text("remind_at IS NOT NULL")),
    )

    shift_id: Mapped[UUID] = mapped_column(ForeignKey("shifts.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))

    # Copied from the shift, so that a later change to it does not change pay.
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"))
    role: Mapped[str]
    work_date: Mapped[date]
    scheduled_start: Mapped[datetime]
    scheduled_end: Mapped[datetime]
    scheduled_break_min: Mapped[int]
    rate_cents: Mapped[int]

    clock_in: Mapped[datetime]
    clock_out: Mapped[datetime]
    break_min: Mapped[int]
    hours: Mapped[Decimal] = mapped_column(HOURS_TYPE)
    amount_cents: Mapped[int] = mapped_column(BigInteger)
    notes: Mapped[str] = mapped_column(default="")

    status: Mapped[TimesheetStatus]
    version: Mapped[int]
    # Values of TimesheetFlag.
    flags: Mapped[list[str]] = mapped_column(ARRAY(Text))
    clock_skew_s: Mapped[int | None] = mapped_column(BigInteger)
    correction_reason: Mapped[str | None]
    clock_in_block: Mapped[ClockInBlock | None]
    is_no_show: Mapped[bool] = mapped_column(default=False)

    reviewer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    reviewed_at: Mapped[datetime | None]
    reject_reason: Mapped[str | None]
    remind_at: Mapped[datetime | None]


class TimesheetHistoryEntry(Base):
    """One action on a timesheet, with the timesheet's times as they were after it."""

    __tablename__ = "timesheet_history_entries"

    sequence: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    timesheet_id: Mapped[UUID] = mapped_column(ForeignKey("timesheets.id"), index=True)
    at: Mapped[datetime]
    action: Mapped[HistoryAction]
    # Null for a job.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    reason: Mapped[str | None]
    clock_in: Mapped[datetime]
    clock_out: Mapped[datetime]
    break_min: Mapped[int]
    hours: Mapped[Decimal] = mapped_column(HOURS_TYPE)
    adjustment_hours: Mapped[Decimal | None] = mapped_column(HOURS_TYPE)


class PayLine(Model):
    """An amount that is owed: an approved timesheet, or an adjustment to one.

    A pay run sets pay_period_id. Because that is a single column, no line can be paid twice.
    """

    __tablename__ = "pay_lines"
    __table_args__ = (
        Index("uq_pay_lines_timesheet", "timesheet_id", unique=True, postgresql_where=text("kind = 'timesheet'")),
        Index("ix_pay_lines_unpaid", "user_id", postgresql_where=text("paid_at IS NULL")),
    )

    timesheet_id: Mapped[UUID] = mapped_column(ForeignKey("timesheets.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[PayLineKind]
    work_date: Mapped[date]
    hours: Mapped[Decimal] = mapped_column(HOURS_TYPE)
    rate_cents: Mapped[int]
    amount_cents: Mapped[int] = mapped_column(BigInteger)
    reason: Mapped[str | None]
    created_at: Mapped[datetime]

    # Copied, so that renaming an event or a client does not change an export or a payslip.
    client_name: Mapped[str]
    event_name: Mapped[str]
    time_zone: Mapped[str]

    pay_period_id: Mapped[UUID | None] = mapped_column(ForeignKey("pay_periods.id", ondelete="SET NULL"), index=True)
    paid_at: Mapped[date | None]
