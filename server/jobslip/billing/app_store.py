"""App Store purchases, verified with Apple's server library."""

from collections.abc import Callable
from http import HTTPStatus

from appstoreserverlibrary.api_client import APIException, AppStoreServerAPIClient
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import SignedDataVerifier, VerificationException
from requests import RequestException

from jobslip.billing.settings import BillingSettings
from jobslip.billing.store import (
    Store,
    Subscription,
    build_outage_error,
    build_purchase_error,
    parse_account_token,
)
from jobslip.clock import convert_to_datetime


class AppStoreVerifier:
    """A purchase id is `<environment>:<originalTransactionId>`."""

    def __init__(self, settings: BillingSettings, root_certificate: bytes) -> None:
        """`root_certificate` is in DER. The root inside a signed payload is never trusted."""
        # The library skips signatures for its other environments, so input never selects one.
        environments = [Environment.PRODUCTION]
        if settings.billing_accept_test_purchases:
            environments.append(Environment.SANDBOX)
        self._product_id = settings.app_store_product_id
        self._decoders = {
            environment.value: SignedDataVerifier(
                root_certificates=[root_certificate],
                enable_online_checks=False,
                environment=environment,
                bundle_id=settings.app_store_bundle_id,
                app_apple_id=settings.app_store_app_id,
            )
            for environment in environments
        }
        self._clients = {
            environment.value: AppStoreServerAPIClient(
                signing_key=settings.app_store_private_key.get_secret_value().encode(),
                key_id=settings.app_store_key_id,
                issuer_id=settings.app_store_issuer_id,
                bundle_id=settings.app_store_bundle_id,
                environment=environment,
            )
            for environment in environments
        }

    def read_receipt(self, receipt: str) -> str:
        def decode_purchase_id(decoder: SignedDataVerifier) -> str:
            transaction = decoder.verify_and_decode_signed_transaction(receipt)
            return f"{transaction.rawEnvironment}:{transaction.originalTransactionId}"

        return self._decode_in_any_environment(decode_purchase_id)

    def read_notification(self, payload: str) -> str | None:
        def decode_signed_transaction(decoder: SignedDataVerifier) -> str:
            data = decoder.verify_and_decode_notification(payload).data
            return (data.signedTransactionInfo if data else None) or ""

        signed_transaction = self._decode_in_any_environment(decode_signed_transaction)
        return self.read_receipt(signed_transaction) if signed_transaction else None

    def fetch_subscription(self, purchase_id: str) -> Subscription:
        environment, _, transaction_id = purchase_id.partition(":")
        if environment not in self._clients:
            raise build_purchase_error(f"environment {environment} is not accepted")
        item = self._fetch_last_transaction(environment, transaction_id)
        try:
            return self._decode_subscription(self._decoders[environment], purchase_id, item)
        except VerificationException as error:
            raise build_outage_error(Store.APP_STORE, "its response failed verification") from error

    def acknowledge_purchase(self, purchase_id: str) -> None:
        """The App Store needs no acknowledgement from a server."""

    def _decode_in_any_environment(self, decode: Callable[[SignedDataVerifier], str]) -> str:
        reasons = []
        for environment, decoder in self._decoders.items():
            try:
                return decode(decoder)
            except VerificationException as error:
                reasons.append(f"{environment}: {error.status.name}")
        raise build_purchase_error(f"signed data failed verification ({', '.join(reasons)})")

    def _fetch_last_transaction(
        self, environment: str, transaction_id: str
    ) -> LastTransactionsItem:
        try:
            response = self._clients[environment].get_all_subscription_statuses(transaction_id)
        except APIException as error:
            cause = f"status {error.http_status_code}, errorCode {error.raw_api_error}"
            if _is_permanent_refusal(error):
                raise build_purchase_error(f"the App Store answered {cause}") from error
            raise build_outage_error(Store.APP_STORE, cause) from error
        except RequestException as error:
            raise build_outage_error(Store.APP_STORE, type(error).__name__) from error

        for group in response.data or []:
            for item in group.lastTransactions or []:
                if item.originalTransactionId == transaction_id:
                    return item
        raise build_purchase_error("the transaction is not a subscription")

    def _decode_subscription(
        self, decoder: SignedDataVerifier, purchase_id: str, item: LastTransactionsItem
    ) -> Subscription:
        transaction = decoder.verify_and_decode_signed_transaction(item.signedTransactionInfo or "")
        if transaction.productId != self._product_id:
            raise build_purchase_error(f"productId {transaction.productId} is not Pro")

        if transaction.revocationDate is not None:
            expiry_ms = None
        elif item.status == Status.ACTIVE:
            expiry_ms = transaction.expiresDate
        elif item.status == Status.BILLING_GRACE_PERIOD:
            renewal = decoder.verify_and_decode_renewal_info(item.signedRenewalInfo or "")
            expiry_ms = renewal.gracePeriodExpiresDate
        else:
            expiry_ms = None
        return Subscription(
            purchase_id,
            workspace_id=parse_account_token(transaction.appAccountToken),
            expires_at=convert_to_datetime(expiry_ms) if expiry_ms else None,
        )


def _is_permanent_refusal(error: APIException) -> bool:
    """Apple marks the 404 errors that a retry can fix by their name."""
    is_retryable = error.api_error is None or error.api_error.name.endswith("_RETRYABLE")
    is_refusal = error.http_status_code in (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND)
    return is_refusal and not is_retryable
