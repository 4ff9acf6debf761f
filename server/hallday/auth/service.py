"""Sign-in by a mailed code."""

from datetime import timedelta

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hallday.auth.codes import hash_code, matches_code_hash
from hallday.auth.models import SignInCode
from hallday.dependencies import Services
from hallday.errors import InvalidCodeError, ServiceUnavailableError
from hallday.mail import Mail
from hallday.rate_limits.service import RateLimit, consume_rate_limits, refund_rate_limits
from hallday.users.models import User

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
INVALID_CODE_MESSAGE = f"code is wrong, expired, used, or was tried {MAX_ATTEMPT_COUNT} times"


def build_code_rate_limits(email: str, client_address: str) -> list[RateLimit]:
    hour, day = timedelta(hours=1), timedelta(days=1)
    email_and_address = f"{email} {client_address}"
    return [
        RateLimit(100, "codes an hour per IP address", hour, client_address),
        RateLimit(30, "codes a day per email", day, email),
        RateLimit(10, "codes a day per email and IP address", day, email_and_address),
        RateLimit(5, "codes an hour per email and IP address", hour, email_and_address),
    ]


def build_code_mail(email: str, code: str) -> Mail:
    return Mail(
        recipient=email,
        subject=f"{code} is your Hallday code",
        body=(
            f"Your Hallday sign-in code is {code}\n\n"
            f"It works once, for {CODE_LIFETIME_MINUTES} minutes.\n"
            "If you didn't ask for it, you can ignore this email.\n"
        ),
    )


async def send_code(
    session: AsyncSession, services: Services, email: str, client_address: str
) -> None:
    """Mail a new code. If the mail fails, the previous code and the rate limits are unaffected."""
    now = services.get_current_time()
    rate_limits = build_code_rate_limits(email, client_address)
    await consume_rate_limits(session, rate_limits, now)
    # Hold no row lock or pooled connection while the SMTP server answers.
    await session.commit()

    code = services.generate_code()
    code_hash = await run_in_threadpool(hash_code, code, services.settings.secret_key)
    try:
        await services.mailer.send_mail(build_code_mail(email, code))
    except ServiceUnavailableError:
        await refund_rate_limits(session, rate_limits)
        await session.commit()
        raise

    values = {
        "code_hash": code_hash,
        "attempt_count": 0,
        "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )


async def redeem_code(session: AsyncSession, services: Services, email: str, code: str) -> None:
    """Use up the code of `email`. The UPDATE's row lock serializes simultaneous attempts."""
    code_hash = await session.scalar(
        update(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.attempt_count < MAX_ATTEMPT_COUNT,
            SignInCode.expires_at > services.get_current_time(),
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode.code_hash)
    )
    if code_hash is None:
        raise InvalidCodeError(INVALID_CODE_MESSAGE)
    secret_key = services.settings.secret_key
    if not await run_in_threadpool(matches_code_hash, code, code_hash, secret_key):
        # Commit the attempt, which the error would otherwise roll back.
        await session.commit()
        raise InvalidCodeError(INVALID_CODE_MESSAGE)
    await session.execute(delete(SignInCode).where(SignInCode.email == email))


async def get_or_create_user(session: AsyncSession, email: str) -> User:
    users = await session.scalars(
        insert(User)
        # fastapi-users requires `hashed_password`; an empty hash matches no password.
        .values(email=email, hashed_password="", is_verified=True)
        .on_conflict_do_update(index_elements=["email"], set_={"is_verified": True})
        .returning(User)
    )
    return users.one()
