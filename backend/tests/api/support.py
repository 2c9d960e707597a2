import json
from dataclasses import dataclass
from pathlib import Path

from fastapi.testclient import TestClient
from sqlalchemy import Text, cast, select

from app.core.database import Base
from app.discovery import register_features
from app.features.accounts.models import User
from dev.sample_account import SampleAccount

register_features()

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
# Each operation's method, path template and definition, by its id.
OPERATIONS = {
    operation["operationId"]: (method.upper(), path, operation)
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}
PUBLIC_OPERATION_IDS = {
    "checkHealth",
    "requestPasswordReset",
    "resetPassword",
    "signIn",
    "signInWithApple",
    "signUp",
}
# The sample account has no emailed code, no password and no report that was read from an image.
EXPECTED_REFUSALS = {"verifyEmail": 422, "changePassword": 422, "correctReport": 409}
# No other table may lack a `user_id` column, by which deletion and the export find a user's rows.
SHARED_TABLE_NAMES = {"bar_series", "bars", "earnings_dates", "headlines", "verified_mailboxes"}
USER_TABLES = [table for table in Base.metadata.sorted_tables if table.name not in SHARED_TABLE_NAMES]


@dataclass(frozen=True)
class Trader:
    user: User
    client: TestClient
    account: SampleAccount


def get_owner_column(table):
    return table.c.id if table is User.__table__ else table.c.user_id


def read_user_rows(runtime, user):
    """Return the text of each of the user's rows, by table name."""
    with runtime.engine.connect() as connection:
        return {
            table.name: sorted(
                connection.scalars(
                    select(cast(table.table_valued(), Text)).where(get_owner_column(table) == user.id)
                )
            )
            for table in USER_TABLES
        }
