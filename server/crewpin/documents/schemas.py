from marshmallow import fields

from crewpin.core.pagination import PageQuerySchema
from crewpin.core.schemas import Instant, Line, Schema
from crewpin.documents.models import ReviewStatus
from crewpin.documents.rules import ExpiryStatus
from crewpin.files.content import ContentType

MAX_NAME_LENGTH = 100
MAX_REASON_LENGTH = 500


class OwnedFileSchema(Schema):
    id = fields.UUID(required=True)
    user_id = fields.UUID(required=True)
    file_ref = fields.UUID(required=True)
    file_name = fields.String(required=True)
    content_type = fields.Enum(ContentType, by_value=True, required=True)
    size_bytes = fields.Integer(required=True)


class CertificationSchema(OwnedFileSchema):
    user_name = fields.String(required=True)
    name = fields.String(required=True)
    issued_at = fields.Date(required=True, allow_none=True)
    expires_at = fields.Date(required=True)
    status = fields.Enum(ExpiryStatus, by_value=True, required=True)
    days_left = fields.Integer(required=True, metadata={"description": "0 on the expiry date, negative after it."})
    version = fields.Integer(required=True)
    review_status = fields.Enum(ReviewStatus, by_value=True, required=True)
    reviewed_at = Instant(required=True, allow_none=True)
    reject_reason = fields.String(required=True, allow_none=True)


class LapsingCertificationSchema(CertificationSchema):
    shift_id = fields.UUID(required=True)
    shift_start = Instant(required=True)
    event_id = fields.UUID(required=True)
    event_name = fields.String(required=True)
    time_zone = fields.String(required=True)
    is_required = fields.Boolean(required=True, metadata={"description": "Whether the shift's position requires it."})


class CertificationNamesSchema(Schema):
    items = fields.List(fields.String(), required=True)


class MissingCertificationSchema(Schema):
    name = fields.String(required=True)
    event_name = fields.String(required=True, metadata={"description": "Of the first shift that requires it."})
    work_date = fields.Date(required=True)


class MissingCertificationListSchema(Schema):
    items = fields.List(fields.Nested(MissingCertificationSchema), required=True)


class CertificationUpdateSchema(Schema):
    name = Line(max_length=MAX_NAME_LENGTH)
    file_id = fields.UUID(data_key="fileRef")
    issued_at = fields.Date(allow_none=True)
    expires_at = fields.Date()


class CertificationCreateSchema(CertificationUpdateSchema):
    name = Line(max_length=MAX_NAME_LENGTH, required=True)
    file_id = fields.UUID(data_key="fileRef", required=True)
    expires_at = fields.Date(required=True)
    user_id = fields.UUID(metadata={"description": "If given, it must be the caller's id."})


class CertificationVerificationSchema(Schema):
    version = fields.Integer(metadata={"description": "The version that the reviewer saw. Another one gives 409."})


class CertificationRejectionSchema(CertificationVerificationSchema):
    reject_reason = Line(max_length=MAX_REASON_LENGTH, required=True, data_key="reason")


class DocumentSchema(OwnedFileSchema):
    type = fields.String(required=True)
    uploaded_at = Instant(required=True)
    expires_at = fields.Date(required=True, allow_none=True)
    status = fields.Enum(ExpiryStatus, by_value=True, required=True, allow_none=True)
    days_left = fields.Integer(required=True, allow_none=True)


class DocumentUpdateSchema(Schema):
    type = Line(max_length=MAX_NAME_LENGTH)
    file_id = fields.UUID(data_key="fileRef")
    expires_at = fields.Date(allow_none=True)


class DocumentCreateSchema(DocumentUpdateSchema):
    type = Line(max_length=MAX_NAME_LENGTH, required=True)
    file_id = fields.UUID(data_key="fileRef", required=True)
    user_id = fields.UUID(metadata={"description": "If given, it must be the caller's id."})


class DocumentListQuerySchema(PageQuerySchema):
    user_id = fields.UUID()


class CertificationListQuerySchema(DocumentListQuerySchema):
    review_status = fields.Enum(ReviewStatus, by_value=True)
