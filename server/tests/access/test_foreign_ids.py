"""Sends an id of another workspace in each id parameter that the OpenAPI file declares."""

import json
from functools import reduce
from operator import getitem
from pathlib import Path

import pytest

from tests.access.route_table import ROUTE_CASES
from tests.support.clients import get_error, get_invalid_fields

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())


def find_uuid_locations(schema, location):
    """Yield the keys that lead to each UUID in `schema`, appended to `location`."""
    if "$ref" in schema:
        schema = OPENAPI["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    if schema.get("format") == "uuid":
        yield location
    if "items" in schema:
        yield from find_uuid_locations(schema["items"], (*location, 0))
    for option in schema.get("anyOf", []):
        yield from find_uuid_locations(option, location)
    for name, field_schema in schema.get("properties", {}).items():
        yield from find_uuid_locations(field_schema, (*location, name))


def find_id_locations(case):
    operation = OPENAPI["paths"][case.path][case.method]
    for parameter in operation.get("parameters", []):
        if parameter["in"] == "path" and parameter["schema"].get("format") != "date":
            yield "path", parameter["name"]
        else:
            yield from find_uuid_locations(parameter["schema"], ("query", parameter["name"]))
    for content in operation.get("requestBody", {}).get("content", {}).values():
        yield from find_uuid_locations(content["schema"], ("body",))


def list_id_parameters(*sources):
    """Pair the first case of each route with its ids. The permission test covers `workspaceId`."""
    first_cases = {case.route: case for case in reversed(ROUTE_CASES)}.values()
    return [
        pytest.param(case, location, id=f"{case.route} {location[-1]}")
        for case in first_cases
        for location in find_id_locations(case)
        if location[0] in sources and location[-1] != "workspaceId"
    ]


def send_foreign_id(scenario, case, location):
    *parent_keys, name = location
    arguments = case.build_arguments(scenario.ids)
    parent = reduce(getitem, parent_keys, arguments)
    parent[name] = case.resolve_aliases(scenario.foreign_ids)[name]
    return case.send_request(scenario.callers["owner"], arguments)


@pytest.mark.parametrize(("case", "location"), list_id_parameters("path"))
def test_foreign_id_in_the_path_is_not_found(scenario, case, location):
    assert get_error(send_foreign_id(scenario, case, location)) == (404, "not_found")


@pytest.mark.parametrize(("case", "location"), list_id_parameters("body", "query"))
def test_foreign_id_in_the_body_or_query_names_the_field(scenario, case, location):
    response = send_foreign_id(scenario, case, location)

    assert get_invalid_fields(response) == [".".join(map(str, location[1:]))]
