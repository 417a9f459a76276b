MEBIBYTE = 1024 * 1024

MAX_JSON_BYTES = MEBIBYTE
MAX_FILE_BYTES = 10 * MEBIBYTE
# A multipart body also holds boundaries and part headers.
MAX_REQUEST_BYTES = MAX_FILE_BYTES + 64 * 1024
MAX_IMAGE_PIXELS = 100_000_000
# Pillow allocates per row and per column too. libpng has the same limit.
MAX_IMAGE_EDGE_PX = 1_000_000

# For a list in a request whose field declares no length.
DEFAULT_MAX_LIST_LENGTH = 1000
MAX_REPORTED_FIELD_ERRORS = 100

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200
