from decimal import Decimal
from uuid import uuid4

from crewpin.payroll.rules import UnpaidLine, group_payable_lines

USER_ID = uuid4()


def create_line(amount_cents, user_id=USER_ID):
    return UnpaidLine(uuid4(), user_id, Decimal(amount_cents) / 1000, amount_cents)


def test_negative_line_is_taken_when_gross_pay_stays_at_zero():
    negative_line, positive_line = create_line(-500), create_line(500)

    assert group_payable_lines([negative_line, positive_line]) == {USER_ID: [positive_line, negative_line]}


def test_negative_line_is_omitted_when_gross_pay_would_be_below_zero():
    positive_line = create_line(499)

    assert group_payable_lines([create_line(-500), positive_line]) == {USER_ID: [positive_line]}


def test_smaller_negative_line_is_taken_after_a_larger_one_is_omitted():
    positive_line, small_line = create_line(500), create_line(-100)

    payable_lines = group_payable_lines([positive_line, create_line(-600), small_line])

    assert payable_lines == {USER_ID: [positive_line, small_line]}


def test_negative_line_is_not_offset_by_the_pay_of_another_user():
    other_line = create_line(900, user_id=uuid4())

    assert group_payable_lines([other_line, create_line(-500)]) == {other_line.user_id: [other_line]}
