"""A broker's file takes over the trades that an Evenkeel export restored."""

import pytest

from tests.imports.support import CASES_DIRECTORY, export_rows, import_file, list_trades, read_case

CASE_PREFIXES = sorted(path.name[:2] for path in CASES_DIRECTORY.glob("[0-9]*"))
HEADER = "Symbol,Side,Qty,Entry,Exit,Opened,Closed\n"


@pytest.fixture
def restore_export(client, pro_client, run_jobs):
    """A function that imports a file for one user, and that user's export for the Pro user."""

    def restore_export(content):
        import_file(client, run_jobs, content)
        return import_file(pro_client, run_jobs, client.get("/exports/trades").content)

    return restore_export


@pytest.mark.parametrize("prefix", CASE_PREFIXES)
def test_brokers_file_after_its_export_adds_nothing(client, pro_client, run_jobs, restore_export, prefix):
    restore_export(read_case(prefix))

    import_file(pro_client, run_jobs, read_case(prefix))

    assert export_rows(pro_client) == export_rows(client) != []


def test_brokers_trade_keeps_the_id_of_the_restored_one(pro_client, run_jobs, restore_export):
    restore_export(read_case("04"))
    expected_ids = {trade["id"] for trade in list_trades(pro_client)}

    import_file(pro_client, run_jobs, read_case("04"))

    assert {trade["id"] for trade in list_trades(pro_client)} == expected_ids


@pytest.mark.parametrize("undone_index", [0, 1])
def test_undoing_either_import_keeps_the_trades(client, pro_client, run_jobs, restore_export, undone_index):
    imports = [restore_export(read_case("04")), import_file(pro_client, run_jobs, read_case("04"))]

    pro_client.delete(f"/imports/{imports[undone_index]['id']}").raise_for_status()

    assert export_rows(pro_client) == export_rows(client)


def test_trade_with_another_exit_is_new(pro_client, run_jobs, restore_export):
    restore_export(HEADER + "AAPL,long,1,10,11,2026-03-02 10:00,2026-03-02 11:00")

    import_file(pro_client, run_jobs, HEADER + "AAPL,long,1,10,12,2026-03-02 10:00,2026-03-02 11:00")

    assert sorted(trade["pnl"] for trade in list_trades(pro_client)) == ["1", "2"]
