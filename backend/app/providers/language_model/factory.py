from app.providers.language_model.protocol import LanguageModel
from app.providers.language_model.settings import LanguageModelSettings


def create_language_model() -> LanguageModel | None:
    settings = LanguageModelSettings()
    if not settings.url:
        return None
    # Importing the client library takes a second, which a server without a model does not need to pay.
    from app.providers.language_model.openai_compatible import OpenAiCompatibleModel

    return OpenAiCompatibleModel(settings)
