"""Brings the database to the newest schema."""

import fcntl
from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.util import CommandError
from sqlalchemy import Connection, NullPool, create_engine

from moggy.database import Database, get_database_url
from moggy.errors import ConflictError
from moggy.settings import Settings


def open_database(settings: Settings) -> Database:
    """Create the data directory, apply pending migrations and return the database."""
    settings.create_directories()
    with (settings.data_directory / "migration.lock").open("w") as lock_file:
        fcntl.flock(lock_file, fcntl.LOCK_EX)
        _migrate_database(settings)
    return Database(settings)


def _migrate_database(settings: Settings) -> None:
    # SQLite's foreign keys stay off here: with them on, a batch migration deletes cascading rows.
    engine = create_engine(get_database_url(settings), poolclass=NullPool)
    with engine.connect() as connection:
        if engine.dialect.name == "sqlite":
            connection.exec_driver_sql("PRAGMA journal_mode = WAL")
            # The driver opens no transaction for DDL, so a failed migration would not roll back.
            connection.exec_driver_sql("BEGIN")
        _upgrade_schema(connection)
        connection.commit()


def _upgrade_schema(connection: Connection) -> None:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", str(Path(__file__).parent).replace("%", "%%"))
    try:
        command.upgrade(config, "head")
    except CommandError as error:
        raise ConflictError(
            "database_too_new", f"The database was written by a newer Moggy; upgrade it ({error})."
        ) from error
