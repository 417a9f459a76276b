from marshmallow import fields

from crewpin.core.schemas import Instant, Schema
from crewpin.training.models import TrainingStatus


class TrainingProgressSchema(Schema):
    assigned_count = fields.Integer(required=True, metadata={"description": "Includes completed assignments."})
    completed_count = fields.Integer(required=True)
    overdue_count = fields.Integer(required=True)


class TrainingQuestionSchema(Schema):
    text = fields.String(required=True)
    options = fields.List(fields.String(), required=True)


class AnsweredTrainingQuestionSchema(TrainingQuestionSchema):
    correct_index = fields.Integer(required=True)


class TrainingModuleSchema(TrainingProgressSchema):
    id = fields.UUID(required=True)
    title = fields.String(required=True)
    content_url = fields.String(required=True)
    pass_mark = fields.Integer(required=True)
    question_count = fields.Integer(required=True)


class TrainingModuleDetailSchema(TrainingModuleSchema):
    questions = fields.List(fields.Nested(AnsweredTrainingQuestionSchema), required=True)


class TrainingAssignmentSchema(Schema):
    id = fields.UUID(required=True)
    user_id = fields.UUID(required=True)
    user_name = fields.String(required=True)
    module_id = fields.UUID(required=True)
    module_title = fields.String(required=True)
    content_url = fields.String(required=True)
    pass_mark = fields.Integer(required=True)
    question_count = fields.Integer(required=True)
    due_date = fields.Date(required=True)
    is_overdue = fields.Boolean(required=True)
    status = fields.Enum(TrainingStatus, by_value=True, required=True)
    score = fields.Integer(required=True, allow_none=True, metadata={"description": "The passing score, 0 to 100."})
    last_score = fields.Integer(required=True, allow_none=True, metadata={"description": "Also of a failed attempt."})
    attempt_count = fields.Integer(required=True)
    completed_at = Instant(required=True, allow_none=True)


class TrainingAssignmentDetailSchema(TrainingAssignmentSchema):
    module_version = fields.Integer(required=True)
    questions = fields.List(fields.Nested(TrainingQuestionSchema), required=True)


class TrainingCandidateSchema(Schema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    role_name = fields.String(required=True)


class ModuleAssignmentResultSchema(Schema):
    created_count = fields.Integer(required=True)
