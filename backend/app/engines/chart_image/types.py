"""The result of reading a chart image, and the pixel types that the reader's stages share."""

from dataclasses import dataclass
from enum import StrEnum

import numpy as np
from numpy.typing import NDArray

from app.engines.market.types import FloatArray

# Height x width x 3, in RGB order.
ColorImage = NDArray[np.uint8]
# Height x width.
GrayImage = NDArray[np.uint8]
Mask = NDArray[np.bool_]


class ChartTrend(StrEnum):
    UP = "up"
    DOWN = "down"
    SIDEWAYS = "sideways"


@dataclass(frozen=True, slots=True)
class Box:
    """A pixel rectangle. `right` and `bottom` are exclusive."""

    left: int
    top: int
    right: int
    bottom: int

    @property
    def width(self) -> int:
        return self.right - self.left

    @property
    def height(self) -> int:
        return self.bottom - self.top

    @property
    def center_y(self) -> float:
        return (self.top + self.bottom - 1) / 2

    @property
    def area(self) -> int:
        return self.width * self.height

    def measure_overlap(self, other: "Box") -> int:
        """Return the area that this box shares with `other`."""
        width = min(self.right, other.right) - max(self.left, other.left)
        height = min(self.bottom, other.bottom) - max(self.top, other.top)
        return max(width, 0) * max(height, 0)

    @property
    def slices(self) -> tuple[slice, slice]:
        return slice(self.top, self.bottom), slice(self.left, self.right)


@dataclass(frozen=True, slots=True)
class PriceTrace:
    """The pictured series from left to right, as the high and low of equally wide vertical slices."""

    high: FloatArray
    low: FloatArray

    @property
    def middle(self) -> FloatArray:
        return (self.high + self.low) / 2


@dataclass(frozen=True, slots=True)
class ChartReading:
    is_chart: bool
    # Always the symbol of a catalog asset.
    symbol: str | None = None
    # A count and one of the units s, m, h, d, w and M (month): "30m", "4h", "1d".
    timeframe: str | None = None
    # The prices are None when the image has no readable price axis.
    price_min: float | None = None
    price_max: float | None = None
    trend: ChartTrend | None = None
    # Whether `price_min` and `price_max` can be relied on. It says nothing about `symbol`.
    is_confident: bool = False
    # In prices when `price_min` is set, otherwise scaled to the range 0 to 1.
    trace: PriceTrace | None = None
