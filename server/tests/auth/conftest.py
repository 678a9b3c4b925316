import pytest

from dev.identity_provider import IdentityTokenRequest


@pytest.fixture
def identity_provider(app):
    return app.state.auth.key_source


@pytest.fixture
def build_claims(client, identity_provider):
    """Build the claims of a valid ID token. Apple's carry a nonce that the server issued."""

    def build_valid_claims(provider, email="sam@newshop.example", **options):
        if provider == "apple" and "nonce" not in options:
            options["nonce"] = client.post("/auth/apple/nonces").json()["nonce"]
        request = IdentityTokenRequest(provider=provider, email=email, name="Sam Carter", **options)
        return identity_provider.build_claims(request)

    return build_valid_claims


@pytest.fixture
def sign_in(client, identity_provider):
    def send_sign_in(provider, claims, **body):
        id_token = identity_provider.sign_claims(claims)
        return client.post(f"/auth/{provider}", json={"idToken": id_token, **body})

    return send_sign_in


@pytest.fixture
def fetch_user(client):
    def fetch_signed_in_user(sign_in_response):
        headers = {"Authorization": f"Bearer {sign_in_response.json()['accessToken']}"}
        return client.get("/me", headers=headers).json()["user"]

    return fetch_signed_in_user
