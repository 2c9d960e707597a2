"""The operator's `evenkeel` command. Each module in `app.commands` contributes a `commands` group."""

import importlib
import pkgutil

import typer

from app import commands

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)

for module_info in pkgutil.iter_modules(commands.__path__):
    cli.add_typer(importlib.import_module(f"{commands.__name__}.{module_info.name}").commands)
