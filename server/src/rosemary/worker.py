"""Production entry point of the workers and the scheduler: `celery -A rosemary.worker`."""

from celery.signals import setup_logging

from rosemary.core.celery_app import create_worker
from rosemary.core.log_format import configure_logging
from rosemary.core.settings import ProductionSettings
from rosemary.production import create_production_services

setup_logging.connect(configure_logging)
settings = ProductionSettings()
celery = create_worker(settings, create_production_services(settings))
