from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import NOT_EXPORTED, Base, UserId, UuidPrimaryKey
from app.providers.receipts.protocol import ProductKind, PurchaseKey, PurchaseStatus, Store


class Purchase(Base):
    """The state of a subscription or a pack, as the store last reported it."""

    __tablename__ = "purchases"
    __table_args__ = (UniqueConstraint("store", "purchase_id"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    store: Mapped[Store]
    kind: Mapped[ProductKind]
    purchase_id: Mapped[str] = mapped_column(info=NOT_EXPORTED)
    product_id: Mapped[str | None]
    status: Mapped[PurchaseStatus] = mapped_column(default=PurchaseStatus.UNVERIFIED)
    expires_at: Mapped[datetime | None]
    will_renew: Mapped[bool] = mapped_column(default=False)
    is_test: Mapped[bool] = mapped_column(default=False)
    needs_acknowledgement: Mapped[bool] = mapped_column(default=False)
    # When to read the purchase from the store again. None once only a notification can change it.
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)
    # Consecutive checks that the store did not answer.
    failure_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]

    @property
    def key(self) -> PurchaseKey:
        return PurchaseKey(self.store, self.kind, self.purchase_id)


class ClaimedPayment(Base):
    """A payment that can grant no further credits. The row outlives its user and then holds only the id."""

    __tablename__ = "claimed_payments"

    store: Mapped[Store] = mapped_column(primary_key=True)
    payment_id: Mapped[str] = mapped_column(primary_key=True)
    # None after account deletion, and for a payment that was voided before it granted anything.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
