"""Splits names and search queries into comparable tokens."""

import re
import unicodedata
from functools import lru_cache
from itertools import accumulate, pairwise

from anyascii import anyascii

MAX_TOKEN_LENGTH = 32
MIN_CORRECTABLE_LENGTH = 3
# A B-tree entry holds at most 2,704 bytes, and each entry includes all tokens of its name.
MAX_VECTOR_BYTES = 2000
LEXEME_OVERHEAD_BYTES = 4

APOSTROPHE = re.compile("[`\u00b4\u02b9\u02bb-\u02bf\u05f3\u2018\u2019\u201b\u2032]")
# Kana, Han and Hangul, in which a name is written without spaces.
CJK_RANGES = "\u3005\u3040-\u30ff\u3400-\u9fff\uac00-\ud7a3\uf900-\ufaff\U00020000-\U0003ffff"
CJK_RUN = re.compile(f"[{CJK_RANGES}]+")
WORD = re.compile(f"[^ '\\-{CJK_RANGES}]+")
# Alef maksura and Persian yeh, teh marbuta, Persian kaf, and tatweel.
ARABIC_VARIANTS = str.maketrans("\u0649\u06cc\u0629\u06a9", "\u064a\u064a\u0647\u0643", "\u0640")
# Words that are written both apart from the next word and joined to it.
PARTICLE = re.compile(r"\b(o|ma?c|st|d[aeiu]?|de[lnr]|della|l[ae]|v[ao]n|[ae]l|ab[du]|عبد|ابو) +")


@lru_cache(maxsize=4096)
def fold_character(character: str) -> str:
    category = unicodedata.category(character)
    if unicodedata.combining(character) or category == "Cf":
        return ""
    if category == "Pd":
        return "-"
    if category[0] not in "LMN":
        return "'" if character == "'" else " "
    if unicodedata.name(character, "").startswith(("LATIN", "VARIATION SELECTOR")):
        return transliterate_word(character)
    return character.translate(ARABIC_VARIANTS)


def fold_text(text: str) -> str:
    """Remove case and accents, and reduce punctuation to spaces, hyphens and apostrophes."""
    decomposed_text = unicodedata.normalize("NFKD", APOSTROPHE.sub("'", text)).casefold()
    return unicodedata.normalize("NFC", "".join(map(fold_character, decomposed_text)))


def transliterate_word(word: str) -> str:
    return re.sub("[^a-z0-9]", "", anyascii(word).lower())


def list_bigrams(text: str) -> list[str]:
    return [first + second for first, second in pairwise(text)]


def is_correctable(token: str) -> bool:
    """Exclude short tokens, which include all CJK ones: any edit gives a different name."""
    return len(token) >= MIN_CORRECTABLE_LENGTH


def list_deletion_variants(token: str) -> list[str]:
    """Return `token`, and `token` without each letter. Words one edit apart share a variant."""
    indexes = range(len(token) if is_correctable(token) else 0)
    return [token, *(token[:index] + token[index + 1 :] for index in indexes)]


def tokenize_query(query: str) -> list[str]:
    """Return the distinct tokens that a name must have to match `query`."""
    folded_query = fold_text(query)
    tokens = WORD.findall(folded_query.replace("'", ""))
    for run in CJK_RUN.findall(folded_query):
        tokens += list_bigrams(run) or [run]
    return list(dict.fromkeys(token[:MAX_TOKEN_LENGTH] for token in tokens))


def tokenize_name(full_name: str) -> list[str]:
    """Return the sorted tokens of `full_name`: "O'Brien" has "brien", "o" and "obrien"."""
    folded_name = fold_text(full_name)
    tokens = WORD.findall(folded_name)
    for compound in PARTICLE.sub(r"\1-", folded_name).split():
        if compound not in tokens:
            parts = WORD.findall(compound)
            tokens += ["".join(parts[index:]) for index in range(len(parts) - 1)]
            tokens += WORD.findall(compound.replace("'", ""))
    tokens += [transliterate_word(token) for token in tokens if not token.isascii()]
    cjk_text = "".join(CJK_RUN.findall(folded_name))
    tokens += [*list_bigrams(cjk_text), *cjk_text]

    tokens = list(dict.fromkeys(token[:MAX_TOKEN_LENGTH] for token in tokens if token))
    vector_sizes = accumulate(len(token.encode()) + LEXEME_OVERHEAD_BYTES for token in tokens)
    return sorted(tokens[: sum(size <= MAX_VECTOR_BYTES for size in vector_sizes)])
