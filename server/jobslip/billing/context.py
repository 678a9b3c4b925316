from collections.abc import Mapping
from dataclasses import dataclass

from jobslip.billing.settings import BillingSettings
from jobslip.billing.store import PurchaseVerifier, Store, build_outage_error


@dataclass(frozen=True)
class BillingServices:
    """What billing needs from outside. create_app stores it as app.state.billing."""

    settings: BillingSettings
    verifiers: Mapping[Store, PurchaseVerifier]

    def get_verifier(self, store: Store) -> PurchaseVerifier:
        if store not in self.verifiers:
            raise build_outage_error(store, "its settings are not set")
        return self.verifiers[store]
