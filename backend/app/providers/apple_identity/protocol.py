from typing import Protocol


class AppleIdentity(Protocol): ...
