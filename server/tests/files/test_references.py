import io
import os
from datetime import timedelta

import pytest

from crewpin.core.database import db
from crewpin.documents.models import Certification, Document
from crewpin.files.models import StoredFile
from crewpin.files.references import purge_files
from crewpin.files.uploads import store_upload
from tests.factories.files import PDF_CONTENT, upload_pdf, upload_photo
from tests.support.database import count_rows


@pytest.fixture
def client(create_client, create_user):
    return create_client(create_user())


@pytest.fixture
def run_purge(clock):
    def run(**delay):
        purge_files(clock.now + timedelta(**delay))
        db.session.commit()

    return run


def add_document(client, file_id, document_type="Passport"):
    return client.post("/documents", json={"type": document_type, "fileRef": file_id}).json["id"]


def test_reviewer_can_read_the_file_of_a_document(client, create_client, create_admin):
    file_id = upload_pdf(client)
    add_document(client, file_id)

    assert create_client(create_admin()).get(f"/files/{file_id}").status_code == 200


def test_reviewer_cannot_read_an_upload_that_nothing_refers_to(client, create_client, create_admin):
    assert create_client(create_admin()).get(f"/files/{upload_pdf(client)}").status_code == 404


def test_manager_cannot_read_the_file_of_a_document(client, create_client, create_manager):
    file_id = upload_pdf(client)
    add_document(client, file_id)

    assert create_client(create_manager()).get(f"/files/{file_id}").status_code == 404


def test_file_is_removed_with_its_last_reference(client, list_stored_paths):
    file_id = upload_pdf(client)
    document_ids = [add_document(client, file_id, document_type) for document_type in ("Passport", "Photo ID")]

    path_counts = []
    for document_id in document_ids:
        client.delete(f"/documents/{document_id}")
        path_counts.append(len(list_stored_paths()))

    assert path_counts == [1, 0]


@pytest.mark.parametrize(("age_min", "expected_count"), [(24 * 60 - 1, 1), (24 * 60, 0)])
def test_unreferenced_upload_is_purged_after_24_hours(client, list_stored_paths, run_purge, age_min, expected_count):
    upload_pdf(client)

    run_purge(minutes=age_min)

    assert len(list_stored_paths()) == expected_count


def test_referenced_file_is_not_purged(client, list_stored_paths, run_purge):
    add_document(client, upload_pdf(client))

    run_purge(days=30)

    assert len(list_stored_paths()) == 1


@pytest.mark.parametrize(("age_h", "expected_count"), [(23, 1), (25, 0)])
def test_partial_file_of_a_killed_worker_is_purged(config, clock, list_stored_paths, run_purge, age_h, expected_count):
    partial_path = config.file_storage_directory / "partial" / "leftover"
    partial_path.parent.mkdir()
    partial_path.write_bytes(b"%PDF")
    os.utime(partial_path, (clock.now.timestamp(), clock.now.timestamp()))

    run_purge(hours=age_h)

    assert len(list_stored_paths()) == expected_count


@pytest.mark.parametrize("is_row_committed", [False, True])
def test_upload_of_a_killed_worker_is_purged(create_user, clock, list_stored_paths, run_purge, is_row_committed):
    owner_id = create_user().id
    db.session.commit()
    store_upload(io.BytesIO(PDF_CONTENT), file_name="licence.pdf", owner_id=owner_id, now=clock.now)
    if is_row_committed:
        db.session.commit()
    db.session.rollback()
    (path,) = list_stored_paths()
    os.utime(path, (clock.now.timestamp(), clock.now.timestamp()))

    run_purge(hours=25)

    assert (count_rows(StoredFile), list_stored_paths()) == (0, [])


def test_completed_deletion_removes_the_files_of_that_person_only(
    client, create_client, create_admin, manager, managed_event, list_stored_paths
):
    kept_file_id = upload_pdf(client)
    leaver = create_client(manager)
    upload_pdf(leaver)
    add_document(leaver, upload_pdf(leaver))
    leaver.post("/certifications", json={"name": "Licence", "fileRef": upload_pdf(leaver), "expiresAt": "2028-01-01"})
    report = {
        "eventId": managed_event.id,
        "severity": "low",
        "description": "Spill",
        "photoRefs": [upload_photo(leaver)],
    }
    leaver.post("/incidents", json=report)
    request_id = leaver.post("/deletion-requests").json["id"]

    create_client(create_admin()).post(f"/deletion-requests/{request_id}/complete")

    assert [path.name for path in list_stored_paths()] == [kept_file_id.replace("-", "")]
    assert (count_rows(Certification), count_rows(Document)) == (0, 0)
