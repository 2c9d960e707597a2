import pytest
from sqlalchemy import func, select, update

from app.features.imports import commit_job
from app.features.imports.models import FileImport, ImportStage
from app.features.imports.tasks import recover_imports
from app.features.trades.models import ActivityRecord
from tests.imports.support import import_file, list_trades, read_case, upload_file

TWO_TRADES_AND_A_BAD_ROW = """Symbol,Side,Quantity,Entry price,Exit price,Opened at,Closed at,Fees
AAPL,long,10,100,110,2026-03-02 09:40,2026-03-02 15:00,1
AMD,long,30,,120,2026-03-03 10:04,2026-03-03 11:00,1
NVDA,short,5,200,190,2026-03-04 09:40,2026-03-04 15:00,0
"""
HEADER = "Time,Symbol,Side,Quantity,Price\n"


def answer(client, preview, **answers):
    return client.put(f"/imports/{preview['id']}/answers", json={**preview["answers"], **answers}).json()


def count_records(runtime):
    with runtime.open_context() as context:
        return context.session.scalar(select(func.count()).select_from(ActivityRecord))


def test_acceptance_7_preview_lists_the_bad_row_and_a_reimport_adds_nothing(client, run_jobs):
    preview = upload_file(client, TWO_TRADES_AND_A_BAD_ROW).json()
    assert preview["newTradeCount"] == 2
    assert [(row["line"], row["message"]) for row in preview["invalidRows"]] == [
        (3, "the entry price is empty")
    ]
    assert list_trades(client) == []

    assert import_file(client, run_jobs, TWO_TRADES_AND_A_BAD_ROW)["addedTradeCount"] == 2
    repeated = import_file(client, run_jobs, TWO_TRADES_AND_A_BAD_ROW)

    assert (repeated["addedTradeCount"], repeated["existingTradeCount"]) == (0, 2)
    assert {trade["symbol"]: float(trade["pnl"]) for trade in list_trades(client)} == {"AAPL": 99, "NVDA": 50}


def test_preview_accounts_for_skipped_rows_and_orphan_closes(client):
    preview = upload_file(client, read_case("04")).json()

    assert (preview["connectionName"], preview["rowCount"], preview["newTradeCount"]) == ("Schwab", 9, 3)
    assert {group["reason"]: group["lines"] for group in preview["skippedRows"]} == {
        "dividend": [4],
        "transfer": [11],
    }
    assert [row["line"] for row in preview["invalidRows"]] == [8]


def test_preview_sets_the_computed_total_beside_the_brokers(client):
    [total] = upload_file(client, read_case("01")).json()["brokerTotals"]

    assert (float(total["computedPnl"]), float(total["statedPnl"]), total["currency"]) == (
        404.8,
        404.8,
        "USD",
    )


def test_preview_reports_fees_in_a_third_asset(client):
    assert upload_file(client, read_case("14")).json()["unpricedFees"] == {"BNB": "0.0030375"}


def test_ambiguous_dates_block_the_commit_until_answered(client):
    preview = upload_file(client, HEADER + "03/04/2026 10:00,AAPL,Buy,1,100").json()
    assert preview["question"]["kind"] == "dateOrder"
    assert client.post(f"/imports/{preview['id']}/commit").status_code == 409

    answered = answer(client, preview, dateOrder="dayFirst")

    assert (answered["question"], answered["startAt"]) == (None, "2026-04-03T14:00:00Z")


def test_unknown_multiplier_is_asked_and_applied(client):
    content = HEADER + "2026-03-02 10:00,/QQQQ,Buy,1,100\n2026-03-02 11:00,/QQQQ,Sell,1,102"
    preview = upload_file(client, content).json()
    assert preview["question"] == {"kind": "multipliers", "contracts": ["QQQQ"]}

    assert answer(client, preview, multipliers={"QQQQ": "25"})["newTrades"][0]["pnl"] == "50"


def test_unrecognised_columns_are_mapped_by_the_user(client):
    preview = upload_file(
        client, "When,What,How many,At\n2026-03-02,AAPL,2,100\n2026-03-03,AAPL,-2,103"
    ).json()
    assert preview["mapping"]["fileColumns"][1] == {"name": "What", "example": "AAPL"}

    columns = [
        {"role": role, "index": index} for index, role in enumerate(["date", "symbol", "quantity", "price"])
    ]

    assert answer(client, preview, columns=columns)["newTrades"][0]["pnl"] == "6"


def test_marking_a_first_fill_as_a_close_corrects_the_later_trades(client):
    rows = [
        "2026-03-02 10:00,AAPL,Sell,5,99",
        "2026-03-03 10:00,AAPL,Buy,9,100",
        "2026-03-04 10:00,AAPL,Sell,9,101",
    ]
    preview = upload_file(client, HEADER + "\n".join(rows)).json()
    [first_fill] = preview["firstFills"]

    answered = answer(client, preview, closingFillKeys=[first_fill["key"]])

    assert [trade["pnl"] for trade in answered["newTrades"]] == ["9"]
    assert answered["firstFills"] == [first_fill]


def test_earlier_file_completes_an_orphan_close(client, run_jobs):
    import_file(client, run_jobs, HEADER + "2026-03-03 10:00,AAPL,Sell to close,5,104")
    import_file(client, run_jobs, HEADER + "2026-03-02 10:00,AAPL,Buy,5,100")

    assert [float(trade["pnl"]) for trade in list_trades(client)] == [20]


def test_exits_of_one_entry_in_separate_files_both_count(client, run_jobs):
    header = "Instrument,Market pos.,Qty,Entry price,Exit price,Entry time,Exit time\n"
    for day in (16, 17):
        import_file(client, run_jobs, f"{header}ES 06-26,Long,1,5600,5601,3/16/2026 9:35,3/{day}/2026 15:00")

    assert len(list_trades(client)) == 2


def test_id_that_another_table_reuses_hides_no_fill(client, run_jobs):
    for day in (16, 17):
        import_file(client, run_jobs, f"Trade ID,{HEADER}1,2026-03-{day} 10:00,KO,Buy,1,60")

    assert [trade["qty"] for trade in list_trades(client)] == ["2"]


def test_closed_row_replaces_its_open_row(client, run_jobs):
    for exit_cells in (",", "61,2026-03-17"):
        import_file(
            client,
            run_jobs,
            f"Date,Symbol,Side,Qty,Entry,Exit,Exit date\n2026-03-16,KO,Buy,1,60,{exit_cells}",
        )

    assert [trade["pnl"] for trade in list_trades(client)] == ["1"]


def test_reimport_in_another_zone_adds_nothing(client, run_jobs):
    import_file(client, run_jobs, read_case("05"))

    assert upload_file(client, read_case("05"), timezone="Asia/Tokyo").json()["newTradeCount"] == 0


def test_next_file_of_a_broker_is_read_in_the_zone_of_the_previous_one(client, run_jobs):
    import_file(client, run_jobs, read_case("01"), timezone="Europe/Zurich")

    assert upload_file(client, read_case("02")).json()["answers"]["timezone"] == "Europe/Zurich"


def test_undo_removes_only_the_trades_of_that_import(client, run_jobs):
    first = import_file(client, run_jobs, read_case("02"))
    second = import_file(client, run_jobs, read_case("01"))
    [connection] = client.get("/connections").json()["items"]

    assert client.delete(f"/imports/{first['id']}").status_code == 204

    assert [trade["symbol"] for trade in list_trades(client)] == ["F"]
    listed = client.get("/imports", params={"connectionId": connection["id"]}).json()["items"]
    assert [item["id"] for item in listed] == [second["id"]]


def test_second_broker_needs_pro(client, run_jobs):
    import_file(client, run_jobs, read_case("04"))

    assert upload_file(client, read_case("07")).status_code == 402


def test_table_of_no_known_format_joins_the_chosen_connection(client, run_jobs):
    import_file(client, run_jobs, read_case("04"))
    [connection] = client.get("/connections").json()["items"]

    preview = upload_file(client, TWO_TRADES_AND_A_BAD_ROW, connectionId=connection["id"]).json()

    assert preview["connectionName"] == "Schwab"


def test_wrong_export_names_the_right_one(client):
    response = upload_file(
        client, "txid,refid,time,type,subtype,aclass,asset,amount,fee,balance\nA,B,2026-01-01,trade"
    )

    assert (response.status_code, response.json()["code"]) == (422, "fileRejected")
    assert "Documents → Trades" in response.json()["message"]


def test_oversized_file_is_refused(client):
    assert upload_file(client, b"a" * 26 * 1024 * 1024).status_code == 413


def test_uploads_are_rate_limited(client, monkeypatch):
    monkeypatch.setattr("app.features.imports.service._PARSE_RATE", "1/hour")

    assert [upload_file(client, read_case("04")).status_code for _ in range(2)] == [201, 429]


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/commit"), ("DELETE", "")])
def test_import_of_another_user_is_not_found(client, pro_client, method, suffix):
    preview = upload_file(client, read_case("04")).json()

    assert pro_client.request(method, f"/imports/{preview['id']}{suffix}").status_code == 404


def test_failed_import_stores_nothing_and_can_be_retried(client, runtime, run_jobs, monkeypatch):
    store_activity = commit_job.activity_service.store_activity

    def store_then_fail(*arguments):
        store_activity(*arguments)
        raise RuntimeError("interrupted")

    path = f"/imports/{upload_file(client, read_case('04')).json()['id']}"
    client.post(f"{path}/commit")
    with monkeypatch.context() as patch:
        patch.setattr(commit_job.activity_service, "store_activity", store_then_fail)
        with pytest.raises(RuntimeError):
            run_jobs()
    assert (client.get(path).json()["status"], count_records(runtime)) == ("failed", 0)
    assert client.get("/connections").json()["items"] == []

    client.post(f"{path}/commit")
    run_jobs()

    assert client.get(path).json()["addedTradeCount"] == 3


@pytest.mark.parametrize(
    ("stage", "attempt_count", "expected_status"),
    [(ImportStage.QUEUED, 0, "done"), (ImportStage.SAVING, 1, "done"), (ImportStage.SAVING, 3, "failed")],
)
def test_sweep_recovers_a_lost_job(client, runtime, clock, run_jobs, stage, attempt_count, expected_status):
    path = f"/imports/{upload_file(client, read_case('04')).json()['id']}"
    client.post(f"{path}/commit")
    runtime.job_queue.pending.clear()
    with runtime.open_context() as context:
        context.session.execute(update(FileImport).values(stage=stage, attempt_count=attempt_count))

    clock.advance(minutes=7)
    recover_imports(runtime)
    run_jobs()

    assert client.get(path).json()["status"] == expected_status


def test_sweep_deletes_an_abandoned_preview(client, runtime, clock):
    preview = upload_file(client, read_case("04")).json()

    clock.advance(hours=25)
    recover_imports(runtime)

    assert client.get(f"/imports/{preview['id']}").status_code == 404


def test_file_name_from_a_phone_is_percent_decoded(client):
    response = client.post("/imports", files={"file": ("M%C3%A4rz%20trades.csv", TWO_TRADES_AND_A_BAD_ROW)})

    assert response.json()["fileName"] == "März trades.csv"
