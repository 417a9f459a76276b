"""The wording of account mail."""

from crewpin.users.mail import AccountMail


def build_invitation_mail(agency_name: str, *, link: str) -> AccountMail:
    return AccountMail(
        subject=f"Join {agency_name} on Crewpin",
        paragraphs=[
            f"{agency_name} has set up your account in Crewpin, the app for its events, shifts and messages.",
            "Choose a password, then open the Crewpin app and sign in with this email address.",
        ],
        button_label="Set your password",
        button_url=link,
        footnote="The link works once, for 7 days. After that, tap “Forgot password” in the app for a new one.",
    )


def build_requested_reset_mail(*, link: str) -> AccountMail:
    return AccountMail(
        subject="Reset your Crewpin password",
        paragraphs=["We received a request to reset your password. Choosing a new one signs you out on every phone."],
        button_label="Choose a new password",
        button_url=link,
        footnote="The link works once, for 1 hour. If you didn't ask for it, ignore this email: nothing has changed.",
    )


def build_forced_reset_mail(agency_name: str, *, link: str) -> AccountMail:
    return AccountMail(
        subject="Reset your Crewpin password",
        paragraphs=[f"{agency_name} has reset your password and signed you out. Choose a new one to sign in again."],
        button_label="Choose a new password",
        button_url=link,
        footnote="The link works once, for 1 hour. After that, tap “Forgot password” in the app for a new one.",
    )


def build_face_enrolled_mail(agency_name: str) -> AccountMail:
    return AccountMail(
        subject="Face verification is set up",
        paragraphs=[
            "Your face now confirms that it's you when you sign in and clock in.",
            "We store 128 numbers that describe your face, encrypted, and never a photo.",
            "They are removed when your face is reset or your account is deleted.",
        ],
        footnote=f"If this wasn't you, tell {agency_name} straight away so that they can secure your account.",
    )
