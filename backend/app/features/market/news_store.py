"""Writes headlines and earnings dates."""

from collections.abc import Sequence
from dataclasses import asdict
from datetime import timedelta

from sqlalchemy import bindparam, delete
from sqlalchemy.dialects.postgresql import insert

from app.core.runtime import Context
from app.engines.market.types import EarningsRecord, HeadlineRecord
from app.features.market.events import EARNINGS_DATES_STORED
from app.features.market.models import EarningsDate, Headline

# A company reports about every 91 days, so a date this near to a stored one is that report, rescheduled.
_RESCHEDULE_WINDOW = timedelta(days=30)


def store_headlines(
    context: Context, records: Sequence[HeadlineRecord], *, is_simulated: bool = False
) -> None:
    """Store `records`. One with the symbol, time and title of a stored headline updates that headline."""
    if not records:
        return
    unique_records = {(record.symbol, record.published_at, record.title): record for record in records}
    upsert = insert(Headline)
    context.session.execute(
        upsert.on_conflict_do_update(
            index_elements=[Headline.symbol, Headline.published_at, Headline.title],
            set_={"source": upsert.excluded.source, "url": upsert.excluded.url},
        ),
        [asdict(record) | {"is_simulated": is_simulated} for record in unique_records.values()],
    )


def store_earnings_dates(
    context: Context, records: Sequence[EarningsRecord], *, is_simulated: bool = False
) -> None:
    """Store `records`, each replacing the asset's stored dates within 30 days of it."""
    if not records:
        return
    context.session.connection().execute(
        delete(EarningsDate).where(
            EarningsDate.symbol == bindparam("record_symbol"),
            EarningsDate.date.between(bindparam("start"), bindparam("end")),
        ),
        [
            {
                "record_symbol": record.symbol,
                "start": record.date - _RESCHEDULE_WINDOW,
                "end": record.date + _RESCHEDULE_WINDOW,
            }
            for record in records
        ],
    )
    context.session.execute(
        insert(EarningsDate).on_conflict_do_nothing(),
        [asdict(record) | {"is_simulated": is_simulated} for record in records],
    )
    EARNINGS_DATES_STORED.emit(context, records)
