import gc
from collections.abc import Iterator
from contextlib import contextmanager


@contextmanager
def pause_garbage_collection() -> Iterator[None]:
    """Suspend the cycle collector while many acyclic objects are built.

    It would otherwise traverse all of them repeatedly, which takes a third of the time of a large import.
    Reference counting still frees memory. The outermost of nested or concurrent uses resumes the collector.
    """
    was_enabled = gc.isenabled()
    gc.disable()
    try:
        yield
    finally:
        if was_enabled:
            gc.enable()
