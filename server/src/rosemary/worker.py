"""Production entry point of the workers and the scheduler: `celery -A rosemary.worker`."""

from rosemary.core.celery_app import create_worker
from rosemary.core.settings import ProductionSettings
from rosemary.production import create_production_services

settings = ProductionSettings()
celery = create_worker(settings, create_production_services(settings))
