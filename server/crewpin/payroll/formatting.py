from datetime import date
from decimal import Decimal

import babel.dates
import babel.numbers

LOCALE = "en"


def convert_cents_to_amount(cents: int) -> Decimal:
    return Decimal(cents).scaleb(-2)


def format_money(cents: int, currency: str) -> str:
    return babel.numbers.format_currency(convert_cents_to_amount(cents), currency, locale=LOCALE, currency_digits=False)


def format_date(value: date) -> str:
    return babel.dates.format_date(value, "d MMM y", locale=LOCALE)
