from app.core.runtime import Context
from app.features.accounts.events import BASE_CURRENCY_CHANGED, BaseCurrencyChange
from app.features.plans.service import convert_amount_limits
from app.features.trades.conversion import find_base_rate


@BASE_CURRENCY_CHANGED.subscribe
def convert_limits_to_new_base_currency(context: Context, change: BaseCurrencyChange) -> None:
    if rate := find_base_rate(context, change.user, change.previous_currency):
        convert_amount_limits(context, change.user, rate)
