"""The declarative base, shared column types and the engine factory."""

import enum
import uuid
from datetime import datetime
from decimal import Decimal
from typing import Annotated, Any, ClassVar

from sqlalchemy import DateTime, Engine, Enum, ForeignKey, MetaData, Numeric, Text, create_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

from app.core.settings import Settings

UuidPrimaryKey = Annotated[uuid.UUID, mapped_column(primary_key=True, default=uuid.uuid4)]
# Every table of user data has a `user_id` column of this type: deletion and export depend on it.
UserId = Annotated[uuid.UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
# Pass as `mapped_column(info=NOT_EXPORTED)` to omit a secret or internal column from the account export.
NOT_EXPORTED = {"is_exported": False}


def _list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        Decimal: Numeric,
        enum.Enum: Enum(enum.Enum, native_enum=False, length=32, values_callable=_list_enum_values),
        enum.StrEnum: Enum(enum.StrEnum, native_enum=False, length=32, values_callable=_list_enum_values),
    }


def create_database_engine(settings: Settings) -> Engine:
    return create_engine(
        settings.sqlalchemy_url,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        # Parameters hold keys and trade data, which must not reach a logged exception.
        hide_parameters=True,
        connect_args={"options": "-c timezone=UTC", "connect_timeout": 5},
    )
