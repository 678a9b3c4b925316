"""Creates a verifier for each store that is configured."""

from pathlib import Path
from ssl import PEM_cert_to_DER_cert

from jobslip.billing.app_store import AppStoreVerifier
from jobslip.billing.context import BillingServices
from jobslip.billing.google_play import GooglePlayVerifier
from jobslip.billing.settings import BillingSettings
from jobslip.billing.store import PurchaseVerifier, Store

APPLE_ROOT_CERTIFICATE = PEM_cert_to_DER_cert(
    Path(__file__).with_name("apple_root_ca_g3.pem").read_text()
)


def create_billing_services(
    settings: BillingSettings, *, apple_root_certificate: bytes = APPLE_ROOT_CERTIFICATE
) -> BillingServices:
    verifiers: dict[Store, PurchaseVerifier] = {}
    if settings.app_store_bundle_id:
        verifiers[Store.APP_STORE] = AppStoreVerifier(settings, apple_root_certificate)
    if settings.google_play_package_name:
        verifiers[Store.GOOGLE_PLAY] = GooglePlayVerifier(settings)
    return BillingServices(settings, verifiers)
