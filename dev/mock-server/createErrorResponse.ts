/** The body that the real server gives every error. `fields` has the messages of invalid input. */
export function createErrorResponse(status: number, detail: string, fields: object = {}): Response {
  return Response.json({ detail, fields }, { status });
}
