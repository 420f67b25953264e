"""Development entry point of the workers and the scheduler."""

from dev.services import create_dev_services
from dev.settings import DevSettings
from rosemary.core.celery_app import create_worker

settings = DevSettings()
celery = create_worker(settings, create_dev_services(settings))
