import json

from hypothesis import given
from hypothesis import strategies as st
from structlog.testing import capture_logs

from jobslip.sync.schemas import PullResponse
from tests.factories import build_change
from tests.support.properties import seeded_settings
from tests.support.records import DELETE, create_all_records

EDGE_VALUES = [
    *("", " ", "\x00", "\ud800", "x" * 201, "1\n", "٣", "-0", "1e9", "NaN", "0.00001", "007.50"),
    *("0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "1900-01-01T00:00:00+14:00"),
    *("2027-01-15T09:00:00.0009Z", "2027-02-29", "2027-01-15", DELETE["deletedAt"]),
    *(None, True, False, 0, -1, 2**63, float("inf"), float("nan")),
]
any_text = st.text(st.characters(exclude_categories=()), max_size=20)
json_values = st.sampled_from(EDGE_VALUES) | st.recursive(
    st.none() | st.integers() | st.floats() | any_text,
    lambda children: st.lists(children, max_size=2) | st.dictionaries(any_text, children),
    max_leaves=3,
)


def send_raw_push(actor, body):
    """Send with `json.dumps`, which encodes the NaN and lone surrogates that the client refuses."""
    headers = actor.headers | {"Content-Type": "application/json"}
    return actor.client.post("/sync/push", content=json.dumps(body), headers=headers)


@st.composite
def draw_change(draw, records):
    """Draw a valid creation or edit, with up to two fields replaced by arbitrary values."""
    entity = draw(st.sampled_from(sorted(records)))
    id, fields = records[entity]
    names = st.sampled_from([*fields, "deletedAt"]) | any_text
    replaced_fields = draw(st.dictionaries(names, json_values, max_size=2))
    timestamp = draw(st.sampled_from([None, None, 0, 2**53 - 1]))
    id = draw(st.sampled_from([id, None]))
    return build_change(entity, fields | replaced_fields, id=id, updated_at=timestamp)


def test_push_writes_only_the_changes_that_it_accepts(owner):
    records = create_all_records(owner)
    stored_ids = {id for id, _ in records.values()}
    status_codes = set()

    @seeded_settings
    @given(st.lists(draw_change(records), min_size=1, max_size=8))
    def check_push(changes):
        since = owner.send_push().json()["version"]

        with capture_logs() as log_entries:
            response = send_raw_push(
                owner, {"workspaceId": str(owner.workspace_id), "changes": changes}
            )

        assert response.status_code == 200
        assert {entry["event"] for entry in log_entries} == {"request"}
        results = response.json()["results"]
        status_codes.update(result["statusCode"] for result in results)
        accepted_ids = {
            change["id"]
            for change, result in zip(changes, results, strict=True)
            if result["statusCode"] == 200
        }
        page = owner.send_pull(since)
        PullResponse.model_validate_json(page.text)
        written_ids = {row["id"] for rows in page.json()["changes"].values() for row in rows}
        assert accepted_ids - stored_ids <= written_ids
        assert written_ids.isdisjoint({change["id"] for change in changes} - accepted_ids)

    check_push()

    assert {200, 422} <= status_codes


@seeded_settings
@given(st.data())
def test_malformed_request_never_causes_a_server_error(owner, data):
    change = build_change("customer", {"name": "Ada"})
    body = {"workspaceId": str(owner.workspace_id), "restoreGeneration": 0, "changes": [change]}
    parent = body if data.draw(st.booleans()) else change
    parent[data.draw(st.sampled_from(list(parent)) | any_text)] = data.draw(json_values)

    assert send_raw_push(owner, body).status_code < 500
