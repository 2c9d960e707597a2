from enum import StrEnum


class AlertType(StrEnum):
    PRICE = "price"
    EARNINGS = "earnings"
    RULE = "rule"
    BRIEFING = "briefing"
    WEEKLY_REVIEW = "weeklyReview"


class PriceDirection(StrEnum):
    ABOVE = "above"
    BELOW = "below"

    @property
    def opposite(self) -> "PriceDirection":
        return PriceDirection.BELOW if self is PriceDirection.ABOVE else PriceDirection.ABOVE
