import json
from pathlib import Path
from typing import Annotated

import typer

commands = typer.Typer()


@commands.command()
def read_chart(images: Annotated[list[Path], typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Print one JSON line per chart image. A refused file's line has an `error`, and the exit code is 1."""
    # Imported here so that other commands do not load OpenCV and Tesseract.
    from app.data.assets import list_assets
    from app.engines.chart_image import reader
    from app.engines.chart_image.decoding import MAX_IMAGE_BYTES, ImageError
    from app.engines.chart_image.types import ChartReading

    has_error = False
    for path in images:
        refusal = {}
        try:
            with path.open("rb") as file:
                reading = reader.read_chart(file.read(MAX_IMAGE_BYTES + 1), list_assets())
        except ImageError as error:
            typer.echo(f"{path}: {error}", err=True)
            reading, refusal, has_error = ChartReading(is_chart=False), {"error": str(error)}, True
        fields = {
            "isChart": reading.is_chart,
            "symbol": reading.symbol,
            "timeframe": reading.timeframe,
            "priceMin": reading.price_min,
            "priceMax": reading.price_max,
            "trend": reading.trend,
            "isConfident": reading.is_confident,
        }
        typer.echo(json.dumps(fields | refusal))
    if has_error:
        raise typer.Exit(1)
