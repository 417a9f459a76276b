from collections import Counter
from collections.abc import Iterable
from datetime import date
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from crewpin.timesheets.enums import PayLineKind


class UnpaidLine(NamedTuple):
    id: UUID
    user_id: UUID
    kind: PayLineKind
    work_date: date
    hours: Decimal
    amount_cents: int


def filter_payable_lines(lines: Iterable[UnpaidLine]) -> list[UnpaidLine]:
    """Return the lines that a pay run takes.

    Negative lines are considered last, in the order given. One that would make its user's gross pay negative is
    omitted, and so remains for a later run.
    """
    payable_lines = []
    gross_cents_by_user_id: Counter[UUID] = Counter()
    for line in sorted(lines, key=lambda line: line.amount_cents < 0):
        if gross_cents_by_user_id[line.user_id] + line.amount_cents >= 0:
            gross_cents_by_user_id[line.user_id] += line.amount_cents
            payable_lines.append(line)
    return payable_lines
