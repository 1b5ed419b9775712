package: api
output: api/api.gen.go
generate:
  models: true
  chi-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # The WebSocket payloads are referenced by no operation.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
