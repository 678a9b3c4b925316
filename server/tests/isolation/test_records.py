"""Ids of one workspace, used in every entity by the owner of another."""

from pydantic.alias_generators import to_camel

from jobslip.sync.entities import ENTITIES
from tests.factories import build_change
from tests.support.records import DELETE, create_all_records, read_state


def test_pull_shares_no_row_with_another_workspace(owner, other_owner):
    id_sets = []
    for actor in (owner, other_owner):
        create_all_records(actor)
        _, rows_by_entity = read_state(actor)
        id_sets.append({row["id"] for rows in rows_by_entity.values() for row in rows})

    assert id_sets[0].isdisjoint(id_sets[1])


def test_changes_to_foreign_ids_leave_the_foreign_records_alone(owner, other_owner):
    foreign_records = create_all_records(owner)
    state = read_state(owner)

    for entity, (_, fields) in create_all_records(other_owner).items():
        foreign_id = foreign_records[entity][0]
        other_owner.push_change(entity, fields, id=foreign_id)
        other_owner.push_change(entity, DELETE, id=foreign_id)

    assert read_state(owner) == state


def test_foreign_id_is_answered_like_an_unknown_id(owner, other_owner):
    for entity, (foreign_id, _) in create_all_records(owner).items():
        result = other_owner.push_change(entity, {}, id=foreign_id)
        assert result["errorCode"] == "record_not_found", entity


def test_every_reference_to_a_foreign_record_is_rejected(owner, other_owner):
    foreign_records = create_all_records(owner)
    own_records = create_all_records(other_owner)
    state = read_state(other_owner)

    for entity, declaration in ENTITIES.items():
        # Found by name, so that a reference missing from the declaration is tested too.
        columns = declaration.fields_schema.model_fields
        for field in (to_camel(name) for name in columns if name.endswith(("_id", "_url"))):
            own_id, own_fields = own_records[entity]
            fields = own_fields | {field: foreign_records[entity][1][field]}
            id = None if declaration.is_creatable else own_id
            result = other_owner.push_change(entity, fields, id=id)
            assert (result["statusCode"], result["field"]) == (404, field)

    assert read_state(other_owner) == state


def test_change_id_of_another_workspace_is_not_a_replay(owner, other_owner):
    change = build_change("customer", {"name": "Ada"})
    owner.push_changes(change)

    other_owner.push_changes(change)

    assert len(other_owner.pull_records("customer")) == 1


def test_job_numbers_are_per_workspace(owner, other_owner):
    owner.create_job()

    assert other_owner.pull_record("job", other_owner.create_job())["number"] == 1
