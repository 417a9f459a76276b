import re

from tests.factories.scenario import WORKER_EMAIL, WORKER_PHONE

CONTACT_PATTERN = f"{re.escape(WORKER_EMAIL)}|{re.escape(WORKER_PHONE)}"
# An amount as a JSON field, or as text in the test agency's currency.
MONEY_PATTERN = r'\w+Cents":\s*\d|\$[\d,]+\.\d\d'


def find_contact_details(content):
    return re.findall(CONTACT_PATTERN.encode(), content)


def find_private_details(content):
    """Find what a client's user never gets: rates, amounts and the worker's contact details."""
    return re.findall(f"{MONEY_PATTERN}|{CONTACT_PATTERN}".encode(), content)
