import json
from urllib.parse import parse_qsl, urlsplit

import pytest

# The example of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"


def parse_query(url):
    return dict(parse_qsl(urlsplit(url).query))


@pytest.fixture
def authorization_url(client):
    response = client.post("/auth/apple/authorizations", json={"codeChallenge": CODE_CHALLENGE})
    return response.json()["authorizationUrl"]


@pytest.fixture
def callback_form(authorization_url, build_claims, identity_provider):
    """What Apple posts after the user has agreed."""
    query = parse_query(authorization_url)
    claims = build_claims("apple", nonce=query["nonce"]) | {"aud": query["client_id"]}
    return {
        "state": query["state"],
        "code": "apple-code",
        "id_token": identity_provider.sign_claims(claims),
        "user": json.dumps({"name": {"firstName": "Sam", "lastName": "Carter"}}),
    }


def post_callback(client, form):
    response = client.post("/auth/apple/callback", data=form, follow_redirects=False)
    assert response.status_code == 303
    assert response.headers["location"].startswith("jobslip://auth/apple?")
    return parse_query(response.headers["location"])


def exchange_code(client, code, code_verifier=CODE_VERIFIER):
    return client.post("/auth/apple/exchange", json={"code": code, "codeVerifier": code_verifier})


def test_authorization_url_has_the_parameters_of_a_form_post(authorization_url):
    assert authorization_url.startswith("https://appleid.apple.com/auth/authorize?")
    assert parse_query(authorization_url).items() >= {
        ("client_id", "example.jobslip.web"),
        ("redirect_uri", "https://api.jobslip.example/auth/apple/callback"),
        ("response_type", "code id_token"),
        ("response_mode", "form_post"),
        ("scope", "name email"),
    }


def test_web_flow_signs_in_with_the_posted_name(client, callback_form, fetch_user):
    code = post_callback(client, callback_form)["code"]

    assert fetch_user(exchange_code(client, code))["name"] == "Sam Carter"


def test_web_flow_reaches_the_user_of_the_iphone(
    client, callback_form, build_claims, sign_in, fetch_user
):
    iphone_user = fetch_user(sign_in("apple", build_claims("apple")))

    code = post_callback(client, callback_form)["code"]

    assert fetch_user(exchange_code(client, code))["id"] == iphone_user["id"]


def test_apple_code_is_redeemed_with_the_redirect_uri(client, callback_form, identity_provider):
    post_callback(client, callback_form)

    [form] = identity_provider.apple_server.accepted_forms["/auth/token"]
    assert form["client_id"] == "example.jobslip.web"
    assert form["redirect_uri"] == "https://api.jobslip.example/auth/apple/callback"


def test_code_needs_its_verifier(client, callback_form):
    code = post_callback(client, callback_form)["code"]

    assert exchange_code(client, code, "x" * 43).status_code == 401


def test_code_works_once(client, callback_form):
    code = post_callback(client, callback_form)["code"]

    assert [exchange_code(client, code).status_code for _ in range(2)] == [200, 401]


def test_repeated_callback_gives_no_code(client, callback_form):
    post_callback(client, callback_form)

    assert post_callback(client, callback_form) == {"error": "invalid_identity_token"}


def test_callback_with_another_state_gives_no_code(client, callback_form):
    query = post_callback(client, callback_form | {"state": "another-state"})

    assert query == {"error": "invalid_identity_token"}


def test_malformed_user_parameter_is_ignored(client, callback_form):
    assert "code" in post_callback(client, callback_form | {"user": "{"})


def test_cancellation_returns_to_the_app(client):
    assert post_callback(client, {"error": "user_cancelled_authorize"}) == {"error": "cancelled"}


def test_web_flow_without_services_id_gives_503(app, client):
    app.state.auth.settings.apple_services_id = None

    response = client.post("/auth/apple/authorizations", json={"codeChallenge": CODE_CHALLENGE})

    assert response.status_code == 503
