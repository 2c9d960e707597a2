from dataclasses import replace
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

from app.engines.positions.types import InstrumentKind
from app.engines.rules.catalog import RULE_DEFINITIONS
from app.engines.rules.facts import NO_MARKET_FACTS, Realization, RuleInput, Stage, TradeFacts
from app.engines.rules.history import replay_history
from app.engines.rules.wording import describe_verdict

NEW_YORK = ZoneInfo("America/New_York")


def parse_time(text):
    """Return the instant of a New York time such as "2026-03-04 10:00", or "10:00" on that Wednesday."""
    local_time = datetime.fromisoformat(text if "-" in text else f"2026-03-04 {text}")
    return local_time.replace(tzinfo=NEW_YORK).astimezone(UTC)


def build_trade(opened="12:00", closed=None, pnl=10, **fields):
    """Return a closed trade of 10 shares at 100, which by default lasts one minute."""
    opened_at = parse_time(opened)
    closed_at = parse_time(closed) if closed else opened_at + timedelta(minutes=1)
    amount = None if pnl is None else Decimal(str(pnl))
    trade = TradeFacts(
        symbol="AAPL",
        kind=InstrumentKind.EQUITY,
        stage=Stage.CLOSED,
        qty=Decimal(10),
        entry=Decimal(100),
        opened_at=opened_at,
        closed_at=closed_at,
        is_loss=amount is not None and amount < 0,
        realizations=(Realization(closed_at, amount),),
        position_value=Decimal(1000),
    )
    return replace(trade, **{name: _convert_number(value) for name, value in fields.items()})


def build_open_trade(opened="12:00", **fields):
    return build_trade(opened, **{"stage": Stage.OPEN, "closed_at": None, "realizations": ()} | fields)


def _convert_number(value):
    return Decimal(str(value)) if type(value) in (int, float) else value


def judge_trade(key, trade, *others, account_size=10_000, market=NO_MARKET_FACTS, **params):
    """Return the verdict of rule `key` on `trade`, in a journal that also holds `others`."""
    definition = RULE_DEFINITIONS[key]
    history = replay_history([*others, trade], NEW_YORK)[len(others)]
    rule_input = RuleInput(trade, history, _convert_number(account_size), NEW_YORK, market)
    verdict = definition.evaluate(definition.parse_parameters(params), rule_input)
    # Every verdict that a test produces must be one that can be worded.
    assert verdict is None or describe_verdict(definition, verdict, "USD")
    return verdict


def get_outcome(*arguments, **options):
    """Return "followed", "broken", the reason of an open verdict, or None for a rule that does not apply."""
    verdict = judge_trade(*arguments, **options)
    return verdict and (verdict.reason if verdict.state == "open" else verdict.state)
