"""Selects the indexed words that are one typing error away from a token."""

from collections.abc import Iterable
from enum import IntEnum, auto
from itertools import takewhile
from operator import eq

from rosemary.memorials.name_tokens import is_correctable

# Replacing or removing a letter of a shorter token gives a different name: Ada, Ida, Ava.
MIN_REPLACED_LENGTH = 4


class Edit(IntEnum):
    """The corrections of a token, in the order of their results."""

    TRANSPOSITION = auto()
    INSERTION = auto()
    DELETION = auto()
    SUBSTITUTION = auto()


def classify_edit(token: str, word: str) -> Edit | None:
    """Return the one edit that turns `token` into `word`, unless `token` is a prefix of it."""
    common_prefix_length = sum(takewhile(bool, map(eq, token, word)))
    token_tail, word_tail = token[common_prefix_length:], word[common_prefix_length:]
    if not token_tail or not is_correctable(token):
        return None
    if token_tail[1::-1] + token_tail[2:] == word_tail:
        return Edit.TRANSPOSITION
    if token_tail == word_tail[1:]:
        return Edit.INSERTION
    if len(token) < MIN_REPLACED_LENGTH:
        return None
    if token_tail[1:] == word_tail:
        return Edit.DELETION
    return Edit.SUBSTITUTION if token_tail[1:] == word_tail[1:] else None


def select_corrections(token: str, words: Iterable[str]) -> list[str]:
    corrections = [(edit, word) for word in words if (edit := classify_edit(token, word))]
    return [word for _, word in sorted(corrections)]
