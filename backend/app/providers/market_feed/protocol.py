from typing import Protocol


class MarketFeed(Protocol): ...
