"""Loads the operator's `Payments` implementation."""

from pkgutil import resolve_name

from rosemary.payments.interface import Payments


def load_payments(import_path: str | None) -> Payments | None:
    """Call the class or factory at `import_path`, written as `module:name`, without arguments."""
    if import_path is None:
        return None
    payments = resolve_name(import_path)()
    if not isinstance(payments, Payments):
        raise TypeError(f"PAYMENTS_IMPLEMENTATION {import_path!r} did not return a Payments")
    return payments
