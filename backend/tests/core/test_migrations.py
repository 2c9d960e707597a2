from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect

from app.core.database import Base
from app.core.migrations import build_alembic_config
from dev.databases import open_temporary_database


def test_migrations_produce_the_schema_of_the_models(runtime):
    with runtime.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_downgrade_removes_every_table():
    with open_temporary_database("test") as settings:
        command.downgrade(build_alembic_config(settings), "base")

        inspector = inspect(create_engine(settings.sqlalchemy_url, poolclass=NullPool))
        assert inspector.get_table_names() == ["alembic_version"]
