import datetime as dt

from sqlalchemy import BigInteger, Double, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import Base, UuidPrimaryKey
from app.data.assets import find_asset
from app.engines.market.types import Timeframe


class Bar(Base):
    """A closed bar. `time` is its open."""

    __tablename__ = "bars"

    symbol: Mapped[str] = mapped_column(primary_key=True)
    timeframe: Mapped[Timeframe] = mapped_column(primary_key=True)
    time: Mapped[dt.datetime] = mapped_column(primary_key=True)
    close_time: Mapped[dt.datetime]
    open: Mapped[float] = mapped_column(Double)
    high: Mapped[float] = mapped_column(Double)
    low: Mapped[float] = mapped_column(Double)
    close: Mapped[float] = mapped_column(Double)
    volume: Mapped[float] = mapped_column(Double)
    is_rolled_up: Mapped[bool]


class SeriesState(Base):
    """One row for each asset and timeframe that has bars."""

    __tablename__ = "bar_series"

    symbol: Mapped[str] = mapped_column(primary_key=True)
    timeframe: Mapped[Timeframe] = mapped_column(primary_key=True)
    # Random and replaced by every write, so a rolled-back or deleted version never recurs.
    version: Mapped[int] = mapped_column(BigInteger)
    last_close_time: Mapped[dt.datetime]
    is_simulated: Mapped[bool]


class Headline(Base):
    __tablename__ = "headlines"
    __table_args__ = (
        UniqueConstraint("symbol", "published_at", "title", postgresql_nulls_not_distinct=True),
        Index(None, "published_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    # None for news about the whole market.
    symbol: Mapped[str | None]
    published_at: Mapped[dt.datetime]
    title: Mapped[str]
    source: Mapped[str]
    url: Mapped[str | None]
    is_simulated: Mapped[bool]

    @property
    def display_symbol(self) -> str | None:
        asset = find_asset(self.symbol or "")
        return asset.display_symbol if asset else None


class EarningsDate(Base):
    __tablename__ = "earnings_dates"

    symbol: Mapped[str] = mapped_column(primary_key=True)
    # In the exchange's time zone.
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    is_simulated: Mapped[bool]
