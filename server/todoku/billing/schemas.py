from typing import Annotated

from pydantic import Field

from todoku.camel_model import CamelModel
from todoku.storable_text import StorableText


class ReceiptRequest(CamelModel):
    receipt: Annotated[str, Field(min_length=1, max_length=100_000), StorableText]
