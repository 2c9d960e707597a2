import numpy as np
import pytest

from app.engines.trend import Trend, TrendDirection, measure_trend
from tests.reports.series import build_bars, build_path


@pytest.mark.parametrize(
    ("closes", "direction", "reason"),
    [
        (np.linspace(100, 150, 60), "up", "Higher highs and lows, above the 50 average"),
        (np.linspace(300, 100, 250), "down", "Lower highs and lows, below the 50 and 200 averages"),
        (
            build_path(*[102, 98] * 6, 100, leg_bar_count=5),
            "sideways",
            "Between 97.50 and 102.50 for 20 bars",
        ),
        (build_path(100, 100, 100, 100, 100, 110, 90), "down", "Down 18.2% in 10 bars, below the 50 average"),
        ([100] * 60, "sideways", "Between 99.50 and 100.50 for 20 bars"),
    ],
)
def test_trend_has_its_reason(closes, direction, reason):
    assert measure_trend(build_bars(closes), 2) == Trend(TrendDirection(direction), reason)


def test_short_history_has_no_trend():
    assert measure_trend(build_bars(np.linspace(100, 150, 49)), 2) is None
