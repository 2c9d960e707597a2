from fastapi import APIRouter

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
async def check_health() -> None:
    """Answer without touching a data store. The app calls it to learn whether the server is reachable."""
