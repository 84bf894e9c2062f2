pytest_plugins = ["testing.api_fixtures", "testing.live_fixtures"]
