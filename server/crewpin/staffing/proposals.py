"""The choice behind "Fill automatically", as a pure function."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID


class Candidate(NamedTuple):
    id: UUID
    name: str
    week_hours: float
    has_signed_in: bool


@dataclass(frozen=True, kw_only=True)
class Vacancy:
    """Open shifts with the same position and times, and the people who are eligible for them."""

    shift_ids: Sequence[UUID]
    start: datetime
    end: datetime
    candidates: Sequence[Candidate]


def propose_assignments(vacancies: Sequence[Vacancy]) -> dict[UUID, Candidate]:
    """Map shift ids to the candidates with the fewest hours, counting the hours that are proposed here."""
    proposals: dict[UUID, Candidate] = {}
    taken_by_user_id: dict[UUID, list[Vacancy]] = defaultdict(list)

    def rank_candidate(candidate: Candidate) -> tuple[float, bool, str]:
        proposed_hours = sum((taken.end - taken.start) / timedelta(hours=1) for taken in taken_by_user_id[candidate.id])
        return candidate.week_hours + proposed_hours, not candidate.has_signed_in, candidate.name

    # The vacancy with the least choice goes first, so that its few candidates are not used elsewhere.
    for vacancy in sorted(vacancies, key=lambda vacancy: len(vacancy.candidates) - len(vacancy.shift_ids)):
        free_candidates = [
            candidate
            for candidate in vacancy.candidates
            if not any(
                taken.start < vacancy.end and vacancy.start < taken.end for taken in taken_by_user_id[candidate.id]
            )
        ]
        for shift_id, candidate in zip(vacancy.shift_ids, sorted(free_candidates, key=rank_candidate), strict=False):
            proposals[shift_id] = candidate
            taken_by_user_id[candidate.id].append(vacancy)
    return proposals
