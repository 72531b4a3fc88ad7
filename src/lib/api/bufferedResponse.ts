/** A response whose body has been read already, so reading it again encodes and decodes nothing. */
export function createBufferedResponse(status: number, body: string): Response {
  return Object.assign(new Response(null, { status }), {
    text: async () => body,
    json: async () => JSON.parse(body),
  })
}
