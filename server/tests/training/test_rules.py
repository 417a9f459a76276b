import pytest

from crewpin.training.rules import calculate_score


@pytest.mark.parametrize(
    ("answer_indexes", "expected_score"),
    [([0, 1, 2], 100), ([0, 1, 0], 66), ([0, 0, 0], 33), ([1, 0, 0], 0)],
)
def test_score_is_the_percentage_of_correct_answers_rounded_down(answer_indexes, expected_score):
    score = calculate_score(answer_indexes=answer_indexes, correct_indexes=[0, 1, 2])

    assert score == expected_score


def test_module_without_questions_scores_100():
    assert calculate_score(answer_indexes=[], correct_indexes=[]) == 100
