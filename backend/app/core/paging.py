"""Pages whose cursor is the id of their last item."""

from typing import Protocol, TypeVar
from uuid import UUID

from app.core.schemas import Page


class _Identified(Protocol):
    id: UUID


ItemT = TypeVar("ItemT", bound=_Identified)


def build_page(items: list[ItemT], limit: int) -> "Page[ItemT]":
    """`items` is the result of a query for `limit + 1` rows. The extra row shows that a page follows."""
    return Page(items=items[:limit], next_cursor=str(items[limit - 1].id) if len(items) > limit else None)
