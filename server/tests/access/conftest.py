import pytest

from crewpin.core.permissions import Permission


@pytest.fixture
def outsiders(create_user, create_manager, create_client_user, create_event, create_shift, roles):
    """Users who belong to an event of their own, and to none of the scenario's."""
    planner_permissions = [*roles["Manager"].permissions, Permission.EVENTS_MANAGE, Permission.DASHBOARD_VIEW]
    users = {
        "unrelated_worker": create_user(),
        "other_manager": create_manager(),
        "other_planner": create_user(permissions=planner_permissions),
        # The server must cap a client's permissions, whatever the role grants.
        "other_client_user": create_client_user(permissions=list(Permission)),
    }
    event = create_event(
        managers=[users["other_manager"], users["other_planner"]], org_id=users["other_client_user"].org_id
    )
    create_shift(event=event, user=users["unrelated_worker"])
    return users
