from app.providers.language_model.protocol import LanguageModel


def create_language_model() -> LanguageModel | None:
    return None
