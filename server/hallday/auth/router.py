from fastapi import APIRouter, Response

from hallday.auth import service
from hallday.auth.dependencies import CurrentUserAndToken, TokenStrategy
from hallday.auth.schemas import CodeRequest, CodeVerification, TokenResponse
from hallday.dependencies import AppServices, DatabaseSession
from hallday.errors import describe_errors
from hallday.rate_limits.dependencies import ClientAddress

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=202, response_class=Response, responses=describe_errors(429))
async def request_code(
    body: CodeRequest,
    session: DatabaseSession,
    services: AppServices,
    client_address: ClientAddress,
) -> None:
    """Mail a sign-in code. The response is the same for known and unknown addresses."""
    await service.send_code(session, services, body.email, client_address)


@router.post("/verify")
async def verify_code(
    body: CodeVerification, session: DatabaseSession, services: AppServices, strategy: TokenStrategy
) -> TokenResponse:
    """Exchange a code for a session token. The first sign-in creates the account."""
    await service.redeem_code(session, services, body.email, body.code)
    user = await service.get_or_create_user(session, body.email)
    return TokenResponse(token=await strategy.write_token(user))


@router.post("/sign-out", status_code=204, responses=describe_errors(401))
async def revoke_token(user_and_token: CurrentUserAndToken, strategy: TokenStrategy) -> None:
    user, token = user_and_token
    await strategy.destroy_token(token, user)
