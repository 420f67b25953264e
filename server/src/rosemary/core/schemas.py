"""Base model and text types of the API's requests and responses."""

import re
import unicodedata
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

# PostgreSQL stores neither NUL nor lone surrogates.
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")
LINE_BREAK = re.compile("\r\n|[\r\x0b\x0c\x85\u2028\u2029]")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


def reject_unstorable_characters(text: str) -> str:
    if match := UNSTORABLE_CHARACTER.search(text):
        raise PydanticCustomError(
            "invalid_characters",
            "Text contains U+{code_point} at index {index}",
            {"code_point": f"{ord(match[0]):04X}", "index": match.start()},
        )
    return text


def clear_invisible_text(text: str) -> str:
    """Return "" if `text` holds only whitespace and format characters, such as U+200B."""
    is_invisible = all(
        character.isspace() or unicodedata.category(character) == "Cf" for character in text
    )
    return "" if is_invisible else text


def collapse_whitespace(value: object) -> object:
    return " ".join(clear_invisible_text(value).split()) if isinstance(value, str) else value


def normalize_line_breaks(value: object) -> object:
    return (
        LINE_BREAK.sub("\n", clear_invisible_text(value)).strip()
        if isinstance(value, str)
        else value
    )


def normalize_email(email: str) -> str:
    try:
        address = validate_email(email.strip(), allow_smtputf8=False, check_deliverability=False)
    except EmailNotValidError as error:
        raise PydanticCustomError("invalid_email", "{reason}", {"reason": str(error)}) from error
    return f"{address.local_part}@{address.ascii_domain}".lower()


# Add limits where a type is used: `Annotated[SingleLineText, Field(max_length=120)]`.
VerbatimText = Annotated[str, AfterValidator(reject_unstorable_characters)]
SingleLineText = Annotated[VerbatimText, BeforeValidator(collapse_whitespace)]
MultilineText = Annotated[VerbatimText, BeforeValidator(normalize_line_breaks)]
EmailAddress = Annotated[
    str,
    Field(max_length=320, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
