from app.providers.brokers.protocol import BrokerRegistry


def create_broker_registry() -> BrokerRegistry:
    raise NotImplementedError
