"""Turns the text that a user entered for a step into a stored value."""

import re
from dataclasses import dataclass
from decimal import Decimal

from gaugewalk.common.errors import InvalidInputError
from gaugewalk.procedures.models import Step, StepType

# Decimal comma, Arabic decimal separator and minus sign; directional marks are dropped.
CHARACTER_REPLACEMENTS = str.maketrans(",\u066b\u2212", "..-", "\u200e\u200f\u061c")
# `\d` and `Decimal` accept the digits of every script.
NUMBER_PATTERN = re.compile(r"[+-]?(\d{1,15}(\.\d{0,15})?|\.\d{1,15})")
CHECK_PASSED = "pass"
CHECK_FAILED = "fail"


@dataclass(frozen=True)
class Reading:
    value: str | None
    out_of_range: bool


def parse_reading(text: str, *, step: Step) -> Reading:
    """Return `text` in canonical form: a number has ASCII digits and a decimal point."""
    if step.type in (StepType.INSTRUCTION, StepType.PHOTO):
        return Reading(text or None, out_of_range=False)
    if not text:
        message = f"Step {step.id} of type {step.type} needs a value."
        raise InvalidInputError("required", message, field="value")
    if step.type == StepType.CHECK:
        if text not in (CHECK_PASSED, CHECK_FAILED):
            raise InvalidInputError("invalid_choice", f"value {text!r} is not pass or fail.", field="value")
        return Reading(text, out_of_range=text == CHECK_FAILED)
    if not step.is_numeric:
        return Reading(text, out_of_range=False)
    normalized_text = text.translate(CHARACTER_REPLACEMENTS).strip()
    if not NUMBER_PATTERN.fullmatch(normalized_text):
        raise InvalidInputError("invalid_number", f"value {text!r} is not a decimal number.", field="value")
    number = Decimal(normalized_text)
    is_below_min = step.min is not None and float(number) < step.min
    is_above_max = step.max is not None and float(number) > step.max
    return Reading(f"{number:zf}", out_of_range=is_below_min or is_above_max)
