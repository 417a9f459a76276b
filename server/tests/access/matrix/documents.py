from tests.access.matrix.entry import Entry
from tests.factories.files import PDF_CONTENT

DOCUMENT_READERS = "documents.upload documents.review"
TRAINING_READERS = "training.view training.manage"
CERTIFICATION = {"name": "Personal licence", "fileRef": "$unused_file", "expiresAt": "2028-01-01"}
DOCUMENT = {"type": "Visa", "fileRef": "$unused_file"}
CONTENT_URL = {"contentUrl": "https://example.com/lifting"}
DUE_DATE = {"dueDate": "2027-04-01"}
ASSIGNMENT = {"userId": "$colleague", "moduleTitle": "Safe lifting", **CONTENT_URL, **DUE_DATE}
INCIDENT = {"eventId": "$event", "severity": "low", "description": "Wet floor"}

ENTRIES = [
    Entry("POST /files", "worker", "documents.upload incidents.report", file_content=PDF_CONTENT),
    Entry("GET /files/$file", "worker"),
    Entry("GET /files/$unused_file", "worker"),
    Entry("GET /files/$photo", "client_user"),
    Entry("GET /certifications", "worker", DOCUMENT_READERS),
    Entry("GET /certifications?userId=$worker", "admin", DOCUMENT_READERS),
    Entry("GET /certifications/lapsing", "admin", "documents.review"),
    Entry("GET /certifications/missing", "worker", "documents.upload"),
    Entry("GET /certifications/names", "worker", "documents.upload documents.review events.manage"),
    Entry("GET /certifications/$certification", "worker", DOCUMENT_READERS),
    Entry("POST /certifications", "worker", "documents.upload", CERTIFICATION, out_of_scope_statuses=(422,)),
    Entry("PATCH /certifications/$certification", "worker", "documents.upload", {"expiresAt": "2029-01-01"}),
    Entry("DELETE /certifications/$certification", "worker", "documents.upload"),
    Entry("POST /certifications/$certification/verify", "admin", "documents.review", {}),
    Entry("POST /certifications/$certification/reject", "admin", "documents.review", {"reason": "Unreadable"}),
    Entry("GET /documents", "worker", DOCUMENT_READERS),
    Entry("GET /documents?userId=$worker", "admin", DOCUMENT_READERS),
    Entry("GET /documents/$document", "worker", DOCUMENT_READERS),
    Entry("POST /documents", "worker", "documents.upload", DOCUMENT, out_of_scope_statuses=(422,)),
    Entry("PATCH /documents/$document", "worker", "documents.upload", {"type": "Visa"}),
    Entry("DELETE /documents/$document", "worker", "documents.upload"),
    Entry("GET /training-modules", "admin", "training.manage events.manage"),
    Entry("GET /training-modules/$module", "admin", "training.manage"),
    Entry("GET /training-modules/$module/candidates", "admin", "training.manage"),
    Entry("POST /training-modules", "admin", "training.manage", {"title": "Safe lifting", **CONTENT_URL}),
    Entry("PATCH /training-modules/$module", "admin", "training.manage", {"passMark": 50}),
    Entry("DELETE /training-modules/$unassigned_module", "admin", "training.manage"),
    Entry("POST /training-modules/$module/assign", "admin", "training.manage", {"userIds": ["$colleague"], **DUE_DATE}),
    Entry("GET /training-assignments", "worker", TRAINING_READERS),
    Entry("GET /training-assignments?userId=$worker", "admin", TRAINING_READERS),
    Entry("GET /training-assignments/summary", "worker", "training.view"),
    Entry("GET /training-assignments/$assignment", "worker", TRAINING_READERS),
    Entry("POST /training-assignments", "admin", "training.manage", ASSIGNMENT),
    Entry("PATCH /training-assignments/$assignment", "admin", "training.manage", DUE_DATE),
    Entry("DELETE /training-assignments/$assignment", "admin", "training.manage"),
    Entry("POST /training-assignments/$assignment/complete", "worker", "training.view", {"answers": [0]}),
    Entry("GET /incidents", "manager", "incidents.report"),
    Entry("GET /incidents?eventId=$event", "client_user", "incidents.report"),
    Entry("GET /incidents/$incident", "manager", "incidents.report"),
    Entry("POST /incidents", "manager", "incidents.report", INCIDENT),
    Entry("POST /incidents/$incident/resolve", "manager", "incidents.report", {}),
    Entry("POST /incidents/$resolved_incident/reopen", "manager", "incidents.report"),
]
