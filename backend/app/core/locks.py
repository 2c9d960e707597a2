from sqlalchemy import func, select

from app.core.runtime import Context


def acquire_lock(context: Context, resource: str, resource_id: object) -> None:
    """Block until this transaction holds the advisory lock on `resource_id`. It ends with the transaction."""
    key = func.hashtextextended(f"{resource}:{resource_id}", 0)
    context.session.execute(select(func.pg_advisory_xact_lock(key)))
