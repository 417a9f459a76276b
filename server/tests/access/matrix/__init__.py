"""Who may call each route. Permissions are stated here independently of the views' decorators."""

from tests.access.matrix import accounts, documents, messaging, scheduling, timesheets

ENTRIES_BY_AREA = {
    "accounts": accounts.ENTRIES,
    "documents": documents.ENTRIES,
    "messaging": messaging.ENTRIES,
    "scheduling": scheduling.ENTRIES,
    "timesheets": timesheets.ENTRIES,
}
ENTRIES = [entry for entries in ENTRIES_BY_AREA.values() for entry in entries]

# These need no session. Those that act on an account take another credential: a password, code, link or ticket.
PUBLIC_ROUTES = {
    "GET /health",
    "GET /ready",
    "POST /errors",
    "GET /auth/options",
    "POST /auth/login",
    "POST /auth/codes",
    "POST /auth/codes/verify",
    "POST /auth/reset",
    "GET /auth/password",
    "POST /auth/password",
    "POST /auth/password-form",
    "GET /ws",
}
FACE_STEP_ROUTES = {"POST /auth/face", "POST /auth/logout"}
