openapi: 3.0.3
info:
  title: Wanza API
  version: 1.0.0
  description: |
    The contract between the Wanza app and its server.

    Each operation's `x-access` names who may call it:

    | Value | Caller |
    | --- | --- |
    | public | anyone |
    | account | any signed-in user, a suspended one included |
    | active | any signed-in user who is not suspended |
    | buyer | a client or a verified provider |
    | bookingParty | a client or a provider of any verification status |
    | providerApplicant, driverApplicant | that role, of any verification status |
    | provider, driver | that role, verified |
    | admin | an admin |

    A missing or invalid token is 401, a refused caller 403, another user's record 404 and a conflict 409.

    `GET /ws` upgrades to a WebSocket. The client offers the subprotocols `wanza` and its access token.
    Each frame is `{"type": EventType, "data": ...}`, with the schema named after the type, such as BookingUpdatedEvent.
security:
  - bearerAuth: []
tags:
  - name: system
  - name: auth
  - name: account
  - name: provider
  - name: reports
  - name: admin
  - name: search
  - name: favorites
  - name: schedules
  - name: appointments
  - name: bookings
  - name: tourism
  - name: reviews
  - name: catalog
  - name: orders
  - name: rides
  - name: driver
  - name: fleet
  - name: uploads
  - name: messages
  - name: notifications
  - name: records
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [ system ]
      summary: Report that the process is running
      x-access: public
      security: []
      responses:
        '200': { description: OK }
        default: { $ref: '#/components/responses/Failure' }
  /readyz:
    get:
      operationId: getReadiness
      tags: [ system ]
      summary: Report which dependencies answer; 503 without PostgreSQL
      x-access: public
      security: []
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        '503':
          description: Unavailable
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/register:
    post:
      operationId: register
      tags: [ auth ]
      summary: Start a registration and email its code
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/RegisterRequest' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/Registration' } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/resend:
    post:
      operationId: resendCode
      tags: [ auth ]
      summary: Email a new registration code, at most once in 60 s
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/Registration' } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /auth/verify:
    post:
      operationId: verifyRegistration
      tags: [ auth ]
      summary: Create the account and sign in
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/VerifyRequest' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/login:
    post:
      operationId: login
      tags: [ auth ]
      summary: Sign in by phone and password
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/LoginRequest' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/refresh:
    post:
      operationId: refreshSession
      tags: [ auth ]
      summary: Rotate the refresh token; the previous one works for 60 s more, and after that only with the same Idempotency-Key
      x-access: public
      security: []
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/RefreshRequest' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/logout:
    post:
      operationId: logout
      tags: [ auth ]
      summary: Revoke this device's session
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/RefreshRequest' } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /auth/reset:
    post:
      operationId: requestPasswordReset
      tags: [ auth ]
      summary: Email a reset code; the answer is the same for an unknown phone
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ResetRequest' } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /auth/reset/confirm:
    post:
      operationId: confirmPasswordReset
      tags: [ auth ]
      summary: Set a new password, revoke all other sessions and sign in
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ResetConfirmation' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Failure' }
  /me:
    get:
      operationId: getMe
      tags: [ account ]
      summary: Get the signed-in user
      x-access: account
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateMe
      tags: [ account ]
      summary: Change name or language
      x-access: account
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/UserUpdate' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Failure' }
  /me/password:
    put:
      operationId: changePassword
      tags: [ account ]
      summary: Change the password and revoke other sessions
      x-access: active
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PasswordChange' } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /me/email:
    post:
      operationId: requestEmailChange
      tags: [ account ]
      summary: Send a code to a new email address
      x-access: active
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/EmailChange' } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /me/email/confirm:
    post:
      operationId: confirmEmailChange
      tags: [ account ]
      summary: Switch to the new email address and revoke other sessions
      x-access: active
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/EmailConfirmation' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Failure' }
  /me/family-members:
    get:
      operationId: listFamilyMembers
      tags: [ account ]
      summary: List family members
      x-access: active
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/FamilyMemberPage' } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createFamilyMember
      tags: [ account ]
      summary: Add a family member
      x-access: active
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/FamilyMemberInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/FamilyMember' } }
        default: { $ref: '#/components/responses/Failure' }
  /me/family-members/{id}:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    patch:
      operationId: updateFamilyMember
      tags: [ account ]
      summary: Edit a family member
      x-access: active
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/FamilyMemberUpdate' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/FamilyMember' } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteFamilyMember
      tags: [ account ]
      summary: Delete a family member; bookings keep their snapshot
      x-access: active
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /me/addresses:
    get:
      operationId: listAddresses
      tags: [ account ]
      summary: List saved addresses
      x-access: active
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/AddressPage' } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createAddress
      tags: [ account ]
      summary: Save an address
      x-access: active
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/AddressInput' } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Address' } } }
        default: { $ref: '#/components/responses/Failure' }
  /me/addresses/{id}:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    patch:
      operationId: updateAddress
      tags: [ account ]
      summary: Edit a saved address
      x-access: active
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/AddressUpdate' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Address' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAddress
      tags: [ account ]
      summary: Delete a saved address; bookings keep their snapshot
      x-access: active
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /me/provider:
    get:
      operationId: getMyProvider
      tags: [ provider ]
      summary: Get the caller's provider
      x-access: providerApplicant
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Provider' } }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: saveMyProvider
      tags: [ provider ]
      summary: Submit, resubmit or edit the caller's provider
      x-access: providerApplicant
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ProviderInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Provider' } }
        default: { $ref: '#/components/responses/Failure' }
  /me/deletion:
    post:
      operationId: deleteAccount
      tags: [ account ]
      summary: Cancel open bookings, erase personal data and free the phone
      x-access: account
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/AccountDeletion' } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /reports:
    post:
      operationId: createReport
      tags: [ reports ]
      summary: Report a provider or a driver
      x-access: active
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ReportInput' } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/Failure' }
  /me/reports:
    get:
      operationId: listMyReports
      tags: [ reports ]
      summary: List the caller's reports
      x-access: active
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ReportPage' } }
        default: { $ref: '#/components/responses/Failure' }
  /reports/{id}:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    patch:
      operationId: updateReport
      tags: [ reports ]
      summary: Edit the caller's report
      x-access: active
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ReportUpdate' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteReport
      tags: [ reports ]
      summary: Delete the caller's report
      x-access: active
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /admin/providers:
    get:
      operationId: listProviderApplications
      tags: [ admin ]
      summary: List providers by status, oldest first; pending by default
      x-access: admin
      parameters:
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/VerificationStatus' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ProviderPage' } }
        default: { $ref: '#/components/responses/Failure' }
  /admin/providers/{id}/status:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    patch:
      operationId: setProviderStatus
      tags: [ admin ]
      summary: Approve, reject, suspend or reinstate a provider
      x-access: admin
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/VerificationDecision' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Provider' } }
        default: { $ref: '#/components/responses/Failure' }
  /admin/drivers:
    get:
      operationId: listDriverApplications
      tags: [ admin ]
      summary: List drivers by status, oldest first; pending by default
      x-access: admin
      parameters:
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/VerificationStatus' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/DriverPage' } }
        default: { $ref: '#/components/responses/Failure' }
  /admin/drivers/{id}/status:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    patch:
      operationId: setDriverStatus
      tags: [ admin ]
      summary: Approve, reject, suspend or reinstate a driver
      x-access: admin
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/VerificationDecision' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Driver' } } }
        default: { $ref: '#/components/responses/Failure' }
  /admin/reports:
    get:
      operationId: listReports
      tags: [ admin ]
      summary: List abuse reports by status; open by default
      x-access: admin
      parameters:
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/ReportStatus' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/AdminReportPage' } }
        default: { $ref: '#/components/responses/Failure' }
  /admin/reports/{id}/status:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    patch:
      operationId: setReportStatus
      tags: [ admin ]
      summary: Close or reopen a report
      x-access: admin
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ReportStatusUpdate' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Report' } } }
        default: { $ref: '#/components/responses/Failure' }
  /admin/users:
    get:
      operationId: searchUsers
      tags: [ admin ]
      summary: Search accounts by name, business name, phone or email
      x-access: admin
      parameters:
        - { name: q, in: query, schema: { type: string, maxLength: 100 } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/AdminUserPage' } }
        default: { $ref: '#/components/responses/Failure' }
  /admin/users/{id}/status:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    patch:
      operationId: setUserStatus
      tags: [ admin ]
      summary: Suspend or reinstate an account
      x-access: admin
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/UserStatusUpdate' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/AdminUser' } }
        default: { $ref: '#/components/responses/Failure' }
  /admin/users/{id}/phone-release:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    post:
      operationId: releasePhone
      tags: [ admin ]
      summary: Detach a phone from its account, so that its owner can register
      x-access: admin
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PhoneRelease' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/AdminUser' } }
        default: { $ref: '#/components/responses/Failure' }
  /admin/audit-log:
    get:
      operationId: listAuditEntries
      tags: [ admin ]
      summary: List admin actions, newest first
      x-access: admin
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/AuditEntryPage' } }
        default: { $ref: '#/components/responses/Failure' }
  /admin/fare-settings:
    get:
      operationId: getFareSettings
      tags: [ admin ]
      summary: Get the fare values
      x-access: admin
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/FareSettings' } }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: saveFareSettings
      tags: [ admin ]
      summary: Set the fare values; fixed fares do not change
      x-access: admin
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/FareSettings' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/FareSettings' } }
        default: { $ref: '#/components/responses/Failure' }
  /providers/search:
    get:
      operationId: searchProviders
      tags: [ search ]
      summary: 'Search verified providers: by distance with lat and lng, else by name'
      x-access: public
      security: []
      parameters:
        - { name: q, in: query, schema: { type: string, maxLength: 100 } }
        - name: category
          in: query
          schema: { $ref: '#/components/schemas/Category' }
        - name: lat
          in: query
          schema: { $ref: '#/components/schemas/Latitude' }
        - name: lng
          in: query
          schema: { $ref: '#/components/schemas/Longitude' }
        - name: radiusKm
          in: query
          schema: { type: number, format: double, minimum: 1, maximum: 50 }
        - { name: city, in: query, schema: { type: string, maxLength: 100 } }
        - { name: openNow, in: query, schema: { type: boolean } }
        - { name: homeService, in: query, schema: { type: boolean } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ProviderSummaryPage' } }
        default: { $ref: '#/components/responses/Failure' }
  /drugs/search:
    get:
      operationId: searchDrugs
      tags: [ search ]
      summary: Search stock by word prefix; category selects pharmacies (default), wholesalers or oxygen plants
      x-access: public
      security: []
      parameters:
        - name: q
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 100 }
        - name: category
          in: query
          schema: { $ref: '#/components/schemas/Category' }
        - name: lat
          in: query
          schema: { $ref: '#/components/schemas/Latitude' }
        - name: lng
          in: query
          schema: { $ref: '#/components/schemas/Longitude' }
        - name: radiusKm
          in: query
          schema: { type: number, format: double, minimum: 1, maximum: 50 }
        - { name: city, in: query, schema: { type: string, maxLength: 100 } }
        - { name: openNow, in: query, schema: { type: boolean } }
        - { name: homeService, in: query, schema: { type: boolean } }
        - name: sort
          in: query
          schema: { $ref: '#/components/schemas/DrugSort' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/DrugResultPage' } }
        default: { $ref: '#/components/responses/Failure' }
  /providers/{id}:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    get:
      operationId: getProvider
      tags: [ search ]
      summary: Get a verified provider
      x-access: public
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ProviderDetail' } }
        default: { $ref: '#/components/responses/Failure' }
  /me/favorites:
    get:
      operationId: listFavorites
      tags: [ favorites ]
      summary: List favorite providers
      x-access: buyer
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ProviderSummaryPage' } }
        default: { $ref: '#/components/responses/Failure' }
  /me/favorites/{id}:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    put:
      operationId: addFavorite
      tags: [ favorites ]
      summary: Add the provider to the favorites
      x-access: buyer
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: removeFavorite
      tags: [ favorites ]
      summary: Remove the provider from the favorites
      x-access: buyer
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /providers/{id}/slots:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    get:
      operationId: listSlots
      tags: [ schedules ]
      summary: List free slots between two Addis Ababa dates, inclusive, up to 60 days ahead
      x-access: public
      security: []
      parameters:
        - name: fromDate
          in: query
          required: true
          schema: { type: string, format: date }
        - name: toDate
          in: query
          required: true
          schema: { type: string, format: date }
        - name: scheduleId
          in: query
          description: All schedules when omitted.
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SlotPage' } }
        default: { $ref: '#/components/responses/Failure' }
  /me/provider/schedules:
    get:
      operationId: listSchedules
      tags: [ schedules ]
      summary: List schedules with their hours
      x-access: providerApplicant
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/SchedulePage' } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createSchedule
      tags: [ schedules ]
      summary: Add a schedule
      x-access: providerApplicant
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ScheduleInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/Schedule' } }
        default: { $ref: '#/components/responses/Failure' }
  /me/provider/schedules/{id}:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    patch:
      operationId: updateSchedule
      tags: [ schedules ]
      summary: Rename a schedule or set its instant confirmation
      x-access: providerApplicant
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ScheduleUpdate' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Schedule' } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteSchedule
      tags: [ schedules ]
      summary: Delete a schedule that is not the default and has no open appointment
      x-access: providerApplicant
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /me/provider/hours:
    put:
      operationId: saveHours
      tags: [ schedules ]
      summary: Replace a schedule's weekly hours
      x-access: providerApplicant
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/HoursInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/HoursResult' } }
        default: { $ref: '#/components/responses/Failure' }
  /me/provider/blocked-times:
    get:
      operationId: listBlockedTimes
      tags: [ schedules ]
      summary: List current and future blocked times
      x-access: providerApplicant
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/BlockedTimePage' } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createBlockedTime
      tags: [ schedules ]
      summary: Block a time range
      x-access: providerApplicant
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/BlockedTimeInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/BlockedTimeResult' } }
        default: { $ref: '#/components/responses/Failure' }
  /me/provider/blocked-times/{id}:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    delete:
      operationId: deleteBlockedTime
      tags: [ schedules ]
      summary: Unblock a time range
      x-access: providerApplicant
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /bookings/{id}/slot:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    patch:
      operationId: rescheduleBooking
      tags: [ appointments ]
      summary: Move an appointment within its schedule; on 409 it keeps its slot
      x-access: buyer
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/SlotChange' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } }
        default: { $ref: '#/components/responses/Failure' }
  /bookings/{id}/earlier-slot-alert:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    put:
      operationId: enableEarlierSlotAlert
      tags: [ appointments ]
      summary: Notify the client when an earlier slot is freed
      x-access: buyer
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: disableEarlierSlotAlert
      tags: [ appointments ]
      summary: Stop the earlier-slot alert
      x-access: buyer
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } }
        default: { $ref: '#/components/responses/Failure' }
  /bookings:
    post:
      operationId: createBooking
      tags: [ bookings ]
      summary: Create a booking of any kind; a taken slot is a 409 slot_taken
      x-access: buyer
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/BookingInput' } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } }
        default: { $ref: '#/components/responses/Failure' }
    get:
      operationId: listBookings
      tags: [ bookings ]
      summary: List the caller's bookings
      x-access: bookingParty
      parameters:
        - name: tab
          in: query
          schema: { $ref: '#/components/schemas/BookingTab' }
        - name: as
          in: query
          description: The caller's role when omitted. A provider passes client for its purchases.
          schema: { $ref: '#/components/schemas/Party' }
        - name: state
          in: query
          schema: { $ref: '#/components/schemas/BookingState' }
        - name: date
          in: query
          description: Appointments that start on this Addis Ababa date.
          schema: { type: string, format: date }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/BookingPage' } }
        default: { $ref: '#/components/responses/Failure' }
  /bookings/{id}:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    get:
      operationId: getBooking
      tags: [ bookings ]
      summary: Get a booking
      x-access: bookingParty
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateBooking
      tags: [ bookings ]
      summary: Edit notes and attachments of a requested booking
      x-access: buyer
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/BookingUpdate' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: removeBooking
      tags: [ bookings ]
      summary: Remove a finished booking from the client's list
      x-access: buyer
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /bookings/{id}/state:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    patch:
      operationId: changeBookingState
      tags: [ bookings ]
      summary: Apply a transition
      x-access: bookingParty
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/BookingStateChange' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } }
        default: { $ref: '#/components/responses/Failure' }
  /me/provider/dashboard:
    get:
      operationId: getProviderDashboard
      tags: [ bookings ]
      summary: Get the counts, requests and today's bookings
      x-access: provider
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ProviderDashboard' } }
        default: { $ref: '#/components/responses/Failure' }
  /bookings/{id}/quote:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    put:
      operationId: sendQuote
      tags: [ tourism ]
      summary: Send or revise a quote; the first one accepts the request
      x-access: provider
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/QuoteInput' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } }
        default: { $ref: '#/components/responses/Failure' }
  /bookings/{id}/quote/confirm:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    post:
      operationId: confirmQuote
      tags: [ tourism ]
      summary: Confirm the latest quote, which sets total
      x-access: buyer
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/QuoteConfirmation' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } }
        default: { $ref: '#/components/responses/Failure' }
  /bookings/{id}/review:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    post:
      operationId: createReview
      tags: [ reviews ]
      summary: Review a completed booking, once
      x-access: buyer
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ReviewInput' } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Review' } } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateReview
      tags: [ reviews ]
      summary: Edit the caller's review
      x-access: buyer
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ReviewInput' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Review' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteReview
      tags: [ reviews ]
      summary: Delete the caller's review
      x-access: buyer
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /me/reviews:
    get:
      operationId: listMyReviews
      tags: [ reviews ]
      summary: List the caller's reviews
      x-access: buyer
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ReviewPage' } }
        default: { $ref: '#/components/responses/Failure' }
  /providers/{id}/reviews:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    get:
      operationId: listProviderReviews
      tags: [ reviews ]
      summary: List a provider's reviews, newest first
      x-access: public
      security: []
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/PublicReviewPage' } }
        default: { $ref: '#/components/responses/Failure' }
  /providers/{id}/catalog:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    get:
      operationId: listProviderCatalog
      tags: [ catalog ]
      summary: List a verified provider's active items by name
      x-access: public
      security: []
      parameters:
        - { name: q, in: query, schema: { type: string, maxLength: 100 } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/CatalogItemPage' } }
        default: { $ref: '#/components/responses/Failure' }
  /me/provider/catalog:
    get:
      operationId: listMyCatalog
      tags: [ catalog ]
      summary: List the caller's items by name, inactive ones included
      x-access: providerApplicant
      parameters:
        - { name: q, in: query, schema: { type: string, maxLength: 100 } }
        - { name: lowStock, in: query, schema: { type: boolean } }
        - { name: prescriptionOnly, in: query, schema: { type: boolean } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/CatalogItemPage' } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createCatalogItem
      tags: [ catalog ]
      summary: Add an item or service
      x-access: providerApplicant
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CatalogItemInput' } }
      responses:
        '201':
          description: Created
          content:
            application/json: { schema: { $ref: '#/components/schemas/CatalogItem' } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateCatalogItems
      tags: [ catalog ]
      summary: Set prescriptionOnly on many items
      x-access: providerApplicant
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CatalogBulkUpdate' } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /me/provider/catalog/import:
    post:
      operationId: importCatalog
      tags: [ catalog ]
      summary: Preview or apply a CSV or XLSX file of up to 20,000 rows
      x-access: providerApplicant
      requestBody:
        required: true
        content:
          multipart/form-data: { schema: { $ref: '#/components/schemas/CatalogImportForm' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/ImportResult' } }
        default: { $ref: '#/components/responses/Failure' }
  /me/provider/catalog/export:
    get:
      operationId: exportCatalog
      tags: [ catalog ]
      summary: Download the catalog as XLSX
      x-access: providerApplicant
      responses:
        '200':
          description: OK
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet: { schema: { type: string, format: binary } }
        default: { $ref: '#/components/responses/Failure' }
  /me/provider/catalog/{id}:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    patch:
      operationId: updateCatalogItem
      tags: [ catalog ]
      summary: Edit an item
      x-access: providerApplicant
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CatalogItemUpdate' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/CatalogItem' } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteCatalogItem
      tags: [ catalog ]
      summary: Delete an item; bookings keep their snapshot
      x-access: providerApplicant
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /bookings/preview:
    post:
      operationId: previewBooking
      tags: [ orders ]
      summary: Price an order without creating it
      x-access: buyer
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/BookingInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/BookingPreview' } }
        default: { $ref: '#/components/responses/Failure' }
  /ambulances/nearby:
    get:
      operationId: getAmbulanceAvailability
      tags: [ rides ]
      summary: List free ambulances and hospitals near a pickup
      x-access: buyer
      parameters:
        - name: lat
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Latitude' }
        - name: lng
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Longitude' }
        - name: providerId
          in: query
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/AmbulanceAvailability' } }
        default: { $ref: '#/components/responses/Failure' }
  /bookings/{id}/rides:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    post:
      operationId: createRide
      tags: [ rides ]
      summary: Request a passenger ride to or from the provider
      x-access: buyer
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/RideInput' } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Ride' } } }
        default: { $ref: '#/components/responses/Failure' }
  /bookings/{id}/rides/preview:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    post:
      operationId: previewRide
      tags: [ rides ]
      summary: Price a passenger ride
      x-access: buyer
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/RideInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/RideEstimate' } }
        default: { $ref: '#/components/responses/Failure' }
  /bookings/{id}/retry:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    post:
      operationId: retryRide
      tags: [ rides ]
      summary: Search again after a failed ride; an expired ambulance request returns a new booking
      x-access: bookingParty
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } }
        default: { $ref: '#/components/responses/Failure' }
  /bookings/{id}/switch-to-pickup:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    post:
      operationId: switchToPickup
      tags: [ rides ]
      summary: Collect an order whose delivery failed; removes the fare
      x-access: buyer
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Booking' } } }
        default: { $ref: '#/components/responses/Failure' }
  /rides/{id}/state:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    patch:
      operationId: changeRideState
      tags: [ rides ]
      summary: Apply a driver's step, or the client's cancellation or driver replacement
      x-access: active
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/RideStateChange' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/RideUpdatedEvent' } }
        default: { $ref: '#/components/responses/Failure' }
  /me/driver:
    get:
      operationId: getMyDriver
      tags: [ driver ]
      summary: Get the caller's driver profile
      x-access: driverApplicant
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Driver' } } }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: saveMyDriver
      tags: [ driver ]
      summary: Submit, resubmit or edit the caller's driver profile
      x-access: driverApplicant
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/DriverInput' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Driver' } } }
        default: { $ref: '#/components/responses/Failure' }
  /me/driver/fleet-link:
    put:
      operationId: requestFleetLink
      tags: [ driver ]
      summary: Ask to join a provider
      x-access: driverApplicant
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/FleetLinkRequest' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Driver' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: leaveFleet
      tags: [ driver ]
      summary: Leave the provider or withdraw the request
      x-access: driverApplicant
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Driver' } } }
        default: { $ref: '#/components/responses/Failure' }
  /me/driver/presence:
    get:
      operationId: getPresence
      tags: [ driver ]
      summary: Get the online state as the server sees it
      x-access: driver
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Presence' } }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: savePresence
      tags: [ driver ]
      summary: Set the online switch and report a position
      x-access: driver
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/PresenceInput' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/Presence' } }
        default: { $ref: '#/components/responses/Failure' }
  /me/driver/offers:
    get:
      operationId: listOffers
      tags: [ driver ]
      summary: List the open offer, if any
      x-access: driver
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/JobOfferPage' } }
        default: { $ref: '#/components/responses/Failure' }
  /rides/{id}/decline:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    post:
      operationId: declineOffer
      tags: [ driver ]
      summary: Decline an offer, which moves to the next driver at once
      x-access: driver
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /me/driver/jobs:
    get:
      operationId: listJobs
      tags: [ driver ]
      summary: List the active job or past jobs, newest first
      x-access: driver
      parameters:
        - name: tab
          in: query
          required: true
          schema: { $ref: '#/components/schemas/JobTab' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/JobPage' } } }
        default: { $ref: '#/components/responses/Failure' }
  /me/provider/drivers:
    get:
      operationId: listFleetDrivers
      tags: [ fleet ]
      summary: List join requests, then the drivers on a job, online and offline
      x-access: provider
      parameters:
        - name: rideId
          in: query
          description: Lists only the driver of this running ride.
          schema: { type: string, format: uuid }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/FleetDriverPage' } }
        default: { $ref: '#/components/responses/Failure' }
  /me/provider/drivers/{id}/confirm:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    post:
      operationId: confirmFleetDriver
      tags: [ fleet ]
      summary: Confirm a join request
      x-access: provider
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /me/provider/drivers/{id}:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    delete:
      operationId: removeFleetDriver
      tags: [ fleet ]
      summary: Remove a driver or refuse a join request
      x-access: provider
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /uploads:
    post:
      operationId: createUpload
      tags: [ uploads ]
      summary: Store a JPEG, PNG, WebP or PDF of up to 10 MB and 50 megapixels
      x-access: active
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          multipart/form-data: { schema: { $ref: '#/components/schemas/UploadForm' } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Upload' } } }
        default: { $ref: '#/components/responses/Failure' }
  /uploads/{id}:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    get:
      operationId: downloadUpload
      tags: [ uploads ]
      summary: Download a file that the caller may see
      x-access: active
      responses:
        '200':
          description: OK
          content: { '*/*': { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Failure' }
  /bookings/{id}/messages:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    get:
      operationId: listMessages
      tags: [ messages ]
      summary: List a booking's messages, newest first
      x-access: bookingParty
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/MessagePage' } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: sendMessage
      tags: [ messages ]
      summary: Send a message to the other party
      x-access: bookingParty
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/MessageInput' } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Message' } } }
        default: { $ref: '#/components/responses/Failure' }
  /bookings/{id}/messages/read:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    post:
      operationId: markMessagesRead
      tags: [ messages ]
      summary: Mark the other party's messages as read
      x-access: bookingParty
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /me/notifications:
    get:
      operationId: listNotifications
      tags: [ notifications ]
      summary: List inbox entries, newest first
      x-access: active
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/NotificationPage' } }
        default: { $ref: '#/components/responses/Failure' }
  /me/notifications/read:
    post:
      operationId: markNotificationsRead
      tags: [ notifications ]
      summary: Mark inbox entries as read
      x-access: active
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/NotificationSelection' } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /me/records:
    get:
      operationId: listPatientRecords
      tags: [ records ]
      summary: List one patient's visits, prescriptions and results, newest first
      x-access: buyer
      parameters:
        - name: patientId
          in: query
          description: A family member; the caller when omitted.
          schema: { type: string, format: uuid }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/components/schemas/PatientRecordPage' } }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      description: nextCursor of the previous page.
      schema: { type: string, maxLength: 2000 }
    Limit:
      name: limit
      in: query
      description: Page size; 20 when omitted.
      schema: { type: integer, minimum: 1, maximum: 100 }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A retry with the same key returns the first result.
      schema: { type: string, minLength: 1, maxLength: 200 }
  responses:
    Failure:
      description: An error.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
  schemas:
    Money:
      type: string
      description: An amount in ETB with up to two decimals.
      pattern: ^\d{1,10}(\.\d{1,2})?$
      example: '1234.50'
      x-go-type: decimal.Decimal
      x-go-type-import: { path: github.com/shopspring/decimal }
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    PhoneInput:
      type: string
      description: A phone number in any common spelling; the default region is ET.
      minLength: 1
      maxLength: 40
    NewPassword:
      type: string
      description: At most 72 bytes in UTF-8.
      minLength: 8
      maxLength: 200
    ClockTime:
      type: string
      pattern: ^([01]\d|2[0-3]):[0-5]\d$
      example: 09:30
    Error:
      type: object
      description: The body of every 4xx and 5xx response.
      required: [ code, message ]
      properties:
        code:
          type: string
          description: Stable snake_case identifier. The app translates known codes and shows message for the rest.
        message: { type: string }
        details:
          type: object
          additionalProperties: true
          description: Values for the translation. Validation errors carry `field`.
    Language: { type: string, enum: [ en, am, om ] }
    Role: { type: string, enum: [ client, provider, driver, admin ] }
    VerificationStatus: { type: string, enum: [ pending, verified, rejected, suspended ] }
    Category:
      type: string
      enum:
        - pharmacy
        - lab
        - imaging
        - clinic
        - hospital
        - doctor
        - nursing
        - physio
        - dental
        - homecare
        - tourism
        - ambulance
        - med_wholesaler
        - pharma_wholesaler
        - oxygen_plant
        - taxi
    Place:
      type: object
      description: A position with the text that the user typed for it.
      required: [ lat, lng, text ]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        text:
          type: string
          maxLength: 300
          description: Reaches the driver unchanged.
        area:
          type: string
          maxLength: 100
          description: English name of the nearest area. The only part of a place that a job offer shows.
        isApproximate:
          type: boolean
          description: True when lat and lng are the centre of an area.
    Health:
      type: object
      required: [ database, redis ]
      properties: { database: { type: boolean }, redis: { type: boolean } }
    EventType:
      type: string
      enum:
        - booking:updated
        - ride:updated
        - job:offered
        - job:updated
        - message:new
        - notification:new
        - account:updated
        - fleet:updated
        - relay:updated
    BookingUpdatedEvent:
      type: object
      description: Data of `booking:updated`, sent to the booking's client and provider.
      required: [ bookingId, state ]
      properties:
        bookingId: { type: string, format: uuid }
        state: { $ref: '#/components/schemas/BookingState' }
    RideUpdatedEvent:
      type: object
      description: Data of `ride:updated`, sent on each state change and driver position.
      required: [ rideId, bookingId, state, driverLat, driverLng ]
      properties:
        rideId: { type: string, format: uuid }
        bookingId: { type: string, format: uuid }
        state: { $ref: '#/components/schemas/RideState' }
        driverLat: { allOf: [ { $ref: '#/components/schemas/Latitude' } ], nullable: true }
        driverLng: { allOf: [ { $ref: '#/components/schemas/Longitude' } ], nullable: true }
        driverPositionAt: { type: string, format: date-time }
        driverDistanceKm: { type: number, format: double }
    JobOfferedEvent:
      type: object
      description: Data of `job:offered`, sent to the driver.
      required: [ rideId, expiresAt ]
      properties:
        rideId: { type: string, format: uuid }
        expiresAt: { type: string, format: date-time }
    JobUpdatedEvent:
      type: object
      description: Data of `job:updated`, sent to a driver whose offer or job changed or ended.
      required: [ rideId ]
      properties: { rideId: { type: string, format: uuid } }
    MessageNewEvent:
      type: object
      description: Data of `message:new`, sent to the booking's client and provider.
      required: [ bookingId, messageId ]
      properties:
        bookingId: { type: string, format: uuid }
        messageId: { type: string, format: uuid }
    NotificationNewEvent:
      type: object
      description: Data of `notification:new`, sent to the owner of a new inbox entry. A booking's new state comes with bookingKind.
      required: [ notificationId, type ]
      properties:
        notificationId: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/NotificationType' }
        bookingId: { type: string, format: uuid }
        bookingKind: { $ref: '#/components/schemas/BookingKind' }
    AccountUpdatedEvent:
      type: object
      description: Data of `account:updated`, sent when another user changes the account's status or fleet link.
      required: [ userId ]
      properties: { userId: { type: string, format: uuid } }
    FleetUpdatedEvent:
      type: object
      description: Data of `fleet:updated`, sent to an operator when a driver's link, presence or job changes.
      required: [ driverId ]
      properties: { driverId: { type: string, format: uuid } }
    RelayUpdatedEvent:
      type: object
      description: |
        Data of `relay:updated`. While isAvailable is false, events of other server instances do not arrive, so the app polls.
        When it becomes true, the app refetches. A socket opened as `/ws?lookbackSeconds=N` gets false and then true
        if its user may have had an event in the N seconds before.
      required: [ isAvailable ]
      properties: { isAvailable: { type: boolean } }
    UserStatus: { type: string, enum: [ active, suspended, deleted ] }
    Sex: { type: string, enum: [ female, male ] }
    User:
      type: object
      required: [ id, authId, phone, email, fullName, role, language, status, createdAt ]
      properties:
        id: { type: string, format: uuid }
        authId: { type: string, description: Subject of the account's tokens. }
        phone: { type: string, description: E.164. }
        email: { type: string }
        fullName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        language: { $ref: '#/components/schemas/Language' }
        status: { $ref: '#/components/schemas/UserStatus' }
        statusReason: { type: string }
        createdAt: { type: string, format: date-time }
        provider: { $ref: '#/components/schemas/UserProvider' }
        driver: { $ref: '#/components/schemas/UserDriver' }
    UserProvider:
      type: object
      description: Absent until a provider account has submitted its application.
      required: [ id, name, category, status ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        status: { $ref: '#/components/schemas/VerificationStatus' }
        statusReason: { type: string }
    UserDriver:
      type: object
      description: Absent until a driver account has submitted its application.
      required: [ id, type, status ]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/VehicleType' }
        status: { $ref: '#/components/schemas/VerificationStatus' }
        statusReason: { type: string }
    Session:
      type: object
      required: [ accessToken, refreshToken, user ]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        user: { $ref: '#/components/schemas/User' }
    RegisterRequest:
      type: object
      required: [ phone, email, fullName, password, role, language ]
      properties:
        phone: { $ref: '#/components/schemas/PhoneInput' }
        email: { type: string, minLength: 3, maxLength: 254 }
        fullName: { type: string, minLength: 1, maxLength: 100 }
        password: { $ref: '#/components/schemas/NewPassword' }
        role: { $ref: '#/components/schemas/Role' }
        language: { $ref: '#/components/schemas/Language' }
    Registration:
      type: object
      required: [ registrationId ]
      properties: { registrationId: { type: string, format: uuid } }
    VerifyRequest:
      type: object
      required: [ registrationId, code ]
      properties:
        registrationId: { type: string, format: uuid }
        code: { type: string, minLength: 1, maxLength: 20 }
    LoginRequest:
      type: object
      required: [ phone, password ]
      properties:
        phone: { $ref: '#/components/schemas/PhoneInput' }
        password: { type: string, minLength: 1, maxLength: 200 }
    RefreshRequest:
      type: object
      required: [ refreshToken ]
      properties: { refreshToken: { type: string, minLength: 1, maxLength: 1000 } }
    ResetRequest:
      type: object
      required: [ phone ]
      properties: { phone: { $ref: '#/components/schemas/PhoneInput' } }
    ResetConfirmation:
      type: object
      required: [ phone, code, password ]
      properties:
        phone: { $ref: '#/components/schemas/PhoneInput' }
        code: { type: string, minLength: 1, maxLength: 20 }
        password: { $ref: '#/components/schemas/NewPassword' }
    UserUpdate:
      type: object
      properties:
        fullName: { type: string, minLength: 1, maxLength: 100 }
        language: { $ref: '#/components/schemas/Language' }
    PasswordChange:
      type: object
      required: [ currentPassword, newPassword ]
      properties:
        currentPassword: { type: string, minLength: 1, maxLength: 200 }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    EmailChange:
      type: object
      required: [ currentPassword, email ]
      properties:
        currentPassword: { type: string, minLength: 1, maxLength: 200 }
        email: { type: string, minLength: 3, maxLength: 254 }
    EmailConfirmation:
      type: object
      required: [ code ]
      properties: { code: { type: string, minLength: 1, maxLength: 20 } }
    FamilyMemberInput:
      type: object
      required: [ name, birthDate, sex ]
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        birthDate: { type: string, format: date }
        sex: { $ref: '#/components/schemas/Sex' }
    FamilyMemberUpdate:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        birthDate: { type: string, format: date }
        sex: { $ref: '#/components/schemas/Sex' }
    FamilyMember:
      type: object
      required: [ id, userId, name, birthDate, sex ]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        name: { type: string }
        birthDate: { type: string, format: date }
        sex: { $ref: '#/components/schemas/Sex' }
    FamilyMemberPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FamilyMember' } }
        nextCursor: { type: string, nullable: true }
    AddressInput:
      type: object
      required: [ label, text, lat, lng ]
      properties:
        label: { type: string, minLength: 1, maxLength: 50 }
        text: { type: string, minLength: 1, maxLength: 300 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        area: { type: string, maxLength: 100 }
        isApproximate: { type: boolean }
    AddressUpdate:
      type: object
      properties:
        label: { type: string, minLength: 1, maxLength: 50 }
        text: { type: string, minLength: 1, maxLength: 300 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        area: { type: string, maxLength: 100 }
        isApproximate: { type: boolean }
    Address:
      type: object
      required: [ id, userId, label, text, lat, lng, area, isApproximate ]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        label: { type: string }
        text: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        area: { type: string }
        isApproximate: { type: boolean }
    AddressPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Address' } }
        nextCursor: { type: string, nullable: true }
    Specialty:
      type: string
      enum:
        - general_practice
        - internal_medicine
        - pediatrics
        - gynecology
        - cardiology
        - dermatology
        - ophthalmology
        - ent
        - orthopedics
        - neurology
        - psychiatry
        - surgery
        - urology
        - oncology
        - endocrinology
        - nephrology
        - dentistry
        - orthodontics
        - radiology
        - pathology
        - rehabilitation
        - elderly_care
    ProviderInput:
      type: object
      description: An omitted optional field keeps its value. A change of category, licenseNo or licensePhotoUrl needs approval again.
      required:
        - category
        - name
        - licenseNo
        - licensePhotoUrl
        - lat
        - lng
        - city
        - addressText
        - phone
        - homeService
      properties:
        category: { $ref: '#/components/schemas/Category' }
        name: { type: string, minLength: 1, maxLength: 150 }
        licenseNo: { type: string, minLength: 1, maxLength: 60 }
        licensePhotoUrl: { type: string, minLength: 1, maxLength: 200 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        city: { type: string, minLength: 1, maxLength: 100 }
        addressText: { type: string, minLength: 1, maxLength: 300 }
        phone: { $ref: '#/components/schemas/PhoneInput' }
        homeService: { type: boolean }
        description: { type: string, maxLength: 1000 }
        specialties:
          type: array
          items: { $ref: '#/components/schemas/Specialty' }
          maxItems: 22
        photoUrl:
          type: string
          maxLength: 200
          description: An empty string removes the photo.
    Provider:
      type: object
      description: A provider as its owner and admins see it.
      required:
        - id
        - ownerUserId
        - category
        - name
        - licenseNo
        - licensePhotoUrl
        - lat
        - lng
        - city
        - addressText
        - phone
        - homeService
        - description
        - specialties
        - status
        - ratingAvg
        - ratingCount
        - submittedAt
      properties:
        id: { type: string, format: uuid }
        ownerUserId: { type: string, format: uuid }
        category: { $ref: '#/components/schemas/Category' }
        name: { type: string }
        licenseNo: { type: string }
        licensePhotoUrl: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        city: { type: string }
        addressText: { type: string }
        phone: { type: string }
        homeService: { type: boolean }
        description: { type: string }
        specialties: { type: array, items: { $ref: '#/components/schemas/Specialty' } }
        photoUrl: { type: string }
        status: { $ref: '#/components/schemas/VerificationStatus' }
        statusReason: { type: string }
        ratingAvg: { type: number, format: double }
        ratingCount: { type: integer }
        submittedAt: { type: string, format: date-time }
    ProviderPage:
      type: object
      required: [ items, nextCursor, totalCount ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Provider' } }
        nextCursor: { type: string, nullable: true }
        totalCount: { type: integer }
    DriverPage:
      type: object
      required: [ items, nextCursor, totalCount ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Driver' } }
        nextCursor: { type: string, nullable: true }
        totalCount: { type: integer }
    VerificationDecision:
      type: object
      required: [ status ]
      properties:
        status: { $ref: '#/components/schemas/VerificationStatus' }
        reason:
          type: string
          maxLength: 500
          description: Required for rejected and suspended.
        submittedAt:
          type: string
          format: date-time
          description: The submission that the admin saw. A later one is a 409 application_changed.
    AccountDeletion:
      type: object
      required: [ password ]
      properties: { password: { type: string, minLength: 1, maxLength: 200 } }
    ReportStatus: { type: string, enum: [ open, closed ] }
    ReportInput:
      type: object
      description: Exactly one of providerId and driverId.
      required: [ reason ]
      properties:
        providerId: { type: string, format: uuid }
        driverId: { type: string, format: uuid }
        reason: { type: string, minLength: 1, maxLength: 1000 }
    ReportUpdate:
      type: object
      required: [ reason ]
      properties: { reason: { type: string, minLength: 1, maxLength: 1000 } }
    Report:
      type: object
      required:
        - id
        - reporterId
        - providerId
        - driverId
        - subjectName
        - reason
        - status
        - createdAt
      properties:
        id: { type: string, format: uuid }
        reporterId: { type: string, format: uuid }
        providerId: { type: string, format: uuid, nullable: true }
        driverId: { type: string, format: uuid, nullable: true }
        subjectName: { type: string }
        reason: { type: string }
        status: { $ref: '#/components/schemas/ReportStatus' }
        createdAt: { type: string, format: date-time }
    ReportPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Report' } }
        nextCursor: { type: string, nullable: true }
    AdminReport:
      type: object
      required: [ report, reporter, subject ]
      properties:
        report: { $ref: '#/components/schemas/Report' }
        reporter: { $ref: '#/components/schemas/AdminUser' }
        subject: { $ref: '#/components/schemas/AdminUser' }
    AdminReportPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AdminReport' } }
        nextCursor: { type: string, nullable: true }
    ReportStatusUpdate:
      type: object
      required: [ status ]
      properties: { status: { $ref: '#/components/schemas/ReportStatus' } }
    AdminUser:
      type: object
      required: [ id, fullName, phone, email, role, status, createdAt ]
      properties:
        id: { type: string, format: uuid }
        fullName: { type: string }
        phone:
          type: string
          nullable: true
          description: Null once the phone is released.
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        status: { $ref: '#/components/schemas/UserStatus' }
        statusReason: { type: string }
        providerName: { type: string }
        createdAt: { type: string, format: date-time }
    AdminUserPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AdminUser' } }
        nextCursor: { type: string, nullable: true }
    UserStatusUpdate:
      type: object
      required: [ status ]
      properties:
        status:
          allOf:
            - { $ref: '#/components/schemas/UserStatus' }
          description: active or suspended.
        reason:
          type: string
          maxLength: 500
          description: Required for suspended.
    PhoneRelease:
      type: object
      required: [ reason ]
      properties: { reason: { type: string, minLength: 1, maxLength: 500 } }
    AuditAction:
      type: string
      enum:
        - provider_approved
        - provider_rejected
        - driver_approved
        - driver_rejected
        - account_suspended
        - account_reinstated
        - phone_released
        - report_closed
        - report_reopened
        - fare_changed
    AuditEntry:
      type: object
      required: [ id, action, adminName, createdAt ]
      properties:
        id: { type: string, format: uuid }
        action: { $ref: '#/components/schemas/AuditAction' }
        adminName: { type: string }
        subjectName: { type: string }
        reason: { type: string }
        fareSettings: { $ref: '#/components/schemas/FareSettings' }
        createdAt: { type: string, format: date-time }
    AuditEntryPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        nextCursor: { type: string, nullable: true }
    FareSettings:
      type: object
      required: [ baseFare, perKmRate ]
      properties:
        baseFare: { $ref: '#/components/schemas/Money' }
        perKmRate: { $ref: '#/components/schemas/Money' }
    ProviderSummary:
      type: object
      required:
        - id
        - name
        - category
        - specialties
        - city
        - lat
        - lng
        - homeService
        - ratingAvg
        - ratingCount
        - openState
        - instantConfirmation
        - nextSlots
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        specialties: { type: array, items: { $ref: '#/components/schemas/Specialty' } }
        city: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        photoUrl: { type: string }
        homeService: { type: boolean }
        ratingAvg: { type: number, format: double }
        ratingCount: { type: integer }
        distanceKm:
          type: number
          format: double
          description: Present when the request has lat and lng.
        minPrice:
          allOf:
            - { $ref: '#/components/schemas/Money' }
          description: Price of the cheapest active service.
        openState: { $ref: '#/components/schemas/OpenState' }
        instantConfirmation: { type: boolean }
        nextSlots:
          type: array
          items: { $ref: '#/components/schemas/Slot' }
          description: Up to three free slots, all on the first day that has one.
        isSimilarMatch:
          type: boolean
          description: True when q matches only with typo tolerance. These results follow all exact ones.
    ProviderSummaryPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ProviderSummary' }
        nextCursor: { type: string, nullable: true }
    ProviderDetail:
      type: object
      description: All that the provider screen first shows.
      required:
        - id
        - name
        - category
        - fulfilments
        - specialties
        - description
        - city
        - addressText
        - lat
        - lng
        - phone
        - homeService
        - ratingAvg
        - ratingCount
        - ratingDistribution
        - openState
        - schedules
        - nextSlots
        - catalog
        - reviews
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        bookingKind:
          allOf:
            - { $ref: '#/components/schemas/BookingKind' }
          description: Absent for taxi fleets.
        fulfilments: { type: array, items: { $ref: '#/components/schemas/Fulfilment' } }
        specialties: { type: array, items: { $ref: '#/components/schemas/Specialty' } }
        description: { type: string }
        city: { type: string }
        addressText: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        phone: { type: string }
        photoUrl: { type: string }
        homeService: { type: boolean }
        ratingAvg: { type: number, format: double }
        ratingCount: { type: integer }
        ratingDistribution:
          type: array
          items: { type: integer }
          minItems: 5
          maxItems: 5
          description: Review counts for 1 to 5 stars.
        openState: { $ref: '#/components/schemas/OpenState' }
        schedules: { type: array, items: { $ref: '#/components/schemas/Schedule' } }
        nextSlots: { type: array, items: { $ref: '#/components/schemas/Slot' } }
        catalog:
          allOf:
            - { $ref: '#/components/schemas/CatalogItemPage' }
          description: First page of active items.
        reviews:
          type: array
          items: { $ref: '#/components/schemas/PublicReview' }
          description: The three newest.
    DrugSort: { type: string, enum: [ closest, cheapest ] }
    Seller:
      type: object
      required: [ id, name, category, city, lat, lng, homeService, openState ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        city: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        homeService: { type: boolean }
        distanceKm: { type: number, format: double }
        openState: { $ref: '#/components/schemas/OpenState' }
    DrugResult:
      type: object
      required: [ provider, item, isGenericAlternative ]
      properties:
        provider: { $ref: '#/components/schemas/Seller' }
        item: { $ref: '#/components/schemas/CatalogItem' }
        isGenericAlternative:
          type: boolean
          description: True when the item only shares its generic name with the brand that matched.
    DrugResultPage:
      type: object
      required: [ items, nextCursor, suggestions ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DrugResult' } }
        nextCursor: { type: string, nullable: true }
        suggestions:
          type: array
          items: { type: string }
          maxItems: 5
          description: Similar names, only when no name matches. The user must choose one.
    OpeningHours:
      type: object
      description: One weekly interval in Africa/Addis_Ababa. closes <= opens ends on the next day.
      required: [ weekday, opens, closes, slotMinutes ]
      properties:
        weekday: { type: integer, minimum: 0, maximum: 6, description: 0 is Sunday. }
        opens: { $ref: '#/components/schemas/ClockTime' }
        closes: { $ref: '#/components/schemas/ClockTime' }
        slotMinutes: { type: integer, minimum: 10, maximum: 120 }
    OpenState:
      type: object
      required: [ isOpen ]
      properties:
        isOpen: { type: boolean }
        changesAt:
          type: string
          format: date-time
          description: Next closing when open, next opening when closed. Absent when always open or without hours.
    Slot:
      type: object
      required: [ start, end ]
      properties:
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        scheduleId:
          type: string
          format: uuid
          description: listSlots omits it for the schedule that its request names, or else for the default schedule.
    SlotPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Slot' } }
        nextCursor: { type: string, nullable: true }
    Schedule:
      type: object
      description: A doctor, department or room. Each of its slots holds one appointment.
      required: [ id, name, isDefault, instantConfirmation, hours ]
      properties:
        id: { type: string, format: uuid }
        name:
          type: string
          description: May be empty for the default schedule.
        isDefault: { type: boolean }
        instantConfirmation: { type: boolean }
        hours: { type: array, items: { $ref: '#/components/schemas/OpeningHours' } }
    SchedulePage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Schedule' } }
        nextCursor: { type: string, nullable: true }
    ScheduleInput:
      type: object
      required: [ name ]
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        instantConfirmation: { type: boolean }
    ScheduleUpdate:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        instantConfirmation: { type: boolean }
    HoursInput:
      type: object
      required: [ hours ]
      properties:
        scheduleId:
          type: string
          format: uuid
          description: The default schedule when omitted.
        hours:
          type: array
          items: { $ref: '#/components/schemas/OpeningHours' }
          maxItems: 70
    BookingConflict:
      type: object
      description: An open appointment that lies outside the new hours or inside a blocked time. It is not cancelled.
      required: [ bookingId, reference, patientName, slotStart ]
      properties:
        bookingId: { type: string, format: uuid }
        reference: { type: string }
        patientName: { type: string }
        slotStart: { type: string, format: date-time }
    HoursResult:
      type: object
      required: [ schedule, conflicts ]
      properties:
        schedule: { $ref: '#/components/schemas/Schedule' }
        conflicts:
          type: array
          items: { $ref: '#/components/schemas/BookingConflict' }
    BlockedTimeInput:
      type: object
      required: [ start, end ]
      properties:
        scheduleId:
          type: string
          format: uuid
          description: The default schedule when omitted.
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        reason: { type: string, maxLength: 200 }
    BlockedTime:
      type: object
      required: [ id, scheduleId, start, end, reason ]
      properties:
        id: { type: string, format: uuid }
        scheduleId: { type: string, format: uuid }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        reason: { type: string }
    BlockedTimePage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BlockedTime' } }
        nextCursor: { type: string, nullable: true }
    BlockedTimeResult:
      type: object
      required: [ blockedTime, conflicts ]
      properties:
        blockedTime: { $ref: '#/components/schemas/BlockedTime' }
        conflicts:
          type: array
          items: { $ref: '#/components/schemas/BookingConflict' }
    SlotChange:
      type: object
      required: [ slotStart ]
      properties: { slotStart: { type: string, format: date-time } }
    BookingKind: { type: string, enum: [ appointment, order, ambulance, tourism ] }
    BookingState:
      type: string
      enum: [ requested, accepted, rejected, in_progress, completed, cancelled, no_show ]
    Fulfilment: { type: string, enum: [ visit, pickup, delivery, home ] }
    BookingTab: { type: string, enum: [ upcoming, active, past ] }
    Party: { type: string, enum: [ client, provider ] }
    Actor: { type: string, enum: [ client, provider, driver, system ] }
    BookingAction:
      type: string
      enum:
        - accept
        - reject
        - start
        - complete
        - no_show
        - cancel
        - edit
        - remove
        - review
        - message
        - reschedule
        - alert_earlier_slot
        - quote
        - confirm_quote
        - request_ride
        - request_return_ride
        - retry_ride
        - switch_to_pickup
    TimelineReason:
      type: string
      enum:
        - expired
        - instant_confirmation
        - rescheduled
        - quote_sent
        - quote_confirmed
        - switched_to_pickup
        - driver_withdrew
        - account_suspended
        - account_deleted
    TimelineEvent:
      type: object
      required: [ state, actor, createdAt ]
      properties:
        state:
          allOf:
            - { $ref: '#/components/schemas/BookingState' }
          description: The state after the event.
        actor: { $ref: '#/components/schemas/Actor' }
        reasonCode: { $ref: '#/components/schemas/TimelineReason' }
        reason: { type: string }
        createdAt: { type: string, format: date-time }
    BookingProvider:
      type: object
      required: [ id, name, category, phone, city, addressText, lat, lng ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        phone: { type: string }
        city: { type: string }
        addressText: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        photoUrl: { type: string }
    Contact:
      type: object
      required: [ name, phone ]
      properties: { name: { type: string }, phone: { type: string } }
    Patient:
      type: object
      required: [ name ]
      properties:
        name: { type: string }
        birthDate: { type: string, format: date }
        sex: { $ref: '#/components/schemas/Sex' }
    Quote:
      type: object
      required: [ revision, amount, details, validUntil, isConfirmed ]
      properties:
        revision: { type: integer }
        amount: { $ref: '#/components/schemas/Money' }
        details: { type: string }
        validUntil: { type: string, format: date }
        isConfirmed: { type: boolean }
    TourismDetails:
      type: object
      required: [ destinationFacility, treatment, travelStartDate, travelEndDate, partySize ]
      properties:
        destinationFacility: { type: string }
        treatment: { type: string }
        travelStartDate: { type: string, format: date }
        travelEndDate: { type: string, format: date }
        partySize: { type: integer }
        quote: { $ref: '#/components/schemas/Quote' }
    Booking:
      type: object
      description: Patient, address, service and lines are snapshots. Lists return whole bookings, so details are readable offline.
      required:
        - id
        - reference
        - kind
        - state
        - viewer
        - clientId
        - client
        - providerId
        - fulfilment
        - patientId
        - addressId
        - slotStart
        - hasEarlierSlotAlert
        - lines
        - subtotal
        - total
        - quoteAmount
        - notes
        - attachmentUrls
        - rejectReason
        - unreadMessageCount
        - timeline
        - allowedActions
        - cancelDeadline
        - createdAt
        - updatedAt
      properties:
        id: { type: string, format: uuid }
        reference: { type: string }
        kind: { $ref: '#/components/schemas/BookingKind' }
        state: { $ref: '#/components/schemas/BookingState' }
        viewer:
          allOf:
            - { $ref: '#/components/schemas/Party' }
          description: The caller's side of this booking.
        clientId: { type: string, format: uuid }
        client: { $ref: '#/components/schemas/Contact' }
        providerId: { type: string, format: uuid, nullable: true }
        provider: { $ref: '#/components/schemas/BookingProvider' }
        fulfilment: { $ref: '#/components/schemas/Fulfilment' }
        patientId:
          type: string
          format: uuid
          nullable: true
          description: Null when the client is the patient.
        patient: { $ref: '#/components/schemas/Patient' }
        addressId: { type: string, format: uuid, nullable: true }
        address: { $ref: '#/components/schemas/Place' }
        slotStart: { type: string, format: date-time, nullable: true }
        slotEnd: { type: string, format: date-time }
        scheduleId: { type: string, format: uuid }
        scheduleName: { type: string }
        serviceId: { type: string, format: uuid }
        serviceName: { type: string }
        hasEarlierSlotAlert: { type: boolean }
        lines: { type: array, items: { $ref: '#/components/schemas/OrderLine' } }
        subtotal:
          allOf:
            - { $ref: '#/components/schemas/Money' }
          description: total without deliveryFare.
        deliveryFare: { $ref: '#/components/schemas/Money' }
        distanceKm: { type: number, format: double }
        total: { $ref: '#/components/schemas/Money' }
        quoteAmount: { allOf: [ { $ref: '#/components/schemas/Money' } ], nullable: true }
        tourism: { $ref: '#/components/schemas/TourismDetails' }
        ambulance: { $ref: '#/components/schemas/AmbulanceDetails' }
        ride:
          allOf:
            - { $ref: '#/components/schemas/Ride' }
          description: The latest ride.
        notes: { type: string }
        attachmentUrls: { type: array, items: { type: string } }
        rejectReason: { type: string, nullable: true }
        review: { $ref: '#/components/schemas/Review' }
        unreadMessageCount: { type: integer }
        lastMessageText:
          type: string
          description: Empty when the last message has only attachments.
        timeline: { type: array, items: { $ref: '#/components/schemas/TimelineEvent' } }
        allowedActions: { type: array, items: { $ref: '#/components/schemas/BookingAction' } }
        cancelDeadline: { type: string, format: date-time, nullable: true }
        expiresAt:
          type: string
          format: date-time
          description: When an unanswered request is cancelled.
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    BookingPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Booking' } }
        nextCursor: { type: string, nullable: true }
    BookingInput:
      type: object
      description: kind selects the further required fields.
      required: [ kind ]
      properties:
        kind: { $ref: '#/components/schemas/BookingKind' }
        providerId:
          type: string
          format: uuid
          description: Optional only for an ambulance.
        fulfilment:
          allOf:
            - { $ref: '#/components/schemas/Fulfilment' }
          description: Required where the provider offers several.
        patientId: { type: string, format: uuid, nullable: true }
        addressId:
          type: string
          format: uuid
          nullable: true
          description: A saved address. home and delivery need addressId or address.
        address: { $ref: '#/components/schemas/Place' }
        notes: { type: string, maxLength: 1000 }
        attachmentUrls:
          type: array
          items: { type: string, minLength: 1, maxLength: 200 }
          maxItems: 5
        serviceId: { type: string, format: uuid, description: Appointment. }
        scheduleId:
          type: string
          format: uuid
          description: Appointment; the default schedule when omitted.
        slotStart:
          type: string
          format: date-time
          nullable: true
          description: Appointment.
        lines:
          type: array
          items: { $ref: '#/components/schemas/OrderLineInput' }
          maxItems: 200
          description: Order.
        expectedTotal:
          allOf:
            - { $ref: '#/components/schemas/Money' }
          description: The total that the client saw. A different total is a 409 price_changed.
        pickup:
          allOf:
            - { $ref: '#/components/schemas/Place' }
          description: Ambulance.
        destination:
          allOf:
            - { $ref: '#/components/schemas/Destination' }
          description: Ambulance.
        patientCondition: { type: string, maxLength: 500, description: Ambulance. }
        contactPhone:
          allOf:
            - { $ref: '#/components/schemas/PhoneInput' }
          description: Ambulance.
        destinationFacility:
          type: string
          minLength: 1
          maxLength: 200
          description: Tourism.
        treatment:
          type: string
          minLength: 1
          maxLength: 500
          description: Tourism.
        travelStartDate: { type: string, format: date, description: Tourism. }
        travelEndDate: { type: string, format: date, description: Tourism. }
        partySize: { type: integer, minimum: 1, maximum: 20, description: Tourism. }
    BookingUpdate:
      type: object
      properties:
        notes: { type: string, maxLength: 1000 }
        attachmentUrls:
          type: array
          items: { type: string, minLength: 1, maxLength: 200 }
          maxItems: 5
    BookingStateChange:
      type: object
      required: [ state ]
      properties:
        state: { $ref: '#/components/schemas/BookingState' }
        reason:
          type: string
          maxLength: 500
          description: Required when a provider rejects or cancels.
    QuoteInput:
      type: object
      required: [ amount, details, validUntil ]
      properties:
        amount: { $ref: '#/components/schemas/Money' }
        details: { type: string, minLength: 1, maxLength: 2000 }
        validUntil: { type: string, format: date }
    QuoteConfirmation:
      type: object
      required: [ revision ]
      properties:
        revision:
          type: integer
          minimum: 1
          maximum: 100000
          description: The revision that the client saw. An outdated one is a 409.
    ProviderDashboard:
      type: object
      required:
        - openState
        - requestCount
        - todayCount
        - ratingAvg
        - ratingCount
        - hasHours
        - hasCatalog
        - requests
        - today
      properties:
        openState: { $ref: '#/components/schemas/OpenState' }
        requestCount: { type: integer }
        todayCount:
          type: integer
          description: Appointments today, or open accepted bookings for the other kinds.
        ratingAvg: { type: number, format: double }
        ratingCount: { type: integer }
        hasHours: { type: boolean }
        hasCatalog: { type: boolean }
        requests:
          type: array
          items: { $ref: '#/components/schemas/Booking' }
          description: Up to 20, closest to expiry first.
        today:
          type: array
          items: { $ref: '#/components/schemas/Booking' }
          description: Up to 20 of the bookings that todayCount counts.
        overdue:
          type: array
          items: { $ref: '#/components/schemas/Booking' }
          description: Up to 5 appointments of earlier days that are still accepted or in progress, newest first.
    ReviewInput:
      type: object
      required: [ stars ]
      properties:
        stars: { type: integer, minimum: 1, maximum: 5 }
        text: { type: string, maxLength: 500 }
    Review:
      type: object
      description: A review as its author sees it.
      required: [ id, bookingId, clientId, providerId, providerName, stars, text, createdAt ]
      properties:
        id: { type: string, format: uuid }
        bookingId: { type: string, format: uuid }
        clientId: { type: string, format: uuid }
        providerId: { type: string, format: uuid }
        providerName: { type: string }
        stars: { type: integer }
        text: { type: string }
        createdAt: { type: string, format: date-time }
    ReviewPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Review' } }
        nextCursor: { type: string, nullable: true }
    PublicReview:
      type: object
      description: Names neither the reviewer nor the day, which would reveal a patient.
      required: [ id, stars, text, month ]
      properties:
        id: { type: string, format: uuid }
        stars: { type: integer }
        text: { type: string }
        month: { type: string, description: YYYY-MM. }
    PublicReviewPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PublicReview' } }
        nextCursor: { type: string, nullable: true }
    ItemKind: { type: string, enum: [ service, drug, product, oxygen ] }
    CatalogItem:
      type: object
      required:
        - id
        - providerId
        - name
        - genericName
        - packSize
        - kind
        - price
        - unit
        - stock
        - stockUpdatedAt
        - prescriptionOnly
        - active
      properties:
        id: { type: string, format: uuid }
        providerId: { type: string, format: uuid }
        name: { type: string, description: Includes strength and form. }
        genericName: { type: string }
        packSize: { type: string }
        kind: { $ref: '#/components/schemas/ItemKind' }
        price: { $ref: '#/components/schemas/Money' }
        unit: { type: string }
        stock: { type: integer, nullable: true, description: Null is untracked. }
        stockUpdatedAt: { type: string, format: date-time }
        prescriptionOnly: { type: boolean }
        active: { type: boolean }
    CatalogItemPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CatalogItem' } }
        nextCursor: { type: string, nullable: true }
    CatalogItemInput:
      type: object
      required: [ name, kind, price ]
      properties:
        name: { type: string, minLength: 1, maxLength: 300 }
        genericName: { type: string, maxLength: 300 }
        packSize: { type: string, maxLength: 50 }
        kind: { $ref: '#/components/schemas/ItemKind' }
        price: { $ref: '#/components/schemas/Money' }
        unit: { type: string, maxLength: 50 }
        stock: { type: integer, minimum: 0, maximum: 100000000, nullable: true }
        prescriptionOnly: { type: boolean }
        active: { type: boolean }
    CatalogItemUpdate:
      type: object
      description: An omitted field keeps its value.
      properties:
        name: { type: string, minLength: 1, maxLength: 300 }
        genericName: { type: string, maxLength: 300 }
        packSize: { type: string, maxLength: 50 }
        kind: { $ref: '#/components/schemas/ItemKind' }
        price: { $ref: '#/components/schemas/Money' }
        unit: { type: string, maxLength: 50 }
        stock:
          type: integer
          minimum: 0
          maximum: 100000000
          nullable: true
          x-go-type: nullable.Nullable[int]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        prescriptionOnly: { type: boolean }
        active: { type: boolean }
    CatalogBulkUpdate:
      type: object
      required: [ itemIds, prescriptionOnly ]
      properties:
        itemIds:
          type: array
          items: { type: string, format: uuid }
          minItems: 1
          maxItems: 20000
        prescriptionOnly: { type: boolean }
    ColumnMapping:
      type: object
      description: Zero-based column indexes. The name joins its columns with spaces.
      required: [ name ]
      properties:
        name:
          type: array
          items: { type: integer, minimum: 0, maximum: 500 }
          maxItems: 10
        genericName: { type: integer, minimum: 0, maximum: 500 }
        packSize: { type: integer, minimum: 0, maximum: 500 }
        unit: { type: integer, minimum: 0, maximum: 500 }
        price: { type: integer, minimum: 0, maximum: 500 }
        stock: { type: integer, minimum: 0, maximum: 500 }
        prescriptionOnly: { type: integer, minimum: 0, maximum: 500 }
    ImportColumn:
      type: object
      required: [ header, sample ]
      properties: { header: { type: string }, sample: { type: string } }
    ImportRowStatus:
      type: string
      enum: [ new, changed, unchanged, merged, rejected ]
    ImportRejection:
      type: string
      enum:
        - name_missing
        - name_too_long
        - text_too_long
        - price_missing
        - price_invalid
        - price_ambiguous
        - price_zero
        - stock_missing
        - stock_invalid
        - stock_ambiguous
        - prescription_invalid
        - pack_size_missing
        - extra_cells
        - duplicate
    ImportRow:
      type: object
      required: [ rowNumber, status, name ]
      properties:
        rowNumber: { type: integer, description: As the spreadsheet shows it. }
        status: { $ref: '#/components/schemas/ImportRowStatus' }
        name: { type: string }
        price: { $ref: '#/components/schemas/Money' }
        stock: { type: integer }
        prescriptionOnly: { type: boolean }
        previousPrice: { $ref: '#/components/schemas/Money' }
        previousStock: { type: integer }
        previousPrescriptionOnly: { type: boolean }
        rejection: { $ref: '#/components/schemas/ImportRejection' }
        value: { type: string, description: The rejected cell. }
        relatedRowNumber:
          type: integer
          description: The row that this one merged into or repeats.
    ImportResult:
      type: object
      required:
        - isApplied
        - headerRowNumber
        - columns
        - columnMapping
        - newCount
        - changedCount
        - unchangedCount
        - mergedCount
        - rejectedCount
        - rows
      properties:
        isApplied: { type: boolean }
        worksheetName:
          type: string
          description: The worksheet that was read, when the workbook shows several.
        headerRowNumber: { type: integer, description: 0 when the file has no header row. }
        columns: { type: array, items: { $ref: '#/components/schemas/ImportColumn' } }
        columnMapping: { $ref: '#/components/schemas/ColumnMapping' }
        newCount: { type: integer }
        changedCount: { type: integer }
        unchangedCount: { type: integer }
        mergedCount: { type: integer }
        rejectedCount: { type: integer }
        rows:
          type: array
          items: { $ref: '#/components/schemas/ImportRow' }
          description: Every row that is rejected or clears prescriptionOnly, and the first 100 of each status.
    CatalogImportForm:
      type: object
      required: [ file ]
      properties:
        file: { type: string, format: binary }
        columnMapping:
          type: string
          description: A ColumnMapping as JSON. Proposed from the headers when omitted.
        dryRun: { type: boolean }
    OrderLineInput:
      type: object
      required: [ itemId, qty ]
      properties:
        itemId: { type: string, format: uuid }
        qty: { type: integer, minimum: 1, maximum: 100000 }
    OrderLine:
      type: object
      required: [ itemId, name, unit, qty, unitPrice, prescriptionOnly ]
      properties:
        itemId: { type: string, format: uuid }
        name: { type: string }
        unit: { type: string }
        qty: { type: integer }
        unitPrice: { $ref: '#/components/schemas/Money' }
        prescriptionOnly: { type: boolean }
        availableStock:
          type: integer
          description: Present only on a shortage, in a preview or a requested order.
    BookingPreview:
      type: object
      required: [ lines, unavailableItemIds, needsPrescription, subtotal, fare, total ]
      properties:
        lines:
          type: array
          items: { $ref: '#/components/schemas/OrderLine' }
          description: At current prices.
        unavailableItemIds:
          type: array
          items: { type: string, format: uuid }
          description: Deleted or inactive items, which lines and totals leave out.
        needsPrescription: { type: boolean }
        subtotal: { $ref: '#/components/schemas/Money' }
        distanceKm: { type: number, format: double }
        fare: { $ref: '#/components/schemas/Money' }
        total: { $ref: '#/components/schemas/Money' }
    VehicleType: { type: string, enum: [ taxi, ambulance ] }
    RideState:
      type: string
      enum: [ searching, assigned, arrived, picked_up, delivered, cancelled, failed ]
    RidePurpose: { type: string, enum: [ ambulance, delivery, outbound, return ] }
    RideFailure:
      type: string
      enum: [ no_driver, expired, driver_reported, driver_unavailable ]
    RideAction: { type: string, enum: [ cancel, replace_driver ] }
    FleetLinkStatus: { type: string, enum: [ requested, confirmed ] }
    Destination:
      type: object
      description: A facility, with a pin where one is known.
      required: [ text ]
      properties:
        text: { type: string, maxLength: 300 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        area: { type: string, maxLength: 100 }
    AmbulanceDetails:
      type: object
      required: [ pickup, patientCondition, contactPhone ]
      properties:
        pickup: { $ref: '#/components/schemas/Place' }
        destination: { $ref: '#/components/schemas/Destination' }
        patientCondition: { type: string }
        contactPhone: { type: string }
    RideDriver:
      type: object
      required: [ name, vehicleDescription, plateNumber ]
      properties:
        name: { type: string }
        phone: { type: string, description: Only while the ride runs. }
        vehicleDescription: { type: string }
        plateNumber: { type: string }
    Ride:
      type: object
      required:
        - id
        - bookingId
        - driverId
        - type
        - purpose
        - state
        - pickupLat
        - pickupLng
        - pickupText
        - dropLat
        - dropLng
        - dropText
        - fare
        - driverLat
        - driverLng
        - allowedActions
        - createdAt
        - updatedAt
      properties:
        id: { type: string, format: uuid }
        bookingId: { type: string, format: uuid }
        driverId: { type: string, format: uuid, nullable: true }
        driver: { $ref: '#/components/schemas/RideDriver' }
        type: { $ref: '#/components/schemas/VehicleType' }
        purpose: { $ref: '#/components/schemas/RidePurpose' }
        state: { $ref: '#/components/schemas/RideState' }
        pickupLat: { $ref: '#/components/schemas/Latitude' }
        pickupLng: { $ref: '#/components/schemas/Longitude' }
        pickupText: { type: string }
        dropLat: { allOf: [ { $ref: '#/components/schemas/Latitude' } ], nullable: true }
        dropLng: { allOf: [ { $ref: '#/components/schemas/Longitude' } ], nullable: true }
        dropText: { type: string }
        distanceKm: { type: number, format: double }
        fare:
          allOf:
            - { $ref: '#/components/schemas/Money' }
          nullable: true
          description: Null until delivered for an ambulance without a destination pin.
        amountDue:
          allOf:
            - { $ref: '#/components/schemas/Money' }
          description: What the client pays the driver; for a delivery, the order's total.
        driverLat: { allOf: [ { $ref: '#/components/schemas/Latitude' } ], nullable: true }
        driverLng: { allOf: [ { $ref: '#/components/schemas/Longitude' } ], nullable: true }
        driverPositionAt: { type: string, format: date-time }
        driverDistanceKm:
          type: number
          format: double
          description: To the pickup, and to the drop-off after picked_up.
        scheduledAt: { type: string, format: date-time }
        searchStartsAt:
          type: string
          format: date-time
          description: Only until the search of a scheduled ride starts.
        failure: { $ref: '#/components/schemas/RideFailure' }
        providerName: { type: string, description: Whom to call when the ride fails. }
        providerPhone: { type: string }
        allowedActions: { type: array, items: { $ref: '#/components/schemas/RideAction' } }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    RideInput:
      type: object
      description: A passenger ride between place and the booking's provider.
      required: [ purpose, place ]
      properties:
        purpose:
          allOf:
            - { $ref: '#/components/schemas/RidePurpose' }
          description: outbound or return.
        place: { $ref: '#/components/schemas/Place' }
        scheduledAt:
          type: string
          format: date-time
          description: Pickup time; now when omitted.
    RideEstimate:
      type: object
      required: [ distanceKm, fare ]
      properties:
        distanceKm: { type: number, format: double }
        fare: { $ref: '#/components/schemas/Money' }
    RideStateChange:
      type: object
      description: assigned accepts an offer. searching is a driver's withdrawal, or a client's request for another driver.
      required: [ state ]
      properties:
        state: { $ref: '#/components/schemas/RideState' }
        reason: { type: string, maxLength: 500 }
    NearbyAmbulance:
      type: object
      required: [ providerId, name, distanceKm ]
      properties:
        providerId: { type: string, format: uuid }
        name: { type: string }
        distanceKm: { type: number, format: double }
    NearbyHospital:
      type: object
      required: [ name, lat, lng, distanceKm ]
      properties:
        name: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        distanceKm: { type: number, format: double }
    AmbulanceAvailability:
      type: object
      required: [ items, hospitals ]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/NearbyAmbulance' }
          description: Operators with a free ambulance within 20 km, closest first.
        hospitals:
          type: array
          items: { $ref: '#/components/schemas/NearbyHospital' }
          description: Destinations, closest first.
    DriverInput:
      type: object
      description: A change of type, licenseNo or licensePhotoUrl needs approval again.
      required:
        - type
        - licenseNo
        - licensePhotoUrl
        - vehicleDescription
        - plateNumber
        - city
        - lat
        - lng
      properties:
        type: { $ref: '#/components/schemas/VehicleType' }
        licenseNo: { type: string, minLength: 1, maxLength: 60 }
        licensePhotoUrl: { type: string, minLength: 1, maxLength: 200 }
        vehicleDescription: { type: string, minLength: 1, maxLength: 100 }
        plateNumber: { type: string, minLength: 1, maxLength: 30 }
        city: { type: string, minLength: 1, maxLength: 100 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    FleetLink:
      type: object
      required: [ providerId, providerName, status ]
      properties:
        providerId: { type: string, format: uuid }
        providerName: { type: string }
        status: { $ref: '#/components/schemas/FleetLinkStatus' }
        isProviderUnverified:
          type: boolean
          description: True while the provider is not verified; its ambulances then get no offers.
    FleetLinkRequest:
      type: object
      required: [ providerId ]
      properties: { providerId: { type: string, format: uuid } }
    Driver:
      type: object
      description: A driver as the driver and admins see them.
      required:
        - id
        - userId
        - fullName
        - phone
        - type
        - licenseNo
        - licensePhotoUrl
        - vehicleDescription
        - plateNumber
        - city
        - lat
        - lng
        - status
        - submittedAt
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        fullName: { type: string }
        phone: { type: string }
        type: { $ref: '#/components/schemas/VehicleType' }
        licenseNo: { type: string }
        licensePhotoUrl: { type: string }
        vehicleDescription: { type: string }
        plateNumber: { type: string }
        city: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        status: { $ref: '#/components/schemas/VerificationStatus' }
        statusReason: { type: string }
        fleetLink: { $ref: '#/components/schemas/FleetLink' }
        submittedAt: { type: string, format: date-time }
    PresenceInput:
      type: object
      description: lat and lng are required when isOnline is true.
      required: [ isOnline ]
      properties:
        isOnline: { type: boolean }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        isPositionOnly:
          type: boolean
          description: True leaves the switch as it is, so that a delayed position cannot turn it on again.
    Presence:
      type: object
      required: [ isOnline, serverTime ]
      properties:
        isOnline: { type: boolean, description: The driver's switch. }
        onlineUntil:
          type: string
          format: date-time
          description: When the last position becomes too old for offers.
        serverTime: { type: string, format: date-time }
    JobOffer:
      type: object
      description: Holds no name, phone, address or item.
      required: [ rideId, purpose, pickupArea, dropArea, pickupDistanceKm, expiresAt ]
      properties:
        rideId: { type: string, format: uuid }
        purpose: { $ref: '#/components/schemas/RidePurpose' }
        pickupArea: { type: string }
        dropArea: { type: string }
        pickupDistanceKm: { type: number, format: double }
        distanceKm: { type: number, format: double }
        fare: { $ref: '#/components/schemas/Money' }
        amountToCollect: { $ref: '#/components/schemas/Money' }
        expiresAt: { type: string, format: date-time }
    JobOfferPage:
      type: object
      required: [ items, nextCursor, serverTime ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/JobOffer' } }
        nextCursor: { type: string, nullable: true }
        serverTime:
          type: string
          format: date-time
          description: Countdowns use expiresAt - serverTime, because a phone's clock may be wrong.
    Job:
      type: object
      description: A ride as its driver sees it. pickup, drop, contacts and patientCondition are present only during the job.
      required:
        - rideId
        - reference
        - purpose
        - state
        - pickupArea
        - dropArea
        - nextStates
        - updatedAt
      properties:
        rideId: { type: string, format: uuid }
        reference: { type: string }
        purpose: { $ref: '#/components/schemas/RidePurpose' }
        state: { $ref: '#/components/schemas/RideState' }
        pickupArea: { type: string }
        dropArea: { type: string }
        pickup: { $ref: '#/components/schemas/Place' }
        drop: { $ref: '#/components/schemas/Destination' }
        isDropApproximate: { type: boolean }
        contact:
          allOf:
            - { $ref: '#/components/schemas/Contact' }
          description: The client.
        pickupContact:
          allOf:
            - { $ref: '#/components/schemas/Contact' }
          description: The seller of a delivery.
        patientCondition: { type: string }
        distanceKm: { type: number, format: double }
        fare: { $ref: '#/components/schemas/Money' }
        amountToCollect: { $ref: '#/components/schemas/Money' }
        nextStates: { type: array, items: { $ref: '#/components/schemas/RideState' } }
        updatedAt: { type: string, format: date-time }
    JobPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Job' } }
        nextCursor: { type: string, nullable: true }
    JobTab: { type: string, enum: [ active, past ] }
    FleetJob:
      type: object
      required: [ rideId, purpose, state, pickupArea, dropArea ]
      properties:
        rideId: { type: string, format: uuid }
        bookingId:
          type: string
          format: uuid
          description: Only when the operator is the booking's provider.
        purpose: { $ref: '#/components/schemas/RidePurpose' }
        state: { $ref: '#/components/schemas/RideState' }
        pickupArea: { type: string }
        dropArea: { type: string }
    FleetDriver:
      type: object
      required:
        - id
        - fullName
        - phone
        - type
        - vehicleDescription
        - plateNumber
        - linkStatus
        - isOnline
      properties:
        id: { type: string, format: uuid }
        fullName: { type: string }
        phone: { type: string }
        type: { $ref: '#/components/schemas/VehicleType' }
        vehicleDescription: { type: string }
        plateNumber: { type: string }
        linkStatus: { $ref: '#/components/schemas/FleetLinkStatus' }
        isOnline: { type: boolean }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        positionAt: { type: string, format: date-time }
        job: { $ref: '#/components/schemas/FleetJob' }
    FleetCounts:
      type: object
      description: The confirmed drivers of the whole fleet. Each is in one count.
      required: [ onJob, online, offline ]
      properties:
        onJob: { type: integer }
        online: { type: integer }
        offline: { type: integer }
    FleetDriverPage:
      type: object
      required: [ items, nextCursor, counts ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FleetDriver' } }
        nextCursor: { type: string, nullable: true }
        counts: { $ref: '#/components/schemas/FleetCounts' }
    UploadPurpose:
      type: string
      enum: [ license, prescription, attachment, profile ]
    UploadForm:
      type: object
      required: [ file, purpose ]
      properties:
        file: { type: string, format: binary }
        purpose: { $ref: '#/components/schemas/UploadPurpose' }
    Upload:
      type: object
      required: [ id, url, contentType, fileName, sizeBytes ]
      properties:
        id: { type: string, format: uuid }
        url:
          type: string
          description: Path of the authorized download, /uploads/{id}.
        contentType: { type: string }
        fileName: { type: string }
        sizeBytes: { type: integer }
    MessageInput:
      type: object
      description: Needs text or an attachment.
      properties:
        text: { type: string, maxLength: 2000 }
        attachmentUrls:
          type: array
          items: { type: string, minLength: 1, maxLength: 200 }
          maxItems: 5
    Message:
      type: object
      required: [ id, bookingId, sender, text, attachments, createdAt ]
      properties:
        id: { type: string, format: uuid }
        bookingId: { type: string, format: uuid }
        sender: { $ref: '#/components/schemas/Party' }
        text: { type: string }
        attachments: { type: array, items: { $ref: '#/components/schemas/Upload' } }
        createdAt: { type: string, format: date-time }
        readAt: { type: string, format: date-time }
    MessagePage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: string, nullable: true }
    NotificationType:
      type: string
      enum:
        - booking_requested
        - booking_confirmed
        - booking_accepted
        - booking_rejected
        - booking_started
        - booking_completed
        - booking_cancelled
        - booking_expired
        - booking_no_show
        - booking_rescheduled
        - earlier_slot
        - quote_sent
        - quote_confirmed
        - message_received
        - ride_assigned
        - ride_arrived
        - ride_failed
        - job_cancelled
        - application_submitted
        - application_approved
        - application_rejected
        - report_submitted
        - fleet_requested
        - fleet_confirmed
        - fleet_removed
    Notification:
      type: object
      description: An inbox entry. booking_confirmed tells a provider of an instantly confirmed booking.
      required: [ id, type, createdAt ]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/NotificationType' }
        bookingId: { type: string, format: uuid }
        bookingReference: { type: string }
        bookingKind: { $ref: '#/components/schemas/BookingKind' }
        subjectName:
          type: string
          description: The other party of the booking or fleet link, or the applicant.
        slotStart:
          type: string
          format: date-time
          description: The appointment's slot or, for earlier_slot, the freed one.
        createdAt: { type: string, format: date-time }
        readAt: { type: string, format: date-time }
    NotificationPage:
      type: object
      required: [ items, nextCursor, unreadCount ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string, nullable: true }
        unreadCount: { type: integer }
    NotificationSelection:
      type: object
      description: Selects every entry when empty.
      properties:
        notificationId: { type: string, format: uuid }
        bookingId:
          type: string
          format: uuid
          description: The entries that the booking's detail shows, which are all but earlier_slot.
    RecordType: { type: string, enum: [ visit, prescription, result ] }
    PatientRecord:
      type: object
      required:
        - id
        - type
        - bookingId
        - providerName
        - category
        - title
        - attachments
        - occurredAt
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/RecordType' }
        bookingId: { type: string, format: uuid }
        providerName: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        title: { type: string }
        attachments: { type: array, items: { $ref: '#/components/schemas/Upload' } }
        occurredAt: { type: string, format: date-time }
    PatientRecordPage:
      type: object
      required: [ items, nextCursor ]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PatientRecord' } }
        nextCursor: { type: string, nullable: true }
