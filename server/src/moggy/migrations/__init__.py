"""Brings the database to the newest schema."""

import fcntl
from pathlib import Path

from sqlalchemy import Connection, NullPool, create_engine, inspect, text

from moggy.database import Database, get_database_url
from moggy.errors import ConflictError
from moggy.settings import Settings

_MIGRATIONS_DIRECTORY = Path(__file__).parent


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
        if _is_schema_current(connection):
            return
        if engine.dialect.name == "sqlite":
            connection.exec_driver_sql("PRAGMA journal_mode = WAL")
            # The driver opens no transaction for DDL, so a failed migration would not roll back.
            connection.exec_driver_sql("BEGIN")
        _upgrade_schema(connection)
        connection.commit()


def _is_schema_current(connection: Connection) -> bool:
    """Relies on each migration's file name starting with its revision."""
    if not inspect(connection).has_table("alembic_version"):
        return False
    revisions = (path.name.split("_")[0] for path in _MIGRATIONS_DIRECTORY.glob("versions/*.py"))
    stored_revision: str = connection.scalar(text("SELECT version_num FROM alembic_version"))
    return stored_revision == max(revisions)


def _upgrade_schema(connection: Connection) -> None:
    # Alembic takes 10 MiB and slows every command's start, so only an upgrade imports it.
    from alembic import command
    from alembic.config import Config
    from alembic.util import CommandError

    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", str(_MIGRATIONS_DIRECTORY).replace("%", "%%"))
    try:
        command.upgrade(config, "head")
    except CommandError as error:
        raise ConflictError(
            "database_too_new", f"The database was written by a newer Moggy; upgrade it ({error})."
        ) from error
