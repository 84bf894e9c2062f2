"""Django's SMTP backend reports success when a server accepts only some recipients. This one does not."""

import smtplib
from typing import Any

from django.core.mail.backends import smtp


class PartialDeliveryError(smtplib.SMTPRecipientsRefused):
    """The message reached every recipient except those in `recipients`."""


class StrictSmtp(smtplib.SMTP):
    def sendmail(self, *args: Any, **kwargs: Any) -> dict[str, tuple[int, bytes]]:
        if refusals := super().sendmail(*args, **kwargs):
            raise PartialDeliveryError(refusals)
        return {}


class StrictSmtpSsl(StrictSmtp, smtplib.SMTP_SSL):
    pass


class EmailBackend(smtp.EmailBackend):
    @property
    def connection_class(self) -> type[smtplib.SMTP]:
        return StrictSmtpSsl if self.use_ssl else StrictSmtp
