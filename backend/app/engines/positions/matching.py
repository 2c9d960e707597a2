"""Pairs the activity that two sources report without a common id."""

from bisect import bisect_left, bisect_right
from collections import defaultdict
from collections.abc import Callable, Hashable, Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal, localcontext
from itertools import accumulate
from operator import attrgetter
from typing import NamedTuple

from app.engines.calendar_periods import DATE_SPAN_AFTER, is_within_date
from app.engines.positions.money import EXACT_CONTEXT
from app.engines.positions.types import ONE, ZERO, Fill, Funding, InstrumentKind, RoundTrip, Split

Item = Fill | RoundTrip | Funding | Split

# No two matching reports of one event are further apart.
MAX_TIME_DIFFERENCE = timedelta(hours=26)

_SECOND = timedelta(seconds=1)
_MINUTE = timedelta(minutes=1)
_ZONE_OFFSET_STEP = timedelta(minutes=30)
# Bounds the rounding of an average price that is written with few decimals.
_MAX_RELATIVE_ROUNDING = Decimal("0.001")
# The most orders whose partial fills are matched as one run.
_MAX_INTERLEAVED_ORDER_COUNT = 4
_get_time = attrgetter("time")


@dataclass(eq=False, slots=True)
class Report:
    """One source's report of an event. `time` has no fraction of a second."""

    item: Item
    time: datetime
    has_time_of_day: bool
    is_matched: bool = False


class Match(NamedTuple):
    incoming: list[Report]
    stored: list[Report]


def build_report(item: Item, occurred_at: datetime) -> Report:
    has_time = item.has_time_of_day if isinstance(item, Fill | RoundTrip) else isinstance(item, Funding)
    return Report(item, occurred_at.replace(microsecond=0), has_time)


def is_account_named(account: str) -> bool:
    """Return False for an account that its source omits or masks, as in "U***1234"."""
    return bool(account) and "*" not in account


def may_be_same_account(first: str, second: str) -> bool:
    return first == second or not (is_account_named(first) and is_account_named(second))


def match_reports(incoming: list[Report], stored: list[Report]) -> list[Match]:
    """Return the reports that describe the same events. Each report is in one match at most."""
    if not stored:
        return []
    matches = [
        *_match_equal_contents(incoming, stored, timedelta(0), _is_same_time),
        *_match_equal_contents(incoming, stored, DATE_SPAN_AFTER, _is_same_time),
    ]
    shifted_matches = list(_match_equal_contents(incoming, stored, MAX_TIME_DIFFERENCE, _is_zone_shift))
    shifts = {match.stored[0].time - match.incoming[0].time for match in shifted_matches}
    with localcontext(EXACT_CONTEXT):
        for shift in [timedelta(0), *sorted(shifts)]:
            matches += [Match(orders, parts) for orders, parts in _match_orders(incoming, stored, shift)]
            matches += [Match(parts, orders) for orders, parts in _match_orders(stored, incoming, -shift)]
    return matches + shifted_matches


def _group_unmatched(
    reports: Iterable[Report], describe: Callable[[Item], Hashable]
) -> dict[Hashable, list[Report]]:
    groups: dict[Hashable, list[Report]] = defaultdict(list)
    for report in sorted((report for report in reports if not report.is_matched), key=_get_time):
        groups[describe(report.item)].append(report)
    return groups


def _find_window(reports: list[Report], time: datetime, margin: timedelta) -> range:
    return range(
        bisect_left(reports, time - margin, key=_get_time),
        bisect_right(reports, time + margin, key=_get_time),
    )


def _describe_content(item: Item) -> Hashable:
    match item:
        case Fill():
            return Fill, _describe_direction(item), item.signed_qty, item.price
        case RoundTrip():
            return RoundTrip, item.instrument.symbol, item.side, item.qty, item.entry, item.exit
        case Funding():
            return Funding, item.symbol, item.cost
        case Split():
            return Split, item.symbol


def _describe_direction(item: Item) -> Hashable:
    """Return what the fills of one order share, or None for other activity."""
    if not isinstance(item, Fill):
        return None
    return item.instrument.symbol, item.instrument.kind is InstrumentKind.CRYPTO_SPOT, item.signed_qty > 0


def _is_same_time(first: Report, second: Report) -> bool:
    """Compare at the precision of the less precise report: its date, its minute or its second."""
    if first.has_time_of_day != second.has_time_of_day:
        timed, dated = (first, second) if first.has_time_of_day else (second, first)
        return is_within_date(timed.time, dated.time)
    if not first.has_time_of_day:
        return first.time.date() == second.time.date()
    return _is_same_clock_time(first.time, second.time)


def _is_same_clock_time(first: datetime, second: datetime) -> bool:
    """A time whose seconds are 0 may have been written without them."""
    earlier, later = sorted((first, second))
    return later - earlier < (_SECOND if earlier.second else _MINUTE)


def _is_zone_shift(first: Report, second: Report) -> bool:
    return first.has_time_of_day and second.has_time_of_day and _differs_by_zone(first.time, second.time)


def _differs_by_zone(first: datetime, second: datetime) -> bool:
    """Return whether one time was read in the wrong zone. Equal seconds of 0 do not prove it."""
    difference = abs(first - second)
    return first.second > 0 and difference <= MAX_TIME_DIFFERENCE and not difference % _ZONE_OFFSET_STEP


def is_same_instant(first: datetime, second: datetime) -> bool:
    """Return whether two sources may state these times for one event."""
    first, second = first.replace(microsecond=0), second.replace(microsecond=0)
    return _is_same_clock_time(first, second) or _differs_by_zone(first, second)


def _match_equal_contents(
    incoming: list[Report],
    stored: list[Report],
    margin: timedelta,
    is_time_matching: Callable[[Report, Report], bool],
) -> Iterator[Match]:
    stored_groups = _group_unmatched(stored, _describe_content)
    for content, reports in _group_unmatched(incoming, _describe_content).items():
        candidates = stored_groups.get(content, [])
        for report in reports:
            for index in _find_window(candidates, report.time, margin):
                candidate = candidates[index]
                if is_time_matching(report, candidate) and _share_account(report, [candidate]):
                    report.is_matched = candidate.is_matched = True
                    yield Match([report], [candidates.pop(index)])
                    break


def _share_account(report: Report, others: list[Report]) -> bool:
    return all(may_be_same_account(report.item.account, other.item.account) for other in others)


def _match_orders(
    orders: list[Report], parts: list[Report], shift: timedelta
) -> Iterator[tuple[list[Report], list[Report]]]:
    """Pair `orders` with the consecutive `parts` that filled them. `shift` is added to an order's time."""
    # Removing the fills of one order can make those of another consecutive, so a second pass follows.
    if matches := list(_match_consecutive_parts(orders, parts, shift)):
        yield from matches
        yield from _match_consecutive_parts(orders, parts, shift)


def _match_consecutive_parts(
    orders: list[Report], parts: list[Report], shift: timedelta
) -> Iterator[tuple[list[Report], list[Report]]]:
    part_groups = _group_unmatched(parts, _describe_direction)
    for direction, group in _group_unmatched(orders, _describe_direction).items():
        if direction is None or direction not in part_groups:
            continue
        runs = _FillRuns(part_groups[direction])
        shifted = [Report(order.item, order.time + shift, order.has_time_of_day) for order in group]
        for index, order in enumerate(group):
            if order.is_matched:
                continue
            if match := _find_leading_run(runs, shifted[index : index + _MAX_INTERLEAVED_ORDER_COUNT]):
                order_count, run = match
                matched_orders = group[index : index + order_count]
                for report in (*matched_orders, *run):
                    report.is_matched = True
                yield matched_orders, run


def _find_leading_run(runs: "_FillRuns", orders: list[Report]) -> tuple[int, list[Report]] | None:
    """Return the number of leading `orders` that one run fills, and that run.

    A run that reaches the next order's time may hold fills of that order, so a longer one is preferred.
    """
    overlapping_match = None
    for order_count in range(1, len(orders) + 1):
        if run := runs.find_run(orders[:order_count]):
            if order_count == len(orders) or run[-1].time < orders[order_count].time:
                return order_count, run
            overlapping_match = overlapping_match or (order_count, run)
    return overlapping_match


def _compute_max_rounding(price: Decimal) -> Decimal:
    last_decimal = ONE.scaleb(int(price.as_tuple().exponent))
    return min(last_decimal, abs(price) * _MAX_RELATIVE_ROUNDING)


def _get_terms(report: Report) -> tuple[Decimal, Decimal]:
    """Return the unsigned quantity and the price of a fill."""
    if not isinstance(report.item, Fill):
        raise TypeError(f"report of {report.item.key!r} is not a fill")
    return abs(report.item.signed_qty), report.item.price


class _FillRuns:
    """Fills of one symbol and side in time order, with the prefix sums that total any run of them."""

    def __init__(self, reports: list[Report]) -> None:
        self._reports = reports
        terms = list(map(_get_terms, reports))
        self._quantities = list(accumulate((qty for qty, _price in terms), initial=ZERO))
        self._values = list(accumulate((qty * price for qty, price in terms), initial=ZERO))
        self._index_by_qty = {qty: index for index, qty in enumerate(self._quantities)}
        self._has_dated_report = not all(report.has_time_of_day for report in reports)

    def find_run(self, orders: list[Report]) -> list[Report] | None:
        """Return the first run with the total quantity and value of `orders`, and a fill at each time."""
        margin = _MINUTE if orders[0].has_time_of_day and not self._has_dated_report else DATE_SPAN_AFTER
        window = _find_window(self._reports, orders[0].time, margin)
        if not window:
            return None
        terms = list(map(_get_terms, orders))
        total_qty = sum((qty for qty, _price in terms), ZERO)
        total_value = sum((qty * price for qty, price in terms), ZERO)
        max_difference = sum((qty * _compute_max_rounding(price) for qty, price in terms), ZERO)
        first_start = bisect_right(self._quantities, self._quantities[window.start] - total_qty)
        for start in range(first_start, window.stop):
            end = self._index_by_qty.get(self._quantities[start] + total_qty)
            # Orders interleave only if one of them has several fills.
            if end is None or (len(orders) > 1 and end - start <= len(orders)):
                continue
            # A source rounds an average price, or truncates it.
            difference = self._values[end] - self._values[start] - total_value
            if not -max_difference / 2 <= difference < max_difference:
                continue
            run = self._reports[start:end]
            if not any(report.is_matched for report in run) and all(
                any(_is_same_time(order, report) for report in run) and _share_account(order, run)
                for order in orders
            ):
                return run
        return None
