from fastapi_users_db_sqlalchemy import SQLAlchemyBaseUserTableUUID
from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from hallday.database import Base


class User(SQLAlchemyBaseUserTableUUID, Base):
    __tablename__ = "user_account"
    # fastapi-users looks users up by lower(email).
    __table_args__ = (Index("uq_user_account_lower_email", text("lower(email)"), unique=True),)

    display_name: Mapped[str] = mapped_column(default="")
    email_reminders: Mapped[bool] = mapped_column(default=False)
