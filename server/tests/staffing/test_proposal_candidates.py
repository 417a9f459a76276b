"""Proposals for an event whose open shifts differ in position or time."""

from datetime import timedelta


def test_proposals_check_eligibility_for_each_position(
    manager_client, event, create_shift, create_user, create_position
):
    expected_names = {}
    for name in ("Ada", "Ben"):
        position = create_position(members=[create_user(name=name)])
        expected_names[str(create_shift(event=event, position_id=position.id).id)] = name

    items = manager_client.get(f"/events/{event.id}/proposals").json["items"]

    assert {item["shiftId"]: item["userName"] for item in items} == expected_names


def test_proposals_use_the_hours_of_each_shifts_own_week(manager_client, event, create_shift, create_user):
    worker = create_user()
    create_shift(user=worker, start=event.start + timedelta(days=8))
    create_shift(event=event)
    create_shift(event=event, start=event.start + timedelta(days=7))

    items = manager_client.get(f"/events/{event.id}/proposals").json["items"]

    assert [item["weekHours"] for item in items] == [0, 8]


def test_proposals_rank_the_people_once_for_a_weeks_shifts(manager_client, event, create_shift, record_queries):
    for hour_count in range(3):
        create_shift(event=event, start=event.start + timedelta(hours=hour_count))

    with record_queries() as statements:
        manager_client.get(f"/events/{event.id}/proposals")

    assert sum("week_hours" in statement for statement in statements) == 1
