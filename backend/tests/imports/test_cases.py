"""Each file in cases/ against its model-labelled expectations."""

import json
from datetime import UTC, datetime
from decimal import Decimal

import pytest

from app.engines.calendar_periods import DATE_ANCHOR_TIME
from app.engines.importers.reconciliation import compare_pnl, list_invalid_rows
from app.engines.positions.grouping import group_activity
from tests.imports.support import CASES_DIRECTORY, parse_text, read_case

CASES = json.loads((CASES_DIRECTORY / "expected.json").read_text())["cases"]


def parse_case(name):
    return parse_text((CASES_DIRECTORY / name).read_bytes())


def round_number(value):
    return None if value is None else round(Decimal(value), 8)


def parse_instant(text):
    if text is None:
        return None
    instant = datetime.fromisoformat(text if "T" in text else f"{text}T{DATE_ANCHOR_TIME}")
    return instant if instant.tzinfo else instant.replace(tzinfo=UTC)


def describe_position(position):
    numbers = (position.qty, position.entry, position.exit, position.fees, position.pnl)
    return (
        position.instrument.symbol,
        position.side,
        position.instrument.currency,
        position.instrument.price_currency,
        position.opened_at,
        position.closed_at,
        *map(round_number, (*numbers, position.stop, position.target)),
    )


def describe_expected_trade(trade):
    names = ("qty", "avg_entry", "avg_exit", "fees", "net_pnl", "stop", "target")
    return (
        trade["symbol"],
        trade["side"],
        trade["currency"],
        trade.get("price_currency"),
        parse_instant(trade["opened_at"]),
        parse_instant(trade["closed_at"]),
        *(round_number(trade.get(name)) for name in names),
    )


@pytest.mark.parametrize("name", CASES)
def test_case_gives_its_trades(name):
    positions = group_activity(parse_case(name).activity).positions

    assert list(map(describe_position, positions)) == list(
        map(describe_expected_trade, CASES[name]["trades"])
    )


@pytest.mark.parametrize("name", CASES)
def test_case_accounts_for_every_row(name):
    parsed, expected = parse_case(name), CASES[name]
    invalid_rows = list_invalid_rows(parsed, group_activity(parsed.activity).orphan_closes)

    assert (parsed.format_id, parsed.row_count) == (expected["format"], expected["row_count"])
    assert [row.line for row in invalid_rows] == [row["line"] for row in expected["invalid_rows"]]
    assert sorted(row.line for row in parsed.skipped_rows) == [
        row["line"] for row in expected["skipped_rows"]
    ]


@pytest.mark.parametrize(
    ("prefix", "expected_totals"),
    [
        ("01", {"USD": "404.8"}),
        ("02", {"USD": "846.65", "GBP": "43.5"}),
        ("03", {"USD": "215.68"}),
        ("13", {"USD": "1197.5"}),
        ("15", {"USDT": "-1"}),
    ],
)
def test_computed_pnl_equals_the_pnl_that_the_file_states(prefix, expected_totals):
    comparisons = compare_pnl(parse_text(read_case(prefix)))

    expected = {currency: (Decimal(total), Decimal(total)) for currency, total in expected_totals.items()}
    assert {item.currency: (item.computed_pnl, item.stated_pnl) for item in comparisons} == expected


def test_invalid_rows_name_their_cause():
    assert [row.message for row in parse_text(read_case("16")).invalid_rows] == [
        "the price “n/a” is not a number",
        "the date “2026-02-30 08:00:00.0002” is not a real date or time",
        "the row is cut off, so the date is missing",
    ]
