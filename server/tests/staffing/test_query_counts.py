import pytest


@pytest.mark.parametrize(
    "path_template",
    [
        "/shifts/{shift.id}/candidates",
        "/events/{shift.event_id}/proposals",
        "/events/{shift.event_id}/readiness",
        "/dashboard/unfilled",
    ],
)
def test_query_count_does_not_depend_on_the_row_count(
    admin_client, event, create_shift, create_user, record_queries, path_template
):
    create_user()
    path = path_template.format(shift=create_shift(event=event))
    with record_queries() as short_statements:
        short_items = admin_client.get(path).json["items"]
    for _ in range(4):
        create_user()
        create_shift(event=event)

    with record_queries() as long_statements:
        long_items = admin_client.get(path).json["items"]

    assert len(long_items) == len(short_items) + 4
    assert len(long_statements) == len(short_statements)
