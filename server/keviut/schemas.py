"""The base class of response bodies."""

from pydantic import BaseModel, ConfigDict


class RowModel(BaseModel):
    """A response body that is validated from an ORM object."""

    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )
