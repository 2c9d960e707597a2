"""The one table of tier limits. `None` means unlimited."""

from enum import StrEnum

from app.core.schemas import ApiModel


class Tier(StrEnum):
    FREE = "free"
    PRO = "pro"


class TierLimits(ApiModel):
    weekly_report_count: int
    monthly_report_count: int
    daily_scan_count: int | None
    visible_match_count: int | None
    visible_closed_trade_count: int | None
    connection_count: int
    watchlist_size: int | None
    has_full_performance_history: bool
    has_entry_condition_checks: bool
    has_automatic_sync: bool
    has_alerts: bool
    has_reviews: bool


TIER_LIMITS = {
    Tier.FREE: TierLimits(
        weekly_report_count=1,
        monthly_report_count=0,
        daily_scan_count=1,
        visible_match_count=5,
        visible_closed_trade_count=30,
        connection_count=1,
        watchlist_size=3,
        has_full_performance_history=False,
        has_entry_condition_checks=False,
        has_automatic_sync=False,
        has_alerts=False,
        has_reviews=False,
    ),
    Tier.PRO: TierLimits(
        weekly_report_count=0,
        monthly_report_count=100,
        daily_scan_count=None,
        visible_match_count=None,
        visible_closed_trade_count=None,
        connection_count=10,
        watchlist_size=None,
        has_full_performance_history=True,
        has_entry_condition_checks=True,
        has_automatic_sync=True,
        has_alerts=True,
        has_reviews=True,
    ),
}
