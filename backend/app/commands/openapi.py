import json

import typer

commands = typer.Typer()


@commands.command()
def print_openapi() -> None:
    """Print the API's OpenAPI document."""
    # Imported here so that other commands do not load the web framework.
    from app.factories import create_routes

    typer.echo(json.dumps(create_routes().openapi(), indent=2))
