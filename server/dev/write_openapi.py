"""Writes `openapi.json`, from which the app's API client is generated."""

import json
from pathlib import Path

from dev.app import DevSettings, create_app_with_fakes
from jobslip.openapi import build_openapi_document

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    document = build_openapi_document(create_app_with_fakes(DevSettings()))
    OPENAPI_PATH.write_text(json.dumps(document, indent=2) + "\n")
