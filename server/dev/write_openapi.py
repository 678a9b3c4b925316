"""Writes `openapi.json`, from which the app's API client is generated."""

import json
from pathlib import Path

from jobslip.app import create_app
from jobslip.openapi import build_openapi_document

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(build_openapi_document(create_app()), indent=2) + "\n")
