"""Moves bars between NumPy and the `bars` table in binary, without a Python object per row."""

import struct
from collections.abc import Sequence
from datetime import UTC, datetime
from typing import cast

import numpy as np
import psycopg
from sqlalchemy import text

from app.core.runtime import Context
from app.engines.market.sessions import get_bar_close_times
from app.engines.market.types import BarBatch, BarSeries, Timeframe

_POSTGRES_EPOCH = int(datetime(2000, 1, 1, tzinfo=UTC).timestamp())
_COPY_STATEMENT = (
    "COPY bars (symbol, timeframe, time, close_time, open, high, low, close, volume, is_rolled_up) "
    "FROM STDIN (FORMAT BINARY)"
)
_COPY_HEADER = b"PGCOPY\n\xff\r\n\0" + struct.pack(">ii", 0, 0)
_COPY_TRAILER = struct.pack(">h", -1)

_SELECT_PACKED_BARS = text("""
    SELECT requested.symbol, (
        SELECT string_agg(
            float8send(date_part('epoch', time)) || float8send(open) || float8send(high)
                || float8send(low) || float8send(close) || float8send(volume),
            ''::bytea ORDER BY time
        )
        FROM (
            SELECT * FROM bars
            WHERE symbol = requested.symbol AND timeframe = :timeframe
                AND time >= coalesce(CAST(:start AS timestamptz), '-infinity')
                AND time < :until AND close_time <= :until
            ORDER BY time DESC LIMIT :limit
        ) AS newest
    )
    FROM unnest(CAST(:symbols AS text[])) AS requested (symbol)
""")


def select_bars(
    context: Context,
    symbols: Sequence[str],
    timeframe: Timeframe,
    *,
    until: datetime,
    start: datetime | None = None,
    limit: int | None = None,
) -> dict[str, BarSeries]:
    """Return each symbol's newest `limit` bars from `start` that had closed by `until`, if it has any."""
    parameters = {
        "symbols": list(symbols),
        "timeframe": timeframe.value,
        "start": start,
        "until": until,
        "limit": limit,
    }
    return {
        symbol: BarSeries.from_matrix(np.frombuffer(packed, ">f8").reshape(-1, 6).T)
        for symbol, packed in context.session.execute(_SELECT_PACKED_BARS, parameters)
        if packed is not None
    }


def _encode_rows(batch: BarBatch, is_rolled_up: bool) -> bytes:
    """Encode `batch` as tuples of PostgreSQL's binary COPY format: a field count, then sized fields."""
    series = batch.series
    close_times = get_bar_close_times(batch.asset.calendar, batch.timeframe, series.time)
    columns = [
        np.array(batch.asset.symbol.encode()),
        np.array(batch.timeframe.encode()),
        *(((times - _POSTGRES_EPOCH) * 1_000_000).astype(">i8") for times in (series.time, close_times)),
        *series.to_matrix()[1:].astype(">f8"),
        np.array(is_rolled_up),
    ]
    fields = [np.array(len(columns), ">i2")]
    for column in columns:
        fields += [np.array(column.itemsize, ">i4"), column]
    rows = np.empty(len(series), [(f"field_{index}", field.dtype) for index, field in enumerate(fields)])
    for index, field in enumerate(fields):
        rows[f"field_{index}"] = field
    return rows.tobytes()


def insert_bars(context: Context, batches: Sequence[BarBatch], is_rolled_up: bool) -> None:
    connection = cast(psycopg.Connection, context.session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(_COPY_STATEMENT) as copy:
        copy.write(_COPY_HEADER)
        for batch in batches:
            copy.write(_encode_rows(batch, is_rolled_up))
        copy.write(_COPY_TRAILER)
