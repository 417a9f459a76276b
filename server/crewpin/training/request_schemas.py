from marshmallow import ValidationError, fields, validate, validates_schema

from crewpin.core.database import JsonObject
from crewpin.core.pagination import PageQuerySchema
from crewpin.core.schemas import Line, Schema
from crewpin.training.models import TrainingStatus

MAX_TITLE_LENGTH = 120
MAX_QUESTION_COUNT = 50
MAX_OPTION_COUNT = 6
MAX_TARGET_COUNT = 5000


def _build_content_url_field(*, required: bool = False) -> Line:
    is_https_url = validate.URL(schemes={"https"}, error="Enter a web address that starts with https://.")
    return Line(max_length=2000, required=required, validate=is_https_url)


class TrainingQuestionInputSchema(Schema):
    text = Line(max_length=500, required=True)
    options = fields.List(
        Line(max_length=200),
        required=True,
        validate=validate.Length(2, MAX_OPTION_COUNT, error="Give from {min} to {max} answers."),
    )
    correct_index = fields.Integer(strict=True, required=True)

    @validates_schema
    def validate_correct_index(self, values: JsonObject, **_options: object) -> None:
        if not 0 <= values["correct_index"] < len(values["options"]):
            raise ValidationError("Choose the correct answer.", "correctIndex")


class TrainingModuleUpdateSchema(Schema):
    title = Line(max_length=MAX_TITLE_LENGTH)
    content_url = _build_content_url_field()
    pass_mark = fields.Integer(strict=True, validate=validate.Range(0, 100, error="Enter from {min} to {max}."))
    questions = fields.List(
        fields.Nested(TrainingQuestionInputSchema),
        validate=validate.Length(max=MAX_QUESTION_COUNT, error="A module has at most {max} questions."),
    )


class TrainingModuleCreateSchema(TrainingModuleUpdateSchema):
    title = Line(max_length=MAX_TITLE_LENGTH, required=True)
    content_url = _build_content_url_field(required=True)


class TrainingCandidateQuerySchema(PageQuerySchema):
    q = Line(max_length=100, min_length=0, load_default="")


class TrainingDueDateSchema(Schema):
    due_date = fields.Date(required=True)


class ModuleAssignmentSchema(TrainingDueDateSchema):
    user_ids = fields.List(fields.UUID(), load_default=list, validate=validate.Length(max=MAX_TARGET_COUNT))
    position_ids = fields.List(fields.UUID(), load_default=list, validate=validate.Length(max=MAX_TARGET_COUNT))

    @validates_schema
    def validate_targets(self, values: JsonObject, **_options: object) -> None:
        if not values["user_ids"] and not values["position_ids"]:
            raise ValidationError("Choose at least one person or position.", "userIds")


class TrainingAssignmentCreateSchema(TrainingDueDateSchema):
    """A module with this title and URL is reused. Otherwise one without questions is created."""

    user_id = fields.UUID(required=True)
    module_title = Line(max_length=MAX_TITLE_LENGTH, required=True)
    content_url = _build_content_url_field(required=True)


class TrainingAttemptSchema(Schema):
    answers = fields.List(
        fields.Integer(strict=True), load_default=list, metadata={"description": "An option index for each question."}
    )
    module_version = fields.Integer(metadata={"description": "The version that was answered. Another one gives 409."})


class TrainingAssignmentListQuerySchema(PageQuerySchema):
    user_id = fields.UUID()
    module_id = fields.UUID()
    status = fields.Enum(TrainingStatus, by_value=True)
