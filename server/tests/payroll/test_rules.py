from datetime import date
from decimal import Decimal
from uuid import uuid4

from crewpin.payroll.rules import UnpaidLine, filter_payable_lines
from crewpin.timesheets.enums import PayLineKind

USER_ID = uuid4()


def build_line(amount_cents, user_id=USER_ID):
    hours = Decimal(amount_cents) / 1000
    return UnpaidLine(uuid4(), user_id, PayLineKind.ADJUSTMENT, date(2027, 1, 5), hours, amount_cents)


def test_negative_line_is_taken_when_gross_pay_stays_at_zero():
    negative_line, positive_line = build_line(-500), build_line(500)

    assert filter_payable_lines([negative_line, positive_line]) == [positive_line, negative_line]


def test_negative_line_is_omitted_when_gross_pay_would_be_below_zero():
    positive_line = build_line(499)

    assert filter_payable_lines([build_line(-500), positive_line]) == [positive_line]


def test_smaller_negative_line_is_taken_after_a_larger_one_is_omitted():
    positive_line, small_line = build_line(500), build_line(-100)

    assert filter_payable_lines([positive_line, build_line(-600), small_line]) == [positive_line, small_line]


def test_negative_line_is_not_offset_by_the_pay_of_another_user():
    other_line = build_line(900, user_id=uuid4())

    assert filter_payable_lines([other_line, build_line(-500)]) == [other_line]
