"""FastAPI dependencies that give a route the runtime or a transaction."""

from collections.abc import AsyncIterator, Iterator
from typing import Annotated, cast

from fastapi import Depends
from starlette.requests import HTTPConnection

from app.core.runtime import Context, Runtime


async def get_runtime(connection: HTTPConnection) -> Runtime:
    return cast(Runtime, connection.app.state.runtime)


async def hold_connection_slot(connection: HTTPConnection) -> AsyncIterator[None]:
    """Wait for a free database connection on the event loop, before taking a thread.

    Otherwise all threads wait for connections while the connections' holders wait for threads.
    A request must therefore never open a second transaction.
    """
    async with connection.app.state.connection_slots:
        yield


AppRuntime = Annotated[Runtime, Depends(get_runtime)]


def open_request_context(
    runtime: AppRuntime, _slot: Annotated[None, Depends(hold_connection_slot, scope="function")]
) -> Iterator[Context]:
    with runtime.open_context() as context:
        yield context


# The "function" scope commits before the response is sent, so a failed commit answers with an error.
RequestContext = Annotated[Context, Depends(open_request_context, scope="function")]
