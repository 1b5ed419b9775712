// Package migrations embeds the schema migrations. They only run forward: to undo one, restore a backup.
package migrations

import "embed"

// Files holds the golang-migrate source files.
//
//go:embed *.sql
var Files embed.FS
