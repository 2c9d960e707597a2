from app.core.runtime import Runtime


def seed_market(runtime: Runtime) -> None: ...
