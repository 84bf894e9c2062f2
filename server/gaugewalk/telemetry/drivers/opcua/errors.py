from collections.abc import Iterator
from contextlib import contextmanager

from asyncua import ua

from gaugewalk.telemetry.drivers.base import SourceError
from gaugewalk.telemetry.drivers.endpoints import translate_network_error

CERTIFICATE_REJECTED_MESSAGE = (
    "The server rejected Gaugewalk's certificate. Add it to the server's trust list."
)

# code, message, and the names of the status codes that mean it.
STATUS_ERRORS = (
    (
        "credentials_rejected",
        "The server rejected the login. Check username and password.",
        ("BadUserAccessDenied", "BadIdentityTokenInvalid", "BadIdentityTokenRejected"),
    ),
    (
        "clock_skew",
        "The server's clock is too far off to accept the connection. Set its date and time.",
        ("BadCertificateTimeInvalid", "BadInvalidTimestamp"),
    ),
    (
        "certificate_rejected",
        CERTIFICATE_REJECTED_MESSAGE,
        (
            "BadSecurityChecksFailed",
            "BadCertificateUntrusted",
            "BadCertificateInvalid",
            "BadCertificateRevoked",
            "BadCertificateRevocationUnknown",
            "BadCertificateUseNotAllowed",
            "BadCertificateChainIncomplete",
        ),
    ),
    (
        "too_many_sessions",
        "The server has no free session. Close another client or raise its limit.",
        ("BadTooManySessions", "BadMaxConnectionsReached", "BadTcpServerTooBusy", "BadTooManySubscriptions"),
    ),
    (
        "connection_lost",
        "The server closed the session.",
        ("BadSessionIdInvalid", "BadSessionClosed", "BadSecureChannelClosed", "BadShutdown"),
    ),
)


@contextmanager
def translate_errors() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        raise translate_network_error(error) from error
    except ua.UaStatusCodeError as error:
        status_name = ua.StatusCode(error.code).name
        for code, message, status_names in STATUS_ERRORS:
            if status_name in status_names:
                raise SourceError(code, f"{message} ({status_name})") from error
        raise SourceError("protocol_error", f"The server answered {status_name}.") from error
    except ua.UaError as error:
        raise SourceError("protocol_error", f"The server's answer is not valid OPC UA: {error}") from error
