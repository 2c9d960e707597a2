"""A loopback server with the OpenAI chat API that answers from a script."""

import json

from app.providers.language_model.openai_compatible import OpenAiCompatibleModel
from app.providers.language_model.settings import LanguageModelSettings
from tests.support.loopback import LoopbackServer, Reply


def build_completion(content, **options):
    """Return a reply whose message is `content`, which is encoded as JSON unless it is a string."""
    text = content if isinstance(content, str) else json.dumps(content)
    body = {"choices": [{"message": {"role": "assistant", "content": text}, "finish_reason": "stop"}]}
    return Reply(body, **options)


class ModelServer(LoopbackServer):
    def __init__(self):
        super().__init__()
        self.responses = []
        self.requests = []

    def answer_request(self, request):
        self.requests.append(json.loads(request.body) | {"path": request.path})
        return self.responses.pop(0)

    def create_model(self, timeout_seconds=15):
        return OpenAiCompatibleModel(LanguageModelSettings(url=self.url, timeout_seconds=timeout_seconds))
