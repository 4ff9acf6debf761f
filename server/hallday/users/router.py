from fastapi import APIRouter

from hallday.auth.dependencies import CurrentUser
from hallday.dependencies import AppServices, DatabaseSession
from hallday.errors import describe_errors
from hallday.users import deletion, service
from hallday.users.schemas import UserResponse, UserUpdate

router = APIRouter(tags=["users"], responses=describe_errors(401))


@router.get("/me")
async def get_profile(user: CurrentUser, session: DatabaseSession) -> UserResponse:
    return await service.load_profile(session, user)


@router.patch("/me")
async def update_profile(
    body: UserUpdate, user: CurrentUser, session: DatabaseSession
) -> UserResponse:
    await service.update_user(session, user, body)
    return await service.load_profile(session, user)


@router.delete("/me", status_code=204, responses=describe_errors(409))
async def delete_account(
    user: CurrentUser, session: DatabaseSession, services: AppServices
) -> None:
    """Erase the account, and each workspace that has no other active member.

    An owner with teammates gets `ownership_transfer_required`.
    """
    await deletion.delete_account(session, services, user)
