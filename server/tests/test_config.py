import pytest
from pydantic import ValidationError

from knipsfest.config import Settings

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://user:database-password@localhost/knipsfest",
    "SECRET_KEY": "0123456789" * 4,
}


@pytest.fixture(autouse=True)
def set_environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_missing_required_setting_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


@pytest.mark.parametrize("secret_key", ["0123456789", "changeme" * 8])
def test_weak_secret_key_is_refused(monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(ValidationError, match="SECRET_KEY must have at least 32"):
        Settings()


def test_unreadable_rate_limit_is_refused(monkeypatch):
    monkeypatch.setenv("WRITES_PER_USER", "many")

    with pytest.raises(ValidationError, match="writes_per_user"):
        Settings()


def test_validation_error_does_not_print_other_values(monkeypatch):
    monkeypatch.delenv("SECRET_KEY")

    with pytest.raises(ValidationError) as error:
        Settings()

    assert "input_value" not in str(error.value)
