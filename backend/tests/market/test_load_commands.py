from datetime import UTC, datetime, timedelta

import pytest
from typer.testing import CliRunner

from app.cli import cli

HEADER = "time,open,high,low,close,volume\n"
FIRST_ROW = "2026-03-02T14:30:00Z,100,102.5,99,101.25,1500\n"
FIRST_BAR = {
    "time": "2026-03-02T14:30:00Z",
    "open": 100,
    "high": 102.5,
    "low": 99,
    "close": 101.25,
    "volume": 1500,
}


@pytest.fixture
def load_file(runtime, tmp_path):
    def load_file(command, name, content, *options):
        path = tmp_path / name
        path.write_bytes(content if isinstance(content, bytes) else content.encode())
        environment = {"DATABASE_URL": runtime.settings.database_url, "REDIS_URL": runtime.settings.redis_url}
        return CliRunner().invoke(cli, [command, str(path), *options], env=environment)

    return load_file


def list_bars(client, timeframe="1d"):
    return client.get("/bars", params={"symbol": "AAPL", "timeframe": timeframe}).json()["items"]


def build_five_minute_rows(start, bar_count):
    times = [start + timedelta(minutes=5 * index) for index in range(bar_count)]
    return HEADER + "".join(
        f"{time:%Y-%m-%dT%H:%MZ},{100 + index},{102 + index},{99 + index},{101 + index},10\n"
        for index, time in enumerate(times)
    )


@pytest.mark.parametrize(
    "content",
    [
        HEADER + FIRST_ROW,
        HEADER + FIRST_ROW + "\n" + FIRST_ROW,
        ("AAPL daily\r\n\r\n" + HEADER + FIRST_ROW).encode("utf-16"),
        "Date;Open;High;Low;Close;Volume\n02.03.2026;100;102,5;99;101,25;1.500\n",
        'Date,Open,High,Low,Close,Adj Close,Volume\n2026-03-02,100,102.5,99,101.25,7,"1,500"\n',
        HEADER + "1772461800000,100,102.5,99,101.25,1500\n",
    ],
)
def test_common_spellings_load_the_same_bar(load_file, client, content):
    assert load_file("load-bars", "AAPL_1d.csv", content).exit_code == 0
    assert list_bars(client) == [FIRST_BAR]


def test_times_without_an_offset_need_a_timezone(load_file, client):
    content = "date,time,open,high,low,close,volume\n2026-03-02,09:30,100,102.5,99,101.25,1500\n"
    assert "--timezone" in load_file("load-bars", "AAPL_1h.csv", content).output
    load_file("load-bars", "AAPL_1h.csv", content, "--timezone", "America/New_York")
    assert list_bars(client, "1h") == [FIRST_BAR]


@pytest.mark.parametrize(
    ("row", "expected_problem"),
    [
        ("2026-03-03T14:30:00Z,100,abc,99,101,1", "line 3: high 'abc' is not a number"),
        ("2026-03-03T14:30:00Z,100,102,99,NaN,1", "line 3: close 'NaN' is not a number"),
        ("2026-03-03T14:30:00Z,100,100.5,99,101,1", "line 3: high '100.5' is below"),
        ("2026-03-03T14:30:00Z,100,102,100.5,101,1", "line 3: low '100.5' is above"),
        ("2026-03-03T14:30:00Z,100,102,0,101,1", "line 3: low '0' is not above 0"),
        ("2026-03-03T14:30:00Z,100,102,99,101,-1", "line 3: volume '-1' is negative"),
        ("2026-03-03T14:30:00Z,100,102", "line 3: low is empty"),
        ("2026-03-03T14:30:00Z,100,102,99,101,1,500", "line 3: the row has more cells"),
        ("2026-02-30T14:30:00Z,100,102,99,101,1", "line 3: time '2026-02-30T14:30:00Z' is not a date"),
        ("2026-03-02T15:30:00Z,100,102,99,101,1", "line 3: time '2026-03-02T15:30:00Z' lies within"),
    ],
)
def test_bad_row_is_named_by_line_and_stored_bars_stay(load_file, client, row, expected_problem):
    load_file("load-bars", "AAPL_1d.csv", HEADER + FIRST_ROW)
    result = load_file("load-bars", "AAPL_1d.csv", HEADER + "2026-03-02T14:30:00Z,5,5,5,5,5\n" + row)
    assert result.exit_code == 1
    assert expected_problem in result.output
    assert list_bars(client) == [FIRST_BAR]


@pytest.mark.parametrize(
    ("name", "expected_problem"), [("NOPE_1d.csv", "'NOPE'"), ("AAPL_4h.csv", "TIMEFRAME")]
)
def test_file_name_must_name_an_asset_and_a_timeframe(load_file, name, expected_problem):
    assert expected_problem in load_file("load-bars", name, HEADER + FIRST_ROW).output


def test_missing_settings_are_named(tmp_path):
    (tmp_path / "AAPL_1d.csv").write_text(HEADER + FIRST_ROW)
    result = CliRunner().invoke(
        cli, ["load-bars", str(tmp_path)], env={"DATABASE_URL": None, "REDIS_URL": None}
    )
    assert "Set DATABASE_URL and REDIS_URL" in result.output


def test_five_minute_bars_roll_up_across_files(load_file, client):
    lines = build_five_minute_rows(datetime(2026, 3, 2, 14, 30, tzinfo=UTC), 78).splitlines(keepends=True)
    load_file("load-bars", "AAPL_5m.csv", "".join(lines[:51]))
    assert list_bars(client) == []
    load_file("load-bars", "AAPL_5m.csv", HEADER + "".join(lines[51:]))
    assert list_bars(client) == [FIRST_BAR | {"high": 179, "close": 178, "volume": 780}]
    assert len(list_bars(client, "1h")) == 7


@pytest.mark.parametrize("names", [("AAPL_1d.csv", "AAPL_5m.csv"), ("AAPL_5m.csv", "AAPL_1d.csv")])
def test_loaded_bar_wins_over_a_rolled_up_one(load_file, client, names):
    contents = {
        "AAPL_1d.csv": HEADER + FIRST_ROW,
        "AAPL_5m.csv": build_five_minute_rows(datetime(2026, 3, 2, 14, 30, tzinfo=UTC), 78),
    }
    for name in names:
        load_file("load-bars", name, contents[name])
    assert list_bars(client) == [FIRST_BAR]


def test_loading_news_twice_stores_each_headline_once(load_file, client):
    content = "symbol,time,title,source,url\n,2026-03-02T10:00Z,Rates held,Wire,https://example.com/a\n"
    for _ in range(2):
        load_file("load-news", "news.csv", content)
    assert [(item["symbol"], item["title"]) for item in client.get("/news").json()["items"]] == [
        (None, "Rates held")
    ]


def test_news_link_must_be_a_web_address(load_file):
    content = "symbol,time,title,source,url\nAAPL,2026-03-02T10:00Z,Title,Wire,javascript:void(0)\n"
    assert "line 2: url" in load_file("load-news", "news.csv", content).output


def test_rescheduled_earnings_date_replaces_the_stored_one(load_file, client):
    load_file("load-earnings", "earnings.csv", "symbol,date\nAAPL,2026-04-23\n")
    load_file("load-earnings", "earnings.csv", "Ticker,Date\naapl,2026-04-30\n")
    assert client.get("/assets/AAPL").json()["nextEarningsDate"] == "2026-04-30"


def test_ambiguous_date_is_refused(load_file):
    assert (
        "--date-order" in load_file("load-earnings", "earnings.csv", "symbol,date\nAAPL,04/05/2026\n").output
    )
