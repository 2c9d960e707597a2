import typer

commands = typer.Typer()


@commands.command()
def generate_encryption_key() -> None:
    """Print a new key for BROKER_ENCRYPTION_KEYS."""
    from cryptography.fernet import Fernet

    typer.echo(Fernet.generate_key().decode())


@commands.command()
def rotate_broker_keys() -> None:
    """Encrypt every stored broker key with the first key of BROKER_ENCRYPTION_KEYS."""
    # Imported here so that other commands do not load the database layer.
    from cryptography.fernet import InvalidToken
    from sqlalchemy import NullPool, create_engine
    from sqlalchemy.orm import Session

    from app.core.settings import StoreSettings
    from app.features.connections.keys import rotate_credentials
    from app.providers.brokers.factory import BrokerSettings

    cipher = BrokerSettings().create_cipher()
    engine = create_engine(StoreSettings().sqlalchemy_url, poolclass=NullPool, hide_parameters=True)
    try:
        with Session(engine) as session, session.begin():
            rotated_count = rotate_credentials(session, cipher)
    except InvalidToken:
        typer.echo("BROKER_ENCRYPTION_KEYS lacks the key of a stored broker key; nothing changed.", err=True)
        raise typer.Exit(1) from None
    typer.echo(f"Re-encrypted {rotated_count} broker key(s).")
