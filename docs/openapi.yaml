openapi: 3.1.0
info:
  title: Tidypin public statistics
  version: 1.0.0
  description: Anonymous counts of litter reports and cleanups by day, country and category.
servers:
  - url: http://127.0.0.1:5001/demo-tidypin/us-central1
    description: The emulator that `npm run dev` starts
  - url: https://us-central1-{projectId}.cloudfunctions.net
    description: A deployment
    variables:
      projectId:
        default: PROJECT_ID
security: []
paths:
  /getPublicStats:
    get:
      operationId: getPublicStats
      summary: Count reports and cleanups
      description: The range includes both dates, uses UTC days and spans at most 366 days.
      parameters:
        - name: startDate
          in: query
          description: The first day. By default the range spans 30 days.
          schema: {type: string, format: date}
          example: '2026-05-01'
        - name: endDate
          in: query
          description: The last day. Defaults to today.
          schema: {type: string, format: date}
          example: '2026-05-31'
        - name: countryCode
          in: query
          description: An ISO 3166-1 alpha-2 code, XK, or `unknown` for reports without a country.
          schema: {type: string, pattern: '^([A-Z]{2}|unknown)$'}
          example: FR
        - name: categoryId
          in: query
          description: The id of an existing category, archived or not.
          schema: {type: string}
          example: glass
        - name: format
          in: query
          schema: {type: string, enum: [json, csv], default: json}
          example: json
      responses:
        '200':
          description: Rows ordered by date, country and category. Rows of two zeros are omitted.
          headers:
            Cache-Control:
              schema: {const: 'public, max-age=300'}
            Access-Control-Allow-Origin:
              schema: {type: string}
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [totals, rows]
                properties:
                  totals:
                    description: Counts a report once, however many categories it has.
                    type: object
                    additionalProperties: false
                    required: [registeredCount, cleanedCount]
                    properties:
                      registeredCount: {type: integer, minimum: 0}
                      cleanedCount: {type: integer, minimum: 0}
                  rows:
                    type: array
                    items:
                      type: object
                      additionalProperties: false
                      required:
                        [
                          date,
                          countryCode,
                          categoryId,
                          registeredCount,
                          cleanedCount,
                        ]
                      properties:
                        date: {type: string, format: date}
                        countryCode:
                          {type: [string, 'null'], pattern: '^[A-Z]{2}$'}
                        categoryId: {type: string}
                        registeredCount:
                          description: Reports accepted on this day and not removed since.
                          type: integer
                          minimum: 0
                        cleanedCount:
                          description: Reports cleaned on this day, whenever they were made.
                          type: integer
                          minimum: 0
            text/csv:
              schema:
                description: The rows under a header line. An unknown country is an empty field.
                type: string
                pattern: '^date,countryCode,categoryId,registeredCount,cleanedCount\r\n'
        '400':
          description: A parameter is malformed, repeated or not listed here.
          content:
            application/json:
              schema:
                type: object
                required: [error]
                properties:
                  error:
                    type: object
                    required: [reason, field, message]
                    properties:
                      reason: {const: invalid-argument}
                      field:
                        {type: string, description: The name of the parameter}
                      message: {type: string}
        '405':
          description: The method is not GET, HEAD or OPTIONS.
          headers:
            Allow:
              schema: {const: GET}
          content:
            application/json:
              schema:
                type: object
                required: [error]
                properties:
                  error:
                    type: object
                    required: [reason, message]
                    properties:
                      reason: {const: method-not-allowed}
                      message: {type: string}
