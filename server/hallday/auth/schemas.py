from typing import Annotated

from pydantic import StringConstraints

from hallday.fields import AccountEmail
from hallday.schemas import RequestModel, ResponseModel


class CodeRequest(RequestModel):
    email: AccountEmail


class CodeVerification(RequestModel):
    email: AccountEmail
    code: Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]


class TokenResponse(ResponseModel):
    token: str
