from datetime import UTC, datetime
from uuid import uuid4

from crewpin.staffing.proposals import Candidate, Vacancy, propose_assignments


def build_candidate(name, week_hours=0, has_signed_in=True):
    return Candidate(uuid4(), name, week_hours, has_signed_in)


def build_vacancy(shift_id, candidates, start_hour=9, end_hour=17):
    start, end = (datetime(2027, 3, 1, hour, tzinfo=UTC) for hour in (start_hour, end_hour))
    return Vacancy(shift_ids=[shift_id], start=start, end=end, candidates=candidates)


def propose_names(*vacancies):
    return {shift_id: candidate.name for shift_id, candidate in propose_assignments(vacancies).items()}


def test_nobody_is_proposed_for_two_overlapping_shifts():
    people = [build_candidate("Ada")]

    assert propose_names(build_vacancy("day", people), build_vacancy("late", people, 16, 20)) == {"day": "Ada"}


def test_one_person_can_be_proposed_for_back_to_back_shifts():
    people = [build_candidate("Ada")]

    assert len(propose_names(build_vacancy("day", people), build_vacancy("late", people, 17, 20))) == 2


def test_proposed_hours_count_towards_the_next_choice():
    people = [build_candidate("Ada"), build_candidate("Ben", week_hours=4)]

    assert propose_names(build_vacancy("day", people), build_vacancy("late", people, 17, 20)) == {
        "day": "Ada",
        "late": "Ben",
    }


def test_only_candidate_for_a_position_is_kept_for_it():
    ada, ben = build_candidate("Ada"), build_candidate("Ben", week_hours=30)

    assert propose_names(build_vacancy("host", [ada, ben]), build_vacancy("lead", [ada])) == {
        "host": "Ben",
        "lead": "Ada",
    }


def test_at_equal_hours_someone_who_has_signed_in_goes_first():
    people = [build_candidate("Ada", has_signed_in=False), build_candidate("Ben")]

    assert propose_names(build_vacancy("day", people)) == {"day": "Ben"}
