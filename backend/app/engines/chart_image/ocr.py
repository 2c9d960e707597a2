"""The only module that uses tesserocr, which ships no types."""

import subprocess
import threading
from functools import cache

import tesserocr

from app.engines.chart_image.types import GrayImage

# A handle takes about 100 ms to create and is not thread-safe, so the process shares one under a lock.
_handle_lock = threading.Lock()


def recognize_line(image: GrayImage) -> tuple[str, int]:
    """Return the text of one dark-on-light line, and Tesseract's confidence from 0 to 100."""
    height, width = image.shape
    with _handle_lock:
        handle = _get_handle()
        handle.SetImageBytes(image.tobytes(), width, height, 1, width)
        return handle.GetUTF8Text().strip(), handle.MeanTextConf()


@cache
def _get_handle() -> tesserocr.PyTessBaseAPI:
    return tesserocr.PyTessBaseAPI(
        path=_find_language_directory(),
        lang="eng",
        psm=tesserocr.PSM.RAW_LINE,
        oem=tesserocr.OEM.LSTM_ONLY,
        variables={"tessedit_do_invert": "0", "load_system_dawg": "0", "load_freq_dawg": "0"},
    )


def _find_language_directory() -> str:
    """Return the language directory of the installed `tesseract`. The tesserocr wheel bundles none."""
    listing = subprocess.run(["tesseract", "--list-langs"], capture_output=True, text=True, check=True)
    # The first line is: List of available languages in "<directory>" (2):
    return listing.stdout.split('"')[1]
