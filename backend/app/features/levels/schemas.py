from datetime import datetime

from pydantic import Field

from app.core.schemas import ApiModel
from app.engines.levels import LevelKind


class PriceLevel(ApiModel):
    price: float
    kind: LevelKind
    touch_count: int = Field(description="How many times price turned here.")
    last_touch_at: datetime
    distance_pct: float = Field(description="From the current price; negative below it.")
