from alembic import context
from sqlalchemy import NullPool, create_engine

from app.core.database import Base
from app.core.settings import StoreSettings
from app.discovery import import_feature_modules

import_feature_modules("models")
settings = context.config.attributes.get("settings") or StoreSettings()

with create_engine(settings.sqlalchemy_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
