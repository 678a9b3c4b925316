def get_response_error(response):
    """Return the HTTP status and the error code."""
    return response.status_code, response.json().get("errorCode")
