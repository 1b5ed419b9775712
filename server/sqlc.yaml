version: '2'
sql:
  - engine: postgresql
    schema: migrations
    queries: internal/db/queries
    gen:
      go:
        package: db
        out: internal/db
        sql_package: pgx/v5
        emit_empty_slices: true
        emit_pointers_for_null_types: true
        omit_unused_structs: true
        overrides:
          - db_type: uuid
            go_type: { import: github.com/google/uuid, type: UUID }
          - db_type: uuid
            nullable: true
            go_type: { import: github.com/google/uuid, type: UUID, pointer: true }
          - db_type: timestamptz
            go_type: { import: time, type: Time }
          - db_type: timestamptz
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - db_type: pg_catalog.timestamptz
            go_type: { import: time, type: Time }
          - db_type: pg_catalog.timestamptz
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - db_type: date
            go_type: { import: time, type: Time }
          - db_type: date
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - db_type: pg_catalog.numeric
            go_type: { import: github.com/shopspring/decimal, type: Decimal }
          - db_type: pg_catalog.numeric
            nullable: true
            go_type: { import: github.com/shopspring/decimal, type: Decimal, pointer: true }
          - db_type: numeric
            go_type: { import: github.com/shopspring/decimal, type: Decimal }
          - db_type: numeric
            nullable: true
            go_type: { import: github.com/shopspring/decimal, type: Decimal, pointer: true }
          - db_type: pg_catalog.int4
            go_type: { type: int }
          - db_type: pg_catalog.int4
            nullable: true
            go_type: { type: int, pointer: true }
          - db_type: integer
            go_type: { type: int }
          - db_type: integer
            nullable: true
            go_type: { type: int, pointer: true }
          # Enums and snapshots use the types of the contract.
          - db_type: user_role
            go_type: { import: wanza.et/server/api, type: Role }
          - db_type: user_role
            nullable: true
            go_type: { import: wanza.et/server/api, type: Role, pointer: true }
          - db_type: user_status
            go_type: { import: wanza.et/server/api, type: UserStatus }
          - db_type: user_status
            nullable: true
            go_type: { import: wanza.et/server/api, type: UserStatus, pointer: true }
          - db_type: user_language
            go_type: { import: wanza.et/server/api, type: Language }
          - db_type: user_language
            nullable: true
            go_type: { import: wanza.et/server/api, type: Language, pointer: true }
          - db_type: sex
            go_type: { import: wanza.et/server/api, type: Sex }
          - db_type: sex
            nullable: true
            go_type: { import: wanza.et/server/api, type: Sex, pointer: true }
          - db_type: upload_purpose
            go_type: { import: wanza.et/server/api, type: UploadPurpose }
          - db_type: verification_status
            go_type: { import: wanza.et/server/api, type: VerificationStatus }
          - db_type: verification_status
            nullable: true
            go_type: { import: wanza.et/server/api, type: VerificationStatus, pointer: true }
          - db_type: category
            go_type: { import: wanza.et/server/api, type: Category }
          - db_type: category
            nullable: true
            go_type: { import: wanza.et/server/api, type: Category, pointer: true }
          - db_type: item_kind
            go_type: { import: wanza.et/server/api, type: ItemKind }
          - db_type: item_kind
            nullable: true
            go_type: { import: wanza.et/server/api, type: ItemKind, pointer: true }
          - db_type: booking_kind
            go_type: { import: wanza.et/server/api, type: BookingKind }
          - db_type: booking_kind
            nullable: true
            go_type: { import: wanza.et/server/api, type: BookingKind, pointer: true }
          - db_type: booking_state
            go_type: { import: wanza.et/server/api, type: BookingState }
          - db_type: booking_state
            nullable: true
            go_type: { import: wanza.et/server/api, type: BookingState, pointer: true }
          - db_type: fulfilment
            go_type: { import: wanza.et/server/api, type: Fulfilment }
          - db_type: actor
            go_type: { import: wanza.et/server/api, type: Actor }
          - db_type: vehicle_type
            go_type: { import: wanza.et/server/api, type: VehicleType }
          - db_type: vehicle_type
            nullable: true
            go_type: { import: wanza.et/server/api, type: VehicleType, pointer: true }
          - db_type: ride_purpose
            go_type: { import: wanza.et/server/api, type: RidePurpose }
          - db_type: ride_purpose
            nullable: true
            go_type: { import: wanza.et/server/api, type: RidePurpose, pointer: true }
          - db_type: ride_state
            go_type: { import: wanza.et/server/api, type: RideState }
          - db_type: ride_state
            nullable: true
            go_type: { import: wanza.et/server/api, type: RideState, pointer: true }
          - db_type: ride_failure
            go_type: { import: wanza.et/server/api, type: RideFailure }
          - db_type: ride_failure
            nullable: true
            go_type: { import: wanza.et/server/api, type: RideFailure, pointer: true }
          - db_type: fleet_link_status
            go_type: { import: wanza.et/server/api, type: FleetLinkStatus }
          - db_type: fleet_link_status
            nullable: true
            go_type: { import: wanza.et/server/api, type: FleetLinkStatus, pointer: true }
          - db_type: party
            go_type: { import: wanza.et/server/api, type: Party }
          - db_type: notification_type
            go_type: { import: wanza.et/server/api, type: NotificationType }
          - db_type: report_status
            go_type: { import: wanza.et/server/api, type: ReportStatus }
          - db_type: audit_action
            go_type: { import: wanza.et/server/api, type: AuditAction }
          - column: bookings.patient
            go_type: { import: wanza.et/server/api, type: Patient, pointer: true }
          - column: bookings.address
            go_type: { import: wanza.et/server/api, type: Place, pointer: true }
          - column: bookings.ambulance
            go_type: { import: wanza.et/server/api, type: AmbulanceDetails, pointer: true }
          - column: bookings.tourism
            go_type: { import: wanza.et/server/api, type: TourismDetails, pointer: true }
          - column: booking_events.reason_code
            go_type: { import: wanza.et/server/api, type: TimelineReason, pointer: true }
