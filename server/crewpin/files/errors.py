from http import HTTPStatus

from crewpin.core.errors import (
    ApiError,
    InvalidInputError,
    NotFoundError,
    PayloadTooLargeError,
    TooManyRequestsError,
    UnsupportedMediaTypeError,
)
from crewpin.core.limits import MAX_FILE_BYTES, MAX_IMAGE_EDGE_PX, MEBIBYTE


class StoredFileNotFoundError(NotFoundError):
    code = "file_not_found"
    message = "We couldn't find that file."


class FileTooLargeError(PayloadTooLargeError):
    message = f"A file can be at most {MAX_FILE_BYTES // MEBIBYTE} MB."


class ImageTooLargeError(PayloadTooLargeError):
    code = "image_too_large"
    message = "A photo can be at most 100 megapixels. Choose a smaller one."


class ImageEdgeTooLongError(ImageTooLargeError):
    message = f"A photo can be at most {MAX_IMAGE_EDGE_PX:,} pixels wide or high. Choose a smaller one."


class UnsupportedFileTypeError(UnsupportedMediaTypeError):
    code = "unsupported_file_type"
    message = "Choose a JPEG, PNG or WebP photo, or a PDF."


class MislabelledFileError(UnsupportedMediaTypeError):
    code = "mislabelled_file"
    message = "This file isn't the type that its name says. Save it again as a photo or a PDF."


class CorruptFileError(UnsupportedMediaTypeError):
    code = "corrupt_file"
    message = "This file is damaged or incomplete. Save it again, or take a new photo."


class TooManyUploadsError(TooManyRequestsError):
    code = "too_many_uploads"
    message = "You have uploaded many files without saving them. Please try again tomorrow."


class InvalidFileRefError(InvalidInputError):
    code = "invalid_file_ref"
    message = "That file is no longer available. Add it again."


class StorageFullError(ApiError):
    status = HTTPStatus.INSUFFICIENT_STORAGE
    code = "storage_full"
    message = "The server has no room for this file. Tell your administrator, and try again later."
