"""Production entry point of the API: `uvicorn rosemary.main:app`."""

from rosemary.app import create_app
from rosemary.core.log_format import configure_logging
from rosemary.core.settings import ProductionSettings
from rosemary.production import create_production_services

configure_logging()
settings = ProductionSettings()
app = create_app(settings, create_production_services(settings))
