from alembic import context
from sqlalchemy import NullPool, create_engine

import sugi.app  # noqa: F401 - importing the routers registers every model
from sugi.database import Model, parse_database_url
from sugi.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Model.metadata)
    with context.begin_transaction():
        context.run_migrations()
