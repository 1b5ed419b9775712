package api

import "github.com/shopspring/decimal"

// MaxMoney is the largest amount that the Money schema and a numeric(12, 2) column hold.
var MaxMoney = decimal.RequireFromString("9999999999.99")
