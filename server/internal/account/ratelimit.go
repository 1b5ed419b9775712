package account

import (
	"time"

	"wanza.et/server/internal/ratelimit"
)

var (
	passwordLimit    = ratelimit.Limit{Name: "password attempts", MaxAttempts: 10, Window: 15 * time.Minute, ErrorCode: "rate_limited"}
	codeRequestLimit = ratelimit.Limit{Name: "code requests", MaxAttempts: 10, Window: time.Hour, ErrorCode: "rate_limited"}
	wrongCodeLimit   = ratelimit.Limit{Name: "wrong codes", MaxAttempts: 10, Window: 24 * time.Hour, ErrorCode: "too_many_wrong_codes"}
)
