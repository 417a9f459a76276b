MEBIBYTE = 1024 * 1024

MAX_JSON_BYTES = MEBIBYTE
MAX_FILE_BYTES = 10 * MEBIBYTE
# A multipart body also holds boundaries and part headers.
MAX_REQUEST_BYTES = MAX_FILE_BYTES + 64 * 1024

# For a list in a request whose field declares no length.
DEFAULT_MAX_LIST_LENGTH = 1000
MAX_REPORTED_FIELD_ERRORS = 100

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200
