from dataclasses import dataclass

from jobslip.auth.apple_api import AppleApi
from jobslip.auth.identity import IdentityKeySource, RemoteKeySource
from jobslip.auth.settings import AuthSettings


@dataclass(frozen=True)
class AuthServices:
    """What sign-in needs from outside. create_app stores it as app.state.auth."""

    settings: AuthSettings
    key_source: IdentityKeySource
    apple_api: AppleApi


def create_auth_services(settings: AuthSettings) -> AuthServices:
    return AuthServices(settings, RemoteKeySource(), AppleApi(settings))
