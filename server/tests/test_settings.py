import pytest

from moggy.database import get_database_url
from moggy.errors import InvalidInputError
from moggy.settings import load_settings


@pytest.fixture
def config_path(tmp_path, monkeypatch):
    monkeypatch.setenv("MOGGY_DATA_DIRECTORY", str(tmp_path))
    monkeypatch.delenv("MOGGY_DATABASE_URL", raising=False)
    return tmp_path / "config.toml"


def test_sqlite_is_the_default(config_path):
    assert get_database_url(load_settings()).get_backend_name() == "sqlite"


def test_config_saved_with_a_bom_and_crlf_is_read(config_path):
    config_path.write_bytes(b'\xef\xbb\xbf[agents.aider]\r\ncommand = ["aider"]\r\n')

    assert load_settings().agents["aider"].command == ["aider"]


def test_variable_overrides_the_config_file(config_path, monkeypatch):
    config_path.write_text('database_url = "postgresql://localhost/from_file"')
    monkeypatch.setenv("MOGGY_DATABASE_URL", "postgres://localhost/from_variable")

    assert get_database_url(load_settings()).database == "from_variable"


@pytest.mark.parametrize(
    ("config_text", "expected_message"),
    [
        ("port = ", "not valid UTF-8 TOML"),
        ("max_runing_cards = 2", "max_runing_cards: Extra inputs are not permitted"),
        ('[agents.aider]\ncommand = "aider"', "agents.aider.command: Input should be a valid list"),
    ],
)
def test_invalid_config_names_the_cause(config_path, config_text, expected_message):
    config_path.write_text(config_text)

    with pytest.raises(InvalidInputError, match=expected_message):
        load_settings()


def test_invalid_database_url_is_not_echoed(config_path):
    config_path.write_text('database_url = "mysql://sam:hunter2@localhost/moggy"')

    with pytest.raises(InvalidInputError) as error:
        get_database_url(load_settings())

    assert "hunter2" not in error.value.message
