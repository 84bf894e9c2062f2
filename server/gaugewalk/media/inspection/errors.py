from gaugewalk.common.errors import InvalidInputError


class UnsupportedFileError(InvalidInputError):
    def __init__(self, expected_format: str) -> None:
        super().__init__("unsupported_file", f"The file's content is not {expected_format}.", field="file")
