import unicodedata

from django import template
from django.utils.html import format_html_join
from django.utils.safestring import SafeString

register = template.Library()

DIRECTIONS = {"L": "ltr", "R": "rtl", "AL": "rtl"}


@register.filter
def render_paragraphs(text: str) -> SafeString:
    """Render each line in its own writing direction, as `dir="auto"` would if WeasyPrint supported it."""
    lines = ((get_direction(line), line) for line in text.splitlines())
    return format_html_join("", '<p dir="{}">{}</p>', lines)


def get_direction(text: str) -> str:
    bidi_classes = map(unicodedata.bidirectional, text)
    return next((DIRECTIONS[name] for name in bidi_classes if name in DIRECTIONS), "ltr")
