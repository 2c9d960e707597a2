from app.core.runtime import Context
from app.engines.alerts.types import AlertType, PriceDirection
from app.engines.calendar_periods import get_local_date, get_monday
from app.features.alerts.briefing import build_briefing
from app.features.alerts.results import build_weekly_review
from app.features.alerts.schemas import AlertCreate
from app.features.alerts.service import create_alert
from app.features.inbox.service import deliver_messages
from app.features.market.quotes import list_quotes
from app.features.market.service import get_asset
from dev.seeds.users import SeedUsers

# The threshold of each price alert, as a multiple of the current price.
_PRICE_RATIOS = {"NVDA": 1.04, "BTCUSDT": 0.95, "EURUSD": 1.01}


def seed_alerts(context: Context, users: SeedUsers) -> None:
    user = users.pro
    for quote in list_quotes(context, [get_asset(symbol) for symbol in _PRICE_RATIOS]):
        ratio = _PRICE_RATIOS[quote.symbol]
        request = AlertCreate(
            type=AlertType.PRICE,
            symbol=quote.symbol,
            threshold=float(f"{quote.price * ratio:.3g}"),
            direction=PriceDirection.ABOVE if ratio > 1 else PriceDirection.BELOW,
        )
        create_alert(context, user, request)
    create_alert(context, user, AlertCreate(type=AlertType.EARNINGS, symbol="TSLA"))

    today = get_local_date(context.now, user.zone)
    weekly_review = build_weekly_review(context, user, get_monday(today), "seed:weeklyReview")
    deliver_messages(context, [weekly_review, build_briefing(context, user, today, "seed:briefing")])
