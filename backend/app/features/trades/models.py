from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import JSON, BigInteger, ForeignKey, Identity, Index, Text, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import NOT_EXPORTED, Base, UserId, UuidPrimaryKey
from app.engines.positions.money import divide
from app.engines.positions.stops import StopChange
from app.engines.positions.types import Instrument, InstrumentKind, Leg, Side, TradeTag

LEGS_ADAPTER = TypeAdapter(list[Leg])
_STOP_CHANGES_ADAPTER = TypeAdapter(list[StopChange])
_NULLABLE_JSON = JSON(none_as_null=True)


class TradeStatus(StrEnum):
    PLANNED = "planned"
    OPEN = "open"
    CLOSED = "closed"


class LinkState(StrEnum):
    """How a planned trade relates to a real one."""

    PENDING = "pending"
    LINKED = "linked"
    # The user undid the link, so it does not link again.
    UNLINKED = "unlinked"


class Trade(Base):
    """A planned trade, or a position derived from fills. Amounts are in `currency` unless named `base_`."""

    __tablename__ = "trades"
    __table_args__ = (
        Index(None, "user_id", "listed_at", "id"),
        Index(None, "user_id", "opened_at"),
        Index(None, "user_id", "closed_at"),
        Index(None, "connection_id", "book", "opened_at"),
        Index(None, "user_id", "external_id", unique=True, postgresql_where=text("external_id IS NOT NULL")),
        Index("ix_trades_not_closed", "user_id", "listed_at", postgresql_where=text("status <> 'closed'")),
        Index("ix_trades_manual", "user_id", "opened_at", postgresql_where=text("connection_id IS NULL")),
        Index("ix_trades_converted", "listed_at", postgresql_where=text("base_rate IS DISTINCT FROM 1")),
        Index(None, "user_id", "symbol"),
        Index("ix_trades_with_note", "user_id", postgresql_where=text("note IS NOT NULL")),
        Index(None, "user_id", "tag", "listed_at"),
        Index(None, "setup_plan_id", "listed_at", postgresql_where=text("setup_plan_id IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    # None for a manual or planned trade.
    connection_id: Mapped[UUID | None] = mapped_column(ForeignKey("connections.id", ondelete="CASCADE"))
    # The client's idempotency key of a manual or planned trade.
    external_id: Mapped[str | None]

    # The figures. `figures.build_figures` derives them from a `Position`, which documents them.
    book: Mapped[str] = mapped_column(info=NOT_EXPORTED)
    position_key: Mapped[str] = mapped_column(info=NOT_EXPORTED)
    restart_at: Mapped[datetime | None] = mapped_column(info=NOT_EXPORTED)
    account: Mapped[str]
    hedge_side: Mapped[Side | None]
    symbol: Mapped[str]
    # The catalog's symbol, under which its bars are stored.
    asset_symbol: Mapped[str | None]
    kind: Mapped[InstrumentKind]
    currency: Mapped[str]
    price_currency: Mapped[str | None]
    multiplier: Mapped[Decimal]
    is_inverse: Mapped[bool]
    is_qty_in_lots: Mapped[bool]
    side: Mapped[Side]
    status: Mapped[TradeStatus]
    qty: Mapped[Decimal]
    open_qty: Mapped[Decimal]
    peak_qty: Mapped[Decimal]
    peak_value: Mapped[Decimal]
    entry: Mapped[Decimal]
    exit: Mapped[Decimal | None]
    fees: Mapped[Decimal]
    funding: Mapped[Decimal]
    unpriced_fees: Mapped[dict[str, str]] = mapped_column(JSON)
    pnl: Mapped[Decimal | None]
    # What the exits so far realised. It equals `pnl` once closed.
    realized_pnl: Mapped[Decimal]
    point_value: Mapped[Decimal | None]
    split_ratio: Mapped[Decimal]
    # For a planned trade, the time it was saved.
    opened_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]
    # `closed_at`, else `opened_at`: the journal's order and day.
    listed_at: Mapped[datetime] = mapped_column(info=NOT_EXPORTED)
    has_time_of_day: Mapped[bool]
    has_open_time: Mapped[bool]
    has_averaged_down: Mapped[bool]
    # Whether P&L was realised before the close. `LEGS_ADAPTER` reads the exits from `legs`.
    has_partial_exits: Mapped[bool]
    legs: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
    source_rate_currency: Mapped[str | None]
    source_rate: Mapped[Decimal | None]
    # Units of the user's base currency per unit of `currency` at `listed_at`; None without a rate.
    base_rate: Mapped[Decimal | None]
    base_pnl: Mapped[Decimal | None]

    # The annotations, which survive re-derivation.
    stop: Mapped[Decimal | None]
    initial_stop: Mapped[Decimal | None]
    # 1R: the loss on `peak_qty` at `initial_stop`, before fees.
    initial_risk: Mapped[Decimal | None]
    target: Mapped[Decimal | None]
    # Whether a missing stop means that the trade had none. True for a manual trade.
    reports_stops: Mapped[bool] = mapped_column(server_default="false")
    # The stop that the source last showed.
    reported_stop: Mapped[Decimal | None] = mapped_column(info=NOT_EXPORTED)
    stop_changes: Mapped[list[dict[str, Any]] | None] = mapped_column(_NULLABLE_JSON)
    has_widened_stop: Mapped[bool] = mapped_column(server_default="false")
    tag: Mapped[TradeTag | None]
    note: Mapped[str | None]
    # Plans are only ever marked as deleted, so the id stays valid.
    setup_plan_id: Mapped[UUID | None]
    # The planned trade that this one is linked to, and when that was saved.
    planned_trade_id: Mapped[UUID | None]
    planned_at: Mapped[datetime | None]
    # Set on a planned trade only.
    link_state: Mapped[LinkState | None]
    # The `Position` of the manual trade that this imported one replaced.
    replaced_position: Mapped[dict[str, Any] | None] = mapped_column(_NULLABLE_JSON)

    @property
    def instrument(self) -> Instrument:
        return Instrument(
            self.symbol,
            self.kind,
            self.currency,
            self.price_currency,
            self.multiplier,
            self.is_inverse,
            self.is_qty_in_lots,
        )

    @property
    def r_multiple(self) -> Decimal | None:
        return None if self.pnl is None or not self.initial_risk else divide(self.pnl, self.initial_risk)

    def list_legs(self) -> list[Leg]:
        return LEGS_ADAPTER.validate_python(self.legs)

    def list_stop_changes(self) -> list[StopChange]:
        return _STOP_CHANGES_ADAPTER.validate_python(self.stop_changes or [])


class RecordKind(StrEnum):
    FILL = "fill"
    ROUND_TRIP = "roundTrip"
    FUNDING = "funding"
    SPLIT = "split"


class ActivityRecord(Base):
    """One fill, round trip, funding payment or split of a connection, as its source reported it."""

    __tablename__ = "activity_records"
    __table_args__ = (
        Index(None, "connection_id", "book", "occurred_at"),
        Index(None, "connection_id", "key"),
        Index(None, "user_id", "occurred_at"),
        Index("ix_activity_records_orphans", "user_id", postgresql_where=text("is_orphan_close")),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UserId]
    connection_id: Mapped[UUID] = mapped_column(ForeignKey("connections.id", ondelete="CASCADE"))
    kind: Mapped[RecordKind]
    # Names the records that are grouped together.
    book: Mapped[str] = mapped_column(info=NOT_EXPORTED)
    key: Mapped[str]
    occurred_at: Mapped[datetime]
    payload: Mapped[dict[str, Any]] = mapped_column(JSON)
    # The file format or API that first reported it.
    source: Mapped[str]
    # "<source>:<key>" for each other source that reported it.
    aliases: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}", info=NOT_EXPORTED)
    # Every import that contained it, and the connection's id if a sync did. Undoing the last deletes it.
    batch_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), info=NOT_EXPORTED)
    # The user deleted the trade that this record opened.
    is_trade_deleted: Mapped[bool] = mapped_column(server_default="false")
    # The key of the last fill of that trade, where it takes no later fills.
    last_fill_key: Mapped[str | None] = mapped_column(info=NOT_EXPORTED)
    # A proven close that has no opening fill.
    is_orphan_close: Mapped[bool] = mapped_column(server_default="false")
