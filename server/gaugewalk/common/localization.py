from dataclasses import dataclass

from django.db import models


class Language(models.TextChoices):
    ENGLISH = "en"
    ARABIC = "ar"


@dataclass(frozen=True)
class LocalizedText:
    """A `str.format` template in every supported language, for notifications and e-mail."""

    en: str
    ar: str

    def format(self, language: str, **values: object) -> str:
        template = self.ar if language == Language.ARABIC else self.en
        return template.format(**values)
