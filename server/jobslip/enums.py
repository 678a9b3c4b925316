"""Enumerations shared by the tables and the API."""

from enum import StrEnum


class Plan(StrEnum):
    FREE = "free"
    PRO = "pro"
    CUSTOM = "custom"


class Role(StrEnum):
    OWNER = "owner"
    MEMBER = "member"


class InviteState(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    REVOKED = "revoked"


class LabelKey(StrEnum):
    JOB = "job"
    CUSTOMER = "customer"
    ITEM = "item"
    ISSUE = "issue"
    ADDRESS = "address"
    DEADLINE = "deadline"
    TASK = "task"
    MATERIAL = "material"
    TIME = "time"
    TRIP = "trip"
    VEHICLE = "vehicle"
    EMPLOYEE = "employee"
    PHOTO = "photo"
    NOTE = "note"
    TRACKING_NUMBER = "trackingNumber"
    SIGNATURE = "signature"


class EntityName(StrEnum):
    WORKSPACE = "workspace"
    MEMBER = "member"
    LABEL = "label"
    STATUS = "status"
    CUSTOMER = "customer"
    JOB = "job"
    TASK = "task"
    MATERIAL_LINE = "materialLine"
    TIME_ENTRY = "timeEntry"
    VEHICLE = "vehicle"
    TRIP = "trip"
    PHOTO = "photo"
    NOTE = "note"
