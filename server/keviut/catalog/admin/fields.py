"""Field types shared by the catalog's /admin bodies."""

from typing import Annotated

from pydantic import Field

from keviut.catalog.hebrew import MAX_NUMBER
from keviut.catalog.tree import MAX_UNIT_COUNT
from keviut.text_input import MULTILINE, SINGLE_LINE

EnglishTitle = Annotated[str, Field(max_length=100), SINGLE_LINE]
Description = Annotated[str, Field(max_length=300), MULTILINE]
LeafWord = Annotated[str, Field(min_length=1, max_length=20), SINGLE_LINE]
Seq = Annotated[int, Field(ge=0, lt=MAX_UNIT_COUNT)]
LeafNumber = Annotated[int, Field(ge=1, le=MAX_NUMBER)]
