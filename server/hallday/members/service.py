from hallday.members.models import Member, Role
from hallday.users.models import User


def build_member(user: User, role: Role) -> Member:
    return Member(
        user_id=user.id,
        display_name=user.display_name or user.email.partition("@")[0],
        email=user.email,
        role=role,
        can_book=role != "staff",
        can_edit_payments=role != "staff",
        status="active",
    )
