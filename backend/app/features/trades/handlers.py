from app.core.runtime import Context
from app.engines.market.types import BarBatch
from app.features.accounts.events import SETTINGS_CHANGED, SettingsChange
from app.features.accounts.models import User
from app.features.connections.events import CONNECTION_DELETING
from app.features.connections.models import Connection
from app.features.market.events import BARS_STORED
from app.features.trades.activity_service import delete_connection_trades
from app.features.trades.conversion import convert_trades, convert_trades_for_bars


@SETTINGS_CHANGED.subscribe
def convert_to_new_base_currency(context: Context, change: SettingsChange) -> None:
    if "base_currency" in change.changed_fields:
        convert_trades(context, change.user)


@BARS_STORED.subscribe
def convert_at_new_rates(context: Context, batches: list[BarBatch]) -> None:
    convert_trades_for_bars(context, batches)


@CONNECTION_DELETING.subscribe
def delete_trades_of_connection(context: Context, connection: Connection) -> None:
    delete_connection_trades(context, context.session.get_one(User, connection.user_id), connection.id)
