openapi: 3.0.3
info:
  title: Gaugewalk API
  version: 0.1.0
paths:
  /alarm-events:
    get:
      operationId: alarm_events_list
      parameters:
      - in: query
        name: alarm_id
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: device_id
        schema:
          type: string
          format: uuid
      - in: query
        name: end_time
        schema:
          type: string
          format: date-time
      - in: query
        name: max_priority
        schema:
          type: integer
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: q
        schema:
          type: string
        description: Part of an alarm, tag or device name, or of a note.
      - in: query
        name: start_time
        schema:
          type: string
          format: date-time
      - in: query
        name: state
        schema:
          type: string
          enum:
          - acknowledged
          - active
          - cleared
          - open
          - unacknowledged
        description: |+
          `active` includes acknowledged events. `open` adds those that cleared unacknowledged. Only `cleared` includes shelved events.

      - in: query
        name: tag_id
        schema:
          type: string
          format: uuid
      tags:
      - alarm-events
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAlarmEventList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /alarm-events/{id}:
    get:
      operationId: alarm_events_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - alarm-events
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlarmEvent'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /alarm-events/{id}/acknowledge:
    post:
      operationId: alarm_events_acknowledge_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - alarm-events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AcknowledgementRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlarmEvent'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /alarm-events/acknowledge:
    post:
      operationId: alarm_events_acknowledge_many
      description: Acknowledge all of `event_ids`, or none if one is unknown.
      tags:
      - alarm-events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BulkAcknowledgementRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AcknowledgedEvents'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /alarm-events/export:
    get:
      operationId: alarm_events_export_retrieve
      parameters:
      - in: query
        name: alarm_id
        schema:
          type: string
          format: uuid
      - in: query
        name: device_id
        schema:
          type: string
          format: uuid
      - in: query
        name: end_time
        schema:
          type: string
          format: date-time
      - in: query
        name: max_priority
        schema:
          type: integer
      - in: query
        name: q
        schema:
          type: string
        description: Part of an alarm, tag or device name, or of a note.
      - in: query
        name: start_time
        schema:
          type: string
          format: date-time
      - in: query
        name: state
        schema:
          type: string
          enum:
          - acknowledged
          - active
          - cleared
          - open
          - unacknowledged
        description: |+
          `active` includes acknowledged events. `open` adds those that cleared unacknowledged. Only `cleared` includes shelved events.

      - in: query
        name: tag_id
        schema:
          type: string
          format: uuid
      tags:
      - alarm-events
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /alarms:
    get:
      operationId: alarms_list
      description: A `CrudViewSet` that records each create, update and delete.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: device_id
        schema:
          type: string
          format: uuid
      - in: query
        name: is_shelved
        schema:
          type: boolean
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: q
        schema:
          type: string
      - in: query
        name: tag_id
        schema:
          type: string
          format: uuid
      tags:
      - alarms
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAlarmList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: alarms_create
      description: A `CrudViewSet` that records each create, update and delete.
      tags:
      - alarms
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AlarmRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Alarm'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /alarms/{id}:
    get:
      operationId: alarms_retrieve
      description: A `CrudViewSet` that records each create, update and delete.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - alarms
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Alarm'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: alarms_partial_update
      description: A `CrudViewSet` that records each create, update and delete.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - alarms
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAlarmRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Alarm'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: alarms_destroy
      description: A `CrudViewSet` that records each create, update and delete.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - alarms
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /alarms/{id}/shelve:
    post:
      operationId: alarms_shelve_create
      description: A `CrudViewSet` that records each create, update and delete.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - alarms
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShelvingRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Alarm'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /alarms/{id}/unshelve:
    post:
      operationId: alarms_unshelve_create
      description: A `CrudViewSet` that records each create, update and delete.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - alarms
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Alarm'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /alarms/replay:
    get:
      operationId: alarms_replay_retrieve
      description: Evaluate a rule against the last 7 days of a tag. Nothing is stored.
      parameters:
      - in: query
        name: condition
        schema:
          enum:
          - gt
          - lt
          - eq
          - bad_quality
          type: string
          x-spec-enum-id: 7729b1685ee626b0
          minLength: 1
        required: true
      - in: query
        name: deadband
        schema:
          type: number
          format: double
          minimum: 0
          default: 0.0
      - in: query
        name: on_delay_seconds
        schema:
          type: integer
          maximum: 86400
          minimum: 0
          default: 0
      - in: query
        name: tag_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: threshold
        schema:
          type: number
          format: double
          default: 0.0
      tags:
      - alarms
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Replay'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /audit-entries:
    get:
      operationId: audit_entries_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: target_id
        schema:
          type: string
          format: uuid
      - in: query
        name: target_type
        schema:
          type: array
          items:
            type: string
        description: Multiple values may be separated by commas.
        explode: false
        style: form
      tags:
      - audit-entries
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAuditEntryList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/join:
    post:
      operationId: auth_join_create
      description: A view that needs no session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JoinRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionTokens'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/login:
    post:
      operationId: auth_login_create
      description: A view that needs no session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionTokens'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/logout:
    post:
      operationId: auth_logout_create
      tags:
      - auth
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/password-reset:
    post:
      operationId: auth_password_reset_create
      description: A view that needs no session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/password-reset/confirm:
    post:
      operationId: auth_password_reset_confirm_create
      description: A view that needs no session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionTokens'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/refresh:
    post:
      operationId: auth_refresh_create
      description: The old refresh token stays valid until it expires, so a lost response
        signs nobody out.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionTokens'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/register:
    get:
      operationId: auth_register_retrieve
      description: A view that needs no session.
      tags:
      - auth
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RegistrationStatus'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: auth_register_create
      description: A view that needs no session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegistrationRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionTokens'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /conversations:
    get:
      operationId: conversations_list
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - conversations
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedConversationList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: conversations_create
      description: Returns the existing conversation with a person, a group or the
        organization, if any.
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewConversationRequest'
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conversation'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /conversations/{id}:
    get:
      operationId: conversations_retrieve
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conversation'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: conversations_partial_update
      description: Rename a custom conversation or replace its members.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedConversationUpdateRequest'
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /conversations/{id}/leave:
    post:
      operationId: conversations_leave_create
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /conversations/{id}/members:
    get:
      operationId: conversations_members_list
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - conversations
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMemberList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /conversations/{id}/messages:
    get:
      operationId: conversations_messages_list
      description: Newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - conversations
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMessageList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: conversations_messages_create
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewMessageRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /conversations/{id}/mute:
    post:
      operationId: conversations_mute_create
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MuteRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /conversations/{id}/read:
    post:
      operationId: conversations_read_create
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadMarkerRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /datasources:
    get:
      operationId: datasources_list
      description: A `CrudViewSet` that records each create, update and delete.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - datasources
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDataSourceList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: datasources_create
      description: A `CrudViewSet` that records each create, update and delete.
      tags:
      - datasources
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DataSourceRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DataSource'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /datasources/{id}:
    get:
      operationId: datasources_retrieve
      description: A `CrudViewSet` that records each create, update and delete.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - datasources
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DataSource'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: datasources_partial_update
      description: A `CrudViewSet` that records each create, update and delete.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - datasources
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDataSourceRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DataSource'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: datasources_destroy
      description: A `CrudViewSet` that records each create, update and delete.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - datasources
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /datasources/{id}/browse:
    get:
      operationId: datasources_browse_retrieve
      description: A `CrudViewSet` that records each create, update and delete.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
          maxLength: 1000
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: node_id
        schema:
          type: string
          minLength: 1
          maxLength: 1000
      - in: query
        name: page_size
        schema:
          type: integer
          maximum: 500
          minimum: 1
          default: 100
      tags:
      - datasources
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BrowsePage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /datasources/{id}/tags:
    post:
      operationId: datasources_tags_create
      description: A `CrudViewSet` that records each create, update and delete.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - datasources
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TagImportRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportedTags'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /datasources/{id}/test:
    post:
      operationId: datasources_test_create
      description: A `CrudViewSet` that records each create, update and delete.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - datasources
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DataSource'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /datasources/client-certificate:
    get:
      operationId: datasources_client_certificate_retrieve
      description: The certificate that OPC UA servers must trust.
      tags:
      - datasources
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Certificate'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /datasources/client-certificate/download:
    get:
      operationId: datasources_client_certificate_download_retrieve
      description: A `CrudViewSet` that records each create, update and delete.
      tags:
      - datasources
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/pkix-cert:
              schema:
                type: string
                format: binary
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /device-notes:
    post:
      operationId: device_notes_create
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      tags:
      - device-notes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceNoteRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeviceNote'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /devices:
    get:
      operationId: devices_list
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: q
        schema:
          type: string
      - in: query
        name: site_id
        schema:
          type: string
          format: uuid
      tags:
      - devices
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDeviceList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: devices_create
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Device'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /devices/{id}:
    get:
      operationId: devices_retrieve
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Device'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: devices_partial_update
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDeviceRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Device'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: devices_destroy
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /devices/{id}/timeline:
    get:
      operationId: devices_timeline_retrieve
      description: Base of every resource. An `@action` overrides `writer_roles` by
        keyword argument.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: page_size
        schema:
          type: integer
          maximum: 500
          minimum: 1
          default: 30
      tags:
      - devices
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimelinePage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /devices/export:
    get:
      operationId: devices_export_retrieve
      description: Base of every resource. An `@action` overrides `writer_roles` by
        keyword argument.
      tags:
      - devices
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /devices/import:
    post:
      operationId: devices_import_create
      description: Base of every resource. An `@action` overrides `writer_roles` by
        keyword argument.
      tags:
      - devices
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/CsvUploadRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CsvImportReport'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /email-deliveries:
    get:
      operationId: email_deliveries_list
      description: The log of CSV e-mails. Creating an entry sends a work order's
        records to the current addresses.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: state
        schema:
          type: string
          x-spec-enum-id: 5bbd878ebde59ad9
          enum:
          - failed
          - pending
          - sent
      - in: query
        name: work_order_id
        schema:
          type: string
          format: uuid
      tags:
      - email-deliveries
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedEmailDeliveryList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: email_deliveries_create
      description: The log of CSV e-mails. Creating an entry sends a work order's
        records to the current addresses.
      tags:
      - email-deliveries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailDeliveryRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmailDelivery'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /email-deliveries/{id}:
    get:
      operationId: email_deliveries_retrieve
      description: The log of CSV e-mails. Creating an entry sends a work order's
        records to the current addresses.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - email-deliveries
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmailDelivery'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /groups:
    get:
      operationId: groups_list
      description: A `CrudViewSet` that records each create, update and delete.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - groups
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedGroupList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: groups_create
      description: A `CrudViewSet` that records each create, update and delete.
      tags:
      - groups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GroupRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Group'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /groups/{id}:
    get:
      operationId: groups_retrieve
      description: A `CrudViewSet` that records each create, update and delete.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Group'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: groups_partial_update
      description: A `CrudViewSet` that records each create, update and delete.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedGroupRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Group'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: groups_destroy
      description: A `CrudViewSet` that records each create, update and delete.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /handover:
    get:
      operationId: handover_retrieve
      parameters:
      - in: query
        name: since
        schema:
          type: string
          format: date-time
        required: true
      tags:
      - handover
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Handover'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /health:
    get:
      operationId: health_retrieve
      description: A view that needs no session.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /health/processes:
    get:
      operationId: health_processes_retrieve
      description: Answers 503 unless a collector, and a worker driven by beat, have
        reported within 30 s.
      tags:
      - health
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /history-storage:
    get:
      operationId: history_storage_retrieve
      tags:
      - history-storage
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StorageUsage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: history_storage_partial_update
      tags:
      - history-storage
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedRetentionRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StorageUsage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /home:
    get:
      operationId: home_retrieve
      tags:
      - home
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Home'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /hubs:
    get:
      operationId: hubs_list
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - hubs
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedHubSummaryList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: hubs_create
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      tags:
      - hubs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewHubRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Hub'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /hubs/{id}:
    get:
      operationId: hubs_retrieve
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - hubs
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Hub'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: hubs_partial_update
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - hubs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedHubChangeRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Hub'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: hubs_destroy
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - hubs
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /hubs/order:
    post:
      operationId: hubs_order_create
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      tags:
      - hubs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HubOrderRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /invites:
    get:
      operationId: invites_list
      description: Invites that are neither used nor expired. Deleting one revokes
        it.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - invites
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedInviteList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: invites_create
      description: Invites that are neither used nor expired. Deleting one revokes
        it.
      tags:
      - invites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /invites/{id}:
    delete:
      operationId: invites_destroy
      description: Invites that are neither used nor expired. Deleting one revokes
        it.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invites
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /invoices:
    get:
      operationId: invoices_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: q
        schema:
          type: string
        description: Part of the number or of bill_to.
      - in: query
        name: work_order_id
        schema:
          type: string
          format: uuid
      tags:
      - invoices
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedInvoiceSummaryList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /invoices/{id}:
    get:
      operationId: invoices_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invoices
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invoice'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /markers:
    get:
      operationId: markers_list
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: site_id
        schema:
          type: string
          format: uuid
      tags:
      - markers
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMarkerList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: markers_create
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      tags:
      - markers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkerRequest'
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Marker'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /markers/{id}:
    get:
      operationId: markers_retrieve
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - markers
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Marker'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: markers_partial_update
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - markers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMarkerRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Marker'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: markers_destroy
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - markers
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /markers/sheets:
    post:
      operationId: markers_sheets_create
      description: Generate a PDF with one page for each marker, at true size.
      tags:
      - markers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkerSheetsRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Media'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /me:
    get:
      operationId: me_retrieve
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: me_partial_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCurrentUserRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /me/deletion:
    post:
      operationId: me_deletion_create
      description: Delete the account. Work records and messages stay, under the user's
        name.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /me/password:
    post:
      operationId: me_password_create
      description: Change the password and end every other session.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /me/photo:
    post:
      operationId: me_photo_create
      description: Set the user's photo, or remove it with a null `media_id`.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OwnPhotoRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /media:
    post:
      operationId: media_create
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Media'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /media/{id}/content:
    get:
      operationId: media_content_retrieve
      description: Authorized by the URL's token, because image views and video players
        send no session header.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: token
        schema:
          type: string
        required: true
      tags:
      - media
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /media/{id}/thumbnail:
    get:
      operationId: media_thumbnail_retrieve
      description: Authorized by the URL's token, because image views and video players
        send no session header.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: token
        schema:
          type: string
        required: true
      tags:
      - media
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /media/{id}:
    get:
      operationId: media_retrieve
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Media'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /notifications:
    get:
      operationId: notifications_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: unread
        schema:
          type: boolean
      - in: query
        name: unreceived
        schema:
          type: boolean
      tags:
      - notifications
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /notifications/{id}:
    get:
      operationId: notifications_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notifications
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notification'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /notifications/{id}/read:
    post:
      operationId: notifications_read_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notifications
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /notifications/{id}/receipt:
    post:
      operationId: notifications_receipt_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notifications
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /notifications/read:
    post:
      operationId: notifications_read_all
      tags:
      - notifications
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /organization:
    get:
      operationId: organization_retrieve
      tags:
      - organization
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrganizationSettings'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: organization_partial_update
      tags:
      - organization
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedOrganizationSettingsRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrganizationSettings'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /position:
    delete:
      operationId: position_destroy
      description: Take the user off the map at once.
      tags:
      - position
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /procedures:
    get:
      operationId: procedures_list
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: is_training
        schema:
          type: boolean
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: q
        schema:
          type: string
      tags:
      - procedures
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedProcedureSummaryList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: procedures_create
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      tags:
      - procedures
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProcedureRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Procedure'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /procedures/{id}:
    get:
      operationId: procedures_retrieve
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - procedures
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Procedure'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: procedures_destroy
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - procedures
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /procedures/{id}/versions:
    post:
      operationId: procedures_versions_create
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - procedures
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProcedureRevisionRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Procedure'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /profile-photos:
    get:
      operationId: profile_photos_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - profile-photos
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedProfilePhotoList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /push-registration:
    post:
      operationId: push_registration_create
      tags:
      - push-registration
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushRegistrationRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /reports:
    get:
      operationId: reports_retrieve
      parameters:
      - in: query
        name: day_count
        schema:
          type: integer
          maximum: 366
          minimum: 1
          default: 30
      tags:
      - reports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /reports/export:
    get:
      operationId: reports_export_retrieve
      parameters:
      - in: query
        name: day_count
        schema:
          type: integer
          maximum: 366
          minimum: 1
          default: 30
      - in: query
        name: table
        schema:
          enum:
          - days
          - alarms
          - overdue
          type: string
          x-spec-enum-id: 853bc4f5b2cb35c3
          default: days
          minLength: 1
      tags:
      - reports
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /search:
    get:
      operationId: search_retrieve
      parameters:
      - in: query
        name: q
        schema:
          type: string
          default: ''
          maxLength: 200
      tags:
      - search
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchResponse'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /sites:
    get:
      operationId: sites_list
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - sites
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSiteList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: sites_create
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SiteRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /sites/{id}:
    get:
      operationId: sites_retrieve
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: sites_partial_update
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSiteRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: sites_destroy
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /sites/{id}/grid:
    get:
      operationId: sites_grid_retrieve
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WalkableGrid'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /sites/{id}/map:
    get:
      operationId: sites_map_retrieve
      description: Base of every resource. An `@action` overrides `writer_roles` by
        keyword argument.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SiteMap'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /sites/{id}/scans:
    post:
      operationId: sites_scans_create
      description: Extend the site with a scan whose x and y are already site coordinates.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ScanRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /staffing-gaps:
    get:
      operationId: staffing_gaps_retrieve
      parameters:
      - in: query
        name: user_id
        schema:
          type: string
          format: uuid
        description: List only this user's work and alarms, as they stand without
          the user.
      tags:
      - staffing-gaps
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffingGaps'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /tags:
    get:
      operationId: tags_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: device_id
        schema:
          type: string
          format: uuid
      - in: query
        name: is_unreadable
        schema:
          type: boolean
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: q
        schema:
          type: string
      - in: query
        name: source_id
        schema:
          type: string
          format: uuid
      tags:
      - tags
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTagList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /tags/{id}:
    get:
      operationId: tags_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tags
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tag'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: tags_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tags
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTagRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tag'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: tags_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tags
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /tags/{id}/default-scale:
    get:
      operationId: tags_default_scale_retrieve
      description: Suggest a widget's scale from the tag's last seven days and its
        alarms.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tags
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Scale'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /tags/{id}/export:
    get:
      operationId: tags_export_retrieve
      description: Base of every resource. An `@action` overrides `writer_roles` by
        keyword argument.
      parameters:
      - in: query
        name: end_time
        schema:
          type: string
          format: date-time
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: start_time
        schema:
          type: string
          format: date-time
        required: true
      tags:
      - tags
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /tags/{id}/history:
    get:
      operationId: tags_history_retrieve
      description: Base of every resource. An `@action` overrides `writer_roles` by
        keyword argument.
      parameters:
      - in: query
        name: bucket_count
        schema:
          type: integer
          maximum: 2000
          minimum: 1
          default: 200
      - in: query
        name: end_time
        schema:
          type: string
          format: date-time
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: start_time
        schema:
          type: string
          format: date-time
        required: true
      tags:
      - tags
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/History'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /tags/{id}/samples:
    get:
      operationId: tags_samples_retrieve
      description: List the samples newest first. The last one is the value that held
        at `start_time`.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      - in: query
        name: end_time
        schema:
          type: string
          format: date-time
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: page_size
        schema:
          type: integer
      - in: query
        name: start_time
        schema:
          type: string
          format: date-time
        required: true
      tags:
      - tags
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SamplePage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /tags/export:
    get:
      operationId: tags_export_list
      description: Base of every resource. An `@action` overrides `writer_roles` by
        keyword argument.
      parameters:
      - in: query
        name: source_id
        schema:
          type: string
          format: uuid
      tags:
      - tags
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /tags/import:
    post:
      operationId: tags_import_create
      description: Base of every resource. An `@action` overrides `writer_roles` by
        keyword argument.
      tags:
      - tags
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/TagCsvUploadRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CsvImportReport'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /time-zones:
    get:
      operationId: time_zones_retrieve
      description: The values that `time_zone` accepts. A phone's JavaScript engine
        cannot list them.
      tags:
      - time-zones
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeZones'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /training-runs:
    post:
      operationId: training_runs_create
      description: Starts a training procedure as a work order of the requesting user.
      tags:
      - training-runs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TrainingRunRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TrainingRun'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /users:
    get:
      operationId: users_list
      parameters:
      - in: query
        name: active
        schema:
          type: boolean
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: q
        schema:
          type: string
      tags:
      - users
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedUserList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /users/{id}:
    get:
      operationId: users_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: users_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUserRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /widgets:
    get:
      operationId: widgets_list
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: device_id
        schema:
          type: string
          format: uuid
        description: The anchored widgets that show this device or stand beside it.
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: site_id
        schema:
          type: string
          format: uuid
        description: The widgets anchored on this site.
      tags:
      - widgets
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedWidgetList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: widgets_create
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      tags:
      - widgets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WidgetRequest'
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Widget'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /widgets/{id}:
    get:
      operationId: widgets_retrieve
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - widgets
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Widget'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: widgets_partial_update
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - widgets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedWidgetRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Widget'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: widgets_destroy
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - widgets
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /work-order-triggers:
    get:
      operationId: work_order_triggers_list
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - work-order-triggers
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedWorkOrderTriggerList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: work_order_triggers_create
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      tags:
      - work-order-triggers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WorkOrderTriggerRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrderTrigger'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /work-order-triggers/{id}:
    get:
      operationId: work_order_triggers_retrieve
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - work-order-triggers
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrderTrigger'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: work_order_triggers_partial_update
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - work-order-triggers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedWorkOrderTriggerRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrderTrigger'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: work_order_triggers_destroy
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - work-order-triggers
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /work-orders:
    get:
      operationId: work_orders_list
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: query
        name: alarm_event_id
        schema:
          type: string
          format: uuid
      - in: query
        name: alarm_id
        schema:
          type: string
          format: uuid
      - in: query
        name: assignee_id
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: device_id
        schema:
          type: string
          format: uuid
      - in: query
        name: is_training_run
        schema:
          type: boolean
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: priority
        schema:
          type: integer
      - in: query
        name: procedure_id
        schema:
          type: string
          format: uuid
      - in: query
        name: q
        schema:
          type: string
        description: A number, or part of a title or device name.
      - in: query
        name: state
        schema:
          type: string
          x-spec-enum-id: b32a59c9a09c9373
          enum:
          - assigned
          - cancelled
          - completed
          - draft
          - in_progress
          - open
        description: |+
          `open` is `assigned` or `in_progress`.

      tags:
      - work-orders
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedWorkOrderSummaryList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: work_orders_create
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      tags:
      - work-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WorkOrderRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrder'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /work-orders/{id}:
    get:
      operationId: work_orders_retrieve
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - work-orders
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrder'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: work_orders_partial_update
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - work-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedWorkOrderRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrder'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /work-orders/{id}/assign:
    post:
      operationId: work_orders_assign_create
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - work-orders
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrder'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /work-orders/{id}/cancel:
    post:
      operationId: work_orders_cancel_create
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - work-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WorkOrderCancellationRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrder'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /work-orders/{id}/complete:
    post:
      operationId: work_orders_complete_create
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - work-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WorkOrderCompletionRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrder'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /work-orders/{id}/correct-times:
    post:
      operationId: work_orders_correct_times_create
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - work-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TimeCorrectionRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrder'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /work-orders/{id}/csv:
    get:
      operationId: work_orders_csv_retrieve
      description: Base of every resource. An `@action` overrides `writer_roles` by
        keyword argument.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: table
        schema:
          enum:
          - step-results
          - tag-samples
          - alarm-log
          type: string
          x-spec-enum-id: 1f6098ec21a92765
          minLength: 1
        required: true
      tags:
      - work-orders
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /work-orders/{id}/follow-ups:
    post:
      operationId: work_orders_follow_ups_create
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - work-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FollowUpCreationRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrder'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /work-orders/{id}/invoice:
    post:
      operationId: work_orders_invoice_create
      description: Base of every resource. An `@action` overrides `writer_roles` by
        keyword argument.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - work-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvoiceDraftRequest'
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invoice'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /work-orders/{id}/invoice-preview:
    post:
      operationId: work_orders_invoice_preview_create
      description: Calculate without storing. `number` is the next one, which another
        invoice may take first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - work-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvoiceDraftRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvoicePreview'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /work-orders/{id}/results:
    get:
      operationId: work_orders_results_list
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - work-orders
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStepResultList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: work_orders_results_create
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - work-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StepResultRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StepResult'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StepResult'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /work-orders/{id}/start:
    post:
      operationId: work_orders_start_create
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - work-orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WorkOrderStartRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrder'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /work-orders/{id}/trends:
    get:
      operationId: work_orders_trends_retrieve
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - work-orders
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkTrends'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /zones:
    get:
      operationId: zones_list
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: page_size
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: site_id
        schema:
          type: string
          format: uuid
      tags:
      - zones
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedZoneList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: zones_create
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      tags:
      - zones
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ZoneRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Zone'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /zones/{id}:
    get:
      operationId: zones_retrieve
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - zones
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Zone'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: zones_partial_update
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - zones
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedZoneRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Zone'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: zones_destroy
      description: Creates a row in the user's organization. A replay of a client
        `id` answers 200 with the stored row.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - zones
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
components:
  schemas:
    AcknowledgedEvents:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        events:
          type: array
          items:
            $ref: '#/components/schemas/AlarmEvent'
      required:
      - events
    AcknowledgementRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        note:
          type: string
          default: ''
          maxLength: 1000
    ActivePeriod:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        start_time:
          type: string
          format: date-time
        end_time:
          type: string
          format: date-time
        trigger_count:
          type: integer
      required:
      - end_time
      - start_time
      - trigger_count
    Alarm:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 100
        tag_id:
          type: string
          format: uuid
        tag:
          allOf:
          - $ref: '#/components/schemas/TagSummary'
          readOnly: true
        condition:
          enum:
          - gt
          - lt
          - eq
          - bad_quality
          type: string
          x-spec-enum-id: 7729b1685ee626b0
        threshold:
          type: number
          format: double
        deadband:
          type: number
          format: double
          minimum: 0
        on_delay_seconds:
          type: integer
          maximum: 86400
          minimum: 0
        priority:
          type: integer
          maximum: 4
          minimum: 1
        recipient_ids:
          type: array
          items:
            type: string
            format: uuid
        group_ids:
          type: array
          items:
            type: string
            format: uuid
        enabled:
          type: boolean
        corrective_action:
          type: string
          maxLength: 2000
        escalation_group_id:
          type: string
          format: uuid
          nullable: true
        escalation_delay_minutes:
          type: integer
          maximum: 1440
          minimum: 1
        shelved_until:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        shelved_by_name:
          type: string
          readOnly: true
          nullable: true
        shelve_reason:
          type: string
          readOnly: true
      required:
      - condition
      - corrective_action
      - deadband
      - enabled
      - escalation_delay_minutes
      - escalation_group_id
      - group_ids
      - id
      - name
      - on_delay_seconds
      - priority
      - recipient_ids
      - shelve_reason
      - shelved_by_name
      - shelved_until
      - tag
      - tag_id
      - threshold
    AlarmEvent:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        alarm_id:
          type: string
          format: uuid
        alarm_name:
          type: string
        tag:
          $ref: '#/components/schemas/TagSummary'
        condition:
          enum:
          - gt
          - lt
          - eq
          - bad_quality
          type: string
          x-spec-enum-id: 7729b1685ee626b0
        threshold:
          type: number
          format: double
        deadband:
          type: number
          format: double
        priority:
          type: integer
          maximum: 32767
          minimum: 0
        state:
          enum:
          - active
          - acknowledged
          - cleared
          type: string
          x-spec-enum-id: 16a1d2c835b43e3f
        value:
          type: number
          format: double
          nullable: true
        triggered_at:
          type: string
          format: date-time
        ack_by:
          type: string
          format: uuid
          nullable: true
        ack_by_name:
          type: string
          nullable: true
        ack_at:
          type: string
          format: date-time
          nullable: true
        ack_note:
          type: string
          maxLength: 1000
        cleared_at:
          type: string
          format: date-time
          nullable: true
        clear_reason:
          enum:
          - recovered
          - condition_changed
          - disabled
          - archived
          - null
          type: string
          x-spec-enum-id: 1de80286f1efd8a7
          nullable: true
        escalated_at:
          type: string
          format: date-time
          nullable: true
        is_shelved:
          type: boolean
        corrective_action:
          type: string
      required:
      - ack_at
      - ack_by
      - ack_by_name
      - ack_note
      - alarm_id
      - alarm_name
      - clear_reason
      - cleared_at
      - condition
      - corrective_action
      - deadband
      - escalated_at
      - id
      - is_shelved
      - priority
      - state
      - tag
      - threshold
      - triggered_at
      - value
    AlarmRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 100
        tag_id:
          type: string
          format: uuid
        condition:
          enum:
          - gt
          - lt
          - eq
          - bad_quality
          type: string
          x-spec-enum-id: 7729b1685ee626b0
        threshold:
          type: number
          format: double
        deadband:
          type: number
          format: double
          minimum: 0
        on_delay_seconds:
          type: integer
          maximum: 86400
          minimum: 0
        priority:
          type: integer
          maximum: 4
          minimum: 1
        recipient_ids:
          type: array
          items:
            type: string
            format: uuid
        group_ids:
          type: array
          items:
            type: string
            format: uuid
        enabled:
          type: boolean
        corrective_action:
          type: string
          maxLength: 2000
        escalation_group_id:
          type: string
          format: uuid
          nullable: true
        escalation_delay_minutes:
          type: integer
          maximum: 1440
          minimum: 1
      required:
      - condition
      - name
      - priority
      - tag_id
    Anchor:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        site_id:
          type: string
          format: uuid
        x:
          type: number
          format: double
          maximum: 10000
          minimum: -10000
        y:
          type: number
          format: double
          maximum: 10000
          minimum: -10000
        z:
          type: number
          format: double
          maximum: 10000
          minimum: -10000
          default: 1.5
        yaw:
          type: number
          format: double
          default: 0.0
          description: 'The direction in which the front faces: radians counterclockwise
            from +x.'
        scale:
          type: number
          format: double
          maximum: 4
          minimum: 0.25
          default: 1.0
      required:
      - scale
      - site_id
      - x
      - y
      - yaw
      - z
    AnchorRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        site_id:
          type: string
          format: uuid
        x:
          type: number
          format: double
          maximum: 10000
          minimum: -10000
        y:
          type: number
          format: double
          maximum: 10000
          minimum: -10000
        z:
          type: number
          format: double
          maximum: 10000
          minimum: -10000
          default: 1.5
        yaw:
          type: number
          format: double
          default: 0.0
          description: 'The direction in which the front faces: radians counterclockwise
            from +x.'
        scale:
          type: number
          format: double
          maximum: 4
          minimum: 0.25
          default: 1.0
      required:
      - site_id
      - x
      - y
    Attachment:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - image
          - video
          - link
          - pdf
          - model
          type: string
          x-spec-enum-id: c095228f1e906136
        name:
          type: string
          maxLength: 255
        url:
          oneOf:
          - type: string
            pattern: (?i)^https?://[^\s/]+\S*$
            maxLength: 2000
          - type: string
            maxLength: 0
        media:
          allOf:
          - $ref: '#/components/schemas/Media'
          readOnly: true
          nullable: true
      required:
      - id
      - kind
      - media
      - name
      - url
    AttachmentRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        kind:
          enum:
          - image
          - video
          - link
          - pdf
          - model
          type: string
          x-spec-enum-id: c095228f1e906136
        name:
          type: string
          maxLength: 255
        url:
          oneOf:
          - type: string
            pattern: (?i)^https?://[^\s/]+\S*$
            maxLength: 2000
          - type: string
            maxLength: 0
        media_id:
          type: string
          format: uuid
          writeOnly: true
          nullable: true
      required:
      - kind
    AuditChange:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        field:
          type: string
        before:
          type: string
          nullable: true
        after:
          type: string
          nullable: true
        is_secret:
          type: boolean
          description: True for a credential, whose values are not recorded.
      required:
      - after
      - before
      - field
      - is_secret
    AuditEntry:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        created_at:
          type: string
          format: date-time
          readOnly: true
        actor:
          $ref: '#/components/schemas/UserSummary'
        action:
          enum:
          - created
          - updated
          - deleted
          - joined
          - deactivated
          - reactivated
          - password_changed
          - revoked
          - shelved
          - unshelved
          - tags_imported
          - certificate_trusted
          type: string
          x-spec-enum-id: 337b6660ce3a20d4
        target_type:
          type: string
          description: The model's name, such as `data_source`.
          maxLength: 40
        target_id:
          type: string
          format: uuid
        target_name:
          type: string
        changes:
          type: array
          items:
            $ref: '#/components/schemas/AuditChange'
      required:
      - action
      - actor
      - changes
      - created_at
      - id
      - target_id
      - target_name
      - target_type
    Bounds:
      type: object
      description: The rectangle that the floor image covers. The image's top-left
        corner is (min_x, max_y).
      properties:
        min_x:
          type: number
          format: double
        min_y:
          type: number
          format: double
        max_x:
          type: number
          format: double
        max_y:
          type: number
          format: double
      required:
      - max_x
      - max_y
      - min_x
      - min_y
    BoundsRequest:
      type: object
      description: The rectangle that the floor image covers. The image's top-left
        corner is (min_x, max_y).
      properties:
        min_x:
          type: number
          format: double
        min_y:
          type: number
          format: double
        max_x:
          type: number
          format: double
        max_y:
          type: number
          format: double
      required:
      - max_x
      - max_y
      - min_x
      - min_y
    BrowsePage:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/BrowsedNode'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    BrowsedNode:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        node_id:
          type: string
        name:
          type: string
        data_type:
          enum:
          - number
          - bool
          - string
          - null
          type: string
          x-spec-enum-id: e5f087a82166e63b
          nullable: true
        has_children:
          type: boolean
        unit:
          type: string
        value:
          oneOf:
          - type: number
          - type: boolean
          - type: string
          nullable: true
        unsupported_reason:
          type: string
          nullable: true
        tag_id:
          type: string
          format: uuid
          nullable: true
          description: The tag that reads this node, if one does.
      required:
      - data_type
      - has_children
      - name
      - node_id
      - tag_id
      - unit
      - unsupported_reason
      - value
    Bucket:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        ts:
          type: string
          format: date-time
        min:
          type: number
          format: double
        max:
          type: number
          format: double
        mean:
          type: number
          format: double
        sample_count:
          type: integer
        has_gap:
          type: boolean
          description: The value was unknown for part of the bucket.
      required:
      - has_gap
      - max
      - mean
      - min
      - sample_count
      - ts
    BulkAcknowledgementRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        note:
          type: string
          default: ''
          maxLength: 1000
        event_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
          minItems: 1
      required:
      - event_ids
    Certificate:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        subject:
          type: string
        fingerprint:
          type: string
          description: SHA-256, in lowercase hex.
        thumbprint:
          type: string
          description: SHA-1, which most PLC engineering tools display.
        expires_at:
          type: string
          format: date-time
      required:
      - expires_at
      - fingerprint
      - subject
      - thumbprint
    CertificateRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        subject:
          type: string
          minLength: 1
        fingerprint:
          type: string
          minLength: 1
          description: SHA-256, in lowercase hex.
        thumbprint:
          type: string
          minLength: 1
          description: SHA-1, which most PLC engineering tools display.
        expires_at:
          type: string
          format: date-time
      required:
      - expires_at
      - fingerprint
      - subject
      - thumbprint
    Conversation:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - direct
          - custom
          - group
          - organization
          type: string
          x-spec-enum-id: 509b97061d9afc5c
        title:
          type: string
          maxLength: 100
        group_id:
          type: string
          format: uuid
          nullable: true
        group_name:
          type: string
          nullable: true
        participants:
          type: array
          items:
            $ref: '#/components/schemas/Member'
          description: The members who were named one by one.
        last_message:
          allOf:
          - $ref: '#/components/schemas/MessagePreview'
          nullable: true
        last_activity_at:
          type: string
          format: date-time
        last_sequence:
          type: integer
          maximum: 2147483647
          minimum: 0
        read_sequence:
          type: integer
        unread_count:
          type: integer
        is_muted:
          type: boolean
      required:
      - group_id
      - group_name
      - id
      - is_muted
      - kind
      - last_activity_at
      - last_message
      - last_sequence
      - participants
      - read_sequence
      - title
      - unread_count
    CsvImportReport:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        created_count:
          type: integer
        updated_count:
          type: integer
        unchanged_count:
          type: integer
        error_count:
          type: integer
        ignored_columns:
          type: array
          items:
            type: string
        new_device_names:
          type: array
          items:
            type: string
        changes:
          type: array
          items:
            $ref: '#/components/schemas/CsvRowChange'
          description: The first 200.
        row_errors:
          type: array
          items:
            $ref: '#/components/schemas/CsvRowError'
          description: The first 200.
      required:
      - changes
      - created_count
      - error_count
      - ignored_columns
      - new_device_names
      - row_errors
      - unchanged_count
      - updated_count
    CsvRowChange:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        row_number:
          type: integer
        change:
          enum:
          - create
          - update
          - keep
          type: string
          x-spec-enum-id: 6facdd47a2ffb5e5
        name:
          type: string
        detail:
          type: string
      required:
      - change
      - detail
      - name
      - row_number
    CsvRowError:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        row_number:
          type: integer
        column:
          type: string
          nullable: true
        value:
          type: string
        code:
          type: string
        message:
          type: string
      required:
      - code
      - column
      - message
      - row_number
      - value
    CsvUploadRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        file:
          type: string
          format: binary
        is_preview:
          type: boolean
          default: false
          description: Report the changes without making them.
      required:
      - file
    CurrentUser:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        display_name:
          type: string
          maxLength: 100
        email:
          type: string
          format: email
          readOnly: true
        role:
          enum:
          - admin
          - manager
          - tech
          - trainee
          - contractor
          type: string
          x-spec-enum-id: c03516f9465c4e1f
          readOnly: true
        language:
          enum:
          - en
          - ar
          type: string
          x-spec-enum-id: ac1757d67890d125
        organization_id:
          type: string
          format: uuid
          readOnly: true
        organization_name:
          type: string
          readOnly: true
      required:
      - display_name
      - email
      - id
      - language
      - organization_id
      - organization_name
      - role
    DataSource:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 100
        kind:
          enum:
          - opcua
          - mqtt
          - modbus
          type: string
          x-spec-enum-id: 39a28a28bf0fb2eb
        endpoint:
          type: string
          maxLength: 500
        security_mode:
          enum:
          - none
          - sign
          - sign_and_encrypt
          type: string
          x-spec-enum-id: 10b6947ba7a50aa0
        sampling_interval_ms:
          type: integer
          maximum: 3600000
          minimum: 0
        username:
          type: string
          maxLength: 200
        has_password:
          type: boolean
          readOnly: true
        server_fingerprint:
          type: string
          maxLength: 100
        offered_certificate:
          allOf:
          - $ref: '#/components/schemas/Certificate'
          readOnly: true
          nullable: true
        topic_filters:
          type: array
          items:
            type: string
            maxLength: 500
          maxItems: 20
        unit_id:
          type: integer
          maximum: 255
          minimum: 0
        tag_count:
          type: integer
          readOnly: true
        unreadable_tag_count:
          type: integer
          readOnly: true
        status:
          enum:
          - unknown
          - ok
          - error
          type: string
          x-spec-enum-id: dd986ef44c6baa86
          readOnly: true
        status_changed_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        last_error_code:
          type: string
          readOnly: true
          nullable: true
        last_error:
          type: string
          readOnly: true
          nullable: true
        clock_skew_seconds:
          type: integer
          readOnly: true
          nullable: true
      required:
      - clock_skew_seconds
      - endpoint
      - has_password
      - id
      - kind
      - last_error
      - last_error_code
      - name
      - offered_certificate
      - sampling_interval_ms
      - security_mode
      - server_fingerprint
      - status
      - status_changed_at
      - tag_count
      - topic_filters
      - unit_id
      - unreadable_tag_count
      - username
    DataSourceRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 100
        kind:
          enum:
          - opcua
          - mqtt
          - modbus
          type: string
          x-spec-enum-id: 39a28a28bf0fb2eb
        endpoint:
          type: string
          minLength: 1
          maxLength: 500
        security_mode:
          enum:
          - none
          - sign
          - sign_and_encrypt
          type: string
          x-spec-enum-id: 10b6947ba7a50aa0
        sampling_interval_ms:
          type: integer
          maximum: 3600000
          minimum: 0
        username:
          type: string
          maxLength: 200
        password:
          type: string
          writeOnly: true
          maxLength: 500
        server_fingerprint:
          type: string
          maxLength: 100
        topic_filters:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 500
          maxItems: 20
        unit_id:
          type: integer
          maximum: 255
          minimum: 0
      required:
      - endpoint
      - kind
      - name
    Device:
      type: object
      description: 'Keeps a position whole: its coordinates are all set or all null,
        and belong to one site.'
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 100
        description:
          type: string
          maxLength: 500
        site_id:
          type: string
          format: uuid
          nullable: true
        x:
          type: number
          format: double
          maximum: 10000
          minimum: -10000
          nullable: true
        y:
          type: number
          format: double
          maximum: 10000
          minimum: -10000
          nullable: true
        pinned:
          type: boolean
      required:
      - description
      - id
      - name
      - pinned
      - site_id
      - x
      - y
    DeviceNote:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        device_id:
          type: string
          format: uuid
        device_name:
          type: string
          readOnly: true
        author_name:
          type: string
          readOnly: true
        text:
          type: string
          maxLength: 2000
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - author_name
      - created_at
      - device_id
      - device_name
      - id
      - text
    DeviceNoteRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        device_id:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - device_id
      - text
    DeviceRequest:
      type: object
      description: 'Keeps a position whole: its coordinates are all set or all null,
        and belong to one site.'
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 100
        description:
          type: string
          maxLength: 500
        site_id:
          type: string
          format: uuid
          nullable: true
        x:
          type: number
          format: double
          maximum: 10000
          minimum: -10000
          nullable: true
        y:
          type: number
          format: double
          maximum: 10000
          minimum: -10000
          nullable: true
        pinned:
          type: boolean
      required:
      - name
    EmailDelivery:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        work_order_id:
          type: string
          format: uuid
        work_order_reference:
          type: string
          readOnly: true
        work_order_title:
          type: string
          readOnly: true
        requested_by:
          allOf:
          - $ref: '#/components/schemas/UserSummary'
          readOnly: true
          nullable: true
        state:
          enum:
          - pending
          - sent
          - failed
          type: string
          x-spec-enum-id: 5bbd878ebde59ad9
          readOnly: true
        recipients:
          type: array
          items:
            type: string
          readOnly: true
        refused_recipients:
          type: array
          items:
            type: string
          readOnly: true
          description: If not empty, every other recipient has the e-mail.
        attempt_count:
          type: integer
          readOnly: true
        next_attempt_at:
          type: string
          format: date-time
          readOnly: true
        sent_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        last_error:
          type: string
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - attempt_count
      - created_at
      - id
      - last_error
      - next_attempt_at
      - recipients
      - refused_recipients
      - requested_by
      - sent_at
      - state
      - work_order_id
      - work_order_reference
      - work_order_title
    EmailDeliveryRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        work_order_id:
          type: string
          format: uuid
      required:
      - work_order_id
    EmailRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        field:
          type: string
          nullable: true
          description: Dotted path of the input at fault.
      required:
      - code
      - field
      - message
    Figures:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        date:
          type: string
          format: date
          description: The first day that the figures cover.
        event_count:
          type: integer
        completed_count:
          type: integer
        mean_acknowledgement_seconds:
          type: number
          format: double
          nullable: true
        mean_repair_seconds:
          type: number
          format: double
          nullable: true
        on_time_ratio:
          type: number
          format: double
          nullable: true
      required:
      - completed_count
      - date
      - event_count
      - mean_acknowledgement_seconds
      - mean_repair_seconds
      - on_time_ratio
    FollowUp:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        reference:
          type: string
        state:
          enum:
          - draft
          - assigned
          - in_progress
          - completed
          - cancelled
          type: string
          x-spec-enum-id: b32a59c9a09c9373
        step_id:
          type: string
          format: uuid
      required:
      - id
      - reference
      - state
      - step_id
    FollowUpCreationRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        result_id:
          type: string
          format: uuid
        description:
          type: string
          maxLength: 2000
      required:
      - result_id
    GaugeWidget:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - gauge
          type: string
          x-spec-enum-id: 2557986cba7120f2
        config:
          $ref: '#/components/schemas/ScaleConfig'
        hub_id:
          type: string
          format: uuid
          nullable: true
        tag_id:
          type: string
          format: uuid
          nullable: true
        tag:
          allOf:
          - $ref: '#/components/schemas/TagSummary'
          readOnly: true
          nullable: true
        media:
          allOf:
          - $ref: '#/components/schemas/Media'
          readOnly: true
          nullable: true
        anchor:
          allOf:
          - $ref: '#/components/schemas/Anchor'
          nullable: true
        alarm_priority:
          type: integer
          readOnly: true
          nullable: true
          description: The most urgent priority among the tag's active alarms.
        can_edit:
          type: boolean
          readOnly: true
      required:
      - alarm_priority
      - anchor
      - can_edit
      - config
      - hub_id
      - id
      - kind
      - media
      - tag
      - tag_id
    GaugeWidgetRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - gauge
          type: string
          x-spec-enum-id: 2557986cba7120f2
        config:
          $ref: '#/components/schemas/ScaleConfigRequest'
        hub_id:
          type: string
          format: uuid
          nullable: true
        tag_id:
          type: string
          format: uuid
          nullable: true
        media_id:
          type: string
          format: uuid
          writeOnly: true
          nullable: true
        anchor:
          allOf:
          - $ref: '#/components/schemas/AnchorRequest'
          nullable: true
      required:
      - kind
    Group:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 100
        member_ids:
          type: array
          items:
            type: string
            format: uuid
      required:
      - id
      - member_ids
      - name
    GroupRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 100
        member_ids:
          type: array
          items:
            type: string
            format: uuid
      required:
      - name
    Handover:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        counts:
          allOf:
          - $ref: '#/components/schemas/HandoverCounts'
          description: Each list holds at most 30 of these.
        open_events:
          type: array
          items:
            $ref: '#/components/schemas/AlarmEvent'
        open_work_orders:
          type: array
          items:
            $ref: '#/components/schemas/WorkOrderSummary'
          description: Started, or due within 12 hours.
        triggered_alarms:
          type: array
          items:
            $ref: '#/components/schemas/TriggeredAlarm'
        completed_work_orders:
          type: array
          items:
            $ref: '#/components/schemas/WorkOrderSummary'
        notes:
          type: array
          items:
            $ref: '#/components/schemas/DeviceNote'
      required:
      - completed_work_orders
      - counts
      - notes
      - open_events
      - open_work_orders
      - triggered_alarms
    HandoverCounts:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        open_events:
          type: integer
        open_work_orders:
          type: integer
        triggered_alarms:
          type: integer
        completed_work_orders:
          type: integer
        notes:
          type: integer
      required:
      - completed_work_orders
      - notes
      - open_events
      - open_work_orders
      - triggered_alarms
    Health:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        product:
          type: string
          description: Always `gaugewalk`; the app checks a server address by it.
      required:
      - product
    History:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        bucket_seconds:
          type: number
          format: double
        buckets:
          type: array
          items:
            $ref: '#/components/schemas/Bucket'
      required:
      - bucket_seconds
      - buckets
    Home:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        active_alarm_count:
          type: integer
        open_alarm_count:
          type: integer
        highest_alarm_priority:
          type: integer
          nullable: true
        open_work_order_count:
          type: integer
          description: Those assigned to the requesting user.
        unread_message_count:
          type: integer
          description: Muted conversations are not counted.
        unread_notification_count:
          type: integer
        source_count:
          type: integer
        failed_source_count:
          type: integer
        alarm_events:
          type: array
          items:
            $ref: '#/components/schemas/AlarmEvent'
          description: The open events that most need attention.
        setup:
          allOf:
          - $ref: '#/components/schemas/SetupProgress'
          nullable: true
          description: Null for every role but admin.
      required:
      - active_alarm_count
      - alarm_events
      - failed_source_count
      - highest_alarm_priority
      - open_alarm_count
      - open_work_order_count
      - setup
      - source_count
      - unread_message_count
      - unread_notification_count
    Hub:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 100
        owner_id:
          type: string
          format: uuid
          readOnly: true
        owner_name:
          type: string
          readOnly: true
        shared_user_ids:
          type: array
          items:
            type: string
            format: uuid
        shared_group_ids:
          type: array
          items:
            type: string
            format: uuid
        widgets:
          type: array
          items:
            $ref: '#/components/schemas/Widget'
          readOnly: true
      required:
      - id
      - name
      - owner_id
      - owner_name
      - shared_group_ids
      - shared_user_ids
      - widgets
    HubOrderRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        hub_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
      required:
      - hub_ids
    HubSummary:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 100
        owner_id:
          type: string
          format: uuid
          readOnly: true
        owner_name:
          type: string
          readOnly: true
      required:
      - id
      - name
      - owner_id
      - owner_name
    ImageWidget:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - image
          type: string
          x-spec-enum-id: 470209e2133be399
        config:
          $ref: '#/components/schemas/TitleConfig'
        hub_id:
          type: string
          format: uuid
          nullable: true
        tag_id:
          type: string
          format: uuid
          nullable: true
        tag:
          allOf:
          - $ref: '#/components/schemas/TagSummary'
          readOnly: true
          nullable: true
        media:
          allOf:
          - $ref: '#/components/schemas/Media'
          readOnly: true
          nullable: true
        anchor:
          allOf:
          - $ref: '#/components/schemas/Anchor'
          nullable: true
        alarm_priority:
          type: integer
          readOnly: true
          nullable: true
          description: The most urgent priority among the tag's active alarms.
        can_edit:
          type: boolean
          readOnly: true
      required:
      - alarm_priority
      - anchor
      - can_edit
      - config
      - hub_id
      - id
      - kind
      - media
      - tag
      - tag_id
    ImageWidgetRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - image
          type: string
          x-spec-enum-id: 470209e2133be399
        config:
          $ref: '#/components/schemas/TitleConfigRequest'
        hub_id:
          type: string
          format: uuid
          nullable: true
        tag_id:
          type: string
          format: uuid
          nullable: true
        media_id:
          type: string
          format: uuid
          writeOnly: true
          nullable: true
        anchor:
          allOf:
          - $ref: '#/components/schemas/AnchorRequest'
          nullable: true
      required:
      - kind
    ImportedTags:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        tags:
          type: array
          items:
            $ref: '#/components/schemas/Tag'
      required:
      - tags
    Invite:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        role:
          enum:
          - admin
          - manager
          - tech
          - trainee
          - contractor
          type: string
          x-spec-enum-id: c03516f9465c4e1f
        email:
          description: Receives the code.
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        code:
          type: string
          readOnly: true
          description: Empty for everyone but the invite's creator.
        expires_at:
          type: string
          format: date-time
          readOnly: true
        created_by:
          allOf:
          - $ref: '#/components/schemas/UserSummary'
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - code
      - created_at
      - created_by
      - email
      - expires_at
      - id
      - role
    InviteRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        role:
          enum:
          - admin
          - manager
          - tech
          - trainee
          - contractor
          type: string
          x-spec-enum-id: c03516f9465c4e1f
        email:
          description: Receives the code.
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
      required:
      - role
    Invoice:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        number:
          type: string
          maxLength: 40
        issue_date:
          type: string
          format: date
          description: In the organization's time zone.
        work_order_id:
          type: string
          format: uuid
        work_order_reference:
          type: string
        work_order_title:
          type: string
        started_at:
          type: string
          format: date-time
          nullable: true
        completed_at:
          type: string
          format: date-time
        has_time_anomaly:
          type: boolean
        bill_to:
          type: string
          maxLength: 500
        note:
          type: string
          maxLength: 1000
        currency:
          type: string
          maxLength: 3
        labour_hours:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        rate_per_hour:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,3})?$
        labour_amount:
          type: string
          readOnly: true
        lines:
          type: array
          items:
            $ref: '#/components/schemas/InvoiceLine'
        subtotal:
          type: string
          readOnly: true
        tax_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,3})?$
          description: Percent.
        tax_amount:
          type: string
          readOnly: true
        total:
          type: string
          readOnly: true
        pdf:
          $ref: '#/components/schemas/Media'
        pdf_url:
          type: string
          readOnly: true
        created_by:
          $ref: '#/components/schemas/UserSummary'
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - bill_to
      - completed_at
      - created_at
      - created_by
      - currency
      - has_time_anomaly
      - id
      - issue_date
      - labour_amount
      - labour_hours
      - lines
      - note
      - number
      - pdf
      - pdf_url
      - rate_per_hour
      - started_at
      - subtotal
      - tax_amount
      - tax_rate
      - total
      - work_order_id
      - work_order_reference
      - work_order_title
    InvoiceDraftRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        id:
          type: string
          format: uuid
        lines:
          type: array
          items:
            $ref: '#/components/schemas/InvoiceLineRequest'
          maxItems: 100
        bill_to:
          type: string
          maxLength: 500
        note:
          type: string
          maxLength: 1000
        rate_per_hour:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,3})?$
          description: Defaults to the work order's rate.
        tax_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,3})?$
          description: Percent. Defaults to the organization's.
    InvoiceLine:
      type: object
      properties:
        description:
          type: string
          maxLength: 300
        quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,3})?$
        unit:
          type: string
          maxLength: 30
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,4})?$
          description: Negative for a discount.
        amount:
          type: string
          readOnly: true
      required:
      - amount
      - description
      - price
      - quantity
      - unit
    InvoiceLineRequest:
      type: object
      properties:
        description:
          type: string
          minLength: 1
          maxLength: 300
        quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,6}(?:\.\d{0,3})?$
        unit:
          type: string
          maxLength: 30
        price:
          type: string
          format: decimal
          pattern: ^-?\d{0,9}(?:\.\d{0,4})?$
          description: Negative for a discount.
      required:
      - description
      - price
      - quantity
    InvoicePreview:
      type: object
      properties:
        number:
          type: string
          maxLength: 40
        issue_date:
          type: string
          format: date
          description: In the organization's time zone.
        work_order_id:
          type: string
          format: uuid
        work_order_reference:
          type: string
        work_order_title:
          type: string
        started_at:
          type: string
          format: date-time
          nullable: true
        completed_at:
          type: string
          format: date-time
        has_time_anomaly:
          type: boolean
        bill_to:
          type: string
          maxLength: 500
        note:
          type: string
          maxLength: 1000
        currency:
          type: string
          maxLength: 3
        labour_hours:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        rate_per_hour:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,3})?$
        labour_amount:
          type: string
          readOnly: true
        lines:
          type: array
          items:
            $ref: '#/components/schemas/InvoiceLine'
          readOnly: true
        subtotal:
          type: string
          readOnly: true
        tax_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,3})?$
          description: Percent.
        tax_amount:
          type: string
          readOnly: true
        total:
          type: string
          readOnly: true
      required:
      - bill_to
      - completed_at
      - currency
      - has_time_anomaly
      - issue_date
      - labour_amount
      - labour_hours
      - lines
      - note
      - number
      - rate_per_hour
      - started_at
      - subtotal
      - tax_amount
      - tax_rate
      - total
      - work_order_id
      - work_order_reference
      - work_order_title
    InvoiceSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        number:
          type: string
          maxLength: 40
        issue_date:
          type: string
          format: date
          description: In the organization's time zone.
        work_order_id:
          type: string
          format: uuid
        work_order_reference:
          type: string
        work_order_title:
          type: string
        bill_to:
          type: string
          maxLength: 500
        currency:
          type: string
          maxLength: 3
        total:
          type: string
          readOnly: true
      required:
      - bill_to
      - currency
      - id
      - issue_date
      - number
      - total
      - work_order_id
      - work_order_reference
      - work_order_title
    JoinRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 256
        display_name:
          type: string
          minLength: 1
          maxLength: 100
        language:
          enum:
          - en
          - ar
          type: string
          x-spec-enum-id: ac1757d67890d125
        code:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - code
      - display_name
      - email
      - password
    LinkConfig:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        title:
          type: string
          maxLength: 100
        url:
          description: Blank when the widget's `media` is a PDF.
          oneOf:
          - type: string
            pattern: (?i)^https?://[^\s/]+\S*$
            maxLength: 2000
          - type: string
            maxLength: 0
      required:
      - title
      - url
    LinkConfigRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        title:
          type: string
          maxLength: 100
        url:
          description: Blank when the widget's `media` is a PDF.
          oneOf:
          - type: string
            pattern: (?i)^https?://[^\s/]+\S*$
            maxLength: 2000
          - type: string
            maxLength: 0
    LinkWidget:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - link
          type: string
          x-spec-enum-id: c63d96495ca2546a
        config:
          $ref: '#/components/schemas/LinkConfig'
        hub_id:
          type: string
          format: uuid
          nullable: true
        tag_id:
          type: string
          format: uuid
          nullable: true
        tag:
          allOf:
          - $ref: '#/components/schemas/TagSummary'
          readOnly: true
          nullable: true
        media:
          allOf:
          - $ref: '#/components/schemas/Media'
          readOnly: true
          nullable: true
        anchor:
          allOf:
          - $ref: '#/components/schemas/Anchor'
          nullable: true
        alarm_priority:
          type: integer
          readOnly: true
          nullable: true
          description: The most urgent priority among the tag's active alarms.
        can_edit:
          type: boolean
          readOnly: true
      required:
      - alarm_priority
      - anchor
      - can_edit
      - config
      - hub_id
      - id
      - kind
      - media
      - tag
      - tag_id
    LinkWidgetRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - link
          type: string
          x-spec-enum-id: c63d96495ca2546a
        config:
          $ref: '#/components/schemas/LinkConfigRequest'
        hub_id:
          type: string
          format: uuid
          nullable: true
        tag_id:
          type: string
          format: uuid
          nullable: true
        media_id:
          type: string
          format: uuid
          writeOnly: true
          nullable: true
        anchor:
          allOf:
          - $ref: '#/components/schemas/AnchorRequest'
          nullable: true
      required:
      - kind
    LinkedAlarm:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        alarm_id:
          type: string
          format: uuid
        name:
          type: string
        is_active:
          type: boolean
          readOnly: true
          description: Through this event or a later one.
        cleared_at:
          type: string
          format: date-time
          nullable: true
        clear_reason:
          enum:
          - recovered
          - condition_changed
          - disabled
          - archived
          - null
          type: string
          x-spec-enum-id: 1de80286f1efd8a7
          nullable: true
      required:
      - alarm_id
      - clear_reason
      - cleared_at
      - id
      - is_active
      - name
    LoginRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - email
      - password
    MapAlarm:
      type: object
      description: An active event. `id` is the event's.
      properties:
        id:
          type: string
          format: uuid
        x:
          type: number
          format: double
        y:
          type: number
          format: double
        alarm_id:
          type: string
          format: uuid
        name:
          type: string
        priority:
          type: integer
        triggered_at:
          type: string
          format: date-time
        is_acknowledged:
          type: boolean
        tag_id:
          type: string
          format: uuid
        unit:
          type: string
        data_type:
          enum:
          - number
          - bool
          - string
          type: string
          x-spec-enum-id: e5f087a82166e63b
        device_id:
          type: string
          format: uuid
        device_name:
          type: string
      required:
      - alarm_id
      - data_type
      - device_id
      - device_name
      - id
      - is_acknowledged
      - name
      - priority
      - tag_id
      - triggered_at
      - unit
      - x
      - y
    MapDevice:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        id:
          type: string
          format: uuid
        x:
          type: number
          format: double
        y:
          type: number
          format: double
        name:
          type: string
        tag:
          allOf:
          - $ref: '#/components/schemas/MapTag'
          nullable: true
          description: The device's oldest tag, whose value the pin shows.
      required:
      - id
      - name
      - tag
      - x
      - y
    MapMessage:
      type: object
      description: A marker. It holds no text, because phones keep the map in unencrypted
        storage.
      properties:
        id:
          type: string
          format: uuid
        x:
          type: number
          format: double
        y:
          type: number
          format: double
        conversation_id:
          type: string
          format: uuid
        sequence:
          type: integer
        name:
          type: string
          description: The sender's.
        sent_at:
          type: string
          format: date-time
      required:
      - conversation_id
      - id
      - name
      - sent_at
      - sequence
      - x
      - y
    MapStep:
      type: object
      description: An anchored step of an open work order. `id` is the work order's,
        so several items can share it.
      properties:
        id:
          type: string
          format: uuid
        x:
          type: number
          format: double
        y:
          type: number
          format: double
        step_id:
          type: string
          format: uuid
        step_index:
          type: integer
        text:
          type: string
        reference:
          type: string
      required:
      - id
      - reference
      - step_id
      - step_index
      - text
      - x
      - y
    MapTag:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        id:
          type: string
          format: uuid
        unit:
          type: string
        data_type:
          enum:
          - number
          - bool
          - string
          type: string
          x-spec-enum-id: e5f087a82166e63b
      required:
      - data_type
      - id
      - unit
    MapUser:
      type: object
      description: '`id` is the user''s.'
      properties:
        id:
          type: string
          format: uuid
        x:
          type: number
          format: double
        y:
          type: number
          format: double
        name:
          type: string
        recorded_at:
          type: string
          format: date-time
      required:
      - id
      - name
      - recorded_at
      - x
      - y
    MapWidget:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        id:
          type: string
          format: uuid
        x:
          type: number
          format: double
        y:
          type: number
          format: double
        kind:
          enum:
          - gauge
          - meter
          - trend
          - model3d
          - image
          - link
          type: string
          x-spec-enum-id: 858bdd80f2f5100f
        name:
          type: string
      required:
      - id
      - kind
      - name
      - x
      - y
    MapWorkOrder:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        id:
          type: string
          format: uuid
        x:
          type: number
          format: double
        y:
          type: number
          format: double
        reference:
          type: string
        name:
          type: string
        state:
          enum:
          - draft
          - assigned
          - in_progress
          - completed
          - cancelled
          type: string
          x-spec-enum-id: b32a59c9a09c9373
        due_at:
          type: string
          format: date-time
        device_name:
          type: string
      required:
      - device_name
      - due_at
      - id
      - name
      - reference
      - state
      - x
      - y
    Marker:
      type: object
      description: x, y and z are the centre of the printed picture.
      properties:
        id:
          type: string
          format: uuid
        number:
          type: integer
          readOnly: true
        image_url:
          type: string
          readOnly: true
          description: The PNG to track, exactly as printed.
        width_m:
          type: number
          format: double
          readOnly: true
        device_id:
          type: string
          format: uuid
          nullable: true
        device_name:
          type: string
          readOnly: true
          nullable: true
        site_id:
          type: string
          format: uuid
          nullable: true
        x:
          type: number
          format: double
          maximum: 10000
          minimum: -10000
          nullable: true
        y:
          type: number
          format: double
          maximum: 10000
          minimum: -10000
          nullable: true
        z:
          type: number
          format: double
          maximum: 10000
          minimum: -10000
          nullable: true
        yaw:
          type: number
          format: double
          nullable: true
          description: 'The direction in which the printed side faces: radians counterclockwise
            from +x.'
      required:
      - device_id
      - device_name
      - id
      - image_url
      - number
      - site_id
      - width_m
      - x
      - y
      - yaw
      - z
    MarkerRequest:
      type: object
      description: x, y and z are the centre of the printed picture.
      properties:
        id:
          type: string
          format: uuid
        device_id:
          type: string
          format: uuid
          nullable: true
        site_id:
          type: string
          format: uuid
          nullable: true
        x:
          type: number
          format: double
          maximum: 10000
          minimum: -10000
          nullable: true
        y:
          type: number
          format: double
          maximum: 10000
          minimum: -10000
          nullable: true
        z:
          type: number
          format: double
          maximum: 10000
          minimum: -10000
          nullable: true
        yaw:
          type: number
          format: double
          nullable: true
          description: 'The direction in which the printed side faces: radians counterclockwise
            from +x.'
    MarkerSheetsRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        marker_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
          minItems: 1
      required:
      - marker_ids
    Media:
      type: object
      description: Nest it, read-only, in the serializer of an object whose readers
        may download the file.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - image
          - video
          - pdf
          - model
          type: string
          x-spec-enum-id: 4b5a25000d505d5b
        name:
          type: string
        content_type:
          type: string
          maxLength: 100
        size_bytes:
          type: integer
          maximum: 2147483647
          minimum: 0
        width:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
          description: Pixels of an image.
        height:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        model_size:
          type: array
          items:
            type: number
            format: double
          nullable: true
          description: Bounding box of a model, along glTF's x, y and z.
          maxItems: 3
        model_center:
          type: array
          items:
            type: number
            format: double
          nullable: true
          description: Center of that box.
          maxItems: 3
        url:
          type: string
          readOnly: true
          description: Valid for at least 30 minutes; needs no other credential.
        thumbnail_url:
          type: string
          nullable: true
          readOnly: true
      required:
      - content_type
      - height
      - id
      - kind
      - model_center
      - model_size
      - name
      - size_bytes
      - thumbnail_url
      - url
      - width
    MediaRequest:
      type: object
      description: Nest it, read-only, in the serializer of an object whose readers
        may download the file.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - image
          - video
          - pdf
          - model
          type: string
          x-spec-enum-id: 4b5a25000d505d5b
        name:
          type: string
          minLength: 1
        content_type:
          type: string
          minLength: 1
          maxLength: 100
        size_bytes:
          type: integer
          maximum: 2147483647
          minimum: 0
        width:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
          description: Pixels of an image.
        height:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        model_size:
          type: array
          items:
            type: number
            format: double
          nullable: true
          description: Bounding box of a model, along glTF's x, y and z.
          maxItems: 3
        model_center:
          type: array
          items:
            type: number
            format: double
          nullable: true
          description: Center of that box.
          maxItems: 3
      required:
      - content_type
      - kind
      - name
      - size_bytes
    Member:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        display_name:
          type: string
          maxLength: 100
        role:
          enum:
          - admin
          - manager
          - tech
          - trainee
          - contractor
          type: string
          x-spec-enum-id: c03516f9465c4e1f
        active:
          type: boolean
      required:
      - active
      - display_name
      - id
      - role
    Message:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        conversation_id:
          type: string
          format: uuid
        sequence:
          type: integer
          maximum: 2147483647
          minimum: 0
        sender_id:
          type: string
          format: uuid
        sender:
          $ref: '#/components/schemas/Member'
        sent_at:
          type: string
          format: date-time
        text:
          type: string
        media:
          type: array
          items:
            $ref: '#/components/schemas/Media'
        location:
          allOf:
          - $ref: '#/components/schemas/MessageLocation'
          nullable: true
        card:
          allOf:
          - $ref: '#/components/schemas/MessageCard'
          nullable: true
      required:
      - card
      - conversation_id
      - id
      - location
      - media
      - sender
      - sender_id
      - sent_at
      - sequence
      - text
    MessageCard:
      type: object
      description: Every field but `kind` is null for a reader who may not see the
        object.
      properties:
        kind:
          enum:
          - alarm_event
          - device
          - work_order
          type: string
          x-spec-enum-id: 283b80bea8341ff5
        id:
          type: string
          format: uuid
          nullable: true
        title:
          type: string
          nullable: true
        subtitle:
          type: string
          nullable: true
        state:
          type: string
          nullable: true
        priority:
          type: integer
          nullable: true
      required:
      - id
      - kind
      - priority
      - state
      - subtitle
      - title
    MessageLocation:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        site_id:
          type: string
          format: uuid
        site_name:
          type: string
        x:
          type: number
          format: double
        y:
          type: number
          format: double
        custom:
          type: boolean
        recorded_at:
          type: string
          format: date-time
          nullable: true
        nearby_device:
          allOf:
          - $ref: '#/components/schemas/NearbyDevice'
          nullable: true
          readOnly: true
      required:
      - custom
      - nearby_device
      - recorded_at
      - site_id
      - site_name
      - x
      - y
    MessagePreview:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        sender:
          $ref: '#/components/schemas/UserSummary'
        sent_at:
          type: string
          format: date-time
        text:
          type: string
        content_kind:
          enum:
          - text
          - location
          - image
          - video
          - alarm_event
          - device
          - work_order
          type: string
          x-spec-enum-id: a43a2955f0a45cb2
          readOnly: true
      required:
      - content_kind
      - id
      - sender
      - sent_at
      - text
    MeterWidget:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - meter
          type: string
          x-spec-enum-id: 9a5f90b2630ebbed
        config:
          $ref: '#/components/schemas/ScaleConfig'
        hub_id:
          type: string
          format: uuid
          nullable: true
        tag_id:
          type: string
          format: uuid
          nullable: true
        tag:
          allOf:
          - $ref: '#/components/schemas/TagSummary'
          readOnly: true
          nullable: true
        media:
          allOf:
          - $ref: '#/components/schemas/Media'
          readOnly: true
          nullable: true
        anchor:
          allOf:
          - $ref: '#/components/schemas/Anchor'
          nullable: true
        alarm_priority:
          type: integer
          readOnly: true
          nullable: true
          description: The most urgent priority among the tag's active alarms.
        can_edit:
          type: boolean
          readOnly: true
      required:
      - alarm_priority
      - anchor
      - can_edit
      - config
      - hub_id
      - id
      - kind
      - media
      - tag
      - tag_id
    MeterWidgetRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - meter
          type: string
          x-spec-enum-id: 9a5f90b2630ebbed
        config:
          $ref: '#/components/schemas/ScaleConfigRequest'
        hub_id:
          type: string
          format: uuid
          nullable: true
        tag_id:
          type: string
          format: uuid
          nullable: true
        media_id:
          type: string
          format: uuid
          writeOnly: true
          nullable: true
        anchor:
          allOf:
          - $ref: '#/components/schemas/AnchorRequest'
          nullable: true
      required:
      - kind
    ModelConfig:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        title:
          type: string
          maxLength: 100
        min:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
        max:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
        normal_min:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
          nullable: true
        normal_max:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
          nullable: true
        unit:
          type: string
          maxLength: 30
        precision:
          type: integer
          maximum: 6
          minimum: 0
          description: Digits after the decimal point.
        asset:
          enum:
          - tank
          - fan
          - valve
          - lamp
          - upload
          type: string
          x-spec-enum-id: 1bf4c573a2589b83
          description: '`upload` shows the widget''s `media`.'
        binding:
          enum:
          - fill
          - rotation
          - color
          type: string
          x-spec-enum-id: e82cdba741a503f8
          description: What the tag's value drives.
      required:
      - asset
      - binding
      - max
      - min
      - normal_max
      - normal_min
      - precision
      - title
      - unit
    ModelConfigRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        title:
          type: string
          maxLength: 100
        min:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
        max:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
        normal_min:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
          nullable: true
        normal_max:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
          nullable: true
        unit:
          type: string
          maxLength: 30
        precision:
          type: integer
          maximum: 6
          minimum: 0
          description: Digits after the decimal point.
        asset:
          enum:
          - tank
          - fan
          - valve
          - lamp
          - upload
          type: string
          x-spec-enum-id: 1bf4c573a2589b83
          description: '`upload` shows the widget''s `media`.'
        binding:
          enum:
          - fill
          - rotation
          - color
          type: string
          x-spec-enum-id: e82cdba741a503f8
          description: What the tag's value drives.
    ModelWidget:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - model3d
          type: string
          x-spec-enum-id: b8bde5a7dd70958b
        config:
          $ref: '#/components/schemas/ModelConfig'
        hub_id:
          type: string
          format: uuid
          nullable: true
        tag_id:
          type: string
          format: uuid
          nullable: true
        tag:
          allOf:
          - $ref: '#/components/schemas/TagSummary'
          readOnly: true
          nullable: true
        media:
          allOf:
          - $ref: '#/components/schemas/Media'
          readOnly: true
          nullable: true
        anchor:
          allOf:
          - $ref: '#/components/schemas/Anchor'
          nullable: true
        alarm_priority:
          type: integer
          readOnly: true
          nullable: true
          description: The most urgent priority among the tag's active alarms.
        can_edit:
          type: boolean
          readOnly: true
      required:
      - alarm_priority
      - anchor
      - can_edit
      - config
      - hub_id
      - id
      - kind
      - media
      - tag
      - tag_id
    ModelWidgetRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - model3d
          type: string
          x-spec-enum-id: b8bde5a7dd70958b
        config:
          $ref: '#/components/schemas/ModelConfigRequest'
        hub_id:
          type: string
          format: uuid
          nullable: true
        tag_id:
          type: string
          format: uuid
          nullable: true
        media_id:
          type: string
          format: uuid
          writeOnly: true
          nullable: true
        anchor:
          allOf:
          - $ref: '#/components/schemas/AnchorRequest'
          nullable: true
      required:
      - kind
    MuteRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        is_muted:
          type: boolean
      required:
      - is_muted
    NearbyDevice:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
    NewCardRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        kind:
          enum:
          - alarm_event
          - device
          - work_order
          type: string
          x-spec-enum-id: 283b80bea8341ff5
        id:
          type: string
          format: uuid
      required:
      - id
      - kind
    NewConversationRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        title:
          type: string
          maxLength: 100
        member_ids:
          type: array
          items:
            type: string
            format: uuid
        id:
          type: string
          format: uuid
        group_id:
          type: string
          format: uuid
          nullable: true
        is_organization_wide:
          type: boolean
    NewHubRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 100
        shared_user_ids:
          type: array
          items:
            type: string
            format: uuid
        shared_group_ids:
          type: array
          items:
            type: string
            format: uuid
        device_id:
          type: string
          format: uuid
          writeOnly: true
          description: Fills the hub with a widget for each of the device's tags.
      required:
      - name
    NewLocationRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        site_id:
          type: string
          format: uuid
        x:
          type: number
          format: double
          maximum: 10000
          minimum: -10000
        y:
          type: number
          format: double
          maximum: 10000
          minimum: -10000
        custom:
          type: boolean
          description: True for a point picked on the map.
        recorded_at:
          type: string
          format: date-time
          description: When the sender was at the position.
      required:
      - site_id
      - x
      - y
    NewMessageRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          nullable: true
          maxLength: 4000
        media_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10
        location:
          allOf:
          - $ref: '#/components/schemas/NewLocationRequest'
          nullable: true
        card:
          allOf:
          - $ref: '#/components/schemas/NewCardRequest'
          nullable: true
      required:
      - id
    Notification:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - alarm
          - source
          - work_order
          - message
          type: string
          x-spec-enum-id: a75738c6186083f1
        title:
          type: string
        body:
          type: string
        target_id:
          type: string
          format: uuid
          nullable: true
        is_urgent:
          type: boolean
        created_at:
          type: string
          format: date-time
          readOnly: true
        received_at:
          type: string
          format: date-time
          nullable: true
        read_at:
          type: string
          format: date-time
          nullable: true
      required:
      - body
      - created_at
      - id
      - is_urgent
      - kind
      - read_at
      - received_at
      - target_id
      - title
    OrganizationSettings:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 100
        address:
          type: string
          maxLength: 500
        time_zone:
          type: string
          description: IANA name.
          maxLength: 64
        currency:
          type: string
          description: ISO 4217 code.
          pattern: ^[A-Za-z]{3}$
        tax_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,3})?$
          description: Percent.
        invoice_prefix:
          type: string
          maxLength: 20
        next_invoice_number:
          type: integer
          readOnly: true
        csv_emails:
          type: array
          items:
            type: string
            format: email
            maxLength: 254
          maxItems: 20
      required:
      - address
      - csv_emails
      - currency
      - id
      - invoice_prefix
      - name
      - next_invoice_number
      - tax_rate
      - time_zone
    OwnPhotoRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        media_id:
          type: string
          format: uuid
          nullable: true
      required:
      - media_id
    PaginatedAlarmEventList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AlarmEvent'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    PaginatedAlarmList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Alarm'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    PaginatedAuditEntryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AuditEntry'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    PaginatedConversationList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Conversation'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    PaginatedDataSourceList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DataSource'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    PaginatedDeviceList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Device'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    PaginatedEmailDeliveryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/EmailDelivery'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    PaginatedGroupList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Group'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    PaginatedHubSummaryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/HubSummary'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    PaginatedInviteList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Invite'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    PaginatedInvoiceSummaryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/InvoiceSummary'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    PaginatedMarkerList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Marker'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    PaginatedMemberList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    PaginatedMessageList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    PaginatedNotificationList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    PaginatedProcedureSummaryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ProcedureSummary'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    PaginatedProfilePhotoList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ProfilePhoto'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    PaginatedSiteList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Site'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    PaginatedStepResultList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StepResult'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    PaginatedTagList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Tag'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    PaginatedUserList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/User'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    PaginatedWidgetList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Widget'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    PaginatedWorkOrderSummaryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/WorkOrderSummary'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    PaginatedWorkOrderTriggerList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/WorkOrderTrigger'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    PaginatedZoneList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Zone'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    PasswordChangeRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 256
        current_password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - current_password
      - password
    PasswordRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - password
    PasswordResetRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 256
        code:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - code
      - email
      - password
    PatchedAlarmRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 100
        tag_id:
          type: string
          format: uuid
        condition:
          enum:
          - gt
          - lt
          - eq
          - bad_quality
          type: string
          x-spec-enum-id: 7729b1685ee626b0
        threshold:
          type: number
          format: double
        deadband:
          type: number
          format: double
          minimum: 0
        on_delay_seconds:
          type: integer
          maximum: 86400
          minimum: 0
        priority:
          type: integer
          maximum: 4
          minimum: 1
        recipient_ids:
          type: array
          items:
            type: string
            format: uuid
        group_ids:
          type: array
          items:
            type: string
            format: uuid
        enabled:
          type: boolean
        corrective_action:
          type: string
          maxLength: 2000
        escalation_group_id:
          type: string
          format: uuid
          nullable: true
        escalation_delay_minutes:
          type: integer
          maximum: 1440
          minimum: 1
    PatchedConversationUpdateRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        title:
          type: string
          maxLength: 100
        member_ids:
          type: array
          items:
            type: string
            format: uuid
    PatchedCurrentUserRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        display_name:
          type: string
          minLength: 1
          maxLength: 100
        language:
          enum:
          - en
          - ar
          type: string
          x-spec-enum-id: ac1757d67890d125
    PatchedDataSourceRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 100
        kind:
          enum:
          - opcua
          - mqtt
          - modbus
          type: string
          x-spec-enum-id: 39a28a28bf0fb2eb
        endpoint:
          type: string
          minLength: 1
          maxLength: 500
        security_mode:
          enum:
          - none
          - sign
          - sign_and_encrypt
          type: string
          x-spec-enum-id: 10b6947ba7a50aa0
        sampling_interval_ms:
          type: integer
          maximum: 3600000
          minimum: 0
        username:
          type: string
          maxLength: 200
        password:
          type: string
          writeOnly: true
          maxLength: 500
        server_fingerprint:
          type: string
          maxLength: 100
        topic_filters:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 500
          maxItems: 20
        unit_id:
          type: integer
          maximum: 255
          minimum: 0
    PatchedDeviceRequest:
      type: object
      description: 'Keeps a position whole: its coordinates are all set or all null,
        and belong to one site.'
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 100
        description:
          type: string
          maxLength: 500
        site_id:
          type: string
          format: uuid
          nullable: true
        x:
          type: number
          format: double
          maximum: 10000
          minimum: -10000
          nullable: true
        y:
          type: number
          format: double
          maximum: 10000
          minimum: -10000
          nullable: true
        pinned:
          type: boolean
    PatchedGaugeWidgetRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - gauge
          type: string
          x-spec-enum-id: 2557986cba7120f2
        config:
          $ref: '#/components/schemas/ScaleConfigRequest'
        hub_id:
          type: string
          format: uuid
          nullable: true
        tag_id:
          type: string
          format: uuid
          nullable: true
        media_id:
          type: string
          format: uuid
          writeOnly: true
          nullable: true
        anchor:
          allOf:
          - $ref: '#/components/schemas/AnchorRequest'
          nullable: true
    PatchedGroupRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 100
        member_ids:
          type: array
          items:
            type: string
            format: uuid
    PatchedHubChangeRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 100
        shared_user_ids:
          type: array
          items:
            type: string
            format: uuid
        shared_group_ids:
          type: array
          items:
            type: string
            format: uuid
        widget_ids:
          type: array
          items:
            type: string
            format: uuid
          writeOnly: true
          description: The widgets' new order.
          maxItems: 100
    PatchedImageWidgetRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - image
          type: string
          x-spec-enum-id: 470209e2133be399
        config:
          $ref: '#/components/schemas/TitleConfigRequest'
        hub_id:
          type: string
          format: uuid
          nullable: true
        tag_id:
          type: string
          format: uuid
          nullable: true
        media_id:
          type: string
          format: uuid
          writeOnly: true
          nullable: true
        anchor:
          allOf:
          - $ref: '#/components/schemas/AnchorRequest'
          nullable: true
    PatchedLinkWidgetRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - link
          type: string
          x-spec-enum-id: c63d96495ca2546a
        config:
          $ref: '#/components/schemas/LinkConfigRequest'
        hub_id:
          type: string
          format: uuid
          nullable: true
        tag_id:
          type: string
          format: uuid
          nullable: true
        media_id:
          type: string
          format: uuid
          writeOnly: true
          nullable: true
        anchor:
          allOf:
          - $ref: '#/components/schemas/AnchorRequest'
          nullable: true
    PatchedMarkerRequest:
      type: object
      description: x, y and z are the centre of the printed picture.
      properties:
        id:
          type: string
          format: uuid
        device_id:
          type: string
          format: uuid
          nullable: true
        site_id:
          type: string
          format: uuid
          nullable: true
        x:
          type: number
          format: double
          maximum: 10000
          minimum: -10000
          nullable: true
        y:
          type: number
          format: double
          maximum: 10000
          minimum: -10000
          nullable: true
        z:
          type: number
          format: double
          maximum: 10000
          minimum: -10000
          nullable: true
        yaw:
          type: number
          format: double
          nullable: true
          description: 'The direction in which the printed side faces: radians counterclockwise
            from +x.'
    PatchedMeterWidgetRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - meter
          type: string
          x-spec-enum-id: 9a5f90b2630ebbed
        config:
          $ref: '#/components/schemas/ScaleConfigRequest'
        hub_id:
          type: string
          format: uuid
          nullable: true
        tag_id:
          type: string
          format: uuid
          nullable: true
        media_id:
          type: string
          format: uuid
          writeOnly: true
          nullable: true
        anchor:
          allOf:
          - $ref: '#/components/schemas/AnchorRequest'
          nullable: true
    PatchedModelWidgetRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - model3d
          type: string
          x-spec-enum-id: b8bde5a7dd70958b
        config:
          $ref: '#/components/schemas/ModelConfigRequest'
        hub_id:
          type: string
          format: uuid
          nullable: true
        tag_id:
          type: string
          format: uuid
          nullable: true
        media_id:
          type: string
          format: uuid
          writeOnly: true
          nullable: true
        anchor:
          allOf:
          - $ref: '#/components/schemas/AnchorRequest'
          nullable: true
    PatchedOrganizationSettingsRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 100
        address:
          type: string
          maxLength: 500
        time_zone:
          type: string
          minLength: 1
          description: IANA name.
          maxLength: 64
        currency:
          type: string
          minLength: 1
          description: ISO 4217 code.
          pattern: ^[A-Za-z]{3}$
        tax_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,3})?$
          description: Percent.
        invoice_prefix:
          type: string
          maxLength: 20
        csv_emails:
          type: array
          items:
            type: string
            format: email
            minLength: 1
            maxLength: 254
          maxItems: 20
    PatchedRetentionRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        retention_days:
          type: integer
          maximum: 36500
          minimum: 7
          nullable: true
          description: Null keeps everything.
    PatchedSiteRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 100
        scan:
          allOf:
          - $ref: '#/components/schemas/ScanRequest'
          writeOnly: true
          description: On create, unless there is a plan.
        plan_id:
          type: string
          format: uuid
          writeOnly: true
        plan_width_m:
          type: number
          format: double
          maximum: 300
          minimum: 1
          nullable: true
          description: The real width of the whole plan image. Null for a scanned
            site.
    PatchedTagRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 200
        unit:
          type: string
          maxLength: 30
        node_id:
          type: string
          minLength: 1
          maxLength: 1000
        stale_after_seconds:
          type: integer
          maximum: 2678400
          minimum: 0
        device_id:
          type: string
          format: uuid
          nullable: true
    PatchedTrendWidgetRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - trend
          type: string
          x-spec-enum-id: ae8fe8fcc367cea5
        config:
          $ref: '#/components/schemas/TrendConfigRequest'
        hub_id:
          type: string
          format: uuid
          nullable: true
        tag_id:
          type: string
          format: uuid
          nullable: true
        media_id:
          type: string
          format: uuid
          writeOnly: true
          nullable: true
        anchor:
          allOf:
          - $ref: '#/components/schemas/AnchorRequest'
          nullable: true
    PatchedUserRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        role:
          enum:
          - admin
          - manager
          - tech
          - trainee
          - contractor
          type: string
          x-spec-enum-id: c03516f9465c4e1f
        active:
          type: boolean
    PatchedWidgetRequest:
      oneOf:
      - $ref: '#/components/schemas/PatchedGaugeWidgetRequest'
      - $ref: '#/components/schemas/PatchedMeterWidgetRequest'
      - $ref: '#/components/schemas/PatchedTrendWidgetRequest'
      - $ref: '#/components/schemas/PatchedModelWidgetRequest'
      - $ref: '#/components/schemas/PatchedImageWidgetRequest'
      - $ref: '#/components/schemas/PatchedLinkWidgetRequest'
      discriminator:
        propertyName: kind
        mapping:
          gauge: '#/components/schemas/PatchedGaugeWidgetRequest'
          meter: '#/components/schemas/PatchedMeterWidgetRequest'
          trend: '#/components/schemas/PatchedTrendWidgetRequest'
          model3d: '#/components/schemas/PatchedModelWidgetRequest'
          image: '#/components/schemas/PatchedImageWidgetRequest'
          link: '#/components/schemas/PatchedLinkWidgetRequest'
    PatchedWorkOrderRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        alarm_event_id:
          type: string
          format: uuid
          nullable: true
          description: Applies on create. Null for a contractor.
        due_at:
          type: string
          format: date-time
        priority:
          type: integer
          maximum: 4
          minimum: 1
        procedure_id:
          type: string
          format: uuid
        assignee_ids:
          type: array
          items:
            type: string
            format: uuid
        device_id:
          type: string
          format: uuid
          nullable: true
        description:
          type: string
          maxLength: 2000
        rate_per_hour:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          nullable: true
        is_draft:
          type: boolean
          writeOnly: true
          description: Applies on create.
    PatchedWorkOrderTriggerRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - alarm
          - calendar
          - meter
          type: string
          x-spec-enum-id: cb8f155b6156fe5c
        enabled:
          type: boolean
        alarm_id:
          type: string
          format: uuid
          nullable: true
        tag_id:
          type: string
          format: uuid
          nullable: true
        starts_at:
          type: string
          format: date-time
          nullable: true
        interval:
          type: integer
          maximum: 1000000000
          minimum: 1
          nullable: true
        interval_unit:
          enum:
          - days
          - weeks
          - months
          - run_hours
          - counts
          - null
          type: string
          x-spec-enum-id: 4471486cede355c7
          nullable: true
        procedure_id:
          type: string
          format: uuid
        assignee_ids:
          type: array
          items:
            type: string
            format: uuid
        device_id:
          type: string
          format: uuid
          nullable: true
        priority:
          type: integer
          maximum: 4
          minimum: 1
        due_after_hours:
          type: integer
          maximum: 8760
          minimum: 1
        rate_per_hour:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          nullable: true
    PatchedZoneRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        site_id:
          type: string
          format: uuid
        kind:
          enum:
          - walkway
          - restricted
          type: string
          x-spec-enum-id: ac42a425a3bcdfa0
        name:
          type: string
          maxLength: 100
        points:
          type: array
          items:
            type: array
            items:
              type: number
              format: double
            maxItems: 2
            minItems: 2
          maxItems: 200
          minItems: 3
    Procedure:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 200
        is_training:
          type: boolean
        version:
          type: integer
          readOnly: true
        version_id:
          type: string
          format: uuid
          readOnly: true
        step_count:
          type: integer
          readOnly: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
        updated_by_name:
          type: string
          readOnly: true
        steps:
          type: array
          items:
            $ref: '#/components/schemas/Step'
      required:
      - id
      - is_training
      - step_count
      - steps
      - title
      - updated_at
      - updated_by_name
      - version
      - version_id
    ProcedureRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        is_training:
          type: boolean
        steps:
          type: array
          items:
            $ref: '#/components/schemas/StepRequest'
      required:
      - steps
      - title
    ProcedureRevisionRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        version:
          type: integer
          description: The version that the edit is based on.
        title:
          type: string
          minLength: 1
          maxLength: 200
        is_training:
          type: boolean
        steps:
          type: array
          items:
            $ref: '#/components/schemas/StepRequest'
      required:
      - steps
      - title
      - version
    ProcedureSummary:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 200
        is_training:
          type: boolean
        version:
          type: integer
          readOnly: true
        version_id:
          type: string
          format: uuid
          readOnly: true
        step_count:
          type: integer
          readOnly: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
        updated_by_name:
          type: string
          readOnly: true
      required:
      - id
      - is_training
      - step_count
      - title
      - updated_at
      - updated_by_name
      - version
      - version_id
    ProfilePhoto:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        user_id:
          type: string
          format: uuid
        media_id:
          type: string
          format: uuid
        url:
          type: string
          readOnly: true
      required:
      - media_id
      - url
      - user_id
    PushRegistrationRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - token
    RankedAlarm:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        device_name:
          type: string
          nullable: true
        priority:
          type: integer
        archived_at:
          type: string
          format: date-time
          nullable: true
        count:
          type: integer
      required:
      - archived_at
      - count
      - device_name
      - id
      - name
      - priority
    ReadMarkerRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        sequence:
          type: integer
          minimum: 0
      required:
      - sequence
    RefreshRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        refresh:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - refresh
    RegistrationRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 256
        display_name:
          type: string
          minLength: 1
          maxLength: 100
        language:
          enum:
          - en
          - ar
          type: string
          x-spec-enum-id: ac1757d67890d125
        organization_name:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - display_name
      - email
      - organization_name
      - password
    RegistrationStatus:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        is_open:
          type: boolean
      required:
      - is_open
    Replay:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        start_time:
          type: string
          format: date-time
        end_time:
          type: string
          format: date-time
        trigger_count:
          type: integer
        active_seconds:
          type: number
          format: double
        active_periods:
          type: array
          items:
            $ref: '#/components/schemas/ActivePeriod'
          description: Excursions close in time are merged.
      required:
      - active_periods
      - active_seconds
      - end_time
      - start_time
      - trigger_count
    Report:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        total:
          $ref: '#/components/schemas/Figures'
        spans:
          type: array
          items:
            $ref: '#/components/schemas/Figures'
          description: Oldest first, `span_day_count` days each; the last can be shorter.
        span_day_count:
          type: integer
        alarms_per_10_minutes:
          type: number
          format: double
        overdue_count:
          type: integer
        overdue_work_orders:
          type: array
          items:
            $ref: '#/components/schemas/WorkOrderSummary'
        frequent:
          type: array
          items:
            $ref: '#/components/schemas/RankedAlarm'
        chattering:
          type: array
          items:
            $ref: '#/components/schemas/RankedAlarm'
        stale:
          type: array
          items:
            $ref: '#/components/schemas/RankedAlarm'
      required:
      - alarms_per_10_minutes
      - chattering
      - frequent
      - overdue_count
      - overdue_work_orders
      - span_day_count
      - spans
      - stale
      - total
    Sample:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        ts:
          type: string
          format: date-time
        value:
          oneOf:
          - type: number
          - type: boolean
          - type: string
          nullable: true
        quality:
          enum:
          - good
          - uncertain
          - bad
          type: string
          x-spec-enum-id: 2abd157f910a5be2
        is_stale:
          type: boolean
          description: No collector has read the tag since `ts`. Implies bad.
      required:
      - is_stale
      - quality
      - ts
      - value
    SamplePage:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Sample'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    Scale:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        min:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
        max:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
        normal_min:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
          nullable: true
        normal_max:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
          nullable: true
        unit:
          type: string
          maxLength: 30
        precision:
          type: integer
          maximum: 6
          minimum: 0
          description: Digits after the decimal point.
      required:
      - max
      - min
      - normal_max
      - normal_min
      - precision
      - unit
    ScaleConfig:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        title:
          type: string
          maxLength: 100
        min:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
        max:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
        normal_min:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
          nullable: true
        normal_max:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
          nullable: true
        unit:
          type: string
          maxLength: 30
        precision:
          type: integer
          maximum: 6
          minimum: 0
          description: Digits after the decimal point.
      required:
      - max
      - min
      - normal_max
      - normal_min
      - precision
      - title
      - unit
    ScaleConfigRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        title:
          type: string
          maxLength: 100
        min:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
        max:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
        normal_min:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
          nullable: true
        normal_max:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
          nullable: true
        unit:
          type: string
          maxLength: 30
        precision:
          type: integer
          maximum: 6
          minimum: 0
          description: Digits after the decimal point.
    Scan:
      type: object
      description: Metres, right-handed, z up. The floor may be at any z.
      properties:
        id:
          type: string
          format: uuid
          description: Makes a repeated upload harmless.
        trajectory:
          type: array
          items:
            type: array
            items:
              type: number
              format: double
            maxItems: 3
            minItems: 3
          description: The camera's positions, in order.
          maxItems: 100000
          minItems: 1
        points:
          type: array
          items:
            type: array
            items:
              type: number
              format: double
            maxItems: 3
            minItems: 3
          maxItems: 500000
        planes:
          type: array
          items:
            $ref: '#/components/schemas/ScanPlane'
          maxItems: 5000
        markers:
          type: array
          items:
            $ref: '#/components/schemas/ScanMarker'
          maxItems: 500
      required:
      - id
      - markers
      - planes
      - points
      - trajectory
    ScanMarker:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        id:
          type: string
          format: uuid
          description: An id that names no marker is ignored.
        x:
          type: number
          format: double
          maximum: 10000
          minimum: -10000
        y:
          type: number
          format: double
          maximum: 10000
          minimum: -10000
        z:
          type: number
          format: double
          maximum: 10000
          minimum: -10000
        yaw:
          type: number
          format: double
          description: 'The direction in which the printed side faces: radians counterclockwise
            from +x.'
      required:
      - id
      - x
      - y
      - yaw
      - z
    ScanMarkerRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        id:
          type: string
          format: uuid
          description: An id that names no marker is ignored.
        x:
          type: number
          format: double
          maximum: 10000
          minimum: -10000
        y:
          type: number
          format: double
          maximum: 10000
          minimum: -10000
        z:
          type: number
          format: double
          maximum: 10000
          minimum: -10000
        yaw:
          type: number
          format: double
          description: 'The direction in which the printed side faces: radians counterclockwise
            from +x.'
      required:
      - id
      - x
      - y
      - yaw
      - z
    ScanPlane:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        id:
          type: string
          description: Of several planes with one id, the last counts.
        vertices:
          type: array
          items:
            type: array
            items:
              type: number
              format: double
            maxItems: 3
            minItems: 3
          description: The boundary, in the scan's coordinates. A plane with fewer
            than 3 is ignored.
          maxItems: 500
      required:
      - id
      - vertices
    ScanPlaneRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        id:
          type: string
          minLength: 1
          description: Of several planes with one id, the last counts.
        vertices:
          type: array
          items:
            type: array
            items:
              type: number
              format: double
            maxItems: 3
            minItems: 3
          description: The boundary, in the scan's coordinates. A plane with fewer
            than 3 is ignored.
          maxItems: 500
    ScanRequest:
      type: object
      description: Metres, right-handed, z up. The floor may be at any z.
      properties:
        id:
          type: string
          format: uuid
          description: Makes a repeated upload harmless.
        trajectory:
          type: array
          items:
            type: array
            items:
              type: number
              format: double
            maxItems: 3
            minItems: 3
          description: The camera's positions, in order.
          maxItems: 100000
          minItems: 1
        points:
          type: array
          items:
            type: array
            items:
              type: number
              format: double
            maxItems: 3
            minItems: 3
          maxItems: 500000
        planes:
          type: array
          items:
            $ref: '#/components/schemas/ScanPlaneRequest'
          maxItems: 5000
        markers:
          type: array
          items:
            $ref: '#/components/schemas/ScanMarkerRequest'
          maxItems: 500
      required:
      - trajectory
    SearchResponse:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SearchResult'
        next:
          type: string
          nullable: true
          description: 'Always null: only the best matches are returned.'
        is_approximate:
          type: boolean
          description: A word matched nothing as typed and was corrected.
      required:
      - is_approximate
      - next
      - results
    SearchResult:
      type: object
      description: A tag has its device's position. `x` and `y` are null when there
        is none.
      properties:
        kind:
          enum:
          - device
          - tag
          type: string
          x-spec-enum-id: f67a598d7422ecf7
        id:
          type: string
          format: uuid
        name:
          type: string
        device_id:
          type: string
          format: uuid
          nullable: true
        device_name:
          type: string
          nullable: true
        site_id:
          type: string
          format: uuid
          nullable: true
        x:
          type: number
          format: double
          nullable: true
        y:
          type: number
          format: double
          nullable: true
      required:
      - device_id
      - device_name
      - id
      - kind
      - name
      - site_id
      - x
      - y
    SessionTokens:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        access:
          type: string
        refresh:
          type: string
        user:
          $ref: '#/components/schemas/CurrentUser'
      required:
      - access
      - refresh
      - user
    SetupProgress:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        has_source:
          type: boolean
        has_tag:
          type: boolean
        has_alarm:
          type: boolean
        has_teammate:
          type: boolean
      required:
      - has_alarm
      - has_source
      - has_tag
      - has_teammate
    ShelvingRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        duration_minutes:
          type: integer
          maximum: 1440
          minimum: 1
        reason:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - duration_minutes
      - reason
    Site:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 100
        plan_width_m:
          type: number
          format: double
          maximum: 300
          minimum: 1
          nullable: true
          description: The real width of the whole plan image. Null for a scanned
            site.
        floor_status:
          enum:
          - building
          - ready
          - failed
          type: string
          x-spec-enum-id: 203ede150db434fb
          readOnly: true
        revision:
          type: integer
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        floor_image_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
          description: A cache key.
        floor_image_url:
          type: string
          readOnly: true
          nullable: true
        dark_floor_image_url:
          type: string
          readOnly: true
          nullable: true
        scale_m_per_px:
          type: number
          format: double
          readOnly: true
          nullable: true
        bounds:
          allOf:
          - $ref: '#/components/schemas/Bounds'
          readOnly: true
          nullable: true
      required:
      - bounds
      - created_at
      - dark_floor_image_url
      - floor_image_id
      - floor_image_url
      - floor_status
      - id
      - name
      - plan_width_m
      - revision
      - scale_m_per_px
    SiteMap:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        user_positions:
          type: array
          items:
            $ref: '#/components/schemas/MapUser'
        alarms:
          type: array
          items:
            $ref: '#/components/schemas/MapAlarm'
        work_orders:
          type: array
          items:
            $ref: '#/components/schemas/MapWorkOrder'
        work_steps:
          type: array
          items:
            $ref: '#/components/schemas/MapStep'
        widgets:
          type: array
          items:
            $ref: '#/components/schemas/MapWidget'
        devices:
          type: array
          items:
            $ref: '#/components/schemas/MapDevice'
        messages:
          type: array
          items:
            $ref: '#/components/schemas/MapMessage'
        truncated_layers:
          type: array
          items:
            type: string
          description: The layers that hold only their 500 most important items.
      required:
      - alarms
      - devices
      - messages
      - truncated_layers
      - user_positions
      - widgets
      - work_orders
      - work_steps
    SiteRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 100
        scan:
          allOf:
          - $ref: '#/components/schemas/ScanRequest'
          writeOnly: true
          description: On create, unless there is a plan.
        plan_id:
          type: string
          format: uuid
          writeOnly: true
        plan_width_m:
          type: number
          format: double
          maximum: 300
          minimum: 1
          nullable: true
          description: The real width of the whole plan image. Null for a scanned
            site.
      required:
      - name
    StaffingGaps:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        work_order_count:
          type: integer
        work_orders:
          type: array
          items:
            $ref: '#/components/schemas/UnstaffedWorkOrder'
        alarm_count:
          type: integer
        alarms:
          type: array
          items:
            $ref: '#/components/schemas/UnstaffedAlarm'
      required:
      - alarm_count
      - alarms
      - work_order_count
      - work_orders
    Step:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        type:
          enum:
          - instruction
          - data
          - photo
          - check
          - signature
          type: string
          x-spec-enum-id: 35f5be0cea7a9cce
        text:
          type: string
          description: The first line is the step's heading.
          maxLength: 4000
        required:
          type: boolean
        min:
          type: number
          format: double
          nullable: true
        max:
          type: number
          format: double
          nullable: true
        unit:
          type: string
          maxLength: 30
        tag_id:
          type: string
          format: uuid
          nullable: true
        tolerance:
          type: number
          format: double
          minimum: 0
          nullable: true
          description: How far a reading may differ from the tag.
        is_gate:
          type: boolean
          description: Later steps wait until this one has passed.
        is_numeric:
          type: boolean
          readOnly: true
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
        anchor:
          allOf:
          - $ref: '#/components/schemas/Anchor'
          nullable: true
      required:
      - anchor
      - attachments
      - id
      - is_gate
      - is_numeric
      - max
      - min
      - required
      - tag_id
      - text
      - tolerance
      - type
      - unit
    StepRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        type:
          enum:
          - instruction
          - data
          - photo
          - check
          - signature
          type: string
          x-spec-enum-id: 35f5be0cea7a9cce
        text:
          type: string
          minLength: 1
          description: The first line is the step's heading.
          maxLength: 4000
        required:
          type: boolean
        min:
          type: number
          format: double
          nullable: true
        max:
          type: number
          format: double
          nullable: true
        unit:
          type: string
          maxLength: 30
        tag_id:
          type: string
          format: uuid
          nullable: true
        tolerance:
          type: number
          format: double
          minimum: 0
          nullable: true
          description: How far a reading may differ from the tag.
        is_gate:
          type: boolean
          description: Later steps wait until this one has passed.
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/AttachmentRequest'
        anchor:
          allOf:
          - $ref: '#/components/schemas/AnchorRequest'
          nullable: true
      required:
      - text
      - type
    StepResult:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        step_id:
          type: string
          format: uuid
        value:
          type: string
          nullable: true
          maxLength: 500
        note:
          type: string
          maxLength: 2000
        photo_id:
          type: string
          format: uuid
          nullable: true
        photo:
          allOf:
          - $ref: '#/components/schemas/Media'
          readOnly: true
          nullable: true
        out_of_range:
          type: boolean
          readOnly: true
        recorded_by:
          allOf:
          - $ref: '#/components/schemas/UserSummary'
          readOnly: true
        recorded_at:
          type: string
          format: date-time
        received_at:
          type: string
          format: date-time
          readOnly: true
        has_time_anomaly:
          type: boolean
          readOnly: true
        late_reason:
          enum:
          - reassigned
          - cancelled
          - completed
          - gate_closed
          - null
          type: string
          x-spec-enum-id: 9db0826fe926fb33
          readOnly: true
          nullable: true
        signature:
          description: SVG path data of M and L commands, with integer coordinates
            in a box of 600 by 360.
          oneOf:
          - type: string
            pattern: ^(M[0-9]{1,3} [0-9]{1,3}(L[0-9]{1,3} [0-9]{1,3})+)+$
            maxLength: 12000
          - type: string
            maxLength: 0
        sensor_value:
          type: number
          format: double
          readOnly: true
          nullable: true
        has_sensor_mismatch:
          type: boolean
          readOnly: true
      required:
      - has_sensor_mismatch
      - has_time_anomaly
      - id
      - late_reason
      - note
      - out_of_range
      - photo
      - photo_id
      - received_at
      - recorded_at
      - recorded_by
      - sensor_value
      - signature
      - step_id
      - value
    StepResultRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        step_id:
          type: string
          format: uuid
        value:
          type: string
          nullable: true
          maxLength: 500
        note:
          type: string
          maxLength: 2000
        photo_id:
          type: string
          format: uuid
          nullable: true
        recorded_at:
          type: string
          format: date-time
        signature:
          description: SVG path data of M and L commands, with integer coordinates
            in a box of 600 by 360.
          oneOf:
          - type: string
            pattern: ^(M[0-9]{1,3} [0-9]{1,3}(L[0-9]{1,3} [0-9]{1,3})+)+$
            maxLength: 12000
          - type: string
            maxLength: 0
      required:
      - id
      - recorded_at
      - step_id
    StorageUsage:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        retention_days:
          type: integer
          maximum: 36500
          minimum: 7
          nullable: true
          description: Null keeps everything.
        size_bytes:
          type: integer
        growth_bytes_per_day:
          type: integer
        sample_count:
          type: integer
        oldest_sample_at:
          type: string
          format: date-time
          nullable: true
      required:
      - growth_bytes_per_day
      - oldest_sample_at
      - retention_days
      - sample_count
      - size_bytes
    Tag:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        unit:
          type: string
          maxLength: 30
        node_id:
          type: string
          maxLength: 1000
        stale_after_seconds:
          type: integer
          maximum: 2678400
          minimum: 0
        device_id:
          type: string
          format: uuid
          nullable: true
        source_name:
          type: string
          readOnly: true
        source_kind:
          enum:
          - opcua
          - mqtt
          - modbus
          type: string
          x-spec-enum-id: 39a28a28bf0fb2eb
          readOnly: true
        source_id:
          type: string
          format: uuid
          readOnly: true
        data_type:
          enum:
          - number
          - bool
          - string
          type: string
          x-spec-enum-id: e5f087a82166e63b
          readOnly: true
        error_code:
          type: string
          readOnly: true
          nullable: true
        device_name:
          type: string
          readOnly: true
          nullable: true
        latest_sample:
          allOf:
          - $ref: '#/components/schemas/Sample'
          nullable: true
          readOnly: true
      required:
      - data_type
      - device_id
      - device_name
      - error_code
      - id
      - latest_sample
      - name
      - node_id
      - source_id
      - source_kind
      - source_name
      - stale_after_seconds
      - unit
    TagComparison:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        unit:
          type: string
        data_type:
          enum:
          - number
          - bool
          - string
          type: string
          x-spec-enum-id: e5f087a82166e63b
        value_at_start:
          type: number
          format: double
          nullable: true
        value_at_completion:
          type: number
          format: double
          nullable: true
      required:
      - data_type
      - id
      - name
      - unit
      - value_at_completion
      - value_at_start
    TagCsvUploadRequest:
      type: object
      description: '`source_id` is the source of the rows that name none.'
      properties:
        file:
          type: string
          format: binary
        is_preview:
          type: boolean
          default: false
          description: Report the changes without making them.
        source_id:
          type: string
          format: uuid
      required:
      - file
    TagDefinitionRequest:
      type: object
      properties:
        node_id:
          type: string
          minLength: 1
          maxLength: 1000
        name:
          type: string
          minLength: 1
          maxLength: 200
        data_type:
          enum:
          - number
          - bool
          - string
          type: string
          x-spec-enum-id: e5f087a82166e63b
        unit:
          type: string
          maxLength: 30
        device_id:
          type: string
          format: uuid
          nullable: true
        stale_after_seconds:
          type: integer
          maximum: 2678400
          minimum: 0
      required:
      - data_type
      - name
      - node_id
    TagImportRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        tags:
          type: array
          items:
            $ref: '#/components/schemas/TagDefinitionRequest'
          maxItems: 10000
          minItems: 1
        is_update_allowed:
          type: boolean
          default: true
          description: If false, a node that already has a tag answers 409.
      required:
      - tags
    TagSummary:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 200
        unit:
          type: string
          maxLength: 30
        data_type:
          enum:
          - number
          - bool
          - string
          type: string
          x-spec-enum-id: e5f087a82166e63b
        device_id:
          type: string
          format: uuid
          nullable: true
        device_name:
          type: string
          nullable: true
      required:
      - data_type
      - device_id
      - device_name
      - id
      - name
      - unit
    TagSummaryRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 200
        unit:
          type: string
          maxLength: 30
        data_type:
          enum:
          - number
          - bool
          - string
          type: string
          x-spec-enum-id: e5f087a82166e63b
        device_id:
          type: string
          format: uuid
          nullable: true
        device_name:
          type: string
          nullable: true
          minLength: 1
      required:
      - data_type
      - device_id
      - device_name
      - name
    TimeCorrectionRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        started_at:
          type: string
          format: date-time
        completed_at:
          type: string
          format: date-time
        reason:
          type: string
          maxLength: 500
      required:
      - completed_at
      - started_at
    TimeZones:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        names:
          type: array
          items:
            type: string
      required:
      - names
    TimelineEntry:
      type: object
      description: Exactly one of the last four fields is set.
      properties:
        id:
          type: string
          format: uuid
        occurred_at:
          type: string
          format: date-time
        alarm_event:
          allOf:
          - $ref: '#/components/schemas/AlarmEvent'
          nullable: true
        work_order:
          allOf:
          - $ref: '#/components/schemas/WorkOrderSummary'
          nullable: true
        reading:
          allOf:
          - $ref: '#/components/schemas/TimelineReading'
          nullable: true
        note:
          allOf:
          - $ref: '#/components/schemas/DeviceNote'
          nullable: true
      required:
      - alarm_event
      - id
      - note
      - occurred_at
      - reading
      - work_order
    TimelinePage:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TimelineEntry'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
    TimelineReading:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        work_order_id:
          type: string
          format: uuid
        step_text:
          type: string
        step_type:
          enum:
          - instruction
          - data
          - photo
          - check
          - signature
          type: string
          x-spec-enum-id: 35f5be0cea7a9cce
        unit:
          type: string
        value:
          type: string
          nullable: true
        note:
          type: string
        out_of_range:
          type: boolean
        recorded_by_name:
          type: string
      required:
      - note
      - out_of_range
      - recorded_by_name
      - step_text
      - step_type
      - unit
      - value
      - work_order_id
    TitleConfig:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        title:
          type: string
          maxLength: 100
      required:
      - title
    TitleConfigRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        title:
          type: string
          maxLength: 100
    TrainingRun:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        procedure_version_id:
          type: string
          format: uuid
        started_at:
          type: string
          format: date-time
      required:
      - id
      - procedure_version_id
      - started_at
    TrainingRunRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        procedure_version_id:
          type: string
          format: uuid
        started_at:
          type: string
          format: date-time
      required:
      - id
      - procedure_version_id
      - started_at
    TrendConfig:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        title:
          type: string
          maxLength: 100
        min:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
        max:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
        normal_min:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
          nullable: true
        normal_max:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
          nullable: true
        unit:
          type: string
          maxLength: 30
        precision:
          type: integer
          maximum: 6
          minimum: 0
          description: Digits after the decimal point.
        duration_hours:
          type: integer
          maximum: 720
          minimum: 1
      required:
      - duration_hours
      - max
      - min
      - normal_max
      - normal_min
      - precision
      - title
      - unit
    TrendConfigRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        title:
          type: string
          maxLength: 100
        min:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
        max:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
        normal_min:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
          nullable: true
        normal_max:
          type: number
          format: double
          maximum: 1000000000000000.0
          minimum: -1000000000000000.0
          nullable: true
        unit:
          type: string
          maxLength: 30
        precision:
          type: integer
          maximum: 6
          minimum: 0
          description: Digits after the decimal point.
        duration_hours:
          type: integer
          maximum: 720
          minimum: 1
    TrendWidget:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - trend
          type: string
          x-spec-enum-id: ae8fe8fcc367cea5
        config:
          $ref: '#/components/schemas/TrendConfig'
        hub_id:
          type: string
          format: uuid
          nullable: true
        tag_id:
          type: string
          format: uuid
          nullable: true
        tag:
          allOf:
          - $ref: '#/components/schemas/TagSummary'
          readOnly: true
          nullable: true
        media:
          allOf:
          - $ref: '#/components/schemas/Media'
          readOnly: true
          nullable: true
        anchor:
          allOf:
          - $ref: '#/components/schemas/Anchor'
          nullable: true
        alarm_priority:
          type: integer
          readOnly: true
          nullable: true
          description: The most urgent priority among the tag's active alarms.
        can_edit:
          type: boolean
          readOnly: true
      required:
      - alarm_priority
      - anchor
      - can_edit
      - config
      - hub_id
      - id
      - kind
      - media
      - tag
      - tag_id
    TrendWidgetRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - trend
          type: string
          x-spec-enum-id: ae8fe8fcc367cea5
        config:
          $ref: '#/components/schemas/TrendConfigRequest'
        hub_id:
          type: string
          format: uuid
          nullable: true
        tag_id:
          type: string
          format: uuid
          nullable: true
        media_id:
          type: string
          format: uuid
          writeOnly: true
          nullable: true
        anchor:
          allOf:
          - $ref: '#/components/schemas/AnchorRequest'
          nullable: true
      required:
      - kind
    TriggeredAlarm:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        name:
          type: string
        device_name:
          type: string
          nullable: true
        priority:
          type: integer
        event_count:
          type: integer
        last_triggered_at:
          type: string
          format: date-time
        last_event_id:
          type: string
          format: uuid
      required:
      - device_name
      - event_count
      - last_event_id
      - last_triggered_at
      - name
      - priority
    TriggeredOrder:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        id:
          type: string
          format: uuid
        reference:
          type: string
        due_at:
          type: string
          format: date-time
      required:
      - due_at
      - id
      - reference
    TriggeredOrderRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        id:
          type: string
          format: uuid
        reference:
          type: string
          minLength: 1
        due_at:
          type: string
          format: date-time
      required:
      - due_at
      - id
      - reference
    UnstaffedAlarm:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        priority:
          type: integer
      required:
      - id
      - name
      - priority
    UnstaffedWorkOrder:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        id:
          type: string
          format: uuid
        reference:
          type: string
        title:
          type: string
        due_at:
          type: string
          format: date-time
      required:
      - due_at
      - id
      - reference
      - title
    UploadRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - image
          - video
          - pdf
          - model
          type: string
          x-spec-enum-id: 4b5a25000d505d5b
        file:
          type: string
          format: binary
        name:
          type: string
          minLength: 1
          description: Defaults to the file's name.
          maxLength: 255
      required:
      - file
      - kind
    User:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        display_name:
          type: string
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        role:
          enum:
          - admin
          - manager
          - tech
          - trainee
          - contractor
          type: string
          x-spec-enum-id: c03516f9465c4e1f
        active:
          type: boolean
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - active
      - created_at
      - display_name
      - email
      - id
      - role
    UserSummary:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        display_name:
          type: string
          maxLength: 100
      required:
      - display_name
      - id
    UserSummaryRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        display_name:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - display_name
    WalkableGrid:
      type: object
      description: |-
        Cell (column, row) has index row * column_count + column and its lower corner at
        (min_x + column * cell_size, min_y + row * cell_size).
      properties:
        revision:
          type: integer
          description: The site's revision.
        min_x:
          type: number
          format: double
        min_y:
          type: number
          format: double
        cell_size:
          type: number
          format: double
        column_count:
          type: integer
        row_count:
          type: integer
        run_values:
          type: array
          items:
            type: integer
          description: 0 blocked, 1 walkable, 2 walkable and on a walkway.
        run_lengths:
          type: array
          items:
            type: integer
          description: How many consecutive cells have each of run_values.
      required:
      - cell_size
      - column_count
      - min_x
      - min_y
      - revision
      - row_count
      - run_lengths
      - run_values
    Widget:
      oneOf:
      - $ref: '#/components/schemas/GaugeWidget'
      - $ref: '#/components/schemas/MeterWidget'
      - $ref: '#/components/schemas/TrendWidget'
      - $ref: '#/components/schemas/ModelWidget'
      - $ref: '#/components/schemas/ImageWidget'
      - $ref: '#/components/schemas/LinkWidget'
      discriminator:
        propertyName: kind
        mapping:
          gauge: '#/components/schemas/GaugeWidget'
          meter: '#/components/schemas/MeterWidget'
          trend: '#/components/schemas/TrendWidget'
          model3d: '#/components/schemas/ModelWidget'
          image: '#/components/schemas/ImageWidget'
          link: '#/components/schemas/LinkWidget'
    WidgetRequest:
      oneOf:
      - $ref: '#/components/schemas/GaugeWidgetRequest'
      - $ref: '#/components/schemas/MeterWidgetRequest'
      - $ref: '#/components/schemas/TrendWidgetRequest'
      - $ref: '#/components/schemas/ModelWidgetRequest'
      - $ref: '#/components/schemas/ImageWidgetRequest'
      - $ref: '#/components/schemas/LinkWidgetRequest'
      discriminator:
        propertyName: kind
        mapping:
          gauge: '#/components/schemas/GaugeWidgetRequest'
          meter: '#/components/schemas/MeterWidgetRequest'
          trend: '#/components/schemas/TrendWidgetRequest'
          model3d: '#/components/schemas/ModelWidgetRequest'
          image: '#/components/schemas/ImageWidgetRequest'
          link: '#/components/schemas/LinkWidgetRequest'
    WorkOrder:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        reference:
          type: string
          readOnly: true
        title:
          type: string
          readOnly: true
        procedure_version:
          type: integer
          readOnly: true
        step_count:
          type: integer
          readOnly: true
        assignees:
          type: array
          items:
            $ref: '#/components/schemas/UserSummary'
          readOnly: true
        device_name:
          type: string
          readOnly: true
          nullable: true
        alarm_event_id:
          type: string
          format: uuid
          nullable: true
          description: Applies on create. Null for a contractor.
        due_at:
          type: string
          format: date-time
        priority:
          type: integer
          maximum: 4
          minimum: 1
        number:
          type: integer
          readOnly: true
        state:
          enum:
          - draft
          - assigned
          - in_progress
          - completed
          - cancelled
          type: string
          x-spec-enum-id: b32a59c9a09c9373
          readOnly: true
        is_training_run:
          type: boolean
          readOnly: true
        completed_step_ids:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        started_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        completed_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
        procedure_id:
          type: string
          format: uuid
        assignee_ids:
          type: array
          items:
            type: string
            format: uuid
        device_id:
          type: string
          format: uuid
          nullable: true
        description:
          type: string
          maxLength: 2000
        rate_per_hour:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          nullable: true
        created_by:
          allOf:
          - $ref: '#/components/schemas/UserSummary'
          readOnly: true
        completed_by:
          allOf:
          - $ref: '#/components/schemas/UserSummary'
          readOnly: true
          nullable: true
        labour_hours:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          readOnly: true
        has_time_anomaly:
          type: boolean
          readOnly: true
        invoiced_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        device:
          allOf:
          - $ref: '#/components/schemas/WorkOrderDevice'
          readOnly: true
          nullable: true
        steps:
          type: array
          items:
            $ref: '#/components/schemas/Step'
          readOnly: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/StepResult'
          readOnly: true
        activities:
          type: array
          items:
            $ref: '#/components/schemas/WorkOrderActivity'
          readOnly: true
        linked_alarm:
          allOf:
          - $ref: '#/components/schemas/LinkedAlarm'
          nullable: true
          readOnly: true
        follow_ups:
          type: array
          items:
            $ref: '#/components/schemas/FollowUp'
          readOnly: true
      required:
      - activities
      - alarm_event_id
      - assignee_ids
      - assignees
      - completed_at
      - completed_by
      - completed_step_ids
      - created_by
      - description
      - device
      - device_id
      - device_name
      - due_at
      - follow_ups
      - has_time_anomaly
      - id
      - invoiced_at
      - is_training_run
      - labour_hours
      - linked_alarm
      - number
      - priority
      - procedure_id
      - procedure_version
      - rate_per_hour
      - reference
      - results
      - started_at
      - state
      - step_count
      - steps
      - title
      - updated_at
    WorkOrderActivity:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - created
          - assigned
          - edited
          - started
          - completed
          - cancelled
          - times_corrected
          type: string
          x-spec-enum-id: 5cb47a3635561078
        actor:
          $ref: '#/components/schemas/UserSummary'
        occurred_at:
          type: string
          format: date-time
        note:
          type: string
        previous_times:
          allOf:
          - $ref: '#/components/schemas/WorkTimes'
          nullable: true
      required:
      - actor
      - id
      - kind
      - note
      - occurred_at
      - previous_times
    WorkOrderActivityRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - created
          - assigned
          - edited
          - started
          - completed
          - cancelled
          - times_corrected
          type: string
          x-spec-enum-id: 5cb47a3635561078
        actor:
          $ref: '#/components/schemas/UserSummaryRequest'
        occurred_at:
          type: string
          format: date-time
        note:
          type: string
        previous_times:
          allOf:
          - $ref: '#/components/schemas/WorkTimesRequest'
          nullable: true
      required:
      - actor
      - kind
      - previous_times
    WorkOrderCancellationRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        reason:
          type: string
          maxLength: 500
    WorkOrderCompletionRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        id:
          type: string
          format: uuid
        completed_at:
          type: string
          format: date-time
      required:
      - completed_at
      - id
    WorkOrderDevice:
      type: object
      description: Where the work is. A contractor has no other access to the device.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 100
        site_id:
          type: string
          format: uuid
          nullable: true
        x:
          type: number
          format: double
          nullable: true
        y:
          type: number
          format: double
          nullable: true
      required:
      - id
      - name
      - site_id
      - x
      - y
    WorkOrderDeviceRequest:
      type: object
      description: Where the work is. A contractor has no other access to the device.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 100
        site_id:
          type: string
          format: uuid
          nullable: true
        x:
          type: number
          format: double
          nullable: true
        y:
          type: number
          format: double
          nullable: true
      required:
      - name
      - site_id
    WorkOrderRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        alarm_event_id:
          type: string
          format: uuid
          nullable: true
          description: Applies on create. Null for a contractor.
        due_at:
          type: string
          format: date-time
        priority:
          type: integer
          maximum: 4
          minimum: 1
        procedure_id:
          type: string
          format: uuid
        assignee_ids:
          type: array
          items:
            type: string
            format: uuid
        device_id:
          type: string
          format: uuid
          nullable: true
        description:
          type: string
          maxLength: 2000
        rate_per_hour:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          nullable: true
        is_draft:
          type: boolean
          writeOnly: true
          description: Applies on create.
      required:
      - due_at
      - procedure_id
    WorkOrderStartRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        id:
          type: string
          format: uuid
        started_at:
          type: string
          format: date-time
      required:
      - id
      - started_at
    WorkOrderSummary:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        reference:
          type: string
          readOnly: true
        title:
          type: string
          readOnly: true
        procedure_version:
          type: integer
          readOnly: true
        step_count:
          type: integer
          readOnly: true
        assignees:
          type: array
          items:
            $ref: '#/components/schemas/UserSummary'
          readOnly: true
        device_name:
          type: string
          readOnly: true
          nullable: true
        alarm_event_id:
          type: string
          format: uuid
          nullable: true
          description: Applies on create. Null for a contractor.
        due_at:
          type: string
          format: date-time
        priority:
          type: integer
          maximum: 4
          minimum: 1
        number:
          type: integer
          readOnly: true
        state:
          enum:
          - draft
          - assigned
          - in_progress
          - completed
          - cancelled
          type: string
          x-spec-enum-id: b32a59c9a09c9373
          readOnly: true
        is_training_run:
          type: boolean
          readOnly: true
        completed_step_ids:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        started_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        completed_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - alarm_event_id
      - assignees
      - completed_at
      - completed_step_ids
      - device_name
      - due_at
      - id
      - is_training_run
      - number
      - priority
      - procedure_version
      - reference
      - started_at
      - state
      - step_count
      - title
      - updated_at
    WorkOrderTrigger:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - alarm
          - calendar
          - meter
          type: string
          x-spec-enum-id: cb8f155b6156fe5c
        enabled:
          type: boolean
        alarm_id:
          type: string
          format: uuid
          nullable: true
        tag_id:
          type: string
          format: uuid
          nullable: true
        starts_at:
          type: string
          format: date-time
          nullable: true
        interval:
          type: integer
          maximum: 1000000000
          minimum: 1
          nullable: true
        interval_unit:
          enum:
          - days
          - weeks
          - months
          - run_hours
          - counts
          - null
          type: string
          x-spec-enum-id: 4471486cede355c7
          nullable: true
        procedure_id:
          type: string
          format: uuid
        assignee_ids:
          type: array
          items:
            type: string
            format: uuid
        device_id:
          type: string
          format: uuid
          nullable: true
        priority:
          type: integer
          maximum: 4
          minimum: 1
        due_after_hours:
          type: integer
          maximum: 8760
          minimum: 1
        rate_per_hour:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          nullable: true
        procedure_title:
          type: string
          readOnly: true
        assignees:
          type: array
          items:
            $ref: '#/components/schemas/UserSummary'
          readOnly: true
        alarm_name:
          type: string
          readOnly: true
          nullable: true
        tag_name:
          type: string
          readOnly: true
          nullable: true
        device_name:
          type: string
          readOnly: true
          nullable: true
        next_occurrence_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        meter_progress:
          type: number
          format: double
          readOnly: true
          description: Usage since the last order.
        blocker:
          enum:
          - procedure_archived
          - alarm_archived
          - alarm_disabled
          - tag_archived
          - null
          type: string
          x-spec-enum-id: 03a2a25d5723753a
          readOnly: true
          nullable: true
        open_work_orders:
          type: array
          items:
            $ref: '#/components/schemas/TriggeredOrder'
          readOnly: true
      required:
      - alarm_id
      - alarm_name
      - assignee_ids
      - assignees
      - blocker
      - device_id
      - device_name
      - due_after_hours
      - enabled
      - id
      - interval
      - interval_unit
      - kind
      - meter_progress
      - next_occurrence_at
      - open_work_orders
      - priority
      - procedure_id
      - procedure_title
      - rate_per_hour
      - starts_at
      - tag_id
      - tag_name
    WorkOrderTriggerRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - alarm
          - calendar
          - meter
          type: string
          x-spec-enum-id: cb8f155b6156fe5c
        enabled:
          type: boolean
        alarm_id:
          type: string
          format: uuid
          nullable: true
        tag_id:
          type: string
          format: uuid
          nullable: true
        starts_at:
          type: string
          format: date-time
          nullable: true
        interval:
          type: integer
          maximum: 1000000000
          minimum: 1
          nullable: true
        interval_unit:
          enum:
          - days
          - weeks
          - months
          - run_hours
          - counts
          - null
          type: string
          x-spec-enum-id: 4471486cede355c7
          nullable: true
        procedure_id:
          type: string
          format: uuid
        assignee_ids:
          type: array
          items:
            type: string
            format: uuid
        device_id:
          type: string
          format: uuid
          nullable: true
        priority:
          type: integer
          maximum: 4
          minimum: 1
        due_after_hours:
          type: integer
          maximum: 8760
          minimum: 1
        rate_per_hour:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          nullable: true
      required:
      - assignee_ids
      - procedure_id
    WorkTimes:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        started_at:
          type: string
          format: date-time
        completed_at:
          type: string
          format: date-time
      required:
      - completed_at
      - started_at
    WorkTimesRequest:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        started_at:
          type: string
          format: date-time
        completed_at:
          type: string
          format: date-time
      required:
      - completed_at
      - started_at
    WorkTrends:
      type: object
      description: Base of the request and response bodies that map to no model.
      properties:
        start_time:
          type: string
          format: date-time
        end_time:
          type: string
          format: date-time
        tags:
          type: array
          items:
            $ref: '#/components/schemas/TagComparison'
      required:
      - end_time
      - start_time
      - tags
    Zone:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        site_id:
          type: string
          format: uuid
        kind:
          enum:
          - walkway
          - restricted
          type: string
          x-spec-enum-id: ac42a425a3bcdfa0
        name:
          type: string
          maxLength: 100
        points:
          type: array
          items:
            type: array
            items:
              type: number
              format: double
            maxItems: 2
            minItems: 2
          maxItems: 200
          minItems: 3
      required:
      - id
      - kind
      - name
      - points
      - site_id
    ZoneRequest:
      type: object
      description: Accepts a client-generated `id` on create, and ignores it on update.
      properties:
        id:
          type: string
          format: uuid
        site_id:
          type: string
          format: uuid
        kind:
          enum:
          - walkway
          - restricted
          type: string
          x-spec-enum-id: ac42a425a3bcdfa0
        name:
          type: string
          maxLength: 100
        points:
          type: array
          items:
            type: array
            items:
              type: number
              format: double
            maxItems: 2
            minItems: 2
          maxItems: 200
          minItems: 3
      required:
      - kind
      - points
      - site_id
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
