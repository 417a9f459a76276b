import pytest


@pytest.fixture
def worker_client(create_user, create_client):
    return create_client(create_user())


def put_dates(client, *dates):
    return client.put("/unavailable-dates", json={"dates": dates})


def test_put_replaces_the_dates(worker_client):
    put_dates(worker_client, "2027-03-02", "2027-03-03")

    put_dates(worker_client, "2027-03-09", "2027-03-03", "2027-03-09")

    assert worker_client.get("/unavailable-dates").json["dates"] == ["2027-03-03", "2027-03-09"]


def test_today_is_kept_and_yesterday_is_ignored(worker_client):
    assert put_dates(worker_client, "2027-02-28", "2027-03-01").json["dates"] == ["2027-03-01"]


def test_dates_belong_to_one_user(worker_client, create_user, create_client):
    put_dates(worker_client, "2027-03-02")

    assert put_dates(create_client(create_user())).json["dates"] == []
    assert worker_client.get("/unavailable-dates").json["dates"] == ["2027-03-02"]


def test_impossible_date_is_refused(worker_client):
    assert list(put_dates(worker_client, "2027-02-30").json["fields"]) == ["dates.0"]
