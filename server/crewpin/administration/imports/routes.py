from flask import Response, jsonify

from crewpin.administration.imports.schemas import ImportFileSchema, ImportQuerySchema, UserImportSchema
from crewpin.administration.imports.service import import_users
from crewpin.core.access import get_acting_user, require_permission
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject, db
from crewpin.core.dependencies import get_now
from crewpin.core.downloads import document_download, send_download
from crewpin.core.permissions import Permission

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

blueprint = ApiBlueprint("UserImports", __name__, tag="Users")


@blueprint.post("/user-imports")
@require_permission(Permission.USERS_MANAGE)
@blueprint.arguments(ImportFileSchema, location="files")
@blueprint.arguments(ImportQuerySchema, location="query")
@blueprint.response(200, UserImportSchema)
def create_user_import(files: JsonObject, arguments: JsonObject) -> Response:
    """Reads a CSV or xlsx file. With dryRun, or when any row has an error, nothing is stored."""
    content = files["file"].read()
    result = import_users(content, actor=get_acting_user(), is_dry_run=arguments["dry_run"], now=get_now())
    db.session.commit()
    return jsonify(
        createdCount=result.created_count,
        updatedCount=result.updated_count,
        rows=result.rows,
        errors=[
            {"rowNumber": error.row_number, "field": error.field, "message": error.message} for error in result.errors
        ],
    )


@blueprint.get("/user-imports/template")
@require_permission(Permission.USERS_MANAGE)
@document_download(XLSX_MEDIA_TYPE)
def download_user_import_template() -> Response:
    # Imported on first use, to keep openpyxl out of an idle worker.
    from crewpin.administration.imports.template import build_template_workbook  # noqa: PLC0415

    return send_download(build_template_workbook(), content_type=XLSX_MEDIA_TYPE, file_name="crewpin-people.xlsx")
