"""Finds the modules of each package in `app.features`, so that adding a feature edits no shared list."""

import importlib
import importlib.util
import pkgutil
from types import ModuleType

from app import features


def import_feature_modules(module_name: str) -> list[ModuleType]:
    """Import `app.features.<feature>.<module_name>` for every feature that has it."""
    paths = [
        f"{features.__name__}.{feature.name}.{module_name}"
        for feature in pkgutil.iter_modules(features.__path__)
    ]
    return [importlib.import_module(path) for path in paths if importlib.util.find_spec(path)]


def register_features() -> None:
    """Import the modules that register tables, event handlers and job handlers."""
    for module_name in ("models", "handlers", "tasks"):
        import_feature_modules(module_name)
