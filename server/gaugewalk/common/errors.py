"""Exceptions that services raise. Each carries a stable code that clients translate."""


class ApiError(Exception):
    status_code = 400

    def __init__(self, code: str, message: str, *, field: str | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field = field


class InvalidInputError(ApiError):
    status_code = 400


class UnauthenticatedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class ConflictError(ApiError):
    status_code = 409


class UnavailableError(ApiError):
    status_code = 503
