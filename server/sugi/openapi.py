"""`python -m sugi.openapi > openapi.json` regenerates the API description."""

import json

from sugi.app import create_api


def render_openapi() -> str:
    return json.dumps(create_api().openapi(), indent=2)


if __name__ == "__main__":
    print(render_openapi())
