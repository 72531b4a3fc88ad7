import type { Connection } from "./database.js"

let queryCount = 0

/**
 * Defines a query that Drizzle builds, and PostgreSQL plans, once per connection. The queries of
 * every poll and every write use it.
 */
export function prepareQuery<Query>(
  build: (connection: Connection) => { prepare(name: string): Query }
): (connection: Connection) => Query {
  const name = `query_${++queryCount}`
  const queries = new WeakMap<Connection, Query>()
  return connection => {
    const query = queries.get(connection) ?? build(connection).prepare(name)
    queries.set(connection, query)
    return query
  }
}
