"""Describes what committing a parsed file would do."""

from collections import defaultdict
from datetime import date
from decimal import Decimal
from heapq import nlargest

from app.engines.importers.errors import (
    AmbiguousDateOrderError,
    AmbiguousDecimalMarkError,
    MissingColumnsError,
    QuestionError,
    UnknownMultipliersError,
)
from app.engines.importers.reconciliation import compare_pnl, list_invalid_rows
from app.engines.importers.types import ColumnMapping, ParsedFile, SkipReason
from app.engines.positions.types import Position
from app.features.imports import schemas
from app.features.trades.activity_service import ActivityOutcome

_MAX_LISTED_COUNT = 500
_MAX_LISTED_LINE_COUNT = 20


def describe_question(error: QuestionError) -> schemas.ImportPreview:
    match error:
        case AmbiguousDateOrderError():
            readings = [
                schemas.DateReading(order=order, date=date.fromisoformat(text))
                for order, text in error.readings.items()
            ]
            return schemas.ImportPreview(
                question=schemas.DateOrderQuestion(example=error.example, readings=readings)
            )
        case AmbiguousDecimalMarkError():
            return schemas.ImportPreview(question=schemas.DecimalMarkQuestion(example=error.example))
        case UnknownMultipliersError():
            contracts = error.contracts[:_MAX_LISTED_COUNT]
            return schemas.ImportPreview(question=schemas.MultipliersQuestion(contracts=contracts))
        case MissingColumnsError():
            return schemas.ImportPreview(
                question=schemas.ColumnsQuestion(), mapping=_describe_mapping(error.mapping)
            )
    raise error


def describe_preview(
    parsed: ParsedFile, outcome: ActivityOutcome, answers: schemas.ImportAnswers, own_trade_count: int
) -> schemas.ImportPreview:
    """`own_trade_count` is the number of exported rows that were left out because the journal has them."""
    activity = parsed.activity
    times = [fill.executed_at for fill in activity.fills]
    times += [time for trip in activity.round_trips for time in (trip.opened_at, trip.closed_at) if time]
    invalid_rows = list_invalid_rows(parsed, outcome.orphan_closes)
    newest_positions = nlargest(
        _MAX_LISTED_COUNT, outcome.new_positions, lambda p: p.closed_at or p.opened_at
    )
    return schemas.ImportPreview(
        format_name=parsed.format_name,
        mapping=parsed.mapping and _describe_mapping(parsed.mapping),
        row_count=parsed.row_count,
        start_at=min(times, default=None),
        end_at=max(times, default=None),
        has_time_of_day=parsed.has_time_of_day,
        uses_timezone=parsed.uses_timezone_option,
        uses_currency=parsed.uses_currency_option,
        assumed_date_order=parsed.assumed_date_order,
        new_trade_count=len(outcome.new_positions),
        updated_trade_count=len(outcome.updated_positions),
        existing_trade_count=outcome.existing_trade_count + own_trade_count,
        replaced_manual_count=outcome.replaced_manual_count,
        has_new_activity=outcome.new_record_count > 0,
        invalid_row_count=len(invalid_rows),
        invalid_rows=list(map(schemas.InvalidImportRow.model_validate, invalid_rows[:_MAX_LISTED_COUNT])),
        skipped_rows=_group_skipped_rows(parsed),
        new_trades=list(map(_describe_trade, newest_positions)),
        first_fills=_list_first_fills(parsed, outcome.new_positions, answers),
        broker_totals=[
            schemas.BrokerTotal(**vars(comparison), is_before_fees=parsed.is_stated_pnl_before_fees)
            for comparison in compare_pnl(parsed)
        ],
        unpriced_fees=_sum_unpriced_fees(parsed),
    )


def _describe_mapping(mapping: ColumnMapping) -> schemas.FileMapping:
    return schemas.FileMapping(
        file_columns=[
            schemas.FileColumn(name=name, example=example)
            for name, example in zip(mapping.names, mapping.examples, strict=True)
        ],
        columns=[schemas.MappedColumn(role=role, index=index) for role, index in mapping.columns.items()],
    )


def _describe_trade(position: Position) -> schemas.PreviewTrade:
    return schemas.PreviewTrade(
        symbol=position.instrument.symbol,
        kind=position.instrument.kind,
        side=position.side,
        currency=position.instrument.currency,
        open_qty=position.open_qty,
        fees=position.fees,
        pnl=position.pnl,
        fill_count=len(position.legs),
        listed_at=position.closed_at or position.opened_at,
    )


def _group_skipped_rows(parsed: ParsedFile) -> list[schemas.SkippedRowGroup]:
    lines_by_reason: dict[SkipReason, list[int]] = defaultdict(list)
    for row in parsed.skipped_rows:
        lines_by_reason[row.reason].append(row.line)
    groups = [
        schemas.SkippedRowGroup(
            reason=reason, row_count=len(lines), lines=sorted(lines)[:_MAX_LISTED_LINE_COUNT]
        )
        for reason, lines in lines_by_reason.items()
    ]
    return sorted(groups, key=lambda group: -group.row_count)


def _list_first_fills(
    parsed: ParsedFile, positions: list[Position], answers: schemas.ImportAnswers
) -> list[schemas.FirstFill]:
    """Return the fills that the user marked as closes, and those that could be marked.

    A close that is read as an entry shifts every later trade of its symbol, so the symbol's first fill is
    offered and not that of the position left open.
    """
    first_positions: dict[tuple[str, str], Position] = {}
    keys = set(answers.closing_fill_keys)
    for position in sorted(positions, key=lambda position: position.opened_at):
        first = first_positions.setdefault((position.account, position.instrument.symbol), position)
        if position.closed_at is None and not first.is_opening_proven:
            keys.add(first.key)
    fills = [fill for fill in parsed.activity.fills if fill.key in keys]
    return [
        schemas.FirstFill(
            key=fill.key,
            symbol=fill.instrument.symbol,
            is_buy=fill.signed_qty > 0,
            qty=abs(fill.signed_qty),
            executed_at=fill.executed_at,
        )
        for fill in fills[:_MAX_LISTED_COUNT]
    ]


def _sum_unpriced_fees(parsed: ParsedFile) -> dict[str, Decimal]:
    totals: dict[str, Decimal] = defaultdict(Decimal)
    for fill in parsed.activity.fills:
        if fill.unpriced_fee:
            totals[fill.unpriced_fee.asset] += fill.unpriced_fee.qty
    return totals
