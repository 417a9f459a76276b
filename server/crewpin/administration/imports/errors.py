from crewpin.core.errors import InvalidInputError, PayloadTooLargeError, UnsupportedMediaTypeError


class UnreadableImportError(InvalidInputError):
    code = "unreadable_import"
    message = "We couldn't read this file. Open it in your spreadsheet app and save it again as .xlsx or CSV UTF-8."


class UnclosedQuoteError(UnreadableImportError):
    code = "unclosed_quote"


class UnsupportedImportError(UnsupportedMediaTypeError):
    code = "unsupported_import"
    message = "This isn't a CSV or .xlsx file, or it's protected by a password. Save it as .xlsx or CSV UTF-8."


class ImportTooLargeError(PayloadTooLargeError):
    code = "import_too_large"
