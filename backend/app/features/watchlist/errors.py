from app.core.errors import ApiError


class WatchlistFullError(ApiError):
    status_code = 402
    code = "watchlistFull"
