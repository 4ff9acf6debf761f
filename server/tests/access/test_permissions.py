import pytest

from tests.access.route_table import MEMBERS, NON_WORKSPACE_PATHS, ROUTE_CASES
from tests.support.clients import get_error

NON_MEMBER_REFUSALS = {
    "removed_manager": (404, "workspace_not_found"),
    "foreign_manager": (404, "workspace_not_found"),
    "anonymous": (401, "unauthorized"),
}


def test_table_covers_every_workspace_route(shared_client):
    documented_routes = {
        (method, path)
        for path, operations in shared_client.app.openapi()["paths"].items()
        for method in operations
        if path not in NON_WORKSPACE_PATHS
    }

    assert {(case.method, case.path) for case in ROUTE_CASES} == documented_routes


@pytest.mark.parametrize("case", ROUTE_CASES, ids=lambda case: case.route)
def test_route_accepts_exactly_the_permitted_callers(scenario, checkpoint, case):
    outcomes = {}
    for name, caller in scenario.callers.items():
        response = case.send_request(caller, case.build_arguments(scenario.ids))
        outcomes[name] = "accepted" if response.is_success else get_error(response)
        if response.is_success and case.method != "get":
            checkpoint.restore_state()

    assert outcomes == NON_MEMBER_REFUSALS | {
        name: "accepted" if name in case.permitted_callers else case.refusal for name in MEMBERS
    }
