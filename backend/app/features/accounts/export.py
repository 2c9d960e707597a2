"""The export of everything that is stored about one user."""

import json
from uuid import UUID

from sqlalchemy import Table, Text, cast, func, select

from app.core.database import Base
from app.core.runtime import Context
from app.features.accounts.models import User

EXPORT_FORMAT_VERSION = 1


def export_account(context: Context, user: User) -> str:
    """Return the user's rows of each table as JSON. PostgreSQL writes it, so numbers stay exact."""
    members = [f'"format_version": {EXPORT_FORMAT_VERSION}'] + [
        f"{json.dumps(table.name)}: {_export_rows(context, table, user.id)}"
        for table in Base.metadata.sorted_tables
        if table is User.__table__ or "user_id" in table.columns
    ]
    return "{\n" + ",\n".join(members) + "\n}\n"


def _export_rows(context: Context, table: Table, user_id: UUID) -> str:
    owner_column = table.c.id if table is User.__table__ else table.c.user_id
    columns = [column for column in table.columns if column.info.get("is_exported", True)]
    rows = select(*columns).where(owner_column == user_id).subquery()
    return context.session.scalar(select(cast(func.json_agg(rows.table_valued()), Text))) or "[]"
