"""Keeps apart the equal parts of one entry that close in different files.

Without an id, the key of a round trip is its opening and "#" with its occurrence number in the file. That
number depends on which exits the file holds, so it is assigned again from the connection's records.
"""

import re
from collections import defaultdict
from dataclasses import replace
from itertools import count
from uuid import UUID

from sqlalchemy import Text, any_, cast, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from app.core.runtime import Context
from app.engines.positions.matching import MAX_TIME_DIFFERENCE
from app.engines.positions.types import Activity, RoundTrip
from app.features.trades.models import ActivityRecord, RecordKind
from app.features.trades.records import decode_item

_OCCURRENCE = re.compile(r"#\d+$")


def renumber_round_trips(context: Context, connection_id: UUID | None, activity: Activity) -> Activity:
    """Return `activity` with the stored key on each stored exit, and an unused key on each new one."""
    trips_by_opening: dict[str, list[RoundTrip]] = defaultdict(list)
    for trip in activity.round_trips:
        if _OCCURRENCE.search(trip.key):
            trips_by_opening[_OCCURRENCE.sub("", trip.key)].append(trip)
    if connection_id is None or not trips_by_opening:
        return activity

    stored_opening = func.regexp_replace(ActivityRecord.key, _OCCURRENCE.pattern, "")
    query = select(stored_opening, cast(ActivityRecord.payload, Text)).where(
        ActivityRecord.connection_id == connection_id,
        ActivityRecord.kind == RecordKind.ROUND_TRIP,
        stored_opening == any_(literal(list(trips_by_opening), ARRAY(Text))),
    )
    stored_by_opening: dict[str, list[RoundTrip]] = defaultdict(list)
    for opening, payload in context.session.execute(query.order_by(ActivityRecord.id)):
        if isinstance(item := decode_item(RecordKind.ROUND_TRIP, payload), RoundTrip):
            stored_by_opening[opening].append(item)
    new_keys: dict[str, str] = {}
    for opening, stored_trips in stored_by_opening.items():
        new_keys |= _assign_keys(opening, trips_by_opening[opening], stored_trips)
    round_trips = [
        trip if (key := new_keys.get(trip.key, trip.key)) == trip.key else replace(trip, key=key)
        for trip in activity.round_trips
    ]
    return replace(activity, round_trips=round_trips)


def _assign_keys(opening: str, trips: list[RoundTrip], stored_trips: list[RoundTrip]) -> dict[str, str]:
    """Map the key of each of `trips` to its new key. `stored_trips` are closed."""
    new_keys: dict[str, str] = {}
    unclaimed_trips = list(stored_trips)
    for is_match in (_has_same_exit, _has_same_closing_time):
        for trip in (trip for trip in trips if trip.key not in new_keys):
            if stored := next((stored for stored in unclaimed_trips if is_match(trip, stored)), None):
                new_keys[trip.key] = stored.key
                unclaimed_trips.remove(stored)
    # An open row may be an older state of a stored exit, so it may take that key.
    for is_closed, reserved_trips in ((True, stored_trips), (False, [])):
        taken_keys = {*new_keys.values(), *(stored.key for stored in reserved_trips)}
        free_keys = (key for number in count(1) if (key := f"{opening}#{number}") not in taken_keys)
        for trip in trips:
            if trip.key not in new_keys and (trip.closed_at is not None) == is_closed:
                new_keys[trip.key] = next(free_keys)
    return new_keys


def _has_same_exit(trip: RoundTrip, stored: RoundTrip) -> bool:
    """The two files may have been read in different time zones."""
    if trip.closed_at is None or stored.closed_at is None or trip.exit != stored.exit:
        return False
    if not (trip.has_time_of_day and stored.has_time_of_day):
        return trip.closed_at == stored.closed_at
    return abs(trip.closed_at - stored.closed_at) <= MAX_TIME_DIFFERENCE


def _has_same_closing_time(trip: RoundTrip, stored: RoundTrip) -> bool:
    return trip.closed_at == stored.closed_at
