import pytest

from tests.imports.support import (
    CASES_DIRECTORY,
    export_rows,
    import_file,
    list_trades,
    read_case,
    upload_file,
)

CASE_PREFIXES = sorted(path.name[:2] for path in CASES_DIRECTORY.glob("[0-9]*"))


@pytest.mark.parametrize("prefix", CASE_PREFIXES)
def test_export_imports_back_unchanged(client, pro_client, run_jobs, prefix):
    import_file(client, run_jobs, read_case(prefix))

    import_file(pro_client, run_jobs, client.get("/exports/trades").content)

    assert export_rows(pro_client) == export_rows(client) != []


def test_own_export_adds_nothing_and_needs_no_connection(client, run_jobs):
    import_file(client, run_jobs, read_case("04"))

    finished = import_file(client, run_jobs, client.get("/exports/trades").content)

    assert (finished["status"], finished["addedTradeCount"], finished["existingTradeCount"]) == ("done", 0, 3)


@pytest.mark.parametrize("note", ["=1+1", "+A1", "-A1", "@SUM(A1)", "'quoted"])
def test_note_that_a_spreadsheet_would_run_stays_text(client, pro_client, run_jobs, note):
    import_file(client, run_jobs, read_case("01"))
    client.patch(
        f"/trades/{list_trades(client)[0]['id']}", json={"note": note, "tag": "fomo"}
    ).raise_for_status()

    import_file(pro_client, run_jobs, client.get("/exports/trades").content)

    assert export_rows(client)[0]["Note"] == f"'{note}"
    assert [(trade["note"], trade["tag"]) for trade in list_trades(pro_client)] == [(note, "fomo")]


def test_long_note_with_line_breaks_imports_back_whole(client, pro_client, run_jobs):
    note = 'Waited, then "chased".\n' * 40 + "End"
    import_file(client, run_jobs, read_case("01"))
    client.patch(f"/trades/{list_trades(client)[0]['id']}", json={"note": note}).raise_for_status()

    import_file(pro_client, run_jobs, client.get("/exports/trades").content)

    assert list_trades(pro_client)[0]["note"] == note


def test_free_user_exports_more_than_the_listed_trades(client, run_jobs):
    rows = [f"S{index}X,long,1,10,11,2026-03-02 10:00,2026-03-02 11:00" for index in range(40)]
    import_file(client, run_jobs, "\n".join(["Symbol,Side,Qty,Entry,Exit,Opened,Closed", *rows]))

    assert len(export_rows(client)) == 40


def test_export_of_an_empty_journal_is_refused_as_an_import(client):
    assert upload_file(client, client.get("/exports/trades").content).status_code == 422
