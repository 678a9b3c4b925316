"""Invite requests, sent as an `Actor`."""

import re

INVITEE_EMAIL = "lee@northside.example"


def send_invite(owner, **overrides):
    body = {"name": "Lee Park", "email": INVITEE_EMAIL} | overrides
    return owner.client.post("/invites", json=body, headers=owner.headers)


def send_revocation(owner, member_id):
    body = {"memberId": str(member_id)}
    return owner.client.post("/invites/revoke", json=body, headers=owner.headers)


def send_acceptance(actor, **body):
    return actor.client.post("/invites/accept", json=body, headers=actor.headers)


def list_invites(owner):
    return owner.client.get("/invites", headers=owner.headers).json()


def read_latest_code(client):
    body = client.app.state.mailer.sent_mails[-1].body
    return re.search(r"\w{4}-\w{4}-\w{4}", body).group()
