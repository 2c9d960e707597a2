import json
from dataclasses import replace

import pytest
from PIL import Image
from typer.testing import CliRunner

from app.cli import cli
from app.data.assets import list_assets
from app.engines.chart_image.reader import read_chart
from app.engines.chart_image.types import ChartReading, ChartTrend
from benchmarks.chart_samples.canvas import encode_image
from benchmarks.chart_samples.non_charts import render_non_chart_png
from benchmarks.chart_samples.photos import simulate_photo
from benchmarks.chart_samples.plot_drawing import get_drawn_range
from benchmarks.chart_samples.rendering import Caption, render_chart, render_chart_png
from benchmarks.chart_samples.samples import generate_bars
from benchmarks.chart_samples.styles import DEFAULT_STYLE, THEMES, ChartStyle, Layout, SeriesKind

BARS = generate_bars(seed=3, bar_count=70)
CAPTION = Caption("AAPL", "Apple Inc", "4h")


def read_image(image):
    return read_chart(encode_image(image), list_assets())


def approximate_range(bars, style, tolerance=0.02):
    low, high = get_drawn_range(bars, style)
    return pytest.approx((low, high), abs=tolerance * (high - low))


@pytest.mark.parametrize(
    "style",
    [
        replace(DEFAULT_STYLE, prints_name_only=True, has_oscillator=True, moving_average_count=2),
        replace(DEFAULT_STYLE, kind=SeriesKind.AREA, has_drawn_levels=True),
        ChartStyle(Layout.EXCHANGE, THEMES[Layout.EXCHANGE][0]),
        ChartStyle(Layout.TERMINAL, THEMES[Layout.TERMINAL][0], SeriesKind.HOLLOW_CANDLES, has_volume=False),
        ChartStyle(Layout.TERMINAL, THEMES[Layout.TERMINAL][1], SeriesKind.BARS, has_volume=False),
    ],
    ids=lambda style: f"{style.layout} {style.kind}",
)
def test_screenshot_is_read(style):
    reading = read_image(render_chart(BARS, CAPTION, style))

    assert (reading.symbol, reading.timeframe) == ("AAPL", "4h")
    assert (reading.price_min, reading.price_max) == approximate_range(BARS, style)


def test_logarithmic_axis_is_read():
    bars = generate_bars(seed=5, bar_count=90, volatility=0.06)
    style = replace(DEFAULT_STYLE, is_logarithmic=True, has_volume=False)

    reading = read_image(render_chart(bars, CAPTION, style))

    assert (reading.price_min, reading.price_max) == pytest.approx(get_drawn_range(bars, style), rel=0.01)


def test_three_decimals_are_not_read_as_thousands():
    bars = generate_bars(seed=3, bar_count=70, start_price=120.875, volatility=0.0002)

    reading = read_chart(render_chart_png(bars, "USDJPY"), list_assets())

    assert (reading.price_min, reading.price_max) == approximate_range(bars, DEFAULT_STYLE)


def test_photo_is_straightened_and_read():
    reading = read_image(simulate_photo(render_chart(BARS, CAPTION, DEFAULT_STYLE), seed=1))

    assert (reading.price_min, reading.price_max) == approximate_range(BARS, DEFAULT_STYLE, tolerance=0.05)


def test_line_without_an_axis_has_a_trend_but_no_prices():
    style = ChartStyle(Layout.BROKER, THEMES[Layout.BROKER][0], SeriesKind.LINE, has_axis=False)
    rising = replace(BARS, close=BARS.close + [1.5 * index for index in range(len(BARS))])

    reading = read_image(render_chart(rising, CAPTION, style))

    assert (reading.trend, reading.price_min, reading.is_confident) == (ChartTrend.UP, None, False)


@pytest.mark.parametrize("seed", range(10))
def test_non_chart_is_refused(seed):
    assert read_chart(render_non_chart_png(seed), list_assets()) == ChartReading(is_chart=False)


@pytest.mark.parametrize("size", [(1, 1), (3000, 2), (400, 400)])
def test_blank_image_is_refused(size):
    assert not read_image(Image.new("RGB", size, "white")).is_chart


def test_command_prints_a_line_for_each_file_and_fails_on_a_corrupt_one(tmp_path):
    corrupt_path, chart_path = tmp_path / "corrupt.png", tmp_path / "chart.png"
    corrupt_path.write_bytes(b"not an image")
    chart_path.write_bytes(render_chart_png(BARS, "MSFT", "1h"))

    result = CliRunner().invoke(cli, ["read-chart", str(corrupt_path), str(chart_path)])

    refusal, reading = map(json.loads, result.stdout.splitlines())
    assert result.exit_code == 1
    assert "can’t be opened" in refusal["error"]
    assert list(reading) == ["isChart", "symbol", "timeframe", "priceMin", "priceMax", "trend", "isConfident"]
    assert (reading["symbol"], reading["timeframe"], reading["isConfident"]) == ("MSFT", "1h", True)
