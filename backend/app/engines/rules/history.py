"""Replays entries and exits in time order, to find the state of the account at each entry."""

from collections.abc import Sequence
from datetime import UTC, datetime
from decimal import Decimal
from enum import IntEnum
from zoneinfo import ZoneInfo

from app.engines.calendar_periods import get_next_day_start, get_next_week_start
from app.engines.positions.types import ZERO
from app.engines.rules.facts import HistoryFacts, Losses, LossStep, Stage, TradeFacts

BEGINNING_OF_TIME = datetime.min.replace(tzinfo=UTC)


class _Phase(IntEnum):
    """Orders the events of one instant: a position that is reversed closes before the new one opens."""

    EXIT = 0
    ENTRY = 1


class _AccountState:
    def __init__(self, zone: ZoneInfo, drawdown: Decimal | None) -> None:
        self._zone = zone
        self._instant = self._day_end = self._week_end = BEGINNING_OF_TIME
        self._losses = Losses(ZERO, ZERO, drawdown)
        self._drawdown_checkpoint = drawdown
        self._last_loss_at: datetime | None = None
        self.open_position_count = 0
        self._reset_day()

    def _reset_day(self) -> None:
        self._losses = self._losses._replace(day=ZERO)
        self._is_order_known = True
        self._entry_count = 0
        self._loss_streak = 0
        self._preceding_loser: TradeFacts | None = None

    def advance_to(self, instant: datetime) -> None:
        if instant > self._instant:
            self._instant = instant
            self._drawdown_checkpoint = self._losses.drawdown
        if instant >= self._day_end:
            self._day_end = get_next_day_start(instant, self._zone)
            self._reset_day()
        if instant >= self._week_end:
            self._week_end = get_next_week_start(instant, self._zone)
            self._losses = self._losses._replace(week=ZERO)

    def apply_entry(self, trade: TradeFacts) -> HistoryFacts:
        history = HistoryFacts(
            self._is_order_known and trade.has_time_of_day,
            self.open_position_count + 1,
            self._entry_count + 1,
            self._loss_streak,
            self._last_loss_at,
            self._preceding_loser,
            self._losses,
            self._drawdown_checkpoint,
            [],
        )
        if trade.stage is not Stage.PLANNED:
            self._is_order_known = history.is_order_known
            self.open_position_count += 1
            self._entry_count += 1
        return history

    def apply_exit(self, pnl: Decimal | None) -> LossStep:
        before = day, week, drawdown = self._losses
        self._losses = Losses(
            None if pnl is None or day is None else day - pnl,
            None if pnl is None or week is None else week - pnl,
            None if pnl is None or drawdown is None else max(drawdown - pnl, ZERO),
        )
        return LossStep(before, self._losses)

    def apply_close(self, trade: TradeFacts) -> None:
        self.open_position_count -= 1
        self._is_order_known = self._is_order_known and trade.has_time_of_day
        self._loss_streak = self._loss_streak + 1 if trade.is_loss else 0
        self._preceding_loser = trade if trade.is_loss else None
        if trade.is_loss and trade.has_time_of_day:
            self._last_loss_at = self._instant


def replay_history(
    trades: Sequence[TradeFacts],
    zone: ZoneInfo,
    start: datetime = BEGINNING_OF_TIME,
    drawdown_at_start: Decimal | None = ZERO,
) -> dict[int, HistoryFacts]:
    """Return the history of each trade entered at or after `start`, by its index in `trades`.

    `trades` must include every trade that was open at `start` or later. Day and week counters are complete
    from the first day and week that begin after `start`. Entries of one instant keep the order of `trades`.
    A planned trade observes the account without changing it.
    """
    state = _AccountState(zone, drawdown_at_start)
    # Each event is (instant, phase, trade index, exit number), where exit number 0 is the entry.
    events: list[tuple[datetime, _Phase, int, int]] = []
    for index, trade in enumerate(trades):
        if trade.opened_at >= start:
            events.append((trade.opened_at, _Phase.ENTRY, index, 0))
        elif trade.stage is Stage.OPEN or (trade.closed_at is not None and trade.closed_at >= start):
            state.open_position_count += 1
        for exit_number, (realized_at, _pnl) in enumerate(trade.realizations, 1):
            if realized_at >= start:
                # An exit at the instant of its own entry directly follows that entry.
                phase = _Phase.EXIT if realized_at > trade.opened_at else _Phase.ENTRY
                events.append((realized_at, phase, index, exit_number))
    events.sort()

    histories: dict[int, HistoryFacts] = {}
    for instant, _phase, index, exit_number in events:
        trade = trades[index]
        state.advance_to(instant)
        if exit_number == 0:
            histories[index] = state.apply_entry(trade)
            continue
        step = state.apply_exit(trade.realizations[exit_number - 1].pnl)
        if index in histories:
            histories[index].loss_steps.append(step)
        if trade.stage is Stage.CLOSED and exit_number == len(trade.realizations):
            state.apply_close(trade)
    return histories
