"""Builds the OpenAPI document, including the schemas that no HTTP route references."""

from typing import Any

from fastapi import FastAPI
from pydantic import BaseModel
from pydantic.json_schema import models_json_schema

from jobslip.sync.entities import ENTITIES
from jobslip.sync.schemas import StreamFrame, StreamSubscription


def build_openapi_document(app: FastAPI) -> dict[str, Any]:
    models: list[type[BaseModel]] = [
        *(entity.fields_schema for entity in ENTITIES.values()),
        StreamSubscription,
        StreamFrame,
    ]
    _, extra_schemas = models_json_schema(
        [(model, "validation") for model in models], ref_template="#/components/schemas/{model}"
    )
    document = app.openapi()
    schemas = extra_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document
