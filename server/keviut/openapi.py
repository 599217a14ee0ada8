"""Additions to the OpenAPI document that FastAPI generates."""

from typing import Any

from fastapi import FastAPI
from fastapi.routing import APIRoute, iter_route_contexts

from keviut.body_limit import DEFAULT_MAX_BODY_BYTES


class Api(FastAPI):
    def openapi(self) -> dict[str, Any]:
        """State each request body's size limit in its `x-max-bytes` field."""
        document = super().openapi()
        max_bytes_by_operation_id = {
            context.unique_id: context.max_body_size or DEFAULT_MAX_BODY_BYTES
            for context in iter_route_contexts(self.routes)
            if isinstance(context.original_route, APIRoute)
        }
        for operations in document["paths"].values():
            for operation in operations.values():
                if body := operation.get("requestBody"):
                    body["x-max-bytes"] = max_bytes_by_operation_id[operation["operationId"]]
        return document
