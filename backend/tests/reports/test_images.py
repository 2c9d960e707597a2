import dataclasses
from io import BytesIO

import pytest
from PIL import Image
from sqlalchemy import delete, func, select

from app.features.accounts.models import User
from app.features.reports.models import ReportImage
from benchmarks.chart_samples.non_charts import render_non_chart_png
from benchmarks.chart_samples.rendering import render_chart_png
from benchmarks.chart_samples.samples import generate_bars
from tests.reports.conftest import RANGE_CLOSES
from tests.support.market import build_series, store_closes, store_series

RISING_BARS = generate_bars(0, 80, start_price=180)


@pytest.fixture
def aapl_bars(runtime):
    times = build_series("AAPL", "1d", RISING_BARS.close, runtime.clock.now).time
    store_series(runtime, "AAPL", "1d", dataclasses.replace(RISING_BARS, time=times))
    return RISING_BARS


@pytest.fixture
def chart(aapl_bars):
    return render_chart_png(aapl_bars, "AAPL")


@pytest.fixture
def unnamed_chart(aapl_bars):
    return render_chart_png(aapl_bars, None)


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def send_image(client, content):
    return client.post("/reports", files={"image": ("chart", content)})


def count_images(runtime):
    with runtime.open_context() as context:
        return context.session.scalar(select(func.count()).select_from(ReportImage))


@pytest.mark.parametrize("image_format", ["PNG", "JPEG", "WEBP", "HEIF"])
def test_recognised_chart_gives_a_full_report(request_report, chart, get_credit_count, image_format):
    report = request_report(image=encode_image(Image.open(BytesIO(chart)), image_format, quality=90))

    assert (report["status"], report["symbol"], report["isCorrectable"]) == ("done", "AAPL", True)
    assert get_credit_count() == 0


def test_correction_is_free_once(client, request_report, finish_request, chart, nvda_bars):
    path = f"/reports/{request_report(image=chart)['id']}/correction"

    report = finish_request(client.post(path, json={"symbol": "NVDA"}))

    assert (report["status"], report["symbol"]) == ("done", "NVDA")
    assert client.post(path, json={"symbol": "AAPL"}).status_code == 409


def test_deleting_a_pending_correction_returns_no_credit(
    client, request_report, chart, nvda_bars, get_credit_count
):
    path = f"/reports/{request_report(image=chart)['id']}"
    client.post(f"{path}/correction", json={"symbol": "NVDA"}).raise_for_status()

    client.delete(path).raise_for_status()

    assert get_credit_count() == 0


def test_correction_to_an_asset_without_bars_changes_nothing(client, request_report, chart):
    report = request_report(image=chart)

    response = client.post(f"/reports/{report['id']}/correction", json={"symbol": "TSLA"})

    assert response.json()["code"] == "noMarketData"
    assert client.get(f"/reports/{report['id']}").json() == report


def test_correcting_a_free_report_to_current_prices_costs_the_credit(
    runtime, client, clock, request_report, finish_request, chart, get_credit_count
):
    clock.advance(days=3)
    store_closes(runtime, "NVDA", "1d", RANGE_CLOSES)
    report_id = request_report(image=chart)["id"]
    assert get_credit_count() == 1

    finish_request(client.post(f"/reports/{report_id}/correction", json={"symbol": "NVDA"}))

    assert get_credit_count() == 0


def test_chart_whose_prices_contradict_the_bars_is_doubtful(
    clock, request_report, aapl_bars, get_credit_count
):
    other_bars = build_series("AAPL", "1d", RISING_BARS.close * 4, clock.now, wick_ratio=0.004)

    report = request_report(image=render_chart_png(other_bars, "AAPL"))

    assert report["failure"] == "unrecognizedChart"
    assert [asset["symbol"] for asset in report["suggestions"]] == ["AAPL"]
    assert get_credit_count() == 1


def test_unnamed_chart_can_be_given_its_ticker(client, request_report, finish_request, unnamed_chart):
    report_id = request_report(image=unnamed_chart)["id"]

    report = finish_request(client.post(f"/reports/{report_id}/retry", json={"symbol": "AAPL"}))

    assert (report["status"], report["symbol"]) == ("done", "AAPL")


def test_unnamed_chart_gives_a_free_report_from_the_picture(
    client, request_report, finish_request, unnamed_chart, aapl_bars, get_credit_count
):
    report_id = request_report(image=unnamed_chart)["id"]

    picture = finish_request(client.post(f"/reports/{report_id}/retry", json={"isPictureOnly": True}))[
        "picture"
    ]

    assert picture["dir"] == "up"
    assert (picture["low"], picture["high"]) == pytest.approx(
        (aapl_bars.low.min(), aapl_bars.high.max()), abs=1
    )
    assert get_credit_count() == 1


def test_non_chart_is_refused_and_is_free(request_report, get_credit_count):
    assert request_report(image=render_non_chart_png(1))["failure"] == "notAChart"
    assert get_credit_count() == 1


@pytest.mark.parametrize(
    ("build_content", "code"),
    [
        (lambda: b"not an image", "unreadableImage"),
        (lambda: b"", "unreadableImage"),
        (lambda: encode_image(Image.new("1", (8000, 8000)), "PNG"), "imageTooLarge"),
        (lambda: bytes(16 * 1024 * 1024), "bodyTooLarge"),
    ],
)
def test_bad_file_creates_no_report(client, get_credit_count, build_content, code):
    assert send_image(client, build_content()).json()["code"] == code
    assert (client.get("/reports").json()["items"], get_credit_count()) == ([], 1)


class TestStoredImage:
    @pytest.fixture
    def report_id(self, client):
        exif = Image.Exif()
        exif[0x010F] = "Private camera"
        return send_image(client, encode_image(Image.new("RGB", (64, 48)), "JPEG", exif=exif)).json()["id"]

    def test_has_no_metadata(self, client, report_id):
        content = client.get(f"/reports/{report_id}/image").content

        assert Image.open(BytesIO(content)).size == (64, 48)
        assert b"Private camera" not in content

    def test_is_private(self, pro_client, anonymous_client, report_id):
        assert pro_client.get(f"/reports/{report_id}/image").status_code == 404
        assert anonymous_client.get(f"/reports/{report_id}/image").status_code == 401

    def test_is_deleted_with_the_report(self, runtime, client, report_id):
        client.delete(f"/reports/{report_id}")

        assert count_images(runtime) == 0

    def test_is_deleted_with_the_account(self, runtime, user, report_id):
        with runtime.open_context() as context:
            context.session.execute(delete(User).where(User.id == user.id))

        assert count_images(runtime) == 0
