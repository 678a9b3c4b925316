from hypothesis import HealthCheck, settings

# Seeded, so that a failure repeats. All examples of a test share one workspace.
seeded_settings = settings(
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=100,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
