"""Column names and conventions of tables in no known format."""

from decimal import Decimal

import pytest

from app.engines.importers.errors import MissingColumnsError, UnknownMultipliersError
from tests.imports.support import list_positions, parse_text, summarize_trades

FILL_HEADER = "Symbol,Side,Qty,Price"
OPTION = "AAPL260320C00200000"


def build_table(header, *rows):
    """Add a date column, in which each row is a day later."""
    return "\n".join([f"Date,{header}", *(f"2026-03-{16 + index},{row}" for index, row in enumerate(rows))])


# By trait: the header and rows of a table, and the P&L of its trades.
TABLES = {
    "percent column": (["Symbol,Side,Qty,Entry,Exit,P&L %,P&L (%)", "A,Long,10,100,110,10,10"], [100]),
    "bare futures root": ([FILL_HEADER, "NQ,Buy,1,100", "NQ,Sell,1,101"], [20]),
    "asset type": ([f"{FILL_HEADER},Asset Type", "SPY,Buy,1,2,Option", "SPY,Sell,1,3,Option"], [100]),
    "strike columns": (
        [
            f"{FILL_HEADER},Expiry,Strike,Call/Put",
            "SPY,Buy,1,2,Mar 20,500,C",
            "SPY,Sell,1,1,Mar 20,510,C",
            "SPY,Sell,1,3,Mar 20,500,C",
        ],
        [100, None],
    ),
    "short with buy and sell prices": (["Symbol,Side,Qty,Buy Price,Sell Price", "A,Short,10,100,110"], [100]),
    "exit price of zero": (["Symbol,Side,Qty,Entry,Exit", "A,Long,10,100,0"], [None]),
    "direction and order": ([f"{FILL_HEADER},Action", "A,Long,5,100,Buy", "A,Long,5,110,Sell"], [50]),
    "direction and effect": ([f"{FILL_HEADER},Action", "A,Short,5,100,Open", "A,Short,5,90,Close"], [50]),
    "unfilled orders": ([f"{FILL_HEADER},Status", "A,Buy,5,100,Open", "A,Buy,5,100,Failed"], []),
    "partly filled order": (
        [
            "Symbol,Side,Filled Qty,Price,Status",
            "A,Buy,5,100,Cancelled",
            "A,Buy,0,,Cancelled",
            "A,Sell,5,110,Filled",
        ],
        [50],
    ),
    "limit and fill price": ([f"{FILL_HEADER},Filled Avg Price", "A,Buy,5,100,99", "A,Sell,5,110,111"], [60]),
    "several fees": (
        [
            f"{FILL_HEADER},Commissions & Fees,TransFee,ECNFee",
            "A,Buy,5,100,1,0.5,-0.2",
            "A,Sell,5,110,1,0.5,-0.2",
        ],
        [47.4],
    ),
    "fee in the base asset": (
        [f"{FILL_HEADER},Fee,Fee Currency", "BTC/USDT,Buy,1,100,0.01,BTC", "BTC/USDT,Sell,0.99,110,1,USDT"],
        [7.9],
    ),
    "expiry": ([FILL_HEADER, f"{OPTION},Buy to Open,1,2", f"{OPTION},Expired,1,"], [-200]),
}


@pytest.mark.parametrize("trait", TABLES)
def test_table_gives_its_pnl(trait):
    lines, expected_pnls = TABLES[trait]

    assert [trade[3] for trade in summarize_trades(build_table(*lines))] == expected_pnls
    assert parse_text(build_table(*lines)).invalid_rows == []


def test_amount_of_money_is_not_taken_as_the_quantity():
    with pytest.raises(MissingColumnsError, match="quantity"):
        parse_text(build_table("Symbol,Side,Amount,Price", "A,Buy,$1000.00,100"))


def test_sell_date_is_the_closing_date():
    [position] = list_positions(
        "Symbol,Qty,Buy Date,Buy Price,Sell Date,Sell Price\nA,10,2026-03-02,100,2026-03-05,110"
    )

    assert (position.opened_at.day, position.closed_at.day, position.pnl) == (2, 5, 100)


def test_currency_sign_of_the_price_sets_the_currency():
    [position] = list_positions(build_table(FILL_HEADER, "SAP,Buy,5,€100"))

    assert position.instrument.currency == "EUR"


def test_times_that_are_all_midnight_are_dates():
    [position] = list_positions(f"Time,{FILL_HEADER}\n2026-03-16 00:00:00,A,Buy,1,100")

    assert not position.has_time_of_day


def test_root_that_may_be_a_stock_is_asked_in_a_table_of_stocks():
    content = build_table(FILL_HEADER, "CL,Buy,1,90", "CL,Sell,1,91", "AAPL,Buy,1,200")
    with pytest.raises(UnknownMultipliersError, match="CL"):
        parse_text(content)

    position = list_positions(content, multipliers={"CL": Decimal(1)})[0]

    assert (position.instrument.kind, position.pnl) == ("equity", 1)
