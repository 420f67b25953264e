"""Registers the tables, because model discovery imports only modules named `models`."""

from rosemary.memorials.succession import Succession, TransferOffer

__all__ = ["Succession", "TransferOffer"]
