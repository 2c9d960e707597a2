from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from app.core.schemas import ApiModel
from app.engines.alerts.types import AlertType
from app.features.judging.schemas import LimitUsage
from app.features.market.schemas import AssetSummary, NewsItem, Quote
from app.features.reviews.schemas import ReviewFigures


class InboxItem(ApiModel):
    id: UUID
    type: AlertType
    title: str
    body: str
    symbol: str | None
    trade_id: UUID | None
    review_id: UUID | None
    created_at: datetime
    read_at: datetime | None


class InboxStatus(ApiModel):
    unread_count: int


class InboxSelection(ApiModel):
    item_id: UUID | None = Field(None, description="Null selects every item.")


class InboxSettings(ApiModel):
    is_email_enabled: bool


class BriefingQuote(ApiModel):
    asset: AssetSummary
    quote: Quote


class BriefingEarnings(ApiModel):
    asset: AssetSummary
    day: date


class Briefing(ApiModel):
    """The facts as they stood at `createdAt`."""

    day: date
    created_at: datetime
    summary: str
    yesterday: ReviewFigures | None = Field(description="Null without a closed trade.")
    limits: list[LimitUsage]
    quotes: list[BriefingQuote] = Field(description="Watched assets, largest move first.")
    earnings: list[BriefingEarnings]
    headlines: list[NewsItem]
