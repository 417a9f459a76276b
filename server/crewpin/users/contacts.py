"""Email addresses and phone numbers in the form in which they are stored and matched."""

from collections.abc import Mapping
from typing import Any

import phonenumbers
from marshmallow import fields, validate

from crewpin.core.errors import ConflictError, InvalidInputError

MAX_EMAIL_LENGTH = 254
MAX_PHONE_LENGTH = 40


class InvalidPhoneError(InvalidInputError):
    code = "invalid_phone"
    message = "Enter a full mobile number. For another country, start with its code, such as +353."
    field = "phone"


class EmailTakenError(ConflictError):
    code = "email_taken"
    message = "Someone already uses this email address."
    field = "email"


class PhoneTakenError(ConflictError):
    code = "phone_taken"
    message = "Someone already uses this mobile number."
    field = "phone"


CONTACT_CONSTRAINT_ERRORS = {"uq_users_email": EmailTakenError, "uq_users_phone": PhoneTakenError}


class Email(fields.Email):
    """Loads an address without surrounding spaces and in lower case."""

    default_error_messages = {"invalid": "Enter a valid email address."}

    def __init__(self, **options: Any) -> None:
        super().__init__(validate=validate.Length(max=MAX_EMAIL_LENGTH), **options)

    def _deserialize(self, value: Any, attr: str | None, data: Mapping[str, Any] | None, **options: Any) -> str:
        address = super()._deserialize(value, attr, data, **options).strip().lower()
        if not address.isprintable():
            raise self.make_error("invalid")
        return address


def normalize_phone(text: str, *, region: str) -> str:
    """Return text in E.164. A number without a country code belongs to region."""
    # The library would read letters as keypad digits, and make a number of a spreadsheet's 4.47701E+11.
    if any(character.isalpha() for character in text):
        raise InvalidPhoneError("text contains a letter")
    try:
        number = phonenumbers.parse(text, region)
    except phonenumbers.NumberParseException as error:
        raise InvalidPhoneError(f"error_type={error.error_type}") from error
    # Only the length is checked: a newly allocated range is missing from the library's list of valid ones.
    result = phonenumbers.is_possible_number_with_reason(number)
    if result != phonenumbers.ValidationResult.IS_POSSIBLE or number.extension:
        raise InvalidPhoneError(f"validation_result={result}")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def format_phone(phone: str | None) -> str | None:
    """Group the digits of an E.164 number for reading, as in +44 7700 900123."""
    if phone is None:
        return None
    return phonenumbers.format_number(phonenumbers.parse(phone), phonenumbers.PhoneNumberFormat.INTERNATIONAL)
