version: '2'
run:
  allow-parallel-runners: true
linters:
  default: standard
  enable: [bodyclose, errorlint, nilerr, testifylint, unconvert, unparam, usestdlibvars]
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [wanza.et/server]
