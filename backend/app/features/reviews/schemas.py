from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from app.core.schemas import ApiModel, DecimalString
from app.features.performance.schemas import PerformanceGroup


class ReviewFinding(ApiModel):
    key: str
    title: str
    evidence: str
    cost: DecimalString | None = Field(description="Null for a strength, and for a fact that is no pattern.")
    trade_count: int
    trade_ids: list[UUID] = Field(description="The 100 trades with the largest gain or loss.")


class ReviewFigures(ApiModel):
    first_day: date
    last_day: date
    currency: str
    trade_count: int
    net_pnl: DecimalString
    score: int | None


class ReviewContent(ReviewFigures):
    focus_points: list[ReviewFinding] = Field(min_length=3, max_length=3)
    strengths: list[ReviewFinding]
    by_broken_rule: list[PerformanceGroup]
    by_tag: list[PerformanceGroup]


class ReviewSummary(ReviewFigures):
    id: UUID
    created_at: datetime


class TradeReview(ReviewContent, ReviewSummary):
    pass
