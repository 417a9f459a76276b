from uuid import UUID

from flask import Response, jsonify

from crewpin.core.access import get_acting_user, require_permission
from crewpin.core.blueprint import ApiBlueprint
from crewpin.core.database import JsonObject, db
from crewpin.core.dependencies import get_now
from crewpin.core.downloads import document_download, send_download
from crewpin.core.pagination import PageQuerySchema, build_page_schema, paginate
from crewpin.core.permissions import Permission
from crewpin.core.thread_pool import run_in_thread_pool
from crewpin.payroll import booked_shifts, export, periods, preview, runs, schemas
from crewpin.payroll.models import PayPeriod, PayRun

run_blueprint = ApiBlueprint("PayRuns", __name__)
period_blueprint = ApiBlueprint("PayPeriods", __name__)


@run_blueprint.get("/pay-runs")
@require_permission(Permission.PAYROLL_RUN)
@run_blueprint.arguments(PageQuerySchema, location="query")
@run_blueprint.response(200, build_page_schema(schemas.PayRunSchema))
def list_pay_runs(arguments: JsonObject) -> Response:
    return paginate(runs.select_pay_runs(), arguments).to_response()


@run_blueprint.get("/pay-runs/preview")
@require_permission(Permission.PAYROLL_RUN)
@run_blueprint.arguments(schemas.PayRunDatesSchema, location="query")
@run_blueprint.response(200, schemas.PayRunPreviewSchema)
def preview_pay_run(dates: JsonObject) -> JsonObject:
    return preview.preview_pay_run(**dates)


@run_blueprint.get("/pay-runs/preview/shifts")
@require_permission(Permission.PAYROLL_RUN)
@run_blueprint.arguments(schemas.BookedShiftQuerySchema, location="query")
@run_blueprint.response(200, build_page_schema(schemas.BookedShiftSchema))
def list_pay_run_preview_shifts(arguments: JsonObject) -> Response:
    query = booked_shifts.select_booked_shifts(
        from_date=arguments["from_date"], to_date=arguments["to_date"], state=arguments["state"]
    )
    return paginate(query, arguments).to_response()


@run_blueprint.post("/pay-runs")
@require_permission(Permission.PAYROLL_RUN)
@run_blueprint.arguments(schemas.PayRunDatesSchema)
@run_blueprint.response(201, schemas.PayRunSchema)
def create_pay_run(dates: JsonObject) -> PayRun:
    """Take every approved timesheet and adjustment up to `to` that is in no run yet."""
    pay_run = runs.create_pay_run(user=get_acting_user(), now=get_now(), **dates)
    db.session.commit()
    return pay_run


@run_blueprint.get("/pay-runs/<uuid:pay_run_id>")
@require_permission(Permission.PAYROLL_RUN)
@run_blueprint.response(200, schemas.PayRunSchema)
def get_pay_run(pay_run_id: UUID) -> PayRun:
    return runs.get_pay_run(pay_run_id)


@run_blueprint.delete("/pay-runs/<uuid:pay_run_id>")
@require_permission(Permission.PAYROLL_RUN)
@run_blueprint.response(204)
def delete_pay_run(pay_run_id: UUID) -> None:
    runs.delete_pay_run(pay_run_id)
    db.session.commit()


@run_blueprint.post("/pay-runs/<uuid:pay_run_id>/mark-paid")
@require_permission(Permission.PAYROLL_RUN)
@run_blueprint.arguments(schemas.PayRunPaymentSchema)
@run_blueprint.response(200, schemas.PayRunSchema)
def mark_pay_run_paid(values: JsonObject, pay_run_id: UUID) -> PayRun:
    pay_run = runs.mark_pay_run_paid(pay_run_id, paid_at=values["paid_at"], user=get_acting_user(), now=get_now())
    db.session.commit()
    return pay_run


@run_blueprint.get("/pay-runs/<uuid:pay_run_id>/pay-periods")
@require_permission(Permission.PAYROLL_RUN)
@run_blueprint.arguments(PageQuerySchema, location="query")
@run_blueprint.response(200, build_page_schema(schemas.PayPeriodTotalsSchema))
def list_pay_run_periods(arguments: JsonObject, pay_run_id: UUID) -> Response:
    return paginate(periods.select_run_periods(runs.get_pay_run(pay_run_id).id), arguments).to_response()


@run_blueprint.get("/pay-runs/<uuid:pay_run_id>/export")
@require_permission(Permission.PAYROLL_RUN)
@run_blueprint.arguments(schemas.ExportQuerySchema, location="query")
@document_download(*export.CONTENT_TYPES.values())
def export_pay_run(arguments: JsonObject, pay_run_id: UUID) -> Response:
    export_format = arguments["export_format"]
    pay_run = runs.get_pay_run(pay_run_id)
    lines = periods.load_statement_lines(PayPeriod.pay_run_id == pay_run_id)
    return send_download(
        run_in_thread_pool(export.render_export, lines, export_format, currency=pay_run.currency),
        content_type=export.CONTENT_TYPES[export_format],
        file_name=f"pay-run-{pay_run.from_date}-to-{pay_run.to_date}.{export_format}",
    )


@period_blueprint.get("/pay-periods")
@require_permission(Permission.PAY_VIEW)
@period_blueprint.arguments(PageQuerySchema, location="query")
@period_blueprint.response(200, build_page_schema(schemas.PayPeriodSchema))
def list_pay_periods(arguments: JsonObject) -> Response:
    page = paginate(periods.select_user_periods(get_acting_user().id), arguments)
    periods.add_lines_to_periods(page.items)
    return page.to_response()


@period_blueprint.get("/pay-periods/summary")
@require_permission(Permission.PAY_VIEW)
@period_blueprint.response(200, schemas.PaySummarySchema)
def get_pay_summary() -> Response:
    return jsonify(periods.summarize_pay(get_acting_user().id))


@period_blueprint.get("/pay-periods/<uuid:pay_period_id>")
@require_permission(Permission.PAY_VIEW, Permission.PAYROLL_RUN)
@period_blueprint.response(200, schemas.PayPeriodSchema)
def get_pay_period(pay_period_id: UUID) -> Response:
    return jsonify(periods.load_pay_period(pay_period_id, viewer=get_acting_user()))


@period_blueprint.get("/pay-periods/<uuid:pay_period_id>/payslip")
@require_permission(Permission.PAY_VIEW, Permission.PAYROLL_RUN)
@document_download("application/pdf")
def download_payslip(pay_period_id: UUID) -> Response:
    # Imported on first use, to keep Typst out of an idle worker.
    from crewpin.payroll.payslip import render_payslip  # noqa: PLC0415

    payslip = periods.load_payslip(pay_period_id, viewer=get_acting_user())
    return send_download(
        run_in_thread_pool(render_payslip, payslip),
        content_type="application/pdf",
        file_name=f"payslip-{payslip.from_date}-to-{payslip.to_date}.pdf",
    )
