from collections.abc import Sequence

FULL_SCORE = 100


def calculate_score(*, answer_indexes: Sequence[int], correct_indexes: Sequence[int]) -> int:
    """Return the percentage of correct answers, rounded down so that rounding never grants a pass.

    A module without questions scores FULL_SCORE.
    """
    if not correct_indexes:
        return FULL_SCORE
    pairs = zip(answer_indexes, correct_indexes, strict=True)
    correct_count = sum(answer_index == correct_index for answer_index, correct_index in pairs)
    return correct_count * FULL_SCORE // len(correct_indexes)
