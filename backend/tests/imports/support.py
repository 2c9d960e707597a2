import csv
import io
from pathlib import Path

from app.engines.importers.parse import parse_file
from app.engines.importers.types import ParseOptions
from app.engines.positions.grouping import group_activity

CASES_DIRECTORY = Path(__file__).parent / "cases"


def read_case(prefix):
    [path] = CASES_DIRECTORY.glob(f"{prefix}_*")
    return path.read_bytes()


def parse_text(text, **options):
    return parse_file(text if isinstance(text, bytes) else text.encode(), ParseOptions(**options))


def list_positions(text, **options):
    return group_activity(parse_text(text, **options).activity).positions


def summarize_trades(text, **options):
    """Return the symbol, side, quantity and P&L of each trade, with numbers rounded to 8 places."""
    return [
        (p.instrument.symbol, p.side, float(p.qty), None if p.pnl is None else round(float(p.pnl), 8))
        for p in list_positions(text, **options)
    ]


def upload_file(client, content, **fields):
    return client.post("/imports", files={"file": ("trades.csv", content)}, data=fields)


def import_file(client, run_jobs, content, **fields):
    """Upload and commit `content`, and return the finished import."""
    path = f"/imports/{upload_file(client, content, **fields).raise_for_status().json()['id']}"
    client.post(f"{path}/commit").raise_for_status()
    run_jobs()
    return client.get(path).json()


def list_trades(client):
    return client.get("/trades", params={"limit": 100}).json()["items"]


def export_rows(client):
    """Return the exported trades without their ids."""
    rows = csv.DictReader(io.StringIO(client.get("/exports/trades").content.decode("utf-8-sig"), newline=""))
    return [{name: cell for name, cell in row.items() if name != "Evenkeel ID"} for row in rows]
