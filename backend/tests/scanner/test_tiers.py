from concurrent.futures import ThreadPoolExecutor

import pytest

from app.features.scanner import service
from tests.scanner.scans import RISING, run_scan

SEVEN_SYMBOLS = ["AAPL", "MSFT", "NVDA", "AMZN", "TSLA", "JPM", "KO"]


@pytest.fixture
def seven_matches(store_hourly):
    for symbol in SEVEN_SYMBOLS:
        store_hourly(symbol, RISING)


def test_acceptance_6_free_user_who_scanned_today_gets_the_last_results_and_tomorrow(
    free_scanner, seven_matches
):
    result = run_scan(free_scanner)

    status = free_scanner.get("/scan").json()

    assert status["lastScan"] == result
    assert status["nextScanAt"] == "2026-03-05T05:00:00Z"


def test_second_free_scan_of_the_day_is_refused(free_scanner, seven_matches):
    run_scan(free_scanner)

    response = free_scanner.post("/scan")

    assert (response.status_code, response.json()["code"]) == (402, "scanLimitReached")


def test_simultaneous_free_scans_run_once(free_scanner, seven_matches):
    with ThreadPoolExecutor(4) as executor:
        status_codes = executor.map(lambda _: free_scanner.post("/scan").status_code, range(4))

    assert sorted(status_codes) == [200, 402, 402, 402]


def test_free_scan_returns_at_local_midnight(free_scanner, seven_matches, clock):
    run_scan(free_scanner)
    clock.advance(hours=14, seconds=-1)
    assert free_scanner.post("/scan").status_code == 402

    clock.advance(seconds=1)

    assert free_scanner.post("/scan").status_code == 200


def test_changing_time_zone_gains_no_scan(free_scanner, seven_matches, clock):
    run_scan(free_scanner)
    clock.advance(hours=1)

    free_scanner.patch("/account", json={"timezone": "Asia/Tokyo"}).raise_for_status()

    assert free_scanner.post("/scan").status_code == 402


def test_free_user_sees_five_matches_and_the_full_count(free_scanner, seven_matches):
    result = run_scan(free_scanner)

    assert (len(result["matches"]), result["matchCount"]) == (5, 7)


def test_pro_user_scans_again_and_sees_every_match(pro_scanner, seven_matches):
    run_scan(pro_scanner)

    result = run_scan(pro_scanner)

    assert (len(result["matches"]), result["nextScanAt"]) == (7, None)


def test_scan_that_checks_no_asset_does_not_use_the_free_one(free_scanner):
    assert run_scan(free_scanner)["checkedAssetCount"] == 0

    assert free_scanner.get("/scan").json()["nextScanAt"] is None


def test_dead_feed_leaves_the_last_results(pro_scanner, seven_matches, clock):
    result = run_scan(pro_scanner)
    clock.advance(days=1)

    assert run_scan(pro_scanner)["checkedAssetCount"] == 0
    assert pro_scanner.get("/scan").json()["lastScan"] == result


def test_failed_scan_does_not_use_the_free_one(free_scanner, seven_matches, runtime, user, monkeypatch):
    def fail(*_arguments, **_options):
        raise ConnectionError("Redis is unreachable")

    with monkeypatch.context() as patch:
        patch.setattr(runtime.redis, "mget", fail)
        with pytest.raises(ConnectionError), runtime.open_context() as context:
            service.run_scan(context, user)

    assert free_scanner.post("/scan").status_code == 200


def test_last_results_belong_to_their_user(pro_scanner, free_scanner, seven_matches):
    run_scan(pro_scanner)

    assert free_scanner.get("/scan").json()["lastScan"] is None
