from app.engines.positions.types import TradeTag

TAG_LABELS: dict[str, str] = {
    TradeTag.AS_PLANNED: "As planned",
    TradeTag.SPONTANEOUS: "Spontaneous",
    TradeTag.FOMO: "FOMO",
    TradeTag.REVENGE: "Revenge",
}
