import secrets

import pytest
from pydantic import ValidationError

from dev.settings import SERVER_DIRECTORY, DevSettings
from rosemary.core.settings import ProductionSettings

VALID_VALUES = dict(
    DevSettings(app_origin="https://rosemary.example", secret_key=secrets.token_hex(32))
)


def test_production_requires_https_origin():
    with pytest.raises(ValidationError, match="APP_ORIGIN must use HTTPS"):
        ProductionSettings(**VALID_VALUES | {"app_origin": "http://rosemary.example"})


@pytest.mark.parametrize("secret_key", [DevSettings.model_fields["secret_key"].default, "x" * 64])
def test_production_refuses_placeholder_secret(secret_key):
    with pytest.raises(ValidationError, match="SECRET_KEY is a placeholder"):
        ProductionSettings(**VALID_VALUES | {"secret_key": secret_key})


@pytest.mark.parametrize("name", ["database_url", "redis_url"])
def test_malformed_server_url_is_refused(name):
    with pytest.raises(ValidationError, match=name):
        ProductionSettings(**VALID_VALUES | {name: "localhost"})


def test_unsupported_database_url_parameter_is_named():
    database_url = "postgresql://localhost/rosemary?sslmode=require"

    with pytest.raises(ValidationError, match=r"sslmode.*PGSSLMODE"):
        ProductionSettings(**VALID_VALUES | {"database_url": database_url})


def test_production_refuses_relative_media_directory():
    with pytest.raises(ValidationError, match="MEDIA_DIRECTORY must be an absolute path"):
        ProductionSettings(**VALID_VALUES | {"media_directory": "media"})


def test_deployment_manual_lists_every_setting():
    manual = (SERVER_DIRECTORY.parent / "docs" / "deployment.md").read_text()

    variables = [name.upper() for name in ProductionSettings.model_fields]
    assert [variable for variable in variables if f"`{variable}`" not in manual] == []
