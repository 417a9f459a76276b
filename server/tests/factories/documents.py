from datetime import date

import pytest

from crewpin.documents.models import Certification, ReviewStatus
from crewpin.files.models import StoredFile
from tests.support.database import save


@pytest.fixture
def create_certification(clock):
    """Create a verified certification. Its file has a row and no bytes."""

    def create(user, **values):
        stored_file = StoredFile(
            owner_id=user.id,
            name="licence.pdf",
            content_type="application/pdf",
            size_bytes=1,
            reference_count=1,
            created_at=clock.now,
        )
        defaults = {"name": "Personal licence", "expires_at": date(2028, 1, 1), "review_status": ReviewStatus.VERIFIED}
        return save(Certification(user_id=user.id, file_id=save(stored_file).id, **{**defaults, **values}))

    return create
