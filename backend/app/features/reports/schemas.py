from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from app.core.schemas import ApiModel
from app.features.market.schemas import AssetSummary
from app.features.reports.content import ReportContent, ReportFindings
from app.features.reports.models import ReportFailure, ReportStage, ReportStatus

MAX_QUESTION_LENGTH = 2000
MAX_SYMBOL_LENGTH = 60

SymbolText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_SYMBOL_LENGTH)
]


class ReportState(ApiModel):
    id: UUID
    created_at: datetime
    question: str
    requested_symbol: str
    has_image: bool
    status: ReportStatus
    stage: ReportStage = Field(description="Meaningful while `status` is pending.")
    symbol: str | None
    failure: ReportFailure | None
    suggestions: list[AssetSummary] = Field(default_factory=list)
    is_charged: bool
    is_correctable: bool = Field(description="The asset was read from the image and can be changed once.")


class ReportPreview(ReportFindings, ReportState):
    pass


class ReportDetail(ReportContent, ReportState):
    pass


class ReportRetry(ApiModel):
    symbol: SymbolText | None = Field(default=None, description="Replaces the ticker field.")
    is_picture_only: bool = Field(default=False, description="Report on the image alone.")


class ReportCorrection(ApiModel):
    symbol: SymbolText
