openapi: 3.1.0
info:
  title: Corsia API
  version: 1.0.0
paths:
  /cameras:
    get:
      operationId: listCameras
      description: The cameras, each with its latest frame.
      tags:
      - cameras
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Camera'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The server cannot handle the request now. Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /cameras/{id}/frames:
    get:
      operationId: listCameraFrames
      description: The camera's last five frames, oldest first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - cameras
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/CameraFrame'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The server cannot handle the request now. Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /cameras/{id}/image:
    get:
      operationId: getCameraImage
      description: '`low` is a WebP, 480 px wide and at most 20 KB. `high` is a JPEG
        of up to 1280 px.'
      parameters:
      - in: query
        name: frame
        schema:
          type: integer
        description: Selects one immutable frame instead of the latest.
      - in: path
        name: id
        schema:
          type: string
        required: true
      - in: query
        name: q
        schema:
          enum:
          - low
          - high
          type: string
          default: high
          minLength: 1
      tags:
      - cameras
      security:
      - {}
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
            image/webp:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The server cannot handle the request now. Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events:
    get:
      operationId: listEvents
      description: The events that have started, have not ended and are not cleared.
      tags:
      - events
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/TrafficEvent'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The server cannot handle the request now. Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/planned:
    get:
      operationId: listPlannedEvents
      description: The events that start within seven days, earliest first.
      tags:
      - events
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/TrafficEvent'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The server cannot handle the request now. Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /feed/version:
    get:
      operationId: getFeedVersion
      description: The versions of /static and /events/planned, and the stale feed
        sections.
      tags:
      - feed
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeedVersion'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The server cannot handle the request now. Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /forecasts:
    get:
      operationId: listForecasts
      description: Today, in the road's time zone, and the next two days for each
        province.
      tags:
      - forecasts
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Forecast'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The server cannot handle the request now. Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: getHealth
      description: 503 without the database. After any other failure the API still
        works, so it is 200.
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /operator/cameras/{id}/frames:
    post:
      operationId: uploadCameraFrame
      description: 201 with the new frame; 200 with the latest one if the picture
        is unchanged or older.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - operator
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/FrameUploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CameraFrame'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CameraFrame'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The server cannot handle the request now. Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /operator/datex2:
    post:
      operationId: publishDatex2
      description: Store the events of a DATEX II SituationPublication, plain or gzipped.
      tags:
      - operator
      requestBody:
        content:
          application/xml:
            schema:
              type: string
              format: binary
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PublicationResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The server cannot handle the request now. Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /operator/feed:
    post:
      operationId: publishFeed
      description: Store a feed document's valid records, and list the errors of the
        others.
      tags:
      - operator
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FeedDocumentRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeedResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The server cannot handle the request now. Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports:
    post:
      operationId: createReport
      description: |-
        Store a report. A repeat of the same `id` by the same device gives 200.

        If photos cannot be stored, a report with a `subtype` is stored with `awaitsPhotos`, and
        a later repeat adds them. Any other gives 503.
      tags:
      - reports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ReportRequest'
        required: true
      security:
      - deviceId: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The server cannot handle the request now. Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/{id}/photos/{index}:
    get:
      operationId: getReportPhoto
      description: Return a photo, by zero-based `index`, to the report's device or
        to desk staff.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: index
        schema:
          type: integer
        required: true
      tags:
      - reports
      security:
      - cookieAuth: []
      - deviceId: []
      - {}
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The server cannot handle the request now. Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/{id}/withdraw:
    post:
      operationId: withdrawReport
      description: Withdraw a pending report. Once the desk has taken it, 409 gives
        its current status.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reports
      security:
      - deviceId: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportStatusUpdate'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The server cannot handle the request now. Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rescue:
    post:
      operationId: requestRescue
      description: |-
        Store a rescue request. A repeat of the same `id` gives 200, and updates it if open.

        A device has one current request. While it is open and under 5 hours old, a new `id`
        continues it: the reply is 200, and the request goes by that `id` from then on.

        The device raises `detailsVersion` with each change. A call with a lower one than the
        stored request's was delayed in the network, and changes nothing.
      tags:
      - rescue
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RescueRequest'
        required: true
      security:
      - deviceId: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Rescue'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Rescue'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The server cannot handle the request now. Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /rescue/{id}/cancel:
    post:
      operationId: cancelRescue
      description: Cancel this device's request. It can be repeated; a closed request
        stays closed.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rescue
      security:
      - deviceId: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Rescue'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The server cannot handle the request now. Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /static:
    get:
      operationId: getStaticData
      description: The data that a phone caches until the feed version changes.
      tags:
      - static
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaticData'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The server cannot handle the request now. Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /status:
    get:
      operationId: getDeviceStatus
      description: Return the status of this device's reports and rescue requests,
        oldest first.
      tags:
      - status
      security:
      - deviceId: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeviceStatus'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The server cannot handle the request now. Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /traveltimes:
    get:
      operationId: listTravelTimes
      description: The latest travel time of each segment that has ever had data or
        is closed.
      tags:
      - traveltimes
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/TravelTime'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The server cannot handle the request now. Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /traveltimes/usual/{weekday}:
    get:
      operationId: getUsualTravelTimes
      description: |-
        Each segment's median time on one weekday of the last eight weeks, in the road's zone.

        A segment with too little history is omitted.
      parameters:
      - in: path
        name: weekday
        schema:
          type: integer
        required: true
      tags:
      - traveltimes
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UsualTravelTimes'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        '503':
          description: The server cannot handle the request now. Retry later.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    Branch:
      type: object
      properties:
        name:
          type: string
        destinations:
          $ref: '#/components/schemas/Destinations'
      required:
      - destinations
      - name
    Camera:
      type: object
      description: The frame fields are null until the camera has a frame, and while
        it is hidden.
      properties:
        id:
          type: string
          readOnly: true
        branch:
          type:
          - string
          - 'null'
          maxLength: 100
        direction:
          allOf:
          - $ref: '#/components/schemas/Direction'
          readOnly: true
        km:
          type: number
          format: double
          readOnly: true
        lat:
          type: number
          format: double
          readOnly: true
          title: Latitude
        lng:
          type: number
          format: double
          readOnly: true
          title: Longitude
        name:
          type: string
          readOnly: true
        capturedAt:
          type:
          - string
          - 'null'
          format: date-time
        imageUrl:
          type:
          - string
          - 'null'
        thumbUrl:
          type:
          - string
          - 'null'
      required:
      - branch
      - capturedAt
      - direction
      - id
      - imageUrl
      - km
      - lat
      - lng
      - name
      - thumbUrl
    CameraFrame:
      type: object
      properties:
        capturedAt:
          type: string
          format: date-time
          readOnly: true
        imageUrl:
          type: string
          readOnly: true
        thumbUrl:
          type: string
          readOnly: true
      required:
      - capturedAt
      - imageUrl
      - thumbUrl
    Checkpoint:
      type: object
      properties:
        id:
          type: string
          readOnly: true
        branch:
          type:
          - string
          - 'null'
          maxLength: 100
        direction:
          allOf:
          - $ref: '#/components/schemas/Direction'
          readOnly: true
        km:
          type: number
          format: double
          readOnly: true
        lat:
          type: number
          format: double
          readOnly: true
          title: Latitude
        lng:
          type: number
          format: double
          readOnly: true
          title: Longitude
        kind:
          allOf:
          - $ref: '#/components/schemas/CheckpointKind'
          readOnly: true
        limitKmh:
          type: integer
          readOnly: true
          title: Speed limit (km/h)
        activeFrom:
          type:
          - string
          - 'null'
          format: date-time
          readOnly: true
        activeTo:
          type:
          - string
          - 'null'
          format: date-time
          readOnly: true
      required:
      - activeFrom
      - activeTo
      - branch
      - direction
      - id
      - kind
      - km
      - lat
      - limitKmh
      - lng
    CheckpointKind:
      enum:
      - fixed
      - mobile
      - average_start
      - average_end
      type: string
    Destinations:
      type: object
      properties:
        E:
          type: string
        W:
          type: string
      required:
      - E
      - W
    DeviceStatus:
      type: object
      properties:
        reports:
          type: array
          items:
            $ref: '#/components/schemas/ReportStatusUpdate'
        rescues:
          type: array
          items:
            $ref: '#/components/schemas/RescueStatusUpdate'
      required:
      - reports
      - rescues
    Direction:
      enum:
      - E
      - W
      type: string
    EventDirection:
      enum:
      - E
      - W
      - both
      type: string
    EventScope:
      enum:
      - carriageway
      - lane
      - entry
      - exit
      type: string
    EventStatus:
      enum:
      - active
      - cleared
      type: string
    EventSubtype:
      enum:
      - stopped_vehicle
      - wrong_way_driver
      - obstacle
      - person_or_animal
      - ice
      - fog
      - flooding
      type: string
    EventType:
      enum:
      - accident
      - queue
      - roadwork
      - closure
      - weather
      - other
      type: string
    FeedCheckpointRequest:
      type: object
      description: Either `km`, or `lat` and `lng`, are required; the other is derived.
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 100
        kind:
          $ref: '#/components/schemas/CheckpointKind'
        branch:
          type:
          - string
          - 'null'
          maxLength: 100
        direction:
          $ref: '#/components/schemas/Direction'
        km:
          type: number
          format: double
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        limitKmh:
          type: integer
          maximum: 200
          minimum: 10
          title: Speed limit (km/h)
        activeFrom:
          type:
          - string
          - 'null'
          format: date-time
        activeTo:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - direction
      - id
      - kind
      - limitKmh
    FeedDocumentRequest:
      type: object
      description: An omitted section changes nothing. An invalid record does not
        block the others.
      properties:
        generatedAt:
          type:
          - string
          - 'null'
          format: date-time
          description: Defaults to the time of arrival.
        events:
          type: array
          items:
            $ref: '#/components/schemas/FeedEventRequest'
        travelTimes:
          type: array
          items:
            $ref: '#/components/schemas/FeedTravelTimeRequest'
        sensorReadings:
          type: array
          items:
            $ref: '#/components/schemas/FeedSensorReadingRequest'
        checkpoints:
          type: array
          items:
            $ref: '#/components/schemas/FeedCheckpointRequest'
        fuelPrices:
          type: array
          items:
            $ref: '#/components/schemas/FeedFuelPriceRequest'
        forecasts:
          type: array
          items:
            $ref: '#/components/schemas/FeedForecastRequest'
    FeedError:
      type: object
      properties:
        section:
          type:
          - string
          - 'null'
        index:
          type:
          - integer
          - 'null'
          description: Zero-based, within the section.
        field:
          type:
          - string
          - 'null'
        message:
          type: string
      required:
      - field
      - index
      - message
      - section
    FeedEventRequest:
      type: object
      description: Either `startKm`, or `lat` and `lng`, are required. `both` makes
        one event per direction.
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 100
        type:
          $ref: '#/components/schemas/EventType'
        subtype:
          title: Kind of danger
          oneOf:
          - $ref: '#/components/schemas/EventSubtype'
          - $ref: '#/components/schemas/Null'
        scope:
          allOf:
          - $ref: '#/components/schemas/EventScope'
          title: Affects
        branch:
          type:
          - string
          - 'null'
          maxLength: 100
        direction:
          $ref: '#/components/schemas/EventDirection'
        startKm:
          type: number
          format: double
        endKm:
          type:
          - number
          - 'null'
          format: double
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        endLat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        endLng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        description:
          type: string
          maxLength: 500
        startedAt:
          type: string
          format: date-time
        endsAt:
          type:
          - string
          - 'null'
          format: date-time
        status:
          $ref: '#/components/schemas/EventStatus'
      required:
      - direction
      - id
      - startedAt
      - type
    FeedForecastRequest:
      type: object
      description: A null or blank value means the same as an absent field. Unknown
        fields are ignored.
      properties:
        province:
          type: string
          minLength: 1
          maxLength: 100
        date:
          type: string
          format: date
        icon:
          allOf:
          - $ref: '#/components/schemas/ForecastIcon'
          title: Conditions
        minC:
          type: number
          format: double
          maximum: 60
          minimum: -60
          title: Minimum (°C)
        maxC:
          type: number
          format: double
          maximum: 60
          minimum: -60
          title: Maximum (°C)
        rainPct:
          type: integer
          maximum: 100
          minimum: 0
          title: Rain probability (%)
        windKmh:
          type: integer
          maximum: 300
          minimum: 0
          title: Wind (km/h)
      required:
      - date
      - icon
      - maxC
      - minC
      - province
      - rainPct
      - windKmh
    FeedFuelPriceRequest:
      type: object
      description: A null or blank value means the same as an absent field. Unknown
        fields are ignored.
      properties:
        serviceAreaId:
          type: string
          minLength: 1
          maxLength: 100
        fuel:
          $ref: '#/components/schemas/Fuel'
        eurPerLitre:
          type: number
          format: double
          maximum: 9.999
          minimum: 0.1
        isAttended:
          type: boolean
          title: Attended service
        updatedAt:
          type: string
          format: date-time
      required:
      - eurPerLitre
      - fuel
      - serviceAreaId
      - updatedAt
    FeedResult:
      type: object
      properties:
        acceptedCount:
          type: integer
        errors:
          type: array
          items:
            $ref: '#/components/schemas/FeedError'
      required:
      - acceptedCount
      - errors
    FeedSensorReadingRequest:
      type: object
      description: Either `km`, or `lat` and `lng`, are required.
      properties:
        branch:
          type:
          - string
          - 'null'
          maxLength: 100
        direction:
          $ref: '#/components/schemas/Direction'
        km:
          type: number
          format: double
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        speedKmh:
          type: number
          format: double
          maximum: 300
          minimum: 0
        measuredAt:
          type: string
          format: date-time
      required:
      - direction
      - measuredAt
      - speedKmh
    FeedTravelTimeRequest:
      type: object
      description: A null or blank value means the same as an absent field. Unknown
        fields are ignored.
      properties:
        segmentId:
          type: string
          minLength: 1
          maxLength: 255
        minutes:
          type: number
          format: double
          maximum: 1440
          minimum: 0.01
        freeFlowMinutes:
          type: number
          format: double
          maximum: 1440
          minimum: 0.01
        speedState:
          $ref: '#/components/schemas/SpeedState'
        updatedAt:
          type: string
          format: date-time
      required:
      - minutes
      - segmentId
      - updatedAt
    FeedVersion:
      type: object
      properties:
        version:
          type: string
          description: Changes when /static does, camera frames excepted.
        plannedVersion:
          type: string
          description: Changes when /events/planned does.
        staleSections:
          type: array
          items:
            type: string
          description: The feed sections, such as `events`, of which a source has
            stopped publishing.
      required:
      - plannedVersion
      - staleSections
      - version
    Forecast:
      type: object
      properties:
        province:
          type: string
          readOnly: true
        date:
          type: string
          format: date
          readOnly: true
        icon:
          allOf:
          - $ref: '#/components/schemas/ForecastIcon'
          readOnly: true
          title: Conditions
        minC:
          type: number
          format: double
          readOnly: true
          title: Minimum (°C)
        maxC:
          type: number
          format: double
          readOnly: true
          title: Maximum (°C)
        rainPct:
          type: integer
          readOnly: true
          title: Rain probability (%)
        windKmh:
          type: integer
          readOnly: true
          title: Wind (km/h)
        updatedAt:
          type: string
          format: date-time
          readOnly: true
          title: Updated
      required:
      - date
      - icon
      - maxC
      - minC
      - province
      - rainPct
      - updatedAt
      - windKmh
    ForecastIcon:
      enum:
      - sunny
      - partly_cloudy
      - cloudy
      - fog
      - showers
      - rain
      - thunderstorm
      - snow
      type: string
    FrameUploadRequest:
      type: object
      properties:
        image:
          type: string
          format: binary
          description: JPEG, PNG or WebP.
        capturedAt:
          type: string
          format: date-time
          description: Defaults to the time of arrival.
      required:
      - image
    Fuel:
      enum:
      - petrol
      - diesel
      - lpg
      - methane
      type: string
    FuelPrice:
      type: object
      properties:
        fuel:
          allOf:
          - $ref: '#/components/schemas/Fuel'
          readOnly: true
        eurPerLitre:
          type: number
          format: double
          description: Per kg for methane.
        isAttended:
          type: boolean
          readOnly: true
          title: Attended service
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - eurPerLitre
      - fuel
      - isAttended
      - updatedAt
    Health:
      type: object
      properties:
        ok:
          type: boolean
          description: Whether every check passes. Alert on this field.
        database:
          type: boolean
        redis:
          type: boolean
        worker:
          type: boolean
          description: Periodic tasks ran within 90 s.
        mail:
          type: boolean
          description: Its worker runs, and no mail is 3 min overdue.
        storage:
          type: boolean
          description: MEDIA_ROOT is writable and has free space.
        feed:
          type: boolean
          description: No source of a feed section is stale.
        feedAgeSeconds:
          type:
          - integer
          - 'null'
      required:
      - database
      - feed
      - feedAgeSeconds
      - mail
      - ok
      - redis
      - storage
      - worker
    'Null':
      type: 'null'
    PublicationResult:
      type: object
      properties:
        acceptedCount:
          type: integer
        recordCount:
          type: integer
        skippedCounts:
          type: object
          additionalProperties:
            type: integer
          description: The number of situation records that made no event, by reason.
        errors:
          type: array
          items:
            $ref: '#/components/schemas/FeedError'
      required:
      - acceptedCount
      - errors
      - recordCount
      - skippedCounts
    Report:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        number:
          type: integer
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ReportStatus'
          readOnly: true
        statusUpdatedAt:
          type: string
          format: date-time
          readOnly: true
        category:
          allOf:
          - $ref: '#/components/schemas/ReportCategory'
          readOnly: true
        subtype:
          readOnly: true
          title: Kind of danger
          oneOf:
          - $ref: '#/components/schemas/EventSubtype'
          - $ref: '#/components/schemas/Null'
        branch:
          type:
          - string
          - 'null'
          readOnly: true
          maxLength: 100
        direction:
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/Direction'
          - $ref: '#/components/schemas/Null'
        km:
          type:
          - number
          - 'null'
          format: double
          readOnly: true
        text:
          type: string
          readOnly: true
        contactPhone:
          type:
          - string
          - 'null'
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
          title: Written at
        photoUrls:
          type: array
          items:
            type: string
          readOnly: true
        awaitsPhotos:
          type: boolean
          description: Whether the phone should repeat the report, because its photos
            are not stored yet.
          readOnly: true
      required:
      - awaitsPhotos
      - branch
      - category
      - contactPhone
      - createdAt
      - direction
      - id
      - km
      - number
      - photoUrls
      - status
      - statusUpdatedAt
      - subtype
      - text
    ReportCategory:
      enum:
      - hazard
      - damage
      - debris
      - signage
      - other
      type: string
    ReportRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        category:
          $ref: '#/components/schemas/ReportCategory'
        subtype:
          title: Kind of danger
          oneOf:
          - $ref: '#/components/schemas/EventSubtype'
          - $ref: '#/components/schemas/Null'
        branch:
          type:
          - string
          - 'null'
          maxLength: 100
        direction:
          oneOf:
          - $ref: '#/components/schemas/Direction'
          - $ref: '#/components/schemas/Null'
        km:
          type:
          - number
          - 'null'
          format: double
          maximum: 2000
          minimum: 0
        text:
          type: string
          minLength: 10
          maxLength: 1000
        contactPhone:
          type:
          - string
          - 'null'
        createdAt:
          type: string
          format: date-time
        sentAt:
          type: string
          format: date-time
          description: The phone's clock at this upload, which corrects `createdAt`
            if it is wrong.
        photos:
          type: array
          items:
            type: string
            format: binary
          maxItems: 3
      required:
      - category
      - id
      - text
    ReportStatus:
      enum:
      - pending
      - received
      - in_progress
      - closed
      - withdrawn
      type: string
    ReportStatusUpdate:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        number:
          type: integer
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/ReportStatus'
          readOnly: true
        statusUpdatedAt:
          type: string
          format: date-time
          readOnly: true
        awaitsPhotos:
          type: boolean
          description: Whether the phone should repeat the report, because its photos
            are not stored yet.
          readOnly: true
      required:
      - awaitsPhotos
      - id
      - number
      - status
      - statusUpdatedAt
    Rescue:
      type: object
      description: '`lat`, `lng` and `phone` are null only after the retention period
        has erased them.'
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        number:
          type: integer
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/RescueStatus'
          readOnly: true
        statusUpdatedAt:
          type: string
          format: date-time
          readOnly: true
        kind:
          allOf:
          - $ref: '#/components/schemas/RescueKind'
          readOnly: true
          title: Type
        lat:
          type:
          - number
          - 'null'
          format: double
          readOnly: true
        lng:
          type:
          - number
          - 'null'
          format: double
          readOnly: true
        accuracyM:
          type:
          - number
          - 'null'
          format: double
          readOnly: true
        branch:
          type:
          - string
          - 'null'
          readOnly: true
          maxLength: 100
        direction:
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/Direction'
          - $ref: '#/components/schemas/Null'
        km:
          type:
          - number
          - 'null'
          format: double
          readOnly: true
        phone:
          type:
          - string
          - 'null'
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - accuracyM
      - branch
      - createdAt
      - direction
      - id
      - kind
      - km
      - lat
      - lng
      - number
      - phone
      - status
      - statusUpdatedAt
    RescueKind:
      enum:
      - breakdown
      - accident
      - medical
      - other
      type: string
    RescueRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        detailsVersion:
          type: integer
          maximum: 2147483647
          minimum: 0
        kind:
          allOf:
          - $ref: '#/components/schemas/RescueKind'
          title: Type
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        accuracyM:
          type:
          - number
          - 'null'
          format: double
          minimum: 0
        branch:
          type:
          - string
          - 'null'
          maxLength: 100
        direction:
          oneOf:
          - $ref: '#/components/schemas/Direction'
          - $ref: '#/components/schemas/Null'
        km:
          type:
          - number
          - 'null'
          format: double
          maximum: 2000
          minimum: 0
        phone:
          type: string
          minLength: 1
      required:
      - id
      - kind
      - lat
      - lng
      - phone
    RescueStatus:
      enum:
      - sent
      - acknowledged
      - dispatched
      - closed
      - cancelled
      type: string
    RescueStatusUpdate:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        number:
          type: integer
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/RescueStatus'
          readOnly: true
        statusUpdatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - id
      - number
      - status
      - statusUpdatedAt
    Road:
      type: object
      properties:
        name:
          type: string
          readOnly: true
        attribution:
          type: string
          readOnly: true
        provinces:
          type: array
          items:
            type: string
        destinations:
          $ref: '#/components/schemas/Destinations'
        branches:
          type: array
          items:
            $ref: '#/components/schemas/Branch'
        timeZone:
          type: string
          readOnly: true
          description: An IANA name.
      required:
      - attribution
      - branches
      - destinations
      - name
      - provinces
      - timeZone
    RoadSegment:
      type: object
      properties:
        id:
          type: string
          readOnly: true
        fromJunction:
          type: string
          readOnly: true
        toJunction:
          type: string
          readOnly: true
        branch:
          type:
          - string
          - 'null'
          maxLength: 100
        direction:
          allOf:
          - $ref: '#/components/schemas/Direction'
          readOnly: true
        startKm:
          type: number
          format: double
          readOnly: true
        endKm:
          type: number
          format: double
          readOnly: true
        polyline:
          type: array
          items:
            type: array
            prefixItems:
            - type: number
            - type: number
            minItems: 2
            maxItems: 2
          description: '[lat, lng] pairs, in driving order.'
      required:
      - branch
      - direction
      - endKm
      - fromJunction
      - id
      - polyline
      - startKm
      - toJunction
    ServiceArea:
      type: object
      properties:
        id:
          type: string
          readOnly: true
        branch:
          type:
          - string
          - 'null'
          maxLength: 100
        direction:
          allOf:
          - $ref: '#/components/schemas/Direction'
          readOnly: true
        km:
          type: number
          format: double
          readOnly: true
        lat:
          type: number
          format: double
          readOnly: true
          title: Latitude
        lng:
          type: number
          format: double
          readOnly: true
          title: Longitude
        name:
          type: string
          readOnly: true
        prices:
          type: array
          items:
            $ref: '#/components/schemas/FuelPrice'
      required:
      - branch
      - direction
      - id
      - km
      - lat
      - lng
      - name
      - prices
    SpeedState:
      enum:
      - free
      - slow
      - queued
      - closed
      type: string
    StaticData:
      type: object
      properties:
        version:
          type: string
          description: As in /feed/version.
        road:
          $ref: '#/components/schemas/Road'
        segments:
          type: array
          items:
            $ref: '#/components/schemas/RoadSegment'
        checkpoints:
          type: array
          items:
            $ref: '#/components/schemas/Checkpoint'
        cameras:
          type: array
          items:
            $ref: '#/components/schemas/Camera'
        serviceAreas:
          type: array
          items:
            $ref: '#/components/schemas/ServiceArea'
      required:
      - cameras
      - checkpoints
      - road
      - segments
      - serviceAreas
      - version
    TrafficEvent:
      type: object
      properties:
        id:
          type: string
          readOnly: true
        type:
          allOf:
          - $ref: '#/components/schemas/EventType'
          readOnly: true
        subtype:
          readOnly: true
          title: Kind of danger
          oneOf:
          - $ref: '#/components/schemas/EventSubtype'
          - $ref: '#/components/schemas/Null'
        scope:
          allOf:
          - $ref: '#/components/schemas/EventScope'
          readOnly: true
          title: Affects
        isHazard:
          type: boolean
          description: Whether drivers are warned of the event.
          readOnly: true
        branch:
          type:
          - string
          - 'null'
          maxLength: 100
        direction:
          allOf:
          - $ref: '#/components/schemas/Direction'
          readOnly: true
        startKm:
          type: number
          format: double
          readOnly: true
        endKm:
          type: number
          format: double
          readOnly: true
        description:
          type: string
          readOnly: true
        startedAt:
          type: string
          format: date-time
          readOnly: true
          title: Start time
        endsAt:
          type:
          - string
          - 'null'
          format: date-time
          readOnly: true
          title: End time
        status:
          allOf:
          - $ref: '#/components/schemas/EventStatus'
          readOnly: true
      required:
      - branch
      - description
      - direction
      - endKm
      - endsAt
      - id
      - isHazard
      - scope
      - startKm
      - startedAt
      - status
      - subtype
      - type
    TravelTime:
      type: object
      properties:
        segmentId:
          type: string
        minutes:
          type: number
          format: double
        freeFlowMinutes:
          type: number
          format: double
        speedState:
          allOf:
          - $ref: '#/components/schemas/SpeedState'
          readOnly: true
        trend:
          allOf:
          - $ref: '#/components/schemas/Trend'
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - freeFlowMinutes
      - minutes
      - segmentId
      - speedState
      - trend
      - updatedAt
    Trend:
      enum:
      - increasing
      - stable
      - decreasing
      type: string
    UsualSectionTimes:
      type: object
      properties:
        segmentId:
          type: string
        minutes:
          type: array
          items:
            type:
            - number
            - 'null'
            format: double
          description: 96 quarters of an hour from midnight. Null where there is too
            little history.
      required:
      - minutes
      - segmentId
    UsualTravelTimes:
      type: object
      properties:
        weekday:
          type: integer
          description: 1 is Monday, and 7 is Sunday.
        sections:
          type: array
          items:
            $ref: '#/components/schemas/UsualSectionTimes'
      required:
      - sections
      - weekday
    Error:
      type: object
      properties:
        detail:
          type: string
        fields:
          description: Validation messages by field name.
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - detail
      - fields
  securitySchemes:
    cookieAuth:
      type: apiKey
      in: cookie
      name: sessionid
    deviceId:
      type: apiKey
      in: header
      name: X-Device-Id
    tokenAuth:
      type: apiKey
      in: header
      name: Authorization
      description: Token-based authentication with required prefix "Token"
