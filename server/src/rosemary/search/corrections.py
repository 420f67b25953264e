"""The words that are one typing error away from a token."""

from functools import cache

from rosemary.memorials.name_tokens import CJK_RUN, WORD, fold_text

MIN_CORRECTED_LENGTH = 3
# Replacing or removing a letter of a shorter token gives a different name: Ada, Ida, Ava.
MIN_REPLACED_LENGTH = 4
MAX_CORRECTED_LENGTH = 20
UNICODE_PAGE_SIZE = 128


@cache
def list_alphabet(page_index: int) -> list[str]:
    """Return the folded letters among 128 code points, which approximate one script."""
    first_code_point = page_index * UNICODE_PAGE_SIZE
    return [
        character
        for character in map(chr, range(first_code_point, first_code_point + UNICODE_PAGE_SIZE))
        if WORD.match(character) and fold_text(character) == character and not character.isdigit()
    ]


def generate_corrections(token: str) -> list[str]:
    """Return the transpositions, insertions, deletions and substitutions of `token`, in order."""
    if CJK_RUN.match(token) or not MIN_CORRECTED_LENGTH <= len(token) <= MAX_CORRECTED_LENGTH:
        return []
    alphabet = list_alphabet(ord(min(token)) // UNICODE_PAGE_SIZE)
    splits = [(token[:index], token[index:]) for index in range(len(token) + 1)]
    words = [head + tail[1] + tail[0] + tail[2:] for head, tail in splits[:-2]]
    words += [f"{head}{letter}{tail}" for head, tail in splits for letter in alphabet]
    if len(token) >= MIN_REPLACED_LENGTH:
        gaps = [(head, tail[1:]) for head, tail in splits[:-1]]
        words += [f"{head}{letter}{tail}" for letter in ["", *alphabet] for head, tail in gaps]
    return [word for word in dict.fromkeys(words) if not word.startswith(token)]
