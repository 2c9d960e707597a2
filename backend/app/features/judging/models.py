from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index, SmallInteger, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from app.core.database import NOT_EXPORTED, Base, UserId

# Each value is a `Verdict` as the array [state, measured, limit, reason], under its rule id.
StoredVerdicts = dict[str, list[str | float | None]]


class TradeJudgement(Base):
    """The rule results of one trade. Once a user has saved a plan, each of their trades has a row."""

    __tablename__ = "trade_judgements"
    __table_args__ = (
        Index(None, "user_id", "opened_at"),
        # The journal's filters by broken rule.
        Index(None, "user_id", postgresql_where=text("broken_count > 0")),
        Index(None, "broken_keys", postgresql_using="gin", postgresql_where=text("broken_count > 0")),
        Index("ix_trade_judgements_lacks_bars", "opened_at", postgresql_where=text("lacks_bars")),
        Index(
            "ix_trade_judgements_lacks_earnings", "opened_at", postgresql_where=text("lacks_earnings_date")
        ),
    )

    trade_id: Mapped[UUID] = mapped_column(ForeignKey("trades.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UserId]
    followed_count: Mapped[int] = mapped_column(SmallInteger)
    broken_count: Mapped[int] = mapped_column(SmallInteger)
    # The trade's opening time when it was judged.
    opened_at: Mapped[datetime]
    # None if every plan was deleted. Versions are deleted only with their user, so it needs no foreign key.
    plan_version_id: Mapped[UUID | None]
    # Whether the plan is the trade's setup rather than the default plan.
    is_by_setup: Mapped[bool]
    # Broken entry conditions appear once, as "entryCondition".
    broken_keys: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # Whether a result is open for want of this market data.
    lacks_bars: Mapped[bool] = mapped_column(server_default="false", info=NOT_EXPORTED)
    lacks_earnings_date: Mapped[bool] = mapped_column(server_default="false", info=NOT_EXPORTED)
    currency: Mapped[str]
    # The account size when the trade was first judged with one.
    account_size: Mapped[Decimal | None]
    # See `HistoryFacts.drawdown_checkpoint`.
    drawdown_checkpoint: Mapped[Decimal | None] = mapped_column(info=NOT_EXPORTED)
    condition_verdicts: Mapped[StoredVerdicts] = mapped_column(JSON)
    rule_verdicts: Mapped[StoredVerdicts] = mapped_column(JSON)
