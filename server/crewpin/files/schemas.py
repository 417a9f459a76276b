from flask_smorest.fields import Upload
from marshmallow import fields

from crewpin.core.schemas import Schema
from crewpin.files.content import ContentType


class FileUploadSchema(Schema):
    file = Upload(required=True)


class StoredFileSchema(Schema):
    id = fields.UUID(required=True, metadata={"description": "The fileRef."})
    name = fields.String(required=True)
    content_type = fields.Enum(ContentType, by_value=True, required=True)
    size_bytes = fields.Integer(required=True)
