"""Billing requests of a signed-in user."""


def submit_purchase(actor, store, receipt):
    body = {"store": store, "receipt": receipt}
    return actor.client.post("/billing/purchases", json=body, headers=actor.headers)


def restore_purchases(actor):
    return actor.client.post("/billing/restore", headers=actor.headers)


def fetch_plan(actor):
    return actor.client.get("/billing/plan", headers=actor.headers)


def pull_plan(actor):
    """Return the plan and the seat limit as a phone pulls them."""
    [workspace] = actor.pull_records("workspace")
    return workspace["plan"], workspace["seatLimit"]
