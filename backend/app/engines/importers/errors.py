"""Reasons why a whole file cannot be parsed. The messages are shown to the user."""

from app.engines.importers.types import ColumnMapping, DateOrder


class ImportFileError(Exception):
    pass


class UnreadableFileError(ImportFileError):
    pass


class WrongExportError(ImportFileError):
    """The file holds no trades that can be read. The message names the export that does."""


class FileLimitError(ImportFileError):
    pass


class QuestionError(ImportFileError):
    """Parsing succeeds once `ParseOptions` holds the answer."""


class AmbiguousDateOrderError(QuestionError):
    def __init__(self, example: str, readings: dict[DateOrder, str]) -> None:
        """`readings` holds the ISO date that `example` stands for in each possible order."""
        super().__init__(f"The date {example} could be {' or '.join(readings.values())}.")
        self.example = example
        self.readings = readings


class AmbiguousDecimalMarkError(QuestionError):
    def __init__(self, example: str) -> None:
        super().__init__(f"The mark in {example} could separate decimals or thousands.")
        self.example = example


class UnknownMultipliersError(QuestionError):
    def __init__(self, contracts: list[str]) -> None:
        super().__init__(f"The value of one point is not known for {', '.join(contracts)}.")
        self.contracts = contracts


class MissingColumnsError(QuestionError):
    def __init__(self, missing_names: list[str], mapping: ColumnMapping) -> None:
        super().__init__(f"No column was recognised for: {', '.join(missing_names)}.")
        self.mapping = mapping
