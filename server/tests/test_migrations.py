import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import text

from moggy.database import Base
from moggy.errors import ConflictError
from moggy.migrations import open_database


def test_migrations_create_the_schema_of_the_models(host):
    with host.core.database.engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []


def test_database_from_a_newer_release_is_refused(settings):
    database = open_database(settings)
    with database.begin() as session:
        session.execute(text("UPDATE alembic_version SET version_num = '9999'"))
    database.close()

    with pytest.raises(ConflictError, match="newer Moggy"):
        open_database(settings)
