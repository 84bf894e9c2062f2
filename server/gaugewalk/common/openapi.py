from typing import Any

from drf_spectacular import openapi

from gaugewalk.common.error_responses import ErrorSerializer


class AutoSchema(openapi.AutoSchema):
    """Declares the error shape as the default response of every operation."""

    def _get_response_bodies(self, direction: Any = "response") -> Any:
        responses = super()._get_response_bodies(direction)
        return {**responses, "default": self._get_response_for_code(ErrorSerializer, "default")}


def require_response_properties(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Mark every response property as required: serializers write all their fields."""
    for name, schema in result["components"]["schemas"].items():
        if "properties" in schema and not name.endswith("Request"):
            schema["required"] = sorted(schema["properties"])
    return result
