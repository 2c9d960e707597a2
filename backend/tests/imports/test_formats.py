"""Layouts and traits that no file in cases/ has. Every value is invented."""

import json
from datetime import UTC, datetime
from decimal import Decimal

import pytest
from typer.testing import CliRunner

from app.cli import cli
from app.engines.importers.errors import UnknownMultipliersError
from tests.imports.support import CASES_DIRECTORY, list_positions, parse_text, summarize_trades

FILES_DIRECTORY = CASES_DIRECTORY.parent / "files"
# By file name: the format, and the symbol, side, quantity and P&L of each trade.
EXPECTATIONS = {
    "binance_orders.csv": ("binance_spot_orders", [("BTCUSDT", "long", 2, 19.5)]),
    "bybit_closed_pnl.csv": ("bybit_closed_pnl", [("BTCUSDT", "long", 1, 99), ("ETHUSDT", "short", 2, 19)]),
    "bybit_log.csv": ("bybit_log", [("BTCUSDT", "long", 1, 97.5)]),
    "bybit_log_spot.csv": ("bybit_log", [("BTCEUR", "long", 0.99, 7.9)]),
    "bybit_positions.csv": ("bybit_positions", [("SOLUSDT", "short", 10, 18.5)]),
    "bybit_spot.csv": ("bybit_spot", [("ETHUSDT", "long", 0.99, 7.9)]),
    "coinbase_convert.csv": (
        "coinbase_transactions",
        [("BTC/EUR", "long", 0.01, 47), ("XRP/EUR", "long", 275, None)],
    ),
    "coinbase_fills.csv": ("coinbase_fills", [("XLM/EUR", "long", 100, 0.9)]),
    "coinbase_oldest.csv": ("coinbase_transactions", [("BTC/EUR", "long", 0.5, 12)]),
    "ctrader_statement.csv": ("ctrader", [("EURUSD", "short", 14.37, -1120.87)]),
    "degiro_older.csv": ("degiro", [("GB0000000001", "long", 100, 8)]),
    "etoro.csv": ("etoro", [("CSX CORP", "long", 10, 19.95)]),
    "fidelity_options.csv": ("fidelity", [("SPY260320C500", "long", 2, -201.34), ("VT", "long", 10, 49.98)]),
    "generic_executions.csv": ("generic", [("KO", "short", 100, 47.95)]),
    "generic_gross_pnl.csv": ("generic", [("ESM6", "short", 1, 96), ("AAPL", "long", 5, None)]),
    "generic_prop_firm.csv": ("generic", [("EURUSD", "long", 1, 93)]),
    "ibkr_flex_cancel.csv": ("ibkr_flex_csv", [("KO", "long", 10, 8)]),
    "ibkr_flex_events.xml": (
        "ibkr_flex_xml",
        [("GCM", "long", 4, 20), ("SPX   260320C05000000", "long", 1, 500)],
    ),
    "ibkr_transactions.csv": ("ibkr_transaction_history", [("CNX1", "long", 2, 34)]),
    "kucoin.csv": ("kucoin", [("XRP/USDT", "long", 100, 9.8)]),
    "mt5_open_positions.html": ("mt5_html", [("GBPJPY", "long", 0.09, 4), ("GOLD", "short", 1, None)]),
    "ninjatrader_points.csv": ("ninjatrader_trades", [("MES 03-26", "long", 2, 50.1)]),
    "schwab_split.csv": ("schwab", [("AVGO", "long", 10, 100)]),
    "tastytrade.csv": (
        "tastytrade",
        [("./MESZ6EX 261030P5400", "short", 1, 14.54), ("/MESZ6", "long", 1, 48)],
    ),
    "thinkorswim_spread.csv": (
        "thinkorswim",
        [
            ("/ESM26", "long", 1, 95.5),
            ("SPY 20 MAR 26 500 CALL", "long", 1, 98.7),
            ("SPY 20 MAR 26 505 CALL", "short", 1, -51.3),
        ],
    ),
    "trading212_split.csv": ("trading212", [("ISOU", "long", 10, 10)]),
    "tradingview_balance.csv": ("tradingview_balance", [("US30", "long", 2, 18.2)]),
    "tradingview_orders.csv": ("tradingview_orders", [("ES1!", "long", 1, 98)]),
    "tradovate_fills.csv": ("tradovate_fills", [("MNQH6", "long", 1, 19)]),
    "tradovate_orders.csv": ("tradovate_orders", [("QQQQH6", "short", 1, 30)]),
    "webull_options.csv": ("webull", [("SPY260320C00371000", "long", 1, 2)]),
}


@pytest.mark.parametrize("name", EXPECTATIONS)
def test_file_gives_its_trades(name):
    content = (FILES_DIRECTORY / name).read_bytes()
    parsed = parse_text(content)

    assert (parsed.format_id, summarize_trades(content)) == EXPECTATIONS[name]
    assert parsed.invalid_rows == []


@pytest.mark.parametrize(("name", "expected_hour"), [("kucoin.csv", 8), ("tradovate_fills.csv", 15)])
def test_zone_that_the_file_states_overrides_the_users(name, expected_hour):
    [position] = list_positions((FILES_DIRECTORY / name).read_bytes(), timezone="Asia/Tokyo")

    assert position.opened_at == datetime(2026, 3, 16, expected_hour, tzinfo=UTC)


def test_flex_statement_without_trades_is_empty_activity():
    assert parse_text("<FlexQueryResponse><Trades/></FlexQueryResponse>").activity.fills == []


def test_ids_that_a_spreadsheet_rounded_merge_no_fills():
    content = "Trade ID,Time,Symbol,Side,Quantity,Price" + "\n4.10E+10,2026-03-16 10:00,KO,Buy,1,60" * 2

    assert summarize_trades(content) == [("KO", "long", 2, None)]


def test_lots_of_a_currency_pair_are_standard_lots():
    content = "Date,Pair,Side,Lots,Entry,Exit\n2026-03-16,EURUSD,Buy,0.5,1.1000,1.1010"

    assert summarize_trades(content) == [("EURUSD", "long", 0.5, 50)]


def test_lot_size_of_another_instrument_is_asked():
    with pytest.raises(UnknownMultipliersError, match="XAUUSD"):
        parse_text("Date,Pair,Side,Lots,Entry,Exit\n2026-03-16,XAUUSD,Buy,0.5,2900,2910")


def test_command_prints_trades_and_invalid_rows():
    result = CliRunner().invoke(cli, ["parse-trades", str(CASES_DIRECTORY / "16_kraken_bad_rows.csv")])
    output = json.loads(result.stdout)

    assert (output["format"], output["skippedRowCount"]) == ("kraken_trades", 1)
    assert Decimal(output["trades"][0]["pnl"]) == Decimal("-32.05")
    assert [row["line"] for row in output["invalidRows"]] == [5, 6, 8]


def test_command_names_the_option_that_answers_a_question(tmp_path):
    (tmp_path / "trades.csv").write_text("Date,Symbol,Side,Qty,Price\n03/04/2026,KO,Buy,1,60")

    result = CliRunner().invoke(cli, ["parse-trades", str(tmp_path / "trades.csv")])

    assert result.exit_code == 1
    assert "--date-order" in result.stderr


def test_account_type_of_a_statement_is_not_its_account():
    content = (CASES_DIRECTORY / "01_ibkr_activity_scale_in_out.csv").read_bytes()

    parsed = parse_text(content.replace(b"Data,Account,U0000001", b"Data,Account Type,Individual"))

    assert {fill.account for fill in parsed.activity.fills} == {""}
