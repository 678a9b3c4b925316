import time

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from sqlalchemy import select

from dev.identity_provider import KEY_ID
from jobslip.models import User

for_each_provider = pytest.mark.parametrize("provider", ["apple", "google"])


def assert_refused(response):
    assert (response.status_code, response.json()["errorCode"]) == (401, "invalid_identity_token")


@for_each_provider
def test_valid_token_signs_in(provider, build_claims, sign_in, fetch_user):
    user = fetch_user(sign_in(provider, build_claims(provider)))

    assert (user["provider"], user["email"]) == (provider, "sam@newshop.example")


@for_each_provider
@pytest.mark.parametrize(
    "overrides",
    [
        {"iss": "https://issuer.example"},
        {"aud": "another-app"},
        {"exp": int(time.time()) - 120},
        {"iat": int(time.time()) + 86_400},
    ],
    ids=["issuer", "audience", "expiry", "issue_time"],
)
def test_wrong_claim_is_refused(provider, overrides, build_claims, sign_in):
    assert_refused(sign_in(provider, build_claims(provider) | overrides))


@for_each_provider
@pytest.mark.parametrize("claim_name", ["iss", "aud", "sub", "exp"])
def test_missing_claim_is_refused(provider, claim_name, build_claims, sign_in):
    claims = build_claims(provider)
    del claims[claim_name]

    assert_refused(sign_in(provider, claims))


@for_each_provider
@pytest.mark.parametrize("algorithm", ["none", "HS256", "RS512"])
def test_wrong_algorithm_is_refused(provider, algorithm, build_claims, client, identity_provider):
    key = {"none": None, "HS256": "k" * 32, "RS512": identity_provider.private_key}[algorithm]
    id_token = jwt.encode(build_claims(provider), key, algorithm, headers={"kid": KEY_ID})

    assert_refused(client.post(f"/auth/{provider}", json={"idToken": id_token}))


@for_each_provider
def test_wrong_key_is_refused(provider, build_claims, client):
    key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    id_token = jwt.encode(build_claims(provider), key, "RS256", headers={"kid": KEY_ID})

    assert_refused(client.post(f"/auth/{provider}", json={"idToken": id_token}))


@for_each_provider
def test_malformed_token_is_refused(provider, client):
    assert_refused(client.post(f"/auth/{provider}", json={"idToken": "not.a.token"}))


def test_apple_token_is_refused_by_google_route(build_claims, sign_in):
    assert_refused(sign_in("google", build_claims("apple")))


def test_google_issuer_without_scheme_is_accepted(build_claims, sign_in):
    claims = build_claims("google") | {"iss": "accounts.google.com"}

    assert sign_in("google", claims).status_code == 200


@pytest.mark.parametrize("nonce", [None, "never-issued"])
def test_apple_token_needs_an_issued_nonce(nonce, build_claims, sign_in):
    assert_refused(sign_in("apple", build_claims("apple", nonce=nonce)))


def test_apple_nonce_works_once(build_claims, sign_in):
    claims = build_claims("apple")
    assert sign_in("apple", claims).status_code == 200

    assert_refused(sign_in("apple", claims))


def test_apple_name_and_email_outlive_a_sign_in_without_them(build_claims, sign_in, fetch_user):
    first_user = fetch_user(sign_in("apple", build_claims("apple"), name="Sam Carter"))
    claims = build_claims("apple")
    del claims["email"]

    assert first_user["name"] == "Sam Carter"
    assert fetch_user(sign_in("apple", claims)) == first_user


def test_users_are_not_linked_by_email(build_claims, sign_in, fetch_user):
    apple_user = fetch_user(sign_in("apple", build_claims("apple")))
    google_user = fetch_user(sign_in("google", build_claims("google")))

    assert apple_user["id"] != google_user["id"]


@pytest.mark.parametrize(
    ("provider", "overrides", "expected"),
    [
        ("google", {"email": "sam@gmail.com", "hd": None}, True),
        ("google", {"email_verified": "true"}, True),
        ("google", {"hd": None}, False),
        ("google", {"email_verified": "false"}, False),
        ("apple", {"email_verified": True}, True),
        ("apple", {"email_verified": "false"}, False),
        ("apple", {"is_private_email": "false"}, True),
        ("apple", {"is_private_email": "true"}, False),
        ("apple", {"is_private_email": True}, False),
    ],
)
def test_email_is_authoritative_only_where_provider_vouches(
    provider, overrides, expected, build_claims, sign_in, session
):
    sign_in(provider, build_claims(provider) | overrides)

    assert session.scalar(select(User.is_email_authoritative)) is expected
