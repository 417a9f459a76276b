import re

_SECRET_PATTERN = re.compile(
    r"""
    eyJ[\w-]*\.[\w.-]+                                              # a JWT
    | \bBearer\ \S+
    | \b\w{0,20}(?:password|token)["']?\s?[:=]\s?(?:"[^"]*"|[^\s&,}]+)
    | \bcode["']?\s?[:=]\s?["']?\d{6}\b["']?                        # a sign-in code
    | (?:-?\d\.\d+(?:e-?\d+)?,\s?){15,}-?[\d.e-]*                   # a face descriptor
    """,
    re.VERBOSE | re.IGNORECASE,
)


def sanitize_report_text(text: str, *, max_length: int) -> str:
    """Truncate text and remove secrets. A crash report is never refused for its content."""
    return _SECRET_PATTERN.sub("[redacted]", text[:max_length].replace("\0", ""))
