from pydantic import Field

from app.core.schemas import ApiModel


class Checklist(ApiModel):
    has_report: bool
    has_plan: bool
    has_trade: bool


class HomeSummary(ApiModel):
    is_new_york_open: bool
    checklist: Checklist | None = Field(description="Null once it is complete, or 30 days after sign-up.")
