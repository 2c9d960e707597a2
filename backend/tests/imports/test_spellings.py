"""The same trade, as other locales, spreadsheets and editors write it."""

import io
import zipfile
from datetime import UTC, datetime
from decimal import Decimal

import pytest
from openpyxl import Workbook

from app.engines.importers import errors
from app.engines.importers.numbers import parse_number
from app.engines.importers.types import DateOrder, DecimalMark
from tests.imports.support import parse_text, summarize_trades

HEADER = "Time,Symbol,Side,Quantity,Price"
TABLE = f"{HEADER},Note\n2026-03-16 09:30,AAPL,Buy,10,100.5,café\n2026-03-16 10:30,AAPL,Sell,10,102,\n"
TRADES = [("AAPL", "long", 10, 15)]


def read_instant(text, **options):
    [fill] = parse_text(f'{HEADER}\n"{text}",AAPL,Buy,1,100', **options).activity.fills
    return fill.executed_at


def build_workbook(rows, **cells):
    workbook, stream = Workbook(), io.BytesIO()
    for row in rows:
        workbook.active.append(row)
    for reference, value in cells.items():
        workbook.active[reference] = value
    workbook.save(stream)
    return stream.getvalue()


def build_archive(content):
    stream = io.BytesIO()
    with zipfile.ZipFile(stream, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("trades.csv", content)
    return stream.getvalue()


@pytest.mark.parametrize(
    "content",
    [
        *(TABLE.encode(encoding) for encoding in ("utf-8-sig", "utf-16", "cp1252")),
        *(TABLE.replace(",", delimiter) for delimiter in (";", "\t", "|", ", ")),
        TABLE.replace(",", ";").replace(".", ","),
        TABLE.replace("\n", "\r"),
        TABLE.replace("\n", "\n,,,,,\n\n"),
        TABLE.lower(),
        f"My trades\nAccount,12345\n\n{TABLE}Total,,,,202.5,\n",
        f"{TABLE}Total,2,2,20,202.5,x\n",
        build_archive(TABLE),
        "<table>" + "".join(f"<tr><td>{row.replace(',', '<td>')}" for row in TABLE.splitlines()),
    ],
    ids=lambda content: repr(content[:24]),
)
def test_layout_does_not_change_the_trades(content):
    assert summarize_trades(content) == TRADES


def test_workbook_with_typed_cells_gives_the_same_trades():
    start = datetime(2026, 3, 16, 9, 30, tzinfo=UTC).replace(tzinfo=None)
    rows = [
        HEADER.split(","),
        [start, "AAPL", "Buy", 10, 100.5],
        [start.replace(hour=10), "AAPL", "Sell", 10, 102],
    ]

    assert summarize_trades(build_workbook(rows)) == TRADES


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("-$26,582.91", "-26582.91"),
        ("($1,500.36)", "-1500.36"),
        ("$(16.25)", "-16.25"),
        ("1.234,50 €", "1234.50"),
        ("-1\u00a0120.87", "-1120.87"),
        ("1'234.5", "1234.5"),
        ("1,23,456.5", "123456.5"),
        ("−2", "-2"),
        ("12.50-", "-12.50"),
        ("2.13232E-03", "0.00213232"),
        ("14.37 Lots", "14.37"),
        ("２．１", "2.1"),
    ],
)
def test_number_is_read(text, expected):
    assert parse_number(text) == Decimal(expected)


@pytest.mark.parametrize("text", ["NaN", "Infinity", "1e99", "1.5K", "12,34.5", "1.2.3", "1_000", "5%", "."])
def test_text_is_not_a_number(text):
    assert parse_number(text) is None


def test_utf8_with_little_prose_is_not_read_as_another_encoding():
    rows = '\n12/24/2025,"YOU SOLD (VT) (Cash)",VT,"EXAMPLE",Cash,142.035,−28,,,,3976.98,12/15/2025' * 3
    header = "Run Date,Action,Symbol,Description,Type,Price ($),Quantity,Commission,Fees,Tax,Amount,Day"

    assert [fill.signed_qty for fill in parse_text(header + rows).activity.fills] == [-28] * 3


def test_thousands_mark_is_settled_by_other_cells():
    [fill] = parse_text("Time;Symbol;Side;Quantity;Price\n2026-03-16;SAP;Buy;1.000;10,5").activity.fills

    assert (fill.signed_qty, fill.price) == (1000, Decimal("10.5"))


def test_mark_that_nothing_settles_is_asked():
    content = "Time;Symbol;Side;Quantity;Price\n2026-03-16;SAP;Buy;1;1,234"
    with pytest.raises(errors.AmbiguousDecimalMarkError):
        parse_text(content)

    assert parse_text(content, decimal_mark=DecimalMark.COMMA).activity.fills[0].price == Decimal("1.234")


@pytest.mark.parametrize(
    "text",
    [
        "2026-03-16T14:30:00",
        "16/03/2026 14:30",
        "3/16/26 2:30:00 PM",
        "16.03.2026 14:30",
        "16-Mar-26 14:30",
        "Monday, March 16th, 2026 2:30 pm",
        "20260316;143000",
        "14:30 2026-03-16",
        "2026-03-16T18:30:00Z",
        "2026-03-16 19:30:00+0100",
        "03/16/2026 11:30:00 PDT",
        "46097.6041666667",
        "46097 14:30",
        "1773685800",
        "1773685800000",
    ],
)
def test_timestamp_is_read(text):
    assert read_instant(text, timezone="America/New_York") == datetime(2026, 3, 16, 18, 30, tzinfo=UTC)


def test_day_or_month_doubt_is_asked():
    with pytest.raises(errors.AmbiguousDateOrderError, match="2026-03-04 or 2026-04-03"):
        read_instant("03/04/2026")

    assert read_instant("03/04/2026", date_order=DateOrder.DAY_FIRST).month == 4


def test_one_unambiguous_date_settles_the_others():
    fills = parse_text(f"{HEADER}\n03/04/2026,AAPL,Buy,1,100\n13/04/2026,AAPL,Sell,1,101").activity.fills

    assert [fill.executed_at.month for fill in fills] == [4, 4]


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("2026-03-16,AAPL,Buy,0,100", "the quantity is zero"),
        ("2026-03-16,AAPL,Buy,1,-100", "the price is negative"),
        ("2026-03-16,AAPL,Byu,1,100", "the action “Byu” is not a known trade"),
        ("2026-03-16,,Buy,1,100", "the symbol is empty"),
        ("2026-03-16 25:00,AAPL,Buy,1,100", "the date “2026-03-16 25:00” is not a real date or time"),
        ("2026-03-16,AAPL,Buy,1,1,234.50", "the row has more cells than the header"),
        ("2026-03-16,AAPL", "the row is cut off, so the action is missing"),
    ],
)
def test_bad_row_is_listed_with_its_line_and_reason(row, expected_message):
    parsed = parse_text(f"{HEADER}\n2026-03-16,KO,Buy,1,60\n{row}")

    assert [(row.line, row.message) for row in parsed.invalid_rows] == [(3, expected_message)]
    assert len(parsed.activity.fills) == 1


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "empty"),
        (b"%PDF-1.7", "PDF"),
        (b"\x89PNG\r\n\x1a\n\0\0\0", "not a table"),
        (b"PK\x03\x04broken", "damaged"),
        (f'{HEADER}\n2026-03-16,"AAPL,Buy,1,100\n2026-03-17,KO,Buy,1,60', "Line 2 opens a quotation mark"),
        (HEADER, "no rows of trades"),
        ("2026-03-16,AAPL,Buy,1,100", "No row of column names"),
        ("Date,Description,Amount,Balance\n2026-03-16,Rent,-5,10", "cash ledger"),
        (
            "User_ID,UTC_Time,Account,Operation,Coin,Change,Remark\n1,2026-03-16,Spot,Buy,BTC,1,",
            "Trade History",
        ),
        ("Buy/Sell,TradeDate,ISIN,Quantity,TradePrice,IBCommission\nBUY,20230522,X,7,282.7,-5", "Select All"),
        ('<!DOCTYPE a [<!ENTITY b "c">]><FlexQueryResponse/>', "document type"),
        ("<FlexQueryResponse><Trades>", "damaged"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(content, expected_message):
    with pytest.raises(errors.ImportFileError, match=expected_message):
        parse_text(content)


@pytest.mark.parametrize(
    "build_content",
    [
        lambda: HEADER + "\n1,A,B,1,1" * 200_200,
        lambda: HEADER + "," * 300,
        lambda: build_archive(" " * 26 * 1024 * 1024),
        lambda: build_workbook([HEADER.split(",")], XFD150000=1),
    ],
    ids=["rows", "columns", "unpacked size", "distant cell"],
)
def test_file_past_a_limit_is_refused(build_content):
    with pytest.raises(errors.FileLimitError):
        parse_text(build_content())
