"""Production entry point of the API: `uvicorn rosemary.main:app`."""

from rosemary.app import create_app
from rosemary.core.settings import ProductionSettings
from rosemary.production import create_production_services

settings = ProductionSettings()
app = create_app(settings, create_production_services(settings))
