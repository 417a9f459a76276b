from collections import defaultdict
from collections.abc import Iterable
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID


class UnpaidLine(NamedTuple):
    id: UUID
    user_id: UUID
    hours: Decimal
    amount_cents: int


def group_payable_lines(lines: Iterable[UnpaidLine]) -> dict[UUID, list[UnpaidLine]]:
    """Return the lines that a pay run takes, by user id.

    Negative lines are considered last, in the order given. One that would make the user's gross pay
    negative is omitted, and so remains for a later run.
    """
    lines_by_user_id: dict[UUID, list[UnpaidLine]] = defaultdict(list)
    gross_cents_by_user_id: dict[UUID, int] = defaultdict(int)
    for line in sorted(lines, key=lambda line: line.amount_cents < 0):
        if gross_cents_by_user_id[line.user_id] + line.amount_cents >= 0:
            gross_cents_by_user_id[line.user_id] += line.amount_cents
            lines_by_user_id[line.user_id].append(line)
    return dict(lines_by_user_id)


def convert_cents_to_amount(cents: int) -> Decimal:
    return Decimal(cents).scaleb(-2)
