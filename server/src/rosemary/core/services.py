"""Implementations of external services, which an entry point passes in."""

from typing import TypeVar

InterfaceT = TypeVar("InterfaceT")


class Services:
    def __init__(self, *implementations: object) -> None:
        self._implementations = implementations

    def find_implementation(self, interface: type[InterfaceT]) -> InterfaceT | None:
        """Return the instance of the abstract class `interface`, or None if none is configured."""
        return next(iter(self.list_implementations(interface)), None)

    def list_implementations(self, interface: type[InterfaceT]) -> list[InterfaceT]:
        return [item for item in self._implementations if isinstance(item, interface)]
