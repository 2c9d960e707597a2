from pathlib import Path

from alembic import command
from alembic.config import Config

from app.core.settings import StoreSettings

_ALEMBIC_INI_PATH = Path(__file__).parents[2] / "alembic.ini"


def build_alembic_config(settings: StoreSettings) -> Config:
    return Config(_ALEMBIC_INI_PATH, attributes={"settings": settings})


def migrate_database(settings: StoreSettings) -> None:
    command.upgrade(build_alembic_config(settings), "head")
