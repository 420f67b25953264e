import sys
from types import SimpleNamespace

import pytest

from rosemary.payments.interface import Payments
from rosemary.payments.loading import load_payments
from rosemary.production import create_production_services


def test_production_has_no_default_processor(settings):
    assert create_production_services(settings).find_implementation(Payments) is None


def test_production_loads_configured_processor(settings, payments, monkeypatch):
    module = SimpleNamespace(create_payments=lambda: payments)
    monkeypatch.setitem(sys.modules, "acme_payments", module)
    import_path = "acme_payments:create_payments"

    services = create_production_services(
        settings.model_copy(update={"payments_implementation": import_path})
    )

    assert services.find_implementation(Payments) is payments


def test_object_of_another_type_is_refused():
    with pytest.raises(TypeError, match="PAYMENTS_IMPLEMENTATION"):
        load_payments("builtins:dict")
