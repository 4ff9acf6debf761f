"""A valid request to one route, and the callers who may send it."""

import json
from dataclasses import dataclass, field
from string import Template

WORKSPACE_PATH = "/workspaces/{workspaceId}"


@dataclass(frozen=True)
class RouteCase:
    """`route` is a method and an OpenAPI path, in which `W` stands for `WORKSPACE_PATH`.

    `$name` in `body` is the scenario's id of that name. `aliases` gives a parameter the id of
    another name. `body` is sent as form fields when there are `files`.
    """

    route: str
    permitted_callers: set
    body: dict | None = None
    query: dict = field(default_factory=dict)
    files: dict | None = None
    aliases: dict = field(default_factory=dict)
    refusal: tuple = (403, "forbidden")

    @property
    def method(self):
        return self.route.split()[0].lower()

    @property
    def path(self):
        return self.route.replace(" W", f" {WORKSPACE_PATH}").split()[1]

    def resolve_aliases(self, ids):
        return ids | {name: ids[target] for name, target in self.aliases.items()}

    def build_arguments(self, ids):
        """Return the request's values by their OpenAPI location."""
        resolved_ids = self.resolve_aliases(ids)
        body = json.loads(Template(json.dumps(self.body)).substitute(resolved_ids))
        return {"path": resolved_ids, "query": dict(self.query), "body": body}

    def send_request(self, caller, arguments):
        body = arguments["body"]
        content = {"data": body, "files": self.files} if self.files else {"json": body}
        url = self.path.format(**arguments["path"])
        return caller.request(self.method, url, params=arguments["query"], **content)
