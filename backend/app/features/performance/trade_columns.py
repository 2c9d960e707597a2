"""Reads closed trades as one packed value per column, which is far cheaper than one object per row."""

from functools import reduce
from typing import Any

import numpy as np
import pandas as pd
from numpy.typing import NDArray
from sqlalchemy import BigInteger, ColumnElement, Float, Integer, Text, case, cast, func, literal, select

from app.core.runtime import Context
from app.engines.performance.closed_trades import ClosedTrades, Labels
from app.engines.positions.types import Side, TradeTag
from app.features.accounts.models import User
from app.features.judging.models import TradeJudgement
from app.features.trades.models import Trade

# PostgreSQL counts microseconds from 2000-01-01.
_POSTGRES_EPOCH_MICROSECONDS = 946_684_800 * 10**6
_SEPARATOR = "\x1f"
_SIDE_NAMES: list[str] = [Side.LONG, Side.SHORT]
_TAG_NAMES: list[str] = ["", *TradeTag]

# Integers below 256. They share one 8-byte column, because the query's cost grows with its column count.
_BYTE_COLUMNS: dict[str, ColumnElement[Any]] = {
    "has_entry_date": cast(Trade.has_open_time, Integer),
    "has_entry_time": cast(Trade.has_open_time & Trade.has_time_of_day, Integer),
    "side": cast(Trade.side == Side.SHORT, Integer),
    "tag": case((Trade.tag.is_(None), 0), *((Trade.tag == tag, _TAG_NAMES.index(tag)) for tag in TradeTag)),
    "followed_count": func.coalesce(TradeJudgement.followed_count, 0),
    "broken_count": func.coalesce(TradeJudgement.broken_count, 0),
}
_PACKED_BYTES = reduce(lambda packed, column: cast(packed, BigInteger) * 256 + column, _BYTE_COLUMNS.values())
_RISK = func.coalesce(cast(Trade.initial_risk * func.coalesce(Trade.base_rate, 1), Float), float("nan"))
# Each value is the SQL for a column's big-endian bytes, and the NumPy type that reads them.
_BINARY_COLUMNS: dict[str, tuple[ColumnElement[Any], str]] = {
    "ids": (func.uuid_send(Trade.id), "V16"),
    "opened_at": (func.timestamptz_send(Trade.opened_at), ">i8"),
    "closed_at": (func.timestamptz_send(Trade.closed_at), ">i8"),
    "pnl": (func.float8send(cast(func.coalesce(Trade.base_pnl, Trade.pnl), Float)), ">f8"),
    "risk": (func.float8send(_RISK), ">f8"),
    "bytes": (func.int8send(_PACKED_BYTES), ">i8"),
}


def _get_reported_currency(user: User) -> ColumnElement[str]:
    """Return the SQL for the currency in which a trade counts: the base one if it has a rate."""
    return case((Trade.base_rate.is_(None), Trade.currency), else_=user.base_currency)


def load_closed_trades(context: Context, user: User, conditions: list[ColumnElement[bool]]) -> ClosedTrades:
    """`conditions` must select closed trades only."""
    text_columns = {
        "currency": _get_reported_currency(user),
        "symbol": Trade.symbol,
        "setup": Trade.setup_plan_id,
        "broken_keys": func.array_to_string(TradeJudgement.broken_keys, ","),
    }
    aggregates = [
        func.string_agg(column, literal(b"")).label(name) for name, (column, _) in _BINARY_COLUMNS.items()
    ] + [
        func.string_agg(func.coalesce(cast(column, Text), ""), _SEPARATOR).label(name)
        for name, column in text_columns.items()
    ]
    # With the user's id, the planner need not read the judgements of other users.
    is_judgement = (TradeJudgement.trade_id == Trade.id) & (TradeJudgement.user_id == user.id)
    query = select(*aggregates).select_from(Trade).outerjoin(TradeJudgement, is_judgement).where(*conditions)
    packed = context.session.execute(query).mappings().one()

    columns: dict[str, Any] = {name: _parse_labels(packed[name]) for name in text_columns}
    for name, (_, dtype) in _BINARY_COLUMNS.items():
        columns[name] = np.frombuffer(packed[name] or b"", dtype).astype(np.dtype(dtype).newbyteorder("="))
    for name in ("opened_at", "closed_at"):
        columns[name] += _POSTGRES_EPOCH_MICROSECONDS
    columns |= _unpack_bytes(columns.pop("bytes"))
    return ClosedTrades(**columns)[np.argsort(columns["closed_at"], kind="stable")]


def _unpack_bytes(packed: NDArray[np.int64]) -> dict[str, Any]:
    values = {name: packed >> 8 * index & 255 for index, name in enumerate(reversed(_BYTE_COLUMNS))}
    return {
        **values,
        "has_entry_date": values["has_entry_date"].astype(bool),
        "has_entry_time": values["has_entry_time"].astype(bool),
        "side": Labels(values["side"], _SIDE_NAMES),
        "tag": Labels(values["tag"], _TAG_NAMES),
    }


def _parse_labels(packed: str | None) -> Labels:
    codes, names = pd.factorize(np.array([] if packed is None else packed.split(_SEPARATOR), dtype=object))
    return Labels(codes, list(names))
