from datetime import timedelta

from rosemary.core.rate_limits import RateLimit

PASSWORD_ATTEMPTS_PER_EMAIL = RateLimit("password_attempts", 10, timedelta(minutes=15))
HOURLY_CODES_PER_EMAIL = RateLimit("hourly_codes", 5, timedelta(hours=1))
DAILY_CODES_PER_EMAIL = RateLimit("daily_codes", 15, timedelta(days=1))
EMAIL_CHANGES_PER_USER = RateLimit("email_changes", 10, timedelta(days=1))
# Sized for several hundred funeral guests who share one IP address.
AUTH_REQUESTS_PER_IP = RateLimit("auth_requests", 1500, timedelta(minutes=15))
