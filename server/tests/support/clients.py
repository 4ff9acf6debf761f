"""HTTP clients that act as one signed-in user."""


class UserClient:
    """Sends the user's token, and prefixes each path with `path_prefix`."""

    def __init__(self, http_client, token, path_prefix=""):
        self.http_client = http_client
        self.token = token
        self.path_prefix = path_prefix

    def request(self, method, path, headers=None, **options):
        all_headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self.http_client.request(
            method, self.path_prefix + path, headers=all_headers, **options
        )

    def get(self, path, **options):
        return self.request("GET", path, **options)

    def post(self, path, **options):
        return self.request("POST", path, **options)

    def patch(self, path, **options):
        return self.request("PATCH", path, **options)

    def delete(self, path, **options):
        return self.request("DELETE", path, **options)


class MemberClient(UserClient):
    """Paths are relative to one workspace. `account` reaches the routes outside it."""

    def __init__(self, account, workspace_id):
        super().__init__(account.http_client, account.token, f"/workspaces/{workspace_id}")
        self.account = account
        self.workspace_id = workspace_id
        self.space_ids = [space["id"] for space in read_json(self.get("/spaces"))]
        [self.member_id] = [
            membership["id"]
            for membership in read_json(account.get("/me"))["memberships"]
            if membership["workspaceId"] == workspace_id
        ]

    def connect_through(self, http_client):
        """Return a client for the same member on another server process."""
        return MemberClient(UserClient(http_client, self.token), self.workspace_id)


def read_json(response):
    assert response.is_success, f"{response.status_code}: {response.text}"
    return response.json()


def get_error(response):
    return response.status_code, response.json()["code"]


def get_invalid_fields(response):
    assert response.status_code == 422, f"{response.status_code}: {response.text}"
    return [field_error["field"] for field_error in response.json()["fieldErrors"]]
