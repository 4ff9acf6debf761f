"""Values that PostgreSQL, UTF-8 or `datetime` cannot hold, for each input of an operation."""

EXTREME_TEXTS = ["a\x00b", "a\ud800b", "\ufdfa" * 200, "%_\\'\""]
EXTREME_INTEGERS = [-1, 2**31, 2**63, 10**400, float("inf")]
EXTREME_AMOUNTS = ["9" * 400, "1e999999999", "1e-999999999", "0e999999999", "NaN", float("nan")]
EXTREME_VALUES_BY_FORMAT = {
    "binary": [],
    "uuid": ["\x00", "\ud800"],
    "email": ["a\x00@example.com", "a\ud800@example.com", "a@\ud800.com", "İ" * 30 + "@ß.com"],
    "date": ["0001-01-01", "2000-01-01", "2100-12-31", "9999-12-31", 10**20, "\ud800"],
    "date-time": [
        "0001-01-01T00:00:00+23:45",
        "2000-01-01T00:00:00+23:45",
        "2100-12-31T23:45:00-23:45",
        "9999-12-31T23:45:00-23:45",
        10**20,
        "\ud800",
    ],
}


def list_scalar_values(schema):
    if schema.get("format") in EXTREME_VALUES_BY_FORMAT:
        return EXTREME_VALUES_BY_FORMAT[schema["format"]]
    if schema.get("type") == "string":
        return EXTREME_TEXTS + (EXTREME_AMOUNTS if "pattern" in schema else [])
    return EXTREME_INTEGERS if schema.get("type") == "integer" else []


def generate_variants(document, schema, valid_value):
    """Yield copies of `valid_value`, each with one scalar of `schema` set to an extreme value."""
    if "$ref" in schema:
        schema = document["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    yield from list_scalar_values(schema)
    for option in schema.get("anyOf", []):
        yield from generate_variants(document, option, valid_value)
    if "items" in schema:
        valid_item = valid_value[0] if valid_value else None
        yield from ([item] for item in generate_variants(document, schema["items"], valid_item))
    for name, field_schema in schema.get("properties", {}).items():
        for value in generate_variants(document, field_schema, valid_value.get(name)):
            yield valid_value | {name: value}


def generate_extreme_arguments(document, route_case, valid_arguments):
    """Yield variants of the arguments that `RouteCase.build_arguments` returns."""
    operation = document["paths"][route_case.path][route_case.method]
    for parameter in operation.get("parameters", []):
        # All routes read `workspaceId` through one dependency.
        if parameter["name"] != "workspaceId" or route_case.route == "PATCH W":
            source, schema = (
                parameter["in"],
                {"properties": {parameter["name"]: parameter["schema"]}},
            )
            for values in generate_variants(document, schema, valid_arguments[source]):
                yield valid_arguments | {source: values}
    for content in operation.get("requestBody", {}).get("content", {}).values():
        valid_body = valid_arguments["body"] or {}
        yield valid_arguments | {"body": valid_body | {"\x00\ud800": "unknown field"}}
        for body in generate_variants(document, content["schema"], valid_body):
            yield valid_arguments | {"body": body}
