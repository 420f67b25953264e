from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from rosemary.core.schemas import ApiModel, SingleLineText

MAX_LINE_LENGTH = 120
MAX_POSTCODE_LENGTH = 20

OptionalLine = Annotated[SingleLineText, Field(max_length=MAX_LINE_LENGTH)]
RequiredLine = Annotated[SingleLineText, Field(min_length=1, max_length=MAX_LINE_LENGTH)]
Postcode = Annotated[SingleLineText, Field(max_length=MAX_POSTCODE_LENGTH)]
CountryCode = Annotated[
    SingleLineText, Field(min_length=2, max_length=2), AfterValidator(str.upper)
]


class AddressCreate(ApiModel):
    name: RequiredLine
    line1: RequiredLine
    line2: OptionalLine = ""
    city: OptionalLine = ""
    region: OptionalLine = ""
    postcode: Postcode = ""
    country: CountryCode
    is_default: bool = False


class AddressUpdate(ApiModel):
    name: RequiredLine | None = None
    line1: RequiredLine | None = None
    line2: OptionalLine | None = None
    city: OptionalLine | None = None
    region: OptionalLine | None = None
    postcode: Postcode | None = None
    country: CountryCode | None = None
    is_default: bool | None = Field(
        default=None, description="False has no effect: make another address the default instead."
    )


class PostalAddress(ApiModel):
    name: str
    line1: str
    line2: str
    city: str
    region: str
    postcode: str
    country: str


class AddressResponse(PostalAddress):
    id: UUID
    user_id: UUID
    country_name: str
    is_default: bool


class AddressFieldRule(ApiModel):
    label: str
    is_required: bool


class CountryResponse(ApiModel):
    """`region` and `postcode` are null where the country's addresses have no such field."""

    code: str
    name: str
    city: AddressFieldRule
    region: AddressFieldRule | None
    postcode: AddressFieldRule | None
    postcode_example: str | None
