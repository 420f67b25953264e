"""Prints the OpenAPI document of the production routes."""

import json

from dev.settings import DevSettings
from rosemary.app import create_app
from rosemary.core.services import Services

if __name__ == "__main__":
    print(json.dumps(create_app(DevSettings(), Services()).openapi(), indent=2))
