"""Reads closed trades as one packed value per column, which is far cheaper than one object per row."""

from typing import Any

import numpy as np
import pandas as pd
from sqlalchemy import ColumnElement, Float, Text, case, cast, func, literal, literal_column, select

from app.core.runtime import Context
from app.engines.performance.closed_trades import ClosedTrades, Labels
from app.features.accounts.models import User
from app.features.judging.models import TradeJudgement
from app.features.trades.models import Trade

# PostgreSQL counts microseconds from 2000-01-01.
_POSTGRES_EPOCH_MICROSECONDS = 946_684_800 * 10**6
_SEPARATOR = "\x1f"

# Each value is the SQL for a column's big-endian bytes, and the NumPy type that reads them.
_BINARY_COLUMNS: dict[str, tuple[ColumnElement[Any], str]] = {
    "ids": (func.uuid_send(Trade.id), "V16"),
    "opened_at": (func.timestamptz_send(Trade.opened_at), ">i8"),
    "closed_at": (func.timestamptz_send(Trade.closed_at), ">i8"),
    "has_entry_date": (func.boolsend(Trade.has_open_time), "?"),
    "has_entry_time": (func.boolsend(Trade.has_open_time & Trade.has_time_of_day), "?"),
    "pnl": (func.float8send(cast(func.coalesce(Trade.base_pnl, Trade.pnl), Float)), ">f8"),
    "risk": (
        func.float8send(
            func.coalesce(cast(Trade.initial_risk * func.coalesce(Trade.base_rate, 1), Float), float("nan"))
        ),
        ">f8",
    ),
    "followed_count": (
        func.int4send(func.coalesce(TradeJudgement.followed_count, literal_column("0"))),
        ">i4",
    ),
    "broken_count": (func.int4send(func.coalesce(TradeJudgement.broken_count, literal_column("0"))), ">i4"),
}


def _get_reported_currency(user: User) -> ColumnElement[str]:
    """Return the SQL for the currency in which a trade counts: the base one if it has a rate."""
    return case((Trade.base_rate.is_(None), Trade.currency), else_=user.base_currency)


def load_closed_trades(context: Context, user: User, conditions: list[ColumnElement[bool]]) -> ClosedTrades:
    """`conditions` must select closed trades only."""
    text_columns = {
        "currency": _get_reported_currency(user),
        "symbol": Trade.symbol,
        "side": Trade.side,
        "tag": Trade.tag,
        "setup": Trade.setup_plan_id,
        "broken_keys": func.array_to_string(TradeJudgement.broken_keys, ","),
    }
    aggregates = [
        func.string_agg(column, literal(b"")).label(name) for name, (column, _) in _BINARY_COLUMNS.items()
    ] + [
        func.string_agg(func.coalesce(cast(column, Text), ""), _SEPARATOR).label(name)
        for name, column in text_columns.items()
    ]
    query = select(*aggregates).select_from(Trade).outerjoin(TradeJudgement).where(*conditions)
    packed = context.session.execute(query).mappings().one()

    columns: dict[str, Any] = {name: _parse_labels(packed[name]) for name in text_columns}
    for name, (_, dtype) in _BINARY_COLUMNS.items():
        columns[name] = np.frombuffer(packed[name] or b"", dtype).astype(np.dtype(dtype).newbyteorder("="))
    for name in ("opened_at", "closed_at"):
        columns[name] += _POSTGRES_EPOCH_MICROSECONDS
    return ClosedTrades(**columns)[np.argsort(columns["closed_at"], kind="stable")]


def _parse_labels(packed: str | None) -> Labels:
    codes, names = pd.factorize(np.array([] if packed is None else packed.split(_SEPARATOR), dtype=object))
    return Labels(codes, list(names))
