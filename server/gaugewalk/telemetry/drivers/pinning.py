from cryptography import x509

from gaugewalk.telemetry.drivers.base import SourceError
from gaugewalk.telemetry.drivers.certificates import summarize_certificate


def verify_fingerprint(certificate: x509.Certificate, server_fingerprint: str) -> None:
    """Raise, with a summary of `certificate` to confirm, unless it has `server_fingerprint`."""
    summary = summarize_certificate(certificate)
    if not server_fingerprint:
        message = "The server's certificate is unconfirmed. Check it, then set server_fingerprint."
        raise SourceError("certificate_unconfirmed", message, certificate=summary)
    if summary["fingerprint"] != server_fingerprint:
        message = "The server's certificate has changed. Check the new one, then set server_fingerprint."
        raise SourceError("certificate_changed", message, certificate=summary)
