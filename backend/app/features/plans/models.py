from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.core.database import Base, UserId, UuidPrimaryKey
from app.engines.positions.types import Side
from app.engines.rules.templates import TemplateKey


class Plan(Base):
    __tablename__ = "plans"
    __table_args__ = (Index("uq_plans_default", "user_id", unique=True, postgresql_where=text("is_default")),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    name: Mapped[str]
    template: Mapped[TemplateKey]
    direction: Mapped[Side]
    is_scanner_plan: Mapped[bool] = mapped_column(default=False)
    # The default plan judges trades that have no setup.
    is_default: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    # A deleted plan is hidden but kept, because past trades refer to it and to its versions.
    deleted_at: Mapped[datetime | None]

    versions: Mapped[list["PlanVersion"]] = relationship(order_by="PlanVersion.number", lazy="selectin")

    @property
    def current_version(self) -> "PlanVersion":
        return self.versions[-1]


class PlanVersion(Base):
    """The rules of a plan from `created_at` until its next version. Only a new base currency edits it."""

    __tablename__ = "plan_versions"
    __table_args__ = (UniqueConstraint("plan_id", "number"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    plan_id: Mapped[UUID] = mapped_column(ForeignKey("plans.id", ondelete="CASCADE"))
    number: Mapped[int]
    # Serialised `RuleDraft`s: the entry conditions, then all 24 optional rules.
    rules: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    created_at: Mapped[datetime]
