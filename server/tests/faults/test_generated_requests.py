"""No request makes a real server process fail, or answer outside the OpenAPI file.

`GENERATED_REQUEST_COUNT=30 pytest tests/faults/test_generated_requests.py` is the long run.
"""

import json
import os
from random import Random
from urllib.parse import quote, urlencode, urlsplit

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.databases import SERVER_DIRECTORY
from tests.access.route_case import RouteCase
from tests.access.route_table import ROUTE_CASES
from tests.faults.extreme_values import generate_extreme_arguments
from tests.support.clients import read_json
from tests.support.factories import build_workspace_body
from tests.support.processes import REQUEST_TIMEOUT_SECONDS, run_smtp_server

REQUESTS_PER_OPERATION = int(os.environ.get("GENERATED_REQUEST_COUNT", "3"))
# A seeded sample by default; the long run sends every extreme value.
EXTREME_VALUES_PER_OPERATION = 4 * REQUESTS_PER_OPERATION
RANDOM_SEED = 20270612
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())
OPERATIONS = [(method, path) for path, methods in DOCUMENT["paths"].items() for method in methods]

ACCOUNT_CASES = [
    RouteCase("GET /health", set()),
    RouteCase("POST /auth/code", set(), {"email": "jo@example.com"}),
    RouteCase("POST /auth/verify", set(), {"email": "jo@example.com", "code": "123456"}),
    RouteCase("POST /auth/sign-out", set()),
    RouteCase("GET /me", set()),
    RouteCase("PATCH /me", set(), {"displayName": "Jo"}),
    RouteCase("DELETE /me", set()),
    RouteCase("GET /me/reminders", set()),
    RouteCase("POST /workspaces", set(), build_workspace_body()),
    RouteCase("POST /invites/join", set(), {"code": "$code"}),
    RouteCase("GET /calendar-feeds/{token}.ics", set()),
]
ROUTE_CASE_BY_OPERATION = {
    (route_case.method, route_case.path): route_case
    for route_case in reversed(ROUTE_CASES + ACCOUNT_CASES)
}


@pytest.fixture(scope="module", autouse=True)
def smtp_server(settings):
    with run_smtp_server(settings.smtp_port):
        yield


@pytest.fixture(scope="module")
def schema():
    return schemathesis.openapi.from_dict(DOCUMENT)


@pytest.fixture
def headers(scenario):
    return {"Authorization": f"Bearer {scenario.callers['owner'].token}"}


@pytest.fixture
def route_case(method, path):
    return ROUTE_CASE_BY_OPERATION[method, path]


@pytest.fixture
def ids(scenario, path):
    if "{token}" not in path:
        return scenario.ids
    feed_path = f"/workspaces/{scenario.ids['workspaceId']}/calendar-feed"
    url = read_json(scenario.callers["owner"].post(feed_path))["url"]
    return {"token": urlsplit(url).path.removeprefix("/calendar-feeds/").removesuffix(".ics")}


def insert_real_ids(values, route_case, ids):
    """Replace generated ids and versions, so that a request gets past the 404 and the 409."""
    if not isinstance(values, dict):
        return
    valid_values = (route_case.body or {}) | route_case.query
    real_values = {"version": valid_values.get("version")} | ids
    values.update({name: real_values[name] for name in values.keys() & real_values.keys()})


def encode_values(values):
    """HTTP clients refuse to encode a lone surrogate."""
    return {name: str(value).encode(errors="surrogatepass") for name, value in values.items()}


def send_arguments(server, headers, route_case, arguments):
    path_values = {name: quote(value) for name, value in encode_values(arguments["path"]).items()}
    url = f"{route_case.path.format(**path_values)}?{urlencode(encode_values(arguments['query']))}"
    if route_case.files:
        fields = encode_values(arguments["body"] or {})
        data = {quote(name, errors="surrogatepass"): value for name, value in fields.items()}
        request = server.http_client.build_request(
            "POST", url, headers=headers, data=data, files=route_case.files
        )
        # Schemathesis reads the request's body, so it must not be a stream.
        request.read()
        return server.http_client.send(request)
    return server.http_client.request(
        route_case.method,
        url,
        headers=headers | {"Content-Type": "application/json"},
        content=None if arguments["body"] is None else json.dumps(arguments["body"]),
    )


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_generated_request_gets_a_documented_response(
    server, schema, checkpoint, headers, route_case, ids, method, path
):
    operation = schema[path][method]
    real_ids = route_case.resolve_aliases(ids)
    path_parameters = {item.name: real_ids[item.name] for item in operation.path_parameters}
    cases = operation.as_strategy(path_parameters=path_parameters)

    @hypothesis.seed(RANDOM_SEED)
    @hypothesis.settings(
        max_examples=REQUESTS_PER_OPERATION,
        deadline=None,
        database=None,
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(cases)
    def check_case(case):
        insert_real_ids(case.query, route_case, ids)
        insert_real_ids(case.body, route_case, ids)
        response = case.call_and_validate(
            str(server.http_client.base_url),
            headers=headers,
            checks=CHECKS,
            timeout=REQUEST_TIMEOUT_SECONDS,
        )
        if method != "get" and response.status_code < 300:
            checkpoint.restore_state()

    check_case()


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_extreme_value_in_a_valid_request_gets_a_documented_response(
    server, schema, checkpoint, headers, route_case, ids, method, path
):
    valid_arguments = route_case.build_arguments(ids)
    extreme_arguments = list(generate_extreme_arguments(DOCUMENT, route_case, valid_arguments))
    Random(RANDOM_SEED).shuffle(extreme_arguments)
    case = schema[path][method].Case(path_parameters=valid_arguments["path"])
    response_by_status = {}

    for arguments in [valid_arguments, *extreme_arguments[:EXTREME_VALUES_PER_OPERATION]]:
        response = send_arguments(server, headers, route_case, arguments)
        assert not response.is_server_error, ascii((response.url, arguments["body"]))
        response_by_status[response.status_code] = response
        if method != "get" and response.is_success:
            checkpoint.restore_state()

    for response in response_by_status.values():
        case.validate_response(response, checks=CHECKS)
