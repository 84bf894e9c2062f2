pytest_plugins = ["testing.api_fixtures", "testing.driver_fixtures", "testing.live_fixtures"]
