"""Imports beside time zones, manual trades, planned trades and each other."""

from decimal import Decimal

import pytest

from tests.imports.support import import_file, list_trades

# A Wednesday.
DATED_FILLS = "Date,Symbol,Side,Quantity,Price\n2026-03-04,AAPL,Buy,10,100\n2026-03-04,AAPL,Sell,10,110\n"
ROUND_TRIP_HEADER = "Symbol,Side,Quantity,Entry price,Opened at,Exit price,Closed at\n"
FIRST_EXIT, SECOND_EXIT, STILL_OPEN = "62,2026-01-20", "65,2026-02-20", ","
TRADE = {"symbol": "AAPL", "side": "long", "qty": "10", "entry": "100", "stop": "95"}


@pytest.mark.parametrize("timezone", ["Pacific/Honolulu", "Europe/Berlin", "Asia/Tokyo", "Pacific/Auckland"])
def test_trade_without_a_time_keeps_its_date(pro_client, run_jobs, timezone):
    import_file(pro_client, run_jobs, DATED_FILLS, timezone="America/New_York")

    pro_client.patch("/account", json={"timezone": timezone})

    calendar = pro_client.get("/performance", params={"range": "all"}).json()["calendar"]
    assert [item["day"] for item in list_trades(pro_client) + calendar] == ["2026-03-04"] * 2


def test_trade_without_a_time_replaces_a_manual_one_on_the_users_next_day(client, run_jobs):
    client.patch("/account", json={"timezone": "Australia/Sydney"})
    client.post("/trades", json=TRADE | {"openedAt": "2026-03-05T01:45:00+11:00"})

    import_file(client, run_jobs, DATED_FILLS)

    assert [(trade["stop"], trade["pnl"]) for trade in list_trades(client)] == [("95", "100")]


def test_trade_without_a_time_links_to_an_afternoon_plan(client, run_jobs, clock):
    clock.advance(hours=4)
    client.post("/trades", json=TRADE | {"status": "planned"})

    import_file(client, run_jobs, DATED_FILLS)

    assert [(trade["stop"], trade["pnl"]) for trade in list_trades(client)] == [("95", "100")]


@pytest.mark.parametrize("column", ["Trade ID", "Account"])
def test_export_with_one_more_column_adds_nothing(client, run_jobs, column):
    values = ("7", "8") if column == "Trade ID" else ("Cash", "Cash")
    rows = zip(DATED_FILLS.splitlines(), (column, *values), strict=True)
    import_file(client, run_jobs, DATED_FILLS)

    import_file(client, run_jobs, "\n".join(map(",".join, rows)))

    assert [Decimal(trade["pnl"]) for trade in list_trades(client)] == [100]


def test_own_export_adds_nothing_after_its_trades_were_imported_again(client, run_jobs):
    first_import = import_file(client, run_jobs, DATED_FILLS)
    export = client.get("/exports/trades").content
    client.delete(f"/imports/{first_import['id']}")
    import_file(client, run_jobs, DATED_FILLS)

    assert import_file(client, run_jobs, export)["addedTradeCount"] == 0


@pytest.mark.parametrize(
    "files",
    [
        [[FIRST_EXIT], [SECOND_EXIT]],
        [[FIRST_EXIT], [SECOND_EXIT, FIRST_EXIT]],
        [[SECOND_EXIT], [FIRST_EXIT], [FIRST_EXIT, SECOND_EXIT]],
        [[STILL_OPEN, FIRST_EXIT], [SECOND_EXIT]],
        [[STILL_OPEN, STILL_OPEN], [FIRST_EXIT, STILL_OPEN], [SECOND_EXIT], [STILL_OPEN, STILL_OPEN]],
    ],
)
def test_equal_halves_of_one_entry_both_count_across_files(client, run_jobs, files):
    for exits in files:
        rows = [f"KO,long,50,60,2026-01-05,{exit_cells}\n" for exit_cells in exits]
        import_file(client, run_jobs, ROUND_TRIP_HEADER + "".join(rows))

    assert [trade["pnl"] for trade in list_trades(client)] == ["250", "100"]
