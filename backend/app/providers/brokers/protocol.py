from typing import Protocol


class BrokerRegistry(Protocol): ...
